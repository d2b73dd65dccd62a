import fc from 'fast-check';
import { budgetRow, checkedAgainstStatement, flowOf, restate, restateLimits, settleLimits } from '..';
import { anyEntries } from '../testing/arbitraries';
import { book, card, category, entriesIn, entry, NO_RATES, SPEC_RATES, trip } from '../testing/rows';

const asItems = (entries) => entries.map((row) => ({ entity: 'transaction', row }));
const into = (home, items, rates = SPEC_RATES) => restate(items, { home, rates, today: '2027-03-20' });
const expense = (items, home) => flowOf(entriesIn(items), home).expense.amount;
const EARLIER = { last_cycle: '2026-12', billing_day: 5, goal: '111111', goal_is_limit: false };
const byId = (items) => new Map(items.map(({ row }) => [row.id, row]));

test('₩12,000 plus ¥1,000 is ₩21,063, then ¥2,324, then ₩21,063 again', () => {
  const won = asItems([entry(), entry({ amount: '1000', currency: 'JPY' })]);
  const yen = into('JPY', won);
  expect([expense(won, 'KRW'), expense(yen, 'JPY'), expense(into('KRW', yen), 'KRW')]).toEqual([21063n, 2324n, 21063n]);
});

test('an entry takes its own day’s rate, and a limit today’s', () => {
  const rates = book({ '2027-01-04': { KRW: 1000 }, '2027-03-19': { KRW: 2000 } });
  const items = [{ entity: 'card', row: card() }, ...asItems([entry({ occurred_on: '2027-01-10' })])];
  expect(into('EUR', items, rates)).toMatchObject([{ row: { goal: '250.00' } }, { row: { home_amount: '12.00' } }]);
});

test('without the rates it needs, the change is refused', () => {
  expect(() => into('JPY', asItems([entry()]), NO_RATES)).toThrow('rates_missing');
});

test('switching back restores every figure exactly, by any route', () => {
  const fixed = [
    { entity: 'card', row: card({ goal: '333333', earlier_terms: [EARLIER] }) },
    { entity: 'budget', row: budgetRow(category(), '2027-03', '1', 'KRW') },
    { entity: 'trip', row: trip({ budget: '777777', cash_rate: { currency: 'JPY', from: '55000', to: '500000' } }) },
    ...asItems([checkedAgainstStatement(entry({ amount: '10000', currency: 'JPY' }), '92400')]),
  ];
  const anyRoute = fc.constantFrom(['JPY'], ['EUR'], ['JPY', 'EUR'], ['EUR', 'JPY', 'EUR']);
  fc.assert(
    fc.property(anyEntries, anyRoute, (entries, route) => {
      const items = [...fixed, ...asItems(entries.filter((row) => !row.deleted_at))];
      const restored = [...route, 'KRW'].reduce((current, home) => into(home, current), items);
      expect(byId(restored)).toEqual(byId(items));
    }),
  );
});

describe('a trip whose budget is edited while its own currency is the home currency', () => {
  const to = (home) => ({ home, rates: SPEC_RATES, today: '2027-03-20' });
  const cash_rate = { currency: 'JPY', from: '55000', to: '500000' };
  const inYen = restateLimits({ entity: 'trip', row: trip({ budget: '777777', cash_rate }) }, to('JPY'));
  const edited = settleLimits(
    { ...inYen, row: { ...inYen.row, budget: '100001', as_set: null } },
    inYen.row,
    to('JPY'),
  );
  const through = (...homes) => homes.reduce((item, home) => restateLimits(item, to(home)), edited).row;

  test('has its cash rate again after switching back', () => {
    expect(edited.row).toMatchObject({ budget: '100001', cash_rate: null });
    expect(through('KRW')).toMatchObject({ budget: '906259', cash_rate });
  });

  test('restores each figure exactly in the currency that it was set in', () => {
    expect(through('EUR', 'KRW').cash_rate).toEqual(cash_rate);
    expect(through('KRW', 'EUR', 'JPY').budget).toBe('100001');
  });
});
