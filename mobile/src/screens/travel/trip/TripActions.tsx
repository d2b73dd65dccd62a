import { tripStatus } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type IconName, Pill } from '@/components';
import { useToday } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useTravelNavigation } from '../navigation';
import type { TripParts } from '../trip-data';
import { useShareRecap } from './recap';

/** Below this width the three pills fit on one line only without their icons. */
const NARROW = 360;

interface TripActionsProps extends Omit<TripParts, 'header'> {
  inOverview: boolean;
  onOverview: () => void;
  onAttach: () => void;
}

export function TripActions({ trip, summary, inOverview, onOverview, onAttach }: TripActionsProps) {
  const { t } = useTranslation();
  const closed = tripStatus(trip, useToday()) === 'closed';
  const share = useShareRecap(trip, summary);
  const navigation = useTravelNavigation();
  const offersCash = useServerSupports('transaction.cash_move') && !closed && summary.wallets.size === 0;
  const narrow = useWindowDimensions().width < NARROW;
  const fitting = (icon: IconName) => (narrow ? undefined : icon);
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-2">
      <Pill
        icon={fitting('pie-chart-outline')}
        label={t(closed ? 'travel.trip.recap' : 'travel.trip.overview')}
        selected={inOverview}
        testID="trip-overview"
        onPress={onOverview}
      />
      {closed && (
        <Pill icon={fitting('share-outline')} label={t('travel.trip.share')} testID="trip-share" onPress={share} />
      )}
      {offersCash && (
        <Pill
          icon={fitting('cash-outline')}
          label={t('wallet.title')}
          testID="trip-cash"
          onPress={() => navigation.navigate('Wallet', { tripId: trip.id })}
        />
      )}
      <Pill icon={fitting('link-outline')} label={t('travel.trip.attach')} testID="trip-attach" onPress={onAttach} />
      {closed && (
        <Pill
          icon="add"
          label={t('travel.forgotten.add')}
          testID="trip-forgotten"
          onPress={() => navigation.navigate('QuickAdd', { tripId: trip.id, forgotten: true })}
        />
      )}
    </View>
  );
}
