import type { Household, ImportChoices, RateBook } from '@family-ledger/core';
import type { ImportRecord } from '../import-records';
import type { LedgerExcerpt } from '../ledger-excerpt';
import type { FileReading } from '../reading/read-file';

/** A file that has been read, and the ledger that it is to go into. */
export interface ImportContext {
  file: FileReading;
  choices: ImportChoices;
  userId: string;
  household: Household;
  ledger: LedgerExcerpt;
  /** Latest first. */
  earlier: ImportRecord[];
  rates: RateBook;
}
