import { type Budget, type Category, laterBudgets, type Month, monthOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { choose } from '@/components';
import { useBudgets } from '@/hooks';
import { useFormat } from '@/i18n';

const MOST_NAMED = 3;

/** Asks whether later months give up their own budgets. It answers those that go, or null when the member backs out. */
export function useLaterBudgets(category: Category, month: Month): (amount: string | null) => Promise<Budget[] | null> {
  const { t } = useTranslation();
  const format = useFormat();
  const budgets = useBudgets();
  return async (amount) => {
    const later = category.archived ? [] : laterBudgets(budgets, category, month, amount);
    if (later.length === 0) return [];
    const lines = later.slice(0, MOST_NAMED).map((budget) =>
      t('budgets.later.line', {
        month: format.month(monthOf(budget.month)),
        amount: budget.amount === null ? t('budgets.noBudget') : format.money(budget.amount, budget.home_currency),
      }),
    );
    const more = later.length > MOST_NAMED ? [t('budgets.later.more', { count: later.length - MOST_NAMED })] : [];
    return choose({
      title: t(amount === null ? 'budgets.later.clearTitle' : 'budgets.later.setTitle'),
      message: [...lines, ...more].join('\n'),
      options: [
        {
          label: t(amount === null ? 'budgets.later.clear' : 'budgets.later.set'),
          value: later,
          testID: 'budget-later-too',
        },
        { label: t('budgets.later.keep'), value: [], variant: 'secondary', testID: 'budget-later-keep' },
      ],
    });
  };
}
