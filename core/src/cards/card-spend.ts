import type { Card } from '../entities/card';
import type { Transaction } from '../entities/transaction';
import { type EntryFilter, matcherFor } from '../entries/filter';
import type { Currency } from '../money/currencies';
import { type Minor, toMinor } from '../money/money';
import { flowOf, type Progress, progressOf, type Total } from '../summary/totals';
import type { Cycle } from './cycle';

export interface CardSpend {
  card: Card;
  cycle: Cycle;
  /** Selects exactly the entries that `spent` adds up. */
  filter: EntryFilter;
  spent: Total;
  goal: Minor;
  /** Null for a goal of 0. */
  progress: Progress | null;
}

export const cycleFilter = ({ id, billing_day }: Card, cycle: Cycle): EntryFilter => ({
  type: 'expense',
  card_id: id,
  cycle: cycle.month,
  billing_day,
});

/** `entries` must cover the cycle's `cycleSearchRange`, as far as they lie in it. */
export function cardSpend(card: Card, cycle: Cycle, entries: readonly Transaction[], home: Currency): CardSpend {
  const filter = cycleFilter(card, cycle);
  const spent = flowOf(entries.filter(matcherFor(filter)), home).expense;
  const goal = card.home_currency === home ? toMinor(card.goal, home) : 0n;
  return { card, cycle, filter, spent, goal, progress: progressOf(spent.amount, goal) };
}
