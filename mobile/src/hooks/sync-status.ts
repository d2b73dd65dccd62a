import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SyncStatus } from '../services/sync/status';
import { useLedger } from './ledger';

const summarize = ({ trouble, unsent, refused }: SyncStatus) => ({
  offline: trouble === 'offline',
  /** Changes are waiting, and the last attempt to send them failed. */
  failed: trouble !== null && unsent.length > 0,
  /** Zero while sync works: a change that is merely on its way is not worth a mark, or a redraw. */
  unsentCount: trouble === null ? 0 : unsent.length,
  refusedCount: refused.length,
});

export const useSyncStatus = () => useStore(useLedger().status, useShallow(summarize));

/** Whether a change to that row could not be sent yet. */
export const useIsUnsent = (rowId: string): boolean =>
  useStore(useLedger().status, ({ trouble, unsentIds }) => trouble !== null && unsentIds.has(rowId));

/** The changes themselves, and what can be done about them. */
export function useUnsentChanges() {
  const { status, outbox, loop } = useLedger();
  const changes = useStore(
    status,
    useShallow(({ unsent, refused }) => ({ unsent, refused })),
  );
  return { ...changes, dismiss: outbox.dismiss.bind(outbox), sendNow: () => loop.syncNow() };
}
