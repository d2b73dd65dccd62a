import fc from 'fast-check';
import { addDays, addMonths, inRange, LATEST_START_DAY, monthRange, periodOf, periodRange, yearRange } from '..';
import { anyDay } from '../testing/arbitraries';

test('a month that starts on the 25th is named after the month of its first day', () => {
  expect(periodRange('2025-01', 25)).toEqual({ from: '2025-01-25', to: '2025-02-24' });
  expect(yearRange(2025, 25)).toEqual({ from: '2025-01-25', to: '2026-01-24' });
  expect(['2025-01-24', '2025-01-25'].map((day) => periodOf(day, 25))).toEqual(['2024-12', '2025-01']);
});

test('months that start on the 1st are calendar months', () => {
  expect(periodRange('2028-02', 1)).toEqual(monthRange('2028-02'));
  expect(yearRange(2028, 1)).toEqual({ from: '2028-01-01', to: '2028-12-31' });
});

test('every day lies in its own month, and the next month starts the day after that ends', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: 1, max: LATEST_START_DAY }), (day, startDay) => {
      const month = periodOf(day, startDay);
      const range = periodRange(month, startDay);
      expect(inRange(day, range)).toBe(true);
      expect(periodRange(addMonths(month, 1), startDay).from).toBe(addDays(range.to, 1));
    }),
  );
});
