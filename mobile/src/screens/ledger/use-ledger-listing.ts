import { type EntryFilter, periodOf } from '@family-ledger/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useEntries, useStartDay, useThisMonth, useToday } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';
import { inMonth, isWholeMonth, paramsFor, readFilter, searched } from './ledger-filter';

type Props = BottomTabScreenProps<TabRoutes, 'Ledger'>;

/** A first letter matches much of the ledger, so a search reads only this many until the member asks for all. */
const FIRST_MATCHES = 100;

/**
 * What the Ledger shows. The filter lives in the route's params, so a figure that opens the Ledger replaces it. There
 * `text` only says that the search is open: what is typed stays out of the address.
 */
export function useLedgerListing() {
  const navigation = useNavigation<Props['navigation']>();
  const { params } = useRoute<Props['route']>();
  const today = useToday();
  const startDay = useStartDay();
  const thisMonth = useThisMonth();
  const filter = useMemo(() => readFilter(params, thisMonth), [params, thisMonth]);

  const [search, setSearch] = useState({ given: filter.text, text: filter.text ?? '', all: false });
  if (search.given !== filter.text) setSearch({ given: filter.text, text: filter.text ?? '', all: false });

  const wanted = useMemo(() => {
    const sought = searched(filter, search.text);
    return sought.month ? { ...sought, start_day: startDay } : sought;
  }, [filter, search.text, startDay]);
  // The store applies a limit before these conditions, and would come back with too few.
  const limited = wanted.text && !search.all && Object.keys(wanted).length === 1;
  const entries = useEntries(limited ? { ...wanted, limit: FIRST_MATCHES } : wanted);

  // The last result stays up, with the filter that made it, for the moment that the next takes to read.
  const [shown, setShown] = useState({ entries, filter: wanted, limited });
  if (entries && (entries !== shown.entries || wanted !== shown.filter)) setShown({ entries, filter: wanted, limited });

  const asCalendar = params?.view === 'calendar';
  const nearestMonth = filter.month ?? filter.cycle ?? periodOf(filter.from ?? today, startDay);
  const go = (next: EntryFilter, calendar: boolean) =>
    navigation.replaceParams({ ...paramsFor(next, thisMonth), ...(calendar && { view: 'calendar' }) });

  return {
    /** The month that is drawn as a calendar. A search or other dates than a month are listed, until they are closed. */
    calendarMonth:
      asCalendar && filter.text === undefined && isWholeMonth(shown.filter) ? shown.filter.month : undefined,
    showCalendar: (calendar: boolean) => go(calendar ? inMonth(filter, nearestMonth) : filter, calendar),
    startDay,
    thisMonth,
    filter,
    setFilter: (next: EntryFilter) => go(next, asCalendar),
    text: search.text,
    setText: (text: string) => setSearch({ ...search, text, all: false }),
    shown: shown.filter,
    entries: shown.entries,
    /** Set while there may be more matches than `entries`. */
    showAll:
      shown.limited && shown.entries?.length === FIRST_MATCHES ? () => setSearch({ ...search, all: true }) : undefined,
  };
}

export type LedgerListing = ReturnType<typeof useLedgerListing>;
