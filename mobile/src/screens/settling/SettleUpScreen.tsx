import { isDay, type Trip } from '@family-ledger/core';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, GoneScreen, Header, MonthSwitcher, Screen, Text } from '@/components';
import { useRowsById, useStartDay, useThisMonth } from '@/hooks';
import { useSettlingUp } from '@/hooks/settling';
import type { RootRoutes } from '@/navigation/routes';
import { MonthTrips } from './MonthTrips';
import { Settling } from './Settling';
import { Themed } from './Themed';

function ForMonth({ asked }: { asked: string | undefined }) {
  const startDay = useStartDay();
  const thisMonth = useThisMonth();
  const [month, setMonth] = useState(asked && isDay(`${asked}-01`) ? asked : thisMonth);
  return (
    <>
      <View className="flex-row justify-center pl-3">
        <MonthSwitcher month={month} startDay={startDay} onChange={setMonth} />
      </View>
      <Settling month={month} />
      <MonthTrips month={month} />
    </>
  );
}

function ForTrip({ trip }: { trip: Trip }) {
  return (
    <>
      <Text bold tone="muted" className="px-1">
        {trip.name}
      </Text>
      <Settling trip={trip} />
    </>
  );
}

export function SettleUpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId, month } = useRoute<RouteProp<RootRoutes, 'SettleUp'>>().params ?? {};
  const trip = useRowsById('trip').get(tripId ?? '');
  const settlingUp = useSettlingUp();
  if (tripId && !trip) return <GoneScreen />;
  const openSettings = { label: t('settling.openSettings'), onPress: () => navigation.navigate('SettlingSettings') };
  return (
    <Themed tripId={tripId}>
      <Screen testID="settle-up" header={<Header back title={t('settling.title')} />}>
        {!settlingUp && <EmptyState icon="people-outline" message={t('settling.off')} action={openSettings} />}
        {settlingUp && (trip ? <ForTrip trip={trip} /> : <ForMonth asked={month} />)}
      </Screen>
    </Themed>
  );
}
