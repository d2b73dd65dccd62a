import type { Capability } from '@family-ledger/core';
import { useStore } from 'zustand';
import { useLedger } from './ledger';

/**
 * Whether the backend had this when it was last reached. A control for anything newer than version 1.0 is hidden
 * without it. Version 1.0 itself names nothing, so do not ask about what every version has.
 */
export const useServerSupports = (capability: Capability): boolean =>
  useStore(useLedger().status, ({ capabilities }) => capabilities.includes(capability));
