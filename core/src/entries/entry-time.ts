import { type ClockTime, NO_TIME, type WallTime } from '../calendar/clock-time';
import { addDays, type Day } from '../calendar/days';
import type { Transaction } from '../entities/transaction';

/** The `occurred_time` of an entry dated `day` that is typed at this time. On any other day the time would be false. */
export const timeTypedAt = (typed: WallTime, day: Day): ClockTime => (typed.day === day ? typed.time : NO_TIME);

/** The time to show for an entry, if any. A row that does not say is judged by when it was made, in the reader's zone. */
export function timeOf(entry: Transaction, wallTimeAt: (moment: Date) => WallTime): ClockTime | null {
  if (entry.occurred_time !== null) return entry.occurred_time || null;
  if (entry.recurring_id !== null) return null;
  return timeTypedAt(wallTimeAt(new Date(entry.created_at)), entry.occurred_on) || null;
}

/** Clocks differ by up to 26 hours, so a partner's date can be this far ahead. */
export const MOST_DAYS_AHEAD = 2;

/** Dated after today and not yet spent. One with a time was spent on its date, by someone further east. */
export const isUpcoming = (entry: Transaction, today: Day): boolean =>
  entry.occurred_on > today && (!entry.occurred_time || entry.occurred_on > addDays(today, MOST_DAYS_AHEAD));
