import type { Day } from '../calendar/days';
import type { EntityRow, Rows } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import type { CashRate } from '../entities/trip';
import { fitsLedger } from '../entries/pricing';
import { Refusal } from '../errors';
import { groupShares, joinShares, purchaseDay, type Shares, spreadPrice } from '../installments/shares';
import type { Currency } from '../money/currencies';
import { fraction, over, roundHalfUp, scaledToDecimal, times } from '../money/fraction';
import { fromMinor, moneyError, toMinor } from '../money/money';
import { type Price, priceAt, priceOn } from '../money/price';
import { convert, isPaidRate, type Rate, type RateBook } from '../money/rates';

/** The fields that are in the home currency, for each entity that has any. */
export const FIGURES = {
  budget: ['amount'],
  card: ['goal'],
  trip: ['budget', 'cash_rate'],
  transaction: ['home_amount', 'rate_to_home', 'rate', 'estimate'],
} as const;

export type PricedEntity = keyof typeof FIGURES;
type PricedRow = Rows[PricedEntity];

export const isPriced = (item: EntityRow): item is EntityRow<PricedEntity> => item.entity in FIGURES;

export const figuresOf = <Row extends PricedRow>(entity: PricedEntity, row: Row): Partial<Row> =>
  Object.fromEntries(
    [...FIGURES[entity], 'home_currency'].map((field) => [field, Reflect.get(row, field)]),
  ) as Partial<Row>;

export interface Restatement {
  home: Currency;
  rates: RateBook;
  today: Day;
}

// Restating always starts from what a member set, so that rounding never builds up and switching back is exact.
const asSet = <Row extends PricedRow>(row: Row): Row => ({ ...row, ...row.as_set, as_set: null });

function rateOn(day: Day, from: Currency, { home, rates }: Restatement): Rate {
  const rate = rates.rateOn(day, from, home);
  if (!rate) throw new Refusal('rates_missing');
  return rate;
}

function restatePrice(whole: Transaction, price: Pick<Price, 'home_amount' | 'rate'>, to: Restatement): Price {
  const day = purchaseDay(whole);
  const from = whole.home_currency;
  if (price.home_amount === null || whole.currency === to.home) return priceOn(whole, to.home, day, to.rates);
  if (price.rate && isPaidRate(price.rate)) {
    // What a member really paid is converted, not priced afresh.
    const paid = convert(toMinor(price.home_amount, from), from, to.home, rateOn(day, from, to));
    if (paid > 0n) return priceAt(whole, to.home, { ...price.rate, from: whole.amount, to: fromMinor(paid, to.home) });
  }
  return priceAt(whole, to.home, rateOn(day, whole.currency, to));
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

/** A limit above zero stays above zero, however small it gets. */
function restateLimit(amount: string | null, from: Currency, to: Restatement): string | null {
  if (amount === null) return null;
  const minor = toMinor(amount, from);
  const converted = minor === 0n ? 0n : convert(minor, from, to.home, rateOn(to.today, from, to)) || 1n;
  const restated = fromMinor(converted, to.home);
  if (moneyError(restated, 'home', to.home)) throw new Refusal('home_amount_too_large');
  return restated;
}

function restateCashRate(cash: CashRate | null, from: Currency, to: Restatement): CashRate | null {
  if (!cash || cash.currency === to.home) return null;
  const rate = rateOn(to.today, from, to);
  const paid = roundHalfUp(times(fraction(cash.to), over(fraction(rate.to), fraction(rate.from))), 8);
  return paid > 0n ? { ...cash, to: scaledToDecimal(paid, 8) } : null;
}

/** A budget, card or trip in another home currency, at today's rate. */
export function restateLimits<Item extends EntityRow<Exclude<PricedEntity, 'transaction'>>>(
  item: Item,
  to: Restatement,
): Item {
  if (item.row.home_currency === to.home) return item;
  const row = asSet(item.row);
  const from = row.home_currency;
  if (from === to.home) return { ...item, row };
  const figures =
    'goal' in row
      ? { goal: restateLimit(row.goal, from, to) }
      : 'budget' in row
        ? { budget: restateLimit(row.budget, from, to), cash_rate: restateCashRate(row.cash_rate, from, to) }
        : { amount: restateLimit(row.amount, from, to) };
  return { ...item, row: { ...row, ...figures, home_currency: to.home, as_set: figuresOf(item.entity, row) } };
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
