import {
  type Change,
  type Countable,
  type Day,
  type EntityRow,
  isLive,
  newestFirst,
  type RowKey,
  type Tally,
  type Timestamp,
  type Transaction,
  keyOf,
  withImpliedRefund,
  withoutTrip,
} from '@family-ledger/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Serial, batchWaitingTasks } from '@/services/serial';
import { type EntryPatch, type EntryQuery, matcherOf } from '@/services/store/entry-query';
import type { LedgerStore, Position } from '@/services/store/ledger-store';
import { tallyEntries, type TallyQuery } from '@/services/store/tally-query';
import { withDefaults } from '@/services/store/with-defaults';
import { entriesIn, Overlay, spendingIds } from './overlay';
import { buildTables, SMALL_ENTITIES, type Tables } from './tables';

/** Told which entries changed, or 'all' when everything read so far is out of date. */
export type EntryListener = (patch: EntryPatch | 'all') => void;

const byKey = (items: EntityRow[]) => new Map(items.map((item) => [keyOf(item), item]));
const asRows = (entries: Transaction[]) => entries.map((row): EntityRow => ({ entity: 'transaction', row }));

/**
 * The ledger as the member sees it: the store, with the queued changes laid over it. The store never holds an unsent
 * row, so a pull cannot overwrite one, and a refused change needs no rolling back.
 */
export class LedgerView {
  readonly tables: StoreApi<Tables>;
  /** Each read is several trips to SQLite's thread, and each trip may wait for a screen to be drawn. */
  private readonly inReadingTurn: Serial;
  private readonly listeners = new Set<EntryListener>();

  private constructor(
    private readonly store: LedgerStore,
    private readonly inTurn: Serial,
    private records: Map<string, EntityRow>,
    private queued: Overlay,
  ) {
    this.inReadingTurn = batchWaitingTasks(inTurn);
    this.tables = createStore(
      () => buildTables(SMALL_ENTITIES, [...records.values(), ...queued.rows.values()]) as Tables,
    );
  }

  /** `inTurn` orders every use of the store's database. */
  static async open(store: LedgerStore, inTurn: Serial, queued: Change[]): Promise<LedgerView> {
    return new LedgerView(store, inTurn, byKey(await inTurn(() => store.readRecords())), new Overlay(queued));
  }

  get position(): Position {
    return this.store.position;
  }

