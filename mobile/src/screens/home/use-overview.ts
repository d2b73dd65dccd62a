import {
  addMonths,
  type BudgetSummary,
  budgetSummary,
  type CardSpend,
  cardSpend,
  type Comparison,
  comparisonWithMonthBefore,
  type Currency,
  cycleForMonth,
  type Day,
  firstDay,
  type Flow,
  flowOf,
  isApproximate,
  lastDay,
  matcherFor,
  type Month,
  monthOf,
  type MonthSummary,
  monthSummary,
  type Transaction,
  upcomingFilter,
} from '@family-ledger/core';
import { useMemo, useState } from 'react';

import {
  useBudgets,
  useCards,
  useCategories,
  useEntriesBetween,
  useHomeCurrency,
  useMonthEntries,
  useToday,
} from '@/hooks';

export interface Overview {
  month: Month;
  today: Day;
  home: Currency;
  /** The month's entries and those of its neighbours. */
  entries: Transaction[];
  summary: MonthSummary;
  /** The part of the month's figures that is still to come. */
  upcoming: Flow;
  /** Some of the month's entries were converted at a rate far from their date. */
  approximate: boolean;
  comparison: Comparison | null;
  budget: BudgetSummary;
  /** The running cycles for this month, and for another month the cycles that close in it. */
  cycles: CardSpend[];
}

/** A month's figures. While another month is being read the last one stays, so nothing flashes or jumps. */
export function useOverview(month: Month): Overview | undefined {
  const today = useToday();
  const home = useHomeCurrency();
  const categories = useCategories();
  const budgets = useBudgets();
  const cards = useCards();
  const running = month === monthOf(today);
  const own = useMonthEntries(month);
  // The comparison reaches into the month before, and a running cycle can close in the month after.
  const entries = useEntriesBetween(firstDay(addMonths(month, -1)), lastDay(addMonths(month, running ? 1 : 0)));

  const fresh = useMemo((): Overview | undefined => {
    if (!own || !entries) return undefined;
    const summary = monthSummary(own, month, home);
    const cycles = cards
      .filter((card) => !card.archived)
      .map((card) => cardSpend(card, cycleForMonth(month, today, card), entries, home));
    return {
      month,
      today,
      home,
      entries,
      summary,
      cycles,
      upcoming: flowOf(own.filter(matcherFor(upcomingFilter(month, today))), home),
      approximate: own.some(isApproximate),
      comparison: comparisonWithMonthBefore(entries, month, today, home),
      budget: budgetSummary(month, today, { categories, budgets, byCategory: summary.byCategory, home }),
    };
  }, [own, entries, month, today, home, categories, budgets, cards]);

  const [last, setLast] = useState(fresh);
  if (fresh && fresh !== last) setLast(fresh);
  return fresh ?? last;
}
