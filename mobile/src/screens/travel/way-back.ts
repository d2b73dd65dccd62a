import type { NavigationAction, PartialState, Router, StackNavigationState } from '@react-navigation/native';

import type { TravelRoutes } from '@/navigation/routes';

type State = StackNavigationState<TravelRoutes>;
type Routes = PartialState<State>['routes'];

/** Puts the trip list under any screen, and its trip under a screen that works on one. */
function completed(routes: Routes): Routes {
  const above = routes.filter(({ name }) => name !== 'Trips');
  const { tripId } = { ...above[0]?.params } as { tripId?: string };
  return [{ name: 'Trips' }, ...(tripId ? [{ name: 'Trip' as const, params: { id: tripId } }] : []), ...above];
}

/** Builds the whole stack before the first frame, however Travel Mode is entered, so that Back always leads to the list. */
export const withWayBack = <Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getRehydratedState: (state, options) =>
    router.getRehydratedState(state.stale === false ? state : { routes: completed(state.routes) }, options),
});
