import { billedType } from '../cash/moves';
import type { Transaction } from '../entities/transaction';
import { homeMinor, withRate } from '../entries/pricing';
import { abs } from '../money/fraction';
import { largestFirst, type Minor, toMinor } from '../money/money';
import { isFarOff } from '../money/plausible';
import { sameAmount } from '../money/price';
import { manualRate, type RateBook } from '../money/rates';

// Every function here takes whole entries: a purchase in installments is billed, and checked, as one.

const isOnStatement = (entry: Transaction) => entry.card_id !== null || entry.trip_segment === 'statement';

const isForeign = (entry: Transaction) => billedType(entry) !== 'transfer' && entry.currency !== entry.home_currency;

/** A foreign card entry that has not yet been compared with the statement. A charge typed with its home amount has. */
export const awaitsStatement = (entry: Transaction): boolean =>
  isForeign(entry) &&
  isOnStatement(entry) &&
  !entry.statement_checked &&
  !(entry.trip_segment === 'statement' && entry.rate?.source === 'manual');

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

export const billedFarOff = ({ estimate, home_amount, home_currency: home }: Transaction): boolean =>
  estimate !== null &&
  home_amount !== null &&
  isFarOff(toMinor(home_amount, home), toMinor(estimate.home_amount, home));

const isClose = (billed: Minor, logged: Minor) => abs(billed - logged) * 20n <= logged;

/** How alike a charge and an entry are, likest first. */
const LIKENESS = { same: 0, close: 1, possible: 2 } as const;

interface Comparison {
  likeness: keyof typeof LIKENESS;
  /** Between the home amounts. */
  gap: Minor;
}

/** Null where the charge would be far off as the entry's bill. The same amount as spent is the same whatever it cost. */
function compare(charge: Transaction, entry: Transaction): Comparison | null {
  if (billedType(entry) !== charge.type) return null;
  if (sameAmount(charge, entry)) return { likeness: 'same', gap: 0n };
  const billed = homeMinor(charge, charge.home_currency);
  const logged = homeMinor(entry, charge.home_currency);
  if (billed === null || logged === null || isFarOff(billed, logged)) return null;
  return { likeness: isClose(billed, logged) ? 'close' : 'possible', gap: abs(billed - logged) };
}

/** Cash may be a default that nobody looked at, and "Same amount" may have been tapped before the bill came. */
function mayBeBilled(entry: Transaction, { gap }: Comparison): boolean {
  if (entry.statement_checked) return gap > 0n && entry.estimate !== null && billedDifference(entry) === 0n;
  return awaitsStatement(entry) || (isForeign(entry) && !isOnStatement(entry));
}

/** Among entries that are equally alike: the charge's own card, another card, and then cash or an earlier check. */
function doubtOf(charge: Transaction, entry: Transaction): number {
  if (!awaitsStatement(entry)) return 2;
  return entry.card_id === charge.card_id ? 0 : 1;
}

/** The entries that a new charge may be the bill for, likeliest first. */
export function likelyMatches(charge: Transaction, entries: readonly Transaction[]): Transaction[] {
  return entries
    .flatMap((entry) => {
      const compared = compare(charge, entry);
      if (!compared || !mayBeBilled(entry, compared)) return [];
      return [{ entry, gap: compared.gap, rank: LIKENESS[compared.likeness], doubt: doubtOf(charge, entry) }];
    })
    .sort((a, b) => a.rank - b.rank || a.doubt - b.doubt || largestFirst(b.gap, a.gap))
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
 * The entry that a new charge would repeat without being its bill: one checked at that amount, a payment in the home
 * currency, an earlier charge, or a purchase in installments of which it is one share.
 */
export function alreadyCounted(charge: Transaction, entries: readonly Transaction[]): Transaction | undefined {
  const repeats = entries.filter((entry) => {
    if (billedType(entry) !== charge.type) return false;
    if (entry.share_count !== null && isShareOf(charge, entry, entry.share_count)) return true;
    const compared = compare(charge, entry);
    return compared?.gap === 0n && !mayBeBilled(entry, compared);
  });
  return repeats.find((entry) => entry.card_id === charge.card_id) ?? repeats[0];
}
