import {
  kindOf,
  segmentToAttach,
  type Transaction,
  type Trip,
  TRIP_SEGMENTS,
  type TripSegment,
  withoutTrip,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, OptionPicker, PickerField, Screen, Segmented, Text, useCommit } from '@/components';
import { useRowsById, useToday } from '@/hooks';
import { useRevise } from '@/hooks/revisions';
import { type TravelScreenProps, useTravelNavigation } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { useTrip } from '../trip-data';
import { TripGone } from '../TripGone';
import { LedgerChoices, TripChoices } from './choice-lists';
import { useSelection } from './selection';

type Mode = 'attach' | 'detach';

function AttachEntries({ trip, suggested }: { trip: Trip; suggested: TripSegment | undefined }) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  const today = useToday();
  const commit = useCommit();
  const revise = useRevise();
  const [mode, setMode] = useState<Mode>('attach');
  const categories = useRowsById('category');
  // Card statements is for what was never logged, so it is not the default for what already is.
  const [segment, setSegment] = useState(
    TRIP_SEGMENTS.find((one) => one === suggested && one !== 'statement') ?? segmentToAttach(trip, today),
  );
  const selections = { attach: useSelection(), detach: useSelection() };
  const selection = selections[mode];
  const count = selection.entries.length;

  const incomes = mode === 'attach' ? selection.entries.filter((entry) => kindOf(entry) === 'income').length : 0;

  async function apply() {
    const attaching = mode === 'attach';
    const move = (whole: Transaction) =>
      attaching
        ? { ...whole, trip_id: trip.id, trip_segment: segment }
        : withoutTrip(whole, categories.get(whole.category_id ?? ''));
    const write = () => revise(selection.entries, move);
    if (!(await commit(write, t(`travel.attach.${mode}ed`, { count })))) return;
    navigation.popTo('Trip', { id: trip.id, ...(attaching && { segment }) }, { merge: true });
  }

  const segmentField = (
    <PickerField
      hideLabel
      label={t('entry.segment')}
      leading={<Text tone="muted">{t('travel.attach.under')}</Text>}
      value={t(`entry.segments.${segment}`)}
      testID="attach-segment"
      picker={(sheet) => (
        <OptionPicker
          {...sheet}
          options={TRIP_SEGMENTS.map((value) => ({
            value,
            label: t(`entry.segments.${value}`),
            testID: `segment-${value}`,
          }))}
          value={segment}
          onPick={setSegment}
        />
      )}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<TravelHeader title={t('travel.attach.title')} />}
      footer={
        <>
          {incomes > 0 && (
            <Text role="alert" size="support" tone="nearText" testID="attach-income" className="text-center">
              {t('travel.attach.becomesRefund', { count: incomes })}
            </Text>
          )}
          {mode === 'attach' && segmentField}
          <Button
            label={count > 0 ? t(`travel.attach.${mode}`, { count }) : t('travel.attach.choose')}
            disabled={count === 0}
            testID="attach-apply"
            onPress={apply}
          />
        </>
      }
    >
      <View className="px-4">
        <Segmented<Mode>
          label={t('travel.attach.title')}
          value={mode}
          onChange={setMode}
          options={[
            { value: 'attach', label: t('travel.attach.fromLedger'), testID: 'attach-mode-attach' },
            { value: 'detach', label: t('travel.attach.inTrip'), testID: 'attach-mode-detach' },
          ]}
        />
      </View>
      {mode === 'attach' ? (
        <LedgerChoices trip={trip} selection={selection} />
      ) : (
        <TripChoices trip={trip} selection={selection} />
      )}
    </Screen>
  );
}

export function AttachEntriesScreen({ route: { params } }: TravelScreenProps<'AttachEntries'>) {
  const trip = useTrip(params.tripId);
  return trip ? <AttachEntries trip={trip} suggested={params.segment} /> : <TripGone />;
}
