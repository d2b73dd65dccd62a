import {
  budgetRow,
  budgetSummary,
  cardSpend,
  cycleOn,
  fillPending,
  isApproximate,
  kindOf,
  monthSummary,
  RateBook,
  refundedPart,
  refundFields,
  tripSummary,
  withImpliedRefund,
  withoutTrip,
  withRate,
} from '..';
import { book, card, category, entry, PARTNER, trip } from '../testing/rows';

const TODAY = '2027-03-20';
const shopping = category({ translation_key: 'shopping' });
const visa = card();
const coat = entry({ amount: '89000', category_id: shopping.id, card_id: visa.id, member_id: PARTNER });

function refundOf(purchase, fields = {}, circumstances = {}) {
  const start = {
    ...refundFields(purchase, { today: TODAY, earlier: [], trip: undefined, ...circumstances }),
    ...fields,
  };
  return withRate(entry(start), start.rate);
}

test('₩89,000 of Shopping on a card, then ₩30,000 back, is ₩59,000 everywhere and no income', () => {
  const entries = [coat, refundOf(coat, { amount: '30000' })];
  const { expense, everyday, income, net, byCategory, byMember } = monthSummary(entries, '2027-03', 'KRW');
  const cycle = cardSpend(visa, cycleOn(TODAY, visa), entries, 'KRW').spent;
  for (const total of [expense, everyday, byCategory.get(shopping.id), byMember.get(PARTNER), cycle]) {
    expect(total).toEqual({ amount: 59000n, pending: 0 });
  }
  expect([income.amount, net.amount]).toEqual([0n, -59000n]);
});

test("refunded in the next month, that month's Shopping is −₩30,000 and its bar is empty", () => {
  const entries = [coat, refundOf(coat, { amount: '30000', occurred_on: '2027-04-02' })];
  const { byCategory } = monthSummary(entries, '2027-04', 'KRW');
  const budgets = [budgetRow(shopping, '2027-03', '100000', 'KRW')];
  const { lines } = budgetSummary('2027-04', '2027-04-02', {
    categories: [shopping],
    budgets,
    byCategory,
    home: 'KRW',
  });
  expect(lines).toMatchObject([
    { spent: { amount: -30000n }, allowance: { remaining: 130000n, progress: { fill: 0 } } },
  ]);
  expect(monthSummary(entries, '2027-03', 'KRW').expense.amount).toBe(89000n);
});

test('Home and the trip give one total for a trip with income stored on it', () => {
  const tokyo = trip();
  const place = { trip_id: tokyo.id, trip_segment: 'on_trip' };
  const entries = [entry({ ...place, amount: '50000' }), entry({ ...place, amount: '8000', type: 'income' })];
  const { travel, income } = monthSummary(entries, '2027-03', 'KRW');
  expect([travel.amount, income.amount]).toEqual([42000n, 0n]);
  expect(tripSummary(tokyo, entries, TODAY, 'KRW').total).toEqual(travel);
});

test.each([
  ['income', 'refund', false, 'refund'],
  ['income', 'salary', false, 'income'],
  ['income', 'shopping', true, 'refund'],
  ['expense', 'shopping', true, 'expense'],
])('%s in %s with the flag %p is of the kind %s', (type, translation_key, refund, kind) => {
  const settled = withImpliedRefund(entry({ type, refund, refund_of: coat.id }), { translation_key });
  expect(kindOf(settled)).toBe(kind);
  expect(settled).toMatchObject({ refund: kind === 'refund', refund_of: kind === 'refund' ? coat.id : null });
});

test('off its trip a refund stays one, and a salary is income again', () => {
  const onTrip = entry({ type: 'income', trip_id: trip().id, trip_segment: 'on_trip' });
  const income = (translation_key) => category({ kind: 'income', translation_key });
  const kinds = [shopping, undefined, income('refund'), income('salary')].map((one) =>
    kindOf(withoutTrip(onTrip, one)),
  );
  expect(kinds).toEqual(['refund', 'refund', 'refund', 'income']);
});

test("a refund of a foreign purchase starts at the purchase's rate, whatever today's is", () => {
  const bag = entry({ amount: '20000', currency: 'JPY' }, book({ '2027-03-01': { KRW: 1500, JPY: 150 } }));
  expect(refundOf(bag)).toMatchObject({ amount: '20000', home_amount: '200000', refund_of: bag.id });
});

test('a refund starts at what earlier ones have left, in whatever currency they came', () => {
  const bag = entry({ amount: '20000', currency: 'JPY' });
  const earlier = [refundOf(bag, { amount: '5000' }), refundOf(bag, { amount: '9063', currency: 'KRW' })];
  expect(refundedPart(bag, earlier)).toBe(6000n);
  expect(refundOf(bag, {}, { earlier }).amount).toBe('14000');
  expect(refundFields(coat, { today: TODAY, earlier: [refundOf(coat, { amount: '90000' })] }).amount).toBe('0');
});

test('a refund stays in its segment until the trip closes', () => {
  const tokyo = trip();
  const hotel = entry({ trip_id: tokyo.id, trip_segment: 'lodging' });
  const segmentOn = (today) => refundFields(hotel, { today, earlier: [], trip: tokyo }).trip_segment;
  expect(['2027-03-22', '2027-03-23'].map(segmentOn)).toEqual(['lodging', 'statement']);
});

test.each([
  ['the starter table', { from: '185', to: '1745', as_of: '2026-05-28', source: 'starter' }],
  ['no rate', null],
])("a purchase priced from %s and its later refund both get the rate of the purchase's day", (_, rate) => {
  const purchase = withRate(entry({ amount: '1000', currency: 'JPY', occurred_on: '2027-03-01' }), rate);
  const real = new RateBook([
    { base: 'EUR', asOf: '2027-03-01', rates: { KRW: 1450, JPY: 160 } },
    { base: 'EUR', asOf: TODAY, rates: { KRW: 1600, JPY: 160 } },
  ]);
  const filled = fillPending([purchase, refundOf(purchase)], real);
  expect(filled.map(({ home_amount }) => home_amount)).toEqual(['9063', '9063']);
  expect(filled.some(isApproximate)).toBe(false);
});
