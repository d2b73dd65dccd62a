import type { Day } from '../calendar/days';
import type { Currency } from './currencies';
import { fromMinor, toMinor } from './money';
import { convert, type Rate, type RateBook, unitRate } from './rates';

/** What an entry cost in the home currency. All three are null while it waits for a rate. */
export interface Price {
  rate: Rate | null;
  rate_to_home: string | null;
  home_amount: string | null;
}

export interface Spending {
  amount: string;
  currency: Currency;
}

export const sameAmount = (a: Spending, b: Spending): boolean =>
  a.currency === b.currency && toMinor(a.amount, a.currency) === toMinor(b.amount, b.currency);

export function priceAt({ amount, currency }: Spending, home: Currency, rate: Rate | null): Price {
  if (currency === home) return { rate: null, rate_to_home: '1.00000000', home_amount: amount };
  if (!rate) return { rate: null, rate_to_home: null, home_amount: null };
  const converted = convert(toMinor(amount, currency), currency, home, rate);
  return { rate, rate_to_home: unitRate(rate), home_amount: fromMinor(converted, home) };
}

export const priceOn = (spending: Spending, home: Currency, day: Day, rates: RateBook): Price =>
  priceAt(spending, home, rates.rateOn(day, spending.currency, home));
