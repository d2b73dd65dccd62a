import { addDays, type Day, type DayRange } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Button } from '../controls/Button';
import { Pill } from '../controls/Pill';
import { Sheet } from '../overlays/Sheet';
import { calendarCode } from './calendar-code';
import type { MonthCalendarProps } from './MonthCalendar';
import { picking, type PickerProps } from './OptionPicker';

/** As tall as a six-week month, so that the arrows stay under the finger. */
function CalendarBox(props: MonthCalendarProps) {
  const { code } = calendarCode.useCode();
  return <View className="min-h-[334px]">{code && <code.MonthCalendar {...props} />}</View>;
}

type DateLimits = Pick<MonthCalendarProps, 'today' | 'max'>;

export function DatePicker({ today, max, value, title, ...picker }: PickerProps<Day> & DateLimits) {
  const { t } = useTranslation();
  const pick = picking(picker);
  const yesterday = addDays(today, -1);
  return (
    <Sheet title={title ?? t('common.date')} onClose={picker.onClose}>
      <View className="flex-row gap-2">
        <Pill label={t('common.today')} selected={value === today} onPress={() => pick(today)} />
        <Pill label={t('common.yesterday')} selected={value === yesterday} onPress={() => pick(yesterday)} />
      </View>
      <CalendarBox today={today} max={max} chosen={value ? { from: value, to: value } : undefined} onPress={pick} />
    </Sheet>
  );
}

/** The first tap sets the start and the second the end; a second tap before the start begins again from there. */
export function RangePicker({ today, max, value, title, ...picker }: PickerProps<DayRange> & DateLimits) {
  const { t } = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState(value);
  const [needsEnd, setNeedsEnd] = useState(false);
  const press = (day: Day) => {
    const ends = needsEnd && range !== undefined && day >= range.from;
    setRange({ from: ends ? range.from : day, to: day });
    setNeedsEnd(!ends);
  };
  return (
    <Sheet
      title={title ?? t('common.date')}
      onClose={picker.onClose}
      footer={
        <Button
          label={range ? t('kit.chooseRange', { range: format.dateRange(range.from, range.to) }) : t('kit.pickRange')}
          testID="range-done"
          disabled={!range}
          onPress={() => range && picking(picker)(range)}
        />
      }
    >
      <CalendarBox today={today} max={max} chosen={range} onPress={press} />
    </Sheet>
  );
}
