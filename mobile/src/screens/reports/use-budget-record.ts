import { type Month, periodRange, type Tally } from '@family-ledger/core';
import { budgetRecord, type BudgetResult, spansOf } from '@family-ledger/core/reports';
import { useMemo } from 'react';

import { useBudgets, useCategories, useHomeCurrency, useRowsById } from '@/hooks';
import { useLast, useOwnTallies } from './use-report';
import type { Scope } from './use-scope';

export interface MonthsRecord {
  months: Month[];
  tallies: Tally[];
  /** Empty for one member, since budgets are the household's. */
  record: BudgetResult[];
}

/** The tallies of whole months, and how their budgets fared. */
export function useBudgetRecord({ today, startDay, memberId }: Scope, months: Month[]): MonthsRecord | undefined {
  const home = useHomeCurrency();
  const categories = useCategories();
  const budgets = useBudgets();
  const trips = useRowsById('trip');
  const tallies = useOwnTallies(memberId, spansOf(months.map((month) => periodRange(month, startDay))));
  const fresh = useMemo(() => {
    if (!tallies) return undefined;
    const sources = { categories, budgets, trips, home, today, startDay };
    return { months, tallies, record: memberId ? [] : budgetRecord(months, tallies, sources) };
  }, [tallies, months, memberId, categories, budgets, trips, home, today, startDay]);
  return useLast(fresh);
}
