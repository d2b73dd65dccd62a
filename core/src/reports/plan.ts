import {
  addDays,
  addMonths,
  type Day,
  type DayRange,
  daysBetween,
  daysOf,
  firstDay,
  inRange,
  type Month,
  monthsBetween,
  monthsLater,
  monthsOf,
} from '../calendar/days';
import { periodOf, periodRange, yearOf, yearRange } from '../calendar/periods';

export type Step = 'day' | 'month' | 'year';

/** A range with more days than this is charted by month, and one with more months by year. */
const MOST_DAYS = 45;
const MOST_MONTHS = 37;

/** One bar of a chart. At the ends of a range it may be only part of its month or year. */
export interface Slot extends DayRange {
  /** The household's month that its first day is in. */
  month: Month;
}

/** An earlier period, and the part of the report that it is set against. They are equally long. */
export interface Baseline {
  kind: 'before' | 'yearAgo';
  current: DayRange;
  earlier: DayRange;
  /** The period is still running, so both end on the day that it has reached. */
  partial: boolean;
}

export interface ReportPlan {
  range: DayRange;
  step: Step;
  slots: Slot[];
  baselines: Baseline[];
}

export interface Calendar {
  today: Day;
  startDay: number;
  /** The date of the ledger's first entry. */
  firstEntry: Day | null;
}

/** The first and last of the household's months that a range touches. */
export const monthSpan = ({ from, to }: DayRange, startDay: number): DayRange => ({
  from: periodOf(from, startDay),
  to: periodOf(to, startDay),
});

const within = (part: DayRange, range: DayRange): DayRange => ({
  from: part.from > range.from ? part.from : range.from,
  to: part.to < range.to ? part.to : range.to,
});

function stepFor(range: DayRange, startDay: number): Step {
  if (daysBetween(range.from, range.to) < MOST_DAYS) return 'day';
  const { from, to } = monthSpan(range, startDay);
  return monthsBetween(from, to) < MOST_MONTHS ? 'month' : 'year';
}

export function slotsOf(range: DayRange, step: Step, startDay: number): Slot[] {
  const months = monthsOf(monthSpan(range, startDay));
  const wholes = {
    day: () => daysOf(range).map((day) => ({ from: day, to: day })),
    month: () => months.map((month) => periodRange(month, startDay)),
    year: () => [...new Set(months.map(yearOf))].map((year) => yearRange(year, startDay)),
  }[step]();
  return wholes.map((whole) => within(whole, range)).map((part) => ({ ...part, month: periodOf(part.from, startDay) }));
}

function baselinesOf(range: DayRange, { today, startDay, firstEntry }: Calendar): Baseline[] {
  if (range.from > today || firstEntry === null) return [];
  const span = monthSpan(range, startDay);
  const months = monthsBetween(span.from, span.to) + 1;
  const whole = periodRange(span.from, startDay, span.to);
  const isWhole = whole.from === range.from && whole.to === range.to;
  const partial = inRange(today, range);
  const current = partial ? { from: range.from, to: today } : range;

  const monthsBack = (count: number): DayRange =>
    isWhole && !partial
      ? periodRange(addMonths(span.from, -count), startDay, addMonths(span.to, -count))
      : { from: monthsLater(current.from, -count), to: monthsLater(current.to, -count) };
  const days = daysBetween(range.from, range.to) + 1;
  const before = isWhole ? monthsBack(months) : { from: addDays(current.from, -days), to: addDays(current.to, -days) };
  const yearAgo = monthsBack(12);

  const baselines: Baseline[] = [];
  if (before.from !== yearAgo.from) baselines.push({ kind: 'before', current, earlier: before, partial });
  if (monthsLater(range.to, -12) < range.from || before.from === yearAgo.from) {
    baselines.push({ kind: 'yearAgo', current, earlier: yearAgo, partial });
  }
  // A year of which only the last months were recorded would make any other look extravagant.
  return baselines.filter(({ earlier }) => periodOf(earlier.from, startDay) >= periodOf(firstEntry, startDay));
}

export function planReport(range: DayRange, calendar: Calendar): ReportPlan {
  const step = stepFor(range, calendar.startDay);
  return { range, step, slots: slotsOf(range, step, calendar.startDay), baselines: baselinesOf(range, calendar) };
}

/** Cuts the ranges into spans that do not overlap, so that each range is a run of them. None leaves a calendar month. */
export function spansOf(ranges: readonly DayRange[]): DayRange[] {
  const edges = ranges.flatMap((range) => [range.from, ...monthsOf(range).map(firstDay), addDays(range.to, 1)]);
  const cuts = [...new Set(edges)].sort();
  return cuts.flatMap((from, index) => {
    const next = cuts[index + 1];
    return next && ranges.some((range) => inRange(from, range)) ? [{ from, to: addDays(next, -1) }] : [];
  });
}

/** The spans whose tallies a report needs. */
export const spansFor = ({ slots, baselines }: ReportPlan): DayRange[] =>
  spansOf([...slots, ...baselines.flatMap(({ current, earlier }) => [current, earlier])]);
