#!/usr/bin/env node
import { program } from './cli/program';
import { describeFault } from './common/faults';
import { OperatorError } from './common/operator-error';

// npm runs a script in the package's folder, but a relative path is meant from where the command was typed.
if (process.env.npm_package_name === 'family-ledger' && process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);

function fail(error: unknown): never {
  const fault = JSON.stringify(describeFault(error), null, 2);
  process.stderr.write(error instanceof OperatorError ? `${error.message}\n` : `Family Ledger failed: ${fault}\n`);
  process.exit(1);
}

// Node's own report would print the error's message, which can hold query parameters.
process.on('uncaughtException', fail);
// The ledger goes on when whatever reads its output has gone away.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }).catch(fail);
