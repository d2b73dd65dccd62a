import { type Day, isDay } from '../calendar/days';
import { type Span, spanOf } from './card-message';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH_NAME = String.raw`\b(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?`;
/** Leap days can be eight years apart. */
const YEARS_BACK = 8;

/** Each spelling of a date, with the order of its year, month and day. The first to match a place has it. */
const SPELLINGS: [pattern: RegExp, order: string][] = [
  [/(?<![\d*-])(20\d\d) ?[/.\-년年] ?(\d\d?) ?[/.\-월月] ?(\d\d?)(?: ?[일日]|(?!\d))/g, 'ymd'],
  [/(?<![\d/])(\d\d?)\/(\d\d?)\/(20\d\d)(?!\d)/g, 'mdy'],
  [new RegExp(String.raw`${MONTH_NAME} (\d\d?)(?:st|nd|rd|th)?(?:,? (20\d\d))?(?![\d:])`, 'gi'), 'mdy'],
  [new RegExp(String.raw`(?<![\d.])(\d\d?) ${MONTH_NAME},? (20\d\d)`, 'gi'), 'dmy'],
  [/(?<![\d/])(\d\d)\/(\d\d)\/(\d\d)(?![\d/])/g, 'short'],
  [/(?<!\d)(\d\d?) ?[월月] ?(\d\d?) ?[일日]/g, 'md'],
  [/(?<!\d|\d\/)(\d\d?)\/(\d\d?)(?=\d\d:|$|\D)/g, 'md'],
  [/(?<![\d.,])(\d\d)[.-](\d\d)(?= \d\d:\d\d)/g, 'md'],
];

const TIME =
  /^(?: ?\(.\))?[\s,]{0,3}(?:at )?(오전|오후|午前|午後)? ?([01]?\d|2[0-3])(?::|[시時] ?)([0-5]\d)[분分]?(?::[0-5]\d)?(?: ?([ap])\.?m\b\.?)?/i;

export interface FoundDate extends Span {
  /** Null when no calendar has it. */
  day: Day | null;
  time: string | null;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

function dayOf(parts: string[], order: string, today: Day): Day | null {
  const part = (name: string) => parts[order.indexOf(name)] ?? '';
  const month = Number(part('m')) || MONTH_NAMES.indexOf(part('m').slice(0, 3).toLowerCase()) + 1;
  const inYear = (year: number) => `${year}-${twoDigits(month)}-${twoDigits(Number(part('d')))}`;
  const thisYear = Number(today.slice(0, 4));
  const days = part('y')
    ? [inYear(2000 + (Number(part('y')) % 100))]
    : Array.from({ length: YEARS_BACK + 1 }, (_, back) => inYear(thisYear - back)).filter((day) => day <= today);
  return days.find(isDay) ?? null;
}

function clockTime([, eastern, hours, minutes, western]: RegExpMatchArray): string {
  const half = eastern ?? western;
  const hour = half ? (Number(hours) % 12) + (/[후後pP]/.test(half) ? 12 : 0) : Number(hours);
  return `${twoDigits(hour)}:${minutes}`;
}

/** The dates of a text in their order, each with the time that follows it. `shortOrder` is how 10/11/12 is read. */
export function findDates(text: string, today: Day, shortOrder: 'ymd' | 'mdy' = 'ymd'): FoundDate[] {
  const found: FoundDate[] = [];
  for (const [pattern, order] of SPELLINGS) {
    for (const match of text.matchAll(pattern)) {
      const { start, end } = spanOf(match);
      if (found.some((other) => start < other.end && end > other.start)) continue;
      const time = TIME.exec(text.slice(end, end + 30));
      found.push({
        start,
        end: end + (time?.[0].length ?? 0),
        day: dayOf(match.slice(1), order === 'short' ? shortOrder : order, today),
        time: time && clockTime(time),
      });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}

/** Of a cancellation's dates, that of cancelling is the latest. */
export const latestDate = (dates: readonly FoundDate[]): FoundDate | undefined =>
  dates.reduce<FoundDate | undefined>(
    (latest, date) => (latest && (latest.day ?? '') > (date.day ?? '') ? latest : date),
    undefined,
  );
