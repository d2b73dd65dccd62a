import {
  type CalendarDay,
  type Day,
  dayOfMonth,
  type DayRange,
  daysBetween,
  daysOf,
  inRange,
  overlapOf,
  type TripBand,
  tripBands,
  weeksOf,
} from '@family-ledger/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { WeekdayNames } from '@/components/pickers/WeekdayNames';
import { useHomeCurrency, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import { DayCell, NoSpendingMark, UpcomingMark } from './DayCell';

const LANE_HEIGHT = 18;
const columns = (count: number) => `${(count * 100) / 7}%` as const;

/** Square at an end where the trip goes on into another week. */
function Band({ band: { trip, from, to, lane }, week }: { band: TripBand; week: DayRange }) {
  const start = from === trip.start_on ? 'rounded-l-full border-l' : 'rounded-l-none border-l-0';
  const end = to === trip.end_on ? 'rounded-r-full border-r' : 'rounded-r-none border-r-0';
  return (
    <View
      aria-hidden
      testID="calendar-trip"
      className={`pointer-events-none absolute h-4 justify-center border-y border-travel-edge bg-travel-wash px-1.5 ${start} ${end}`}
      style={{
        left: columns(daysBetween(week.from, from)),
        width: columns(daysBetween(from, to) + 1),
        bottom: 4 + lane * LANE_HEIGHT,
      }}
    >
      <Text bold size="tiny" tone="travel" numberOfLines={1} allowFontScaling={false}>
        {trip.name}
      </Text>
    </View>
  );
}

function Key({ mark, label, testID }: { mark: ReactNode; label: string; testID?: string }) {
  return (
    <View className="flex-row items-center gap-1.5 pb-1.5 pt-1">
      {mark}
      <Text size="caption" tone="muted" testID={testID}>
        {label}
      </Text>
    </View>
  );
}

interface MonthGridProps {
  range: DayRange;
  days: CalendarDay[];
  chosen: Day | undefined;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ range, days, chosen, onChoose }: MonthGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const home = useHomeCurrency();
  const trips = useTrips();
  const byDay = new Map(days.map((figures) => [figures.day, figures]));
  const unspent = days.filter((day) => day.noSpending).length;

  function weekRow(week: DayRange, row: number) {
    const bands = tripBands(overlapOf(week, range), trips);
    const lanes = Math.max(0, ...bands.map(({ lane }) => lane + 1));
    return (
      <View key={row} className="flex-row border-t border-line py-px">
        {daysOf(week).map((day, column) => {
          const figures = byDay.get(day);
          if (!figures) return <View key={column} className="flex-1 border border-transparent" />;
          return (
            <DayCell
              key={column}
              figures={figures}
              home={home}
              isToday={day === today}
              chosen={day === chosen}
              namesMonth={dayOfMonth(day) === 1 && day !== range.from}
              trips={bands.flatMap((band) => (inRange(day, band) ? band.trip.name : [])).join(', ')}
              footRoom={1 + lanes * LANE_HEIGHT}
              onPress={onChoose}
            />
          );
        })}
        {bands.map((band) => (
          <Band key={band.trip.id} band={band} week={week} />
        ))}
      </View>
    );
  }

  return (
    <View testID="ledger-calendar" className="rounded-card border border-line bg-card px-1 pb-1 pt-1.5">
      <WeekdayNames />
      <View role="radiogroup" aria-label={t('ledger.calendar.title')}>
        {weeksOf(range, format.calendar.firstWeekday).map(weekRow)}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {unspent > 0 && (
          <Key
            mark={<NoSpendingMark />}
            label={t('ledger.calendar.noSpendingDays', { count: unspent })}
            testID="calendar-no-spending"
          />
        )}
        {days.some((day) => day.upcoming) && <Key mark={<UpcomingMark />} label={t('home.toCome.title')} />}
      </View>
    </View>
  );
}
