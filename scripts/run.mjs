// Runs a task from scripts/tasks, installing dependencies first if they are missing.
// This file is plain JavaScript because it starts on a fresh clone, where nothing can compile TypeScript yet.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import process from 'node:process';
import { URL } from 'node:url';

const root = new URL('..', import.meta.url);

function packagesIn(lockfile) {
  const file = new URL(lockfile, root);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, wanted]) => path.includes('node_modules/') && !wanted.optional && !wanted.devOptional)
    .every(([path, wanted]) => path in installed && installed[path].version === wanted.version);
}

if (!isInstalled()) {
  process.stderr.write('Installing dependencies…\n');
  const install = 'npm install --include=dev --no-save --no-audit --no-fund --no-update-notifier';
  const { status } = spawnSync(install, { cwd: root, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

const require = createRequire(import.meta.url);
require('tsx/cjs');
const [task, ...args] = process.argv.slice(2);
const { TaskError } = require('./lib/commands.ts');
try {
  await require(`./tasks/${task}.ts`).default(args);
} catch (error) {
  if (!(error instanceof TaskError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
