import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { Shutdown } from '../common/shutdown';
import { Database } from '../database/database';
import { SystemLedgers } from '../ledger/system-ledgers';

/** Polls that arrive within this time share one query. */
const GATHER_MS = 20;

interface Poll {
  userId: string;
  since: number;
  /** Known once the poll has been checked. */
  householdId?: string;
  end(hasNews: boolean): void;
}

/** Holds idle polls in memory, without a database connection, until their household changes. */
@Injectable()
export class HeldPolls {
  private readonly polls = new Set<Poll>();
  private readonly byHousehold = new Map<string, Set<Poll>>();
  /** For each check under way, the households that changed since it began. */
  private readonly checks = new Set<Set<string>>();
  private readonly arrivals: Poll[] = [];

  constructor(
    database: Database,
    private readonly ledgers: SystemLedgers,
    private readonly shutdown: Shutdown,
  ) {
    shutdown.signal.addEventListener('abort', () => this.release());
    database.onChange((householdId) => this.wake(householdId));
  }

  /** Resolves with false when the time is up and the caller is known to have nothing to read. */
  hold({ userId }: Caller, since: number, wait: number): Promise<boolean> {
    if (this.shutdown.signal.aborted) return Promise.resolve(true);
    return new Promise((resolve) => {
      const timer = setTimeout(() => poll.end(poll.householdId === undefined), wait);
      const poll: Poll = {
        userId,
        since,
        end: (hasNews) => {
          clearTimeout(timer);
          this.forget(poll);
          resolve(hasNews);
        },
      };
      this.polls.add(poll);
      if (this.arrivals.push(poll) === 1) setTimeout(() => void this.checkArrivals(), GATHER_MS);
    });
  }

  private release(): void {
    for (const poll of this.polls) poll.end(poll.householdId === undefined);
  }

  private wake(householdId?: string): void {
    if (householdId) for (const changed of this.checks) changed.add(householdId);
    for (const poll of (householdId ? this.byHousehold.get(householdId) : this.polls) ?? []) poll.end(true);
  }

  private async checkArrivals(): Promise<void> {
    const arrivals = this.arrivals.splice(0);
    const changed = new Set<string>();
    this.checks.add(changed);
    // After a failure each poll goes on to read for itself, and reports the fault.
    const found = await this.ledgers.standings(arrivals.map((poll) => poll.userId)).catch(() => []);
    this.checks.delete(changed);
    const standings = new Map(found.map((standing) => [standing.userId, standing]));
    for (const poll of arrivals.filter((arrival) => this.polls.has(arrival))) {
      const standing = standings.get(poll.userId);
      if (!standing?.confirmed || standing.stamp > poll.since || changed.has(standing.householdId)) poll.end(true);
      else this.watch(poll, standing.householdId);
    }
  }

  private watch(poll: Poll, householdId: string): void {
    poll.householdId = householdId;
    this.byHousehold.set(householdId, (this.byHousehold.get(householdId) ?? new Set<Poll>()).add(poll));
  }

  private forget(poll: Poll): void {
    const { householdId = '' } = poll;
    const watching = this.byHousehold.get(householdId);
    this.polls.delete(poll);
    if (watching?.delete(poll) && watching.size === 0) this.byHousehold.delete(householdId);
  }
}
