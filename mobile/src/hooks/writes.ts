import type { LedgerRow, Timestamp } from '@family-ledger/core';
import { useCallback } from 'react';
import { newId } from '@/services/ids';
import type { Undo, Written } from '@/services/writing/ledger-writer';
import { useLedger } from './ledger';

/** Saves rows as one change. It resolves once they are safely queued, and rejects with a Refusal if they are not. */
export function useSave(): (rows: Written[]) => Promise<Undo> {
  const { writer } = useLedger();
  return useCallback((rows) => writer.save([rows]), [writer]);
}

/** Saves several changes that the backend takes or refuses one by one. */
export function useSaveEach(): (changes: Written[][]) => Promise<Undo> {
  const { writer } = useLedger();
  return useCallback((changes) => writer.save(changes), [writer]);
}

export function useRemove(): (rows: Written[]) => Promise<Undo> {
  const { writer } = useLedger();
  return useCallback((rows) => writer.remove(rows), [writer]);
}

/** The time on the backend's clock. */
export function useNow(): () => Timestamp {
  const { writer } = useLedger();
  return useCallback(() => writer.now(), [writer]);
}

/** The fields that every new row starts with. */
export function useNewRow(): () => LedgerRow {
  const { view, writer, owner } = useLedger();
  return useCallback(
    () => ({ id: view.noteNew(newId()), household_id: owner.householdId, updated_at: writer.now(), deleted_at: null }),
    [view, writer, owner],
  );
}
