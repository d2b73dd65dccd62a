import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useLedger } from './ledger';

const PROGRESS_EVERY_MS = 400;

/** How far the backend is with the household's long work, from 0 to 100. It never goes back. */
export function useWorkPercent(): number {
  const { api } = useLedger();
  const { data } = useQuery({
    queryKey: ['work'],
    queryFn: api.workProgress,
    refetchInterval: PROGRESS_EVERY_MS,
    gcTime: 0,
  });
  const [highest, setHighest] = useState(0);
  const percent = data?.total ? Math.round((100 * data.done) / data.total) : highest > 0 ? 100 : 0;
  if (percent > highest) setHighest(percent);
  return highest;
}

export function useBackupStatus() {
  const { api, owner } = useLedger();
  return useQuery({
    queryKey: ['backup', owner.householdId],
    queryFn: api.backupStatus,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
