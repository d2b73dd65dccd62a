import { createContext, useContext } from 'react';
import type { OpenLedger } from '@/stores/ledger-lifecycle';

/** Screens get the ledger from here rather than from the store, so it stays whole for them until they are unmounted. */
export const LedgerContext = createContext<OpenLedger | null>(null);

export function useLedger(): OpenLedger {
  const ledger = useContext(LedgerContext);
  if (!ledger) throw new Error('This hook needs a LedgerGate above it');
  return ledger;
}
