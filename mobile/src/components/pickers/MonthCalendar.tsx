import { addMonths, dayOfMonth, firstDay, inRange, monthOf, type Day, type DayRange } from '@family-ledger/core';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { Text } from '../base/Text';
import { Stepper } from '../controls/Stepper';
import { Touchable } from '../controls/Touchable';
import { WeekdayNames } from './WeekdayNames';

export interface MonthCalendarProps {
  today: Day;
  chosen: DayRange | undefined;
  max?: Day;
  onPress: (day: Day) => void;
}

// The library redraws a day only when its own props change, so the days read their state from here.
const CalendarState = createContext<MonthCalendarProps | null>(null);

function DayCell({ date }: { date?: { dateString: Day } }) {
  const format = useFormat();
  const state = useContext(CalendarState);
  if (!date || !state) return null;
  const { today, chosen, max, onPress } = state;
  const day = date.dateString;
  const end = day === chosen?.from || day === chosen?.to;
  const disabled = max !== undefined && day > max;
  const band = chosen && chosen.from !== chosen.to && inRange(day, chosen);
  const reach = day === chosen?.from ? 'left-1/2 right-0' : day === chosen?.to ? 'left-0 right-1/2' : 'inset-x-0';
  const ring = end ? 'border-accent bg-accent' : day === today ? 'border-accent' : 'border-transparent';
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(end || band)}
      aria-label={format.fullDate(day)}
      testID={`day-${day}`}
      disabled={disabled}
      onPress={() => onPress(day)}
      className="h-11 items-center justify-center self-stretch"
    >
      {band && <View className={`absolute inset-y-0.5 bg-accent-wash ${reach}`} />}
      <View className={`h-10 w-10 items-center justify-center rounded-full border ${ring}`}>
        <Text bold={end} tone={end ? 'onAccent' : 'ink'} className={disabled ? 'opacity-30' : ''}>
          {dayOfMonth(day)}
        </Text>
      </View>
    </Touchable>
  );
}

const NoHeader = () => null;

export function MonthCalendar(props: MonthCalendarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { card } = useColors();
  const [month, setMonth] = useState(monthOf(props.chosen?.from ?? props.today));
  const { firstWeekday } = format.calendar;
  return (
    <CalendarState value={props}>
      <Stepper
        name="calendar"
        previousLabel={t('kit.previousMonth')}
        nextLabel={t('kit.nextMonth')}
        atEnd={props.max !== undefined && month >= monthOf(props.max)}
        onStep={(step) => setMonth(addMonths(month, step))}
      >
        <Text bold>{format.month(month)}</Text>
      </Stepper>
      <WeekdayNames />
      <Calendar
        key={month + card}
        current={firstDay(month)}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={DayCell}
        style={{ paddingLeft: 0, paddingRight: 0 }}
        theme={{ calendarBackground: card, weekVerticalMargin: 0 }}
      />
    </CalendarState>
  );
}
