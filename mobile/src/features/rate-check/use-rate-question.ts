import { type Currency, isImplausibleRate, type Rate, unitRate } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { confirm } from '@/components/overlays/Dialog';

type Quote = Pick<Rate, 'from' | 'to'>;

/** Gives the function that answers whether a typed rate may be kept. It asks only about one far from the known rate. */
export function useRateQuestion() {
  const { t } = useTranslation();
  const format = useFormat();
  return async (typed: Quote, known: Quote | null, currency: Currency, home: Currency): Promise<boolean> => {
    if (!known || !isImplausibleRate(typed, known)) return true;
    const quote = (rate: Quote) => format.rate(unitRate(rate), currency, home);
    return confirm({
      title: t('entry.doubt.title'),
      message: t('entry.doubt.rates', { typed: quote(typed), known: quote(known) }),
      confirmLabel: t('entry.doubt.keep'),
      cancelLabel: t('entry.doubt.correct'),
    });
  };
}
