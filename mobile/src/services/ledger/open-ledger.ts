import type { RateBook } from '@family-ledger/core';
import type { SyncRoutes } from '../api/routes';
import { Outbox } from '../queue/outbox';
import { WriteQueue } from '../queue/write-queue';
import type { Serial } from '../serial';
import type { KeyValueStorage } from '../storage/key-value';
import { BackendClock } from '../sync/clock';
import { createSyncStatus } from '../sync/status';
import { SyncEngine } from '../sync/sync-engine';
import { SyncLoop } from '../sync/sync-loop';
import type { Database } from './database';
import { LedgerStore, type Owner, ownerKey, type Position } from './ledger-store';
import { LedgerView } from './ledger-view';
import { LedgerWriter } from './ledger-writer';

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
  const writer = new LedgerWriter({ view, outbox, clock, rates, newId, onSaved: () => loop.wake() });
  const generateDue = () => writer.generateDue();
  const engine = new SyncEngine({
    householdId: owner.householdId,
    api,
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

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
