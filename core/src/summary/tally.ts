import type { Day } from '../calendar/days';
import type { Transaction } from '../entities/transaction';
import { isFixedCost } from '../entries/filter';
import { homeMinor, isApproximate } from '../entries/pricing';
import type { Minor } from '../money/money';

type Shared = 'type' | 'refund' | 'member_id' | 'category_id' | 'card_id' | 'trip_id' | 'home_currency' | 'merchant';

/**
 * Entries that count alike, added up with no sign. A database can make these without knowing any money rule, and the
 * rules are then applied to each tally as they would be to each entry.
 */
export interface Tally extends Pick<Transaction, Shared> {
  /** The first day of the span of days that it covers. */
  day: Day;
  fixed: boolean;
  approximate: boolean;
  /** In `home_currency`, over the entries that have a price. */
  amount: Minor;
  count: number;
  unpriced: number;
}

export function tallyOf(entry: Transaction): Tally {
  const { type, refund, member_id, category_id, card_id, trip_id, home_currency, merchant } = entry;
  const amount = homeMinor(entry, home_currency);
  return {
    type,
    refund,
    member_id,
    category_id,
    card_id,
    trip_id,
    home_currency,
    merchant,
    day: entry.occurred_on,
    fixed: isFixedCost(entry),
    approximate: isApproximate(entry),
    amount: amount ?? 0n,
    count: 1,
    unpriced: Number(amount === null),
  };
}
