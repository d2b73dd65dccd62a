import {
  addDays,
  type Day,
  type EntryFilter,
  filterRange,
  type Installment,
  isUpcoming,
  type Month,
  monthsBetween,
  monthsOf,
  MOST_DAYS_AHEAD,
  type Transaction,
} from '@family-ledger/core';
import { hashKey, useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useFormat } from '@/i18n';
import { type EntryQuery, matcherOf } from '@/services/store/entry-query';
import { useLedger } from './ledger';
import { useCards, useCategories, useRowsById, useStartDay } from './tables';
import { useToday } from './today';

/** Newest first, and undefined during the few milliseconds of a first read. */
export type Entries = Transaction[] | undefined;

const NO_ENTRIES: Transaction[] = [];
/** A range of up to this many months is put together from the months that other screens have read too. */
const MOST_SHARED_MONTHS = 4;
/** Reading ahead and evicting wait until the screen has been drawn. */
const IDLE_MS = 30;

function useRead(query: EntryQuery | null): Entries {
  const { entries } = useLedger();
  const { data } = useQuery({ ...entries.options(query ?? { id: 'none' }), enabled: query !== null });
  return query ? data : NO_ENTRIES;
}

function partsOf(query: EntryQuery): EntryQuery[] {
  const range = filterRange(query);
  if (!range || monthsBetween(range.from, range.to) >= MOST_SHARED_MONTHS) return [query];
  return monthsOf(range)
    .reverse()
    .map((month) => ({ month }));
}

/** The names that a search looks through, by id. */
export function useSearchedNames(): Record<string, string> {
  const categories = useCategories();
  const cards = useCards();
  const format = useFormat();
  return useMemo(
    () =>
      Object.fromEntries([
        ...categories.map((category) => [category.id, format.categoryName(category)] as const),
        ...cards.map((card) => [card.id, card.name] as const),
      ]),
    [categories, cards, format],
  );
}

/** The entries that a filter selects. Its text is looked for in merchants, notes, amounts, categories and cards. */
export function useEntries(filter: EntryFilter & Pick<EntryQuery, 'limit'>): Entries {
  const { entries } = useLedger();
  const names = useSearchedNames();
  const filterKey = hashKey([filter]);
  const query = useMemo((): EntryQuery => {
    const [copy] = JSON.parse(filterKey) as [EntryFilter];
    return copy.text ? { ...copy, names } : copy;
  }, [filterKey, names]);

  const results = useQueries({ queries: partsOf(query).map((part) => entries.options(part)) });
  const parts = useShallow((data: Entries[]) => data)(results.map(({ data }) => data));
  useEffect(() => {
    const timer = setTimeout(() => (query.month ? void entries.prefetchAround(query.month) : entries.evict()), IDLE_MS);
    return () => clearTimeout(timer);
  }, [entries, query]);

  return useMemo(() => {
    const matches = matcherOf(query);
    return parts.includes(undefined) ? undefined : parts.flatMap((part) => part?.filter(matches) ?? []);
  }, [parts, query]);
}

/** The entries of one of the household's months. */
export const useMonthEntries = (month: Month): Entries => useEntries({ month, start_day: useStartDay() });

export const useEntriesBetween = (from: Day, to: Day): Entries => useEntries({ from, to });

export const useTripEntries = (tripId: string | null | undefined): Entries =>
  useRead(tripId ? { trip_id: tripId } : null);

export const usePurchaseEntries = (installmentId: string | null | undefined): Entries =>
  useRead(installmentId ? { installment_id: installmentId } : null);

/** Every row on screen asks, so they share one read. */
export function useRefundsOf(purchaseId: string | undefined): Entries {
  const { entries } = useLedger();
  const select = useCallback(
    (refunds: Transaction[]) => refunds.filter((refund) => refund.refund_of === purchaseId),
    [purchaseId],
  );
  return useQuery({ ...entries.options({ linked: true }), select }).data;
}

/** Dated up to today, or just spent by a partner further east. */
export function useLatestEntries(count: number): Entries {
  const today = useToday();
  const ahead = useEntriesBetween(addDays(today, 1), addDays(today, MOST_DAYS_AHEAD));
  const past = useRead({ to: today, limit: count });
  return useMemo(
    () => ahead && past && [...ahead.filter((entry) => !isUpcoming(entry, today)), ...past].slice(0, count),
    [ahead, past, today, count],
  );
}

export const useHabitEntries = (): Entries => useRead({ habits: true });

export const useEntriesToReview = (): Entries => useRead({ to_review: true });

export const useApproximateEntries = (): Entries => useRead({ approximate: true });

export function useHasEntries(): boolean | undefined {
  const { entries } = useLedger();
  return useQuery({ ...entries.options({ limit: 1 }), select: (found) => found.length > 0 }).data;
}

export interface EntryWithPurchase {
  entry: Transaction;
  purchase: Installment | undefined;
  /** Every share of the purchase, first month first; the entry alone when it is not split. */
  shares: Transaction[];
}

/** Null with no id, or when the entry is gone. */
export function useEntry(id: string | undefined): EntryWithPurchase | null | undefined {
  const found = useRead(id ? { id } : null);
  const entry = found?.[0];
  const shares = usePurchaseEntries(entry?.installment_id);
  const purchase = useRowsById('installment').get(entry?.installment_id ?? '');
  return useMemo(() => {
    if (!found || !shares) return undefined;
    return entry ? { entry, purchase, shares: shares.length > 0 ? [...shares].reverse() : [entry] } : null;
  }, [found, entry, purchase, shares]);
}

/** For the rare jobs that need the whole ledger. Nothing is cached. */
export function useReadAllEntries(): () => Promise<Transaction[]> {
  const { view } = useLedger();
  return useCallback(() => view.readEntries({}), [view]);
}
