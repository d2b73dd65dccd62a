import { addMonths, monthOf } from '@family-ledger/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import type { MemberRoutes } from '@/services/api/routes';
import { reportFault } from '@/services/crash/report-fault';
import { forgetOpeningLink } from '@/services/device/links';
import { newId } from '@/services/ids';
import { EntryCache } from '@/services/cache/entry-cache';
import type { Owner } from '@/services/store/ledger-store';
import { UnrestoredRowsError, refuseIfRowsUnrestored } from '@/services/store/unrestored-rows';
import { type PhoneLedger, openLedger } from '@/services/ledger/open-ledger';
import { deletePhoneDatabase, inDatabaseTurn, phoneDatabase } from '@/services/store/phone-database';
import { reopen } from '@/services/browser-tabs/reopen';
import { erase } from '@/services/store/schema';
import { tabLock } from '@/services/browser-tabs/tab-lock';
import { queryClient } from '@/services/cache/query-client';
import { discardQueues } from '@/services/queue/write-queue';
import { RateCache } from '@/services/rates/rate-cache';
import { createSerial } from '@/services/serial';
import { asStorageFull } from '@/services/storage/full-storage';
import { lastHousehold } from '@/services/storage/last-household';
import { serverStorage } from '@/services/storage/server-storage';
import { eraseLock } from './lock';
import { forgetHouseholdPreferences } from './preferences';
import { findHousehold, followOtherTabs, type Session, setHousehold, signedInTo, useSessionStore } from './session';
import { useTodayStore } from './today';

export type OpenLedger = PhoneLedger & { api: MemberRoutes; entries: EntryCache; rates: RateCache };

interface LedgerLifecycle {
  phase: 'closed' | 'opening' | 'other_tab' | 'other_ledger' | 'failed' | 'open';
  ledger: OpenLedger | null;
}

/** The ledger of whoever is signed in. It opens and closes with the session. */
export const useLedgerLifecycle = create<LedgerLifecycle>(() => ({ phase: 'closed', ledger: null }));

const inTurn = createSerial();
let stopLedger: (() => void) | undefined;

const ownerOf = ({ userId, householdId }: Session): Owner | null =>
  userId && householdId ? { userId, householdId } : null;

async function onRemoved(ledger: OpenLedger): Promise<void> {
  // What stays in the queue is shown as never sent.
  await ledger.outbox.releaseAccepted().catch(() => undefined);
  if (useLedgerLifecycle.getState().ledger !== ledger) return;
  await setHousehold(null, { removed: true });
  await findHousehold();
}

function run(ledger: OpenLedger): () => void {
  const { loop, entries, status } = ledger;
  const stops = [
    entries.follow(),
    focusManager.subscribe((focused) => loop.setForeground(focused)),
    onlineManager.subscribe(() => loop.wake()),
    status.subscribe(({ trouble }, before) => {
      if (before.trouble && !trouble)
        void queryClient.invalidateQueries({ queryKey: ['rates'] }, { cancelRefetch: false });
    }),
    ledger.close,
  ];
  loop.start(() => void onRemoved(ledger), reportFault);
  return () => stops.forEach((stop) => stop());
}

