import { type Day, localDay, RateBook, type RateTable } from '@family-ledger/core';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { OperatorError } from '../common/operator-error';
import { Settings } from '../config/settings';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { StorageWatch } from '../health/storage-watch';
import { checkDates, checkJumps } from './check-rates';
import { rateDays } from './rates.schema';
import { STARTER_TABLE } from './starter-table';

const DAYS_PER_STATEMENT = 1000;
// Writers take turns, so the newest `loaded_at` changes with every load and readers can cache by it.
const TAKE_TURN = sql`lock table ${rateDays} in exclusive mode`;
const NOW = sql`clock_timestamp()`;
const MERGED = sql`${rateDays.rates} || excluded.rates`;

const dropStarterTable = (db: Db) => db.delete(rateDays).where(eq(rateDays.starter, true));

@Injectable()
export class RatesService implements OnApplicationBootstrap {
  private readonly listeners: (() => Promise<unknown>)[] = [];
  private readonly starterListeners: (() => Promise<unknown>)[] = [];
  private cached?: { version: string | null; book: Promise<RateBook> };

  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly storage: StorageWatch,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (this.settings.production) await this.warnOfStarterGoing();
    await (this.settings.production ? dropStarterTable(this.database.system) : this.addStarterTable());
    await this.announce();
  }

  /** The listener runs at start-up and after every load. Add it in a constructor or `onModuleInit`. */
  onChange(listener: () => Promise<unknown>): void {
    this.listeners.push(listener);
  }

  /** The listener runs before the starter table is dropped, and may run again if that is interrupted. */
  beforeStarterGoes(listener: () => Promise<unknown>): void {
    this.starterListeners.push(listener);
  }

  /** Every known rate, those loaded by another process included. Call it outside a transaction. */
  async book(): Promise<RateBook> {
    const [newest] = await this.database.system
      .select({ version: sql<string | null>`max(${rateDays.loadedAt})::text` })
      .from(rateDays);
    const version = newest?.version ?? null;
    if (this.cached?.version !== version) {
      const book = this.readBook();
      this.cached = { version, book };
      book.catch(() => (this.cached = undefined));
    }
    return this.cached.book;
  }

  async latest(onOrBefore = '9999-12-31'): Promise<RateTable | undefined> {
    return (await this.book()).tableOn(onOrBefore);
  }

  /** Stores all the tables or none. A day already known keeps the currencies that its new table lacks. */
  async load(tables: RateTable[], { allowJumps = false } = {}): Promise<void> {
    checkDates(tables, localDay(new Date()));
    if (!allowJumps) checkJumps(tables, await this.storedTables());
    this.storage.checkRoom();
    await this.warnOfStarterGoing();
    await this.database.transaction(async (db) => {
      await db.execute(TAKE_TURN);
      await dropStarterTable(db);
      for (let start = 0; start < tables.length; start += DAYS_PER_STATEMENT) {
        const days = tables.slice(start, start + DAYS_PER_STATEMENT);
        await db
          .insert(rateDays)
          .values(days.map(({ asOf, rates }) => ({ asOf, rates, loadedAt: NOW })))
          .onConflictDoUpdate({
            target: rateDays.asOf,
            set: { rates: MERGED, loadedAt: NOW },
            setWhere: sql`${rateDays.rates} <> (${MERGED})`,
          });
      }
    });
    await this.announce();
  }

  async remove(day: Day): Promise<void> {
    await this.database.transaction(async (db) => {
      await db.execute(TAKE_TURN);
      const removed = await db.delete(rateDays).where(eq(rateDays.asOf, day)).returning();
      if (removed.length === 0) throw new OperatorError(`There are no rates of ${day}.`);
      // This moves the version that readers cache by.
      await db
        .update(rateDays)
        .set({ loadedAt: NOW })
        .where(eq(rateDays.asOf, sql`(select max(as_of) from ${rateDays})`));
    });
  }

  private async warnOfStarterGoing(): Promise<void> {
    if ((await this.database.system.$count(rateDays, eq(rateDays.starter, true))) === 0) return;
    for (const listener of this.starterListeners) await listener();
  }

  private async addStarterTable(): Promise<void> {
    await this.database.transaction(async (db) => {
      await db.execute(TAKE_TURN);
      if ((await db.$count(rateDays)) > 0) return;
      await db
        .insert(rateDays)
        .values({ asOf: STARTER_TABLE.asOf, rates: STARTER_TABLE.rates, starter: true, loadedAt: NOW });
    });
  }

  private async readBook(): Promise<RateBook> {
    return new RateBook(await this.storedTables());
  }

  private async storedTables(): Promise<RateTable[]> {
    const days = await this.database.system.select().from(rateDays);
    return days.map(({ asOf, rates, starter }) => ({ base: 'EUR', asOf, rates, ...(starter && { starter }) }));
  }

  private async announce(): Promise<void> {
    for (const listener of this.listeners) await listener();
  }
}
