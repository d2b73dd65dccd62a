import type { Cycle } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

/** A cycle's first and last day. It lasts a month, so the years are left out even across New Year. */
export function useCycleDates(): (cycle: Cycle) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ from, to }) => t('cards.dates', { from: format.monthDay(from), to: format.monthDay(to) });
}
