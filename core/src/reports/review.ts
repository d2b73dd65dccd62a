import { groupBy } from '../collections';
import { largestFirst, type Minor, sumOf } from '../money/money';
import type { BudgetResult } from './budget-record';
import { type Compared, differenceOf, type Point } from './report';

export interface CategoryMove {
  category_id: string | null;
  /** Above zero for a rise. */
  amount: Minor;
}

/** The category that rose most and the one that fell most, where any did. */
export function largestMoves({ now, then }: Compared): { rise?: CategoryMove; fall?: CategoryMove } {
  const moves = [...new Set([...now.byCategory.keys(), ...then.byCategory.keys()])]
    .map((id) => ({ category_id: id, amount: differenceOf(now.byCategory.get(id), then.byCategory.get(id)).amount }))
    .sort((a, b) => largestFirst(a.amount, b.amount));
  return { rise: moves.find(({ amount }) => amount > 0n), fall: moves.reverse().find(({ amount }) => amount < 0n) };
}

export interface BudgetVerdict {
  /** The categories whose budget held in every month. */
  kept: string[];
  /** The others, by how far they went over in all, the furthest first. */
  broken: { category_id: string; months: number; over: Minor }[];
}

export function budgetVerdict(record: readonly BudgetResult[]): BudgetVerdict {
  const misses = record.filter(({ remaining }) => remaining < 0n);
  const missesBy = groupBy(misses, (result) => result.category_id);
  const broken = [...missesBy].map(([category_id, own]) => ({
    category_id,
    months: own.length,
    over: -sumOf(own, (result) => result.remaining),
  }));
  return {
    kept: [...new Set(record.map((result) => result.category_id))].filter((id) => !missesBy.has(id)),
    broken: broken.sort((a, b) => largestFirst(a.over, b.over)),
  };
}

export const costliest = (points: readonly Point[]): Point | undefined =>
  [...points].sort((a, b) => largestFirst(a.figures.expense.amount, b.figures.expense.amount))[0];
