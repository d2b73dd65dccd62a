import { type PageWithCapabilities, PROTOCOL, Refusal, type SyncPage, type Timestamp } from '@family-ledger/core';
import { errorCode } from '@/services/api/request-error';
import type { SyncRoutes } from '@/services/api/routes';
import type { LedgerView } from '@/services/ledger/ledger-view';
import type { Outbox } from '@/services/queue/outbox';
import { isOutdated } from '@/services/store/ledger-store';
import { inBatches, pushBatch } from './batches';
import type { BackendClock } from './clock';
import { joinedWithNext } from './join-pages';
import { Repairs } from './repair';
import { resendSetAside } from './resend';
import type { SyncStatusStore } from './status';

/** Asks the backend to hold an empty answer for `wait` milliseconds, unless `signal` ends the wait. */
export interface Hold {
  wait: number;
  signal: AbortSignal;
}

interface Parts {
  householdId: string;
  api: SyncRoutes;
  view: LedgerView;
  outbox: Outbox;
  clock: BackendClock;
  status: SyncStatusStore;
  newId(): string;
  generateDue(): Promise<void>;
}

/** One round of sync at a time: send the queue, then pull to the end. It has no timers; `SyncLoop` repeats it. */
export class SyncEngine {
  private caughtUp = false;
  private adopterId?: string;
  private readonly repairs: Repairs;

  constructor(private readonly parts: Parts) {
    this.repairs = new Repairs(parts.view, parts.api, parts.newId);
  }

  /** Resolves with whether anything was sent or received. */
  async round(hold?: Hold): Promise<boolean> {
    const { outbox, generateDue } = this.parts;
    const starting = !this.caughtUp;
    // Recurring months are made after a pull, from rules that are up to date, or when it has failed.
    if (starting) await this.catchUp().finally(generateDue);
    else await generateDue();

    const sending = outbox.unsent.length > 0;
    if (starting && !sending && !outbox.awaitsPull) return true;
    try {
      await this.push();
    } catch (error) {
      // A backend that takes no writes may still have the partner's entries to give.
      if (error instanceof Refusal && error.code !== 'offline') await this.pull();
      throw error;
    }
    const refetched = await this.refetchPage();
    const received = await this.pull(sending || refetched || outbox.awaitsPull ? undefined : hold);
    if (received) await generateDue();
    return sending || refetched || received;
  }

  /** Has the next round send the set-aside rows in this member's name. */
  adoptSetAside(userId: string): void {
    this.adopterId = userId;
    this.caughtUp = false;
  }

  /** Nothing is sent before the phone knows whether the backend was restored. */
  private async catchUp(): Promise<void> {
    const { view, api, newId, status } = this.parts;
    await this.pull();
    for (let sentTo = null; view.position.hasSetAside && sentTo !== view.position.epoch;) {
      sentTo = view.position.epoch;
      const unresolved = await resendSetAside(view, api, newId, this.adopterId);
      // What was sent is let go only once it has come back, from the same backend.
      await this.pull();
      if (sentTo === view.position.epoch) await view.keepSetAside(unresolved);
      status.setState({ setAside: unresolved.length });
    }
    this.caughtUp = true;
  }

  private async push(): Promise<void> {
    const { api, outbox } = this.parts;
    for (const batch of inBatches(outbox.unsent)) {
      const changes = batch.map(({ change }) => change);
      await outbox.record(batch, await pushBatch(api, changes));
    }
  }

  /** One page a round, beside the usual cursor, so that the ledger stays whole and in use meanwhile. */
  private async refetchPage(): Promise<boolean> {
    const { view } = this.parts;
    const { refetch, epoch } = view.position;
    if (!refetch) return false;
    const page = await this.request(refetch.since);
    // The pull that follows starts over with a backend that was restored.
    if (page.epoch !== epoch) return true;
    const entries = page.changes.filter(({ entity }) => entity === 'transaction');
    await view.savePulled(entries, { refetch: page.has_more ? { since: page.next_since } : null });
    return true;
  }

  private async pull(hold?: Hold): Promise<boolean> {
    const { view, outbox } = this.parts;
    let page = await this.request(view.position.since, hold).catch((error: unknown) => {
      if (!hold?.signal.aborted) throw error;
    });
    if (!page) return false;
    for (let received = false; ;) {
      if (view.position.epoch !== null && page.epoch !== view.position.epoch) {
        await this.startOver();
        page = await this.request(null);
      }
      // The next page travels while this one is written.
      const next: Promise<SyncPage> | undefined = page.has_more ? this.requestAfter(page) : undefined;
      next?.catch(() => undefined);
      received ||= page.changes.length > 0;
      await this.save(page);
      if (!next) {
        if (outbox.awaitsPull) await outbox.releaseAccepted();
        // A failure here is not the member's trouble, and the next answer names the rows again.
        if (page.damaged) await this.repairs.offer(page.damaged).catch(() => undefined);
        return received;
      }
      page = await next;
    }
  }

  private async requestAfter({ next_since }: SyncPage): Promise<SyncPage> {
    const page = await this.request(next_since);
    return this.parts.view.position.complete ? page : joinedWithNext(page, (since) => this.request(since));
  }

  private async request(since: Timestamp | null, hold?: Hold): Promise<PageWithCapabilities> {
    const { api, clock, householdId } = this.parts;
    const page: PageWithCapabilities = await api
      .pull(since, hold?.wait ?? 0, hold?.signal)
      .catch(async (error: unknown) => {
        if (errorCode(error) === 'app_outdated') await this.noteOutdated();
        throw error;
      });
    // On another device, the member has left this household and joined another.
    if (page.changes.some(({ row }) => row.household_id !== householdId)) throw new Refusal('no_household');
    clock.observe(page.server_time);
    // Version 1.0 names no capabilities, and no version does in a held answer.
    return hold ? page : { ...page, capabilities: page.capabilities ?? [] };
  }

  private async noteOutdated(): Promise<void> {
    const { view } = this.parts;
    if (!isOutdated(view.position)) await view.savePulled([], { refusedProtocol: PROTOCOL });
  }

  private async save(page: PageWithCapabilities): Promise<void> {
    const { view, clock, status } = this.parts;
    const { complete, pulled, clockOffset, refusedProtocol } = view.position;
    const known = status.getState().capabilities;
    const { changes, epoch, capabilities = [...known] } = page;
    const sameBackend = refusedProtocol === undefined && capabilities.join() === known.join();
    if (complete && changes.length === 0 && sameBackend && !clock.differsFrom(clockOffset)) return;

    const progress = complete ? {} : { complete: !page.has_more, pulled: pulled + changes.length };
    const backend = { epoch, capabilities, refusedProtocol: undefined, clockOffset: clock.offset };
    await view.savePulled(changes, { ...progress, ...backend, since: page.next_since });
    if (!sameBackend) status.setState({ capabilities });
    if (!complete) status.setState({ ...progress, remaining: page.remaining ?? null, trouble: null });
  }

  private async startOver(): Promise<void> {
    const { view, outbox, status } = this.parts;
    this.caughtUp = false;
    outbox.forgetAccepted();
    await view.startOver();
    status.setState({ complete: false, pulled: 0, remaining: null });
  }
}
