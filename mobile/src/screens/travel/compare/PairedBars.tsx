import { type Currency, largestFirst, type Total } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Money, Text } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useFormat } from '@/i18n';

/** The first trip is always above the second, so colour is not the only sign. */
export const SIDE_COLORS = ['bg-accent', 'bg-muted'] as const;

interface PairedBarsProps {
  label: string;
  leading?: ReactNode;
  sides: { name: string; total: Total }[];
  currency: Currency;
  /** What a full bar stands for. By default, the larger side. */
  scale?: bigint;
  testID: string;
}

/** One figure of two trips. */
export function PairedBars({ label, leading, sides, currency, scale, testID }: PairedBarsProps) {
  const format = useFormat();
  const full = scale ?? sides.map(({ total }) => total.amount).sort(largestFirst)[0] ?? 0n;
  const percentOf = ({ amount }: Total) => (amount > 0n && full > 0n ? Math.max(1, Number((amount * 100n) / full)) : 0);
  const spoken = sides.map(({ name, total }) => `${name} ${format.money(total.amount, currency)}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...spoken].join(', ')}
      className="flex-row items-center gap-3 py-2"
    >
      {leading}
      <View className="flex-1">
        <Text>{label}</Text>
        {sides.map(({ total }, side) => (
          <View key={side}>
            <View className="flex-row items-center gap-2">
              <View className="h-1.5 flex-1 rounded-full bg-line">
                <View className={`h-1.5 rounded-full ${SIDE_COLORS[side]}`} style={{ width: `${percentOf(total)}%` }} />
              </View>
              <View className="min-w-[88px] items-end">
                <Money size="support" amount={total.amount} currency={currency} testID={testID} />
              </View>
            </View>
            <NeedsRateMark count={total.pending} />
          </View>
        ))}
      </View>
    </View>
  );
}
