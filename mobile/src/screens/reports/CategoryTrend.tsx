import { abs, addMonths, monthsOf, NONE, periodRange, type Tone } from '@family-ledger/core';
import { figuresOf, monthSpan, talliesByRange } from '@family-ledger/core/reports';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Text } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { TONE_COLORS, useColors } from '@/theme';
import { ColumnChart } from './ColumnChart';
import { FigureRow } from './FigureRow';
import { Legend } from './Legend';
import { ReportCard } from './ReportCard';
import { useBudgetRecord } from './use-budget-record';
import { useChosenSlot } from './use-chosen-slot';
import { daysOnly, type Scope, useOpenEntries } from './use-scope';
import { useWording } from './wording';

const FEWEST_MONTHS = 12;
const MOST_MONTHS = 120;

/** The period's months, with enough before them to show a trend. */
function trendMonths({ range, startDay }: Scope) {
  const { from, to } = monthSpan(range, startDay);
  const yearBack = addMonths(to, 1 - FEWEST_MONTHS);
  return monthsOf({ from: from < yearBack ? from : yearBack, to }).slice(-MOST_MONTHS);
}

function useTrend(scope: Scope, categoryId: string) {
  const home = useHomeCurrency();
  const months = useMemo(() => trendMonths(scope), [scope]);
  const read = useBudgetRecord(scope, months);
  return useMemo(() => {
    if (!read) return [];
    const talliesIn = talliesByRange(read.tallies.filter((tally) => (tally.category_id ?? NONE) === categoryId));
    return read.months.map((month) => {
      const days = periodRange(month, scope.startDay);
      const budget = read.record.find((result) => result.month === month && result.category_id === categoryId);
      return { ...days, month, budget, spent: figuresOf(talliesIn(days), home).expense };
    });
  }, [read, categoryId, scope.startDay, home]);
}

/** One category month by month, each month in front of its budget. */
export function CategoryTrend({ scope, categoryId, tone }: { scope: Scope; categoryId: string; tone: Tone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const wording = useWording();
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  const open = useOpenEntries(scope);
  const trend = useTrend(scope, categoryId);
  const choice = useChosenSlot(trend, [scope.today]);
  const chosen = trend[choice.index];
  if (!chosen) return null;

  const ended = trend.flatMap(({ to, budget }) => (budget && to < scope.today ? [budget] : []));
  const held = ended.filter(({ remaining }) => remaining >= 0n).length;
  const { budget } = chosen;
  const isOver = budget !== undefined && budget.remaining < 0n;
  const amount = format.money(abs(budget?.remaining ?? 0n), home);
  const standing = budget && t(isOver ? 'home.categories.over' : 'home.categories.near', { amount });
  const limit = budget && t('reports.trend.limit', { amount: format.money(budget.limit, home) });
  const outside = budget ? chosen.spent.amount - budget.spent.amount : 0n;
  const title = t('reports.by.month');
  const isBudgeted = trend.some((slot) => slot.budget);
  // A category's own colour, which may be red, would read as a verdict beside a budget.
  const color = isBudgeted ? colors.good : TONE_COLORS[tone];
  const columns = trend.map((slot) => {
    const over = slot.budget && slot.budget.remaining < 0n ? -slot.budget.remaining : 0n;
    return { slot, parts: [slot.spent.amount - over, over], against: slot.budget?.limit };
  });
  return (
    <ReportCard
      title={title}
      aside={ended.length > 0 ? t('reports.trend.held', { held, count: ended.length }) : undefined}
      testID="category-trend"
    >
      <ColumnChart
        {...choice}
        step="month"
        columns={columns}
        colors={[color, colors.danger]}
        label={title}
        reading={[format.month(chosen.month), spoken(chosen.spent), standing].filter(Boolean).join(', ')}
        testID="category-chart"
      />
      {isBudgeted && (
        <Legend
          items={[
            { label: t('reports.spent'), color },
            { label: t('reports.trend.budget'), color: colors.muted },
            { label: t('reports.trend.over'), color: colors.danger },
          ]}
        />
      )}
      <Divider className="mt-2.5" />
      <FigureRow
        label={format.month(chosen.month)}
        detail={[scope.startDay > 1 && wording.dates(chosen), limit].filter(Boolean).join(' · ')}
        total={chosen.spent}
        remark={standing}
        remarkTone={isOver ? 'danger' : 'good'}
        testID="category-month"
        onPress={() => open({ ...daysOnly(chosen), category_id: categoryId })}
      />
      {outside !== 0n && (
        <Text size="caption" tone="muted" className="pb-2">
          {t('reports.trend.outside', { amount: format.money(outside, home) })}
        </Text>
      )}
    </ReportCard>
  );
}
