import type { Currency, Minor, Tone, Total } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { TONE_COLORS, useColors } from '@/theme';
import { Money } from '@/components/base/Money';
import { Text, type TextTone } from '@/components/base/Text';
import { Touchable } from '@/components/controls/Touchable';
import { sharesOf } from './geometry';
import { NeedsRateMark } from '@/features/sync';
import { useSpokenTotal } from './spoken';

export interface BreakdownRow {
  key: string;
  label: string;
  total: Total;
  leading?: ReactNode;
  /** Of the bar, to match a disc or an avatar. */
  color?: Tone;
  /** A line under the bar. */
  detail?: string;
  detailTone?: TextTone;
  onPress?: () => void;
  /** Goes on the figure. */
  testID?: string;
}

function Row({ row, share, currency }: { row: BreakdownRow; share: number; currency: Currency }) {
  const format = useFormat();
  const colors = useColors();
  const spoken = useSpokenTotal(currency);
  const { label, total, leading, color, detail, detailTone = 'muted', onPress, testID } = row;
  const percent = total.amount > 0n ? format.percent(Math.round(share)) : '';
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, spoken(total), percent, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 py-1.5"
    >
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <Text numberOfLines={1} className="max-w-full grow">
            {label}
          </Text>
          <Money amount={total.amount} currency={currency} testID={testID} />
        </View>
        <View className="min-h-4 flex-row items-center gap-1">
          <View className="h-1 flex-1 rounded-full bg-line">
            <View
              className="h-1 rounded-full"
              style={{ width: `${share}%`, backgroundColor: color ? TONE_COLORS[color] : colors.accent }}
            />
          </View>
          <Text tabular size="caption" tone="muted" className="min-w-9 text-right">
            {percent}
          </Text>
        </View>
        {detail ? (
          <Text size="caption" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
        <NeedsRateMark count={total.pending} />
      </View>
    </Frame>
  );
}

interface BreakdownProps {
  rows: readonly BreakdownRow[];
  currency: Currency;
  /** What the shares are of, when the rows are only some of its parts. */
  whole?: Minor;
}

/** The parts of a total, each with its figure and its share. */
export function Breakdown({ rows, currency, whole }: BreakdownProps) {
  const amounts = rows.map(({ total }) => total.amount);
  const shares = sharesOf(amounts, whole);
  return (
    <View>
      {rows.map((row, index) => (
        <Row key={row.key} row={row} share={shares[index] ?? 0} currency={currency} />
      ))}
    </View>
  );
}
