import { type Trip, tripsByStatus, tripStatus, type TripStatus } from '@family-ledger/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, FLOATING_CLEARANCE, FloatingButton, IconButton, List, Screen, SectionTitle } from '@/components';
import { useToday, useTrips } from '@/hooks';
import { type TravelScreenProps, useRememberedPlace } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { TripCard } from './TripCard';

type Item = Trip | Exclude<TripStatus, 'active'>;

const titled = (title: Item, trips: Trip[]) => (trips.length > 0 ? [title, ...trips] : []);

function TripList({ trips }: { trips: readonly Trip[] }) {
  const { t } = useTranslation();
  const { active, planned, closed } = tripsByStatus(trips, useToday());
  return (
    <List<Item>
      data={[...active, ...titled('planned', planned), ...titled('closed', closed)]}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_CLEARANCE }}
      renderItem={({ item }) => (
        <View className="pb-2.5">
          {typeof item === 'string' ? <SectionTitle title={t(`travel.groups.${item}`)} /> : <TripCard trip={item} />}
        </View>
      )}
    />
  );
}

export function TripsScreen({ navigation }: TravelScreenProps<'Trips'>) {
  const { t } = useTranslation();
  const trips = useTrips();
  const today = useToday();
  // Under a trip that opens at once, the list leaves the first frame to that trip.
  const drawn = useDeferredValue(true, navigation.isFocused());
  useRememberedPlace(null);
  const create = { label: t('travel.list.new'), testID: 'trip-new', onPress: () => navigation.navigate('TripForm') };

  const compare = trips.filter((trip) => tripStatus(trip, today) !== 'planned').length >= 2 && (
    <IconButton
      icon="stats-chart-outline"
      label={t('travel.compare.title')}
      testID="trips-compare"
      onPress={() => navigation.navigate('CompareTrips')}
    />
  );

  if (trips.length === 0) {
    return (
      <Screen header={<TravelHeader />}>
        <EmptyState icon="airplane-outline" message={t('travel.list.empty')} action={create} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={<TravelHeader>{compare}</TravelHeader>} floating={<FloatingButton {...create} />}>
      {drawn && <TripList trips={trips} />}
    </Screen>
  );
}
