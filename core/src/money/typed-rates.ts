import type { Day } from '../calendar/days';
import { typedRateId } from '../entities/derived-ids';
import { newRow } from '../entities/entities';
import type { Household } from '../entities/household';
import type { TypedRate } from '../entities/typed-rate';
import type { Currency } from './currencies';
import { daysAway, type Rate } from './rates';

const OUTDATED_AFTER_DAYS = 31;

/** Whether the closest known rate is so far from today that a member is asked for today's. */
export const isOutdated = (rate: Rate, today: Day): boolean => daysAway(today, rate) > OUTDATED_AFTER_DAYS;

/** A household has one typed rate for a currency and day, so a second replaces the first. */
export const typedRateRow = (
  household: Pick<Household, 'id' | 'home_currency'>,
  currency: Currency,
  day: Day,
  { from, to }: Pick<Rate, 'from' | 'to'>,
): TypedRate =>
  newRow('typed_rate', {
    id: typedRateId(currency, household.home_currency, day),
    household_id: household.id,
    currency,
    home_currency: household.home_currency,
    from,
    to,
    as_of: day,
  });
