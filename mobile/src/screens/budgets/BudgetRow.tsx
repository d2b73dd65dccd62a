import type { BudgetLine, Category } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc, Money, ProgressBar, Text, Touchable } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

interface BudgetRowProps extends Omit<BudgetLine, 'category'> {
  category?: Category;
  onPress: () => void;
}

export function BudgetRow({ category, spent, allowance, onPress }: BudgetRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const over = allowance !== null && allowance.remaining < 0n;
  return (
    <Touchable testID="budget-row" onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
      <CategoryDisc category={category} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1">
          <Text bold numberOfLines={2} className="mr-1 flex-1">
            {format.categoryName(category)}
          </Text>
          {allowance ? (
            <Money amount={allowance.remaining} currency={home} tone={over ? 'danger' : 'ink'} testID="budget-left" />
          ) : (
            <Money amount={spent.amount} currency={home} tone="muted" bold={false} testID="budget-spent" />
          )}
          {allowance && (
            <Text size="caption" tone={over ? 'danger' : 'muted'}>
              {t(over ? 'budgets.rowOver' : 'budgets.rowLeft')}
            </Text>
          )}
        </View>
        <Text tabular size="caption" tone="muted">
          {allowance
            ? t('budgets.spentOf', {
                spent: format.money(spent.amount, home),
                budget: format.money(allowance.limit, home),
              })
            : t(category?.archived ? 'common.archived' : 'budgets.noBudget')}
        </Text>
        <NeedsRateMark count={spent.pending} />
        {allowance && (
          <View className="pt-1.5">
            <ProgressBar percent={allowance.progress?.percent ?? 0} over={over} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
