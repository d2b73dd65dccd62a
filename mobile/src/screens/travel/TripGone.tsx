import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useTravelNavigation } from './navigation';
import { TravelHeader } from './TravelHeader';

/** In place of a screen whose trip was deleted. */
export function TripGone() {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  return (
    <Screen header={<TravelHeader title={t('travel.title')} />}>
      <EmptyState
        icon="airplane-outline"
        message={t('travel.trip.gone')}
        action={{ label: t('travel.trip.allTrips'), onPress: () => navigation.popTo('Trips') }}
      />
    </Screen>
  );
}
