import { RatesService } from '../rates/rates.service';
import { entry, now, typedRate } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { SystemLedgers } from '../ledger/system-ledgers';
import { Database } from '../database/database';

const backend = useBackend();
const table = (asOf, rates) => ({ base: 'EUR', asOf, rates });
const yen = (user, fields) => entry(user, { amount: '1000', currency: 'JPY', occurred_on: '2026-12-10', ...fields });
const pricesOf = async (user) =>
  Object.fromEntries((await user.rows('transaction')).map((row) => [row.note, [row.home_amount, row.rate?.source]]));

/** Stores a row as it is, the way an earlier release left it. */
const store = (householdId, item) =>
  backend.app
    .get(Database)
    .transaction((tx) => backend.app.get(SystemLedgers).write(tx, householdId, async (ledger) => ledger.put(item)));

test('real rates replace starter prices that they are closer to, and no other price', async () => {
  const { owner, household } = await backend.couple();
  const recent = await owner.save(yen(owner, { note: 'recent' }));
  await owner.save(yen(owner, { note: 'in May', occurred_on: '2026-05-29' }));
  await owner.save(yen(owner, { note: 'by hand', home_amount: '9500' }));
  const { row } = await owner.save(yen(owner, { note: 'first release' }));
  await store(household.id, { entity: 'transaction', row: { ...row, rate: { ...row.rate, source: 'table' } } });
  await owner.save(typedRate({ currency: 'JPY', from: '100', to: '930', as_of: '2026-12-20' }));
  await owner.save(yen(owner, { note: 'typed', occurred_on: '2026-12-21' }));
  expect((await pricesOf(owner)).recent).toEqual(['9425', 'starter']);

  await backend.loadRates(table('2026-12-09', { KRW: 1450, JPY: 160 }));
  const replaced = {
    recent: ['9063', 'table'],
    'first release': ['9063', 'table'],
    'in May': ['9425', 'starter'],
    'by hand': ['9500', 'manual'],
    typed: ['9300', 'typed'],
  };
  expect(await pricesOf(owner)).toEqual(replaced);
  expect(await owner.rows('transaction')).toContainEqual(
    expect.objectContaining({ id: recent.row.id, updated_at: recent.row.updated_at }),
  );

  await backend.loadRates(table('2026-12-10', { KRW: 1450, JPY: 100 }));
  expect(await pricesOf(owner)).toEqual(replaced);
  expect((await backend.app.get(RatesService).latest()).starter).toBeUndefined();
});

test('a typed rate fills what its own household has pending, and prices nothing in another', async () => {
  await backend.loadRates(table('2026-12-09', { KRW: 1450 }));
  const { owner, partner } = await backend.couple();
  const { owner: neighbour } = await backend.couple();
  const francs = (user) => entry(user, { amount: '10', currency: 'CHF', note: 'fondue' });
  await owner.save(francs(owner));
  await partner.save(typedRate({ updated_at: now() }));
  await neighbour.save(francs(neighbour));
  expect(await pricesOf(owner)).toEqual({ fondue: ['17000', 'typed'] });
  expect(await pricesOf(neighbour)).toEqual({ fondue: [null, undefined] });
});
