import {
  type Category,
  type Day,
  effectOf,
  isSpending,
  type RateBook,
  segmentToAttach,
  type Transaction,
  type Trip,
  withCard,
  withSpender,
} from '@family-ledger/core';

/** Gives a whole purchase as edited, or null where the edit does not fit it. */
export type BulkEdit = (entry: Transaction) => Transaction | null;

export const toCategory =
  (category: Category | undefined): BulkEdit =>
  (entry) =>
    !category || effectOf(entry).total === category.kind ? { ...entry, category_id: category?.id ?? null } : null;

/** Installments cannot be without a card. */
export const toCard =
  (cardId: string | null, rates: RateBook): BulkEdit =>
  (entry) =>
    cardId === null && entry.installment_id !== null ? null : withCard(entry, cardId, rates);

/** A share's date follows from its purchase's. */
export const toDay =
  (day: Day): BulkEdit =>
  (entry) =>
    entry.installment_id === null ? { ...entry, occurred_on: day } : null;

/** Income on a trip would count as a refund. */
export const toTrip =
  (trip: Trip | undefined, today: Day): BulkEdit =>
  (entry) => {
    if (!trip) return { ...entry, trip_id: null, trip_segment: null };
    if (!isSpending(entry)) return null;
    return { ...entry, trip_id: trip.id, trip_segment: entry.trip_segment ?? segmentToAttach(trip, today) };
  };

export const toMember =
  (memberId: string): BulkEdit =>
  (entry) =>
    withSpender(entry, memberId);
