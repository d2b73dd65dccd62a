import type { Day } from '../calendar/days';
import { ascending, groupBy } from '../collections';
import type { Transaction } from '../entities/transaction';
import type { Currency } from '../money/currencies';
import { fromMinor, type Minor, sumOf, toMinor } from '../money/money';

/** The live rows of one purchase in date order: its monthly shares, or just the entry when it is paid at once. */
export type Shares = [Transaction, ...Transaction[]];

/** Each share rounds down, and the first takes the remainder. */
export function splitEvenly(total: Minor, months: number): Minor[] {
  const share = total / BigInt(months);
  return Array.from({ length: months }, (_, index) => (index === 0 ? total - share * BigInt(months - 1) : share));
}

export const splitAmount = (amount: string, currency: Currency, months: number): string[] =>
  splitEvenly(toMinor(amount, currency), months).map((share) => fromMinor(share, currency));

/** The day whose rate prices the entry. */
export const purchaseDay = (entry: Transaction): Day => entry.purchased_on ?? entry.occurred_on;

export const groupShares = (entries: Iterable<Transaction>): Shares[] =>
  [...groupBy(entries, (entry) => entry.installment_id ?? entry.id).values()].map((shares) =>
    shares.sort(ascending((share) => share.occurred_on)),
  );

function addUp(amounts: (string | null | undefined)[], currency: Currency): string | null {
  const known = amounts.filter((amount) => typeof amount === 'string');
  return known.length < amounts.length
    ? null
    : fromMinor(
        sumOf(known, (amount) => toMinor(amount, currency)),
        currency,
      );
}

/** The purchase as one entry: its first share, with the figures of all the shares added up. */
export function joinShares(shares: Shares): Transaction {
  const [first] = shares;
  if (shares.length === 1) return first;
  const estimated = addUp(
    shares.map((share) => share.estimate?.home_amount),
    first.home_currency,
  );
  return {
    ...first,
    amount:
      addUp(
        shares.map((share) => share.amount),
        first.currency,
      ) ?? first.amount,
    home_amount: addUp(
      shares.map((share) => share.home_amount),
      first.home_currency,
    ),
    estimate: first.estimate && estimated !== null ? { ...first.estimate, home_amount: estimated } : null,
  };
}

/** One entry for each purchase among these rows, which must hold all its live shares. */
export const wholeEntries = (entries: Iterable<Transaction>): Transaction[] => groupShares(entries).map(joinShares);

/** Gives the shares the price of the whole purchase: it converts once, and then splits. */
export function spreadPrice(whole: Transaction, shares: Transaction[]): Transaction[] {
  const { home_currency, rate, rate_to_home, statement_checked, estimate } = whole;
  const split = (amount?: string | null) => (amount ? splitAmount(amount, home_currency, shares.length) : []);
  const homeAmounts = split(whole.home_amount);
  const estimates = split(estimate?.home_amount);
  return shares.map((share, index) => ({
    ...share,
    home_currency,
    rate,
    rate_to_home,
    statement_checked,
    home_amount: share.currency === home_currency ? share.amount : (homeAmounts[index] ?? null),
    estimate: estimate && { ...estimate, home_amount: estimates[index] ?? estimate.home_amount },
  }));
}
