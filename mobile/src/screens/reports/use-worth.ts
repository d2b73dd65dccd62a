import { type DayRange, type NetWorth, netWorthOver, valuationDay } from '@family-ledger/core';
import { figuresOf, spansOf, worthDays, type WorthGrowth, worthGrowth, worthMonths } from '@family-ledger/core/reports';
import { useMemo } from 'react';

import { useAccounts, useHomeCurrency, useRates, useSnapshots } from '@/hooks';
import { useLast, useOwnTallies } from './use-report';
import { type Scope, useFirstBalance } from './use-scope';

export interface WorthReport {
  /** Empty when the period has no balance. */
  line: NetWorth[];
  /** Null with one month-end only. `pending` counts the entries that `saved` leaves out. */
  growth: (WorthGrowth & { days: DayRange; pending: number }) | null;
}

/** Net worth at the period's month-ends, of the accounts that the scope's member keeps. */
export function useWorth(scope: Scope): WorthReport | undefined {
  const { range, today, startDay, memberId } = scope;
  const home = useHomeCurrency();
  const all = useAccounts();
  const snapshots = useSnapshots();
  const firstBalance = useFirstBalance(memberId);
  const accounts = useMemo(() => all.filter(({ owner_id }) => !memberId || owner_id === memberId), [all, memberId]);
  const months = useMemo(
    () => worthMonths(range, firstBalance, today, startDay),
    [range, firstBalance, today, startDay],
  );
  const days = useMemo(() => worthDays(months, today), [months, today]);
  const tallies = useOwnTallies(memberId, days ? spansOf([days]) : undefined);
  // Only so many rates are fetched, and the two ends matter most.
  const wanted = [...months.slice(0, 1), ...[...months].reverse()].map((month) => valuationDay(month, today));
  const { book: rates } = useRates(accounts.some(({ currency }) => currency !== home) ? wanted : []);

  const fresh = useMemo(() => {
    if (days && !tallies) return undefined;
    const line = netWorthOver(months, today, { accounts, snapshots, home, rates });
    const { net } = figuresOf(tallies ?? [], home);
    return { line, growth: days && { ...worthGrowth(line, net.amount), days, pending: net.pending } };
  }, [days, tallies, months, today, accounts, snapshots, home, rates]);
  return useLast(fresh);
}
