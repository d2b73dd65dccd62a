import type { Language } from '../languages';

/** The parts of a date that are to be written. A range leaves out those that its ends share. */
export interface DateParts {
  year?: number;
  month?: number;
  day: number;
}

export interface DateStyle {
  months: readonly string[];
  shortMonths: readonly string[];
  /** From Sunday. */
  shortWeekdays: readonly string[];
  date(parts: DateParts): string;
  range(start: Required<DateParts>, end: Required<DateParts>, withYear: boolean): string;
  monthOfYear(year: number, month: number): string;
  dayOfMonth(day: number): string;
  withWeekday(date: string, weekday: string): string;
  withTime(date: string, time: string): string;
  twelveHour(time: string, afternoon: boolean): string;
  /** How the hour after noon or midnight is written on a 12-hour clock. */
  twelfthHour: 0 | 12;
}

const joined = (parts: (string | number | undefined)[], gap: string) => parts.filter(Boolean).join(gap);

const ENGLISH_MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
const abbreviate = (name: string) => name.slice(0, 3);

function ordinal(day: number): string {
  const suffix = day >= 11 && day <= 13 ? undefined : ['th', 'st', 'nd', 'rd'][day % 10];
  return `${day}${suffix ?? 'th'}`;
}

function english(monthFirst: boolean): DateStyle {
  const shortMonths = ENGLISH_MONTHS.map(abbreviate);
  const date = ({ year, month, day }: DateParts) => {
    const name = month && shortMonths[month - 1];
    return monthFirst ? joined([joined([name, day], ' '), year], ', ') : joined([day, name, year], ' ');
  };
  return {
    months: ENGLISH_MONTHS,
    shortMonths,
    shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    date,
    range(start, end, withYear) {
      if (start.year !== end.year) return `${date(start)} – ${date(end)}`;
      const sameMonth = start.month === end.month;
      const from = { day: start.day, month: sameMonth && !monthFirst ? undefined : start.month };
      const to = { day: end.day, month: sameMonth && monthFirst ? undefined : end.month };
      return `${date(from)} – ${date({ ...to, year: withYear ? end.year : undefined })}`;
    },
    monthOfYear: (year, month) => `${ENGLISH_MONTHS[month - 1]} ${year}`,
    dayOfMonth: ordinal,
    withWeekday: (text, weekday) => (monthFirst ? `${weekday}, ${text}` : `${weekday} ${text}`),
    withTime: (text, time) => `${text}, ${time}`,
    twelveHour: (time, afternoon) => `${time} ${afternoon ? 'PM' : 'AM'}`,
    twelfthHour: 12,
  };
}

interface Counters {
  year: string;
  month: string;
  day: string;
  weekdays: string;
  gap: string;
  until: string;
  halves: readonly [morning: string, afternoon: string];
  twelfthHour: 0 | 12;
}

/** Korean and Japanese dates run from year to day, each number followed by its counter. */
function counted(counters: Counters): DateStyle {
  const { gap } = counters;
  const months = ENGLISH_MONTHS.map((_, index) => `${index + 1}${counters.month}`);
  const date = ({ year, month, day }: DateParts) =>
    joined([year && `${year}${counters.year}`, month && months[month - 1], `${day}${counters.day}`], gap);
  return {
    months,
    shortMonths: months,
    shortWeekdays: [...counters.weekdays],
    date,
    range(start, end, withYear) {
      if (start.year !== end.year) return `${date(start)}${counters.until}${date(end)}`;
      const from = { ...start, year: withYear ? start.year : undefined };
      const to = { day: end.day, month: start.month === end.month ? undefined : end.month };
      return `${date(from)}${counters.until}${date(to)}`;
    },
    monthOfYear: (year, month) => `${year}${counters.year}${gap}${months[month - 1]}`,
    dayOfMonth: (day) => date({ day }),
    withWeekday: (text, weekday) => `${text}${gap}(${weekday})`,
    withTime: (text, time) => `${text} ${time}`,
    twelveHour: (time, afternoon) => `${counters.halves[afternoon ? 1 : 0]}${gap}${time}`,
    twelfthHour: counters.twelfthHour,
  };
}

/** Regions where English puts the month first. Elsewhere the day comes first. */
const MONTH_FIRST_REGIONS = new Set(['US', 'CA', 'PH', 'PR', 'GU', 'KR', 'JP', 'CN', 'TW']);

export const DATE_STYLES: Record<Language, (region: string | null) => DateStyle> = {
  en: (region) => english(region === null || MONTH_FIRST_REGIONS.has(region)),
  ko: () =>
    counted({
      year: '년',
      month: '월',
      day: '일',
      weekdays: '일월화수목금토',
      gap: ' ',
      until: '~',
      halves: ['오전', '오후'],
      twelfthHour: 12,
    }),
  ja: () =>
    counted({
      year: '年',
      month: '月',
      day: '日',
      weekdays: '日月火水木金土',
      gap: '',
      until: '〜',
      halves: ['午前', '午後'],
      twelfthHour: 0,
    }),
};
