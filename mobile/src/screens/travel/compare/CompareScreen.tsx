import { emptyTotal, largestFirst, NONE, sumOf, tripsByStatus } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  CategoryDisc,
  EmptyState,
  Money,
  OptionPicker,
  PickerField,
  RowGroup,
  Screen,
  SectionTitle,
  SettingsRow,
  Text,
} from '@/components';
import { useHomeCurrency, useRowsById, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import { type TravelScreenProps, useTravelNavigation } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { type TripCost, useDailyCosts } from '../use-daily-costs';
import { PairedBars, SIDE_COLORS } from './PairedBars';

const FIGURES = ['all', 'onTrip', 'total'] as const;

function ByCategory({ pair }: { pair: TripCost[] }) {
  const format = useFormat();
  const home = useHomeCurrency();
  const categories = useRowsById('category');
  const rows = [...new Set(pair.flatMap(({ byCategory }) => [...byCategory.keys()]))]
    .map((id) => ({
      id,
      sides: pair.map(({ trip, byCategory }) => ({ name: trip.name, total: byCategory.get(id) ?? emptyTotal() })),
    }))
    .map((row) => ({ ...row, sum: sumOf(row.sides, ({ total }) => total.amount) }))
    .sort((a, b) => largestFirst(a.sum, b.sum));
  const [scale] = rows.flatMap(({ sides }) => sides.map(({ total }) => total.amount)).sort(largestFirst);
  return (
    <Card className="py-2">
      {rows.map(({ id, sides }) => (
        <PairedBars
          key={id ?? NONE}
          label={format.categoryName(categories.get(id ?? ''))}
          leading={<CategoryDisc category={categories.get(id ?? '')} size={36} />}
          sides={sides}
          scale={scale}
          currency={home}
          testID="compare-category"
        />
      ))}
    </Card>
  );
}

function Comparison({ costs }: { costs: TripCost[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useTravelNavigation();
  const home = useHomeCurrency();
  const [chosen, setChosen] = useState<string[]>([]);
  const picked = chosen.flatMap((id) => costs.filter(({ trip }) => trip.id === id));
  const pair = [...new Set([...picked, ...costs])].slice(0, 2);
  const ids = pair.map(({ trip }) => trip.id);
  const choose = (side: number, id: string) =>
    setChosen(ids.indexOf(id) === 1 - side ? [...ids].reverse() : ids.map((held, at) => (at === side ? id : held)));
  const datesOf = ({ trip }: TripCost) => format.dateRange(trip.start_on, trip.end_on);

  return (
    <>
      <View className="flex-row gap-2.5">
        {pair.map(({ trip, days }, side) => (
          <View key={side} className="flex-1">
            <PickerField
              hideLabel
              label={t('entry.trip')}
              hint={t('travel.form.length', { count: days })}
              leading={<View className={`h-2.5 w-2.5 rounded-full ${SIDE_COLORS[side]}`} />}
              value={trip.name}
              testID={`compare-trip-${side}`}
              picker={(sheet) => (
                <OptionPicker
                  {...sheet}
                  options={costs.map((one) => ({ value: one.trip.id, label: one.trip.name, detail: datesOf(one) }))}
                  value={trip.id}
                  onPick={(id) => choose(side, id)}
                />
              )}
            />
          </View>
        ))}
      </View>
      <Card className="py-2">
        {FIGURES.map((figure) => (
          <PairedBars
            key={figure}
            label={t(`travel.compare.${figure}`)}
            sides={pair.map((cost) => ({ name: cost.trip.name, total: cost[figure] }))}
            currency={home}
            testID={`compare-${figure}`}
          />
        ))}
      </Card>
      <SectionTitle title={t('travel.compare.byCategory')} />
      <ByCategory pair={pair} />
      {costs.length > 2 && (
        <>
          <SectionTitle title={t('travel.compare.everyTrip')} />
          <RowGroup>
            {[...costs]
              .sort((a, b) => largestFirst(a.all.amount, b.all.amount))
              .map((cost) => (
                <SettingsRow
                  key={cost.trip.id}
                  label={cost.trip.name}
                  detail={datesOf(cost)}
                  value={<Money amount={cost.all.amount} currency={home} />}
                  onPress={() => navigation.navigate('Trip', { id: cost.trip.id })}
                />
              ))}
          </RowGroup>
        </>
      )}
      <Text size="caption" tone="muted" className="px-1">
        {t('travel.compare.about')}
      </Text>
    </>
  );
}

export function CompareScreen({ navigation }: TravelScreenProps<'CompareTrips'>) {
  const { t } = useTranslation();
  const { active, closed } = tripsByStatus(useTrips(), useToday());
  const costs = useDailyCosts([...active, ...closed]);
  const allTrips = { label: t('travel.trip.allTrips'), onPress: () => navigation.popTo('Trips') };
  return (
    <Screen header={<TravelHeader title={t('travel.compare.title')} />}>
      {costs && costs.length >= 2 && <Comparison costs={costs} />}
      {costs && costs.length < 2 && (
        <EmptyState icon="stats-chart-outline" message={t('travel.compare.empty')} action={allTrips} />
      )}
    </Screen>
  );
}
