import { type Day, daysBetween, type Holding, monthsBetween } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks';
import { useFormat } from '@/i18n';

const MOST_DAYS = 60;
/** A flat is valued about once a year; other balances move from month to month. */
const STALE_DAYS = { cash: 90, loan: 90, savings: 90, investment: 90, real_estate: 400 };

/** How old an account's balance is. Looking back from another day, it gives the balance's date. */
export function useBalanceAge({ account, snapshot }: Holding, day: Day): { text: string; stale: boolean } {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!snapshot) return { text: t('assets.noBalance'), stale: false };
  const days = daysBetween(snapshot.as_of, day);
  if (day !== today || days < 2) return { text: format.relativeDate(snapshot.as_of), stale: false };
  return {
    text:
      days <= MOST_DAYS
        ? t('assets.daysAgo', { count: days })
        : t('assets.monthsAgo', { count: Math.min(monthsBetween(snapshot.as_of, day), Math.round(days / 30.4)) }),
    stale: !account.archived && days > STALE_DAYS[account.kind],
  };
}
