import type { Day } from '../calendar/days';
import type { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { purchaseDay } from '../installments/shares';
import { fromMinor, type Minor, sumOf, toMinor } from '../money/money';
import { convert } from '../money/rates';
import { tripTakes } from '../trips/status';
import { homeMinor } from './pricing';

/** A refund in another currency goes by its home amount, at the purchase's rate. */
function inCurrencyOf(purchase: Transaction, refund: Transaction): Minor {
  const { currency, home_currency: home, rate } = purchase;
  if (refund.currency === currency) return toMinor(refund.amount, currency);
  const atHome = homeMinor(refund, home) ?? 0n;
  if (currency === home) return atHome;
  return rate ? convert(atHome, home, currency, { from: rate.to, to: rate.from }) : 0n;
}

/** How much of a purchase these refunds have given back, in its own currency. */
export const refundedPart = (purchase: Transaction, refunds: readonly Transaction[]): Minor =>
  sumOf(refunds, (refund) => inCurrencyOf(purchase, refund));

/** What can still be given back, never below zero. */
export function refundablePart(purchase: Transaction, refunds: readonly Transaction[]): Minor {
  const left = toMinor(purchase.amount, purchase.currency) - refundedPart(purchase, refunds);
  return left > 0n ? left : 0n;
}

interface RefundCircumstances {
  today: Day;
  /** The refunds that the purchase already has. */
  earlier: readonly Transaction[];
  trip: Trip | undefined;
}

/**
 * What a refund of a whole purchase starts as: all that is left of it, at its rate, and filed wherever the purchase is.
 * A trip that has closed takes it under Card statements.
 */
export function refundFields(purchase: Transaction, { today, earlier, trip }: RefundCircumstances) {
  const { member_id, currency, rate, category_id, card_id, note, merchant, trip_id, trip_segment } = purchase;
  return {
    type: 'income',
    refund: true,
    refund_of: purchase.id,
    rate_day: purchaseDay(purchase),
    amount: fromMinor(refundablePart(purchase, earlier), currency),
    occurred_on: today,
    trip_segment: trip && !tripTakes(trip, trip_segment, today) ? 'statement' : trip_segment,
    personal: purchase.personal,
    member_id,
    currency,
    rate,
    category_id,
    card_id,
    note,
    merchant,
    trip_id,
  } satisfies Partial<Transaction>;
}
