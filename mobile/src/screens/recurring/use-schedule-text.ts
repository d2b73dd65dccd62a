import type { RecurringRule } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

/** "Monthly on the 25th", or "Every 3 months on the 25th". */
export function useScheduleText({ day_of_month, interval_months: months }: RecurringRule): string {
  const { t } = useTranslation();
  const day = useFormat().dayOfMonth(day_of_month);
  return months === 1 ? t('recurring.monthly', { day }) : t('recurring.everyOn', { months, day });
}
