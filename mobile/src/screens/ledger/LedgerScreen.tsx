import { addMonths, dayWithin, type Transaction } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FloatingButton, Screen, Text } from '@/components';
import { CycleNote, EntryList, EntryRow, RateUpdateOffer, useShowsEntries } from '@/features/entry-list';
import { SyncMark } from '@/features/sync';
import { useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { later } from '@/navigation/later';
import { FilterBar } from './FilterBar';
import { inMonth } from './ledger-filter';
import { LedgerEmpty } from './LedgerEmpty';
import { LedgerHeader } from './LedgerHeader';
import { LedgerTotals } from './LedgerTotals';
import { ReviewOffer } from './ReviewOffer';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionHeader } from './selection/SelectionHeader';
import { useSelection } from './selection/use-selection';
import { SwipeArea } from './SwipeArea';
import { UpcomingFold, useUpcomingFold } from './UpcomingFold';
import { useChosenDay } from './use-chosen-day';
import { type LedgerListing, useLedgerListing } from './use-ledger-listing';

const CalendarList = later('CalendarList');

/** Part of a search's matches gets no total, which could be taken for that of them all. */
function AboveList({ view, children }: { view: LedgerListing; children?: ReactNode }) {
  const { entries, shown, filter, setFilter, showAll } = view;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-2.5 pt-1.5">
      <SyncMark className="-my-2 self-start px-1" />
      {entries && showAll ? (
        <View className="flex-row items-center gap-2 pl-1">
          <Text size="support" tone="muted" className="flex-1">
            {t('ledger.latestMatches', { number: format.number(entries.length) })}
          </Text>
          <Button small variant="secondary" label={t('ledger.showAll')} testID="ledger-show-all" onPress={showAll} />
        </View>
      ) : (
        entries && (
          <LedgerTotals entries={entries} filter={shown} onPending={() => setFilter({ ...filter, pending: true })} />
        )
      )}
      {!view.calendarMonth && <ReviewOffer />}
      {!view.calendarMonth && <RateUpdateOffer />}
      {entries && <CycleNote entries={entries} filter={shown} />}
      {children}
    </View>
  );
}

export function LedgerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const view = useLedgerListing();
  const { filter, setFilter, shown, calendarMonth } = view;
  const { listed, fold } = useUpcomingFold(view);
  const chosen = useChosenDay(view);
  const day = calendarMonth && chosen.day;
  useShowsEntries(shown);
  const listKey = JSON.stringify(shown);
  const selection = useSelection(calendarMonth ? chosen.entries : listed, `${listKey}${day}`);
  const { ids, toggle } = selection;
  const ledgerRow = useCallback(
    (entry: Transaction) => (
      <EntryRow
        entry={entry}
        selected={ids?.has(entry.id)}
        testID="ledger-row"
        onPress={ids ? toggle : undefined}
        onLongPress={toggle}
      />
    ),
    [ids, toggle],
  );
  const add = () =>
    navigation.navigate('Entry', { day: day ?? dayWithin({ ...filter, start_day: view.startDay }, today) });
  const turnMonth = (step: number) => {
    if (filter.month && filter.text === undefined) setFilter(inMonth(filter, addMonths(filter.month, step)));
  };
  return (
    <Screen
      scroll={false}
      header={ids ? <SelectionHeader selection={selection} /> : <LedgerHeader view={view} onSelect={selection.start} />}
      footer={ids && <SelectionActions selection={selection} />}
      floating={
        !ids &&
        filter.text === undefined && <FloatingButton label={t('common.add')} testID="ledger-add" onPress={add} />
      }
    >
      <FilterBar view={view} />
      <SwipeArea onSwipe={turnMonth}>
        {calendarMonth ? (
          <CalendarList
            view={view}
            month={calendarMonth}
            day={day}
            entries={chosen.entries}
            renderRow={ledgerRow}
            header={<AboveList view={view} />}
            onChoose={chosen.choose}
            onAdd={add}
          />
        ) : (
          <EntryList
            entries={listed}
            renderRow={ledgerRow}
            header={<AboveList view={view}>{fold && <UpcomingFold {...fold} />}</AboveList>}
            empty={fold ? undefined : <LedgerEmpty view={view} onAdd={add} />}
            resetKey={listKey}
            testID="ledger-list"
          />
        )}
      </SwipeArea>
    </Screen>
  );
}
