import { type Entity, type EntityRow, isLive, type Rows } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { giveWay } from '../common/give-way';
import { noHousehold } from '../ledger/member-ledgers';
import type { OpenLedger } from '../ledger/open-ledger';

const ROWS_PER_READ = 1000;
const KEPT_MS = 10 * 60_000;
const KEPT_ROWS = 300_000;

/** A household's live rows, opened. */
export class LedgerCopy {
  usedAt = 0;
  private since = 0;
  private readonly rows = new Map<Entity, Map<string, EntityRow['row']>>();

  get size(): number {
    return this.rows.get('transaction')?.size ?? 0;
  }

  all<E extends Entity>(entity: E): Rows[E][] {
    return [...(this.rows.get(entity)?.values() ?? [])] as Rows[E][];
  }

  find<E extends Entity>(entity: E, id: string | null | undefined): Rows[E] | undefined {
    return this.rows.get(entity)?.get(id ?? '') as Rows[E] | undefined;
  }

  /** Reads what was stamped since the last time, as a phone does. */
  async catchUp(open: OpenLedger): Promise<void> {
    for (let more = true; more; await giveWay()) {
      const { since } = this;
      const { items, until } = await open((ledger) => ledger.tables.after(since, ROWS_PER_READ));
      // Another request may have read this page, and later ones, meanwhile.
      if (this.since !== since) continue;
      for (const { entity, row } of items) {
        const rows = this.rows.get(entity) ?? new Map<string, EntityRow['row']>();
        this.rows.set(entity, rows);
        if (isLive(row)) rows.set(row.id, row);
        else rows.delete(row.id);
      }
      this.since = until;
      more = until !== since;
    }
  }
}

/**
 * Dates and amounts are sealed, so finding a file's rows in a ledger means opening all of it. Previewing again and
 * applying follow within minutes, and then read only what has changed.
 */
@Injectable()
export class LedgerCopies {
  private readonly copies = new Map<string, LedgerCopy>();

  /** `open` checks the caller's membership on every read. */
  async current(open: OpenLedger): Promise<LedgerCopy> {
    const householdId = await open((ledger) => Promise.resolve(ledger.id));
    const copy = this.copies.get(householdId) ?? new LedgerCopy();
    copy.usedAt = Date.now();
    this.copies.delete(householdId);
    this.copies.set(householdId, copy);
    await copy.catchUp((work) =>
      open((ledger) => (ledger.id === householdId ? work(ledger) : Promise.reject(noHousehold()))),
    );
    this.forgetOld();
    return copy;
  }

  @Interval(60_000)
  forgetOld(): void {
    let rows = 0;
    for (const [householdId, copy] of [...this.copies].reverse()) {
      rows += copy.size;
      if (rows > KEPT_ROWS || copy.usedAt < Date.now() - KEPT_MS) this.copies.delete(householdId);
    }
  }
}
