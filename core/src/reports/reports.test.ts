import fc from 'fast-check';
import { budgetRow, inRange, isLive, netWorthOver, periodRange, snapshotRow, tallyOf, yearRange } from '..';
import { anyDay, anyPurchase, rowsOf } from '../testing/arbitraries';
import { account, category, entry, NO_RATES, trip } from '../testing/rows';
import {
  budgetRecord,
  budgetVerdict,
  differenceOf,
  largestMoves,
  merchantTotals,
  planReport,
  reportOf,
  savedPercent,
  spansFor,
  worthDays,
  worthGrowth,
  worthMonths,
} from '.';

const TODAY = '2027-03-20';
const CALENDAR = { today: TODAY, startDay: 1, firstEntry: '2020-01-01' };
const total = (amount) => ({ amount, pending: 0 });

/** Each entry is dated by its span, as the store dates a tally. */
function report(entries, range, calendar = {}) {
  const plan = planReport(range, { ...CALENDAR, ...calendar });
  const spans = spansFor(plan);
  const tallies = entries.filter(isLive).flatMap((row) => {
    const holding = spans.filter((span) => inRange(row.occurred_on, span));
    return holding.map(({ from }) => ({ ...tallyOf(row), day: from }));
  });
  return reportOf(plan, tallies, 'KRW');
}

function plainSpending(entries, range, keeps = (_entry) => true) {
  const sum = { amount: 0n, pending: 0 };
  for (const row of entries) {
    const back = row.type === 'income' && (row.refund || row.trip_id);
    if (row.deleted_at || !inRange(row.occurred_on, range) || !keeps(row)) continue;
    if (row.type !== 'expense' && !back) continue;
    if (row.home_amount === null) sum.pending += 1;
    else sum.amount += BigInt(row.home_amount) * (back ? -1n : 1n);
  }
  return sum;
}

const anyDated = fc
  .tuple(anyPurchase, anyDay('2025-11-01', 520))
  .map(([{ whole, months }, occurred_on]) => ({ months, whole: { ...whole, occurred_on } }));
const anyLedger = fc.array(anyDated, { maxLength: 40 }).map(rowsOf);
const anyStartDay = fc.integer({ min: 1, max: 28 });
const anyRange = fc.tuple(anyDay('2025-11-01', 520), anyDay('2025-11-01', 520)).map((days) => days.sort());

test('any range agrees with plain sums, in its parts, its bars and its comparisons', () => {
  fc.assert(
    fc.property(anyLedger, anyStartDay, anyRange, (entries, startDay, [from, to]) => {
      const range = { from, to };
      const { figures, points, comparisons } = report(entries, range, { startDay });
      const plain = (keeps?) => plainSpending(entries, range, keeps);
      expect(figures.expense).toEqual(plain());
      expect(figures.travel).toEqual(plain((row) => row.trip_id));
      expect(figures.everyday).toEqual(plain((row) => !row.trip_id));
      expect(figures.fixed).toEqual(plain((row) => row.installment_id));
      expect(figures.variable).toEqual(plain((row) => !row.installment_id));
      for (const [id, sum] of figures.byCategory) expect(sum).toEqual(plain((row) => row.category_id === id));
      for (const [id, sum] of figures.byMember) expect(sum).toEqual(plain((row) => row.member_id === id));
      for (const point of points) expect(point.figures.expense).toEqual(plainSpending(entries, point));
      for (const { now, then, current, earlier } of comparisons) {
        expect(now.expense).toEqual(plainSpending(entries, current));
        expect(then.expense).toEqual(plainSpending(entries, earlier));
      }
    }),
  );
});

test('twelve months add up to their year, whatever day they start on', () => {
  fc.assert(
    fc.property(anyLedger, anyStartDay, (entries, startDay) => {
      const year = report(entries, yearRange(2026, startDay), { startDay });
      const months = year.points.map(({ month }) => report(entries, periodRange(month, startDay), { startDay }));
      expect(months).toHaveLength(12);
      for (const part of ['expense', 'income', 'net']) {
        expect(months.map(({ figures }) => figures[part])).toEqual(year.points.map(({ figures }) => figures[part]));
        expect(months.reduce((sum, { figures }) => sum + figures[part].amount, 0n)).toBe(year.figures[part].amount);
      }
    }),
    { numRuns: 25 },
  );
});

const earlierOf = (range, calendar = {}) =>
  planReport(range, { ...CALENDAR, ...calendar }).baselines.map(({ earlier }) => `${earlier.from} ${earlier.to}`);

test.each([
  ['a past month, whole', periodRange('2027-02', 1), {}, ['2027-01-01 2027-01-31', '2026-02-01 2026-02-28']],
  ['a running month, to today', periodRange('2027-03', 1), {}, ['2027-02-01 2027-02-20', '2026-03-01 2026-03-20']],
  ['a payday month', periodRange('2027-02', 25), { startDay: 25 }, ['2027-01-25 2027-02-20', '2026-02-25 2026-03-20']],
  ['a running year, once', yearRange(2027, 1), {}, ['2026-01-01 2026-03-20']],
  ['ten days', { from: '2027-03-01', to: '2027-03-10' }, {}, ['2027-02-19 2027-02-28', '2026-03-01 2026-03-10']],
  ['two years', periodRange('2025-01', 1, '2026-12'), {}, ['2023-01-01 2024-12-31']],
  ['no future month', periodRange('2027-04', 1), {}, []],
  ['no year that was recorded only in part', yearRange(2026, 1), { firstEntry: '2025-11-03' }, []],
])('compares %s', (_, range, calendar, earlier) => expect(earlierOf(range, calendar)).toEqual(earlier));

