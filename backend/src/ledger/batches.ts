import type { Entity } from '@family-ledger/core';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { CHANGES_CHANNEL, type Db, rowsOf } from '../database/connection';
import { ENTITY_TABLES, ledgers } from './ledger.schema';

/** Sealed and stamped rows of one entity, as a JSON array. One parameter is far quicker than thousands. */
export interface Batch {
  entity: Entity;
  firstStamp: number;
  rows: number;
  records: string;
}

export const announcement = (householdId: string): SQL => sql`pg_notify(${CHANGES_CHANNEL}, ${householdId})`;

/** Stores a batch's records, and gives how many of them are new. */
export async function upsertRecords(tx: Db, entity: Entity, records: SQL): Promise<number> {
  const table = ENTITY_TABLES[entity];
  const replaced = Object.values(getTableColumns(table))
    .filter((column) => column !== table.householdId && column !== table.id)
    .map(({ name }) => `${name} = excluded.${name}`);
  // A row that was inserted, and not updated, has no `xmax`.
  const [stored] = await rowsOf<{ added: number }>(
    tx,
    sql`with stored as (
        insert into ${table} select * from json_populate_recordset(null::${table}, ${records}::text::json)
        on conflict (household_id, id) do update set ${sql.raw(replaced.join(', '))} returning xmax = 0 as added
      ) select count(*)::int as added from stored where added`,
  );
  return stored?.added ?? 0;
}

/** Moves the household's stamp, and tells held polls at commit. */
export async function announceStamp(tx: Db, householdId: string, stamp: number, addedRows: number): Promise<void> {
  await tx
    .update(ledgers)
    .set({ stamp, rowCount: sql`${ledgers.rowCount} + ${addedRows}` })
    .where(eq(ledgers.householdId, householdId))
    .returning({ announced: announcement(householdId) });
}
