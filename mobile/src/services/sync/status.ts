import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '@/services/store/ledger-store';
import type { QueuedChange } from '@/services/queue/write-queue';

export interface SyncStatus {
  /** False until the phone holds the whole ledger. */
  complete: boolean;
  pulled: number;
  /** The rows still to come in the first sync, once the backend has said. */
  remaining: number | null;
  /** Why the last attempt to sync failed. */
  trouble: 'offline' | 'unavailable' | 'awaiting_confirmation' | 'storage_full' | null;
  unsent: QueuedChange[];
  unsentIds: ReadonlySet<string>;
  refused: QueuedChange[];
  /** Rows that could not be sent again after a restore. */
  setAside: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const createSyncStatus = ({ complete, pulled }: Position): SyncStatusStore =>
  createStore<SyncStatus>(() => ({
    complete,
    pulled,
    remaining: null,
    trouble: null,
    unsent: [],
    unsentIds: new Set(),
    refused: [],
    setAside: 0,
  }));
