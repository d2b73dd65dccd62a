import type { DayRange } from '../calendar/days';
import type { Member } from '../entities/household';
import type { Ratio } from '../entities/shared-costs';
import { type Minor, sumOf } from '../money/money';

/** Whether they were in the household on any of these days. */
export const wasMemberDuring = ({ joined_at, deleted_at }: Member, { from, to }: DayRange): boolean =>
  joined_at.slice(0, 10) <= to && (deleted_at === null || deleted_at.slice(0, 10) >= from);

/** A weight for each of these members. One whom the ratio does not name, having joined since, takes an average part. */
export function ratioAmong(ratio: Ratio, memberIds: readonly string[]): Ratio {
  const named = memberIds.flatMap((id) => ratio[id] ?? []);
  const sum = named.reduce((total, weight) => total + weight, 0);
  const average = Math.ceil(sum / named.length);
  return Object.fromEntries(memberIds.map((id) => [id, sum === 0 ? 1 : (ratio[id] ?? average)]));
}

/** Each part rounds down, and `taker` takes the remainder. At least one weight must be above zero. */
export function splitByRatio(total: Minor, ratio: Ratio, taker: string): Map<string, Minor> {
  const whole = sumOf(Object.values(ratio), BigInt);
  const parts = new Map(Object.entries(ratio).map(([id, weight]) => [id, (total * BigInt(weight)) / whole]));
  const remainder = total - sumOf(parts.values(), (part) => part);
  return parts.set(taker, (parts.get(taker) ?? 0n) + remainder);
}

/** A member's weight as a percentage, to one decimal. It is for reading, and no money is worked out from it. */
export function percentOf(ratio: Ratio, memberId: string): number {
  const whole = Object.values(ratio).reduce((total, weight) => total + weight, 0);
  return whole === 0 ? 0 : Math.round(((ratio[memberId] ?? 0) * 1000) / whole) / 10;
}
