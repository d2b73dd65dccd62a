import { openDatabaseAsync } from 'expo-sqlite';
import { createSerial } from '../serial';
import type { Database } from './database';

let opened: Database | undefined;

/** Orders every use of the database, across the ledgers that are opened and closed in one run of the app. */
export const inDatabaseTurn = createSerial();

export const phoneDatabase = (): Promise<Database> =>
  inDatabaseTurn(async () => (opened ??= await openDatabaseAsync('ledger.db')));
