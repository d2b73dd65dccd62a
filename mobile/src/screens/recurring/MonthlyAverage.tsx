import { fromMinor, monthlyAverage, type RecurringRule } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency, useRates, useToday } from '@/hooks';
import { useFormat } from '@/i18n';

export function MonthlyAverage({ rules, testID }: { rules: readonly RecurringRule[]; testID: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { amount, pending } = monthlyAverage(rules, home, useToday(), useRates().book);
  const varies = rules.some(({ interval_months }) => interval_months > 1);
  return (
    <View className="shrink items-end">
      <Text bold tabular size="support" testID={testID}>
        {t(varies ? 'recurring.averageMonth' : 'recurring.aMonth', {
          amount: format.money(fromMinor(amount, home), home),
        })}
      </Text>
      <NeedsRateMark count={pending} />
    </View>
  );
}
