import { type Day, type DayRange, type EntryFilter, periodOf } from '@family-ledger/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAccounts, useMembersById, useSnapshots, useStartDay, useToday } from '@/hooks';
import { useFirstEntryDay } from '@/hooks/tallies';
import type { ReportParams, RootRoutes } from '@/navigation/routes';
import { type Period, rangeOf, readPeriod } from './period';

/** What a report is about. */
export interface Scope {
  period: Period;
  range: DayRange;
  /** Undefined for the whole household. */
  memberId: string | undefined;
  today: Day;
  startDay: number;
  firstEntry: Day | null;
}

/** Unlike the plain `useNavigation`, it can go back to a screen that is already open. */
export const useStack = () => useNavigation<NativeStackNavigationProp<RootRoutes>>();

export const useReportParams = (): ReportParams => useRoute().params ?? {};

/** The date of the first balance of a member's accounts, or of any account. */
export function useFirstBalance(memberId?: string): Day | undefined {
  const accounts = useAccounts();
  const snapshots = useSnapshots();
  return useMemo(() => {
    const ids = new Set(accounts.filter(({ owner_id }) => !memberId || owner_id === memberId).map(({ id }) => id));
    let first: Day | undefined;
    for (const { account_id, as_of } of snapshots) if ((!first || as_of < first) && ids.has(account_id)) first = as_of;
    return first;
  }, [accounts, snapshots, memberId]);
}

/** The scope that the screen's params name. Undefined until the ledger's first date has been read. */
export function useScope(): Scope | undefined {
  const { month, year, from, to, all, member_id } = useReportParams();
  const today = useToday();
  const startDay = useStartDay();
  const firstEntry = useFirstEntryDay();
  const firstBalance = useFirstBalance();
  const memberId = useMembersById().get(member_id ?? '')?.id;
  return useMemo(() => {
    if (firstEntry === undefined) return undefined;
    const period = readPeriod({ month, year, from, to, all }, periodOf(today, startDay));
    const [firstDay] = [firstEntry ?? today, firstBalance ?? today].sort();
    return { period, range: rangeOf(period, today, startDay, firstDay), memberId, today, startDay, firstEntry };
  }, [month, year, from, to, all, memberId, today, startDay, firstEntry, firstBalance]);
}

/** Gives the function that opens the scope's spending, narrowed or overruled by a filter. */
export function useOpenEntries({ range, memberId }: Scope): (filter?: EntryFilter) => void {
  const navigation = useNavigation();
  return (filter) => {
    const params = Object.entries({ ...range, member_id: memberId, type: 'expense', ...filter });
    navigation.navigate('Entries', Object.fromEntries(params.filter(([, value]) => value !== undefined)));
  };
}

export const daysOnly = ({ from, to }: DayRange): DayRange => ({ from, to });
