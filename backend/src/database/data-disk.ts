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

/**
 * Keeps a small file in `dataDir`, and gives it up when the disk is full. Opening the database, signing in and making
 * a backup each write a little, and must still work then.
 */
export function adjustBallast(dataDir: string): void {
  const ballast = join(dataDir, 'ballast');
  const free = freeBytes(dataDir);
  if (free < BALLAST_BYTES) rmSync(ballast, { force: true });
  else if (free > MIN_FREE_BYTES && !existsSync(ballast)) writeFileSync(ballast, Buffer.alloc(BALLAST_BYTES));
}
