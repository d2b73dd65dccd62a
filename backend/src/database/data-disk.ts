import { existsSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const MEGABYTE = 2 ** 20;

/** Room for the largest request and one more 16 MB segment of the write-ahead log. Writes are refused below it. */
export const MIN_FREE_BYTES = 40 * MEGABYTE;

const BALLAST_BYTES = 2 * MEGABYTE;

export function freeBytes(folder: string): number {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

const ballastIn = (dataDir: string) => join(dataDir, 'ballast');

/** Opening the database, signing in and making a backup each write a little, and must still work on a full disk. */
export function keepBallast(dataDir: string): void {
  if (existsSync(ballastIn(dataDir)) || freeBytes(dataDir) < MIN_FREE_BYTES) return;
  writeFileSync(ballastIn(dataDir), Buffer.alloc(BALLAST_BYTES));
}

/** Call it only at the moment of need, or whatever filled the disk takes this room too. */
export function dropBallastIfFull(dataDir: string): void {
  if (freeBytes(dataDir) < BALLAST_BYTES) rmSync(ballastIn(dataDir), { force: true });
}
