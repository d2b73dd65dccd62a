import { NONE, tripStatus } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Avatar, Button, Card, CategoryDisc, CurrencyTile, FLOATING_CLEARANCE, SectionTitle } from '@/components';
import { Breakdown, type BreakdownRow } from '@/features/charts';
import { OwingCard } from '@/features/settling';
import { useHomeCurrency, useToday } from '@/hooks';
import { Hint } from '../Hint';
import type { TripParts } from '../trip-data';
import { useBreakdowns } from './breakdowns';
import { useShareRecap } from './recap';
import { SpendingByDay } from './SpendingByDay';

export function Overview({ trip, summary, header, onCheck }: TripParts & { onCheck: () => void }) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const closed = tripStatus(trip, useToday()) === 'closed';
  const { byCategory, byMember, byCurrency } = useBreakdowns(summary);
  const share = useShareRecap(trip, summary);
  const count = summary.unchecked.length;

  const section = (title: string, rows: BreakdownRow[]) => (
    <View className="gap-2 pt-2">
      <SectionTitle title={title} />
      <Card className="py-2">
        <Breakdown currency={home} rows={rows} />
      </Card>
    </View>
  );

  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_CLEARANCE }}>
      {header}
      {closed && count > 0 && (
        <Hint
          icon="card-outline"
          text={t('travel.statement.toCheck', { count })}
          testID="trip-check"
          onPress={onCheck}
        />
      )}
      <OwingCard trip={trip} className="mt-2.5" />
      <SpendingByDay summary={summary} />
      {byMember.length === 0 ? (
        <Hint
          icon={closed ? 'lock-closed-outline' : 'pie-chart-outline'}
          text={t(closed ? 'travel.trip.closedNote' : 'travel.trip.noTotals')}
        />
      ) : (
        <>
          {section(
            t('travel.trip.byCategory'),
            byCategory.map(({ id, label, total, category }) => ({
              key: id ?? NONE,
              label,
              total,
              testID: 'trip-category-total',
              color: category?.color ?? 'gray',
              leading: <CategoryDisc category={category} size={36} />,
            })),
          )}
          {section(
            t('travel.trip.byMember'),
            byMember.map(({ id, label, total, member }) => ({
              key: id,
              label,
              total,
              testID: 'trip-member-total',
              color: member?.color,
              leading: <Avatar member={member} size={36} />,
            })),
          )}
          {section(
            t('travel.trip.byCurrency'),
            byCurrency.map(({ id, label, total, spent }) => ({
              key: id,
              label,
              total,
              testID: 'trip-currency-total',
              detail: id === home ? undefined : spent,
              leading: <CurrencyTile currency={id} />,
            })),
          )}
          {!closed && (
            <Button
              variant="secondary"
              icon="share-outline"
              label={t('travel.trip.share')}
              testID="trip-share"
              onPress={share}
              className="mt-4"
            />
          )}
        </>
      )}
    </ScrollView>
  );
}
