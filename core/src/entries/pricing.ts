import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { groupShares, joinShares, purchaseDay, spreadPrice } from '../installments/shares';
import type { Currency } from '../money/currencies';
import { type Minor, toMinor } from '../money/money';
import { priceAt } from '../money/price';
import { daysAway, isFarFrom, type Rate, type RateBook } from '../money/rates';
import { isProvisional, rateDayOf, realRateFor } from './provisional';

export const isPending = (entry: Transaction): boolean => entry.home_amount === null;

/** Null while the entry waits for a rate, or for the backend to restate it in a new home currency. */
export const homeMinor = (entry: Transaction, home: Currency): Minor | null =>
  entry.home_amount === null || entry.home_currency !== home ? null : toMinor(entry.home_amount, home);

/** Reprices the entry. Whatever a card statement said of it no longer holds. */
export const withRate = (entry: Transaction, rate: Rate | null): Transaction => ({
  ...entry,
  ...priceAt(entry, entry.home_currency, rate),
  statement_checked: false,
  estimate: null,
});

/**
 * Editing the amount keeps the entry's rate. A statement billed the old amount, so a checked entry goes back to the rate
 * of its estimate, or to `fallback` if it never had one.
 */
export function withAmount(entry: Transaction, amount: string, fallback: Rate | null = null): Transaction {
  if (entry.amount !== '' && toMinor(amount, entry.currency) === toMinor(entry.amount, entry.currency)) return entry;
  return withRate({ ...entry, amount }, entry.statement_checked ? (entry.estimate?.rate ?? fallback) : entry.rate);
}

/** A cash rate says what the cash cost, so an entry that moves to a card takes its day's rate. Any other price stays. */
export function withCard(entry: Transaction, cardId: string | null, rates: RateBook): Transaction {
  const moved = { ...entry, card_id: cardId };
  if (cardId === null || entry.card_id !== null || entry.rate?.source !== 'cash') return moved;
  return withRate(moved, rates.rateOn(purchaseDay(entry), entry.currency, entry.home_currency));
}

/** Whether the backend has yet to give the entry its lasting price. */
export const awaitsRate = (entry: Transaction): boolean => isPending(entry) || isProvisional(entry);

/** A starter price that was set aside for a change of home currency goes with the one that is replaced. */
const withoutStarterAsSet = (share: Transaction): Transaction =>
  share.as_set?.rate?.source === 'starter' ? { ...share, as_set: null } : share;

/**
 * The pending and provisional entries that `rates` can price, priced. `entries` must hold all the live shares of each
 * purchase.
 */
export const fillPending = (entries: Transaction[], rates: RateBook): Transaction[] =>
  groupShares(entries.filter(isLive)).flatMap((shares) => {
    const whole = joinShares(shares);
    if (!awaitsRate(whole)) return [];
    const { currency, home_currency: home } = whole;
    const rate = isPending(whole) ? rates.rateOn(rateDayOf(whole), currency, home) : realRateFor(whole, rates);
    const filled = { ...whole, ...priceAt(whole, home, rate) };
    return isPending(filled) || !fitsLedger(filled) ? [] : spreadPrice(filled, shares.map(withoutStarterAsSet));
  });

/** Whether the converted figures fit numeric(14,2) and numeric(18,8). */
export const fitsLedger = ({ home_amount, rate_to_home }: Transaction): boolean =>
  !/^\d{13}/.test(home_amount ?? '') && !/^\d{11}/.test(rate_to_home ?? '');

/** Priced with a rate from more than a week away from its date. */
export const isApproximate = (entry: Transaction): boolean => isFarFrom(rateDayOf(entry), entry.rate);

export interface Repricing {
  before: Transaction;
  after: Transaction;
}

/** What updating would do to those whole entries that are approximate and now have a closer rate. */
export const repricings = (wholes: Transaction[], rates: RateBook): Repricing[] =>
  wholes.filter(isApproximate).flatMap((before) => {
    const home = before.home_currency;
    const day = rateDayOf(before);
    const rate = rates.rateOn(day, before.currency, home);
    if (!rate || daysAway(day, rate) >= daysAway(day, before.rate)) return [];
    return [{ before, after: withRate(before, rate) }];
  });
