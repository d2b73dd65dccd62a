import { useQuery } from '@tanstack/react-query';
import { isTyped } from '@/services/queue/outbox';
import { readStranded } from '@/services/queue/write-queue';
import { serverStorage } from '@/services/storage/server-storage';
import { useSession } from './session';

/** What the member typed for a household that they had left by the time it could be sent. */
export function useStrandedChanges() {
  const { userId, householdId } = useSession();
  const { data = [], refetch } = useQuery({
    queryKey: ['stranded', userId, householdId],
    queryFn: () => (userId ? readStranded(serverStorage(), userId, householdId) : []),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    // Most members have none, and are then not drawn again.
    placeholderData: [],
    notifyOnChangeProps: ['data'],
  });
  return {
    stranded: data.filter(({ change }) => isTyped(change)),
    async discard() {
      await serverStorage().multiRemove(data.map(({ key }) => key));
      await refetch();
    },
  };
}