  onEntries(listener: EntryListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Takes note of a random id that was made this moment, and so is in no store yet. */
  noteNew(id: string): string {
    this.store.unpulled.add(id);
    return id;
  }

  /** Newest first. */
  readEntries(query: EntryQuery): Promise<Transaction[]> {
    return this.inReadingTurn(async () => {
      const stored = await this.store.readEntries({
        ...query,
        limit: query.limit && query.limit + this.queued.rows.size,
      });
      const shown = this.queued.over(stored).map((entry) => this.present(entry));
      return shown.filter(matcherOf(query)).sort(newestFirst).slice(0, query.limit);
    });
  }

  readTallies(query: TallyQuery): Promise<Tally[]> {
    return this.inReadingTurn(async () => {
      const stored = await this.store.readTallies(query, this.queued.hiddenIds);
      return stored.concat(tallyEntries(this.queued.over([]), query)).map((tally) => this.present(tally));
    });
  }

  /** The date of the earliest entry, or null with none. */
  readFirstDay(): Promise<Day | null> {
    return this.inReadingTurn(async () => {
      const stored = await this.store.readFirstDay(this.queued.hiddenIds);
      const queued = this.queued.over([]).filter(isLive);
      return [...stored, ...queued.map((entry) => entry.occurred_on)].sort()[0] ?? null;
    });
  }

  /** The entries that were deleted since then, with every other share of their purchases. */
  readDeleted(since: Timestamp): Promise<Transaction[]> {
    return this.inTurn(async () => {
      const deleted = this.queued.over(await this.store.readDeleted(since)).filter((entry) => !isLive(entry));
      const ids = new Set(deleted.map((entry) => entry.installment_id ?? entry.id));
      const related = this.queued.over(await this.store.findEntries([...ids]));
      return related.filter((entry) => ids.has(entry.installment_id ?? entry.id));
    });
  }

  /** The current version of each of these rows that exists, deleted or not, and the rest of their purchases, by `keyOf`. */
  find(items: EntityRow[]): Promise<Map<string, EntityRow>> {
    return this.inTurn(async () => {
      const ids = new Set(spendingIds(items));
      const stored = await this.store.findEntries([...ids]);
      const entries = this.queued
        .over(stored)
        .filter(({ id, installment_id }) => ids.has(id) || ids.has(installment_id ?? ''));
      const keys = [...items.map(keyOf), ...[...ids].map((id) => `installment/${id}`)];
      return byKey([
        ...keys.flatMap((key) => this.queued.rows.get(key) ?? this.records.get(key) ?? []),
        ...asRows(entries.map((entry) => this.present(entry))),
      ]);
    });
  }

  /** These rows as the backend has sent them, by `keyOf`. */
  findPulled(items: EntityRow[]): Promise<Map<string, EntityRow>> {
    return this.inTurn(async () => {
      const entries = await this.store.findEntries(spendingIds(items));
      return byKey([...items.flatMap((item) => this.records.get(keyOf(item)) ?? []), ...asRows(entries)]);
    });
  }

  /** Lays the queue, as it is when the turn comes, over the store. */
  showQueued(changes: () => Change[]): Promise<void> {
    return this.inTurn(async () => {
      const before = this.queued;
      const next = new Overlay(changes());
      const arrived = [...next.rows].filter(([key, item]) => before.rows.get(key) !== item).map(([, item]) => item);
      const left = [...before.rows].filter(([key]) => !next.rows.has(key)).map(([, item]) => item);
      const stored = asRows(await this.store.findEntries(spendingIds([...left, ...arrived])));
      const flipped = stored.filter((item) => before.hides(item) !== next.hides(item));
      this.queued = next;
      const shown = [...flipped.filter((item) => !next.hides(item)), ...arrived];
      this.publish([...left, ...flipped, ...arrived], entriesIn(shown));
    });
  }

  savePulled(rows: EntityRow[], position: Partial<Position>): Promise<void> {
    return this.inTurn(async () => {
      const wasComplete = this.position.complete;
      await this.store.save(rows, position);
      for (const item of rows) if (item.entity !== 'transaction') this.records.set(keyOf(item), withDefaults(item));
      if (!wasComplete) return this.position.complete ? this.publishAll() : undefined;
      const visible = rows.map(withDefaults).filter((item) => !this.queued.hides(item));
      this.publish(visible, entriesIn(visible));
    });
  }

  startOver(): Promise<void> {
    return this.inTurn(async () => {
      await this.store.startOver();
      this.records = new Map();
    });
  }

  readSetAside(): Promise<EntityRow[]> {
    return this.inTurn(() => this.store.readSetAside());
  }

  keepSetAside(kept: RowKey[]): Promise<void> {
    return this.inTurn(() => this.store.keepSetAside(kept));
  }

  /**
   * Entries as they count. An older row does not say that it is a refund, and the backend may not yet have detached the
   * entries of a deleted trip.
   */
  private present<Row extends Countable & Pick<Transaction, 'category_id'>>(stored: Row): Row {
    const tables = this.tables.getState();
    const category = tables.category.withDeleted.get(stored.category_id ?? '');
    const trip = stored.trip_id === null ? undefined : tables.trip.withDeleted.get(stored.trip_id);
    return trip && !isLive(trip) ? withoutTrip(stored, category) : withImpliedRefund(stored, category);
  }

  private rebuild(entities: typeof SMALL_ENTITIES): void {
    if (entities.length === 0) return;
    this.tables.setState(buildTables(entities, [...this.records.values(), ...this.queued.rows.values()]));
  }

  private publishAll(): void {
    this.rebuild(SMALL_ENTITIES);
    for (const listener of this.listeners) listener('all');
  }

  /** `current` has the new version of each changed entry that still exists. */
  private publish(changed: EntityRow[], current: Transaction[]): void {
    const tripsBefore = this.tables.getState().trip.byId;
    this.rebuild(SMALL_ENTITIES.filter((entity) => changed.some((item) => item.entity === entity)));
    const patch = new Map<string, Transaction | null>(entriesIn(changed).map(({ id }) => [id, null]));
    for (const entry of current) patch.set(entry.id, this.present(entry));
    if (patch.size > 0) for (const listener of this.listeners) listener(patch);

    const trips = this.tables.getState().trip.byId;
    const cameOrWent = ({ entity, row }: EntityRow) =>
      entity === 'trip' && tripsBefore.has(row.id) !== trips.has(row.id);
    if (changed.some(cameOrWent)) for (const listener of this.listeners) listener('all');
  }
}
