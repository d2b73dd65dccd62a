import { abs, type DayRange, yearOf } from '@family-ledger/core';
import type { Compared, Difference, Slot, Step } from '@family-ledger/core/reports';
import { useTranslation } from 'react-i18next';

import type { TextTone } from '@/components';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { type Period, stepped } from './period';

export const directionOf = (amount: bigint) => (amount < 0n ? 'less' : amount > 0n ? 'more' : 'same');

const SPENDING_TONES = { less: 'good', more: 'nearText', same: 'muted' } as const;

export const spendingTone = ({ amount }: Difference): TextTone => SPENDING_TONES[directionOf(amount)];

/** The names of periods, and of changes between them. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const dates = ({ from, to }: DayRange) => format.dateRange(from, to);
  const year = (number: number) => t('kit.year', { year: String(number) });

  function period(named: Period): string {
    if (named.kind === 'month') return format.month(named.month);
    if (named.kind === 'year') return year(named.year);
    return named.kind === 'range' ? dates(named) : t('reports.allTime');
  }

  return {
    dates,
    period,
    slot: ({ from, month }: Slot, step: Step): string =>
      step === 'day' ? format.dayHeading(from) : step === 'month' ? format.month(month) : year(yearOf(month)),
    /** A whole month or year by its name, and any other earlier period by its dates. */
    earlier({ kind, partial, earlier }: Compared, own: Period): string {
      if (partial || own.kind === 'range' || own.kind === 'all') return dates(earlier);
      return period(stepped(own, own.kind === 'month' && kind === 'yearAgo' ? -12 : -1));
    },
    /** "₩12,000 more (8%)". Under the earlier figure it is "Up ₩12,000 from this (8%)". */
    change({ amount, percent }: Difference, form: 'change' | 'since' = 'change'): string {
      const text = t(`reports.${form}.${directionOf(amount)}`, { amount: format.money(abs(amount), home) });
      return percent ? t('reports.change.withPercent', { text, percent: format.percent(Math.abs(percent)) }) : text;
    },
  };
}
