import { sql } from 'drizzle-orm';
import type { Settings } from '../config/settings';
import { type Db, rowsOf } from '../database/connection';
import { Database } from '../database/database';
import { Keyring } from '../database/keyring';
import { BACKED_UP, type Contents, contentsOf } from './backed-up-tables';
import { type Chunk, writeChunks } from './backup-file';

const FETCH_CHUNK = sql.raw('fetch 1000 from backed_up');

/** Writes one moment of the database to a new file, which opens only with today's master key. */
export const writeBackup = (settings: Settings, file: string): Promise<Contents> =>
  Database.use(settings, { existing: true }, (database) => backUp(database, settings, file));

/** The same, for a database that this process has open. */
export async function backUp(database: Database, settings: Settings, file: string): Promise<Contents> {
  await Keyring.open(database.system, settings);
  return database.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    await writeChunks(file, settings.masterKey, chunksOf(tx));
    return contentsOf(tx);
  });
}

async function* chunksOf(tx: Db): AsyncGenerator<Chunk> {
  for (const [name, table] of BACKED_UP) {
    await tx.execute(sql`declare backed_up cursor for select row_to_json(stored)::text as json from ${table} stored`);
    for (let rows; (rows = await rowsOf<{ json: string }>(tx, FETCH_CHUNK)).length > 0;)
      yield { table: name, records: `[${rows.map(({ json }) => json).join(',')}]` };
    await tx.execute(sql`close backed_up`);
  }
}
