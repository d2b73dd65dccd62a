import {
  ascending,
  awaitsStatement,
  type Currency,
  type Transaction,
  type Trip,
  type TripSegment,
} from '@family-ledger/core';

interface Traveller {
  memberId: string;
  /** The card last used anywhere on this phone. */
  lastCardId: string | null;
  isUsable: (cardId: string) => boolean;
}

const lastMade = (entries: Transaction[]) => entries.sort(ascending((entry) => entry.created_at)).at(-1);

/**
 * The currency and card that quick add starts with: those of the member's last expense in that segment of the trip, so
 * that groceries logged at home in between change neither. A statement is in the home currency, and is a card's.
 */
export function startingChoices(
  trip: Trip,
  segment: TripSegment,
  entries: Transaction[],
  { memberId, lastCardId, isUsable }: Traveller,
): { currency: Currency; cardId: string | null } {
  const mine = (entry: Transaction) => entry.member_id === memberId && entry.type === 'expense';
  const last = lastMade(entries.filter((entry) => mine(entry) && entry.trip_segment === segment));
  const usable = (...cardIds: (string | null | undefined)[]) => cardIds.find((id) => id && isUsable(id)) ?? null;
  if (segment === 'statement') {
    const unchecked = entries.filter(awaitsStatement);
    const waiting = unchecked.find(mine) ?? unchecked[0];
    return { currency: trip.home_currency, cardId: usable(last?.card_id, waiting?.card_id, lastCardId) };
  }
  return { currency: last?.currency ?? trip.local_currency, cardId: usable(last ? last.card_id : lastCardId) };
}
