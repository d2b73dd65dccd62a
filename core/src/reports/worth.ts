import { addMonths, type Day, type DayRange, firstDay, inRange, type Month, monthOf, monthsOf } from '../calendar/days';
import { periodOf } from '../calendar/periods';
import { type Minor, sumOf } from '../money/money';
import { type NetWorth, netWorthChange, valuationDay } from '../net-worth/net-worth';

/**
 * The calendar months whose ends tell a period's net worth: from the one before it, or that of the first balance, up to
 * its last or this one. Empty when the period has no balance.
 */
export function worthMonths(range: DayRange, firstBalance: Day | undefined, today: Day, startDay: number): Month[] {
  if (firstBalance === undefined || range.from > today) return [];
  const before = addMonths(monthOf(range.from), -1);
  const from = before > monthOf(firstBalance) ? before : monthOf(firstBalance);
  const ended = periodOf(range.to, startDay) > before ? periodOf(range.to, startDay) : monthOf(range.to);
  const to = inRange(today, range) ? monthOf(today) : ended;
  return from <= to ? monthsOf({ from, to }) : [];
}

/** The days between the first of those month-ends and the last, whose saving explains the change. */
export function worthDays(months: readonly Month[], today: Day): DayRange | null {
  const second = months[1];
  const last = months.at(-1);
  return second && last ? { from: firstDay(second), to: valuationDay(last, today) } : null;
}

export interface WorthGrowth {
  /** How far the recorded balances moved. It is `saved` plus `other`. */
  change: Minor;
  saved: Minor;
  /** Prices, rates, and whatever the ledger does not hold. */
  other: Minor;
  /** The first balances of accounts, which are no gain or loss. */
  newlyRecorded: Minor;
}

/** `saved` is income less spending over `worthDays`. */
export function worthGrowth(line: readonly NetWorth[], saved: Minor): WorthGrowth {
  const steps = line.flatMap((point, index) => {
    const before = line[index - 1];
    return before ? [netWorthChange(before, point)] : [];
  });
  const change = sumOf(steps, (step) => step.change ?? 0n);
  return { change, saved, other: change - saved, newlyRecorded: sumOf(steps, (step) => step.newlyRecorded) };
}
