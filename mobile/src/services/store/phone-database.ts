import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { serverPrefix } from '@/services/api/server';
import { createSerial } from '@/services/serial';
import type { Database } from './database';
import { openFile } from './open-file';

const currentFile = () => `${serverPrefix()}ledger.db`;

/** In a browser each file access is slow, so pages are large, the id index stays cached, and the file is locked once. */
const TUNING =
  'PRAGMA page_size = 65536; PRAGMA cache_size = -16000; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE';

let opened: SQLiteDatabase | undefined;

async function open(): Promise<SQLiteDatabase> {
  // Kept at once, so that a damaged file can still be closed and deleted.
  const db = (opened = await openFile(currentFile()));
  await db.execAsync(TUNING);
  return db;
}

/** Orders every use of the database, across the ledgers that are opened and closed in one run of the app. */
export const inDatabaseTurn = createSerial();

export const phoneDatabase = (): Promise<Database> => inDatabaseTurn(async () => opened ?? open());

async function close(): Promise<void> {
  await opened?.closeAsync();
  opened = undefined;
}

/** Each server has a file of its own, so this comes before a move to another. */
export const closePhoneDatabase = (): Promise<void> => inDatabaseTurn(close);

export const deletePhoneDatabase = (): Promise<void> =>
  inDatabaseTurn(async () => {
    await close();
    await deleteDatabaseAsync(currentFile());
  });
