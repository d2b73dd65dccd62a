import { groupBy, type RowKey, rowKey } from '@family-ledger/core';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { eq, getTableName, ne } from 'drizzle-orm';
import { Log } from '../common/log';
import { Database } from '../database/database';
import { ENTITY_TABLES, ledgers } from './ledger.schema';
import type { LedgerWork } from './open-ledger';

export interface DamagedRow extends RowKey {
  household: string;
}

/** The most rows of one household that phones are asked for at a time. */
const MAX_LISTED = 1000;

const keyOf = ({ entity, id }: RowKey) => rowKey(entity, id);

/** Logs rows that do not open, and lists them on their household so that a phone with a good copy sends it again. */
@Injectable()
export class DamageReports implements OnModuleDestroy {
  private reporting = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  /** The same work, with the damage that it meets reported once its transaction has ended. */
  watching<T>(work: LedgerWork<T>): LedgerWork<T> {
    return (ledger) =>
      work(ledger).finally(() => {
        const { metDamage, listedDamage } = ledger.tables;
        if (metDamage.length === 0) return;
        const listed = new Set(listedDamage.map(keyOf));
        const news = metDamage.filter((key) => !listed.has(keyOf(key)));
        void this.report(news.map((key) => ({ household: ledger.id, ...key })));
      });
  }

  /** After a look at every row: what is not among these has been repaired. */
  async reportAll(rows: DamagedRow[]): Promise<void> {
    await this.database.system.update(ledgers).set({ damaged: [] }).where(ne(ledgers.damaged, []));
    await this.report(rows);
  }

  /** It never rejects. */
  private report(rows: DamagedRow[]): Promise<void> {
    for (const [household, keys] of groupBy(rows, (row) => row.household)) {
      this.reporting = this.reporting
        .then(() => this.list(household, keys))
        .catch((error: unknown) => this.log.failure('listing damaged rows failed', error, { household }));
    }
    return this.reporting;
  }

  onModuleDestroy(): Promise<void> {
    return this.reporting;
  }

  private list(household: string, found: RowKey[]): Promise<void> {
    const thisLedger = eq(ledgers.householdId, household);
    return this.database.transaction(async (tx) => {
      const [head] = await tx.select({ damaged: ledgers.damaged }).from(ledgers).where(thisLedger).for('update');
      const listed = new Map(head?.damaged.map((key) => [keyOf(key), key]));
      for (const { entity, id } of found.slice(0, MAX_LISTED)) {
        if (!listed.has(rowKey(entity, id)))
          this.log.error('damaged row', { household, table: getTableName(ENTITY_TABLES[entity]), id });
        listed.set(rowKey(entity, id), { entity, id });
      }
      await tx
        .update(ledgers)
        .set({ damaged: [...listed.values()].slice(-MAX_LISTED) })
        .where(thisLedger);
    });
  }
}
