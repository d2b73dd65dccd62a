import type { Tokens } from '@family-ledger/core';
import { createSerial } from '@/services/serial';
import { secureStorage } from './secure-storage';

const KEY = 'session.v1';

export interface StoredSession {
  tokens: Tokens;
  householdId: string | null;
}

const inTurn = createSerial();

async function read(): Promise<StoredSession | null> {
  return JSON.parse((await secureStorage.get(KEY)) ?? 'null') as StoredSession | null;
}

const write = (session: StoredSession) => secureStorage.set(KEY, JSON.stringify(session));

/** The session that lets the app start signed in with no connection. */
export const storedSession = {
  read: () => inTurn(read),

  write: (session: StoredSession) => inTurn(() => write(session)),

  watch: (changed: () => void) => secureStorage.watch(KEY, changed),

  /** Does nothing once someone else has signed in, so a late answer cannot bring a session back. */
  update: (userId: string, fields: Partial<StoredSession>) =>
    inTurn(async () => {
      const session = await read();
      if (session?.tokens.user_id === userId) await write({ ...session, ...fields });
    }),

  /** Resolves with the tokens that were kept for that user. */
  remove: (userId: string) =>
    inTurn(async () => {
      const session = await read();
      if (session?.tokens.user_id !== userId) return undefined;
      await secureStorage.remove(KEY);
      return session.tokens;
    }),
};
