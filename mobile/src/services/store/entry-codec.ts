import type { Transaction } from '@family-ledger/core';

/** An entry is stored as its values in this order, less trailing nulls. Add a new field at the end only. */
const BLANK: Record<keyof Transaction, null> = {
  id: null,
  created_at: null,
  updated_at: null,
  occurred_on: null,
  member_id: null,
  type: null,
  amount: null,
  currency: null,
  note: null,
  home_currency: null,
  home_amount: null,
  rate_to_home: null,
  statement_checked: null,
  category_id: null,
  card_id: null,
  rate: null,
  trip_id: null,
  trip_segment: null,
  recurring_id: null,
  installment_id: null,
  share_number: null,
  share_count: null,
  purchased_on: null,
  deleted_at: null,
  estimate: null,
  as_set: null,
  household_id: null,
};

const FIELDS = Object.keys(BLANK) as (keyof Transaction)[];
const SHARED_FIELDS = new Set<keyof Transaction>(['member_id', 'category_id', 'card_id', 'trip_id']);
const IS_SHARED = FIELDS.map((field) => SHARED_FIELDS.has(field));

/** Where a field lies in a stored entry, for SQLite's `->>`. */
export const placeOf = (field: keyof Transaction): number => FIELDS.indexOf(field);

export type StoredEntry = unknown[];

export function encodeEntry(entry: Transaction): StoredEntry {
  const values = FIELDS.map((field) => (field === 'household_id' ? null : entry[field]));
  while (values.at(-1) === null) values.pop();
  return values;
}

export function decodeEntries(stored: StoredEntry[], householdId: string): Transaction[] {
  // A month names the same few members, categories and cards a thousand times: keep one copy of each id.
  const shared = new Map<unknown, unknown>();
  return stored.map((values) => {
    const entry: Record<string, unknown> = { ...BLANK };
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (value === null) continue;
      if (IS_SHARED[index] && !shared.has(value)) shared.set(value, value);
      entry[FIELDS[index] as string] = IS_SHARED[index] ? shared.get(value) : value;
    }
    entry.household_id = householdId;
    return entry as unknown as Transaction;
  });
}
