import {
  daysBetween,
  endedRecently,
  type Total,
  type Trip,
  tripDayNumber,
  tripLength,
  tripsByStatus,
  type TripSegment,
  tripSummary,
} from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Money, Text } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useToday, useTripEntries, useTrips } from '@/hooks';

interface ControlProps {
  status: string;
  trip?: Trip;
  total?: Total;
  segment?: TripSegment;
}

function Control({ status, trip, total, segment }: ControlProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  const title = t('travel.title');
  return (
    <Card
      tint="travel"
      testID="home-travel-mode"
      aria-label={[title, trip?.name, status, total && spoken(total)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Travel', trip && { screen: 'Trip', params: { id: trip.id, segment } })}
      className="flex-row items-center gap-2.5 py-3 pr-3"
    >
      <View className="h-10 w-10 items-center justify-center rounded-input bg-travel">
        <Icon name="airplane" tone="onTravel" />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold>{title}</Text>
          {total && <Money amount={total.amount} currency={home} share={0.36} testID="home-trip-total" />}
        </View>
        <View className="min-h-[18px] flex-row gap-x-1">
          {trip && (
            <Text size="support" tone="muted" numberOfLines={1} className="shrink">
              {trip.name}
            </Text>
          )}
          <Text size="support" tone="muted" className={trip ? 'max-w-[80%] shrink-0' : 'shrink'}>
            {trip ? `· ${status}` : status}
          </Text>
        </View>
        <NeedsRateMark count={total?.pending ?? 0} />
      </View>
      <Icon name="chevron-forward" size={18} tone="travel" />
    </Card>
  );
}

/** Shows the first of the trips that has something to say. A closed one has while card entries are still to check. */
function FirstOf({ trips: [trip, ...others] }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const home = useHomeCurrency();
  const entries = useTripEntries(trip?.id);
  const summary = useMemo(
    () => trip && entries && tripSummary(trip, entries, today, home),
    [trip, entries, today, home],
  );
  if (!trip) return <Control status={t('home.trip.invitation')} />;

  const shown = { trip, total: summary?.total };
  if (today < trip.start_on) {
    return <Control {...shown} status={t('home.trip.countdown', { count: daysBetween(today, trip.start_on) })} />;
  }
  if (today <= trip.end_on) {
    const status = t('home.trip.day', { day: tripDayNumber(trip, today), days: tripLength(trip) });
    return <Control {...shown} status={status} />;
  }
  if (!summary) return <Control status="" />;
  const count = summary.unchecked.length;
  if (count === 0) return <FirstOf trips={others} />;
  return <Control {...shown} segment="statement" status={t('home.trip.toCheck', { count })} />;
}

/** The way into Travel Mode: the active trip, else the next, else a recent one, else an invitation to plan one. */
export const TravelControl = memo(function TravelControl() {
  const today = useToday();
  const { active, planned, closed } = tripsByStatus(useTrips(), today);
  return <FirstOf trips={[...active, ...planned, ...closed.filter((trip) => endedRecently(trip, today))]} />;
});
