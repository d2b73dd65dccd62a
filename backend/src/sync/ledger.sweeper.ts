import { erasedTombstone, RESTORABLE_MS } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { and, eq, lt } from 'drizzle-orm';
import { giveWay } from '../common/give-way';
import { Log } from '../common/log';
import { Database } from '../database/database';
import type { Ledger } from '../ledger/ledger';
import { appliedChanges, ledgers } from '../ledger/ledger.schema';
import { SystemLedgers } from '../ledger/system-ledgers';

const DAY_MS = 24 * 3600 * 1000;
const ROWS_PER_STEP = 500;

/**
 * Erases what was deleted 30 days ago, and forgets which changes were applied by then. Rows are sealed, so it follows
 * the sync stamps 30 days behind, and opens each row once. An erased row gets a new stamp, and so reaches every phone.
 */
@Injectable()
export class LedgerSweeper {
  constructor(
    private readonly database: Database,
    private readonly ledgers: SystemLedgers,
    private readonly log: Log,
  ) {}

  @Interval(15 * 60_000)
  sweepNow(): Promise<void> {
    return this.sweep(Date.now()).catch((error: unknown) => this.log.failure('sweep failed', error));
  }

  /** Visits a household at most once a day, and only while it has rows that were not yet swept. */
  async sweep(now: number): Promise<void> {
    const until = now - RESTORABLE_MS;
    const due = await this.database.system
      .select({ id: ledgers.householdId, sweptStamp: ledgers.sweptStamp })
      .from(ledgers)
      .where(and(lt(ledgers.sweptStamp, ledgers.stamp), lt(ledgers.sweptStamp, until - DAY_MS)));
    for (const { id, sweptStamp } of due) {
      await this.sweepHousehold(id, sweptStamp, until).catch((error: unknown) =>
        this.log.failure('sweep failed', error, { household: id }),
      );
    }
  }

  private async sweepHousehold(id: string, from: number, until: number): Promise<void> {
    let reached = from;
    while (reached < until) {
      const step = (ledger: Ledger) => sweepStep(ledger, reached, until);
      reached = (await this.database.transaction((tx) => this.ledgers.write(tx, id, step))) ?? until;
      await giveWay();
    }
    await this.database.system
      .delete(appliedChanges)
      .where(and(eq(appliedChanges.householdId, id), lt(appliedChanges.appliedAt, new Date(until))));
  }
}

/** Resolves with the stamp that it has reached. */
async function sweepStep(ledger: Ledger, from: number, until: number): Promise<number> {
  const page = await ledger.tables.after(from, ROWS_PER_STEP, until);
  for (const item of page.items) {
    const erased = erasedTombstone(item);
    if (erased) ledger.put(erased);
  }
  const sweptStamp = page.full ? page.until : until;
  await ledger.tables.tx.update(ledgers).set({ sweptStamp }).where(eq(ledgers.householdId, ledger.id));
  return sweptStamp;
}
