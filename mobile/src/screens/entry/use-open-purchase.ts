import { type Purchase, purchaseOf, type Shares } from '@family-ledger/core';
import { useMemo, useState } from 'react';

import { useEntry } from '@/hooks';

export interface OpenPurchase {
  purchase: Purchase;
  /** What has happened to it since the form was opened. */
  meanwhile: 'changed' | 'deleted' | null;
}

/**
 * The purchase that an entry belongs to, as it is now or as it last was. Null if it was gone from the start, and
 * undefined during the first read.
 */
export function useOpenPurchase(entryId: string): OpenPurchase | null | undefined {
  const [held, setHeld] = useState<{ purchase: Purchase; openedAs: string }>();
  // Another split may remove the share that was tapped, but never the first.
  const found = useEntry(held?.purchase.entry.id ?? entryId);
  const current = useMemo(() => found && purchaseOf(found.shares as Shares, found.purchase), [found]);
  if (current && current !== held?.purchase) {
    setHeld({ purchase: current, openedAs: held?.openedAs ?? current.entry.updated_at });
  }
  if (!held) return current === null ? null : undefined;
  const changed = held.purchase.entry.updated_at !== held.openedAs;
  return { purchase: held.purchase, meanwhile: current === null ? 'deleted' : changed ? 'changed' : null };
}
