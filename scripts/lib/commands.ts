import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { basename, join, resolve } from 'node:path';

/** Ends a task with its message and no stack trace. */
export class TaskError extends Error {}

export const ROOT = resolve(__dirname, '../..');

/** Loads a file that imports core, which cannot be done until core has been built. */
export const requireBuilt = (path: string): unknown => createRequire(__filename)(join(ROOT, path));

const TOOLS = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  prettier: 'prettier/bin/prettier.cjs',
  tsc: 'typescript/bin/tsc',
};

interface Options {
  /** Relative to the repository's root. */
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** Returns what the command prints instead of showing it. It is still shown if the command fails. */
  quiet?: boolean;
  /** Shows what the command printed only once it ends, so that commands that run side by side do not mix. */
  atEnd?: boolean;
}

export async function run(command: string, args: string[], options: Options = {}): Promise<string> {
  const { cwd = '.', env, quiet, atEnd } = options;
  const child = spawn(command, args, {
    cwd: resolve(ROOT, cwd),
    env: { ...process.env, ...env },
    stdio: quiet || atEnd ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const printed = { out: '', error: '' };
  child.stdout?.setEncoding('utf8').on('data', (text: string) => (printed.out += text));
  child.stderr?.setEncoding('utf8').on('data', (text: string) => (printed.error += text));
  const [status] = await once(child, 'close');
  if (status === 0 && atEnd) process.stdout.write(printed.out + printed.error);
  if (status === 0) return printed.out;
  throw new TaskError(`${printed.out}${printed.error}Failed: ${basename(command)} ${args.join(' ')}`);
}

/** Waits for all of them, and then fails with every failure. */
export async function sideBySide(tasks: Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(tasks);
  const failures = results.flatMap((result) => (result.status === 'rejected' ? [result.reason as Error] : []));
  if (failures.length > 0) throw new TaskError(failures.map(({ message }) => message).join('\n'));
}

export const runTool = (tool: keyof typeof TOOLS, args: string[], options?: Options) =>
  run(process.execPath, [join(ROOT, 'node_modules', TOOLS[tool]), ...args], options);

export function runNpm(args: string[], options?: Options): Promise<string> {
  const npm = process.env.npm_execpath;
  if (!npm) throw new TaskError('Start this task with "npm run".');
  return run(process.execPath, [npm, ...args], options);
}
