import { tripsByStatus } from '@family-ledger/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

import type { TravelRoutes } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { useTrips } from './tables';
import { useToday } from './today';

/** Where to start when the app was closed in Travel Mode and a trip is under way. Null otherwise. */
export function useTravelToReopen(): NavigatorScreenParams<TravelRoutes> | null {
  const trips = useTrips();
  const { active } = tripsByStatus(trips, useToday());
  const { travel } = usePreferences.getState();
  if (!travel || active.length === 0) return null;
  const trip = trips.find(({ id }) => id === travel.tripId);
  return trip ? { screen: 'Trip', params: { id: trip.id } } : { screen: 'Trips' };
}
