import type { Member } from '@family-ledger/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { serverStorage } from '@/services/storage/server-storage';
import { ownerKey } from '@/services/store/ledger-store';
import { useLedger } from './ledger';
import { useAllMembers } from './tables';

/** Who has joined since this device last showed it, even if they have left again. A new device starts from now. */
export function useArrivals(): { arrivals: Member[]; dismiss(): void } {
  const { owner } = useLedger();
  const queryClient = useQueryClient();
  const members = useAllMembers();
  const latest = members.at(-1)?.joined_at ?? '';
  const key = `members-seen.v1/${ownerKey(owner)}`;
  // With storage full, the notice only comes back at the next start.
  const markSeen = () =>
    serverStorage()
      .setItem(key, latest)
      .catch(() => undefined);
  const { data: seen } = useQuery({
    queryKey: [key],
    async queryFn() {
      const stored = await serverStorage().getItem(key);
      if (stored === null) await markSeen();
      return stored ?? latest;
    },
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    arrivals: members.filter(({ id, joined_at }) => seen !== undefined && joined_at > seen && id !== owner.userId),
    dismiss() {
      queryClient.setQueryData([key], latest);
      void markSeen();
    },
  };
}
