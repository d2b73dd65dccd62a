import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedChange } from '@/services/queue/write-queue';
import type { SyncStatus } from '@/services/sync/status';
import { useLedger } from './ledger';

export type { QueuedChange };

const summarize = ({ trouble, unsent, refused, setAside }: SyncStatus) => ({
  setAside,
  trouble,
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
  const { status, outbox, loop, writer, engine, owner } = useLedger();
  const state = useStore(
    status,
    useShallow(({ unsent, refused, setAside, trouble }) => ({ unsent, refused, setAside, trouble })),
  );
  return {
    ...state,
    dismiss: (item: QueuedChange) => outbox.dismiss(item),
    /** Saves what a refused change held as a new edit. */
    async saveAgain(item: QueuedChange) {
      await writer.save([item.change.rows]);
      await outbox.dismiss(item);
    },
    adoptSetAside() {
      engine.adoptSetAside(owner.userId);
      return loop.syncNow();
    },
    /** Resolves with whether the backend could be reached. */
    async sendNow() {
      await loop.syncNow();
      return status.getState().trouble === null;
    },
  };
}
