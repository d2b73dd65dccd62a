import {
  budgetRow,
  budgetsIn,
  monthOf,
  type Budget,
  type Category,
  type Currency,
  type Month,
} from '@family-ledger/core';

import type { Written } from '@/hooks';

/** Archiving a category clears its budget from this month on, along with any already set for a later one. */
export function clearedBudgets(
  category: Category,
  budgets: readonly Budget[],
  month: Month,
  home: Currency,
): Written[] {
  const later = budgets.filter((budget) => budget.category_id === category.id).map((budget) => monthOf(budget.month));
  return [month, ...later.filter((other) => other > month)]
    .filter((from) => budgetsIn(budgets, from, home).has(category.id))
    .map((from): Written => ({ entity: 'budget', row: budgetRow(category, from, null, home) }));
}
