import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { later } from '@/navigation/later';
import type { TravelRoutes } from '@/navigation/routes';
import { sceneLayout, STACK_OPTIONS } from '@/navigation/stack';
import { rememberTravel } from '@/stores/preferences';
import { TravelTheme } from '@/theme';
import { AttachEntriesScreen } from './attach/AttachEntriesScreen';
import { TripFormScreen } from './form/TripFormScreen';
import { TripsScreen } from './list/TripsScreen';
import { QuickAddScreen } from './quick-add/QuickAddScreen';
import { TripScreen } from './trip/TripScreen';
import { withWayBack } from './way-back';

const Stack = createNativeStackNavigator<TravelRoutes>();

export function TravelWorkspace() {
  const navigation = useNavigation();
  // The place is kept only when the app is closed in Travel Mode, not when Travel Mode is left.
  useEffect(() => navigation.addListener('beforeRemove', () => rememberTravel(null)), [navigation]);
  return (
    <TravelTheme>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={sceneLayout} UNSTABLE_router={withWayBack}>
        <Stack.Screen name="Trips" component={TripsScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripForm" component={TripFormScreen} />
        <Stack.Screen name="QuickAdd" component={QuickAddScreen} />
        <Stack.Screen name="AttachEntries" component={AttachEntriesScreen} />
        <Stack.Screen name="Wallet" component={later('WalletScreen')} />
        <Stack.Screen name="CompareTrips" component={later('CompareScreen')} />
      </Stack.Navigator>
    </TravelTheme>
  );
}
