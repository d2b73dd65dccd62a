import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runNpm, TaskError } from '../lib/commands';
import build from './build';

/** Builds, and packs the installable package into a folder. Returns the tarball's path. */
export default async function pack([folder]: string[]): Promise<string> {
  if (!folder) throw new TaskError('Name the folder to pack into: npm run package -- DIR');
  const destination = resolve(process.env.INIT_CWD ?? '.', folder);
  await build();
  mkdirSync(destination, { recursive: true });
  const printed = await runNpm(['pack', '--pack-destination', destination, '--loglevel', 'warn'], { quiet: true });
  const tarball = join(destination, printed.trim().split('\n').at(-1) ?? '');
  console.log(tarball);
  return tarball;
}
