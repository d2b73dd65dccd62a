import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';
import { RequestError } from '@/services/api/request-error';
import { backoffDelay } from './backoff';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
let phone;

async function running(asPartner = false) {
  const family = createFamily();
  phone = await syncedPhone(family, asPartner ? family.partner : family.me);
  const onRemoved = jest.fn();
  const onFailure = jest.fn();
  const attempts = [];
  const send = phone.send;
  phone.send = (request) => (attempts.push(request.url), send(request));
  jest.useFakeTimers();
  phone.ledger.loop.start(onRemoved, onFailure);
  await pass(0);
  attempts.length = 0;
  return { family, loop: phone.ledger.loop, onRemoved, onFailure, attempts };
}

afterEach(() => {
  phone?.ledger.close();
  jest.useRealTimers();
});

test('an idle phone asks once every 3 s, and writes nothing', async () => {
  const { attempts } = await running();
  const position = phone.ledger.view.position;
  await pass(30_000);
  expect(attempts).toEqual(Array(10).fill('/sync'));
  expect(phone.ledger.view.position).toBe(position);
});

test("a save is sent, and a partner's entry arrives, without waiting for a tick", async () => {
  const { family } = await running();
  await phone.saveEntry(family.buildEntry({ note: 'Mine' }));
  await pass(0);
  expect(family.ledger.rows('transaction')).toMatchObject([{ note: 'Mine' }]);
  family.putEntry({ note: 'Theirs' });
  await pass(0);
  expect(await phone.notes()).toEqual(['Mine', 'Theirs']);
});

test('in the background it stops asking, and on focus it asks at once', async () => {
  const { family, loop, attempts } = await running();
  loop.setForeground(false);
  await pass(60_000);
  family.putEntry({ note: 'Meanwhile' });
  expect(attempts).toEqual([]);
  loop.setForeground(true);
  await pass(0);
  expect(await phone.notes()).toEqual(['Meanwhile']);
});

test('offline it backs off and says so, and a reconnection sends the queue at once', async () => {
  const { family, loop, attempts } = await running();
  family.backend.offline = true;
  await phone.saveEntry(family.buildEntry());
  await pass(60_000);
  expect(phone.status.trouble).toBe('offline');
  expect(attempts.length).toBeGreaterThan(5);
  expect(attempts.length).toBeLessThan(15);

  family.backend.offline = false;
  loop.wake();
  await pass(0);
  expect(phone.status).toMatchObject({ trouble: null, unsent: [] });
});

test('it ends when the member has been removed', async () => {
  const { family, onRemoved, attempts } = await running(true);
  family.backend.households.remove(family.me, family.partner);
  await pass(60_000);
  expect([onRemoved.mock.calls.length, attempts]).toEqual([1, []]);
});

test('a save behind a request that hangs is marked as unsent, and sent as soon as a request works', async () => {
  const family = createFamily();
  phone = await (await syncedPhone(family)).launch();
  const send = phone.send;
  const hang = ({ signal }) =>
    new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new RequestError(0, 'offline'))));
  phone.send = hang;
  jest.useFakeTimers();
  phone.ledger.loop.start(jest.fn(), jest.fn());
  await pass(5000);
  await phone.saveEntry(family.buildEntry({ note: 'Mine' }));
  await pass(2000);
  expect(phone.status).toMatchObject({ trouble: 'unavailable', unsent: [{}] });

  await pass(10_000);
  phone.send = send;
  await pass(5000);
  expect(family.ledger.rows('transaction')).toMatchObject([{ note: 'Mine' }]);
  expect(phone.status).toMatchObject({ trouble: null, unsent: [] });
});

test("an error in the app is reported once, and is not passed off as the backend's or as full storage", async () => {
  const { family, onFailure } = await running();
  await phone.disk.db.execAsync('ALTER TABLE entries RENAME TO elsewhere');
  family.putEntry();
  await pass(30_000);
  expect(phone.status.trouble).toBe('fault');
  expect(onFailure.mock.calls).toMatchObject([[{ message: 'no such table: entries' }]]);
});

test('the back-off doubles from half a second to a limit, less up to half as jitter', () => {
  expect([1, 2, 3, 9, 5000].map((failures) => backoffDelay(failures, 1))).toEqual([500, 1000, 2000, 15_000, 15_000]);
  expect(backoffDelay(3, 0)).toBe(1000);
});
