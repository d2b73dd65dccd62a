import type { Card } from '../entities/card';
import type { Transaction } from '../entities/transaction';
import { type EntryFilter, matcherFor } from '../entries/filter';
import { isApproximate } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { abs } from '../money/fraction';
import { type Minor, toMinor } from '../money/money';
import { flowOf, type Progress, progressOf, type Total } from '../summary/totals';
import type { Cycle } from './cycle';
import { termsIn } from './terms';

export interface GoalStanding {
  /** A goal has some way to go, or is reached. A limit is kept, near or passed. */
  state: 'toGo' | 'reached' | Progress['state'];
  /** How far the spending is from it, on either side. */
  gap: Minor;
}

export interface CardSpend {
  card: Card;
  cycle: Cycle;
  /** Selects exactly the entries that `spent` adds up. */
  filter: EntryFilter;
  spent: Total;
  approximate: boolean;
  goal: Minor;
  /** Null for a goal of 0. */
  progress: Progress | null;
  standing: GoalStanding | null;
}

export const cycleFilter = ({ id, billing_day, earlier_terms }: Card, cycle: Cycle): EntryFilter => ({
  type: 'expense',
  card_id: id,
  cycle: cycle.month,
  billing_day,
  ...(earlier_terms.length > 0 && {
    earlier_days: earlier_terms.map((terms) => `${terms.last_cycle}.${terms.billing_day}`).join('_'),
  }),
});

/** `entries` must cover the cycle's `cycleSearchRange`, as far as they lie in it. */
export function cardSpend(card: Card, cycle: Cycle, entries: readonly Transaction[], home: Currency): CardSpend {
  const filter = cycleFilter(card, cycle);
  const own = entries.filter(matcherFor(filter));
  const spent = flowOf(own, home).expense;
  const terms = termsIn(card, cycle.month);
  const goal = card.home_currency === home ? toMinor(terms.goal, home) : 0n;
  const progress = progressOf(spent.amount, goal);
  const asGoal = spent.amount >= goal ? 'reached' : 'toGo';
  const standing: GoalStanding | null = progress && {
    state: terms.goal_is_limit ? progress.state : asGoal,
    gap: abs(goal - spent.amount),
  };
  return { card, cycle, filter, spent, approximate: own.some(isApproximate), goal, progress, standing };
}
