import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date, 'YYYY-MM-DD'. It has no time zone, and two of them compare as strings. */
export type Day = string;
/** 'YYYY-MM'. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const DAY_MS = 86_400_000;

/** The date that a wall calendar shows at that moment, in the device's own zone. */
export const localDay = (moment: Date): Day => lightFormat(moment, 'yyyy-MM-dd');

/** Noon of that day in the device's zone, for libraries that take a Date. */
export const toLocalDate = (day: Day): Date => new Date(`${day}T12:00:00`);

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export const daysInMonth = (month: Month): number => getDaysInMonth(toLocalDate(`${month}-15`));

/** That day of the month, or the month's last day when it is shorter. */
export const clampedDay = (month: Month, day: number): Day =>
  `${month}-${String(day <= 28 ? day : Math.min(day, daysInMonth(month))).padStart(2, '0')}`;

export const firstDay = (month: Month): Day => `${month}-01`;

export const lastDay = (month: Month): Day => clampedDay(month, 31);

export const monthRange = (month: Month): DayRange => ({ from: firstDay(month), to: lastDay(month) });

export const inRange = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;

export const isDay = (value: unknown): value is Day =>
  typeof value === 'string' &&
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value) &&
  clampedDay(monthOf(value), dayOfMonth(value)) === value;

const monthNumber = (month: Month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function addMonths(month: Month, count: number): Month {
  const number = monthNumber(month) + count;
  return `${Math.floor(number / 12)}-${String((number % 12) + 1).padStart(2, '0')}`;
}

export const monthsBetween = (from: Month, to: Month): number => monthNumber(to) - monthNumber(from);

/** The same day of the month, `count` months on, clamped to that month's length. */
export const monthsLater = (day: Day, count: number): Day =>
  clampedDay(addMonths(monthOf(day), count), dayOfMonth(day));

// Days are counted in UTC, where none is skipped or shortened.
export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const daysOf = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const monthsOf = ({ from, to }: DayRange): Month[] =>
  Array.from({ length: monthsBetween(from, to) + 1 }, (_, index) => addMonths(from, index));

/** The furthest date that a member may type. */
export const latestEntryDay = (today: Day): Day => monthsLater(today, 12);
