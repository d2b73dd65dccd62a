import type { Tokens } from '@family-ledger/core';
import { serverPrefix } from '@/services/api/server';
import { createSerial } from '@/services/serial';
import { secureStorage } from './secure-storage';

export interface StoredSession {
  tokens: Tokens;
  householdId: string | null;
  /** The user has no household because their membership ended elsewhere. */
  removed?: boolean;
}

const inTurn = createSerial();

const currentKey = () => `${serverPrefix()}session.v1`;

/** Waits its turn, and then works on the session of the server that was current when it was asked. */
function withKey<T>(work: (key: string) => Promise<T>): Promise<T> {
  const key = currentKey();
  return inTurn(() => work(key));
}

async function read(key: string): Promise<StoredSession | null> {
  return JSON.parse((await secureStorage.get(key)) ?? 'null') as StoredSession | null;
}

const write = (key: string, session: StoredSession) => secureStorage.set(key, JSON.stringify(session));

/** The session that lets the app start signed in with no connection. */
export const storedSession = {
  read: () => withKey(read),

  write: (session: StoredSession) => withKey((key) => write(key, session)),

  watch: (changed: () => void) => secureStorage.watch(currentKey(), changed),

  /** Does nothing once someone else has signed in, so a late answer cannot bring a session back. */
  update: (userId: string, fields: Partial<StoredSession>) =>
    withKey(async (key) => {
      const session = await read(key);
      if (session?.tokens.user_id === userId) await write(key, { ...session, ...fields });
    }),

  /** Resolves with the tokens that were kept for that user. */
  remove: (userId: string) =>
    withKey(async (key) => {
      const session = await read(key);
      if (session?.tokens.user_id !== userId) return undefined;
      await secureStorage.remove(key);
      return session.tokens;
    }),
};
