import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.schema';
import type { Db } from '../database/connection';
import { installation } from '../database/installation.schema';
import { appliedChanges, ENTITY_TABLES, ledgers, memberships } from '../ledger/ledger.schema';
import { rateDays } from '../rates/rates.schema';

/** By name, each after those that it refers to. Sessions, sign-in links and attempt counts are left out. */
export const BACKED_UP = new Map<string, PgTable>(
  [installation, rateDays, users, ledgers, memberships, appliedChanges, ...Object.values(ENTITY_TABLES)].map(
    (table) => [getTableName(table), table],
  ),
);

export interface Contents {
  households: number;
  /** Deleted ones included. */
  entries: number;
}

export const contentsOf = async (db: Db): Promise<Contents> => ({
  households: await db.$count(ledgers),
  entries: await db.$count(ENTITY_TABLES.transaction),
});
