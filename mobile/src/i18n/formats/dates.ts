import { type ClockTime, daysBetween, toLocalDate } from '@family-ledger/core';
import type { TFunction } from 'i18next';
import { wallTimeAt } from '@/services/clock/wall-clock';

import type { Language } from '../languages';
import type { Conventions } from './conventions';
import { DATE_STYLES, type DateParts } from './date-styles';

type WholeDate = Required<DateParts>;

/** Reads a calendar day or month as written, so that no time zone can shift it. */
const partsOf = (text: string): WholeDate => ({
  year: Number(text.slice(0, 4)),
  month: Number(text.slice(5, 7)),
  day: Number(text.slice(8, 10)),
});

export function dateFormats(language: Language, conventions: Conventions, t: TFunction) {
  const style = DATE_STYLES[language](conventions.region);
  const { months, shortMonths, shortWeekdays } = style;
  const nearDayNames = [t('common.today'), t('common.yesterday')];

  const isThisYear = ({ year }: WholeDate) => year === partsOf(wallTimeAt().day).year;
  const write = (parts: WholeDate) => style.date(isThisYear(parts) ? { ...parts, year: undefined } : parts);
  const date = (day: string) => write(partsOf(day));
  const weekday = (day: string) => shortWeekdays[toLocalDate(day).getDay()] ?? '';
  const nearDayName = (day: string) => nearDayNames[daysBetween(day, wallTimeAt().day)];

  function time(clock: ClockTime): string {
    if (conventions.uses24HourClock) return clock;
    const hour = Number(clock.slice(0, 2));
    return style.twelveHour(`${hour % 12 || style.twelfthHour}${clock.slice(2)}`, hour >= 12);
  }
  const dateAndTime = (day: string, clock: ClockTime) => style.withTime(date(day), time(clock));

  return {
    calendar: { firstWeekday: conventions.firstWeekday, shortWeekdays },
    /** "Mar 19", with the year unless it is this one. */
    date,
    /** Never with the year, for a day that is plainly a near one. */
    monthDay: (day: string) => style.date({ ...partsOf(day), year: undefined }),
    fullDate: (day: string) => style.date(partsOf(day)),
    /** "Today", "Yesterday" or the date. */
    relativeDate: (day: string) => nearDayName(day) ?? date(day),
    /** "Today · Sat, Mar 20", over a day's entries. */
    dayHeading(day: string): string {
      const text = style.withWeekday(date(day), weekday(day));
      const name = nearDayName(day);
      return name ? `${name} · ${text}` : text;
    },
    dateRange(first: string, last: string): string {
      if (first === last) return date(first);
      const start = partsOf(first);
      return style.range(start, partsOf(last), !isThisYear(start));
    },
    /** Never with a year, for under a title that has one. */
    monthDayRange: (first: string, last: string) =>
      style.range(partsOf(first), { ...partsOf(last), year: partsOf(first).year }, false),
    /** "25th", for a day that comes every month. */
    dayOfMonth: style.dayOfMonth,
    /** The day alone, for a chart's axis. */
    shortDay: (day: string) => style.date({ day: partsOf(day).day }),
    month: (month: string) => style.monthOfYear(partsOf(month).year, partsOf(month).month),
    /** "Sep 2027", where the month's full name has no room. */
    briefMonth(month: string): string {
      const parts = partsOf(month);
      return style
        .monthOfYear(parts.year, parts.month)
        .replace(months[parts.month - 1] ?? '', shortMonths[parts.month - 1] ?? '');
    },
    monthName: (month: string) => months[partsOf(month).month - 1] ?? '',
    shortMonth: (month: string) => shortMonths[partsOf(month).month - 1] ?? '',
    time,
    dateAndTime,
    /** A timestamp in the viewer's zone. */
    dateTime(timestamp: string): string {
      const shown = wallTimeAt(new Date(timestamp));
      return dateAndTime(shown.day, shown.time);
    },
  };
}
