import { tripStatus } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type IconName, Pill } from '@/components';
import { useToday } from '@/hooks';
import type { TripParts } from '../trip-data';
import { CashRateSheet } from './CashRateSheet';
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
  const [changingMoney, setChangingMoney] = useState(false);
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
      {closed ? (
        <Pill icon={fitting('share-outline')} label={t('travel.trip.share')} testID="trip-share" onPress={share} />
      ) : (
        <Pill
          icon={trip.cash_rate ? 'checkmark-circle' : fitting('cash-outline')}
          label={t('travel.cash.title')}
          testID="trip-cash-rate"
          onPress={() => setChangingMoney(true)}
        />
      )}
      <Pill icon={fitting('link-outline')} label={t('travel.trip.attach')} testID="trip-attach" onPress={onAttach} />
      {changingMoney && <CashRateSheet trip={trip} onClose={() => setChangingMoney(false)} />}
    </View>
  );
}
