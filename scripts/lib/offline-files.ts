import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const WORKER = 'service-worker.js';
const NEEDED = /\.(html|js|css|wasm|ttf|png|webmanifest)$/;
/** Crash reports cannot be sent offline anyway. */
const NOT_NEEDED = /service-worker|sentry/;

/** Tells the web build's service worker which files to keep. Any change in them makes browsers install it afresh. */
export function listOfflineFiles(folder: string): void {
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => NEEDED.test(name) && !NOT_NEEDED.test(name))
    .sort();
  const hash = createHash('sha256');
  for (const name of names) hash.update(readFileSync(join(folder, name)));
  const build = {
    version: hash.digest('hex').slice(0, 16),
    files: names.map((name) => `/${name.replaceAll(sep, '/')}`),
  };
  const worker = join(folder, WORKER);
  writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}
