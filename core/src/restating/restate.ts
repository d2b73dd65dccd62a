import type { EntityRow } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { fitsLedger } from '../entries/pricing';
import { Refusal } from '../errors';
import { groupShares, joinShares, purchaseDay, type Shares, spreadPrice } from '../installments/shares';
import { fromMinor, toMinor } from '../money/money';
import { type Price, priceAt, priceOn } from '../money/price';
import { convert, isPaidRate } from '../money/rates';
import { figuresOf, isPriced, requiredRate, type Restatement } from './figures';
import { restateLimits } from './limits';

export * from './figures';
export * from './limits';

const asSet = (share: Transaction): Transaction => ({ ...share, ...share.as_set, as_set: null });

function restatePrice(whole: Transaction, price: Pick<Price, 'home_amount' | 'rate'>, to: Restatement): Price {
  const day = purchaseDay(whole);
  const from = whole.home_currency;
  if (price.home_amount === null || whole.currency === to.home) return priceOn(whole, to.home, day, to.rates);
  if (price.rate && isPaidRate(price.rate)) {
    // What a member really paid is converted, not priced afresh.
    const paid = convert(toMinor(price.home_amount, from), from, to.home, requiredRate(day, from, to));
    if (paid > 0n) return priceAt(whole, to.home, { ...price.rate, from: whole.amount, to: fromMinor(paid, to.home) });
  }
  return priceAt(whole, to.home, requiredRate(day, whole.currency, to));
}

export function restateShares(shares: Shares, to: Restatement): Transaction[] {
  if (shares[0].home_currency === to.home) return shares;
  const set = shares.map(asSet) as Shares;
  const whole = joinShares(set);
  if (whole.home_currency === to.home) return set;
  const estimate = whole.estimate && restatePrice(whole, whole.estimate, to);
  const restated: Transaction = {
    ...whole,
    ...restatePrice(whole, whole, to),
    home_currency: to.home,
    estimate: estimate?.home_amount ? { home_amount: estimate.home_amount, rate: estimate.rate } : null,
  };
  if (!fitsLedger(restated)) throw new Refusal('home_amount_too_large');
  const remembered = set.map((share) => ({ ...share, as_set: figuresOf('transaction', share) }) as Transaction);
  return spreadPrice(restated, remembered);
}

/**
 * The live rows that a change of home currency rewrites, rewritten. `items` must hold all the live shares of each
 * purchase. Throws a Refusal when a rate is missing or a figure no longer fits.
 */
export function restate(items: readonly EntityRow[], to: Restatement): EntityRow[] {
  const outdated = items.filter(isPriced).filter(({ row }) => isLive(row) && row.home_currency !== to.home);
  const entries = outdated.flatMap((item) => (item.entity === 'transaction' ? [item.row] : []));
  return [
    ...outdated.flatMap((item) => (item.entity === 'transaction' ? [] : [restateLimits(item, to)])),
    ...groupShares(entries)
      .flatMap((shares) => restateShares(shares, to))
      .map((row): EntityRow => ({ entity: 'transaction', row })),
  ];
}
