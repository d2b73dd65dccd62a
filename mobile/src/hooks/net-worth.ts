import {
  addMonths,
  type AssetAccount,
  type AssetKind,
  type Month,
  type NetWorth,
  netWorthChange,
  netWorthOver,
  valuationDay,
  type WorthChange,
  worthOfKind,
  yearEndingIn,
} from '@family-ledger/core';
import { useMemo } from 'react';

import { useRates } from './rates';
import { useHomeCurrency, useSnapshots } from './tables';
import { useToday } from './today';

/** A month's net worth, and its change since the month before. */
export type WorthPoint = NetWorth & WorthChange;

const withMonthBefore = (last: Month) => [addMonths(last, -12), ...yearEndingIn(last)];

/** What the accounts were worth in each of the twelve months up to `last`. Foreign ones fetch their month-end rates. */
export function useNetWorth(accounts: readonly AssetAccount[], last: Month, kind?: AssetKind): WorthPoint[] {
  const snapshots = useSnapshots();
  const home = useHomeCurrency();
  const today = useToday();
  const foreign = accounts.some(({ currency }) => currency !== home);
  const { book: rates } = useRates(foreign ? withMonthBefore(last).map((month) => valuationDay(month, today)) : []);
  return useMemo(() => {
    const line = netWorthOver(withMonthBefore(last), today, { accounts, snapshots, home, rates });
    return line.flatMap((point, index) => {
      const before = line[index - 1];
      return before ? [{ ...(kind ? worthOfKind(point, kind) : point), ...netWorthChange(before, point, kind) }] : [];
    });
  }, [last, kind, today, accounts, snapshots, home, rates]);
}

/** Where a line's first balance is. Earlier months count as 0, but are not drawn. */
export const firstRecorded = (line: readonly NetWorth[]): number =>
  Math.max(
    0,
    line.findIndex(({ holdings }) => holdings.some(({ snapshot }) => snapshot)),
  );
