import { secureStorage } from '@/services/storage/secure-storage';
import { eraseLock, loadLock, noteAppState, setPin, tryPin, turnLockOff, unloadLock, unlock, useLock } from './lock';

const mockSecrets = new Map();
jest.mock('@/services/storage/secure-storage', () => ({
  secureStorage: {
    get: async (key) => mockSecrets.get(key) ?? null,
    set: async (key, value) => void mockSecrets.set(key, value),
    remove: async (key) => void mockSecrets.delete(key),
  },
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: (count) => Uint8Array.from(require('crypto').randomBytes(count)) }));

let now;
const wait = (seconds) => (now += seconds * 1000);
const isLocked = () => useLock.getState().locked;

async function restart(userId = 'mina') {
  unloadLock();
  await loadLock(userId);
}

function leaveFor(seconds, status = 'background') {
  noteAppState(status);
  wait(seconds);
  noteAppState('active');
}

async function tryWrong(times) {
  for (let tries = 0; tries < times; tries++) expect(await tryPin('0000')).toBe(false);
}

beforeEach(async () => {
  now = Date.UTC(2027, 2, 20);
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  mockSecrets.clear();
  await restart();
  await setPin('1234');
});
afterEach(() => jest.restoreAllMocks());

test('the lock shows at launch only while it is on', async () => {
  expect(isLocked()).toBe(false);
  await restart();
  expect(isLocked()).toBe(true);
  unlock();
  await turnLockOff();
  await restart();
  leaveFor(600);
  expect(isLocked()).toBe(false);
});

test.each(['123', '1234567', '12a4', '１２３４', ''])('%j is refused as a PIN, and the old one stays', async (pin) => {
  await expect(setPin(pin)).rejects.toMatchObject({ code: 'pin_invalid' });
  expect(await tryPin('1234')).toBe(true);
});

test('the stored PIN is salted', async () => {
  const storedPin = () => JSON.parse(mockSecrets.get('lock.mina')).pin;
  const first = storedPin();
  await setPin('1234');
  expect(storedPin().hash).not.toBe(first.hash);
  expect(Object.values(first)).not.toContain('1234');
});

test('a PIN that version 1.0 stored still unlocks, and is then quick to check', async () => {
  const salt = '00112233445566778899aabbccddeeff';
  const hash = require('crypto').pbkdf2Sync('2468', Buffer.from(salt, 'hex'), 10_000, 32, 'sha256').toString('hex');
  const pin = { salt, rounds: 10_000, hash, length: 4 };
  mockSecrets.set('lock.mina', JSON.stringify({ pin, biometrics: true, wrongTries: 0, lockedOutUntil: 0 }));
  await restart();
  expect(await tryPin('2468')).toBe(true);
  expect(JSON.parse(mockSecrets.get('lock.mina')).pin.rounds).toBe(250);
  await restart();
  expect(await tryPin('1234')).toBe(false);
  expect(await tryPin('2468')).toBe(true);
});

test.each([
  [59, 'background', false],
  [61, 'background', true],
  [600, 'inactive', false],
  [-3600, 'background', true],
])('after %i s in the %s state, locked is %s', (seconds, status, locked) => {
  leaveFor(seconds, status);
  expect(isLocked()).toBe(locked);
});

test('passing through the inactive state on the way back does not restart the count', () => {
  noteAppState('background');
  wait(61);
  leaveFor(0, 'inactive');
  expect(isLocked()).toBe(true);
});

test('a short absence does not open a locked app', async () => {
  await restart();
  leaveFor(1);
  expect(isLocked()).toBe(true);
});

test('the app is covered out of the foreground, only while the lock is on', async () => {
  noteAppState('inactive');
  expect(useLock.getState().covered).toBe(true);
  noteAppState('active');
  await turnLockOff();
  noteAppState('inactive');
  expect(useLock.getState().covered).toBe(false);
});

test('five wrong PINs shut out even the right one for 60 s, across restarts', async () => {
  await tryWrong(3);
  await restart();
  await tryWrong(2);
  wait(59);
  await restart();
  expect(await tryPin('1234')).toBe(false);
  wait(1);
  expect(await tryPin('1234')).toBe(true);
});

test('the right PIN on the fifth try opens the lock and starts the count again', async () => {
  await tryWrong(4);
  expect(await tryPin('1234')).toBe(true);
  await tryWrong(1);
  expect(await tryPin('1234')).toBe(true);
});

test('a try is counted before it is judged', async () => {
  const judged = tryPin('1234');
  expect(JSON.parse(mockSecrets.get('lock.mina')).wrongTries).toBe(1);
  await judged;
});

test('a clock put back does not stretch a lockout', async () => {
  await tryWrong(5);
  wait(-86_400);
  await restart();
  wait(60);
  expect(await tryPin('1234')).toBe(true);
});

test("one user's lock is not another's, and erasing it clears the PIN", async () => {
  await restart('jun');
  expect(isLocked()).toBe(false);
  await restart('mina');
  expect(isLocked()).toBe(true);
  await eraseLock('mina');
  await restart('mina');
  expect(isLocked()).toBe(false);
});

test('a lock that is read after its user has gone does not shut Sign in', async () => {
  const loading = loadLock('mina');
  unloadLock();
  await loading;
  expect(useLock.getState()).toMatchObject({ userId: null, locked: false });
});

test('a lock that cannot be read stays shut', async () => {
  jest.spyOn(secureStorage, 'get').mockRejectedValue(new Error('keychain unavailable'));
  await restart();
  leaveFor(1);
  expect(isLocked()).toBe(true);
  expect(await tryPin('1234')).toBe(false);
});
