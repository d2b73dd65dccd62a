import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createSerial } from '../serial';
import type { Database } from './database';

const FILE = 'ledger.db';

let opened: SQLiteDatabase | undefined;

/** Orders every use of the database, across the ledgers that are opened and closed in one run of the app. */
export const inDatabaseTurn = createSerial();

export const phoneDatabase = (): Promise<Database> =>
  inDatabaseTurn(async () => (opened ??= await openDatabaseAsync(FILE)));

export const deletePhoneDatabase = (): Promise<void> =>
  inDatabaseTurn(async () => {
    await opened?.closeAsync();
    opened = undefined;
    await deleteDatabaseAsync(FILE);
  });
