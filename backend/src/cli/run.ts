import type { Command } from 'commander';
import { describeFault } from '../common/faults';
import { OperatorError } from '../common/operator-error';

function adaptToNpmScript(typedIn: string): void {
  // npm runs a script in the package's folder, but a relative path is meant from where the command was typed.
  process.chdir(typedIn);
  // npm passes SIGTERM only to the shell in between, which ends without passing it on.
  const shell = process.ppid;
  setInterval(() => process.ppid === shell || process.kill(process.pid, 'SIGTERM'), 250).unref();
}

function fail(error: unknown): never {
  const fault = JSON.stringify(describeFault(error), null, 2);
  process.stderr.write(error instanceof OperatorError ? `${error.message}\n` : `Family Ledger failed: ${fault}\n`);
  process.exit(1);
}

/** Runs a command line as this process's whole job. */
export function run(command: Command, args: string[]): void {
  // Node's own report would print the error's message, which can hold query parameters.
  process.on('uncaughtException', fail);
  // The ledger goes on when whatever reads its output has gone away.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
  if (process.env.npm_package_name === 'family-ledger') adaptToNpmScript(process.env.INIT_CWD ?? '.');
  command.parseAsync(args, { from: 'user' }).catch(fail);
}
