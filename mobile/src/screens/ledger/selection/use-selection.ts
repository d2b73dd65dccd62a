import type { Transaction } from '@family-ledger/core';
import { useCallback, useMemo, useState } from 'react';

const NO_ENTRIES: Transaction[] = [];

/** The chosen ones among the listed entries. What leaves the list leaves the selection, so nothing unseen is changed. */
export function useSelection(listed: readonly Transaction[] = NO_ENTRIES, listKey: string) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [chosenIn, setChosenIn] = useState(listKey);
  if (chosenIn !== listKey) {
    setChosenIn(listKey);
    if (ids) setIds(new Set());
  }
  const toggle = useCallback(({ id }: Transaction) => {
    setIds((held) => {
      const next = new Set(held);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);
  const entries = useMemo(() => (ids ? listed.filter(({ id }) => ids.has(id)) : NO_ENTRIES), [ids, listed]);
  const hasAll = entries.length > 0 && entries.length === listed.length;
  return {
    /** Null while the Ledger is not selecting. */
    ids,
    entries,
    hasAll,
    toggle,
    toggleAll: () => setIds(new Set(hasAll ? [] : listed.map(({ id }) => id))),
    start: () => setIds(new Set()),
    stop: () => setIds(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
