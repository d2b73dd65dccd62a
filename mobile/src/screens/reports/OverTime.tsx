import { yearOf } from '@family-ledger/core';
import { costliest, type Point } from '@family-ledger/core/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { ColumnChart } from './ColumnChart';
import { FigureRow } from './FigureRow';
import { FlowFigures } from './FlowFigures';
import type { Period } from './period';
import { ReportCard } from './ReportCard';
import { useChosenSlot } from './use-chosen-slot';
import type { ScopedReport } from './use-report';
import { daysOnly, useOpenEntries } from './use-scope';
import { useWording } from './wording';

interface OverTimeProps {
  report: ScopedReport;
  onPeriod: (period: Period) => void;
}

/** The chart's figures as rows, the latest first. Each leads to its own report. */
function PointList({ report: { points, step, scope }, onPeriod }: OverTimeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const home = useHomeCurrency();
  const periodAt = ({ month }: Point): Period =>
    step === 'year' ? { kind: 'year', year: yearOf(month) } : { kind: 'month', month };
  return points
    .filter(({ from, figures }) => figures.count > 0 || (from <= scope.today && from >= (scope.firstEntry ?? from)))
    .reverse()
    .map((point) => (
      <View key={point.from}>
        <Divider />
        <FigureRow
          label={wording.slot(point, step)}
          detail={`${t('common.income')} ${format.money(point.figures.income.amount, home)}`}
          total={point.figures.expense}
          remark={`${t('home.net')} ${format.money(point.figures.net.amount, home, { signed: true })}`}
          remarkTone={point.figures.net.amount > 0n ? 'good' : 'muted'}
          testID={`report-row-${point.month}`}
          onPress={() => onPeriod(periodAt(point))}
        />
      </View>
    ));
}

/** Spending against income for each month or year, or spending for each day. It starts on today, or on the costliest. */
export function OverTime({ report, onPeriod }: OverTimeProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const wording = useWording();
  const spoken = useSpokenTotal(useHomeCurrency());
  const open = useOpenEntries(report.scope);
  const [listed, setListed] = useState(false);
  const { points, step, scope } = report;
  const choice = useChosenSlot(points, [scope.today, costliest(points)?.from]);
  const chosen = points[choice.index];
  if (!chosen || points.length < 2) return null;

  const daily = step === 'day';
  const title = t(`reports.by.${step}`);
  const name = wording.slot(chosen, step);
  const { expense, income } = chosen.figures;
  const isCut = scope.period.kind === 'range' && (chosen === points[0] || chosen === points.at(-1));
  return (
    <ReportCard title={title} testID="report-over-time">
      <ColumnChart
        {...choice}
        step={step}
        columns={points.map((slot) => ({
          slot,
          parts: [slot.figures.everyday.amount, slot.figures.travel.amount],
          against: daily ? undefined : slot.figures.income.amount,
        }))}
        colors={[colors.accent, colors.travel]}
        label={title}
        reading={t('reports.reading', { when: name, spent: spoken(expense), income: spoken(income) })}
        testID="report-chart"
      />
      <Divider className="mt-2.5" />
      <FigureRow
        label={name}
        detail={!daily && (scope.startDay > 1 || isCut) ? wording.dates(chosen) : undefined}
        total={expense}
        testID="report-point-expense"
        onPress={() => open(daysOnly(chosen))}
      />
      {!daily && (
        <>
          <FlowFigures
            incomeCharted
            figures={chosen.figures}
            name="report-point"
            onOpen={(filter) => open({ ...filter, ...daysOnly(chosen) })}
          />
          {listed && <PointList report={report} onPeriod={onPeriod} />}
          <Button
            small
            variant="quiet"
            label={t(listed ? 'reports.showLess' : 'reports.listAll')}
            aria-expanded={listed}
            testID="report-list"
            onPress={() => setListed(!listed)}
          />
        </>
      )}
    </ReportCard>
  );
}
