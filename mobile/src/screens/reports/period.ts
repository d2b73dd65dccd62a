import {
  addMonths,
  type Day,
  type DayRange,
  isDay,
  type Month,
  monthsBetween,
  periodOf,
  periodRange,
  yearRange,
} from '@family-ledger/core';

import { monthParam } from '@/navigation/params';
import type { PeriodParams } from '@/navigation/routes';

export type Period =
  { kind: 'month'; month: Month } | { kind: 'year'; year: number } | ({ kind: 'range' } & DayRange) | { kind: 'all' };

const LONGEST_RANGE_MONTHS = 1200;

/** Params may come from a link. With none that is valid, the period is this month. */
export function readPeriod({ month, year, from, to, all }: PeriodParams, thisMonth: Month): Period {
  if (isDay(from) && isDay(to) && from <= to && monthsBetween(from, to) <= LONGEST_RANGE_MONTHS) {
    return { kind: 'range', from, to };
  }
  if (isDay(`${year}-01-01`)) return { kind: 'year', year: Number(year) };
  if (all) return { kind: 'all' };
  return { kind: 'month', month: monthParam(month) ?? thisMonth };
}

/** Names every param, so that it replaces the period before it. */
export const paramsOf = (period: Period): PeriodParams => ({
  month: period.kind === 'month' ? period.month : undefined,
  year: period.kind === 'year' ? period.year : undefined,
  from: period.kind === 'range' ? period.from : undefined,
  to: period.kind === 'range' ? period.to : undefined,
  all: period.kind === 'all' || undefined,
});

/** All time runs from the month of `firstDay` to the end of this one. */
export function rangeOf(period: Period, today: Day, startDay: number, firstDay: Day = today): DayRange {
  if (period.kind === 'month') return periodRange(period.month, startDay);
  if (period.kind === 'year') return yearRange(period.year, startDay);
  if (period.kind === 'range') return { from: period.from, to: period.to };
  return periodRange(periodOf(firstDay < today ? firstDay : today, startDay), startDay, periodOf(today, startDay));
}

export function stepped(period: Period, step: number): Period {
  if (period.kind === 'month') return { kind: 'month', month: addMonths(period.month, step) };
  return period.kind === 'year' ? { kind: 'year', year: period.year + step } : period;
}
