import { Refusal } from '@family-ledger/core';

/** SQLite's, iOS's and a browser's words. In a browser, SQLite calls a write past the quota an I/O error. */
const OUT_OF_SPACE = /disk is full|disk I\/O error|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

/** Turns a lack of space into the refusal that the member can act on. Any other error is a fault, and stays as it is. */
export const asStorageFull = (error: unknown): unknown =>
  OUT_OF_SPACE.test(String(error)) ? new Refusal('storage_full') : error;
