import {
  addMonths,
  cardSpend,
  cycleClosingIn,
  cycleFilter,
  cycleOn,
  type Card as CardRow,
  type Cycle,
  type Month,
} from '@family-ledger/core';
import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, EmptyState, GoneScreen, Header, IconButton, Screen, Stepper, Text } from '@/components';
import { CycleNote, EntryList, useShowsEntries } from '@/features/entry-list';
import { useEntries, useHomeCurrency, useRowsById, useToday } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import { useFormat } from '@/i18n';
import { monthParam } from '@/navigation/params';
import type { RootRoutes } from '@/navigation/routes';
import { useCycleDates } from './cycle-dates';
import { CycleFigures } from './CycleFigures';
import { Installments } from './Installments';

function CycleSwitcher({ cycle }: { cycle: Cycle }) {
  const { t } = useTranslation();
  const format = useFormat();
  const datesOf = useCycleDates();
  const navigation = useNavigation();
  const today = useToday();
  const date = format.date(cycle.to);
  const standing =
    today > cycle.to
      ? t('cards.closed', { date })
      : today < cycle.from
        ? t('cards.closes', { date })
        : t('cards.thisCycle');
  return (
    <Stepper
      name="cycle"
      previousLabel={t('cards.previousCycle')}
      nextLabel={t('cards.nextCycle')}
      onStep={(step) => navigation.setParams({ cycle: addMonths(cycle.month, step) })}
      className="-mx-2 -mt-1"
    >
      <Text bold className="text-center">
        {datesOf(cycle)}
      </Text>
      <Text size="caption" tone="muted" className="text-center">
        {standing}
      </Text>
    </Stepper>
  );
}

function CardCycle({ card, month }: { card: CardRow; month: Month | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const home = useHomeCurrency();
  const editable = useMayEdit()({ entity: 'card', row: card });
  const cycle = month ? cycleClosingIn(month, card) : cycleOn(today, card);
  const filter = cycleFilter(card, cycle);
  const entries = useEntries(filter);
  useShowsEntries(filter);
  const shares = entries?.filter((entry) => entry.installment_id !== null) ?? [];
  const paidAtOnce = useMemo(() => entries?.filter((entry) => entry.installment_id === null), [entries]);

  const edit = editable && (
    <IconButton
      icon="create-outline"
      label={t('cards.edit')}
      testID="card-edit"
      className="-mr-2"
      onPress={() => navigation.navigate('CardForm', { id: card.id })}
    />
  );
  const top = (
    <View className="gap-2.5">
      <Card hero className="min-h-[146px] gap-2">
        <CycleSwitcher cycle={cycle} />
        {entries && <CycleFigures hero spend={cardSpend(card, cycle, entries, home)} />}
      </Card>
      {(card.archived || !editable) && (
        <Text size="caption" tone="muted" className="px-1 text-center">
          {t(card.archived ? 'common.archived' : 'errors.keeper_only')}
        </Text>
      )}
      <Installments shares={shares} />
      <CycleNote entries={shares} filter={filter} />
    </View>
  );
  return (
    <Screen scroll={false} header={<Header back title={card.name} right={edit} />}>
      <EntryList
        entries={paidAtOnce}
        header={top}
        empty={shares.length > 0 ? undefined : <EmptyState icon="receipt-outline" message={t('cards.noEntries')} />}
        resetKey={cycle.month}
      />
    </Screen>
  );
}

export function CardScreen({ route: { params } }: { route: RouteProp<RootRoutes, 'Card'> }) {
  const card = useRowsById('card').get(params.id);
  return card ? <CardCycle card={card} month={monthParam(params.cycle)} /> : <GoneScreen />;
}
