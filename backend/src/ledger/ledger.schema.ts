import type { Entity, RowKey, WorkKind } from '@family-ledger/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgPolicy,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../auth/auth.schema';

/** The role that a member's transaction takes. The migrations create it, and the two functions below. */
export const MEMBER_ROLE = 'ledger_member';

const OWN_HOUSEHOLD = sql`household_id = (select caller_household())`;
export const membersOnly = () => pgPolicy('members_only', { to: MEMBER_ROLE, using: OWN_HOUSEHOLD });

/** One row for each household. Writers lock it, so stamps are committed in the order that they were given out. */
export const ledgers = pgTable(
  'ledgers',
  {
    householdId: uuid('household_id').primaryKey(),
    wrappedKey: text('wrapped_key').notNull(),
    inviteHash: text('invite_hash').unique(),
    /** The latest sync stamp, in milliseconds since 1970. */
    stamp: bigint('stamp', { mode: 'number' }).notNull().default(0),
    /** Rows stamped up to here hold no deleted content. */
    sweptStamp: bigint('swept_stamp', { mode: 'number' }).notNull().default(0),
    /** Rows of every entity, tombstones included. */
    rowCount: integer('row_count').notNull().default(0),
    /** Rows that were found not to open. Phones are asked for their copies. */
    damaged: jsonb('damaged').$type<RowKey[]>().notNull().default([]),
  },
  () => [membersOnly()],
);

export const householdId = () =>
  uuid('household_id')
    .notNull()
    .references(() => ledgers.householdId, { onDelete: 'cascade' });

/** Who may open which ledger. Names and former members are in `members`. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid('user_id')
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    householdId: householdId(),
    /** False from a restore until the owner confirms the member. */
    confirmed: boolean('confirmed').notNull().default(true),
  },
  (table) => [
    index('memberships_household').on(table.householdId),
    membersOnly(),
    pgPolicy('own_row', { to: MEMBER_ROLE, for: 'select', using: sql`user_id = (select caller_id())` }),
  ],
);

export const appliedChanges = pgTable(
  'applied_changes',
  {
    householdId: householdId(),
    id: uuid('id').notNull(),
    appliedAt: timestamp('applied_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.id] }), membersOnly()],
);

/** Long work under way on a household. While its row is here, no one else writes to that household. */
export const holds = pgTable(
  'holds',
  {
    householdId: householdId().primaryKey(),
    id: uuid('id').notNull(),
    kind: text('kind').$type<WorkKind>().notNull(),
    done: integer('done').notNull().default(0),
    total: integer('total').notNull().default(0),
    /** The stamp of the last staged row, set once the work is certain to apply. */
    decidedStamp: bigint('decided_stamp', { mode: 'number' }),
    addedRows: integer('added_rows').notNull().default(0),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  () => [membersOnly()],
);

/** Batches of sealed rows that long work has made, and that are not yet in the ledger. */
export const stagedRows = pgTable(
  'staged_rows',
  {
    householdId: householdId(),
    firstStamp: bigint('first_stamp', { mode: 'number' }).notNull(),
    entity: text('entity').$type<Entity>().notNull(),
    rows: integer('rows').notNull(),
    /** A JSON array of records for the entity's table. */
    records: text('records').notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.firstStamp] }), membersOnly()],
);

// An id counts only within its household, so no reference can reach another household's row.
const rowColumns = () => ({
  householdId: householdId(),
  id: uuid('id').notNull(),
  stamp: bigint('stamp', { mode: 'number' }).notNull(),
  sealed: text('sealed').notNull(),
});

const rowRules = (name: string, table: Record<'householdId' | 'id' | 'stamp', PgColumn>) => [
  primaryKey({ columns: [table.householdId, table.id] }),
  index(`${name}_stamp`).on(table.householdId, table.stamp),
  membersOnly(),
];

const entityTable = (name: string) => pgTable(name, rowColumns(), (table) => rowRules(name, table));

export const households = entityTable('households');
export const categories = entityTable('categories');
export const budgets = entityTable('budgets');
export const cards = entityTable('cards');
export const trips = entityTable('trips');
export const installments = entityTable('installments');
export const recurringRules = entityTable('recurring_rules');
export const assetAccounts = entityTable('asset_accounts');
export const assetSnapshots = entityTable('asset_snapshots');
export const typedRates = entityTable('typed_rates');
export const keptMessages = entityTable('kept_messages');
export const clashes = entityTable('clashes');

export const members = pgTable('members', rowColumns(), (table) => [
  ...rowRules('members', table),
  index('members_user').on(table.id),
]);

/** The extra columns repeat what entries are looked up by. */
export const transactions = pgTable(
  'transactions',
  {
    ...rowColumns(),
    installmentId: uuid('installment_id'),
    tripId: uuid('trip_id'),
    pending: boolean('pending').notNull(),
    /** Sealed. Null until an entry of an earlier release is first looked for. */
    glance: text('glance'),
  },
  (table) => [
    ...rowRules('transactions', table),
    index('transactions_installment')
      .on(table.householdId, table.installmentId)
      .where(sql`installment_id is not null`),
    index('transactions_trip')
      .on(table.householdId, table.tripId)
      .where(sql`trip_id is not null`),
    index('transactions_pending')
      .on(table.householdId, table.id)
      .where(sql`pending`),
  ],
);

export const ENTITY_TABLES = {
  household: households,
  member: members,
  category: categories,
  budget: budgets,
  card: cards,
  trip: trips,
  installment: installments,
  recurring_rule: recurringRules,
  asset_account: assetAccounts,
  asset_snapshot: assetSnapshots,
  typed_rate: typedRates,
  transaction: transactions,
  kept_message: keptMessages,
  clash: clashes,
} satisfies Record<Entity, unknown>;
