import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** One row, made at the first start. */
export const installation = pgTable(
  'installation',
  {
    single: boolean('single').primaryKey().default(true),
    wrappedKey: text('wrapped_key').notNull(),
    /** Changes with each restore. */
    epoch: uuid('epoch').notNull().defaultRandom(),
    /** When the last backup that was read back whole was begun. */
    backedUpAt: timestamp('backed_up_at', { withTimezone: true }),
  },
  (table) => [check('installation_single', sql`${table.single}`)],
);
