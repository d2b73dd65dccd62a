import { addDays, DATE_ORDERS, type DateOrder, type Day, isDay } from '@family-ledger/core';
import type { Cell } from '../file/sheet';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SERIALS = { dayZero: '1899-12-30', first: 20_000, last: 80_000 };
const MAX_LENGTH = 60;
const MINUTES_PER_DAY = 1440;

const TIME = /(?:(오전|오후|午前|午後) ?)?(?<!\d)(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)? ?([ap]m)?(?:z|[+-]\d\d:?\d\d)?/;
const WEEKDAY = /\(.{1,3}\)|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|[월화수목금토일]요일|[月火水木金土日]曜日?/;
const NUMERIC = /^(\d{1,4}) ?[-/.년年 ] ?(\d{1,2}) ?[-/.월月 ] ?(\d{1,4}) ?[.일日]?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*([a-z]{3})[a-z]*[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

const pad = (part: string | number) => String(part).padStart(2, '0');
const tidy = (cell: Cell) => String(cell).slice(0, MAX_LENGTH).normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

function dayOf(year = '', month: string | number = '', day = ''): Day | null {
  const text = `${year.length === 2 ? `20${year}` : year}-${pad(month)}-${pad(day)}`;
  return isDay(text) ? text : null;
}

function serialOf(text: string): number | null {
  const serial = /^\d{5}([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  return serial >= SERIALS.first && serial <= SERIALS.last ? serial : null;
}

/** `order` decides only where the digits do not. */
export function readDay(cell: Cell, order: DateOrder): Day | null {
  if (isDay(cell)) return cell;
  const text = tidy(cell)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/[t, ]+$/, '')
    .trim();
  const [, first = '', second, third = ''] = NUMERIC.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  if (first.length === 4 || /[년年]/.test(text)) return dayOf(first, second, third);
  if (first && order === 'ymd') return dayOf(first, second, third);
  if (first) return order === 'dmy' ? dayOf(third, second, first) : dayOf(third, first, second);
  const serial = serialOf(text);
  if (serial) return addDays(SERIALS.dayZero, Math.floor(serial));
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return dayOf(dayFirst[3], MONTH_NAMES.indexOf(dayFirst[2] ?? '') + 1, dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst && dayOf(nameFirst[3], MONTH_NAMES.indexOf(nameFirst[1] ?? '') + 1, nameFirst[2]);
}

/** 'HH:MM', from a time or a date with one. Midnight on a date means that it has none. */
export function readTime(cell: Cell): string | null {
  const text = tidy(cell);
  const [, marker, hours, minutes = '', suffix] = TIME.exec(text) ?? [];
  if (hours === undefined) {
    const serial = /^0[.,]\d+$/.test(text) ? Number(text.replace(',', '.')) : serialOf(text);
    const minute = Math.floor(((serial ?? 0) % 1) * MINUTES_PER_DAY + 0.001) % MINUTES_PER_DAY;
    return minute === 0 ? null : `${pad(Math.floor(minute / 60))}:${pad(minute % 60)}`;
  }
  const half = marker ?? suffix;
  const hour = half ? (Number(hours) % 12) + (/오후|午後|pm/.test(half) ? 12 : 0) : Number(hours);
  const time = `${pad(hour)}:${minutes}`;
  return hour > 23 || Number(minutes) > 59 || time === '00:00' ? null : time;
}

export interface OrderSurvey {
  /** The orders that read the most dates, the first of them being as good as any if `doubtful` is undefined. */
  orders: DateOrder[];
  /** A date that those orders read differently. */
  doubtful?: Cell;
}

/** A date after `latest` counts against an order: 31/12/25 is not in 2031. */
export function surveyDates(cells: Cell[], latest: Day): OrderSurvey {
  const distinct = [...new Set(cells)].filter((cell) => !/^\d{4}/.test(String(cell)));
  const readings = DATE_ORDERS.map((order) => {
    const days = distinct.map((cell) => readDay(cell, order));
    return { order, days, count: days.filter((day) => day !== null && day <= latest).length };
  });
  const most = Math.max(...readings.map(({ count }) => count));
  const best = readings.filter(({ count }) => count === most);
  // Where each of two orders reads dates that the other cannot, the file mixes them, and the majority proves nothing.
  const rivals = readings.filter(({ days }) =>
    days.some((day, at) => day !== null && day <= latest && best.every((reading) => reading.days[at] === null)),
  );
  const possible = [...best, ...rivals];
  const differs = (_: Cell, at: number) => possible.some(({ days }) => days[at] !== possible[0]?.days[at]);
  return { orders: possible.map(({ order }) => order), doubtful: most > 0 ? distinct.find(differs) : undefined };
}
