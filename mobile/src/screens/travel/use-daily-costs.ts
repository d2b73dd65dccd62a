import { dailyCost, type DailyCost, type Total, type Trip, tripSummary } from '@family-ledger/core';
import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Entries, useHomeCurrency, useToday } from '@/hooks';
import { useLedger } from '@/hooks/ledger';

export interface TripCost extends DailyCost {
  trip: Trip;
  total: Total;
}

/** The daily cost of the trips that have begun and cost something, in the order given. Undefined during the first read. */
export function useDailyCosts(trips: readonly Trip[]): TripCost[] | undefined {
  const { entries } = useLedger();
  const today = useToday();
  const home = useHomeCurrency();
  const results = useQueries({ queries: trips.map(({ id }) => entries.options({ trip_id: id })) });
  const rows = useShallow((data: Entries[]) => data)(results.map(({ data }) => data));
  const sameTrips = useShallow((list: readonly Trip[]) => list)(trips);
  return useMemo(() => {
    if (rows.includes(undefined)) return undefined;
    return sameTrips.flatMap((trip, index) => {
      const summary = tripSummary(trip, rows[index] ?? [], today, home);
      const cost = dailyCost(trip, summary, today);
      return cost && summary.byMember.size > 0 ? [{ ...cost, trip, total: summary.total }] : [];
    });
  }, [sameTrips, rows, today, home]);
}
