import { types } from 'node:util';
import { OperatorError } from './operator-error';

/** The error and the errors that caused it, outermost first. */
export function causesOf(error: unknown): Error[] {
  const causes: Error[] = [];
  for (let link = error; types.isNativeError(link) && !causes.includes(link); link = link.cause) causes.push(link);
  return causes;
}

/** The innermost code, such as ECONNREFUSED or a SQLSTATE. */
export function faultCode(error: unknown): string | undefined {
  const codes = causesOf(error).map((cause) => ('code' in cause ? cause.code : undefined));
  return codes.filter((code) => typeof code === 'string').at(-1);
}

/** What may be logged of an error. Its message is left out: drivers put query parameters and addresses there. */
export function describeFault(error: unknown) {
  const causes = causesOf(error);
  return {
    kinds: causes.map((cause) => cause.constructor.name),
    code: faultCode(error),
    advice: error instanceof OperatorError ? error.message : undefined,
    frames: causes[0] && framesOf(causes[0]),
  };
}

function framesOf({ stack = '', message }: Error): string[] {
  const start = stack.indexOf(message);
  if (start < 0) return [];
  const lines = stack.slice(start + message.length).split('\n');
  return lines.filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line)).map((line) => line.trim());
}
