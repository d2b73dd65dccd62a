import { secureStorage } from '@/services/storage/secure-storage';
import type { PinHash } from './pin-hash';

/** One user's lock on this device. It exists only while the lock is on, so there is never a lock without a PIN. */
export interface LockSettings {
  pin: PinHash;
  biometrics: boolean;
  wrongTries: number;
  /** Milliseconds since the epoch; 0 when there has been no lockout. */
  lockedOutUntil: number;
}

const keyOf = (userId: string) => `lock.${userId}`;

export async function readLockSettings(userId: string): Promise<LockSettings | null> {
  const stored = await secureStorage.get(keyOf(userId));
  return stored ? (JSON.parse(stored) as LockSettings) : null;
}

export const writeLockSettings = (userId: string, settings: LockSettings | null): Promise<void> =>
  settings ? secureStorage.set(keyOf(userId), JSON.stringify(settings)) : secureStorage.remove(keyOf(userId));

export const watchLockSettings = (userId: string, changed: () => void) => secureStorage.watch(keyOf(userId), changed);