async function open(): Promise<void> {
  const session = useSessionStore.getState();
  const owner = ownerOf(session);
  if (!owner || useLedgerLifecycle.getState().ledger) return;
  const api = signedInTo(owner.householdId);
  useLedgerLifecycle.setState({ phase: 'opening' });
  try {
    if (!(await tabLock.claim())) return useLedgerLifecycle.setState({ phase: 'other_tab' });
    const storage = serverStorage();
    const rates = new RateCache(storage);
    const [db] = await Promise.all([phoneDatabase(), rates.load(), lastHousehold.write(owner)]);
    const device = { db, inTurn: inDatabaseTurn, storage, api, newId, now: () => Date.now() };
    const opened = await openLedger(owner, {
      ...device,
      rates: () => rates.state.getState().book,
      beforeErase: (left) => refuseIfRowsUnrestored(left, owner.userId, api),
    });
    const entries = new EntryCache(queryClient, opened.view);
    // With its months at hand, Home is drawn once, figures and all.
    const month = monthOf(useTodayStore.getState().today);
    await Promise.all(
      [-1, 0, 1].map((step) => queryClient.fetchQuery(entries.options({ month: addMonths(month, step) }))),
    );
    const current = useSessionStore.getState();
    if (current.api !== session.api || current.householdId !== owner.householdId) return;
    const ledger = { ...opened, api, rates, entries };
    stopLedger = run(ledger);
    useLedgerLifecycle.setState({ phase: 'open', ledger });
  } catch (error) {
    if (error instanceof UnrestoredRowsError) return useLedgerLifecycle.setState({ phase: 'other_ledger' });
    reportFault(asStorageFull(error));
    useLedgerLifecycle.setState({ phase: 'failed' });
  }
}

function close(): void {
  stopLedger?.();
  stopLedger = undefined;
  useLedgerLifecycle.setState({ phase: 'closed', ledger: null });
}

/** After a restore: whether the store may have rows that the backend lacks, which erasing it would lose. */
export function holdsUnrestoredRows({ ledger } = useLedgerLifecycle.getState()): boolean {
  if (!ledger) return false;
  const { complete, trouble } = ledger.status.getState();
  return ledger.view.position.hasSetAside || (complete && trouble === 'awaiting_confirmation');
}

/** Should this fail, the next ledger to be opened erases what is not its own. */
function forgetLedger({ keepStore }: { keepStore: boolean }): void {
  forgetHouseholdPreferences();
  forgetOpeningLink();
  inTurn(async () => {
    queryClient.removeQueries({ queryKey: ['entries'] });
    if (keepStore || !(await tabLock.claim())) return;
    const db = await phoneDatabase();
    await inDatabaseTurn(() => erase(db));
  }).catch(reportFault);
}

function forgetAccount(userId: string): void {
  const storage = serverStorage();
  inTurn(() => Promise.all([discardQueues(storage, userId), lastHousehold.forget(userId), eraseLock(userId)])).catch(
    reportFault,
  );
}

/** Queues outlive their ledger: one waits for its user's next sign-in, and one of a household that was left is shown. */
function onSessionChange(session: Session, before: Session): void {
  if (session.api === before.api && session.householdId === before.householdId) return;
  const keepStore = useLedgerLifecycle.getState().phase === 'other_ledger';
  close();
  const { userId, notice } = session;
  if (ownerOf(before) && !ownerOf(session) && notice !== 'expired') {
    forgetLedger({ keepStore });
    if (userId) inTurn(() => lastHousehold.forget(userId)).catch(reportFault);
  }
  if (before.userId && notice === 'deleted') forgetAccount(before.userId);
  void inTurn(open);
}

/** Returns the function that stops following the session and closes the ledger. */
export function followSession(): () => void {
  const lookAgain = (ready: boolean) => {
    const { userId, householdId } = useSessionStore.getState();
    if (ready && userId && !householdId) void findHousehold();
  };
  const stops = [
    useSessionStore.subscribe(onSessionChange),
    followOtherTabs(),
    onlineManager.subscribe(lookAgain),
    focusManager.subscribe(lookAgain),
    close,
  ];
  return () => stops.forEach((stop) => stop());
}

/** Resolves once a ledger that was being opened or cleared away has been. */
export const ledgerSettled = (): Promise<void> => inTurn(() => Promise.resolve());

export const retryOpening = (): Promise<void> => inTurn(() => reopen(open));

/** Deletes a store that is damaged or another user's. Queues are kept elsewhere, and stay. */
export const downloadAgain = (): Promise<void> => inTurn(() => deletePhoneDatabase().then(open, () => reopen(open)));

export async function takeOverFromOtherTab(): Promise<void> {
  await tabLock.takeOver();
  await inTurn(open);
}
