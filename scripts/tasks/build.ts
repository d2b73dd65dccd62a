import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildIfStale } from '../lib/cached-build';
import { requireBuilt, ROOT, runTool } from '../lib/commands';
import { bundledSettings, runExpo } from '../lib/expo';
import { writeManifests } from '../lib/manifests';
import { listOfflineFiles } from '../lib/offline-files';
import { addPreloads } from '../lib/preloads';

const SHARED_INPUTS = ['core/src', 'core/tsconfig.json', 'tsconfig.base.json', 'package-lock.json'];
// Types are checked by "npm run typecheck". Leaving them out makes a build take seconds.
const TRANSPILE_ONLY = [
  ...['--noCheck', '--noResolve', '--noEmit', 'false', '--declaration', 'false'],
  ...['--composite', 'false', '--incremental', 'false', '--tsBuildInfoFile', 'null'],
];

const transpile = (project: string, outDir: string) =>
  runTool('tsc', ['-p', project, ...TRANSPILE_ONLY, '--outDir', outDir], { quiet: true });

const BLANK_DATABASE_FOLDER = '.cache/blank-database';

const buildBlankDatabase = () =>
  buildIfStale({
    title: 'a blank database',
    root: ROOT,
    inputs: ['backend/migrations', 'backend/src/database/blank-database.ts', 'package.json'],
    output: BLANK_DATABASE_FOLDER,
    async make(folder) {
      type Module = typeof import('../../backend/src/database/blank-database');
      mkdirSync(folder);
      await (requireBuilt('backend/src/database/blank-database.ts') as Module).packBlankDatabase(folder);
    },
  });

const buildBackend = () =>
  buildIfStale({
    title: 'the backend',
    root: ROOT,
    inputs: ['backend/src', 'backend/migrations', 'backend/tsconfig.json', ...SHARED_INPUTS],
    output: 'backend/dist',
    async make(folder) {
      // core goes inside the output, so that the installed package needs no workspace.
      const core = join(folder, 'node_modules/@family-ledger/core');
      await Promise.all([transpile('backend', folder), transpile('core', core), buildBlankDatabase()]);
      cpSync(join(ROOT, BLANK_DATABASE_FOLDER), folder, { recursive: true });
      writeFileSync(join(core, 'package.json'), JSON.stringify({ name: '@family-ledger/core', main: 'index.js' }));
    },
  });

const buildWeb = () =>
  buildIfStale({
    title: 'the app (a minute or two the first time)',
    root: ROOT,
    inputs: ['mobile', ...SHARED_INPUTS],
    variant: bundledSettings(),
    output: 'mobile/dist',
    async make(folder) {
      await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
      addPreloads(folder);
      writeManifests(folder);
      listOfflineFiles(folder);
    },
  });

/** Tests and benchmarks import core from its own folder, so they need that build too. */
export async function buildForTests(part?: 'backend'): Promise<void> {
  await Promise.all([runTool('tsc', ['-b', 'core']), buildBackend()]);
  if (part !== 'backend') await buildWeb();
}

/** Builds "backend", "web", or by default both. */
export default async function build([part]: string[] = []): Promise<void> {
  if (part !== 'web') await buildBackend();
  if (part !== 'backend') await buildWeb();
}
