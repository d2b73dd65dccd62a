import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** A counter per limit and subject, kept here so that it holds across restarts and instances. */
export const attempts = pgTable('attempts', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  resetsAt: timestamp('resets_at', { withTimezone: true }).notNull(),
});
