import { firstDay, isDay, type Month } from '@family-ledger/core';

/** A month that came in a link, if it is one. */
export const monthParam = (value: string | undefined): Month | undefined =>
  value !== undefined && isDay(firstDay(value)) ? value : undefined;
