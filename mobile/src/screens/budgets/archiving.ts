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

/** Archives a category, and clears its budget from this month on, along with any already set for a later one. */
export function archivingRows(category: Category, budgets: readonly Budget[], month: Month, home: Currency): Written[] {
  const later = budgets.filter((budget) => budget.category_id === category.id).map((budget) => monthOf(budget.month));
  const cleared = [month, ...later.filter((other) => other > month)]
    .filter((from) => budgetsIn(budgets, from, home).has(category.id))
    .map((from): Written => ({ entity: 'budget', row: budgetRow(category, from, null, home) }));
  return [{ entity: 'category', row: { ...category, archived: true } }, ...cleared];
}
