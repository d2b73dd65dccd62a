import { type Day, RateBook, type RateTable, type Timestamp } from '@family-ledger/core';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/services/storage/key-value';

const KEY = 'rates.v1';
/** About 60 kB. */
export const MAX_CACHED_TABLES = 200;

interface Cached {
  table: RateTable;
  fetchedAt: Timestamp;
}

export interface CachedRates {
  book: RateBook;
  /** The day of the newest table, and when it was last fetched. */
  newest: Day | null;
  fetchedAt: Timestamp | null;
}

const newestOf = (cached: Cached[]) =>
  cached.reduce<Cached | undefined>(
    (best, item) => (best && best.table.asOf > item.table.asOf ? best : item),
    undefined,
  );

/** The rate tables that this phone has fetched. Past the limit, the one fetched longest ago goes, but never the newest. */
export class RateCache {
  readonly state = createStore<CachedRates>(() => ({ book: new RateBook(), newest: null, fetchedAt: null }));
  private cached: Cached[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async load(): Promise<void> {
    const stored = await this.storage
      .getItem(KEY)
      .then((text) => JSON.parse(text ?? '[]') as Cached[])
      .catch(() => []);
    this.show(stored);
  }

  /** Whether it holds that very day's table, which no later fetch can better. */
  has(day: Day): boolean {
    return this.cached.some(({ table }) => table.asOf === day);
  }

  /** `askedFor` is the day that the backend answered this table for, and undefined for its latest. */
  async add(table: RateTable, fetchedAt: Timestamp, askedFor?: Day): Promise<void> {
    // The backend has no table between this one and the day asked for, so any cached there was withdrawn.
    // The starter table is withdrawn as soon as there is any other.
    const withdrawn = ({ asOf, starter }: RateTable) => starter ?? (asOf >= table.asOf && asOf <= (askedFor ?? asOf));
    const next = [...this.cached.filter((item) => !withdrawn(item.table)), { table, fetchedAt }];
    const newest = newestOf(next);
    if (next.length > MAX_CACHED_TABLES) next.splice(next[0] === newest ? 1 : 0, 1);
    this.show(next);
    // With no room to keep them, the rates still serve until the app closes.
    await this.storage.setItem(KEY, JSON.stringify(next)).catch(() => undefined);
  }

  private show(cached: Cached[]): void {
    this.cached = cached;
    const book = new RateBook(cached.map(({ table }) => table));
    const newest = newestOf(cached);
    this.state.setState({ book, newest: newest?.table.asOf ?? null, fetchedAt: newest?.fetchedAt ?? null });
  }
}
