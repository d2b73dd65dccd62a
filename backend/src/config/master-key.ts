import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { OperatorError } from '../common/operator-error';

const BASE64_OF_32_BYTES = /^[A-Za-z0-9+/_-]{43}=?$/;

export const newMasterKey = (): Buffer => randomBytes(32);

export function parseMasterKey(text: string, source: string): Buffer {
  if (!BASE64_OF_32_BYTES.test(text.trim())) {
    throw new OperatorError(`${source} must hold 32 bytes in base64. "family-ledger key new" prints such a key.`);
  }
  return Buffer.from(text.trim(), 'base64');
}

/** Reads the key file, making it first if need be. Processes that start together all get the same key. */
export function ensureKeyFile(file: string): Buffer {
  if (!existsSync(file)) createKeyFile(file);
  return parseMasterKey(readFileSync(file, 'utf8'), `The key file ${file}`);
}

/** Gives the path at which the old key is kept. */
export function replaceKeyFile(file: string, key: Buffer): string {
  const old = `${file}.before-${new Date().toISOString().replace(/[:.]/g, '-')}`;
  linkSync(file, old);
  renameSync(writeDraft(file, key), file);
  return old;
}

function writeDraft(file: string, key: Buffer): string {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, `${key.toString('base64')}\n`, { mode: 0o600, flush: true });
  return draft;
}

function createKeyFile(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const draft = writeDraft(file, newMasterKey());
  try {
    // Unlike a rename, a link never replaces a key that another process has just made.
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
