import type { Currency, Day, Total } from '@family-ledger/core';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Axis } from './Axis';
import { barsFor, slotCentre } from './geometry';
import { NeedsRateMark } from '@/features/sync';
import { Scrubber } from './Scrubber';
import { useSpokenTotal } from './spoken';

interface DayChartProps {
  days: readonly { day: Day; total: Total }[];
  currency: Currency;
  today: Day;
  /** What the bars show, for a screen reader. */
  label: string;
}

const WIDEST_BAR = 10;
/** Past this many days, a day's number alone no longer says which month it is in. */
const MOST_BARE_DAYS = 28;

/** A bar for each day, under the figure of the one that was touched: at first today, or else the first day. */
export function DayChart({ days, currency, today, label }: DayChartProps) {
  const colors = useColors();
  const format = useFormat();
  const spoken = useSpokenTotal(currency);
  const [touched, setTouched] = useState<Day>();
  const chosen = days.find(({ day }) => day === (touched ?? today)) ?? days[0];
  if (!chosen) return null;

  const count = days.length;
  const index = days.indexOf(chosen);
  const width = Math.min(WIDEST_BAR, 68 / count);
  const bare = count <= MOST_BARE_DAYS;
  const dayAt = (slot: number) => days[slot]?.day ?? today;
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text size="support" tone="muted" className="flex-1">
          {format.dayHeading(chosen.day)}
        </Text>
        <View className="items-end">
          <Money amount={chosen.total.amount} currency={currency} testID="day-chart-amount" />
          <NeedsRateMark count={chosen.total.pending} />
        </View>
      </View>
      <View>
        <View aria-hidden className="h-14">
          <Svg width="100%" height="100%">
            {barsFor(days.map(({ total }) => total.amount)).map(({ y, height }, slot) => (
              <Rect
                key={dayAt(slot)}
                x={`${slotCentre(slot, count) - width / 2}%`}
                y={`${y}%`}
                width={`${width}%`}
                height={`${height}%`}
                rx={Math.min(5, width)}
                fill={colors.accent}
                fillOpacity={slot === index ? 1 : 0.45}
              />
            ))}
          </Svg>
        </View>
        <Axis
          count={count}
          atMost={bare ? 7 : 4}
          labelOf={(slot) => (bare ? format.shortDay : format.date)(dayAt(slot))}
        />
        <Scrubber
          count={count}
          index={index}
          onChange={(slot) => setTouched(dayAt(slot))}
          label={label}
          reading={`${format.date(chosen.day)}, ${spoken(chosen.total)}`}
          testID="day-chart"
        />
      </View>
    </View>
  );
}
