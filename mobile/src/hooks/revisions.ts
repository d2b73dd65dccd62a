import { groupShares, isLive, type Purchase, purchaseOf, revisionRows, type Transaction } from '@family-ledger/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LedgerView } from '@/services/ledger/ledger-view';
import type { Undo } from '@/services/writing/ledger-writer';
import { useLedger } from './ledger';

/** The ledger's versions of these entries and the rest of their purchases, deleted or not. */
async function currentEntries(view: LedgerView, entries: readonly Transaction[]): Promise<Transaction[]> {
  const found = await view.find(entries.map((row) => ({ entity: 'transaction', row })));
  return [...found.values()].flatMap((item) => (item.entity === 'transaction' ? [item.row] : []));
}

/** Reads the purchase that each entry belongs to as it is now. One that was deleted meanwhile is left out. */
export function useReadPurchases(): (entries: readonly Transaction[]) => Promise<Purchase[]> {
  const { view } = useLedger();
  return useCallback(
    async (entries) => {
      const current = (await currentEntries(view, entries)).filter(isLive);
      const installments = view.tables.getState().installment.byId;
      return groupShares(current).map((shares) => purchaseOf(shares, installments.get(shares[0].installment_id ?? '')));
    },
    [view],
  );
}

/** Which of these entries were saved once and then deleted. Undefined during the first read. */
export function useDeletedIds(entries: readonly Transaction[]): ReadonlySet<string> | undefined {
  const { view } = useLedger();
  return useQuery({
    queryKey: ['deleted ids', entries.map(({ id }) => id)],
    queryFn: async () => new Set((await currentEntries(view, entries)).flatMap((row) => (isLive(row) ? [] : [row.id]))),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    gcTime: 0,
  }).data;
}

/**
 * Edits the purchase that each entry belongs to, whether it is given whole or by one of its shares. `revise` gets the
 * whole purchase as it is now, so an edit made meanwhile is kept, and one that was deleted meanwhile stays deleted.
 */
export function useRevise(): (entries: Transaction[], revise: (whole: Transaction) => Transaction) => Promise<Undo> {
  const { writer } = useLedger();
  const readPurchases = useReadPurchases();
  return useCallback(
    async (entries, revise) => {
      const purchases = await readPurchases(entries);
      return writer.save(purchases.map((purchase) => revisionRows(purchase, revise(purchase.entry), writer.now())));
    },
    [readPurchases, writer],
  );
}
