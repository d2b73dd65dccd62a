import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { lock } from 'proper-lockfile';

export interface Build {
  title: string;
  /** The folder that `inputs` and `output` are relative to. */
  root: string;
  inputs: string[];
  /** Anything besides files that shapes the output. */
  variant?: string;
  output: string;
  make(folder: string): Promise<void>;
}

interface Stamp {
  fingerprint: string;
  variant?: string;
  startedAt: number;
}

const STAMP = '.build.json';
const NOT_AN_INPUT = /^(\..*|node_modules|dist(-.*)?|ios|android|coverage|test|testing)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * Builds unless the output was made from the same content. One process builds at a time, into a folder beside the
 * output that takes its place only when complete: a failed build leaves the last good one in use.
 */
export async function buildIfStale(build: Build): Promise<void> {
  const output = join(build.root, build.output);
  const askedAt = Date.now();
  if (readStamp(output)?.fingerprint === fingerprintOf(build)) return;

  mkdirSync(dirname(output), { recursive: true });
  const release = await lock(output, {
    realpath: false,
    lockfilePath: `${output}-lock`,
    stale: 30_000,
    retries: { retries: 3600, minTimeout: 500, maxTimeout: 500 },
  });
  try {
    const last = readStamp(output);
    const next: Stamp = { startedAt: Date.now(), fingerprint: fingerprintOf(build), variant: build.variant };
    // A build that began while this process waited has every edit made before it asked.
    const overtaken = last && last.variant === next.variant && last.startedAt > askedAt && last.startedAt < Date.now();
    if (!overtaken && last?.fingerprint !== next.fingerprint) await replace(output, build, next);
  } finally {
    await release();
  }
}

async function replace(output: string, build: Build, stamp: Stamp): Promise<void> {
  const next = `${output}-next`;
  const old = `${output}-old`;
  for (const folder of [next, old]) rmSync(folder, { recursive: true, force: true });
  process.stderr.write(`Building ${build.title}…\n`);
  await build.make(next);
  writeFileSync(join(next, STAMP), JSON.stringify(stamp));
  if (existsSync(output)) renameSync(output, old);
  renameSync(next, output);
  rmSync(old, { recursive: true, force: true });
}

function readStamp(output: string): Stamp | undefined {
  const file = join(output, STAMP);
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Stamp) : undefined;
}

function fingerprintOf({ root, inputs, variant = '' }: Build): string {
  const hash = createHash('sha256').update(variant);
  const add = (path: string): void => {
    const file = join(root, path);
    if (statSync(file).isFile()) return void hash.update(`\0${path}\0`).update(readFileSync(file));
    for (const name of readdirSync(file).sort()) if (!NOT_AN_INPUT.test(name)) add(`${path}/${name}`);
  };
  inputs.forEach(add);
  return hash.digest('hex');
}
