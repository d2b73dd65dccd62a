import type { Day } from '../calendar/days';
import type { Transaction } from '../entities/transaction';
import { purchaseDay } from '../installments/shares';
import { daysAway, type Rate, type RateBook } from '../money/rates';

/** The day whose rate the entry should have. */
export const rateDayOf = (entry: Transaction): Day => (entry.refund_of && entry.rate_day) ?? purchaseDay(entry);

/** Priced from the starter table, which holds only until the backend has a real rate that is closer. */
export const isProvisional = (entry: Transaction): boolean => entry.rate?.source === 'starter';

/** The rate that replaces a provisional one, or null while no real table is closer to the entry's date. */
export function realRateFor(entry: Transaction, rates: RateBook): Rate | null {
  const { currency, home_currency: home } = entry;
  const day = rateDayOf(entry);
  const isCloser = (rate: Rate | null) => rate !== null && daysAway(day, rate) < daysAway(day, entry.rate);
  const published = [rates.publishedUpTo(day, currency, home), rates.publishedAfter(day, currency, home)];
  const real = published.find((rate) => rate?.source === 'table' && isCloser(rate));
  if (!real) return null;
  const usual = rates.rateOn(day, currency, home);
  return isCloser(usual) ? usual : real;
}

/** The first release did not say which prices came from the starter table, but its date tells for as long as it is in use. */
export function withStarterNamed(entry: Transaction, rates: RateBook): Transaction {
  const { rate } = entry;
  const table = rate?.source === 'table' && rate.as_of ? rates.tableOn(rate.as_of) : undefined;
  return rate && table?.starter && table.asOf === rate.as_of
    ? { ...entry, rate: { ...rate, source: 'starter' } }
    : entry;
}
