import { type Minor, monthOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useHomeCurrency, useToday, type WorthPoint } from '@/hooks';
import { useFormat } from '@/i18n';

export const changeTone = (change: Minor | null) => (!change ? 'muted' : change > 0n ? 'good' : 'danger');

/** Puts a month's change in net worth into words. */
export function useWorthChange(): (point: WorthPoint, form?: 'money' | 'shortMoney') => string {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const thisMonth = monthOf(useToday());
  return ({ change, newlyRecorded, month, holdings, approximate }, form = 'money') => {
    if (change === null) return t(holdings.some(({ snapshot }) => snapshot) ? 'assets.firstMonth' : 'assets.noBalance');
    if (change === 0n && newlyRecorded === 0n) return t(approximate ? 'assets.noNewerRate' : 'assets.unchanged');
    if (change === 0n) return t('assets.newlyRecorded', { amount: format[form](newlyRecorded, home) });
    const amount = format[form](change, home, { signed: true });
    return month === thisMonth
      ? t('assets.changeThisMonth', { amount })
      : t('assets.changeIn', { amount, month: format.monthName(month) });
  };
}
