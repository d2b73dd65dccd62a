import { fieldErrors, Trip, tripLength } from '@family-ledger/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatePicker, Field, RangePicker, SelectField, useField } from '../../../components';
import { useToday } from '../../../hooks';
import { useFormat } from '../../../i18n';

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
  const error = problem ? format.error(problem) : !dates && start.error ? format.error('date_invalid') : undefined;

  const dayField = (label: string, day: string, picker: 'range' | 'end', testID: string) => (
    <View className="flex-1">
      <SelectField
        label={label}
        value={day ? format.date(day) : undefined}
        placeholder={t('travel.form.choose')}
        testID={testID}
        onPress={() => setOpen(picker)}
      />
    </View>
  );

  return (
    <Field
      hideLabel
      label={t('travel.form.dates')}
      error={error}
      hint={valid && t('travel.form.length', { count: tripLength(valid) })}
    >
      <View className="flex-row gap-2.5">
        {dayField(t('travel.form.start'), start.value, 'range', 'trip-start')}
        {dayField(t('travel.form.end'), end.value, dates ? 'end' : 'range', 'trip-end')}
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
    </Field>
  );
}
