import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Where expo-sqlite keeps its pool of files. A pool that a closing page left half made never works. */
const FOLDER = 'expo-sqlite';
const POOL_MADE = 'database.v1';
/** A browser lets a closed page's busy worker run on for two seconds, with the files locked. */
const PATIENCE_MS = 5000;
const RETRY_MS = 50;

/** Removing a folder fails in one way while its files are locked, and in another when it is merely not empty. */
async function waitForFolder(): Promise<void> {
  const [root, made] = await Promise.all([navigator.storage.getDirectory(), AsyncStorage.getItem(POOL_MADE)]);
  const isLocked = () =>
    root
      .removeEntry(FOLDER, { recursive: !made })
      .catch(({ name }: DOMException) => name === 'NoModificationAllowedError');
  for (let waited = 0; waited < PATIENCE_MS && (await isLocked()); waited += RETRY_MS) {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}

let waiting: Promise<void> | undefined;

export const folderFree = (): Promise<void> => (waiting ??= waitForFolder());

export async function openFile(name: string): Promise<SQLiteDatabase> {
  await folderFree();
  const db = await openDatabaseAsync(name);
  // Full storage must not keep the ledger from opening.
  await AsyncStorage.setItem(POOL_MADE, 'true').catch(() => undefined);
  return db;
}
