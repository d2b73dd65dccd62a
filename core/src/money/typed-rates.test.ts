import { fillPending, isOutdated, purchaseRows, RateBook, restate, typedRateRow } from '..';
import { CARD } from '../testing/arbitraries';
import { book, column, entriesIn, entry, HOUSEHOLD, NO_RATES, NOW } from '../testing/rows';

const STARTER = new RateBook([
  { base: 'EUR', asOf: '2026-05-28', rates: { KRW: 1745.84, JPY: 185.24 }, starter: true },
]);
const SPEC = { KRW: 1450, JPY: 160 };
const typed = (day, to = '930') =>
  typedRateRow({ id: HOUSEHOLD, home_currency: 'KRW' }, 'JPY', day, { from: '100', to });
const originOn = (rates, day) => {
  const { source, as_of } = rates.rateOn(day, 'JPY', 'KRW');
  return `${source} ${as_of}`;
};

describe('a typed rate', () => {
  test('serves the days on either side that it is closer to than a table', () => {
    const rates = STARTER.withTyped([typed('2027-03-20')]);
    expect(['2026-06-10', '2027-03-01', '2027-06-01'].map((day) => originOn(rates, day))).toEqual([
      'starter 2026-05-28',
      'typed 2027-03-20',
      'typed 2027-03-20',
    ]);
  });

  test('wins its own day, and gives way to a closer table and to one of the week before', () => {
    const rates = book({ '2027-03-15': SPEC, '2027-03-20': SPEC, '2027-03-22': SPEC }).withTyped([typed('2027-03-20')]);
    expect(['2027-03-19', '2027-03-20', '2027-03-23'].map((day) => originOn(rates, day))).toEqual([
      'table 2027-03-15',
      'typed 2027-03-20',
      'table 2027-03-22',
    ]);
  });

  test('counts for nothing once it is removed', () => {
    expect(
      NO_RATES.withTyped([{ ...typed('2027-03-20'), deleted_at: NOW }]).rateOn('2027-03-20', 'JPY', 'KRW'),
    ).toBeNull();
  });

  test('is enough to change the home currency to the other of its pair', () => {
    const to = { home: 'JPY', rates: NO_RATES.withTyped([typed('2027-03-20', '1000')]), today: '2027-03-20' };
    expect(restate([{ entity: 'transaction', row: entry() }], to)).toMatchObject([{ row: { home_amount: '1200' } }]);
  });
});

test('a rate is outdated from 32 days away', () => {
  const rate = STARTER.rateOn('2026-06-28', 'JPY', 'KRW');
  expect(['2026-06-28', '2026-06-29'].map((today) => isOutdated(rate, today))).toEqual([false, true]);
});

describe('a starter price', () => {
  const provisional = entry({ amount: '100000', currency: 'JPY', card_id: CARD }, STARTER);

  test('is replaced by a closer real rate, a purchase as a whole', () => {
    const shares = entriesIn(purchaseRows(provisional, 3, NOW));
    expect(column(fillPending(shares, book({ '2027-03-19': SPEC })), 'home_amount')).toEqual([
      '302084',
      '302083',
      '302083',
    ]);
  });

  test('takes a later real rate when the earlier ones are further off than the starter table', () => {
    const rates = book({ '2025-01-10': SPEC, '2027-03-25': SPEC });
    expect(fillPending([provisional], rates)).toMatchObject([{ rate: { as_of: '2027-03-25' } }]);
  });

  test.each([
    ['a real rate is further off', book({ '2025-01-10': SPEC })],
    ['only a typed rate is closer', STARTER.withTyped([typed('2027-03-20')])],
  ])('stays when %s', (_, rates) => {
    expect(fillPending([provisional], rates)).toEqual([]);
  });

  test('does not come back with an earlier home currency once it has been replaced', () => {
    const into = (home, row, rates) =>
      restate([{ entity: 'transaction', row }], { home, rates, today: '2027-03-20' })[0].row;
    const real = book({ '2027-03-19': SPEC });
    const [inEuro] = fillPending([into('EUR', provisional, STARTER)], real);
    expect(into('KRW', inEuro, real).home_amount).toBe('906250');
  });
});
