import { type Day, monthsBetween } from '../calendar/days';
import type { AssetAccount, AssetSnapshot } from '../entities/asset';
import { type Minor, toMinor } from '../money/money';

/** Its amounts are in the account's currency. */
export interface TargetProgress {
  target: Minor;
  /** A target of zero or less is a debt to pay down to. */
  repaying: boolean;
  /** Rounded down, so that 100 means reached. */
  percent: number;
  remaining: Minor;
  state: 'open' | 'reached' | 'overdue';
  /** What each month must add, rounded up. Null without a date, and once that has passed or the target is reached. */
  perMonth: Minor | null;
}

/**
 * Savings are measured from zero, and a debt from its first balance. This month's saving may be in the balance already, so
 * the rest is spread over the months after it. The history is newest first. Null for an account without a target.
 */
export function targetProgress(
  account: AssetAccount,
  history: readonly AssetSnapshot[],
  today: Day,
): TargetProgress | null {
  const { target_balance, target_on, currency } = account;
  if (target_balance === null) return null;
  const target = toMinor(target_balance, currency);
  const repaying = target <= 0n;
  if (repaying && history.length === 0) return null;
  const balance = toMinor(history[0]?.balance ?? '0', currency);
  const start = repaying ? toMinor(history.at(-1)?.balance ?? '0', currency) : 0n;
  if (balance >= target) return { target, repaying, percent: 100, remaining: 0n, state: 'reached', perMonth: null };

  const remaining = target - balance;
  const percent = balance > start ? Number(((balance - start) * 100n) / (target - start)) : 0;
  const overdue = target_on !== null && target_on < today;
  const months = target_on === null || overdue ? null : BigInt(Math.max(1, monthsBetween(today, target_on)));
  const perMonth = months === null ? null : (remaining + months - 1n) / months;
  return { target, repaying, percent, remaining, state: overdue ? 'overdue' : 'open', perMonth };
}
