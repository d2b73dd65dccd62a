import {
  ascending,
  editStamp,
  type EntityRow,
  type FieldVersion,
  groupBy,
  keyOf,
  planEdit,
  rowsOfPurchase,
  type WritableEntity,
  type Purchase,
  purchaseOf,
  revisionRows,
  type Shares,
  type Transaction,
} from '@family-ledger/core';
import type { LedgerExcerpt } from '../ledger-excerpt';

/** Finds the whole purchase that an entry is, or is a share of. */
export function purchaseFinder(ledger: LedgerExcerpt): (entryId: string) => Purchase | undefined {
  const shares = ledger.all('transaction').filter((entry) => entry.installment_id !== null);
  const byPurchase = groupBy(shares.sort(ascending((share) => share.occurred_on)), (share) => share.installment_id);
  return (entryId) => {
    const entry = ledger.find('transaction', entryId);
    if (!entry) return undefined;
    const parts: Shares = byPurchase.get(entry.installment_id) ?? [entry];
    return purchaseOf(parts, ledger.find('installment', entry.installment_id));
  };
}

type Item = EntityRow<WritableEntity>;

/** `after` in place of `before` as a member's edit, so that an edit which a phone made meanwhile merges with it by field. */
export function editedRows(before: Item[], after: Item[], version: FieldVersion): Item[] {
  const at = editStamp(Date.parse(version.at), ...before.map(({ row }) => row.updated_at));
  const current = new Map(before.map((item) => [keyOf(item), item]));
  return planEdit(after, current, { ...version, at }).map(({ entity, row }) => ({ entity, row }) as Item);
}

export const revisedRows = (purchase: Purchase, revised: Transaction, version: FieldVersion): Item[] =>
  editedRows(rowsOfPurchase(purchase), revisionRows(purchase, revised, version.at), version);
