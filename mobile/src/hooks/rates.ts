import type { Day } from '@family-ledger/core';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isAnswer } from '@/services/api/request-error';
import { type CachedRates, MAX_CACHED_TABLES } from '@/services/rates/rate-cache';
import type { OpenLedger } from '@/stores/ledger-lifecycle';
import { useLedger } from './ledger';
import { useRowsById } from './tables';
import { useToday } from './today';

const FRESH_MS = 60 * 60_000;
const RETRY_MS = 30_000;
/** One screen may ask for this many days, so that it cannot push its own tables out of the cache. */
const MOST_DAYS = MAX_CACHED_TABLES / 2;

const tableQuery = ({ api, rates, writer }: OpenLedger, today: Day, day?: Day) =>
  queryOptions({
    queryKey: ['rates', day ?? 'latest', today],
    async queryFn() {
      const table = await api.rates(day).catch((error: unknown) => {
        if (!isAnswer(error, 404)) throw error;
      });
      if (table) await rates.add(table, writer.now(), day);
      return table?.asOf ?? null;
    },
    networkMode: 'always',
    refetchOnReconnect: 'always',
    retry: false,
    staleTime: ({ state }) => (state.data && !state.error ? FRESH_MS : 0),
    refetchInterval: ({ state }) => day === undefined && (state.data && !state.error ? FRESH_MS : RETRY_MS),
  });

export interface Rates extends CachedRates {
  /** The latest table could not be fetched, so the cached one stands in. */
  stale: boolean;
  /** The backend has answered, so it has nothing newer than what is cached. */
  confirmed: boolean;
}

/** The cached and the typed rates, at once. The latest table, and those of the given earlier days, are fetched in the background. */
export function useRates(days: readonly Day[] = []): Rates {
  const ledger = useLedger();
  const today = useToday();
  const cached = useStore(ledger.rates.state);
  const typed = useRowsById('typed_rate');
  const book = useMemo(() => cached.book.withTyped([...typed.values()]), [cached.book, typed]);
  const offline = useStore(ledger.status, ({ trouble }) => trouble === 'offline');
  const { isError, isSuccess } = useQuery(tableQuery(ledger, today));
  // The latest table serves from today on, unless it is dated later, as after a mistyped year.
  const served = cached.newest && cached.newest > today ? cached.newest : today;
  const wanted = [...new Set(days)].filter((day) => day < served).slice(0, MOST_DAYS);
  useQueries({
    queries: wanted.filter((day) => !ledger.rates.has(day)).map((day) => tableQuery(ledger, today, day)),
    combine: () => null,
  });
  return useMemo(
    () => ({ ...cached, book, stale: isError || offline, confirmed: isSuccess && !offline }),
    [cached, book, isError, isSuccess, offline],
  );
}
