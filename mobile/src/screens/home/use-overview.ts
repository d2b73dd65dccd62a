import {
  addMonths,
  type BudgetSummary,
  budgetSummary,
  type CardSpend,
  cardSpend,
  type Comparison,
  comparisonWithMonthBefore,
  type Currency,
  cycleOn,
  type Day,
  firstDay,
  type Flow,
  countsInBudgets,
  flowOf,
  isApproximate,
  lastDay,
  matcherFor,
  type Month,
  monthOf,
  type MonthSummary,
  monthSummary,
  periodOf,
  periodRange,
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
  useRowsById,
  useStartDay,
  useToday,
} from '@/hooks';

export interface Overview {
  month: Month;
  startDay: number;
  today: Day;
  /** The household's month that holds today. */
  thisMonth: Month;
  /** The calendar month whose net worth goes with this one. */
  worthMonth: Month;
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
  const trips = useRowsById('trip');
  const startDay = useStartDay();
  const thisMonth = periodOf(today, startDay);
  const running = month === thisMonth;
  const { from, to } = periodRange(month, startDay);
  const own = useMonthEntries(month);
  // The comparison reaches into the month before, and a running cycle can close in the month after.
  const entries = useEntriesBetween(
    firstDay(addMonths(month, -1)),
    running ? lastDay(addMonths(monthOf(today), 1)) : to,
  );

  const fresh = useMemo((): Overview | undefined => {
    if (!own || !entries) return undefined;
    const summary = monthSummary(own, month, home, startDay);
    const counted = own.filter((entry) => countsInBudgets(entry, trips));
    const { byCategory } = counted.length === own.length ? summary : monthSummary(counted, month, home, startDay);
    const cycles = cards
      .filter((card) => !card.archived)
      .map((card) => cardSpend(card, cycleOn(running ? today : from, card), entries, home));
    return {
      month,
      startDay,
      today,
      thisMonth,
      worthMonth: month < thisMonth ? month : monthOf(today),
      home,
      entries,
      summary,
      cycles,
      upcoming: flowOf(own.filter(matcherFor(upcomingFilter(month, today, startDay))), home),
      approximate: own.some(isApproximate),
      comparison: comparisonWithMonthBefore(entries, month, today, home, startDay),
      budget: budgetSummary(month, today, { categories, budgets, byCategory, home, startDay }),
    };
  }, [own, entries, month, startDay, thisMonth, running, from, today, home, categories, budgets, cards, trips]);

  const [last, setLast] = useState(fresh);
  if (fresh && fresh !== last) setLast(fresh);
  return fresh ?? last;
}
