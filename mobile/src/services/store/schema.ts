import type { Database } from './database';

/** Append only: a phone runs the steps that it has not had yet. */
const MIGRATIONS = [
  `CREATE TABLE position (only INTEGER PRIMARY KEY CHECK (only = 1), body TEXT NOT NULL);

   CREATE TABLE records (entity TEXT, id TEXT, body TEXT NOT NULL, PRIMARY KEY (entity, id)) WITHOUT ROWID;

   -- Clustered by day, so a month is one run of pages however long the history is.
   CREATE TABLE entries (
     day TEXT, id TEXT, live INTEGER NOT NULL, approximate INTEGER NOT NULL,
     trip_id TEXT, purchase_id TEXT, note TEXT NOT NULL, body TEXT NOT NULL,
     PRIMARY KEY (day, id)
   ) WITHOUT ROWID;
   CREATE UNIQUE INDEX entries_by_id ON entries (id);
   CREATE INDEX entries_by_trip ON entries (trip_id) WHERE trip_id IS NOT NULL;
   CREATE INDEX entries_by_purchase ON entries (purchase_id) WHERE purchase_id IS NOT NULL;
   CREATE INDEX entries_approximate ON entries (approximate) WHERE approximate = 1;

   -- What the phone held when the backend was restored from a backup, until it has been sent again.
   CREATE TABLE set_aside (entity TEXT, id TEXT, body TEXT NOT NULL, PRIMARY KEY (entity, id)) WITHOUT ROWID;`,
];

export async function migrate(db: Database): Promise<void> {
  const version = (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The ledger on this device was written by a newer app');
  for (const [offset, step] of MIGRATIONS.slice(version).entries()) {
    await db.withTransactionAsync(() => db.execAsync(`${step}; PRAGMA user_version = ${version + offset + 1};`));
  }
}

/** Leaves no trace of a ledger, in the tables or in the file's free pages. */
export async function erase(db: Database): Promise<void> {
  await db.withTransactionAsync(() =>
    db.execAsync('DELETE FROM position; DELETE FROM records; DELETE FROM entries; DELETE FROM set_aside;'),
  );
  await db.execAsync('VACUUM');
}
