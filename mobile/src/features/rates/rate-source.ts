import type { DatedRate } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

/** Says where a rate came from, and its date. */
export function useRateSource(): (rate: DatedRate) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ source, as_of }) => {
    const origin = source === 'typed' || source === 'starter' ? source : 'table';
    return t(`rates.sources.${origin}`, { date: format.date(as_of) });
  };
}
