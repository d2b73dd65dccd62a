import type { Minor } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Money, Text } from '@/components';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

/** A longer figure would have to shrink until it no longer matched its neighbour, so it takes its short form. */
const LONGEST_FIGURE = 11;

interface FigureTileProps {
  title: string;
  amount: Minor;
  /** There is nothing to add up yet. */
  unset?: boolean;
  /** The whole card as a sentence. */
  spoken: string;
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

/** One of a pair of cards. */
export function FigureTile({ title, amount, unset, spoken, onPress, children, testID }: FigureTileProps) {
  const format = useFormat();
  const home = useHomeCurrency();
  return (
    <Card aria-label={spoken} onPress={onPress} className="flex-1 py-3">
      <Text size="support" tone="muted">
        {title}
      </Text>
      <Money
        size="figure"
        amount={amount}
        currency={home}
        short={format.money(amount, home).length > LONGEST_FIGURE}
        tone={unset ? 'muted' : amount < 0n ? 'danger' : 'ink'}
        testID={testID}
      />
      {children}
    </Card>
  );
}

export function HowToStart({ label }: { label: string }) {
  return (
    <View className="grow flex-row items-end gap-1 pt-2">
      <Icon name="add-circle" size={17} tone="accentText" />
      <Text bold size="caption" tone="accentText" className="shrink">
        {label}
      </Text>
    </View>
  );
}
