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

export const cycleClosingIn = (month: Month, billingDay: number): Cycle => ({
  month,
  from: addDays(clampedDay(addMonths(month, -1), billingDay), 1),
  to: clampedDay(month, billingDay),
});

const closingMonth = (day: Day, billingDay: number) =>
  dayOfMonth(day) <= billingDay ? monthOf(day) : addMonths(monthOf(day), 1);

export const cycleOn = (day: Day, billingDay: number): Cycle =>
  cycleClosingIn(closingMonth(day, billingDay), billingDay);

/** The cycle that stands for a month: the running one in this month, and in another the one that closes in it. */
export const cycleForMonth = (month: Month, today: Day, billingDay: number): Cycle =>
  month === monthOf(today) ? cycleOn(today, billingDay) : cycleClosingIn(month, billingDay);

/** Shares follow their purchase one cycle at a time, because clamping can put two of their dates in one cycle. */
export const cycleMonthOf = (entry: Transaction, billingDay: number): Month =>
  entry.purchased_on && entry.share_number
    ? addMonths(closingMonth(entry.purchased_on, billingDay), entry.share_number - 1)
    : closingMonth(entry.occurred_on, billingDay);

/** The dates that an entry of that cycle can have, whatever the billing day. */
export const cycleSearchRange = (month: Month): DayRange => ({
  from: firstDay(addMonths(month, -1)),
  to: lastDay(month),
});
