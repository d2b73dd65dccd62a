import type { Total } from '@family-ledger/core';
import { View } from 'react-native';

import { Icon, Money, Text, type TextTone, Touchable } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';

interface FigureRowProps {
  label: string;
  /** A line under the label. */
  detail?: string;
  detailTone?: TextTone;
  total: Total;
  /** A line under the figure. */
  remark?: string;
  remarkTone?: TextTone;
  signed?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** A name and its figure, with a chevron where it opens what the figure is made of. */
export function FigureRow(props: FigureRowProps) {
  const { label, detail, detailTone = 'muted', total, remark, remarkTone = 'muted', signed, onPress, testID } = props;
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, detail, spoken(total), remark].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 py-1.5"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <Text className="max-w-full grow">{label}</Text>
          <Money amount={total.amount} currency={home} signed={signed} share={0.6} testID={testID} />
        </View>
        {Boolean(detail || remark) && (
          <View className="flex-row flex-wrap justify-end gap-x-3">
            <Text size="caption" tone={detailTone} className="max-w-full grow">
              {detail}
            </Text>
            {remark && (
              <Text size="caption" tone={remarkTone} className="max-w-full">
                {remark}
              </Text>
            )}
          </View>
        )}
        <NeedsRateMark count={total.pending} className="self-end" />
      </View>
      <View className="-mr-1.5 w-4">{onPress && <Icon name="chevron-forward" size={16} tone="muted" />}</View>
    </Frame>
  );
}
