import { addMonths, clampedDay, type Day, type Month, monthOf, monthsBetween, monthsOf } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import { recurringEntryId } from '../entities/derived-ids';
import { newRow } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { RecurringRule } from '../entities/recurring-rule';
import type { Transaction } from '../entities/transaction';
import type { Currency } from '../money/currencies';
import { priceOn } from '../money/price';
import type { RateBook } from '../money/rates';
import { hasEnded } from './running';

/** How far ahead of the backend's date a phone may generate. Past this its clock is wrong. */
export const MAX_DAYS_EARLY = 31;

/** The day of the rule's entry in that month, or null when it has none there. */
export function dueDay(rule: RecurringRule, month: Month): Day | null {
  const day = clampedDay(month, rule.day_of_month);
  const runs = month >= monthOf(rule.start_month) && (rule.end_month === null || month <= monthOf(rule.end_month));
  const isItsTurn = monthsBetween(rule.start_month, month) % rule.interval_months === 0;
  return isLive(rule) && rule.active && runs && isItsTurn && day >= (rule.resumed_on ?? day) ? day : null;
}

export const isUngenerated = (rule: RecurringRule, month: Month): boolean =>
  rule.last_generated === null || month > monthOf(rule.last_generated);

/** The months after `last_generated` whose day has come. */
export const dueMonths = (rule: RecurringRule, today: Day): Month[] =>
  monthsOf({ from: rule.last_generated ?? rule.start_month, to: today }).filter((month) => {
    const day = dueDay(rule, month);
    return day !== null && day <= today && isUngenerated(rule, month);
  });

/** The day of the rule's next entry, or null when it will make no more. */
export function nextDueDay(rule: RecurringRule, today: Day): Day | null {
  const from = monthOf(rule.start_month > today ? rule.start_month : today);
  const months = monthsOf({ from, to: addMonths(from, rule.interval_months) }).filter((month) =>
    isUngenerated(rule, month),
  );
  return months.map((month) => dueDay(rule, month)).find((day) => day !== null && day > today) ?? null;
}

export interface Generation {
  home: Currency;
  rates: RateBook;
  now: Timestamp;
}

/**
 * The rule's entry for a month, to be sent as it is in an `if_absent` change. It carries the rule's own `updated_at`:
 * any member's edit then wins over it, and the backend can tell that it came from an outdated rule.
 */
export function recurringEntry(rule: RecurringRule, month: Month, { home, rates, now }: Generation): Transaction {
  const { household_id, member_id, type, amount, currency, category_id, card_id, updated_at } = rule;
  const occurred_on = clampedDay(month, rule.day_of_month);
  return newRow('transaction', {
    household_id,
    member_id,
    type,
    amount,
    currency,
    category_id,
    card_id,
    updated_at,
    occurred_on,
    ...priceOn(rule, home, occurred_on, rates),
    id: recurringEntryId(rule.id, month),
    recurring_id: rule.id,
    note: rule.name,
    home_currency: home,
    created_at: now,
  });
}

/** The rule after an edit. Restarting a stopped or ended rule, or changing its interval, fills in no past month. */
export function editedRule(before: RecurringRule, edit: Partial<RecurringRule>, today: Day): RecurringRule {
  const after = { ...before, ...edit };
  const restarts =
    (!before.active && after.active) || (hasEnded(before, today) && after.end_month !== before.end_month);
  const changesPace = after.interval_months !== before.interval_months && hasBegun(before, today);
  return restarts || changesPace ? { ...after, resumed_on: today } : after;
}

/** Whether the rule has made an entry. Offline, `last_generated` has not yet moved past the months that it has made. */
export const hasBegun = (rule: RecurringRule, today: Day): boolean =>
  rule.last_generated !== null || dueMonths(rule, today).length > 0;

/** The months that an edit makes due at once, by moving the start or the day to before today. */
export function monthsAddedBy(before: RecurringRule, edit: Partial<RecurringRule>, today: Day): Month[] {
  const made = dueMonths(before, today);
  return dueMonths(editedRule(before, edit, today), today).filter((month) => !made.includes(month));
}
