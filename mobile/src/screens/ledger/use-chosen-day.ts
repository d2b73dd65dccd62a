import { type Day, filterRange, inRange } from '@family-ledger/core';
import { useMemo, useState } from 'react';

import { useToday } from '@/hooks';
import type { LedgerListing } from './use-ledger-listing';

/** The calendar's day and its entries: the day last tapped, or else today, if the month holds it. */
export function useChosenDay({ entries, shown }: LedgerListing) {
  const today = useToday();
  const [tapped, choose] = useState<Day>();
  const range = filterRange(shown);
  const day = [tapped, today].find((one) => one && range && inRange(one, range));
  const ofDay = useMemo(() => entries?.filter((entry) => entry.occurred_on === day), [entries, day]);
  return { day, choose, entries: ofDay };
}
