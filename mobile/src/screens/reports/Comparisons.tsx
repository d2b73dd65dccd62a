import type { EntryFilter } from '@family-ledger/core';
import { differenceOf } from '@family-ledger/core/reports';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components';
import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import type { ScopedReport } from './use-report';
import { useOpenEntries } from './use-scope';
import { spendingTone, useWording } from './wording';

/** Spending against the period before and against a year ago, with the sums that were compared. */
export function Comparisons({ report, filter }: { report: ScopedReport; filter?: EntryFilter }) {
  const { t } = useTranslation();
  const wording = useWording();
  const open = useOpenEntries(report.scope);
  const { comparisons, scope } = report;
  const [first] = comparisons;
  if (!first) return null;
  return (
    <ReportCard
      title={t('reports.compared.title')}
      aside={first.partial ? t('reports.compared.likeForLike') : undefined}
      testID="report-comparisons"
    >
      <FigureRow
        label={first.partial ? wording.dates(first.current) : wording.period(scope.period)}
        total={first.now.expense}
        testID="report-compared"
        onPress={() => open({ ...filter, ...first.current })}
      />
      {comparisons.map((compared) => {
        const difference = differenceOf(compared.now.expense, compared.then.expense);
        return (
          <Fragment key={compared.kind}>
            <Divider />
            <FigureRow
              label={wording.earlier(compared, scope.period)}
              detail={wording.change(difference, 'since')}
              detailTone={spendingTone(difference)}
              total={compared.then.expense}
              testID={`report-${compared.kind}`}
              onPress={() => open({ ...filter, ...compared.earlier })}
            />
          </Fragment>
        );
      })}
    </ReportCard>
  );
}
