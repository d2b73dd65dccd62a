import {
  addMonths,
  cardSpend,
  cycleForMonth,
  cycleSearchRange,
  inRange,
  monthOf,
  type CardSpend,
} from '@family-ledger/core';
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, EmptyState, FloatingButton, Header, IconTile, Screen, SectionTitle, Text } from '@/components';
import { useCards, useEntriesBetween, useHomeCurrency, useMembersById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { monthParam } from '@/navigation/params';
import type { RootRoutes } from '@/navigation/routes';
import { useCycleDates } from './cycle-dates';
import { CycleFigures } from './CycleFigures';

function CardTile({ spend }: { spend: CardSpend }) {
  const datesOf = useCycleDates();
  const navigation = useNavigation();
  const { card, cycle } = spend;
  const keeper = useMembersById().get(card.owner_id);
  const running = inRange(useToday(), cycle);
  const open = () => navigation.navigate('Card', { id: card.id, ...(!running && { cycle: cycle.month }) });
  return (
    <Card testID="card-tile" className="gap-3" onPress={open}>
      <View className="flex-row items-center gap-3">
        <IconTile name={card.archived ? 'archive-outline' : 'card'} size={40} />
        <View className="flex-1">
          <Text bold>{card.name}</Text>
          <Text size="caption" tone="muted">
            {datesOf(cycle)}
          </Text>
        </View>
        <Avatar member={keeper} />
      </View>
      <CycleFigures spend={spend} />
    </Card>
  );
}

export function CardsScreen({ route }: { route: RouteProp<RootRoutes, 'Cards'> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const home = useHomeCurrency();
  const cards = [...useCards()].sort((a, b) => format.compareNames(a.name, b.name));
  const month = monthParam(route.params?.month) ?? monthOf(today);
  // A running cycle closes in this month or the next.
  const entries = useEntriesBetween(cycleSearchRange(month).from, cycleSearchRange(addMonths(month, 1)).to);

  const tiles = (archived: boolean) =>
    entries &&
    cards
      .filter((card) => card.archived === archived)
      .map((card) => (
        <CardTile key={card.id} spend={cardSpend(card, cycleForMonth(month, today, card), entries, home)} />
      ));
  const add = { label: t('cards.add'), testID: 'card-add', onPress: () => navigation.navigate('CardForm') };

  return (
    <Screen
      header={<Header back title={t('cards.title')} />}
      floating={cards.length > 0 && <FloatingButton {...add} />}
    >
      {cards.length === 0 && <EmptyState icon="card-outline" message={t('cards.empty')} action={add} />}
      {cards.length > 0 && month !== monthOf(today) && (
        <SectionTitle title={t('cards.closingIn', { month: format.month(month) })} />
      )}
      {tiles(false)}
      {entries && cards.some((card) => card.archived) && <SectionTitle title={t('common.archived')} />}
      {tiles(true)}
    </Screen>
  );
}
