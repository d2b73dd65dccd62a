import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** One row, made at the first start. */
export const installation = pgTable(
  'installation',
  {
    single: boolean('single').primaryKey().default(true),
    wrappedKey: text('wrapped_key').notNull(),
    /** Changes with each restore. */
    epoch: uuid('epoch').notNull().defaultRandom(),
  },
  (table) => [check('installation_single', sql`${table.single}`)],
);
