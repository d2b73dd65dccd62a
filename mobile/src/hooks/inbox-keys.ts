import { useMutation, useQuery } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useLedger } from './ledger';

/** The member's own keys, which need a connection. A new key is held only while its screen is open. */
export function useInboxKeys() {
  const { api, owner } = useLedger();
  const list = useQuery({
    queryKey: ['inbox keys', owner.userId],
    queryFn: api.inboxKeys,
    networkMode: 'always',
    refetchOnReconnect: 'always',
    retry: false,
    staleTime: 0,
    gcTime: 0,
  });
  const onSettled = () => list.refetch();
  return {
    list,
    create: useMutation({ mutationFn: () => api.createInboxKey(getCalendars()[0].timeZone), onSettled, gcTime: 0 }),
    revoke: useMutation({ mutationFn: api.revokeInboxKey, onSettled }),
  };
}
