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
    system: text('system'),
    browser: text('browser'),
    signedInAt: timestamp('signed_in_at', { withTimezone: true }),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    codeHash: text('code_hash'),
    emailHash: text('email_hash'),
    sealedEmail: text('sealed_email'),
    sealedInviteCode: text('sealed_invite_code'),
    /** The session that made it for another device, whose user it signs in. */
    sessionId: uuid('session_id').references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sign_in_links_code').on(table.codeHash)],
);
