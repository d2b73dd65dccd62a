import type { Transaction } from '@family-ledger/core';
import { useState } from 'react';

const purchaseId = (entry: Transaction) => entry.installment_id ?? entry.id;

/** The chosen entries. Choosing one share chooses its whole purchase. */
export function useSelection() {
  const [entries, setEntries] = useState<Transaction[]>([]);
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
