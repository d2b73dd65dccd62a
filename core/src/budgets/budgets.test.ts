import {
  budgetedOnly,
  countsInBudgets,
  matcherFor,
  budgetKeptAfter,
  budgetRow,
  budgetsIn,
  budgetSummary,
  laterBudgets,
  monthSummary,
} from '..';
import { TRIP } from '../testing/arbitraries';
import { category, entry, trip } from '../testing/rows';

const food = category();
const cafe = category();
const set = (month, amount) => budgetRow(food, month, amount, 'KRW');

function summary(entries) {
  const { byCategory } = monthSummary(entries, '2027-03', 'KRW');
  const budgets = [set('2027-03', '300000')];
  return budgetSummary('2027-03', '2027-03-20', { categories: [food, cafe], budgets, byCategory, home: 'KRW' });
}

test('a trip that stays out of budgets counts in none, and the budget’s entries leave it out too', () => {
  const trips = new Map([trip({ outside_budgets: true }), trip()].map((row) => [row.id, row]));
  const spent = [...trips.keys(), null].map((trip_id) => entry({ amount: '1000', category_id: food.id, trip_id }));
  const counted = spent.filter((row) => countsInBudgets(row, trips));
  expect(summary(counted).allowance.remaining).toBe(298000n);
  expect(spent.filter(matcherFor(budgetedOnly(spent, trips)))).toEqual(spent.slice(1));
});

test('300,000 with 320,000 spent leaves −20,000, and trip expenses count', () => {
  const spent = [{ amount: '300000' }, { amount: '20000', trip_id: TRIP }];
  const { lines } = summary(spent.map((fields) => entry({ ...fields, category_id: food.id })));
  expect(lines.map(({ allowance }) => allowance)).toMatchObject([
    { remaining: -20000n, perDay: null, progress: { state: 'over' } },
    null,
  ]);
});

test('the total covers budgeted categories only, and allows a sum for each day left', () => {
  const entries = [entry({ amount: '240000', category_id: food.id }), entry({ category_id: cafe.id }), entry()];
  expect(summary(entries)).toMatchObject({
    allowance: { remaining: 60000n, daysLeft: 12, perDay: 5000n, progress: { state: 'near' } },
    elsewhere: { amount: 24000n },
    uncategorized: { amount: 12000n },
  });
});

test('a budget carries on until it is changed or cleared, and earlier months keep theirs', () => {
  const budgets = [set('2027-06', null), set('2027-02', '100'), set('2027-04', '200')];
  const months = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05', '2027-06', '2028-01'];
  expect(months.map((month) => budgetsIn(budgets, month, 'KRW').get(food.id) ?? null)).toEqual([
    null,
    100n,
    100n,
    200n,
    200n,
    null,
    null,
  ]);
});

test("setting a budget meets every later month's own, and clearing only those with an amount", () => {
  const budgets = [
    set('2027-03', null),
    set('2027-02', '200'),
    set('2027-01', '100'),
    budgetRow(cafe, '2027-02', '5', 'KRW'),
  ];
  const monthsMet = (amount) => laterBudgets(budgets, food, '2027-01', amount).map(({ month }) => month);
  expect(monthsMet('150')).toEqual(['2027-02-01', '2027-03-01']);
  expect(monthsMet(null)).toEqual(['2027-02-01']);
});

describe('an archived category', () => {
  const archived = { ...food, archived: true };
  const limitsAfterJanuary = (before) => {
    const budgets = [...before, set('2027-01', '400'), ...budgetKeptAfter(before, archived, '2027-01', 'KRW')];
    return ['2027-01', '2027-02', '2027-03'].map((month) => budgetsIn(budgets, month, 'KRW').get(food.id));
  };

  test('given a budget in a past month has it there alone', () => {
    expect(limitsAfterJanuary([])).toEqual([400n, undefined, undefined]);
    expect(limitsAfterJanuary([set('2026-11', '100'), set('2027-03', null)])).toEqual([400n, 100n, undefined]);
  });

  test('adds nothing to Budget left with a budget that was never ended', () => {
    const sources = { categories: [archived], budgets: [set('2027-01', '400')], byCategory: new Map(), home: 'KRW' };
    expect(budgetSummary('2027-01', '2027-03-20', sources).allowance.limit).toBe(400n);
    expect(budgetSummary('2027-03', '2027-03-20', sources).allowance).toBeNull();
  });
});
