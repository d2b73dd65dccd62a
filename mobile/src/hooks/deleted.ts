import { type Deletion, recentDeletions, restorableSince } from '@family-ledger/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useLedger } from './ledger';

/** What can still be restored, latest first. Undefined during the first read. */
export function useRecentDeletions(): Deletion[] | undefined {
  const { view, writer } = useLedger();
  const installments = useStore(view.tables, ({ installment }) => installment.withDeleted);
  const { data, refetch } = useQuery({
    queryKey: ['deleted', view.position.owner],
    queryFn: () => view.readDeleted(restorableSince(writer.now())),
    gcTime: 0,
    networkMode: 'always',
    retry: false,
    throwOnError: true,
    structuralSharing: false,
  });
  useEffect(() => view.onEntries(() => void refetch()), [view, refetch]);
  return useMemo(() => data && recentDeletions(data, installments, writer.now()), [data, installments, writer]);
}
