import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { effectOf, spendingOf } from '../entries/effect';
import { homeMinor, type Repricing } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { largestFirst, type Minor } from '../money/money';

/** A sum in the home currency, and how many things it leaves out because they need a rate. */
export interface Total {
  amount: Minor;
  pending: number;
}

export const emptyTotal = (): Total => ({ amount: 0n, pending: 0 });

export function addTo(total: Total, amount: Minor | null): Total {
  if (amount === null) total.pending += 1;
  else total.amount += amount;
  return total;
}

export function addUnder<Key>(totals: Map<Key, Total>, key: Key, amount: Minor | null): void {
  totals.set(key, addTo(totals.get(key) ?? emptyTotal(), amount));
}

/** Largest first. */
export const ranked = <Key>(totals: Map<Key, Total>): [Key, Total][] =>
  [...totals].sort(([, a], [, b]) => largestFirst(a.amount, b.amount));

export interface Flow {
  /** Less refunds. */
  expense: Total;
  income: Total;
  /** Income minus expense. */
  net: Total;
}

/** Transfers count in no total. */
export function flowOf(entries: Iterable<Transaction>, home: Currency): Flow {
  const expense = emptyTotal();
  const income = emptyTotal();
  for (const entry of entries) {
    if (!isLive(entry)) continue;
    const { total } = effectOf(entry);
    if (total === 'expense') addTo(expense, spendingOf(entry, home));
    if (total === 'income') addTo(income, homeMinor(entry, home));
  }
  return {
    expense,
    income,
    net: { amount: income.amount - expense.amount, pending: income.pending + expense.pending },
  };
}

/** How much more is spent, and how much more comes in, once the entries are repriced. */
export function flowChange(changes: readonly Repricing[], home: Currency): Record<'expense' | 'income', Minor> {
  const flowAt = (side: keyof Repricing) =>
    flowOf(
      changes.map((change) => change[side]),
      home,
    );
  const before = flowAt('before');
  const after = flowAt('after');
  return { expense: after.expense.amount - before.expense.amount, income: after.income.amount - before.income.amount };
}

export interface Progress {
  /** Rounded down, from 0 to 999. */
  percent: number;
  /** How much of a bar to fill, from 0 to 1. */
  fill: number;
  state: 'ok' | 'near' | 'over';
}

/** Null without a limit. From 80% it is near, and past 100% over. */
export function progressOf(spent: Minor, limit: Minor): Progress | null {
  if (limit <= 0n) return null;
  const permille = Math.max(0, Number((spent * 1000n) / limit));
  return {
    percent: Math.min(999, Math.floor(permille / 10)),
    fill: Math.min(1, permille / 1000),
    state: spent > limit ? 'over' : permille >= 800 ? 'near' : 'ok',
  };
}

/** What is left of a budget, and what that allows on each remaining day. */
export interface Allowance {
  limit: Minor;
  remaining: Minor;
  progress: Progress | null;
  /** Today included. */
  daysLeft: number;
  /** Null when no days or no money are left. */
  perDay: Minor | null;
}

export function allowanceOf(limit: Minor, spent: Minor, daysLeft: number): Allowance {
  const remaining = limit - spent;
  const perDay = daysLeft > 0 && remaining > 0n ? remaining / BigInt(daysLeft) : null;
  return { limit, remaining, progress: progressOf(spent, limit), daysLeft, perDay };
}
