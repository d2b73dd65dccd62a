import { type CompositeScreenProps, useFocusEffect, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

import type { RootRoutes, TravelRoutes } from '@/navigation/routes';
import { rememberTravel } from '@/stores/preferences';

export type TravelScreenProps<Route extends keyof TravelRoutes> = CompositeScreenProps<
  NativeStackScreenProps<TravelRoutes, Route>,
  NativeStackScreenProps<RootRoutes>
>;

export const useTravelNavigation = () => useNavigation<TravelScreenProps<keyof TravelRoutes>['navigation']>();

/** Makes this trip, or with null the list, the place where the app reopens. */
export function useRememberedPlace(tripId: string | null): void {
  useFocusEffect(useCallback(() => rememberTravel({ tripId }), [tripId]));
}
