import { abs, NONE, ranked } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { CategoryDisc } from '@/components';
import { Breakdown, type BreakdownRow } from '@/features/charts';
import { useFormat } from '@/i18n';
import { Section } from './Section';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

const TOP = 5;

/** The largest categories, and with them any smaller one that is over or near its budget. */
export function TopCategories({ overview: { month, home, summary, budget } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useLinks();
  const rows = ranked(summary.byCategory).flatMap(([id, total], rank): BreakdownRow[] => {
    const { category, allowance } = budget.lines.find((line) => line.category.id === id) ?? {};
    const state = allowance?.progress?.state ?? 'ok';
    if (rank >= TOP && state === 'ok') return [];
    const amount = format.money(abs(allowance?.remaining ?? 0n), home);
    const category_id = id ?? NONE;
    return [
      {
        key: category_id,
        label: format.categoryName(category),
        leading: <CategoryDisc category={category} size={36} />,
        color: category?.color ?? 'gray',
        total,
        detail: state === 'ok' ? undefined : t(`home.categories.${state}`, { amount }),
        detailTone: state === 'over' ? 'danger' : 'nearText',
        testID: `home-category-${category_id}`,
        onPress: () => open.ledger({ month, type: 'expense', category_id }),
      },
    ];
  });
  return (
    <Section title={t('home.categories.title')} testID="home-categories" onPress={() => open.budgets(month)}>
      <Breakdown rows={rows} currency={home} whole={summary.expense.amount} />
    </Section>
  );
}
