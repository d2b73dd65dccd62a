import { MAX_HOUSEHOLD_ROWS, newRow } from '@family-ledger/core';
import { card, entry, now, purchase } from '../testing/rows';
import { SPEC_RATES, useBackend } from '../testing/test-backend';
import { ROWS_PER_STEP } from './ledger-pages';
import { LongWork } from './long-work';

const backend = useBackend();
const MANY = 2 * ROWS_PER_STEP + 1;

beforeAll(() => backend.loadRates(SPEC_RATES));
afterEach(() => jest.restoreAllMocks());

const longWork = () => backend.app.get(LongWork);
const runAs = (user, work) => longWork().run({ userId: user.id }, 'import', work);

const entries = ({ owner, household }, count) =>
  Array.from({ length: count }, () => {
    const priced = { household_id: household.id, home_currency: 'KRW', home_amount: '12000', rate_to_home: '1' };
    return {
      entity: 'transaction',
      row: newRow('transaction', entry(owner, { ...priced, created_at: now(), updated_at: now() }).row),
    };
  });

const leftovers = () => backend.query('select household_id from holds union all select household_id from staged_rows');

test('other households are served meanwhile, its own writers wait, and its rows appear all at once', async () => {
  const family = await backend.couple();
  const neighbour = (await backend.couple()).owner;
  let waiting;
  await runAs(family.owner, async (job) => {
    job.total = MANY;
    await job.put(entries(family, MANY));
    waiting = family.partner.save(entry(family.partner, { note: 'Last' }));
    await neighbour.save(entry(neighbour));
    expect(await family.partner.rows('transaction')).toEqual([]);
    expect(await family.partner.call('GET', '/households/current/work')).toEqual({
      work: { kind: 'import', done: MANY, total: 2 * MANY },
    });
    expect(await neighbour.call('GET', '/households/current/work')).toEqual({ work: null });
  });
  await waiting;
  const rows = await family.partner.rows('transaction');
  expect([rows.length, rows.at(-1).note]).toEqual([MANY + 1, 'Last']);
  expect(await leftovers()).toEqual([]);
});

test('work that fails stores nothing, and frees its household', async () => {
  const family = await backend.couple();
  const { next_since } = await family.owner.pull();
  const failing = runAs(family.owner, async (job) => {
    await job.put(entries(family, MANY));
    throw new Error('Late');
  });
  await expect(failing).rejects.toThrow('Late');
  expect((await family.owner.pull(next_since)).changes).toEqual([]);
  expect(await leftovers()).toEqual([]);
});

test.each([
  ['before it was decided is dropped', false, 0],
  ['after it was decided is completed', true, MANY],
])('work whose backend died %s', async (_, decided, stored) => {
  const family = await backend.couple();
  jest.spyOn(longWork(), 'settle').mockResolvedValueOnce(undefined);
  await runAs(family.owner, async (job) => {
    await job.put(entries(family, MANY));
    if (!decided) throw new Error('Died');
  }).catch(() => undefined);
  await backend.query(`update holds set expires_at = now() - interval '1 second'`);
  await backend.close();
  await backend.open();
  expect(await family.owner.rows('transaction')).toHaveLength(stored);
  expect(await leftovers()).toEqual([]);
});

test('pages give each entry once, with the shares of a purchase together', async () => {
  const family = await backend.couple();
  const { owner } = family;
  await owner.save(...purchase(owner, await owner.save(card(owner)), 36));
  await runAs(owner, (job) => job.put(entries(family, MANY)));
  const pages = [];
  await runAs(owner, async (job) => {
    for await (const page of job.pages('transaction')) pages.push(page);
  });
  expect(pages.flat()).toHaveLength(MANY + 36);
  expect(pages.map((page) => page.filter((row) => row.installment_id).length).filter(Boolean)).toEqual([36]);
});

test("work that would pass the household's row limit is refused whole, and rewriting rows is not", async () => {
  const family = await backend.couple();
  const { owner, household } = family;
  await backend.query(
    `update ledgers set row_count = ${MAX_HOUSEHOLD_ROWS - 2} where household_id = '${household.id}'`,
  );
  await expect(runAs(owner, (job) => job.put(entries(family, 3)))).rejects.toMatchObject({ code: 'ledger_full' });
  await runAs(owner, (job) => job.put(entries(family, 2)));
  await expect(runAs(owner, (job) => job.put(entries(family, 1)))).rejects.toMatchObject({ code: 'ledger_full' });
  await owner.call('PATCH', '/households/current', { home_currency: 'JPY' });
  expect(await owner.rows('transaction')).toMatchObject([{ home_amount: '1324' }, { home_amount: '1324' }]);
});
