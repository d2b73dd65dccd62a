import { storedSession } from '@/services/storage/stored-session';
import { folderFree } from '@/services/store/open-file.web';
import { phoneDatabase } from '@/services/store/phone-database';
import { claimIfFree } from './tab-lock.web';

/** A worker's thread starts only once the page has been idle for a moment. */
const WORKER_START_MS = 8;

async function warmUp(): Promise<void> {
  if (!(await storedSession.read())?.householdId || !(await claimIfFree())) return;
  await folderFree();
  // Opening the ledger asks again, and reports a failure.
  phoneDatabase().catch(() => undefined);
  await new Promise((resolve) => setTimeout(resolve, WORKER_START_MS));
}

/** Starts SQLite's worker first, so that it loads while the app's code is being run. */
export const afterWarmUp = (start: () => void): void => void warmUp().then(start, start);
