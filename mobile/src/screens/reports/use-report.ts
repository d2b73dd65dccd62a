import type { DayRange, Tally } from '@family-ledger/core';
import { planReport, type Report, reportOf, spansFor } from '@family-ledger/core/reports';
import { useMemo, useState } from 'react';

import { useHomeCurrency } from '@/hooks';
import { useTallies } from '@/hooks/tallies';
import type { Scope } from './use-scope';

/** The tallies of the scope's member. With no spans nothing is read. */
export function useOwnTallies(memberId: string | undefined, spans: DayRange[] | undefined, byMerchant?: boolean) {
  const tallies = useTallies(spans && { spans, byMerchant });
  return useMemo(
    (): Tally[] | undefined => (memberId ? tallies?.filter((tally) => tally.member_id === memberId) : tallies),
    [tallies, memberId],
  );
}

/** The value, or while it is undefined the last one, so that nothing flashes or jumps during a read. */
export function useLast<Value>(fresh: Value | undefined): Value | undefined {
  const [last, setLast] = useState(fresh);
  if (fresh !== undefined && fresh !== last) setLast(fresh);
  return fresh ?? last;
}

export interface ScopedReport extends Report {
  scope: Scope;
}

/** With a category, which is null for "No category", the report is of that category's spending alone. */
export function useReport(scope: Scope | undefined, categoryId?: string | null): ScopedReport | undefined {
  const home = useHomeCurrency();
  const plan = useMemo(() => scope && planReport(scope.range, scope), [scope]);
  const spans = useMemo(() => plan && spansFor(plan), [plan]);
  const tallies = useOwnTallies(scope?.memberId, spans);
  const fresh = useMemo(() => {
    if (!scope || !plan || !tallies) return undefined;
    const own = categoryId === undefined ? tallies : tallies.filter((tally) => tally.category_id === categoryId);
    return { ...reportOf(plan, own, home), scope };
  }, [scope, plan, tallies, categoryId, home]);
  return useLast(fresh);
}
