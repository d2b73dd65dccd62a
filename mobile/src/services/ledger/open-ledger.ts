import type { RateBook } from '@family-ledger/core';
import type { SyncRoutes } from '@/services/api/routes';
import { Outbox } from '@/services/queue/outbox';
import { WriteQueue } from '@/services/queue/write-queue';
import type { Serial } from '@/services/serial';
import type { KeyValueStorage } from '@/services/storage/key-value';
import { BackendClock } from '@/services/sync/clock';
import { repeatingStalledRequests } from '@/services/sync/stalled-requests';
import { createSyncStatus } from '@/services/sync/status';
import { SyncEngine } from '@/services/sync/sync-engine';
import { SyncLoop } from '@/services/sync/sync-loop';
import type { Database } from '@/services/store/database';
import { LedgerStore, type Owner, ownerKey, type Position } from '@/services/store/ledger-store';
import { LedgerView } from './ledger-view';
import { LedgerWriter } from '@/services/writing/ledger-writer';

/** Everything that the ledger takes from the phone it runs on. */
export interface Device {
  db: Database;
  /** Orders every use of `db`. */
  inTurn: Serial;
  storage: KeyValueStorage;
  api: SyncRoutes;
  rates(): RateBook;
  now(): number;
  newId(): string;
  /** Rejects to keep the ledger that someone else left in `db`. */
  beforeErase?: (left: Position) => Promise<void>;
}

/** Opens one member's copy of the ledger. It needs no network, and syncs once its loop is started. */
export async function openLedger(owner: Owner, device: Device) {
  const { db, storage, api, rates, now, newId } = device;
  let closed = false;
  // An answer that arrives after closing must not reach a store that has since been erased or handed on.
  const inTurn: Serial = (task) =>
    device.inTurn(() => (closed ? Promise.reject(new Error('The ledger is closed')) : task()));

  const [store, queue] = await Promise.all([
    inTurn(() => LedgerStore.open(db, owner, device.beforeErase)),
    WriteQueue.open(storage, ownerKey(owner)),
  ]);
  const queued = queue.waiting.map(({ change }) => change);
  const view = await LedgerView.open(store, inTurn, queued);
  const status = createSyncStatus(store.position);
  const clock = new BackendClock(now, store.position.clockOffset);
  const outbox = new Outbox(queue, view, status);
  const writer = new LedgerWriter({
    userId: owner.userId,
    view,
    outbox,
    clock,
    rates,
    newId,
    onSaved: () => loop.wake(),
  });
  const generateDue = () => writer.generateDue();
  const engine = new SyncEngine({
    householdId: owner.householdId,
    api: repeatingStalledRequests(api, status),
    view,
    outbox,
    clock,
    status,
    newId,
    generateDue,
  });
  const loop: SyncLoop = new SyncLoop(engine, status);
  const close = () => {
    closed = true;
    loop.stop();
  };
  return { owner, view, status, outbox, writer, engine, loop, close };
}

export type PhoneLedger = Awaited<ReturnType<typeof openLedger>>;
