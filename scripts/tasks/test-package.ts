import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { requireBuilt, ROOT, runNpm } from '../lib/commands';
import { buildForTests } from './build';
import pack from './package';

const SOURCES = {
  tarball: (scratch: string) => pack([scratch]),
  // This is the last commit, without the working tree's changes.
  git: async () => `git+${pathToFileURL(ROOT).href}`,
};

/** Installs the package outside the checkout, from "tarball" or "git", and uses it. A git install builds anew. */
export default async function testPackage(args: string[]): Promise<void> {
  await buildForTests('backend');
  const byDefault = process.env.TEST_FULL ? Object.keys(SOURCES) : ['tarball'];
  const chosen = args.length > 0 ? args : byDefault;
  for (const [name, source] of Object.entries(SOURCES)) {
    if (!chosen.includes(name)) continue;
    const scratch = mkdtempSync(join(tmpdir(), 'ledger-package-'));
    try {
      await use(await install(await source(scratch), join(scratch, 'project')));
      console.log(`The package works when installed from its ${name}.`);
    } finally {
      rmSync(scratch, { recursive: true, force: true });
    }
  }
}

/** Gives the path of the installed command. */
async function install(source: string, folder: string): Promise<string> {
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  // npm passes the checkout's own settings down, and with them a git install would skip its build.
  const env = { npm_config_ignore_scripts: undefined, npm_config_local_prefix: undefined, SCARF_ANALYTICS: 'false' };
  await runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder, env, quiet: true });
  return join(folder, 'node_modules/.bin/family-ledger');
}

async function use(program: string): Promise<void> {
  const { Backend } = requireBuilt('e2e/support/backend.ts') as typeof import('../../e2e/support/backend');
  const backend = await Backend.start({ program });
  try {
    const page = await (await fetch(backend.url)).text();
    const files = Array.from(page.matchAll(/(?:src|href)="(\/[^"]+)"/g), ([, path]) => path);
    assert.ok(
      files.some((path) => path?.endsWith('.js')),
      'The page names no script.',
    );
    for (const path of [...files, '/docs', '/docs/swagger-ui-bundle.js']) {
      assert.equal((await fetch(backend.url + path)).status, 200, `${path} is not served.`);
    }
    const { owner, partner } = await backend.couple();
    await owner.spend({ amount: '1000', currency: 'JPY' });
    assert.deepEqual(
      (await partner.rows('transaction')).map((entry) => Number(entry.home_amount)),
      [9063],
    );
  } finally {
    await backend.stop();
  }
}
