import { budgetSummary, countsInBudgets } from '../budgets/budgets';
import type { Day, Month } from '../calendar/days';
import { periodRange } from '../calendar/periods';
import type { Budget, Category } from '../entities/category';
import type { Trip } from '../entities/trip';
import type { Currency } from '../money/currencies';
import type { Minor } from '../money/money';
import type { Tally } from '../summary/tally';
import type { Total } from '../summary/totals';
import { figuresOf } from './figures';
import { talliesByRange } from './report';

/** One category's budget in one month. */
export interface BudgetResult {
  month: Month;
  category_id: string;
  limit: Minor;
  /** Without the trips that stay out of budgets. */
  spent: Total;
  /** Below zero when the budget did not hold. */
  remaining: Minor;
}

interface Sources {
  categories: readonly Category[];
  budgets: readonly Budget[];
  trips: ReadonlyMap<string, Trip>;
  home: Currency;
  today: Day;
  startDay: number;
}

/** Every budget of those months, as Budgets shows it. */
export function budgetRecord(months: readonly Month[], tallies: readonly Tally[], sources: Sources): BudgetResult[] {
  const talliesIn = talliesByRange(tallies.filter((tally) => countsInBudgets(tally, sources.trips)));
  return months.flatMap((month) => {
    const { byCategory } = figuresOf(talliesIn(periodRange(month, sources.startDay)), sources.home);
    const { lines } = budgetSummary(month, sources.today, { ...sources, byCategory });
    return lines.flatMap(({ category, spent, allowance }) =>
      allowance
        ? [{ month, category_id: category.id, spent, limit: allowance.limit, remaining: allowance.remaining }]
        : [],
    );
  });
}
