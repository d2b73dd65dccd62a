import fc from 'fast-check';
import {
  addDays,
  addMonths,
  daysBetween,
  editStamp,
  isDay,
  isTimestamp,
  latestEntryDay,
  monthsBetween,
  monthsLater,
} from '..';
import { anyDay } from '../testing/arbitraries';

test.each(['2027-02-29', '2027-13-01', '2027-04-31', '2027-3-1', '2027-03-01T00:00:00Z', '', null, 20270301])(
  '%p is not a day',
  (value) => expect(isDay(value)).toBe(false),
);

test('a leap day is a day', () => expect(isDay('2028-02-29')).toBe(true));

test('months clamp from the original day', () => {
  expect([0, 1, 2].map((count) => monthsLater('2028-01-30', count))).toEqual([
    '2028-01-30',
    '2028-02-29',
    '2028-03-30',
  ]);
});

test('a typed date may be a year ahead', () => expect(latestEntryDay('2028-02-29')).toBe('2029-02-28'));

test('counting days and months undoes adding them', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: -900, max: 900 }), (day, count) => {
      expect(isDay(addDays(day, count))).toBe(true);
      expect(daysBetween(day, addDays(day, count))).toBe(count);
      expect(monthsBetween(day.slice(0, 7), addMonths(day.slice(0, 7), count))).toBe(count);
    }),
  );
});

test('a timestamp needs a real date and a zone', () => {
  expect(['2027-03-01T07:40:00+09:00', '2027-03-01T07:40Z'].map(isTimestamp)).toEqual([true, true]);
  expect(['2027-02-30T00:00:00Z', '2027-03-01T07:40:00', '2027-03-01'].some(isTimestamp)).toBe(false);
});

test('an edit is stamped after the version that it edits, even by a slow clock', () => {
  const version = '2027-03-20T09:00:00.000Z';
  expect(editStamp(Date.parse('2026-03-20T09:00:00Z'), version)).toBe('2027-03-20T09:00:00.001Z');
  expect(editStamp(Date.parse('2027-03-20T10:00:00Z'), version, undefined)).toBe('2027-03-20T10:00:00.000Z');
});
