import type { Currency, Total } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

/** A total as a screen reader says it: in full, and with what it leaves out. */
export function useSpokenTotal(currency: Currency): (total: Total) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ amount, pending }) => {
    const money = format.money(amount, currency);
    return pending > 0 ? `${money} (${t('common.needRate', { count: pending })})` : money;
  };
}
