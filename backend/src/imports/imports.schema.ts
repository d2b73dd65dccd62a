import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { householdId, membersOnly } from '../ledger/ledger.schema';

/** An uploaded file, sealed, until it is applied, given up or expired. Backups leave it out. */
export const importFiles = pgTable(
  'import_files',
  {
    householdId: householdId(),
    id: uuid('id').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
    name: text('name').notNull(),
    content: text('content').notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.id] }), membersOnly()],
);

/** An import that has been applied and not undone. `summary` is what members see, and `trace` what it did. */
export const imports = pgTable(
  'imports',
  {
    householdId: householdId(),
    id: uuid('id').notNull(),
    summary: text('summary').notNull(),
    trace: text('trace').notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.id] }), membersOnly()],
);
