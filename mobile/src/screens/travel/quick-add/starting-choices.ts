import {
  ascending,
  cashMoveOf,
  type Currency,
  type Transaction,
  type Trip,
  type TripSegment,
  walletsOf,
} from '@family-ledger/core';

interface Traveller {
  memberId: string;
  /** The card last used anywhere on this phone. */
  lastCardId: string | null;
  isUsable: (cardId: string) => boolean;
}

/**
 * The currency and card that quick add starts with: those of the member's last expense in that segment of the trip, so
 * that groceries logged at home in between change neither. A first flight is bought at home, and a first expense
 * there is paid from the wallet if it has one. A statement is in the home currency, and is that of the card last used on
 * the trip.
 */
export function startingChoices(
  trip: Trip,
  segment: TripSegment,
  entries: Transaction[],
  { memberId, lastCardId, isUsable }: Traveller,
): { currency: Currency; cardId: string | null } {
  const expenses = entries
    .filter((entry) => entry.type === 'expense' && cashMoveOf(entry) === null)
    .sort(ascending((entry) => entry.created_at))
    .reverse();
  const mine = expenses.filter((entry) => entry.member_id === memberId);
  const usable = (cardIds: (string | null)[]) => cardIds.find((id) => id && isUsable(id)) ?? null;
  if (segment === 'statement') {
    const used = [...mine, ...expenses].map((entry) => entry.card_id);
    return { currency: trip.home_currency, cardId: usable([...used, lastCardId]) };
  }
  const last = mine.find((entry) => entry.trip_segment === segment);
  const hasCash = () => walletsOf(trip, entries, trip.home_currency).has(trip.local_currency);
  if (!last && segment === 'on_trip' && hasCash()) return { currency: trip.local_currency, cardId: null };
  return {
    currency: last?.currency ?? (segment === 'flight' ? trip.home_currency : trip.local_currency),
    cardId: usable([last ? last.card_id : lastCardId]),
  };
}
