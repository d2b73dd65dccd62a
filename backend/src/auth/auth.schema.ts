import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Addresses and Apple's identifiers are found by keyed hash, and kept only sealed. */
export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  emailHash: text('email_hash').unique(),
  sealedEmail: text('sealed_email'),
  appleHash: text('apple_hash').unique(),
  sealedAppleToken: text('sealed_apple_token'),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

/** One signed-in device. Its access tokens work only while this row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text('token_hash').notNull().unique(),
    previousTokenHash: text('previous_token_hash').unique(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInLinks = pgTable('sign_in_links', {
  tokenHash: text('token_hash').primaryKey(),
  emailHash: text('email_hash').notNull(),
  sealedEmail: text('sealed_email').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
