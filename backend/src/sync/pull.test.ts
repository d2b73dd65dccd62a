import { category, entry, now } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';
import { ROWS_PER_PAGE } from './sync.service';

const backend = useBackend();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const idsOf = (items) => items.map(({ row }) => row.id);

test('an entry written offline at 09:00 and pushed at 18:00 reaches a phone that synced at 17:59', async () => {
  const { owner, partner } = await backend.couple();
  const { next_since } = await partner.pull();
  const saved = await owner.save(entry(owner, { updated_at: now(-9 * 3_600_000) }));
  const page = await partner.pull(next_since);
  expect(page.changes).toEqual([saved]);
  expect(await partner.pull(page.next_since)).toMatchObject({ changes: [], next_since: page.next_since });
});

test('a deleted row is sent as a tombstone', async () => {
  const { owner, partner } = await backend.couple();
  const saved = await owner.save(entry(owner));
  const { next_since } = await partner.pull();
  const deleted = await owner.edit(saved, { deleted_at: now() });
  expect((await partner.pull(next_since)).changes).toEqual([deleted]);
});

test('pages follow each other across entities, and say how many rows remain', async () => {
  const { owner } = await backend.couple();
  const { next_since } = await owner.pull();
  const items = times(ROWS_PER_PAGE + 3, (index) => (index % 10 === 1 ? category() : entry(owner)));
  await owner.push(...times(Math.ceil(items.length / 100), (n) => change(...items.slice(n * 100, n * 100 + 100))));
  const first = await owner.call('GET', `/sync?since=${next_since}`);
  const second = await owner.call('GET', `/sync?since=${first.next_since}`);
  expect([first.has_more, first.remaining, second.has_more]).toEqual([true, 3, false]);
  expect(idsOf([...first.changes, ...second.changes])).toEqual(idsOf(items));
});

test('a reader beside concurrent writers gets every row exactly once', async () => {
  const { owner, partner } = await backend.couple();
  let { next_since } = await partner.pull();
  const written = [];
  const read = [];
  const write = async (user) => {
    for (let round = 0; round < 15; round++) {
      const items = round % 3 ? [entry(user)] : [category(), ...times(20, () => entry(user))];
      await user.save(...items);
      written.push(...idsOf(items));
    }
  };
  let writing = true;
  const writers = Promise.all(times(8, (n) => write(n % 2 ? owner : partner))).finally(() => (writing = false));
  for (let last = false; !last;) {
    last = !writing;
    const page = await partner.pull(next_since);
    read.push(...idsOf(page.changes));
    next_since = page.next_since;
  }
  await writers;
  expect(read.sort()).toEqual(written.sort());
});

test("stamps keep rising when the backend's clock is set back", async () => {
  const { owner } = await backend.couple();
  const { next_since } = await owner.pull();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 60_000);
  const saved = await owner.save(entry(owner)).finally(() => clock.mockRestore());
  expect((await owner.pull(next_since)).changes).toEqual([saved]);
});

test.each(['since=yesterday', 'since=2025-02-30T00:00:00Z', 'since=a&since=b', 'wait=-1', 'wait=soon'])(
  '%s is a bad request',
  async (query) => {
    const { owner } = await backend.couple();
    expect((await owner.request('GET', `/sync?${query}`)).status).toBe(400);
  },
);
