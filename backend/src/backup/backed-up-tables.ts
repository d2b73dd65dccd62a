import type { Entity } from '@family-ledger/core';
import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.schema';
import { installation } from '../database/installation.schema';
import { imports } from '../imports/imports.schema';
import { appliedChanges, ENTITY_TABLES, holds, ledgers, memberships, stagedRows } from '../ledger/ledger.schema';
import { rateDays } from '../rates/rates.schema';

/** By name, each after those that it refers to. Sessions, sign-in links, uploads and attempt counts are left out. */
export const BACKED_UP = new Map<string, PgTable>(
  [
    installation,
    rateDays,
    users,
    ledgers,
    memberships,
    appliedChanges,
    imports,
    holds,
    stagedRows,
    ...Object.values(ENTITY_TABLES),
  ].map((table) => [getTableName(table), table]),
);

export const ENTITY_OF_TABLE = new Map<string, Entity>(
  Object.entries(ENTITY_TABLES).map(([entity, table]) => [getTableName(table), entity as Entity]),
);

export interface Contents {
  households: number;
  /** Deleted ones included. */
  entries: number;
}
