import type { Owner } from '@/services/store/ledger-store';
import { serverStorage } from './server-storage';

const keyOf = (userId: string) => `household.v1/${userId}`;

/** The household whose copy or queue this phone may hold for a user. Unlike the session, it outlives signing out. */
export const lastHousehold = {
  read: (userId: string): Promise<string | null> => serverStorage().getItem(keyOf(userId)),

  /** Full storage must not keep the ledger from opening. */
  write: ({ userId, householdId }: Owner): Promise<void> =>
    serverStorage()
      .setItem(keyOf(userId), householdId)
      .catch(() => undefined),

  forget: (userId: string): Promise<void> => serverStorage().multiRemove([keyOf(userId)]),
};
