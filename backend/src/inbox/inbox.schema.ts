import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { memberships } from '../ledger/ledger.schema';

/** A key hangs on its member's place in the household, so it ends when they leave. */
export const inboxKeys = pgTable(
  'inbox_keys',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => memberships.userId, { onDelete: 'cascade' }),
    keyHash: text('key_hash').notNull().unique(),
    /** Where the member's day begins, for messages that have no date. Null for the backend's own zone. */
    timeZone: text('time_zone'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }),
  },
  (table) => [index('inbox_keys_user').on(table.userId)],
);
