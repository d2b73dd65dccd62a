import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Where expo-sqlite keeps its pool of files. A pool that a closing page left half made never works. */
const FOLDER = 'expo-sqlite';
const POOL_MADE = 'database.v1';
/** A browser lets a closed page's busy worker run on for two seconds, with the files locked. */
const PATIENCE_MS = 5000;
const RETRY_MS = 50;

/** Only a worker can try a file's lock, and starting one delays the launch. */
function hasLockedFile(): Promise<boolean> {
  const probe = new Worker('/lock-probe.js');
  probe.postMessage(FOLDER);
  return new Promise<boolean>((resolve) => {
    probe.onmessage = ({ data }: MessageEvent<boolean>) => resolve(data);
    probe.onerror = () => resolve(false);
  }).finally(() => probe.terminate());
}

/** Removing a folder fails in one way while its files are locked, and in another when it is merely not empty. */
const isLockError = ({ name }: DOMException) =>
  // WebKit looks for a lock on the folder alone, so it gives the second error in both cases.
  navigator.vendor.startsWith('Apple') ? hasLockedFile() : name === 'NoModificationAllowedError';

async function waitForFolder(): Promise<void> {
  const [root, made] = await Promise.all([navigator.storage.getDirectory(), AsyncStorage.getItem(POOL_MADE)]);
  const isLocked = () => root.removeEntry(FOLDER, { recursive: !made }).catch(isLockError);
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
