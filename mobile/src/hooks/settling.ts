import {
  type Claim,
  isSettlement,
  type Month,
  openClaims,
  periodOf,
  periodRange,
  reckon,
  type Reckoning,
  type SettlingScope,
  type Trip,
} from '@family-ledger/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServerSupports } from './capabilities';
import { type Entries, useEntries } from './entries';
import { useLedger } from './ledger';
import { useAllMembers, useHomeCurrency, useHousehold, useStartDay } from './tables';

/** A trip, or a month. */
export type Settled = { trip: Trip; month?: undefined } | { month: Month; trip?: undefined };

/** Every settlement, and every expense that a friend has a part in. */
export const useOwingEntries = (): Entries => useQuery(useLedger().entries.options({ owing: true })).data;

/** Whether the household has turned settling up on, and has someone to settle with. */
export function useSettlingUp(): boolean {
  const supported = useServerSupports('settling_up');
  const { settling_up = false } = useHousehold();
  return useAllMembers().length > 1 && supported && settling_up;
}

export function useSettlingScope({ trip, month }: Settled): SettlingScope {
  const startDay = useStartDay();
  return useMemo(
    () =>
      trip
        ? { tripId: trip.id, month: periodOf(trip.start_on, startDay), range: { from: trip.start_on, to: trip.end_on } }
        : { tripId: null, month, range: periodRange(month, startDay) },
    [trip, month, startDay],
  );
}

/** Undefined during the few milliseconds of a first read. */
export function useReckoning(scope: SettlingScope): Reckoning | undefined {
  const home = useHomeCurrency();
  const members = useAllMembers();
  const { split_ratio: ratio } = useHousehold();
  const spending = useEntries(scope.tripId ? { trip_id: scope.tripId } : scope.range);
  // A month is usually settled after it has ended.
  const owing = useOwingEntries();
  return useMemo(() => {
    if (!spending || !owing) return undefined;
    const entries = [...spending.filter((entry) => !isSettlement(entry)), ...owing.filter(isSettlement)];
    return reckon(scope, entries, { home, members, ratio: ratio ?? {} });
  }, [scope, spending, owing, home, members, ratio]);
}

/** What friends still owe, for one trip or in all. */
export function useClaims(tripId?: string): Claim[] | undefined {
  const owing = useOwingEntries();
  const refunds = useQuery(useLedger().entries.options({ linked: true })).data;
  return useMemo(
    () =>
      owing && refunds && openClaims(owing, refunds).filter(({ purchase }) => !tripId || purchase.trip_id === tripId),
    [owing, refunds, tripId],
  );
}
