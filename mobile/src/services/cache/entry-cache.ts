import { addMonths, type Month, type Transaction } from '@family-ledger/core';
import { type Query, type QueryClient, queryOptions } from '@tanstack/react-query';
import { type EntryPatch, type EntryQuery, patchEntries } from '@/services/store/entry-query';
import type { LedgerView } from '@/services/ledger/ledger-view';

/** Results that no screen shows are kept up to these counts, so the heap does not grow with the history. */
const SPARE_MONTHS = 3;
const SPARE_OTHERS = 4;

/** How long a sum that no screen shows is kept. */
const SPARE_SUM_MS = 60_000;

const LOCAL_READ = { staleTime: Infinity, networkMode: 'always', retry: false, throwOnError: true } as const;

type EntriesKey = readonly ['entries', string, EntryQuery];

const queryOf = ({ queryKey }: Query) => (queryKey as EntriesKey)[2];
const isMonth = (query: EntryQuery) => Object.keys(query).join() === 'month';

/** Keeps what screens have read in react-query, and patches it in place when entries change. */
export class EntryCache {
  private readonly prefix: readonly ['entries', string];
  private readonly lastUsed = new WeakMap<Query, number>();
  private uses = 0;

  constructor(
    private readonly client: QueryClient,
    private readonly view: LedgerView,
  ) {
    this.prefix = ['entries', view.position.owner];
    client.removeQueries({ queryKey: ['entries'] });
    client.removeQueries({ queryKey: ['derived'] });
  }

  options(query: EntryQuery) {
    return queryOptions({
      queryKey: [...this.prefix, query] as EntriesKey,
      queryFn: () => this.view.readEntries(query),
      ...LOCAL_READ,
      gcTime: Infinity,
      // Patching keeps identities by itself; only the short lists that are read again need comparing.
      structuralSharing: query.limit !== undefined,
    });
  }

  /** For something worked out from many entries. It cannot be patched, so it is read again whenever any of them changes. */
  derived<Result>(key: unknown, read: () => Promise<Result>) {
    return queryOptions({
      queryKey: ['derived', this.view.position.owner, key],
      queryFn: read,
      ...LOCAL_READ,
      gcTime: SPARE_SUM_MS,
      structuralSharing: false,
    });
  }

  /** Starts following the ledger. Returns the function that stops it. */
  follow(): () => void {
    const stopPatching = this.view.onEntries((patch) => this.apply(patch));
    const stopEvicting = this.client.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'added' && type !== 'observerRemoved') return;
      this.lastUsed.set(query as Query, ++this.uses);
    });
    return () => {
      stopPatching();
      stopEvicting();
    };
  }

  async prefetchAround(month: Month): Promise<void> {
    for (const step of [-1, 1, -2]) {
      const options = this.options({ month: addMonths(month, step) });
      await this.client.prefetchQuery(options);
      const query = this.client.getQueryCache().find({ queryKey: options.queryKey });
      if (query) this.lastUsed.set(query, ++this.uses);
    }
    this.evict();
  }

  evict(): void {
    const spare = this.queries()
      .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
      .sort((a, b) => (this.lastUsed.get(b) ?? 0) - (this.lastUsed.get(a) ?? 0));
    const months = spare.filter((query) => isMonth(queryOf(query)));
    const others = spare.filter((query) => !isMonth(queryOf(query)));
    for (const query of [...months.slice(SPARE_MONTHS), ...others.slice(SPARE_OTHERS)]) {
      this.client.getQueryCache().remove(query);
    }
  }

  private queries(): Query[] {
    return this.client.getQueryCache().findAll({ queryKey: this.prefix });
  }

  private apply(patch: EntryPatch | 'all'): void {
    for (const query of this.queries()) {
      const entries = query.state.data as Transaction[] | undefined;
      const patchable = entries && query.state.fetchStatus === 'idle' && queryOf(query).limit === undefined;
      if (patch === 'all' || !patchable) {
        this.readAgain(query);
        continue;
      }
      const patched = patchEntries(entries, queryOf(query), patch);
      if (patched !== entries) this.client.setQueryData(query.queryKey, patched);
    }
    for (const query of this.client.getQueryCache().findAll({ queryKey: ['derived'] })) this.readAgain(query);
  }

  /** A read that is under way may be from before the change, so it is replaced rather than joined. */
  private readAgain(query: Query): void {
    if (query.getObserversCount() === 0 && query.state.fetchStatus === 'idle') {
      return this.client.getQueryCache().remove(query);
    }
    void query.cancel({ silent: true });
    query.fetch().catch(() => undefined);
  }
}
