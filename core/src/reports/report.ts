import { type DayRange, inRange } from '../calendar/days';
import { groupBy } from '../collections';
import type { Currency } from '../money/currencies';
import { abs } from '../money/fraction';
import type { Minor } from '../money/money';
import type { Tally } from '../summary/tally';
import { emptyTotal, type Total } from '../summary/totals';
import { type Figures, figuresOf } from './figures';
import type { Baseline, ReportPlan, Slot, Step } from './plan';

export interface Point extends Slot {
  figures: Figures;
}

export interface Compared extends Baseline {
  now: Figures;
  then: Figures;
}

export interface Report {
  range: DayRange;
  figures: Figures;
  step: Step;
  points: Point[];
  /** Only those with spending to compare with. */
  comparisons: Compared[];
}

/** Gives the function that picks the tallies of a range, which must be a run of their spans. */
export function talliesByRange(tallies: readonly Tally[]): (range: DayRange) => Tally[] {
  const spans = [...groupBy(tallies, (tally) => tally.day)];
  return (range) => spans.flatMap(([day, own]) => (inRange(day, range) ? own : []));
}

/** `tallies` are those of the plan's spans. */
export function reportOf(
  { range, step, slots, baselines }: ReportPlan,
  tallies: readonly Tally[],
  home: Currency,
): Report {
  const talliesIn = talliesByRange(tallies);
  const figuresIn = (days: DayRange) => figuresOf(talliesIn(days), home);
  const figures = figuresIn(range);
  const comparisons = baselines.map((baseline) => ({
    ...baseline,
    now: baseline.partial ? figuresIn(baseline.current) : figures,
    then: figuresIn(baseline.earlier),
  }));
  return {
    range,
    step,
    figures,
    points: slots.map((slot) => ({ ...slot, figures: figuresIn(slot) })),
    comparisons: comparisons.filter(({ then }) => then.byCategory.size > 0),
  };
}

export interface Difference {
  /** Above zero when the later total is the larger. */
  amount: Minor;
  /** Of the earlier total, to the nearest whole. Null unless that was above zero. */
  percent: number | null;
  pending: number;
}

export function differenceOf(now: Total = emptyTotal(), then: Total = emptyTotal()): Difference {
  const amount = now.amount - then.amount;
  const size = then.amount > 0n ? Number((abs(amount) * 200n + then.amount) / (then.amount * 2n)) : null;
  return { amount, percent: size && amount < 0n ? -size : size, pending: now.pending + then.pending };
}
