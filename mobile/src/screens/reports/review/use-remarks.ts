import { monthsOf, periodOf } from '@family-ledger/core';
import { monthSpan } from '@family-ledger/core/reports';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeCurrency, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { useBudgetRecord } from '../use-budget-record';
import type { ScopedReport } from '../use-report';
import { useWorth } from '../use-worth';
import { useWording } from '../wording';
import { type Remark, reviewRemarks } from './sentences';

export function useRemarks(report: ScopedReport): Remark[] | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const home = useHomeCurrency();
  const categories = useRowsById('category');
  const trips = useRowsById('trip');
  const { scope } = report;
  // A budget has held only once its month is over.
  const ended = useMemo(
    () =>
      monthsOf(monthSpan(scope.range, scope.startDay)).filter((month) => month < periodOf(scope.today, scope.startDay)),
    [scope],
  );
  const record = useBudgetRecord(scope, ended)?.record;
  const worth = useWorth(scope);
  const [compared] = report.comparisons;
  const earlier = compared ? wording.earlier(compared, scope.period) : '';
  return record && worth && reviewRemarks({ report, earlier, record, worth, categories, trips, home, format, t });
}
