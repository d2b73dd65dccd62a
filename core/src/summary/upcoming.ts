import { type Day, type Month, monthOf } from '../calendar/days';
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
}

/** Selects the month's entries that are still to come. */
export const upcomingFilter = (month: Month, today: Day): EntryFilter => ({ month, upcoming_on: today });

/** What is still to come in the month, soonest first: entries dated after today, and rules whose day has not come. */
export function upcomingIn(month: Month, today: Day, { entries, rules, home, rates }: Sources): Upcoming[] {
  const dated = entries
    .filter((entry) => isUpcoming(entry, today) && isLive(entry) && monthOf(entry.occurred_on) === month)
    .map((entry) => ({ entry, rule: null }));
  const made = new Set(entries.filter((entry) => entry.recurring_id !== null).map(({ id }) => id));
  const expected = rules
    .filter((rule) => isUngenerated(rule, month) && (dueDay(rule, month) ?? today) > today)
    .map((rule) => ({ entry: recurringEntry(rule, month, { home, rates, now: rule.updated_at }), rule }))
    // Offline, a rule does not yet know of the month that it has made.
    .filter(({ entry }) => !made.has(entry.id));
  return [...dated, ...expected].sort(ascending(({ entry }) => entry.occurred_on));
}
