import { addMonths, dayWithin, type Month, monthsBetween } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton, Header, MonthSwitcher, Screen } from '@/components';
import { useShowsEntries } from '@/features/entry-list';
import { SyncMark } from '@/features/sync';
import { useStartDay, useThisMonth, useToday } from '@/hooks';
import { Arrivals } from './Arrivals';
import { BelowTheFold } from './BelowTheFold';
import { BudgetCard } from './BudgetCard';
import { CardCycles } from './CardCycles';
import { InstallHint } from './InstallHint';
import { MemberStack } from './MemberStack';
import { MonthCard } from './MonthCard';
import { NetWorthCard } from './NetWorthCard';
import { ReportsLink, ReviewOffer } from './ReportLinks';
import { TravelControl } from './TravelControl';
import { type Overview, useOverview } from './use-overview';

const Figures = memo(function Figures({ overview, onThisMonth }: { overview: Overview; onThisMonth: () => void }) {
  return (
    <>
      <MonthCard overview={overview} onThisMonth={onThisMonth} />
      <InstallHint />
      <TravelControl />
      <View className="flex-row gap-2.5">
        <BudgetCard overview={overview} />
        <NetWorthCard month={overview.worthMonth} />
      </View>
      <CardCycles overview={overview} />
      <ReviewOffer />
      <ReportsLink month={overview.month} />
      <BelowTheFold overview={overview} />
    </>
  );
});

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const startDay = useStartDay();
  const thisMonth = useThisMonth();
  // Null follows the calendar, so the screen turns over by itself at a month's end.
  const [chosen, setChosen] = useState<Month | null>(null);
  const toThisMonth = useCallback(() => setChosen(null), []);
  const overview = useOverview(chosen ?? thisMonth);
  const shown = overview?.month ?? thisMonth;
  const step = (next: Month) => {
    const month = addMonths(chosen ?? thisMonth, monthsBetween(shown, next));
    setChosen(month === thisMonth ? null : month);
  };
  const filter = { month: shown, start_day: startDay };
  useShowsEntries(filter);
  const add = () => navigation.navigate('Entry', { day: dayWithin(filter, today) });

  return (
    <Screen
      anchored
      testID="home"
      header={
        <>
          <Header left={<MonthSwitcher month={shown} startDay={startDay} onChange={step} />} right={<MemberStack />} />
          <SyncMark className="-mt-2 shrink-0 self-start px-4" />
        </>
      }
      floating={<FloatingButton label={t('common.add')} testID="home-add" onPress={add} />}
    >
      <Arrivals />
      {overview && <Figures overview={overview} onThisMonth={toThisMonth} />}
    </Screen>
  );
}
