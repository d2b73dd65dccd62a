import type { BudgetSummary, Total } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, IconTile, Money, ProgressBar, Text } from '@/components';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

interface Shown extends BudgetSummary {
  approximate: boolean;
  /** Spent on trips that stay out of budgets. Null in a month with none. */
  tripsApart: Total | null;
}

export function BudgetTotal({ summary }: { summary: Shown }) {
  const { allowance, budgeted, elsewhere, approximate, tripsApart } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  if (!allowance) {
    return (
      <Card className="flex-row items-center gap-3">
        <IconTile name="pie-chart" size={44} />
        <Text className="flex-1">{t('budgets.intro')}</Text>
      </Card>
    );
  }
  const { limit, remaining, progress, perDay } = allowance;
  const over = remaining < 0n;
  const line = (label: string, total: Total, testID: string) => (
    <View className="flex-row items-center justify-between gap-3">
      <View className="shrink">
        <Text size="support" tone="muted">
          {label}
        </Text>
        <NeedsRateMark count={total.pending} />
      </View>
      <Money amount={total.amount} currency={home} size="support" testID={testID} />
    </View>
  );
  return (
    <Card hero className="gap-3">
      <View className="items-center pt-1">
        <Text size="support" tone="muted">
          {t(over ? 'budgets.over' : 'budgets.left')}
        </Text>
        <Money amount={remaining} currency={home} size="hero" tone={over ? 'danger' : 'ink'} testID="budgets-left" />
        {approximate && <ApproximateMark />}
        <NeedsRateMark count={budgeted.pending} />
      </View>
      <ProgressBar percent={progress?.percent ?? 0} over={over} height={8} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text tabular size="support" tone="muted">
          {t('budgets.spentOf', { spent: format.money(budgeted.amount, home), budget: format.money(limit, home) })}
        </Text>
        {perDay !== null && (
          <Text tabular size="support" tone="muted">
            {t('budgets.perDay', { amount: format.money(perDay, home) })}
          </Text>
        )}
      </View>
      <Divider />
      {line(t('budgets.elsewhere'), elsewhere, 'budgets-elsewhere')}
      {tripsApart && line(t('travel.outsideBudgets.total'), tripsApart, 'budgets-trips-apart')}
    </Card>
  );
}
