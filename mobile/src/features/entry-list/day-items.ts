import { type Day, groupBy, type Transaction } from '@family-ledger/core';

export type DayItem =
  | { kind: 'day'; key: string; day: Day; entries: Transaction[] }
  | { kind: 'entry'; key: string; entry: Transaction; first: boolean; last: boolean };

/** Each day's heading followed by its entries, in the order given. */
export const dayItems = (entries: readonly Transaction[]): DayItem[] =>
  [...groupBy(entries, (entry) => entry.occurred_on)].flatMap(([day, own]): DayItem[] => [
    { kind: 'day', key: day, day, entries: own },
    ...own.map((entry, index) => ({
      kind: 'entry' as const,
      key: entry.id,
      entry,
      first: index === 0,
      last: index === own.length - 1,
    })),
  ]);
