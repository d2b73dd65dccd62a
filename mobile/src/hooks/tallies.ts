import type { Day, Tally } from '@family-ledger/core';
import { useQuery } from '@tanstack/react-query';
import type { TallyQuery } from '@/services/store/tally-query';
import { useLedger } from './ledger';

/** Undefined during a first read, and with no query. */
export function useTallies(query: TallyQuery | undefined): Tally[] | undefined {
  const { entries, view } = useLedger();
  const asked = query ?? { spans: [] };
  return useQuery({ ...entries.derived(asked, () => view.readTallies(asked)), enabled: query !== undefined }).data;
}

/** Null in a ledger with no entries. */
export function useFirstEntryDay(): Day | null | undefined {
  const { entries, view } = useLedger();
  return useQuery(entries.derived('first day', () => view.readFirstDay())).data;
}
