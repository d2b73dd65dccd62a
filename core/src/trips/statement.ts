import type { Transaction } from '../entities/transaction';
import { homeMinor, withRate } from '../entries/pricing';
import { abs } from '../money/fraction';
import { largestFirst, type Minor, toMinor } from '../money/money';
import { manualRate, type RateBook } from '../money/rates';

// Every function here takes whole entries: a purchase in installments is billed, and checked, as one.

/** A foreign card entry that has not yet been compared with the card's statement. */
export const awaitsStatement = (entry: Transaction): boolean =>
  entry.type !== 'transfer' &&
  entry.card_id !== null &&
  entry.currency !== entry.home_currency &&
  entry.trip_segment !== 'statement' &&
  !entry.statement_checked;

/** The billed amount becomes the entry's home amount, and the old one its estimate. */
export function checkedAgainstStatement(entry: Transaction, billed: string): Transaction {
  const { home_amount, rate } = entry;
  return {
    ...withRate(entry, manualRate(entry.amount, billed)),
    statement_checked: true,
    estimate: entry.statement_checked ? entry.estimate : home_amount === null ? null : { home_amount, rate },
  };
}

/** Back to the estimate. An entry that was billed while it still needed a rate takes its day's, or else keeps its price. */
export const withoutStatementCheck = (entry: Transaction, rates: RateBook): Transaction =>
  withRate(
    entry,
    entry.estimate?.rate ?? rates.rateOn(entry.occurred_on, entry.currency, entry.home_currency) ?? entry.rate,
  );

/** How much more the entry's home amount is than its estimate. */
export const billedDifference = (entry: Transaction): Minor =>
  entry.estimate && entry.home_amount !== null
    ? toMinor(entry.home_amount, entry.home_currency) - toMinor(entry.estimate.home_amount, entry.home_currency)
    : 0n;

/** The unchecked entries that a new charge may be the bill for, likeliest first. */
export function likelyMatches(charge: Transaction, entries: readonly Transaction[]): Transaction[] {
  const billed = homeMinor(charge, charge.home_currency);
  const gapTo = (entry: Transaction): Minor | null => {
    if (
      entry.currency === charge.currency &&
      toMinor(entry.amount, entry.currency) === toMinor(charge.amount, charge.currency)
    ) {
      return -1n;
    }
    const estimate = homeMinor(entry, charge.home_currency);
    if (entry.card_id !== charge.card_id || billed === null || estimate === null) return null;
    return abs(billed - estimate) * 20n <= estimate ? abs(billed - estimate) : null;
  };
  return entries
    .filter((entry) => awaitsStatement(entry) && entry.type === charge.type)
    .flatMap((entry) => {
      const gap = gapTo(entry);
      return gap === null ? [] : [{ entry, gap }];
    })
    .sort((a, b) => largestFirst(b.gap, a.gap))
    .map(({ entry }) => entry);
}
