import { isExchange, monthOf, type Transaction, type Trip } from '@family-ledger/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, Icon, MonthSwitcher, TextField } from '@/components';
import { EntryList, EntryRow } from '@/features/entry-list';
import { useEntries, useToday } from '@/hooks';
import { useTripSummary } from '../trip-data';
import type { Selection } from './selection';

const checkboxes = (selection: Selection, whole = false) =>
  function Checkbox(entry: Transaction) {
    return <EntryRow whole={whole} entry={entry} selected={selection.has(entry)} onPress={selection.toggle} />;
  };

/** A purchase in installments is offered once, in the month it was bought. */
const isAttachable = (entry: Transaction) => entry.type !== 'transfer' && (entry.share_number ?? 1) === 1;

/** The entries that belong to no trip: one month's, or those of any month that a search finds. */
export function LedgerChoices({ trip, selection }: { trip: Trip; selection: Selection }) {
  const { t } = useTranslation();
  const today = useToday();
  // Before a trip, what there is to attach is its bookings, which are recent.
  const [month, setMonth] = useState(monthOf(today < trip.end_on ? today : trip.end_on));
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  const found = useEntries({ scope: 'everyday', ...(text ? { text } : { month }) });
  const entries = useMemo(() => found?.filter(isAttachable), [found]);
  return (
    <>
      <View className="px-4 pt-1">
        <TextField
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          leading={<Icon name="search" size={18} tone="muted" />}
          value={typed}
          testID="attach-search"
          onChangeText={setTyped}
        />
      </View>
      <EntryList
        entries={entries}
        resetKey={text || month}
        renderRow={checkboxes(selection)}
        header={
          text ? undefined : (
            <View className="-mb-2 flex-row">
              <MonthSwitcher month={month} onChange={setMonth} />
            </View>
          )
        }
        empty={
          <EmptyState
            icon="search-outline"
            message={t(text ? 'travel.attach.emptySearch' : 'travel.attach.emptyLedger')}
          />
        }
      />
    </>
  );
}

export function TripChoices({ trip, selection }: { trip: Trip; selection: Selection }) {
  const { t } = useTranslation();
  const all = useTripSummary(trip)?.entries;
  const entries = useMemo(() => all?.filter((entry) => !isExchange(entry)), [all]);
  return (
    <EntryList
      entries={entries}
      renderRow={checkboxes(selection, true)}
      empty={<EmptyState icon="airplane-outline" message={t('travel.attach.emptyTrip')} />}
    />
  );
}
