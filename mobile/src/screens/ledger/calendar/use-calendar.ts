import {
  addDays,
  calendarDays,
  type DayRange,
  matcherFor,
  type Month,
  periodRange,
  upcomingIn,
} from '@family-ledger/core';
import { useMemo } from 'react';

import { useEntries, useHomeCurrency, useMonthEntries, useRates, useRules, useToday } from '@/hooks';
import { isNarrowed } from '../ledger-filter';
import type { LedgerListing } from '../use-ledger-listing';

/** The day from which the range has a ledger behind it: its first, or that of the household's first entry. */
function useRecordedSince({ from }: DayRange, entries: LedgerListing['entries']) {
  const earlier = useEntries({ to: addDays(from, -1), limit: 1 });
  return earlier?.length === 0 ? entries?.at(-1)?.occurred_on : from;
}

/** Each day of the month under the Ledger's filters, and what recurring rules are still expected to add. */
export function useCalendar(month: Month, { entries, shown, startDay }: LedgerListing) {
  const today = useToday();
  const home = useHomeCurrency();
  const rules = useRules();
  const { book: rates } = useRates();
  const range = useMemo(() => periodRange(month, startDay), [month, startDay]);
  // A rule's month that is already made may lie outside the filters.
  const unfiltered = useMonthEntries(month);
  const since = useRecordedSince(range, entries);
  return useMemo(() => {
    const matches = matcherFor(shown);
    const expected = upcomingIn(month, today, { entries: unfiltered ?? [], rules, home, rates, startDay }).flatMap(
      ({ entry, rule }) => (rule && matches(entry) ? [entry] : []),
    );
    const recordedSince = isNarrowed(shown) ? undefined : since;
    const days = calendarDays(range, today, { entries: [...(entries ?? []), ...expected], home, recordedSince });
    return { range, days, expected };
  }, [month, range, startDay, today, entries, unfiltered, shown, rules, home, rates, since]);
}
