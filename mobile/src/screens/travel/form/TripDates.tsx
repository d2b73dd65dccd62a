import { fieldErrors, Trip, tripLength } from '@family-ledger/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatePicker, RangePicker, SelectField, useField } from '@/components';
import { useToday } from '@/hooks';
import { useFormat } from '@/i18n';

/** Both dates come from one range calendar. After that the end can be moved alone, for a trip that runs longer. */
export function TripDates({ control }: { control: Control<Trip> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const start = useField({ control, name: 'start_on' });
  const end = useField({ control, name: 'end_on' });
  const [open, setOpen] = useState<'range' | 'end' | null>(null);
  const close = () => setOpen(null);

  const dates = start.value && end.value ? { start_on: start.value, end_on: end.value } : undefined;
  const problem = dates && fieldErrors(Trip, dates).end_on;
  const valid = dates && !problem ? dates : undefined;

  return (
    <>
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <SelectField
            label={t('travel.form.start')}
            value={dates && format.date(dates.start_on)}
            placeholder={t('travel.form.choose')}
            error={start.error && t('travel.form.chooseDates')}
            testID="trip-start"
            onPress={() => setOpen('range')}
          />
        </View>
        <View className="flex-1">
          <SelectField
            label={t('travel.form.end')}
            value={dates && format.date(dates.end_on)}
            placeholder={t('travel.form.choose')}
            hint={valid && t('travel.form.length', { count: tripLength(valid) })}
            error={problem && format.error(problem)}
            testID="trip-end"
            onPress={() => setOpen(dates ? 'end' : 'range')}
          />
        </View>
      </View>
      {open === 'range' && (
        <RangePicker
          title={t('travel.form.dates')}
          today={today}
          value={valid && { from: valid.start_on, to: valid.end_on }}
          onPick={({ from, to }) => {
            start.onChange(from);
            end.onChange(to);
          }}
          onClose={close}
        />
      )}
      {open === 'end' && (
        <DatePicker
          title={t('travel.form.end')}
          today={today}
          value={end.value}
          onPick={end.onChange}
          onClose={close}
        />
      )}
    </>
  );
}
