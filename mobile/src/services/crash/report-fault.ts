import { Refusal } from '@family-ledger/core';
import { reportCrash } from './crash-reports';

/** For an error that the app has caught and outlives. A refusal is expected; anything else is a fault in the app. */
export function reportFault(error: unknown): void {
  if (error instanceof Refusal) return;
  console.error(error);
  reportCrash(error);
}
