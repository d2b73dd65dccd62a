import { type Day, inRange, type Month, monthsOf } from '../calendar/days';
import { periodRange } from '../calendar/periods';
import { ascending } from '../collections';
import { isLive } from '../entities/ledger-row';
import type { RecurringRule } from '../entities/recurring-rule';
import type { Transaction } from '../entities/transaction';
import { isUpcoming } from '../entries/entry-time';
import type { EntryFilter } from '../entries/filter';
import type { Currency } from '../money/currencies';
import type { RateBook } from '../money/rates';
import { dueDay, isUngenerated, recurringEntry } from '../recurring/months';

export interface Upcoming {
  entry: Transaction;
  /** Set when the entry is only a preview of what this rule will create, and so is in no total yet. */
  rule: RecurringRule | null;
}

interface Sources {
  entries: readonly Transaction[];
  rules: readonly RecurringRule[];
  home: Currency;
  rates: RateBook;
  startDay?: number;
}

/** Selects the month's entries that are still to come. */
export const upcomingFilter = (month: Month, today: Day, startDay = 1): EntryFilter => ({
  month,
  start_day: startDay,
  upcoming_on: today,
});

/** What is still to come in the month, soonest first: entries dated after today, and rules whose day has not come. */
export function upcomingIn(
  month: Month,
  today: Day,
  { entries, rules, home, rates, startDay = 1 }: Sources,
): Upcoming[] {
  const range = periodRange(month, startDay);
  const dated = entries
    .filter((entry) => isUpcoming(entry, today) && isLive(entry) && inRange(entry.occurred_on, range))
    .map((entry) => ({ entry, rule: null }));
  const made = new Set(entries.filter((entry) => entry.recurring_id !== null).map(({ id }) => id));
  const expectedIn = (due: Month) =>
    rules
      .filter((rule) => isUngenerated(rule, due) && (dueDay(rule, due) ?? today) > today)
      .map((rule) => ({ entry: recurringEntry(rule, due, { home, rates, now: rule.updated_at }), rule }));
  const expected = monthsOf(range)
    .flatMap(expectedIn)
    .filter(({ entry }) => inRange(entry.occurred_on, range))
    // Offline, a rule does not yet know of the month that it has made.
    .filter(({ entry }) => !made.has(entry.id));
  return [...dated, ...expected].sort(ascending(({ entry }) => entry.occurred_on));
}
