import { createStore, type StoreApi } from 'zustand/vanilla';
import { isOutdated, type Position } from '@/services/store/ledger-store';
import type { QueuedChange } from '@/services/queue/write-queue';

/** The reasons for a failed sync that have their own words. Any other answer or silence is `unavailable`. */
export const TROUBLES = ['offline', 'unavailable', 'awaiting_confirmation', 'storage_full', 'app_outdated'] as const;

/** `fault` is an error in the app itself. */
export type Trouble = (typeof TROUBLES)[number] | 'fault';

export interface SyncStatus {
  /** False until the phone holds the whole ledger. */
  complete: boolean;
  pulled: number;
  /** The rows still to come in the first sync, once the backend has said. */
  remaining: number | null;
  /** Why the last attempt to sync failed. */
  trouble: Trouble | null;
  capabilities: readonly string[];
  unsent: QueuedChange[];
  unsentIds: ReadonlySet<string>;
  refused: QueuedChange[];
  /** Rows that could not be sent again after a restore. */
  setAside: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const createSyncStatus = (position: Position): SyncStatusStore =>
  createStore<SyncStatus>(() => ({
    complete: position.complete,
    pulled: position.pulled,
    capabilities: position.capabilities ?? [],
    remaining: null,
    trouble: isOutdated(position) ? 'app_outdated' : null,
    unsent: [],
    unsentIds: new Set(),
    refused: [],
    setAside: 0,
  }));
