import { NO_TIME } from '../calendar/clock-time';
import { addDays, type Day, inRange } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Card } from '../entities/card';
import type { Category } from '../entities/category';
import { newRow } from '../entities/entities';
import type { MessageFacts } from '../entities/kept-message';
import { isLive } from '../entities/ledger-row';
import type { MessageTrace, Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { fieldsOfKind, isRefund } from '../entries/effect';
import { newestFirst } from '../entries/filter';
import { merchantsOf } from '../entries/merchants';
import { purchaseDay } from '../installments/shares';
import { merchantKey } from '../entries/search';
import { withCard, withRate } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { sumOf, toMinor } from '../money/money';
import { sameAmount } from '../money/price';
import type { RateBook } from '../money/rates';
import { tripTakes } from '../trips/status';
import { cardFinder } from './cards';

/** How far before a cancellation its purchase is looked for. */
export const CANCELLED_WITHIN_DAYS = 120;

/** The ledger that messages come into. */
export interface MessageLedger {
  householdId: string;
  /** Whose messages they are. */
  memberId: string;
  home: Currency;
  today: Day;
  now: Timestamp;
  rates: RateBook;
  cards: readonly Card[];
  categories: readonly Category[];
  trips: readonly Trip[];
  /** Live whole purchases: at least those around the messages' dates, and the latest for each `habitKey`. */
  entries: readonly Transaction[];
}

export type PaymentFacts = MessageFacts & { amount: string; currency: Currency };

export const isPayment = (facts: MessageFacts): facts is PaymentFacts =>
  facts.amount !== null && facts.currency !== null;

export const traceOf = (key: string, facts: MessageFacts): MessageTrace => ({
  key,
  card: facts.card,
  months: null,
  partial: facts.day === null || facts.merchant === null,
});

/** The trip that was under way. A message is dated at home, where the last evening abroad may be the next day. */
function tripOn(day: Day, currency: Currency, trips: readonly Trip[]): Trip | undefined {
  const during = (trip: Trip, extraDays: number) =>
    isLive(trip) && inRange(day, { from: trip.start_on, to: addDays(trip.end_on, extraDays) });
  const local = trips.filter((trip) => trip.local_currency === currency);
  return (
    local.find((trip) => during(trip, 0)) ??
    trips.find((trip) => during(trip, 0)) ??
    local.find((trip) => during(trip, 1))
  );
}

/** Messages cut a shop's name short, each at its own length. */
function isSameShop(a: string | null, b: string | null): boolean {
  const first = merchantKey(a);
  const second = merchantKey(b);
  return first !== '' && second !== '' && (first.startsWith(second) || second.startsWith(first));
}

/** The latest purchase with that much left to refund: at that shop, or where a shop is not named, of that very amount. */
function cancelledPurchase(refund: Transaction, entries: readonly Transaction[]): Transaction | undefined {
  const minor = ({ amount, currency }: Transaction) => toMinor(amount, currency);
  const refunds = entries.filter(isRefund);
  const refunded = ({ id }: Transaction) =>
    sumOf(
      refunds.filter(({ refund_of }) => refund_of === id),
      minor,
    );
  const range = { from: addDays(refund.occurred_on, -CANCELLED_WITHIN_DAYS), to: refund.occurred_on };
  const possible = entries
    .filter((entry) => entry.type === 'expense' && entry.currency === refund.currency)
    .filter((entry) => inRange(entry.occurred_on, range))
    .filter((entry) => !entry.card_id || !refund.card_id || entry.card_id === refund.card_id)
    .filter((entry) => isSameShop(entry.merchant, refund.merchant) || sameAmount(entry, refund))
    .filter((entry) => minor(entry) - refunded(entry) >= minor(refund))
    .sort(newestFirst);
  const atShop = possible.filter((entry) => isSameShop(entry.merchant, refund.merchant));
  return (
    atShop.find((entry) => sameAmount(entry, refund)) ??
    atShop[0] ??
    possible.find((entry) => !entry.merchant || !refund.merchant)
  );
}

/** The refund where its purchase is found: in that purchase's category and trip, and at its rate. */
export function asRefundOf(refund: Transaction, entries: readonly Transaction[], today: Day, trips: readonly Trip[]) {
  const purchase = cancelledPurchase(refund, entries);
  if (!purchase) return refund;
  const trip = trips.find(({ id }) => id === purchase.trip_id);
  const linked: Transaction = {
    ...refund,
    refund_of: purchase.id,
    rate_day: purchaseDay(purchase),
    merchant: purchase.merchant ?? refund.merchant,
    category_id: purchase.category_id ?? refund.category_id,
    card_id: refund.card_id ?? purchase.card_id,
    trip_id: trip?.id ?? null,
    trip_segment: trip ? (tripTakes(trip, purchase.trip_segment, today) ? purchase.trip_segment : 'statement') : null,
  };
  return purchase.rate && purchase.home_currency === refund.home_currency ? withRate(linked, purchase.rate) : linked;
}

/** Gives the function that makes the entry for what a message says, with the card and category that go with it. */
export function entryMaker(ledger: MessageLedger) {
  const { home, today, now, rates, entries } = ledger;
  const findCard = cardFinder(ledger.cards, entries, ledger.memberId);
  const merchants = new Map(merchantsOf(entries, 'expense').map((merchant) => [merchant.key, merchant]));
  const isUsable = (rows: readonly (Card | Category)[], id: string | null | undefined) =>
    rows.some((row) => row.id === id && isLive(row) && !row.archived);

  return (key: string, facts: PaymentFacts, receivedOn: Day = today): Transaction => {
    const { amount, currency } = facts;
    const day = facts.day ?? receivedOn;
    const usual = merchants.get(merchantKey(facts.merchant));
    const usualCard = facts.card === null && isUsable(ledger.cards, usual?.card_id) ? usual?.card_id : null;
    const trip = currency === home ? undefined : tripOn(day, currency, ledger.trips);
    const entry = newRow('transaction', {
      ...fieldsOfKind(facts.cancelled ? 'refund' : 'expense'),
      id: key,
      household_id: ledger.householdId,
      member_id: ledger.memberId,
      created_at: now,
      updated_at: now,
      amount,
      currency,
      home_currency: home,
      occurred_on: day,
      occurred_time: facts.time ?? NO_TIME,
      merchant: facts.merchant,
      category_id: isUsable(ledger.categories, usual?.category_id) ? usual?.category_id : null,
      card_id: findCard(facts.card) ?? usualCard ?? null,
      trip_id: trip?.id ?? null,
      trip_segment: trip ? (tripTakes(trip, 'on_trip', today) ? 'on_trip' : 'statement') : null,
      message: { ...traceOf(key, facts), months: facts.cancelled ? null : facts.months },
    });
    return withRate(entry, rates.rateOn(day, currency, home));
  };
}

/** An entry once it is known to be what a message reports. The message fills in only what the entry lacks. */
export const withMessage = (entry: Transaction, reported: Transaction, rates: RateBook): Transaction => ({
  ...withCard(entry, entry.card_id ?? reported.card_id, rates),
  merchant: entry.merchant ?? reported.merchant,
  category_id: entry.category_id ?? reported.category_id,
  message: reported.message && { ...reported.message, months: null },
});
