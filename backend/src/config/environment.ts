import { OperatorError } from '../common/operator-error';

/** Typed access to environment variables. A blank one counts as unset, and a refusal never repeats a URL. */
export class Environment {
  constructor(private readonly values: NodeJS.ProcessEnv) {}

  text(name: string): string | undefined {
    return this.values[name]?.trim() || undefined;
  }

  integer(name: string, min: number, max: number): number | undefined {
    const text = this.text(name);
    if (text === undefined) return undefined;
    if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
      throw new OperatorError(`${name} must be a whole number from ${min} to ${max}, not "${text}".`);
    }
    return Number(text);
  }

  url(name: string, schemes: string[]): string | undefined {
    const text = this.text(name);
    if (text === undefined) return undefined;
    const starts = schemes.map((scheme) => `${scheme}://`);
    if (!URL.canParse(text) || !starts.some((start) => text.toLowerCase().startsWith(start))) {
      throw new OperatorError(`${name} must be a URL that begins with ${starts.join(' or ')}`);
    }
    return text;
  }

  choice<T extends string>(name: string, choices: readonly T[]): T | undefined {
    const text = this.text(name);
    const chosen = choices.find((choice) => choice === text);
    if (text !== undefined && !chosen) throw new OperatorError(`${name} must be one of ${choices.join(', ')}.`);
    return chosen;
  }
}
