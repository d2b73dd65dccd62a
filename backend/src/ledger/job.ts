import type { Entity, EntityRow, Rows } from '@family-ledger/core';
import type { SQL } from 'drizzle-orm';
import { giveWay } from '../common/give-way';
import { SKIP_FLUSH } from '../database/connection';
import type { StorageWatch } from '../health/storage-watch';
import { renewHold } from './holds';
import type { Ledger } from './ledger';
import { pagesOf, ROWS_PER_STEP } from './ledger-pages';
import { stagedRows } from './ledger.schema';
import type { LedgerWork, OpenLedger } from './open-ledger';

/** Long work on one household, as short transactions. What they put is staged: no later step or reader sees it yet. */
export class Job {
  /** About how many rows the work will put. Set it early: progress is measured against it. */
  total = 0;
  private staged = 0;
  private stagedBytes = 0;
  private addedRows = 0;
  private lastStamp = 0;
  private finished = false;

  constructor(
    readonly householdId: string,
    readonly id: string,
    private readonly open: OpenLedger,
    private readonly storage: StorageWatch,
  ) {}

  /** One short transaction. Keep it to a few hundred rows. SQL of its own is committed at once, and is not staged. */
  step<T>(work: LedgerWork<T>): Promise<T> {
    return this.transact(work, false);
  }

  /** The last transaction. Its own SQL and everything that was put take effect together. */
  async finish<T>(work: LedgerWork<T>): Promise<T> {
    const result = await this.transact(work, true);
    this.finished = true;
    return result;
  }

  /** Decides the work, unless `finish` has. */
  async decide(): Promise<void> {
    if (!this.finished) await this.finish(() => Promise.resolve());
  }

  /** Stages any number of rows. */
  async put(items: readonly EntityRow[]): Promise<void> {
    for (let start = 0; start < items.length; start += ROWS_PER_STEP) {
      await this.step((ledger) => {
        for (const item of items.slice(start, start + ROWS_PER_STEP)) ledger.put(item);
        return Promise.resolve();
      });
    }
  }

  /** The stored rows of an entity, tombstones included. A purchase's shares come in one page. */
  pages<E extends Entity>(entity: E, condition?: SQL): AsyncGenerator<Rows[E][]> {
    return pagesOf((work) => this.step(work), entity, condition);
  }

  private async transact<T>(work: LedgerWork<T>, decides: boolean): Promise<T> {
    if (this.finished) throw new Error('The job has finished.');
    await giveWay();
    return this.open(async (ledger) => {
      const result = await work(ledger);
      await this.stage(ledger);
      if (!decides) await ledger.tables.tx.execute(SKIP_FLUSH);
      // Each row is handled twice: staged, then moved.
      await renewHold(ledger.tables.tx, this, {
        done: this.staged,
        total: 2 * (decides ? this.staged : Math.max(this.total, this.staged)),
        decidedStamp: decides && this.staged > 0 ? this.lastStamp : null,
      });
      return result;
    });
  }

  private async stage(ledger: Ledger): Promise<void> {
    const { tables } = ledger;
    const items = ledger.takeUnsaved();
    if (items.length === 0) return;
    this.addedRows += await tables.countNew(items);
    tables.checkRoomFor(this.addedRows);
    const { batches, lastStamp } = tables.stamp(items, this.lastStamp);
    for (const { records } of batches) this.stagedBytes += records.length;
    // Once the work is decided, moving its rows must not run out of room.
    this.storage.checkRoom(this.stagedBytes);
    for (const batch of batches) await tables.tx.insert(stagedRows).values({ householdId: this.householdId, ...batch });
    this.lastStamp = lastStamp;
    this.staged += items.length;
  }
}
