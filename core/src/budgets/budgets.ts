import { addMonths, type Day, daysBetween, firstDay, type Month, monthOf } from '../calendar/days';
import { periodOf, periodRange } from '../calendar/periods';
import { ascending } from '../collections';
import type { Budget, Category } from '../entities/category';
import { budgetId } from '../entities/derived-ids';
import { newRow } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import type { EntryFilter } from '../entries/filter';
import type { Currency } from '../money/currencies';
import { fromMinor, type Minor, sumOf, toMinor } from '../money/money';
import { type Allowance, allowanceOf, emptyTotal, type Total } from '../summary/totals';

/** Everything does, but for a trip that is set to stay out of monthly budgets. */
export const countsInBudgets = ({ trip_id }: Pick<Transaction, 'trip_id'>, trips: ReadonlyMap<string, Trip>): boolean =>
  trip_id === null || !trips.get(trip_id)?.outside_budgets;

/** Narrows a filter so that, of these entries, it selects only those that count in budgets. */
export function budgetedOnly(entries: readonly Transaction[], trips: ReadonlyMap<string, Trip>): EntryFilter {
  const ids = new Set(entries.filter((entry) => !countsInBudgets(entry, trips)).map(({ trip_id }) => trip_id));
  return ids.size > 0 ? { except_trips: [...ids].join('_') } : {};
}

/** Each category's budget in that month: the latest one set in it or before, unless that one clears it. */
export function budgetsIn(budgets: readonly Budget[], month: Month, home: Currency): Map<string, Minor> {
  const amounts = new Map<string, Minor>();
  const inForce = budgets.filter((budget) => isLive(budget) && monthOf(budget.month) <= month);
  for (const budget of inForce.sort(ascending((budget) => budget.month + budget.updated_at))) {
    if (budget.amount === null || budget.home_currency !== home) amounts.delete(budget.category_id);
    else amounts.set(budget.category_id, toMinor(budget.amount, home));
  }
  return amounts;
}

/** The row that sets a category's budget from that month on, or with null clears it. */
export const budgetRow = (category: Category, month: Month, amount: string | null, home: Currency): Budget =>
  newRow('budget', {
    id: budgetId(category.id, month),
    household_id: category.household_id,
    category_id: category.id,
    month: firstDay(month),
    amount,
    home_currency: home,
  });

/** The later months whose own budget would cut short one that is set or cleared in `month`, soonest first. */
export const laterBudgets = (
  budgets: readonly Budget[],
  { id }: Category,
  month: Month,
  amount: string | null,
): Budget[] =>
  budgets
    .filter((budget) => isLive(budget) && budget.category_id === id && monthOf(budget.month) > month)
    .filter((budget) => amount !== null || budget.amount !== null)
    .sort(ascending((budget) => budget.month));

/** An archived category's budget changes for one month only. This row keeps the next month as it is, if it needs one. */
export function budgetKeptAfter(
  budgets: readonly Budget[],
  category: Category,
  month: Month,
  home: Currency,
): Budget[] {
  const next = addMonths(month, 1);
  const hasOwn = budgets.some(
    (budget) => isLive(budget) && budget.category_id === category.id && budget.month === firstDay(next),
  );
  if (!category.archived || hasOwn) return [];
  const carried = budgetsIn(budgets, next, home).get(category.id);
  return [budgetRow(category, next, carried === undefined ? null : fromMinor(carried, home), home)];
}

/** An archived category carries no budget into this month or a later one, whoever set it and whenever. */
function limitsIn(month: Month, today: Day, { categories, budgets, home, startDay = 1 }: Sources): Map<string, Minor> {
  const archived = new Set(categories.filter((category) => category.archived).map(({ id }) => id));
  const carries = (budget: Budget) => month < periodOf(today, startDay) || !archived.has(budget.category_id);
  const counted = budgets.filter((budget) => carries(budget) || monthOf(budget.month) === month);
  return budgetsIn(counted, month, home);
}

export interface BudgetLine {
  category: Category;
  spent: Total;
  /** Null for "No budget". */
  allowance: Allowance | null;
}

export interface BudgetSummary {
  /** Every expense category, in the order given. An archived one appears only while it has a budget or spending. */
  lines: BudgetLine[];
  /** Over the budgeted categories only, and null when there are none. */
  allowance: Allowance | null;
  budgeted: Total;
  /** Spending in categories with no budget, or with no category. */
  elsewhere: Total;
  /** The part of `elsewhere` that is in none of the lines. */
  uncategorized: Total;
}

interface Sources {
  categories: readonly Category[];
  budgets: readonly Budget[];
  /** From `monthSummary` of the entries that count in budgets. */
  byCategory: ReadonlyMap<string | null, Total>;
  home: Currency;
  startDay?: number;
}

export function budgetSummary(month: Month, today: Day, sources: Sources): BudgetSummary {
  const { categories, byCategory } = sources;
  const limits = limitsIn(month, today, sources);
  const { from, to } = periodRange(month, sources.startDay ?? 1);
  const daysLeft = Math.max(0, daysBetween(today > from ? today : from, to) + 1);
  const lines = categories
    .filter(isLive)
    .filter(({ id, kind, archived }) => limits.has(id) || byCategory.has(id) || (kind === 'expense' && !archived))
    .map((category) => {
      const spent = byCategory.get(category.id) ?? emptyTotal();
      const limit = limits.get(category.id);
      return { category, spent, allowance: limit === undefined ? null : allowanceOf(limit, spent.amount, daysLeft) };
    });

  const budgeted = emptyTotal();
  const elsewhere = emptyTotal();
  const uncategorized = emptyTotal();
  for (const [categoryId, spent] of byCategory) {
    const line = lines.find(({ category }) => category.id === categoryId);
    for (const total of line ? [line.allowance ? budgeted : elsewhere] : [elsewhere, uncategorized]) {
      total.amount += spent.amount;
      total.pending += spent.pending;
    }
  }
  const limit = sumOf(lines, (line) => line.allowance?.limit ?? 0n);
  const allowance = limit > 0n ? allowanceOf(limit, budgeted.amount, daysLeft) : null;
  return { lines, allowance, budgeted, elsewhere, uncategorized };
}
