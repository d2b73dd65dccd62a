import { type Day, flowOf, type Transaction } from '@family-ledger/core';
import { View } from 'react-native';

import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { NeedsRateMark } from '@/features/sync';

interface DayHeadingProps {
  day: Day;
  entries: readonly Transaction[];
}

export function DayHeading({ day, entries }: DayHeadingProps) {
  const format = useFormat();
  const home = useHomeCurrency();
  // "Today" and "Yesterday" move on at midnight.
  useToday();
  const { expense, income, net } = flowOf(entries, home);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 px-1 pb-2 pt-4">
      <Text bold size="support" tone="muted" role="heading" aria-level={2} className="grow">
        {format.dayHeading(day)}
      </Text>
      {income.amount > 0n && (
        <Money signed bold={false} size="support" tone="good" amount={income.amount} currency={home} />
      )}
      {expense.amount !== 0n && (
        <Money bold={false} size="support" tone="muted" testID="day-total" amount={expense.amount} currency={home} />
      )}
      <NeedsRateMark count={net.pending} />
    </View>
  );
}
