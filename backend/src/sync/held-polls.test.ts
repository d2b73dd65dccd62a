import { Shutdown } from '../common/shutdown';
import { Database } from '../database/database';
import { SystemLedgers } from '../ledger/system-ledgers';
import { heldPoll, until } from '../testing/held-poll';
import { entry } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { HeldPolls } from './held-polls';

const backend = useBackend();
const FOR_EVER = 3_600_000;
afterEach(() => jest.restoreAllMocks());

test("a held poll is answered by its own household's next change, and by no other's", async () => {
  const { owner, partner } = await backend.couple();
  const neighbours = await backend.couple();
  const { answer } = await heldPoll(backend, partner);
  await neighbours.owner.save(entry(neighbours.owner));
  const saved = await owner.save(entry(owner));
  expect((await answer).body.changes).toEqual([saved]);
});

test('a poll with something to read is not held', async () => {
  const { owner } = await backend.couple();
  expect(await backend.app.get(HeldPolls).hold({ userId: owner.id }, 0, FOR_EVER)).toBe(true);
  expect(await (await backend.signIn()).outcome('GET', '/sync?wait=3000')).toBe('403 no_household');
});

test('idle polls share one query, open no transaction and leave nothing behind', async () => {
  const { owner } = await backend.couple();
  const since = Date.parse((await owner.pull()).next_since);
  const polls = backend.app.get(HeldPolls);
  const transactions = jest.spyOn(backend.app.get(Database), 'transaction');
  const queries = jest.spyOn(backend.app.get(SystemLedgers), 'standings');
  const answers = await Promise.all(Array.from({ length: 50 }, () => polls.hold({ userId: owner.id }, since, 2000)));
  expect(new Set(answers)).toEqual(new Set([false]));
  expect([queries.mock.calls.length, transactions.mock.calls.length]).toEqual([1, 0]);
  expect([polls.polls.size, polls.byHousehold.size]).toEqual([0, 0]);
});

test('when its time is up, a poll keeps its place', async () => {
  const { owner } = await backend.couple();
  const { next_since, epoch } = await owner.pull();
  const page = await owner.call('GET', `/sync?since=${next_since}&wait=200`);
  expect(page).toEqual({ changes: [], next_since, has_more: false, epoch, server_time: expect.any(String) });
});

test('a change made while a poll is being checked is not missed', async () => {
  const { owner, partner } = await backend.couple();
  const since = Date.parse((await partner.pull()).next_since);
  const polls = backend.app.get(HeldPolls);
  const ledgers = backend.app.get(SystemLedgers);
  const outdated = await ledgers.standings([partner.id]);
  jest.spyOn(ledgers, 'standings').mockImplementationOnce(async () => {
    await owner.save(entry(owner));
    await until(() => [...polls.checks].some((changed) => changed.has(outdated[0].householdId)));
    return outdated;
  });
  expect(await polls.hold({ userId: partner.id }, since, FOR_EVER)).toBe(true);
});

test('a member who is removed, and an owner who deletes the household, learn of it at once', async () => {
  const { owner, partner } = await backend.couple();
  for (const user of [partner, owner]) {
    const { answer } = await heldPoll(backend, user);
    await owner.call('DELETE', `/households/current/members/${user.id}`);
    expect(await answer).toMatchObject({ status: 403, body: { code: 'no_household' } });
  }
});

test('a shutdown answers the polls that are held', async () => {
  const { owner } = await backend.couple();
  const { answer } = await heldPoll(backend, owner);
  backend.app.get(Shutdown).begin();
  expect(await answer).toMatchObject({ status: 200, body: { changes: [] } });
});
