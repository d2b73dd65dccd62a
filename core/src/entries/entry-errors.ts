import { type Day, latestEntryDay } from '../calendar/days';
import { MAX_INSTALLMENT_MONTHS } from '../entities/card';
import { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { fieldErrors, type FieldErrors } from '../entities/validate';
import { toMinor } from '../money/money';
import { tripTakes } from '../trips/status';

export interface EntryCircumstances {
  today: Day;
  months: number;
  /** The trip that the entry names. */
  trip?: Trip | null;
  /** The entry as it was before this edit. */
  previous?: Transaction | null;
}

/** Everything that stops a whole entry from being saved, by field. */
export function entryErrors(
  entry: Transaction,
  { today, months, trip, previous }: EntryCircumstances,
): FieldErrors<Transaction & { months: number }> {
  const errors: FieldErrors<Transaction & { months: number }> = fieldErrors(Transaction, entry);
  if (entry.occurred_on > latestEntryDay(today) && entry.occurred_on !== previous?.occurred_on) {
    errors.occurred_on ??= 'date_too_far';
  }
  if (!Number.isInteger(months) || months < 1 || months > MAX_INSTALLMENT_MONTHS) errors.months = 'months_out_of_range';
  else if (months > 1 && entry.card_id === null) errors.card_id = 'required';
  else if (!errors.amount && toMinor(entry.amount, entry.currency) < BigInt(months)) errors.months = 'share_too_small';
  if (trip && !previous && !tripTakes(trip, entry.trip_segment, today)) {
    errors.trip_segment = 'trip_closed';
  }
  return errors;
}
