import { RatesService } from '../rates/rates.service';
import { card, entry, now, purchase } from '../testing/rows';
import { SPEC_RATES, useBackend } from '../testing/test-backend';

const backend = useBackend();
const withRate = (currency, rate) => ({ ...SPEC_RATES, rates: { KRW: 1450, [currency]: rate } });

// Real rates replace the starter table, so each test can bring a currency that has had none.
beforeAll(() => backend.loadRates(withRate('USD', 1.25)));

test('an entry sent as pending is priced on arrival when a rate is known, however old the entry', async () => {
  const { owner } = await backend.couple();
  const { row } = await owner.save(entry(owner, { amount: '10', currency: 'USD', occurred_on: '2019-05-05' }));
  expect(row).toMatchObject({ home_amount: '11600', rate: { as_of: SPEC_RATES.asOf } });
});

test('loading rates fills every household, a purchase as a whole, and leaves updated_at alone', async () => {
  const { owner } = await backend.couple();
  const { partner } = await backend.couple();
  const pending = await owner.save(entry(owner, { amount: '1000', currency: 'JPY' }));
  expect(pending.row).toMatchObject({ home_amount: null, rate_to_home: null });
  await partner.save(...purchase(partner, await partner.save(card(partner)), 3, { amount: '100000', currency: 'JPY' }));
  const { next_since } = await owner.pull();

  await backend.loadRates(SPEC_RATES);
  expect(await owner.rows('transaction', next_since)).toMatchObject([
    { home_amount: '9063', rate_to_home: '9.06250000', updated_at: pending.row.updated_at },
  ]);
  expect((await partner.rows('transaction')).map((row) => row.home_amount)).toEqual(['302084', '302083', '302083']);

  await backend.loadRates(withRate('JPY', 100));
  const { row } = await owner.edit(pending, { note: 'written offline, still pending', updated_at: now() });
  expect(row.home_amount).toBe('9063');
});

test('rates that are loaded while a pending entry is being written still fill it', async () => {
  const { owner } = await backend.couple();
  const rates = backend.app.get(RatesService);
  const outdated = await rates.book();
  await backend.loadRates(withRate('GBP', 0.5));
  jest.spyOn(rates, 'book').mockResolvedValueOnce(outdated);
  await owner.save(entry(owner, { amount: '1', currency: 'GBP' }));
  expect(await owner.rows('transaction')).toMatchObject([{ home_amount: '2900' }]);
});

test('a backend that stopped between loading rates and filling fills at its next start', async () => {
  const { owner } = await backend.couple();
  await owner.save(entry(owner, { amount: '100', currency: 'THB' }));
  await backend.query(`update rate_days set rates = rates || '{"THB": 40}'`);
  await backend.close();
  await backend.open();
  expect(await owner.rows('transaction')).toMatchObject([{ home_amount: '3625' }]);
});
