import { randomUUID } from 'node:crypto';
import {
  budgetId,
  firstDay,
  type Household,
  monthOf,
  newRow,
  type Rows,
  snapshotId,
  type WritableEntity,
} from '@family-ledger/core';
import { today } from './browser';

/** A row with the given fields, and what the app would fill in for the rest. */
export function seededRow<E extends WritableEntity>(
  entity: E,
  fields: Partial<Rows[E]>,
  household: Household,
  userId: string,
): Rows[E] {
  const now = new Date().toISOString();
  const day = today();
  const usual = {
    household_id: household.id,
    member_id: userId,
    owner_id: userId,
    created_at: now,
    updated_at: now,
    // A balance takes its account's.
    currency: entity === 'asset_snapshot' ? null : household.home_currency,
    home_currency: household.home_currency,
    type: 'expense',
    occurred_on: day,
    as_of: day,
    month: firstDay(monthOf(day)),
    start_month: firstDay(monthOf(day)),
  };
  const blank = newRow(entity, {});
  const row = { ...blank, ...Object.fromEntries(Object.entries(usual).filter(([field]) => field in blank)), ...fields };
  return { ...row, id: row.id || idOf(row) };
}

function idOf(row: Rows[WritableEntity]): string {
  if ('month' in row) return budgetId(row.category_id, monthOf(row.month));
  return 'account_id' in row ? snapshotId(row.account_id, row.as_of) : randomUUID();
}
