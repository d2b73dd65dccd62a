import { isLive, type Transaction } from '@family-ledger/core';
import { useEffect, useState } from 'react';

import { useLedger } from '@/hooks/ledger';
import type { EntryPatch } from '@/services/store/entry-query';

const purchaseId = (entry: Transaction) => entry.installment_id ?? entry.id;

function isWhereItWas(entry: Transaction, patch: EntryPatch): boolean {
  const changed = patch.get(entry.id);
  return changed === undefined || (changed !== null && isLive(changed) && changed.trip_id === entry.trip_id);
}

/** The chosen entries. Choosing one share chooses its whole purchase. One that someone moves or deletes drops out. */
export function useSelection() {
  const [entries, setEntries] = useState<Transaction[]>([]);
  const { view } = useLedger();
  useEffect(
    () =>
      view.onEntries((patch) => {
        if (patch !== 'all') setEntries((chosen) => chosen.filter((entry) => isWhereItWas(entry, patch)));
      }),
    [view],
  );
  const sameAs = (entry: Transaction) => (other: Transaction) => purchaseId(other) === purchaseId(entry);
  return {
    entries,
    has: (entry: Transaction) => entries.some(sameAs(entry)),
    toggle: (entry: Transaction) =>
      setEntries((chosen) =>
        chosen.some(sameAs(entry)) ? chosen.filter((one) => !sameAs(entry)(one)) : [...chosen, entry],
      ),
  };
}

export type Selection = ReturnType<typeof useSelection>;
