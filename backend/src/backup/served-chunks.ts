import { sql } from 'drizzle-orm';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.schema';
import { giveWay } from '../common/give-way';
import { OperatorError } from '../common/operator-error';
import type { Database } from '../database/database';
import { withPatience } from '../database/try-later';
import type { Job } from '../ledger/job';
import { isAnyOf } from '../ledger/ledger-tables';
import { holds, ledgers, memberships, stagedRows } from '../ledger/ledger.schema';
import type { LongWork } from '../ledger/long-work';
import { BACKED_UP } from './backed-up-tables';
import { type ChunkSink, type ChunkSource, copyTable, type Transact } from './chunks';

const WAIT_FOR_HOUSEHOLD_MS = 10 * 60_000;

const hasHousehold = (table: PgTable) => getTableConfig(table).columns.some(({ name }) => name === 'household_id');
const SHARED_TABLES = [...BACKED_UP.values()].filter((table) => !hasHousehold(table));
// While the copy holds a household, no other work has rows staged there.
const HOUSEHOLD_TABLES = [...BACKED_UP.values()].filter(
  (table) => hasHousehold(table) && table !== holds && table !== stagedRows,
);

/**
 * One moment of each household, in short transactions. The embedded database has one connection, so a snapshot of all
 * of it would stop the server for as long as it took.
 */
export function householdsOf(database: Database, longWork: LongWork): ChunkSource {
  return async (sink) => {
    const copiedUsers = new Set<string>();
    const placedUsers = new Set<string>();
    const shared: Transact = async (work) => {
      await giveWay();
      return database.transaction(work);
    };
    const noteUsers: ChunkSink = (chunk) => {
      if (chunk.table === 'users')
        for (const { id } of JSON.parse(chunk.records) as { id: string }[]) copiedUsers.add(id);
      return sink(chunk);
    };

    async function copyHousehold(job: Job): Promise<void> {
      const held: Transact = (work) => job.step(({ tables }) => work(tables.tx));
      const own = sql`household_id = ${job.householdId}`;
      const members = await held((tx) => tx.select().from(memberships).where(own));
      for (const { userId } of members) {
        if (placedUsers.has(userId)) throw new OperatorError('Someone changed households meanwhile. Try again.');
        placedUsers.add(userId);
      }
      const newcomers = members.map(({ userId }) => userId).filter((id) => !copiedUsers.has(id));
      if (newcomers.length > 0) await copyTable(held, users, isAnyOf('id', newcomers), sink);
      for (const table of HOUSEHOLD_TABLES) await copyTable(held, table, own, sink);
    }

    for (const table of SHARED_TABLES) await copyTable(shared, table, sql`true`, noteUsers);
    for (const { id } of await database.system.select({ id: ledgers.householdId }).from(ledgers))
      await withPatience(() => longWork.runOn(id, 'backup', copyHousehold), WAIT_FOR_HOUSEHOLD_MS);
  };
}
