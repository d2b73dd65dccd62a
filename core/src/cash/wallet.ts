import type { Day } from '../calendar/days';
import { ascending, groupBy } from '../collections';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { effectOf, isSpending } from '../entries/effect';
import { homeMinor } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { fromMinor, type Minor, toMinor } from '../money/money';
import { convert, type Rate, type RateBook } from '../money/rates';
import { cashDirection, cashMoveOf, isExchange } from './moves';

/** A trip's cash in one currency. It is worked out from the trip's entries and never stored, so every phone agrees. */
export interface Wallet {
  currency: Currency;
  /** Below zero when more was spent than was recorded as coming in. */
  left: Minor;
  received: Minor;
  spent: Minor;
  /** Changed back, changed into another currency, or carried into another trip. */
  takenOut: Minor;
  /** The day on which cash first came in. */
  since: Day;
  /** The trip's last day. */
  until: Day;
  /** The average cost of the cash on hand after each exchange, oldest first. */
  costs: { from: Day; rate: Rate }[];
}

export type Wallets = ReadonlyMap<Currency, Wallet>;

const cashRate = (from: string, to: string): Rate => ({ from, to, as_of: null, source: 'cash' });

/** What the cash on hand costs now. Null while no exchange has a price. */
export const averageCost = (wallet: Wallet): Rate | null => wallet.costs.at(-1)?.rate ?? null;

/**
 * Spending without a card. A booking from before there was any cash, a statement's charge and a fee were paid otherwise,
 * and so is what a friend repays once the trip is over.
 */
export function isPaidFrom(wallet: Wallet, entry: Transaction): boolean {
  if (entry.currency !== wallet.currency || entry.card_id !== null || !isSpending(entry)) return false;
  if (entry.trip_segment === 'statement' || cashMoveOf(entry) === 'fee') return false;
  if (entry.repaid_by && entry.occurred_on > wallet.until) return false;
  const isBooking = entry.trip_segment === 'flight' || entry.trip_segment === 'lodging';
  return !isBooking || entry.rate?.source === 'cash' || entry.occurred_on >= wallet.since;
}

/** What the entry adds to the cash left. */
export function cashChange(wallet: Wallet, entry: Transaction): Minor {
  if (entry.currency !== wallet.currency) return 0n;
  const direction = isPaidFrom(wallet, entry) ? -effectOf(entry).sign : cashDirection(entry);
  return direction === 0n ? 0n : direction * toMinor(entry.amount, entry.currency);
}

/** The average cost once `entry` has come in. It moves only then, so spending never rounds it. */
function costAfter(wallet: Wallet, entry: Transaction, home: Currency): Rate | null {
  const { currency, left } = wallet;
  const paid = homeMinor(entry, home);
  if (!paid) return null;
  const before = averageCost(wallet);
  if (!before || left <= 0n) return cashRate(entry.amount, fromMinor(paid, home));
  const held = left + toMinor(entry.amount, currency);
  return cashRate(fromMinor(held, currency), fromMinor(convert(left, currency, home, before) + paid, home));
}

function apply(wallet: Wallet, entry: Transaction, home: Currency): void {
  const change = cashChange(wallet, entry);
  if (cashDirection(entry) === 1n) {
    const rate = costAfter(wallet, entry, home);
    if (rate) wallet.costs.push({ from: entry.occurred_on, rate });
    wallet.received += change;
  } else if (isExchange(entry)) wallet.takenOut -= change;
  else wallet.spent -= change;
  wallet.left += change;
}

const emptyWallet = (currency: Currency, since: Day, until: Day): Wallet => ({
  currency,
  since,
  until,
  left: 0n,
  received: 0n,
  spent: 0n,
  takenOut: 0n,
  costs: [],
});

/** A trip's stored cash rate is its first exchange. */
function storedWallet({ cash_rate, start_on, end_on, home_currency }: Trip, home: Currency): Wallet[] {
  if (!cash_rate) return [];
  const received = toMinor(cash_rate.from, cash_rate.currency);
  const costs = home_currency === home ? [{ from: '', rate: cashRate(cash_rate.from, cash_rate.to) }] : [];
  return [{ ...emptyWallet(cash_rate.currency, start_on, end_on), left: received, received, costs }];
}

const inOrderMade = ascending<Transaction>((entry) => entry.occurred_on + entry.created_at + entry.id);

/** One wallet for each currency that came in, in the order in which they did. */
export function walletsOf(trip: Trip, rows: readonly Transaction[], home: Currency): Wallets {
  const own = rows.filter((row) => isLive(row) && row.trip_id === trip.id);
  const wallets = new Map(storedWallet(trip, home).map((wallet) => [wallet.currency, wallet]));
  for (const { currency, occurred_on } of own.filter((row) => cashDirection(row) === 1n).sort(inOrderMade)) {
    if (!wallets.has(currency)) wallets.set(currency, emptyWallet(currency, occurred_on, trip.end_on));
  }
  for (const [currency, entries] of groupBy(own, (row) => row.currency)) {
    const wallet = wallets.get(currency);
    if (!wallet) continue;
    const moving = entries.filter((entry) => isExchange(entry) || isPaidFrom(wallet, entry));
    for (const entry of moving.sort(inOrderMade)) apply(wallet, entry, home);
  }
  return wallets;
}

/** The average cost at the end of that day. Cash that was spent before its exchange was recorded takes the first one's. */
export const costOn = ({ costs }: Wallet, day: Day): Rate | null =>
  (costs.filter(({ from }) => from <= day).at(-1) ?? costs[0])?.rate ?? null;

/** The rate that a new entry takes: the average cost of the cash that pays for it, else its day's. */
export function suggestedRate(entry: Transaction, rates: RateBook, wallets?: Wallets): Rate | null {
  if (entry.currency === entry.home_currency) return null;
  const wallet = wallets?.get(entry.currency);
  const isCash = wallet && (isPaidFrom(wallet, entry) || cashDirection(entry) === -1n);
  const cost = isCash ? costOn(wallet, entry.occurred_on) : null;
  return cost ?? rates.rateOn(entry.occurred_on, entry.currency, entry.home_currency);
}

/** The currencies that a trip was planned with, then any other that it holds cash in. */
export const currenciesOf = (trip: Trip, wallets: Wallets): Currency[] => [
  ...new Set([trip.local_currency, ...trip.other_currencies, ...wallets.keys()]),
];
