import { addDays, addMonths, clampedDay, type Day, dayOfMonth, type DayRange, type Month, monthOf } from './days';

/** Every month has the days up to this one. */
export const LATEST_START_DAY = 28;

/** The household's month that holds this day. It is named after the calendar month in which it starts. */
export const periodOf = (day: Day, startDay: number): Month =>
  dayOfMonth(day) >= startDay ? monthOf(day) : addMonths(monthOf(day), -1);

/** The days of a household's month, or of its months from `first` to `last`. */
export function periodRange(first: Month, startDay: number, last: Month = first): DayRange {
  return { from: clampedDay(first, startDay), to: addDays(clampedDay(addMonths(last, 1), startDay), -1) };
}

export const yearOf = (month: Month): number => Number(month.slice(0, 4));

/** The days of the twelve months that are named after the year. */
export const yearRange = (year: number, startDay: number): DayRange =>
  periodRange(`${year}-01`, startDay, `${year}-12`);
