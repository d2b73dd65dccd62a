import {
  type Day,
  isExchange,
  newRow,
  timeTypedAt,
  type Transaction,
  type Trip,
  type TripSummary,
} from '@family-ledger/core';

import { useHomeCurrency, useMe, useNewRow, type Written } from '@/hooks';
import { wallTimeAt } from '@/services/clock/wall-clock';

export interface WalletParts {
  trip: Trip;
  summary: TripSummary;
}

/** Gives the entry that an exchange, a count or a carry starts from: this member's, on this trip, made now. */
export function useCashEntry(): (trip: Trip, day: Day) => Transaction {
  const freshRow = useNewRow();
  const me = useMe();
  const home_currency = useHomeCurrency();
  return (trip, day) => {
    const row = freshRow();
    const when = { created_at: row.updated_at, occurred_on: day, occurred_time: timeTypedAt(wallTimeAt(), day) };
    const where = { trip_id: trip.id, trip_segment: 'on_trip' } as const;
    return newRow('transaction', { ...row, ...when, ...where, member_id: me.id, home_currency });
  };
}

/** Each entry as an edit of the one among `opened` that it replaces, if any. */
export const asWritten = (entries: Transaction[], opened: readonly Transaction[] = []): Written[] =>
  entries.map((row) => ({ entity: 'transaction', row, opened: opened.find(({ id }) => id === row.id) }));

/** The exchange that the sheet edits for a row of the wallet, then what was saved with it. Empty for a count. */
export function exchangeGroupOf(entry: Transaction, entries: readonly Transaction[]): Transaction[] {
  const isMain = (row: Transaction) => isExchange(row) && row.cash_move !== 'swap_out';
  const main = isMain(entry) ? entry : entries.find((row) => row.id === entry.cash_move_of && isMain(row));
  return main ? [main, ...entries.filter((row) => row.cash_move_of === main.id)] : [];
}
