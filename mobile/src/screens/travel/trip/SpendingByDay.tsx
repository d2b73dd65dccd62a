import type { TripSummary } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Money, Text } from '@/components';
import { DayChart } from '@/features/charts';
import { useHomeCurrency, useToday } from '@/hooks';

/** Nothing until the trip has started and something was spent on it. */
export function SpendingByDay({ summary: { days, dailyAverage } }: { summary: TripSummary }) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const today = useToday();
  if (dailyAverage === null || days.every(({ total }) => total.amount === 0n)) return null;
  const average = (
    <View accessible className="min-h-[21px] flex-row items-center justify-between gap-2">
      <Text size="support" tone="muted" className="shrink">
        {t('travel.trip.dailyAverage')}
      </Text>
      <Money size="support" amount={dailyAverage} currency={home} testID="trip-daily-average" />
    </View>
  );
  return (
    <Card className="mt-1.5 gap-2 py-3">
      <DayChart days={days} currency={home} today={today} label={t('travel.trip.days')} />
      <Divider />
      {average}
    </Card>
  );
}
