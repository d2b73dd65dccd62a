import { isApproximate, tripStatus } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Text } from '@/components';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { BudgetBar } from '../BudgetBar';
import { statusText, type TripParts } from '../trip-data';
import { tripFacts } from './trip-facts';

export function TripHero({ trip, summary }: Omit<TripParts, 'header'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const home = useHomeCurrency();
  const closed = tripStatus(trip, today) === 'closed';
  const facts = tripFacts(summary, closed);
  return (
    <Card hero tint="travel" className="py-3.5">
      <Text size="support" tone="muted" className="text-center">
        {`${format.dateRange(trip.start_on, trip.end_on)} · ${statusText(trip, today, t)}`}
      </Text>
      <Money size="hero" amount={summary.total.amount} currency={home} testID="trip-total" className="text-center" />
      {summary.entries.some(isApproximate) && <ApproximateMark testID="trip-approximate" className="text-center" />}
      <NeedsRateMark count={summary.total.pending} className="self-center" />
      {!closed && <BudgetBar allowance={summary.allowance} className="mt-2" />}
      {facts.length > 0 && (
        <View className="mt-2.5 flex-row gap-2">
          {facts.map(({ name, ...figure }) => (
            <View key={name} accessible className="flex-1 items-center justify-end">
              <Text size="caption" tone="muted" className="text-center">
                {t(`travel.facts.${name}`)}
              </Text>
              <Money share={0.94 / facts.length} currency={home} testID={`trip-${name}`} {...figure} />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
