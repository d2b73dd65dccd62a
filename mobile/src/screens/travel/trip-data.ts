import {
  daysBetween,
  type Day,
  type Trip,
  tripDayNumber,
  tripLength,
  tripStatus,
  tripSummary,
  type TripSummary,
} from '@family-ledger/core';
import type { TFunction } from 'i18next';
import { type ReactElement, useMemo } from 'react';

import { useHomeCurrency, useRowsById, useToday, useTripEntries } from '@/hooks';

/** What each view of a trip is drawn from. `header` holds the totals, and scrolls with the view. */
export interface TripParts {
  trip: Trip;
  summary: TripSummary;
  header: ReactElement;
}

/** Undefined once the trip is deleted. */
export const useTrip = (id: string | undefined): Trip | undefined => useRowsById('trip').get(id ?? '');

/** Undefined during the few milliseconds of a first read. */
export function useTripSummary(trip: Trip): TripSummary | undefined {
  const rows = useTripEntries(trip.id);
  const today = useToday();
  const home = useHomeCurrency();
  return useMemo(() => rows && tripSummary(trip, rows, today, home), [trip, rows, today, home]);
}

/** "In 12 days", "Day 3 of 5" or "Closed". */
export function statusText(trip: Trip, today: Day, t: TFunction): string {
  const status = tripStatus(trip, today);
  if (status === 'closed') return t('travel.status.closed');
  if (status === 'active') return t('travel.status.day', { day: tripDayNumber(trip, today), length: tripLength(trip) });
  const days = daysBetween(today, trip.start_on);
  return days === 1 ? t('travel.status.tomorrow') : t('travel.status.countdown', { days });
}
