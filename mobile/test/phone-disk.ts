import type { Database } from '@/services/store/database';
import type { KeyValueStorage } from '@/services/storage/key-value';

export class Killed extends Error {}

/** What outlives a run of the app: its key-value items and its database. */
export class PhoneDisk {
  readonly items = new Map<string, string>();
  /** While set, the key-value storage or the database takes nothing new. */
  full: 'items' | 'database' | null = null;
  /** The app is killed before the write that would take this below zero. */
  writesLeft = Infinity;
  private run = { alive: false };

  constructor(private readonly db: Database) {}

  get running(): boolean {
    return this.run.alive;
  }

  kill(): void {
    this.run.alive = false;
  }

  /** Starts a new run. Once that is killed, everything it tries throws, and its open transaction is rolled back. */
  attach(): { db: Database; storage: KeyValueStorage; step(): void } {
    this.kill();
    this.run = { alive: true };
    this.writesLeft = Infinity;
    const { items, db, run } = this;
    const step = (writes = 1) => {
      if (run.alive && (this.writesLeft -= writes) < 0) run.alive = false;
      if (!run.alive) throw new Killed();
    };
    const reading =
      <Args extends unknown[], Result>(read: (...args: Args) => Result) =>
      async (...args: Args): Promise<Awaited<Result>> => {
        step(0);
        return await read(...args);
      };
    const writeTo = (place: PhoneDisk['full']) => {
      step();
      if (this.full === place) throw new Error('The disk is full');
    };

    const storage: KeyValueStorage = {
      getAllKeys: reading(() => [...items.keys()]),
      getItem: reading((key) => items.get(key) ?? null),
      multiGet: reading((keys) => keys.map((key) => [key, items.get(key) ?? null] as const)),
      async setItem(key, value) {
        writeTo('items');
        items.set(key, value);
      },
      // Not atomic on iOS, and in no promised order.
      async multiRemove(keys) {
        for (const key of [...keys].reverse()) {
          step();
          items.delete(key);
        }
      },
    };
    const database: Database = {
      getFirstAsync: async (sql, params) => (step(0), db.getFirstAsync(sql, params)),
      execAsync: async (sql) => (writeTo('database'), db.execAsync(sql)),
      runAsync: async (sql, params) => (writeTo('database'), db.runAsync(sql, params)),
      withTransactionAsync: (task) => db.withTransactionAsync(() => task().then(() => step())),
    };
    return { db: database, storage, step };
  }
}
