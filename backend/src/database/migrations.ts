import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Db, MIGRATIONS, type OpenOptions, rowsOf } from './connection';

/** Whether a server has ever run on this database, whatever its version. */
export async function hasBeenServed(db: Db): Promise<boolean> {
  const tables = await rowsOf(
    db,
    sql`select 1 from pg_tables where schemaname = 'public' and tablename = 'installation'`,
  );
  return tables.length > 0 && (await rowsOf(db, sql`select 1 from installation`)).length > 0;
}

async function isBehind(db: Db): Promise<boolean> {
  const latest = Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
  return (await rowsOf(db, sql`select 1 from drizzle.__drizzle_migrations where created_at >= ${latest}`)).length === 0;
}

export async function migrateWithCare(db: Db, options: OpenOptions, migrate: () => Promise<void>): Promise<void> {
  if (options.unmigrated) return;
  if ((await hasBeenServed(db)) && (await isBehind(db))) await options.beforeMigration?.(db);
  await migrate();
}
