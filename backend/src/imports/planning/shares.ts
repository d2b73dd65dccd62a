import {
  type EntityRow,
  firstDay,
  isRateFigure,
  joinShares,
  manualRate,
  MAX_INSTALLMENT_MONTHS,
  monthOf,
  monthsLater,
  newRow,
  shareId,
  type Shares,
  type Transaction,
  unitRate,
} from '@family-ledger/core';
import type { FileEntry } from '../reading/file-entry';

export interface Added {
  row: FileEntry;
  entry: Transaction;
}

function isWholePurchase(first: Transaction, parts: Added[]): boolean {
  const count = parts.length;
  const fits = ({ row, entry }: Added, at: number) =>
    row.share?.number === at + 1 &&
    row.share.count === count &&
    entry.occurred_on === monthsLater(first.occurred_on, at) &&
    entry.currency === first.currency &&
    entry.card_id === first.card_id;
  return first.card_id !== null && count >= 2 && count <= MAX_INSTALLMENT_MONTHS && parts.every(fits);
}

/**
 * Makes exported shares one purchase again, in place, and gives its installment row. Shares that are not all there stay
 * single entries, with their number in the note.
 */
export function rejoinShares(given: [Added, ...Added[]]): EntityRow<'installment'>[] {
  const parts = given.sort((a, b) => (a.row.share?.number ?? 0) - (b.row.share?.number ?? 0));
  const first = parts[0].entry;
  if (!isWholePurchase(first, parts)) {
    for (const { row, entry } of parts) entry.note = `${entry.note} (${row.share?.number}/${row.share?.count})`.trim();
    return [];
  }
  const whole = joinShares(parts.map(({ entry }) => entry) as Shares);
  const foreign = whole.currency !== whole.home_currency && whole.rate?.source === 'manual';
  const rate = foreign && isRateFigure(whole.home_amount) ? manualRate(whole.amount, whole.home_amount) : first.rate;
  for (const [at, { entry }] of parts.entries()) {
    Object.assign(entry, {
      id: shareId(first.id, at + 1),
      installment_id: first.id,
      share_number: at + 1,
      share_count: parts.length,
      purchased_on: first.occurred_on,
      ...(rate && { rate, rate_to_home: unitRate(rate) }),
    } satisfies Partial<Transaction>);
  }
  const installment = newRow('installment', {
    id: first.id,
    household_id: first.household_id,
    updated_at: first.updated_at,
    card_id: first.card_id ?? '',
    total: whole.amount,
    months: parts.length,
    first_month: firstDay(monthOf(first.occurred_on)),
    description: first.note,
  });
  return [{ entity: 'installment', row: installment }];
}
