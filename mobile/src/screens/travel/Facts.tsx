import type { Currency, Minor } from '@family-ledger/core';
import { View } from 'react-native';

import { Money, Text, type TextTone } from '@/components';

export interface Fact {
  label: string;
  amount: Minor;
  signed?: boolean;
  tone?: TextTone;
  testID?: string;
}

interface FactsProps {
  facts: Fact[];
  currency: Currency;
  size?: 'row' | 'headline';
  className?: string;
}

/** Figures side by side, each under its label. */
export function Facts({ facts, currency, size = 'row', className = '' }: FactsProps) {
  if (facts.length === 0) return null;
  return (
    <View className={`flex-row gap-2 ${className}`}>
      {facts.map(({ label, ...figure }) => (
        <View key={label} accessible className="flex-1 items-center justify-end">
          <Text size="caption" tone="muted" className="text-center">
            {label}
          </Text>
          <Money size={size} share={0.94 / facts.length} currency={currency} {...figure} />
        </View>
      ))}
    </View>
  );
}
