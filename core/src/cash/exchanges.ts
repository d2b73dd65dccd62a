import { cashEntryId } from '../entities/derived-ids';
import { newRow } from '../entities/entities';
import type { CashMove, Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { fieldsOfKind } from '../entries/effect';
import { withRate } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { abs } from '../money/fraction';
import { fromMinor, type Minor } from '../money/money';
import { sameAmount, type Spending } from '../money/price';
import { manualRate, type RateBook } from '../money/rates';
import { isRateFigure } from '../money/typed';
import { cashMoveOf } from './moves';
import { averageCost, suggestedRate, type Wallet, type Wallets } from './wallet';

// Each function takes a `base` entry, which says by whom, when and on which trip, and gives the entries to save.

export interface ExchangeTerms {
  /** Only a withdrawal may leave the amount out. It is then estimated at its day's rate. */
  paid: { amount: string | null; currency: Currency };
  received: Spending;
  withdrawn: boolean;
  cardId: string | null;
  fee: Spending | null;
}

interface Surroundings {
  rates: RateBook;
  wallets: Wallets;
  /** What was saved with the exchange that is being edited. */
  companions?: readonly Transaction[];
}

function companionOf(base: Transaction, cash_move: CashMove, { amount, currency }: Spending): Transaction {
  const { household_id, updated_at, created_at, member_id, occurred_on, occurred_time, home_currency } = base;
  const made = { household_id, updated_at, created_at, member_id, occurred_on, occurred_time, home_currency };
  const placed = { trip_id: base.trip_id, trip_segment: base.trip_segment, cash_move, cash_move_of: base.id };
  const type = cash_move === 'fee' ? 'expense' : 'transfer';
  return newRow('transaction', { ...made, ...placed, id: cashEntryId(base.id, type), type, amount, currency });
}

/** A companion that was saved before keeps its other fields, and its price while its amount is the same. */
function pricedCompanion(made: Transaction, { rates, wallets, companions }: Surroundings): Transaction {
  const saved = companions?.find(({ id }) => id === made.id);
  const { amount, currency, card_id, occurred_on, occurred_time } = made;
  const entry = saved ? { ...saved, amount, currency, card_id, occurred_on, occurred_time } : made;
  return saved && sameAmount(saved, made) ? entry : withRate(entry, suggestedRate(entry, rates, wallets));
}

/** At what was paid for it, or else at its day's rate. An edit that leaves the figures alone keeps its statement check. */
function pricedAt(entry: Transaction, before: Transaction, homeAmount: string | null, rates: RateBook): Transaction {
  const { home_amount, home_currency: currency } = before;
  const isSamePrice =
    home_amount !== null &&
    (homeAmount === null
      ? Boolean(before.rate?.as_of)
      : sameAmount({ amount: homeAmount, currency }, { amount: home_amount, currency }));
  if (isSamePrice && sameAmount(entry, before)) return entry;
  return withRate(entry, isRateFigure(homeAmount) ? manualRate(entry.amount, homeAmount) : suggestedRate(entry, rates));
}

function transfersOf(base: Transaction, terms: ExchangeTerms, around: Surroundings): [Transaction, ...Transaction[]] {
  const { paid, received, withdrawn, cardId } = terms;
  const { rates } = around;
  const transfer: Transaction = { ...base, type: 'transfer', card_id: withdrawn ? cardId : null, cash_move_of: null };
  if (paid.amount === null || paid.currency === base.home_currency) {
    const cash_move = withdrawn ? 'withdrawal' : 'exchange';
    return [pricedAt({ ...transfer, ...received, cash_move }, base, paid.amount, rates)];
  }
  const given = { amount: paid.amount, currency: paid.currency };
  if (received.currency === base.home_currency) {
    return [pricedAt({ ...transfer, ...given, cash_move: 'change_back' }, base, received.amount, rates)];
  }
  const out = pricedCompanion(companionOf(base, 'swap_out', given), around);
  const into: Transaction = { ...transfer, ...received, cash_move: 'swap_in', cash_move_of: out.id };
  return [pricedAt(into, base, out.home_amount, rates), out];
}

/**
 * An exchange, a withdrawal or a change back, then what goes with it: the cash given up for another foreign currency,
 * and the fee, which alone is spending.
 */
export function exchangeEntries(
  base: Transaction,
  terms: ExchangeTerms,
  around: Surroundings,
): [Transaction, ...Transaction[]] {
  const transfers = transfersOf(base, terms, around);
  if (!terms.fee) return transfers;
  const fee = { ...companionOf(base, 'fee', terms.fee), card_id: transfers[0].card_id };
  return [...transfers, pricedCompanion(fee, around)];
}

/** The terms that a saved exchange was made with. */
export function termsOf(exchange: Transaction, companions: readonly Transaction[]): ExchangeTerms {
  const spent = ({ amount, currency }: Transaction): Spending => ({ amount, currency });
  const companion = (move: CashMove) => companions.filter((entry) => cashMoveOf(entry) === move).map(spent)[0];
  const { home_amount, home_currency: currency, cash_move, rate } = exchange;
  const rest = { withdrawn: cash_move === 'withdrawal', cardId: exchange.card_id, fee: companion('fee') ?? null };
  if (cash_move === 'change_back')
    return { ...rest, paid: spent(exchange), received: { amount: home_amount ?? '0', currency } };
  const paid = { amount: rest.withdrawn && rate?.as_of ? null : home_amount, currency };
  return { ...rest, paid: companion('swap_out') ?? paid, received: spent(exchange) };
}

const atCost = (entry: Transaction, wallet: Wallet, rates: RateBook): Transaction =>
  withRate(entry, averageCost(wallet) ?? suggestedRate(entry, rates));

/** Cash that is missing was spent, and cash that is over lowers spending. Null when the count agrees. */
export function countEntry(base: Transaction, wallet: Wallet, counted: Minor, rates: RateBook): Transaction | null {
  const { currency } = wallet;
  const missing = wallet.left - counted;
  if (missing === 0n) return null;
  const kind = fieldsOfKind(missing > 0n ? 'expense' : 'refund');
  const amount = fromMinor(abs(missing), currency);
  return atCost({ ...base, ...kind, amount, currency, card_id: null, cash_move: 'count' }, wallet, rates);
}

/** Takes all that is left out of `base`'s trip and into `next`, at its cost. */
export function carryEntries(base: Transaction, wallet: Wallet, next: Trip, rates: RateBook): Transaction[] {
  const cash = { amount: fromMinor(wallet.left, wallet.currency), currency: wallet.currency };
  const into = { ...companionOf(base, 'carry_in', cash), trip_id: next.id };
  const out: Transaction = { ...base, ...cash, type: 'transfer', cash_move: 'carry_out', cash_move_of: into.id };
  return [out, into].map((entry) => atCost(entry, wallet, rates));
}

/**
 * The id for the wallet's next count or carry of that day. Two members who do the same thing offline arrive at the same
 * id, so it is done once.
 */
export function nextCashId(key: [tripId: string, ...rest: string[]], entries: readonly Transaction[]): string {
  const taken = new Set(entries.map(({ id }) => id));
  for (let serial = 1; ; serial += 1) {
    const id = cashEntryId(...key, String(serial));
    if (!taken.has(id)) return id;
  }
}
