import { randomUUID } from 'node:crypto';
import type { WorkKind, WorkProgress } from '@family-ledger/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { giveWay } from '../common/give-way';
import { Log } from '../common/log';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { StorageWatch } from '../health/storage-watch';
import { type Hold, HOLD_EXPIRY, settleBatch, takeLapsedHolds } from './holds';
import { Job } from './job';
import { holds, memberships } from './ledger.schema';
import { MemberLedgers } from './member-ledgers';
import type { LedgerWork } from './open-ledger';
import { SystemLedgers } from './system-ledgers';

type Work<T> = (job: Job) => Promise<T>;
type OpenHeld = <T>(work: LedgerWork<T>, holdId?: string) => Promise<T>;

/**
 * Work on many rows that keeps no other household waiting, and applies whole or not at all. It holds its household,
 * stages rows in short transactions, decides in one, and then moves them into the ledger. The household's other
 * writers wait throughout, and its readers during the move.
 */
@Injectable()
export class LongWork implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MemberLedgers,
    private readonly system: SystemLedgers,
    private readonly settings: Settings,
    private readonly log: Log,
    private readonly storage: StorageWatch,
  ) {}

  /** Runs as the caller, under row-level security. When `work` throws, nothing that it put is stored. */
  run<T>(caller: Caller, kind: WorkKind, work: Work<T>): Promise<T> {
    return this.hold((step, holdId) => this.members.write(caller, step, holdId), kind, work);
  }

  /** The backend's own work. Undefined when the household is gone. */
  async runOn<T>(householdId: string, kind: WorkKind, work: Work<T>): Promise<T | undefined> {
    const gone = new Error('The household is gone.');
    const open: OpenHeld = async (step, holdId) => {
      const done = await this.database.transaction((tx) =>
        this.system.write(tx, householdId, async (ledger) => ({ result: await step(ledger) }), holdId),
      );
      if (!done) throw gone;
      return done.result;
    };
    return this.hold(open, kind, work).catch((error: unknown) => {
      if (error !== gone) throw error;
      return undefined;
    });
  }

  async progress({ userId }: Caller): Promise<WorkProgress | null> {
    const [work] = await this.database.system
      .select({ kind: holds.kind, done: holds.done, total: holds.total })
      .from(holds)
      .innerJoin(memberships, eq(memberships.householdId, holds.householdId))
      .where(eq(memberships.userId, userId));
    return work ?? null;
  }

  /** No other process has the embedded database, so every hold there is left over from an earlier run. */
  onModuleInit(): Promise<void> {
    return this.settleLapsed({ all: !this.settings.databaseUrl });
  }

  @Interval(15_000)
  async settleLapsed({ all = false } = {}): Promise<void> {
    try {
      for (const hold of await takeLapsedHolds(this.database.system, { all })) {
        await this.settle(hold);
        const outcome = hold.decidedStamp === null ? 'dropped' : 'completed';
        this.log.warn('interrupted work settled', { household: hold.householdId, kind: hold.kind, outcome });
      }
    } catch (error) {
      this.log.failure('settling interrupted work failed', error);
    }
  }

  private async hold<T>(open: OpenHeld, kind: WorkKind, work: Work<T>): Promise<T> {
    const id = randomUUID();
    const householdId = await open(async (ledger) => {
      await ledger.tables.tx.insert(holds).values({ householdId: ledger.id, id, kind, expiresAt: HOLD_EXPIRY });
      return ledger.id;
    });
    const job = new Job(householdId, id, (step) => open(step, id), this.storage);
    try {
      const result = await work(job);
      await job.decide();
      return result;
    } finally {
      await this.settle(job);
    }
  }

  private async settle(hold: Pick<Hold, 'householdId' | 'id'>): Promise<void> {
    while (!(await this.database.transaction((tx) => settleBatch(tx, hold)))) await giveWay();
  }
}
