import type { Transaction } from '../entities/transaction';
import { homeMinor, withRate } from '../entries/pricing';
import { abs } from '../money/fraction';
import { largestFirst, type Minor, toMinor } from '../money/money';
import { sameAmount } from '../money/price';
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

/** More than 20% from the estimate, which rates and fees do not explain: likelier a slip of the finger. */
export const billedFarOff = (checked: Transaction): boolean =>
  checked.estimate !== null &&
  abs(billedDifference(checked)) * 5n > toMinor(checked.estimate.home_amount, checked.home_currency);

const isClose = (billed: Minor, logged: Minor) => abs(billed - logged) * 20n <= logged;

/** How far the charge is from the entry's home amount: below zero for the same local amount, and null beyond 5%. */
function gapBetween(charge: Transaction, entry: Transaction): Minor | null {
  if (sameAmount(charge, entry)) return -1n;
  const billed = homeMinor(charge, charge.home_currency);
  const logged = homeMinor(entry, charge.home_currency);
  if (billed === null || logged === null) return null;
  return isClose(billed, logged) ? abs(billed - logged) : null;
}

/**
 * The unchecked entries that a new charge may be the bill for, likeliest first. Those that are merely close on another
 * card come last: either card may be a default that nobody looked at.
 */
export function likelyMatches(charge: Transaction, entries: readonly Transaction[]): Transaction[] {
  return entries
    .filter((entry) => awaitsStatement(entry) && entry.type === charge.type)
    .flatMap((entry) => {
      const gap = gapBetween(charge, entry);
      return gap === null
        ? []
        : [{ entry, gap, rank: (gap < 0n ? 0 : 2) + (entry.card_id === charge.card_id ? 0 : 1) }];
    })
    .sort((a, b) => a.rank - b.rank || largestFirst(b.gap, a.gap))
    .map(({ entry }) => entry);
}

/** Within 5% of one month's share, since each card rounds the shares in its own way. */
function isShareOf(charge: Transaction, entry: Transaction, months: number): boolean {
  const figureOf = (row: Transaction) =>
    charge.currency === entry.currency ? toMinor(row.amount, row.currency) : homeMinor(row, charge.home_currency);
  const share = figureOf(charge);
  const whole = figureOf(entry);
  return share !== null && whole !== null && isClose(share * BigInt(months), whole);
}

/**
 * The entry that a new charge would repeat without being its bill: one checked at that amount, a card payment in the
 * home currency, an earlier charge, or a purchase in installments of which it is one share.
 */
export function alreadyCounted(charge: Transaction, entries: readonly Transaction[]): Transaction | undefined {
  const repeats = entries.filter((entry) => {
    if (entry.type !== charge.type) return false;
    if (entry.share_count !== null && isShareOf(charge, entry, entry.share_count)) return true;
    const onStatement = entry.card_id !== null || entry.trip_segment === 'statement';
    if (!onStatement || awaitsStatement(entry)) return false;
    const estimated = entry.currency !== entry.home_currency && !entry.statement_checked;
    const gap = gapBetween(charge, entry);
    return gap !== null && (gap <= 0n || estimated);
  });
  return repeats.find((entry) => entry.card_id === charge.card_id) ?? repeats[0];
}