test('a month is charted by day, three years by month and ten by year', () => {
  const ranges = [
    periodRange('2027-02', 1),
    periodRange('2024-01', 1, '2026-12'),
    periodRange('2017-04', 1, '2027-03'),
  ];
  const plans = ranges.map((range) => planReport(range, CALENDAR));
  expect(plans.map(({ step, slots }) => `${slots.length} ${step}`)).toEqual(['28 day', '36 month', '11 year']);
});

test('an entry that waits to be restated is left out and counted', () => {
  const entries = [entry(), entry({ home_currency: 'JPY' })];
  expect(report(entries, yearRange(2027, 1)).figures.expense).toEqual({ amount: 12000n, pending: 1 });
});

test('a difference has a percentage only of something above zero', () => {
  expect(differenceOf(total(150n), total(200n))).toMatchObject({ amount: -50n, percent: -25 });
  expect(differenceOf(total(150n), total(-200n))).toMatchObject({ amount: 350n, percent: null });
  expect(differenceOf(total(150n), undefined)).toMatchObject({ amount: 150n, percent: null });
  expect(savedPercent({ income: total(300n), expense: total(100n), net: total(200n) })).toBe(66);
});

test('spellings of a merchant count as one, less its refunds', () => {
  const entries = [
    entry({ merchant: 'Mill Cafe', amount: '9000' }),
    entry({ merchant: 'MILLCAFE', amount: '2000', type: 'income', refund: true }),
    entry({ merchant: 'Harbor Mart', amount: '8000' }),
    entry({ merchant: 'Employer', type: 'income' }),
  ];
  expect(merchantTotals(entries.map(tallyOf), 'KRW')).toEqual([
    { name: 'Harbor Mart', total: total(8000n), count: 1 },
    { name: 'Mill Cafe', total: total(7000n), count: 2 },
  ]);
});

describe('a review', () => {
  const food = category({});
  const cafe = category({});
  const spend = ({ id }, occurred_on, amount) => entry({ category_id: id, occurred_on, amount });
  const entries = [
    spend(food, '2027-01-05', '100000'),
    spend(cafe, '2027-01-05', '30000'),
    spend(food, '2027-02-05', '125000'),
  ];

  test('finds the largest rise, and a fall to nothing', () => {
    expect(largestMoves(report(entries, periodRange('2027-02', 1)).comparisons[0])).toEqual({
      rise: { category_id: food.id, amount: 25000n },
      fall: { category_id: cafe.id, amount: -30000n },
    });
  });

  test('holds a budget that is spent to the last won, and passes over a trip outside budgets', () => {
    const budgets = [budgetRow(food, '2027-01', '100000', 'KRW'), budgetRow(cafe, '2027-01', '30000', 'KRW')];
    const outside = trip({ outside_budgets: true });
    const tallies = [...entries, { ...spend(cafe, '2027-02-06', '99000'), trip_id: outside.id }].map(tallyOf);
    const trips = new Map([[outside.id, outside]]);
    const sources = { categories: [food, cafe], budgets, trips, home: 'KRW', today: TODAY, startDay: 1 };
    expect(budgetVerdict(budgetRecord(['2027-01', '2027-02'], tallies, sources))).toEqual({
      kept: [cafe.id],
      broken: [{ category_id: food.id, months: 1, over: 25000n }],
    });
  });
});

describe('net worth', () => {
  test('runs from the month before, or from the first balance, to this month at the latest', () => {
    const ends = (range, first, startDay = 1) => {
      const months = worthMonths(range, first, TODAY, startDay);
      return [months[0], months.at(-1)];
    };
    expect(ends(yearRange(2026, 1), '2020-01-01')).toEqual(['2025-12', '2026-12']);
    expect(ends(yearRange(2026, 25), '2026-06-10', 25)).toEqual(['2026-06', '2026-12']);
    expect(ends(yearRange(2027, 1), '2020-01-01')).toEqual(['2026-12', '2027-03']);
    expect(worthMonths(yearRange(2025, 1), '2026-06-10', TODAY, 1)).toEqual([]);
    expect(worthDays(['2026-12', '2027-01', '2027-02', '2027-03'], TODAY)).toEqual({ from: '2027-01-01', to: TODAY });
  });

  test('splits its change into saving and the rest, and a first balance is neither', () => {
    const bank = account({});
    const flat = account({});
    const snapshots = [
      snapshotRow(bank, '2026-12-31', '1000000'),
      snapshotRow(bank, '2027-02-10', '1700000'),
      snapshotRow(flat, '2027-01-15', '800000000'),
    ];
    const assets = { accounts: [bank, flat], snapshots, home: 'KRW', rates: NO_RATES };
    const line = netWorthOver(['2026-12', '2027-01', '2027-02'], TODAY, assets);
    expect(worthGrowth(line, 500000n)).toEqual({
      change: 700000n,
      saved: 500000n,
      other: 200000n,
      newlyRecorded: 800000000n,
    });
  });
});
