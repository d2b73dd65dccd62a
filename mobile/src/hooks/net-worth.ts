import {
  addMonths,
  type AssetAccount,
  type Month,
  type NetWorth,
  netWorthChange,
  netWorthOver,
  valuationDay,
  type WorthChange,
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
export function useNetWorth(accounts: readonly AssetAccount[], last: Month): WorthPoint[] {
  const snapshots = useSnapshots();
  const home = useHomeCurrency();
  const today = useToday();
  const foreign = accounts.some(({ currency }) => currency !== home);
  const { book: rates } = useRates(foreign ? withMonthBefore(last).map((month) => valuationDay(month, today)) : []);
  return useMemo(() => {
    const line = netWorthOver(withMonthBefore(last), today, { accounts, snapshots, home, rates });
    return line.flatMap((point, index) => {
      const before = line[index - 1];
      return before ? [{ ...point, ...netWorthChange(before, point) }] : [];
    });
  }, [last, today, accounts, snapshots, home, rates]);
}
