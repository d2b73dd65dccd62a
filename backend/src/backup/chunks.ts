import { getTableName, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { type Db, READ_IN_INDEX_ORDER, rowsOf } from '../database/connection';
import { ROWS_PER_STEP } from '../ledger/ledger-pages';
import { BACKED_UP } from './backed-up-tables';

export interface Chunk {
  table: string;
  /** A JSON array of the table's records. */
  records: string;
  /** How many there are. A backup file does not say. */
  rows?: number;
}

export type ChunkSink = (chunk: Chunk) => Promise<void>;
/** Gives a whole database to the sink, each record after those that it refers to. */
export type ChunkSource = (sink: ChunkSink) => Promise<void>;
export type Transact = <T>(work: (tx: Db) => Promise<T>) => Promise<T>;

type JsonRow = { json: string };

const chunkOf = (table: PgTable, rows: JsonRow[]): Chunk => ({
  table: getTableName(table),
  rows: rows.length,
  records: `[${rows.map(({ json }) => json).join(',')}]`,
});

/** One moment of the database, in one transaction. It also reads a database that has yet to be migrated. */
export const snapshotOf =
  (transact: Transact): ChunkSource =>
  (sink) =>
    transact(async (tx) => {
      await tx.execute(sql`set transaction isolation level repeatable read, read only`);
      const existing = await rowsOf<{ name: string }>(tx, sql`select tablename as name from pg_tables`);
      const fetchChunk = sql.raw(`fetch ${ROWS_PER_STEP} from backed_up`);
      for (const [name, table] of BACKED_UP) {
        if (!existing.some((found) => found.name === name)) continue;
        await tx.execute(
          sql`declare backed_up cursor for select row_to_json(stored)::text as json from ${table} stored`,
        );
        for (let rows; (rows = await rowsOf<JsonRow>(tx, fetchChunk)).length > 0;) await sink(chunkOf(table, rows));
        await tx.execute(sql`close backed_up`);
      }
    });

/** The records of a table for which a condition holds, a transaction to a chunk, in the order of the primary key. */
export async function copyTable(transact: Transact, table: PgTable, condition: SQL, sink: ChunkSink): Promise<void> {
  const { columns, primaryKeys } = getTableConfig(table);
  const key = primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
  const keyNames = sql.raw(key.map(({ name }) => name).join(', '));
  for (let rest = sql`true`; ;) {
    const rows = await transact(async (tx) => {
      await tx.execute(READ_IN_INDEX_ORDER);
      return rowsOf<JsonRow>(
        tx,
        sql`select row_to_json(stored)::text as json from ${table} stored
          where ${condition} and ${rest} order by ${keyNames} limit ${ROWS_PER_STEP}`,
      );
    });
    if (rows.length > 0) await sink(chunkOf(table, rows));
    const last = rows[ROWS_PER_STEP - 1];
    if (!last) return;
    const record = JSON.parse(last.json) as Record<string, unknown>;
    // With the household in the comparison too, the index would be read from that household's start each time.
    const moving = key.filter(({ name }) => name !== 'household_id' || key.length === 1);
    const values = moving.map(({ name }) => sql`${record[name]}`);
    rest = sql`(${sql.raw(moving.map(({ name }) => name).join(', '))}) > (${sql.join(values, sql`, `)})`;
  }
}
