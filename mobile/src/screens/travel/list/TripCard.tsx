import { currenciesOf, type Trip, tripStatus, type TripStatus, type TripSummary } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Text } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { BudgetBar } from '../BudgetBar';
import { useTravelNavigation } from '../navigation';
import { statusText, useTripSummary } from '../trip-data';

/** The one thing most worth knowing about the trip now. */
function useRemark(status: TripStatus, summary: TripSummary | undefined): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  if (!summary) return null;
  const { allowance, unchecked, entries } = summary;
  if (status === 'closed' && unchecked.length > 0) return t('travel.statement.toCheck', { count: unchecked.length });
  if (allowance) {
    const budget = format.money(allowance.limit, home);
    return allowance.remaining < 0n
      ? t('travel.list.over', { over: format.money(-allowance.remaining, home), budget })
      : t('travel.list.left', { left: format.money(allowance.remaining, home), budget });
  }
  if (entries.length === 0) return t('travel.list.nothingYet');
  if (status !== 'planned') return null;
  const booked = (['flight', 'lodging'] as const).filter((kind) => entries.some((one) => one.trip_segment === kind));
  return booked[0] ? t(`travel.list.booked.${booked[1] ? 'both' : booked[0]}`) : null;
}

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useTravelNavigation();
  const today = useToday();
  const home = useHomeCurrency();
  const summary = useTripSummary(trip);
  const status = tripStatus(trip, today);
  const remark = useRemark(status, summary);
  const currencies = currenciesOf(trip, summary?.wallets ?? new Map());
  return (
    <Card
      testID="trip-card"
      tint={status === 'active' ? 'travel' : undefined}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    >
      <View className="flex-row items-start gap-3">
        <Text bold size="title" numberOfLines={2} className="flex-1">
          {trip.name}
        </Text>
        <Text bold size="support" tone={status === 'closed' ? 'muted' : 'accentText'} className="pt-0.5">
          {statusText(trip, today, t)}
        </Text>
      </View>
      <Text size="support" tone="muted">
        {`${format.dateRange(trip.start_on, trip.end_on)} · ${currencies.join(', ')}`}
      </Text>
      <View className="mt-2.5 min-h-7 flex-row flex-wrap items-center gap-x-2">
        {summary && <Money size="figure" share={1} amount={summary.total.amount} currency={home} />}
        <NeedsRateMark count={summary?.total.pending ?? 0} />
      </View>
      {status !== 'closed' && <BudgetBar allowance={summary?.allowance} className="mb-1 mt-2" />}
      {remark && (
        <Text size="caption" tone="muted" className="mt-1">
          {remark}
        </Text>
      )}
    </Card>
  );
}
