import {
  type BudgetLine,
  budgetedOnly,
  budgetSummary,
  countsInBudgets,
  flowOf,
  isApproximate,
  type Month,
  monthSummary,
  NONE,
  type Total,
} from '@family-ledger/core';
import { useNavigation, type RouteProp } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, inDisplayOrder, MonthSwitcher, Pill, RowGroup, Screen, SectionTitle } from '@/components';
import {
  useBudgets,
  useCategories,
  useHomeCurrency,
  useMonthEntries,
  useRowsById,
  useStartDay,
  useThisMonth,
  useToday,
} from '@/hooks';
import { useFormat } from '@/i18n';
import { monthParam } from '@/navigation/params';
import type { TabRoutes } from '@/navigation/routes';
import { BudgetRow } from './BudgetRow';
import { BudgetSheet } from './BudgetSheet';
import { BudgetTotal } from './BudgetTotal';

function useBudgetSummary(month: Month) {
  const format = useFormat();
  const today = useToday();
  const startDay = useStartDay();
  const home = useHomeCurrency();
  const entries = useMonthEntries(month);
  const categories = useCategories();
  const budgets = useBudgets();
  const trips = useRowsById('trip');
  return useMemo(() => {
    if (!entries) return undefined;
    const counted = entries.filter((entry) => countsInBudgets(entry, trips));
    const apart = entries.filter((entry) => !countsInBudgets(entry, trips));
    const { byCategory } = monthSummary(counted, month, home, startDay);
    const summary = budgetSummary(month, today, {
      categories: inDisplayOrder(categories, format),
      budgets,
      byCategory,
      home,
      startDay,
    });
    const budgeted = new Set(summary.lines.filter((line) => line.allowance).map(({ category }) => category.id));
    return {
      ...summary,
      scope: budgetedOnly(apart, trips),
      tripsApart: apart.length > 0 ? flowOf(apart, home).expense : null,
      approximate: counted.some((entry) => isApproximate(entry) && budgeted.has(entry.category_id ?? '')),
    };
  }, [entries, month, startDay, today, categories, budgets, trips, home, format]);
}

export function BudgetsScreen({ route }: { route: RouteProp<TabRoutes, 'Budgets'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startDay = useStartDay();
  const thisMonth = useThisMonth();
  const month = monthParam(route.params?.month) ?? thisMonth;
  const summary = useBudgetSummary(month);
  const [editedId, setEditedId] = useState<string>();
  const edited = summary?.lines.find(({ category }) => category.id === editedId);

  const rowsOf = (lines: BudgetLine[]) =>
    lines.map((line) => <BudgetRow key={line.category.id} {...line} onPress={() => setEditedId(line.category.id)} />);
  // Spending with no category cannot have a budget, so its row opens the entries.
  function uncategorizedRow(spent: Total) {
    const params = { month, type: 'expense', category_id: NONE, ...summary?.scope } as const;
    const open = () => navigation.navigate('Tabs', { screen: 'Ledger', params });
    return spent.amount > 0n || spent.pending > 0
      ? [<BudgetRow key={NONE} spent={spent} allowance={null} onPress={open} />]
      : [];
  }
  const section = (title: string, rows: ReactElement[]) =>
    rows.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>{rows}</RowGroup>
      </>
    );

  // This month stays unnamed, so the screen turns over when it ends.
  const show = (next: Month) => navigation.setParams({ month: next === thisMonth ? undefined : next });
  const header = (
    <Header
      left={<MonthSwitcher month={month} startDay={startDay} onChange={show} />}
      right={
        <Pill
          label={t('budgets.categories.title')}
          testID="budgets-categories"
          onPress={() => navigation.navigate('Categories')}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      {summary && (
        <>
          <BudgetTotal summary={summary} />
          {section(t('budgets.withBudget'), rowsOf(summary.lines.filter((line) => line.allowance)))}
          {section(t(summary.allowance ? 'budgets.withoutBudget' : 'budgets.categories.title'), [
            ...rowsOf(summary.lines.filter((line) => !line.allowance)),
            ...uncategorizedRow(summary.uncategorized),
          ])}
        </>
      )}
      {edited && (
        <BudgetSheet scope={summary?.scope} line={edited} month={month} onClose={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
