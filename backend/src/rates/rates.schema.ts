import type { RateTable } from '@family-ledger/core';
import { boolean, date, index, jsonb, pgTable, timestamp } from 'drizzle-orm/pg-core';

/** One published day: units per euro, by currency. */
export const rateDays = pgTable(
  'rate_days',
  {
    asOf: date('as_of', { mode: 'string' }).primaryKey(),
    rates: jsonb('rates').$type<RateTable['rates']>().notNull(),
    starter: boolean('starter').notNull().default(false),
    loadedAt: timestamp('loaded_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('rate_days_loaded').on(table.loadedAt)],
);
