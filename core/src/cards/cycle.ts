import {
  addDays,
  addMonths,
  clampedDay,
  type Day,
  dayOfMonth,
  type DayRange,
  firstDay,
  lastDay,
  type Month,
  monthOf,
} from '../calendar/days';
import type { Transaction } from '../entities/transaction';

/** A cycle is named by the month in which it closes. */
export interface Cycle extends DayRange {
  month: Month;
}

/** A card's billing days over time, or one day that has always held. */
export type Billing = number | { billing_day: number; earlier_terms: { last_cycle: Month; billing_day: number }[] };

function billingDayIn(month: Month, billing: Billing): number {
  if (typeof billing === 'number') return billing;
  return (billing.earlier_terms.find(({ last_cycle }) => month <= last_cycle) ?? billing).billing_day;
}

const closingDay = (month: Month, billing: Billing) => clampedDay(month, billingDayIn(month, billing));

export const cycleClosingIn = (month: Month, billing: Billing): Cycle => ({
  month,
  from: addDays(closingDay(addMonths(month, -1), billing), 1),
  to: closingDay(month, billing),
});

const closingMonth = (day: Day, billing: Billing) =>
  dayOfMonth(day) <= billingDayIn(monthOf(day), billing) ? monthOf(day) : addMonths(monthOf(day), 1);

export const cycleOn = (day: Day, billing: Billing): Cycle => cycleClosingIn(closingMonth(day, billing), billing);

/** The cycle that stands for a month: the running one in this month, and in another the one that closes in it. */
export const cycleForMonth = (month: Month, today: Day, billing: Billing): Cycle =>
  month === monthOf(today) ? cycleOn(today, billing) : cycleClosingIn(month, billing);

/** Shares follow their purchase one cycle at a time, because clamping can put two of their dates in one cycle. */
export const cycleMonthOf = (entry: Transaction, billing: Billing): Month =>
  entry.purchased_on && entry.share_number
    ? addMonths(closingMonth(entry.purchased_on, billing), entry.share_number - 1)
    : closingMonth(entry.occurred_on, billing);

/** The dates that an entry of that cycle can have, whatever the billing day. */
export const cycleSearchRange = (month: Month): DayRange => ({
  from: firstDay(addMonths(month, -1)),
  to: lastDay(month),
});
