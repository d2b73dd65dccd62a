import { type Timestamp, toTimestamp } from '../calendar/timestamps';
import { ascending } from '../collections';
import type { Installment } from '../entities/card';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { type PurchaseRow, purchaseOf, rowsOfPurchase } from '../installments/purchase';
import { groupShares, joinShares, type Shares } from '../installments/shares';
import { isErased, RESTORABLE_MS } from './tombstones';

/** An entry, a purchase or a purchase's future shares that were deleted together. */
export interface Deletion {
  /** The deleted shares as one entry. */
  entry: Transaction;
  deletedAt: Timestamp;
  shareCount: number;
  /** The whole purchase as it is now, and as it will be once restored. */
  current: PurchaseRow[];
  restored: PurchaseRow[];
}

/** What was deleted before this can no longer be restored. */
export const restorableSince = (now: Timestamp): Timestamp => toTimestamp(Date.parse(now) - RESTORABLE_MS);

/** A purchase that was split again has dropped some shares. No one deleted those, and they cannot come back. */
function ofLatestSplit(shares: Shares): Transaction[] {
  const first = shares.find(({ id, installment_id }) => id === (installment_id ?? id)) ?? shares[0];
  return shares.filter(
    (share) => share.installment_id === first.installment_id && (share.share_number ?? 1) <= (first.share_count ?? 1),
  );
}

function latestDeletion(shares: Transaction[], installments: ReadonlyMap<string, Installment>): Deletion | undefined {
  const deletedAt = shares
    .flatMap(({ deleted_at }) => deleted_at ?? [])
    .sort()
    .at(-1);
  if (!deletedAt) return undefined;
  const deleted = shares.filter((share) => share.deleted_at === deletedAt) as Shares;
  const involved = shares.filter((share) => isLive(share) || deleted.includes(share)) as Shares;
  const current = rowsOfPurchase(purchaseOf(involved, installments.get(deleted[0].installment_id ?? '')));
  const restored = current.map(({ entity, row }) => ({ entity, row: { ...row, deleted_at: null } }) as PurchaseRow);
  return { entry: joinShares(deleted), deletedAt, shareCount: deleted.length, current, restored };
}

/** Latest first. `entries` hold the deleted ones, and every other share of their purchases. */
export function recentDeletions(
  entries: Transaction[],
  installments: ReadonlyMap<string, Installment>,
  now: Timestamp,
): Deletion[] {
  const since = restorableSince(now);
  return groupShares(entries.filter((row) => !isErased({ entity: 'transaction', row })))
    .flatMap((shares) => latestDeletion(ofLatestSplit(shares), installments) ?? [])
    .filter(({ deletedAt }) => deletedAt >= since)
    .sort(ascending(({ deletedAt }) => deletedAt))
    .reverse();
}
