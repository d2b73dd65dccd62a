import { addMonths, type Day, inRange, type Month, monthsLater } from '../calendar/days';
import { periodOf, periodRange } from '../calendar/periods';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { isSpending, spendingOf } from '../entries/effect';
import { type EntryFilter, matcherFor } from '../entries/filter';
import type { Currency } from '../money/currencies';
import type { Minor } from '../money/money';
import { addTo, addUnder, emptyTotal, type Flow, flowOf, type Total } from './totals';

/** The parts below each add up to `expense`. */
export interface MonthSummary extends Flow {
  everyday: Total;
  travel: Total;
  byMember: Map<string, Total>;
  byCategory: Map<string | null, Total>;
}

/** Entries of other months are passed over. */
export function monthSummary(
  entries: readonly Transaction[],
  month: Month,
  home: Currency,
  startDay = 1,
): MonthSummary {
  const range = periodRange(month, startDay);
  const own = entries.filter((entry) => isLive(entry) && inRange(entry.occurred_on, range));
  const summary: MonthSummary = {
    ...flowOf(own, home),
    everyday: emptyTotal(),
    travel: emptyTotal(),
    byMember: new Map(),
    byCategory: new Map(),
  };
  for (const entry of own) {
    if (!isSpending(entry)) continue;
    const amount = spendingOf(entry, home);
    addTo(entry.trip_id ? summary.travel : summary.everyday, amount);
    addUnder(summary.byMember, entry.member_id, amount);
    addUnder(summary.byCategory, entry.category_id, amount);
  }
  return summary;
}

export interface Comparison {
  /** Above zero when more was spent than in the month before. */
  difference: Minor;
  pending: number;
  /** The last day of the month before that is counted. */
  until: Day;
  /** False when whole months are compared. */
  partial: boolean;
  /** The two sets of entries compared. */
  current: EntryFilter;
  previous: EntryFilter;
}

/**
 * Compares the month's expense with the month before's: both up to today's day for the running month, and both whole
 * for a past one. Null for a future month, or when the month before has no expense to compare with.
 */
export function comparisonWithMonthBefore(
  entries: readonly Transaction[],
  month: Month,
  today: Day,
  home: Currency,
  startDay = 1,
): Comparison | null {
  const before = addMonths(month, -1);
  const thisMonth = periodOf(today, startDay);
  const partial = month === thisMonth;
  const until = partial ? monthsLater(today, -1) : periodRange(before, startDay).to;
  const spending = { start_day: startDay, type: 'expense' } as const;
  const current: EntryFilter = { ...spending, month, ...(partial && { to: today }) };
  const previous: EntryFilter = { ...spending, month: before, ...(partial && { to: until }) };
  if (month > thisMonth || !entries.some(matcherFor({ ...spending, month: before }))) return null;
  const spent = (filter: EntryFilter) => flowOf(entries.filter(matcherFor(filter)), home).expense;
  const now = spent(current);
  const then = spent(previous);
  return {
    difference: now.amount - then.amount,
    pending: now.pending + then.pending,
    until,
    partial,
    current,
    previous,
  };
}
