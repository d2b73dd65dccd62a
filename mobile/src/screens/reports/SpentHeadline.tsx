import { addDays, type EntryFilter, flowOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Money, Text, Touchable } from '@/components';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useEntries, useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import type { ScopedReport } from './use-report';
import { useOpenEntries } from './use-scope';

interface SpentHeadlineProps {
  report: ScopedReport;
  /** Narrows the report's entries, as its figures are narrowed. */
  filter?: EntryFilter;
  testID: string;
}

/** Entries that are dated ahead count in their own month, as on Home, and the total says so. */
function Upcoming({ report: { scope }, filter }: Omit<SpentHeadlineProps, 'testID'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { range, today, memberId } = scope;
  const from = range.from > today ? range.from : addDays(today, 1);
  const entries = useEntries({ ...filter, from, to: range.to, member_id: memberId, upcoming_on: today });
  const { amount } = flowOf(entries ?? [], home).expense;
  return amount !== 0n && ` ${t('home.includesUpcoming', { amount: format.money(amount, home) })}`;
}

export function SpentHeadline({ report, filter, testID }: SpentHeadlineProps) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const open = useOpenEntries(report.scope);
  const { expense, approximate } = report.figures;
  return (
    <>
      <Touchable onPress={() => open(filter)} className="items-center pb-2">
        <Text size="support" tone="muted" testID={`${testID}-title`} className="text-center">
          {t('reports.spent')}
          {report.range.to > report.scope.today && <Upcoming report={report} filter={filter} />}
        </Text>
        <Money size="hero" share={0.97} amount={expense.amount} currency={home} testID={testID} />
        {approximate && <ApproximateMark testID="report-approximate" />}
      </Touchable>
      <NeedsRateMark
        count={expense.pending}
        onPress={() => open({ ...filter, pending: true })}
        className="-mt-3 self-center"
      />
    </>
  );
}
