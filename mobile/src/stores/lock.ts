import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

import {
  readLockSettings,
  watchLockSettings,
  writeLockSettings,
  type LockSettings,
} from '@/services/lock/lock-settings';
import { currentHash, hashPin, matchesPin } from '@/services/lock/pin-hash';

const LOCK_AFTER_MS = 60_000;
const LOCKOUT_MS = 60_000;
export const TRIES_BEFORE_LOCKOUT = 5;

interface LockState {
  /** Whose lock has been read. Nothing of a user's may show until it is theirs. */
  userId: string | null;
  /** Null while the lock is off, and also when it could not be read; then `locked` stays true. */
  settings: LockSettings | null;
  locked: boolean;
  /** The app is out of the foreground, where the app switcher can show it. */
  covered: boolean;
  backgroundedAt: number | null;
}

const NO_LOCK: LockState = { userId: null, settings: null, locked: false, covered: false, backgroundedAt: null };

export const useLock = create<LockState>(() => NO_LOCK);

async function store(settings: LockSettings | null): Promise<void> {
  const { userId } = useLock.getState();
  if (userId === null) return;
  await writeLockSettings(userId, settings);
  useLock.setState({ settings });
}

let awaitedUser: string | null = null;

/** Reads a user's lock at launch or sign-in, and starts locked if it is on or cannot be read. */
export async function loadLock(userId: string): Promise<void> {
  awaitedUser = userId;
  const settings = await readLockSettings(userId).catch(() => undefined);
  if (awaitedUser !== userId) return;
  // A clock that has been put back must not stretch a lockout.
  if (settings) settings.lockedOutUntil = Math.min(settings.lockedOutUntil, Date.now() + LOCKOUT_MS);
  useLock.setState({ ...NO_LOCK, userId, settings: settings ?? null, locked: settings !== null });
}

/** Takes over what another tab does to the lock. That can shut this tab, and never opens it. */
async function rereadLock(userId: string): Promise<void> {
  const settings = await readLockSettings(userId);
  const before = useLock.getState();
  if (before.userId !== userId) return;
  useLock.setState({ settings, locked: before.locked || (!before.settings && settings !== null) });
}

export const followLock = (userId: string): (() => void) => watchLockSettings(userId, () => void rereadLock(userId));

export function unloadLock(): void {
  awaitedUser = null;
  useLock.setState(NO_LOCK);
}

/** Removes the lock of a user who has signed out to replace a forgotten PIN, or has deleted their account. */
export const eraseLock = (userId: string): Promise<void> => writeLockSettings(userId, null);

/** Turns the lock on, or changes its PIN. */
export async function setPin(pin: string): Promise<void> {
  const biometrics = useLock.getState().settings?.biometrics ?? true;
  await store({ pin: await hashPin(pin), biometrics, wrongTries: 0, lockedOutUntil: 0 });
}

export const turnLockOff = (): Promise<void> => store(null);

export async function allowBiometrics(biometrics: boolean): Promise<void> {
  const { settings } = useLock.getState();
  if (settings) await store({ ...settings, biometrics });
}

/** Checks a PIN against the attempt limit. It answers false without looking during a lockout. */
export async function tryPin(pin: string): Promise<boolean> {
  const { userId, settings } = useLock.getState();
  if (!userId || !settings || Date.now() < settings.lockedOutUntil) return false;

  // The try is stored as wrong before it is judged, so that killing the app cannot take it back.
  const wrongTries = (settings.wrongTries + 1) % TRIES_BEFORE_LOCKOUT;
  const ifWrong = { ...settings, wrongTries, lockedOutUntil: wrongTries === 0 ? Date.now() + LOCKOUT_MS : 0 };
  await writeLockSettings(userId, ifWrong);

  const right = await matchesPin(pin, settings.pin);
  if (right) await store({ ...settings, pin: await currentHash(pin, settings.pin), wrongTries: 0, lockedOutUntil: 0 });
  else await store(ifWrong);
  return right;
}

export const unlock = (): void => useLock.setState({ locked: false });

/** Timers stop in the background, so the time away is found by comparing clocks on return. */
export function noteAppState(status: AppStateStatus): void {
  const { settings, locked, backgroundedAt } = useLock.getState();
  if (!settings) return useLock.setState({ covered: false, backgroundedAt: null });
  const now = Date.now();
  if (status === 'active') {
    const away = now - (backgroundedAt ?? now);
    // A negative time away means that the clock was put back.
    useLock.setState({ covered: false, backgroundedAt: null, locked: locked || away >= LOCK_AFTER_MS || away < 0 });
  } else {
    // A system prompt makes the app inactive without leaving it, so only `background` starts the count.
    useLock.setState({ covered: true, backgroundedAt: backgroundedAt ?? (status === 'background' ? now : null) });
  }
}
