import { Refusal } from '@family-ledger/core';
import type { Database } from './database';
import { CREATE_ENTRIES, rebuildEntries } from './entry-table';

/** Version 1.0 stored an entry as an array of these fields. */
const FIRST_FORMAT = `id created_at updated_at occurred_on member_id type amount currency note home_currency home_amount
  rate_to_home statement_checked category_id card_id rate trip_id trip_segment recurring_id installment_id share_number
  share_count purchased_on deleted_at estimate as_set`.split(/\s+/);
const FIRST_FORMAT_AS_OBJECT = `json_object(${FIRST_FORMAT.map((field, place) => `'${field}', body -> ${place}`).join()})`;
const ADDED_COLUMNS = ['type', 'member_id', 'category_id', 'card_id', 'deleted_at'];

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

  `${ADDED_COLUMNS.map((column) => `ALTER TABLE entries ADD COLUMN ${column};`).join(' ')}
   UPDATE entries SET body = ${FIRST_FORMAT_AS_OBJECT},
     ${ADDED_COLUMNS.map((column) => `${column} = body ->> ${FIRST_FORMAT.indexOf(column)}`).join()};
   UPDATE set_aside SET body = ${FIRST_FORMAT_AS_OBJECT} WHERE entity = 'transaction';

   -- That format dropped the fields that it did not know, so the entries are fetched once more.
   UPDATE position SET body = json_set(body, '$.refetch', json('{"since":null}'));`,
];

const SELECT_FORMAT = `SELECT user_version AS version, (SELECT sql FROM sqlite_schema WHERE name = 'entries') AS entries
  FROM pragma_user_version`;

/** Brings the file to today's format in one transaction, so that a phone that is killed meanwhile starts again. */
export async function migrate(db: Database): Promise<void> {
  const format = await db.getFirstAsync<{ version: number; entries: string | null }>(SELECT_FORMAT, []);
  const version = format?.version ?? 0;
  if (version > MIGRATIONS.length) throw new Refusal('app_outdated');
  if (version === MIGRATIONS.length && format?.entries === CREATE_ENTRIES) return;
  await db.withTransactionAsync(async () => {
    await db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`);
    await rebuildEntries(db);
  });
}

/** Leaves no trace of a ledger, in the tables or in the file's free pages. */
export async function erase(db: Database): Promise<void> {
  await db.withTransactionAsync(() =>
    db.execAsync('DELETE FROM position; DELETE FROM records; DELETE FROM entries; DELETE FROM set_aside;'),
  );
  await db.execAsync('VACUUM');
}
