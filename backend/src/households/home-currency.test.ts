import { budget, card, category, entry, now, purchase, trip } from '../testing/rows';
import { SPEC_RATES, useBackend } from '../testing/test-backend';

const backend = useBackend();
beforeAll(() => backend.loadRates(SPEC_RATES));

const switchTo = (owner, home_currency) => owner.call('PATCH', '/households/current', { home_currency });
const total = async (user) => (await user.rows('transaction')).reduce((sum, row) => sum + Number(row.home_amount), 0);
const ledgerRows = async (user) =>
  Object.fromEntries(
    (await user.pull()).changes
      .filter(({ entity }) => entity !== 'household')
      .map((item) => [item.entity + item.row.id, item]),
  );

test('₩12,000 plus ¥1,000 is ₩21,063; in JPY it is ¥2,324; back in KRW it is ₩21,063', async () => {
  const { owner, partner } = await backend.couple();
  await owner.save(entry(owner), entry(partner, { amount: '1000', currency: 'JPY' }));
  expect(await total(partner)).toBe(21063);
  expect(await switchTo(owner, 'JPY')).toMatchObject({ home_currency: 'JPY' });
  expect(await total(partner)).toBe(2324);
  await switchTo(owner, 'KRW');
  expect(await total(partner)).toBe(21063);
});

test('budgets, goals, trips and purchases are restated, and switching back restores every row exactly', async () => {
  const { owner } = await backend.couple();
  const pets = category();
  const blue = await owner.save(card(owner));
  await owner.save(
    pets,
    budget(pets),
    trip({ budget: '1000001', cash_rate: { currency: 'JPY', from: '55000', to: '500000' } }),
  );
  await owner.save(...purchase(owner, blue, 3, { amount: '100000' }));
  const before = await ledgerRows(owner);

  await switchTo(owner, 'EUR');
  expect(await owner.rows('budget')).toMatchObject([{ amount: '206.90', home_currency: 'EUR' }]);
  expect(await owner.rows('card')).toMatchObject([{ goal: '344.83', updated_at: blue.row.updated_at }]);
  expect(await owner.rows('trip')).toMatchObject([{ budget: '689.66' }]);
  expect((await owner.rows('transaction')).map((row) => row.home_amount)).toEqual(['22.99', '22.99', '22.99']);
  await switchTo(owner, 'JPY');
  await switchTo(owner, 'KRW');
  expect(await ledgerRows(owner)).toEqual(before);
});

test.each(['KRW', undefined])('a write queued with home currency %p is restated on arrival', async (home_currency) => {
  const { owner, partner } = await backend.couple();
  const queued = entry(partner, { home_currency, home_amount: '12000', updated_at: now(-1) });
  await switchTo(owner, 'JPY');
  expect((await partner.save(queued)).row).toMatchObject({
    amount: '12000',
    home_currency: 'JPY',
    home_amount: '1324',
  });
});

test('entries that arrive during the change all end in the new currency', async () => {
  const { owner, partner } = await backend.couple();
  const write = () => partner.save(entry(partner, { home_currency: 'KRW' }));
  await Promise.all([write(), write(), switchTo(owner, 'JPY'), write(), write()]);
  expect(await total(owner)).toBe(4 * 1324);
});

test('without the rates it needs, the change is refused and nothing changes', async () => {
  const { owner } = await backend.couple();
  await owner.save(entry(owner), card(owner));
  const { next_since } = await owner.pull();
  const edit = { name: 'Bangkok', home_currency: 'THB' };
  expect(await owner.outcome('PATCH', '/households/current', edit)).toBe('422 rates_missing');
  expect((await owner.pull(next_since)).changes).toEqual([]);
});
