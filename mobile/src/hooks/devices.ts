import { useMutation, useQuery } from '@tanstack/react-query';
import { useLedger } from './ledger';

const WATCH_MS = 3000;

/** While `watching`, it looks again and again, for a device that is about to sign in. */
export function useDevices({ watching }: { watching: boolean }) {
  const { api, owner } = useLedger();
  const devices = useQuery({
    queryKey: ['devices', owner.userId],
    queryFn: () => api.devices(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    refetchInterval: watching && WATCH_MS,
  });
  const ending = useMutation({ mutationFn: api.endDevice, onSuccess: () => devices.refetch() });
  return { devices, ending };
}

export const useDevicePass = () => useMutation({ mutationFn: useLedger().api.devicePass });
