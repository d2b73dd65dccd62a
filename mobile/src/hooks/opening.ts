import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { downloadAgain, retryOpening, takeOverFromOtherTab, useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { useLedger } from './ledger';

/** The signed-in member's ledger, or why it is not open and what can be done about that. */
export const useOpening = () => ({
  ...useLedgerLifecycle(),
  retry: retryOpening,
  downloadAgain,
  takeOver: takeOverFromOtherTab,
});

export const useIsComplete = (): boolean => useStore(useLedger().status, ({ complete }) => complete);

export function useFirstSync() {
  const { status, loop } = useLedger();
  const progress = useStore(
    status,
    useShallow(({ pulled, remaining, trouble }) => ({ pulled, remaining, trouble })),
  );
  return { ...progress, retry: () => loop.syncNow() };
}
