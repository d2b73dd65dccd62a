import fc from 'fast-check';
import {
  calendarDays,
  daysOf,
  isLive,
  monthSummary,
  newRow,
  periodRange,
  sumOf,
  toLocalDate,
  tripBands,
  weeksOf,
} from '..';
import { anyEntries } from '../testing/arbitraries';
import { entry } from '../testing/rows';

const startDays = fc.integer({ min: 1, max: 28 });

test('the days add up to their month, whichever day it starts on', () => {
  fc.assert(
    fc.property(anyEntries, startDays, (all, startDay) => {
      const sources = { entries: all.filter(isLive), home: 'KRW', recordedSince: undefined };
      const days = calendarDays(periodRange('2027-03', startDay), '2027-03-20', sources);
      const month = monthSummary(all, '2027-03', 'KRW', startDay);
      expect(sumOf(days, (day) => day.expense.amount)).toBe(month.expense.amount);
      expect(sumOf(days, (day) => day.income.amount)).toBe(month.income.amount);
    }),
  );
});

test('a day has no spending once it is over, if the ledger had begun and nothing was bought', () => {
  const entries = [
    entry({ occurred_on: '2027-03-02' }),
    entry({ occurred_on: '2027-03-03', type: 'income', refund: true }),
    entry({ occurred_on: '2027-03-04', currency: 'JPY', home_amount: null }),
  ];
  const days = calendarDays(periodRange('2027-03', 1), '2027-03-06', {
    entries,
    home: 'KRW',
    recordedSince: '2027-03-02',
  });
  expect(days.filter((day) => day.noSpending).map(({ day }) => day)).toEqual(['2027-03-03', '2027-03-05']);
});

test('weeks start on the first weekday, and none is empty', () => {
  fc.assert(
    fc.property(startDays, fc.integer({ min: 0, max: 6 }), (startDay, firstWeekday) => {
      const range = periodRange('2027-02', startDay);
      const weeks = weeksOf(range, firstWeekday);
      expect(weeks.every(({ from }) => toLocalDate(from).getDay() === firstWeekday)).toBe(true);
      expect(daysOf(weeks[0])).toContain(range.from);
      expect(daysOf(weeks.at(-1))).toContain(range.to);
    }),
  );
});

test('trips are cut to the week, and only those that overlap take another lane', () => {
  const trips = [
    ['2027-03-12', '2027-03-20'],
    ['2027-03-01', '2027-03-09'],
    ['2027-03-09', '2027-03-10'],
    ['2027-03-14', '2027-03-15'],
  ].map(([start_on, end_on]) => newRow('trip', { start_on, end_on }));
  expect(tripBands({ from: '2027-03-07', to: '2027-03-13' }, trips)).toMatchObject([
    { from: '2027-03-07', to: '2027-03-09', lane: 0 },
    { from: '2027-03-09', to: '2027-03-10', lane: 1 },
    { from: '2027-03-12', to: '2027-03-13', lane: 0 },
  ]);
});
