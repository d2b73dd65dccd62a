import { type Day, daysBetween, isDay } from '../calendar/days';
import { CURRENCIES, type Currency, isCurrency } from '../money/currencies';
import {
  type Check,
  Checked,
  currency,
  day,
  flag,
  money,
  must,
  name,
  notBefore,
  optional,
  rateFigure,
  shape,
} from './checks';
import { type EachAsSet, LedgerRow, NO_CURRENCY } from './ledger-row';

export const MAX_TRIP_DAYS = 731;

const tripEnd: Check = (value, row) =>
  notBefore('start_on', day)(value, row) ??
  (isDay(row.start_on) && daysBetween(row.start_on, value as Day) >= MAX_TRIP_DAYS ? 'trip_too_long' : null);

const currencies = must(
  (value) => Array.isArray(value) && value.length <= CURRENCIES.length && value.every(isCurrency),
  'currency_unsupported',
);

/** A first exchange that is kept on the trip itself: `to` of the home currency bought `from` of `currency`. */
export interface CashRate {
  currency: Currency;
  from: string;
  to: string;
}

/** Its status is not stored: `tripStatus` derives it from the dates. */
export class Trip extends LedgerRow {
  @Checked(name) name: string = '';
  @Checked(day) start_on: Day = '';
  @Checked(tripEnd) end_on: Day = '';
  @Checked(currency) local_currency: Currency = NO_CURRENCY;
  @Checked(currencies) other_currencies: Currency[] = [];
  /** Its spending counts against no monthly budget. */
  @Checked(flag) outside_budgets: boolean = false;
  @Checked(optional(money('budget', 'home_currency'))) budget: string | null = null;
  @Checked(optional(shape({ currency, from: rateFigure, to: rateFigure }))) cash_rate: CashRate | null = null;
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
  as_set: EachAsSet<Trip, 'budget' | 'cash_rate'> | null = null;
}
