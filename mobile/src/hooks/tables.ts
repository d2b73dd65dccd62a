import {
  type Currency,
  type Household,
  type Member,
  type Month,
  periodOf,
  type Rows,
  startDayOf,
} from '@family-ledger/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { SmallEntity, Table } from '@/services/ledger/tables';
import { useLedger } from './ledger';
import { useToday } from './today';

function useTable<E extends SmallEntity>(entity: E): Table<Rows[E]> {
  return useStore(useLedger().view.tables, (tables) => tables[entity]);
}

export const useCategories = () => useTable('category').rows;
export const useBudgets = () => useTable('budget').rows;
export const useCards = () => useTable('card').rows;
export const useRules = () => useTable('recurring_rule').rows;
export const useAccounts = () => useTable('asset_account').rows;
export const useSnapshots = () => useTable('asset_snapshot').rows;
export const useTrips = () => useTable('trip').rows;
export const useKeptMessages = () => useTable('kept_message').rows;
export const useRowsById = <E extends SmallEntity>(entity: E) => useTable(entity).byId;
export const useRowWithDeleted = <E extends SmallEntity>(entity: E, id: string) => useTable(entity).withDeleted.get(id);

function required<Row>(row: Row | undefined): Row {
  if (!row) throw new Error('The ledger lacks its household or its member');
  return row;
}

export const useHousehold = (): Household =>
  required(useTable('household').withDeleted.get(useLedger().owner.householdId));

export const useHomeCurrency = (): Currency => useHousehold().home_currency;

/** The day on which the household's months start. */
export const useStartDay = (): number => startDayOf(useHousehold());

/** The household's month that is running. */
export const useThisMonth = (): Month => periodOf(useToday(), useStartDay());

/** Former members too, since their entries stay. */
export const useMembersById = (): ReadonlyMap<string, Member> => useTable('member').withDeleted;

export const useMe = (): Member => required(useMembersById().get(useLedger().owner.userId));

const byJoining = (members: Iterable<Member>) => [...members].sort((a, b) => (a.joined_at < b.joined_at ? -1 : 1));

export function useMembers(): Member[] {
  const { rows } = useTable('member');
  return useMemo(() => byJoining(rows), [rows]);
}

export function useAllMembers(): Member[] {
  const members = useMembersById();
  return useMemo(() => byJoining(members.values()), [members]);
}
