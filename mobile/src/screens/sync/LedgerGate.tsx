import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LedgerContext } from '../../hooks/ledger';
import { type OpenLedger, useSyncStore } from '../../stores/sync';

function Opened({ ledger, children }: { ledger: OpenLedger; children: ReactNode }) {
  const complete = useStore(ledger.status, (status) => status.complete);
  return <LedgerContext value={ledger}>{complete && children}</LedgerContext>;
}

export function LedgerGate({ children }: { children: ReactNode }) {
  const { ledger } = useSyncStore();
  return ledger && <Opened ledger={ledger}>{children}</Opened>;
}
