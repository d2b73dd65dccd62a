import { groupShares, isLive, purchaseOf, revisionRows, type Transaction } from '@family-ledger/core';
import { useCallback } from 'react';

import type { Undo } from '@/services/writing/ledger-writer';
import { useLedger } from './ledger';

/**
 * Edits the purchase that each entry belongs to, whether it is given whole or by one of its shares. `revise` gets the
 * whole purchase as it is now, so an edit made meanwhile is kept, and one that was deleted meanwhile stays deleted.
 */
export function useRevise(): (entries: Transaction[], revise: (whole: Transaction) => Transaction) => Promise<Undo> {
  const { view, writer } = useLedger();
  return useCallback(
    async (entries, revise) => {
      const reads = groupShares(entries).map(([{ id, installment_id }]) =>
        view.readEntries(installment_id ? { installment_id } : { id }),
      );
      const current = (await Promise.all(reads)).flat().filter(isLive);
      const installments = view.tables.getState().installment.byId;
      return writer.save(
        groupShares(current).map((shares) => {
          const purchase = purchaseOf(shares, installments.get(shares[0].installment_id ?? ''));
          return revisionRows(purchase, revise(purchase.entry), writer.now());
        }),
      );
    },
    [view, writer],
  );
}
