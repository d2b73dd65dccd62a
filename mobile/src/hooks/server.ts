import type { SignInOptions } from '@family-ledger/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { signInApiAt } from '@/services/api/backend';
import { isAnswer } from '@/services/api/request-error';
import { currentServer, servers } from '@/services/api/server';
import { findStorageObstacle } from '@/services/storage/storage-obstacle';
import { useInvitationStore } from '@/stores/invitation';
import { switchServer } from '@/stores/switch-server';

export const useServer = (): string => useStore(servers, currentServer);

export const useSwitchServer = () => useMutation({ mutationFn: switchServer });

export function useSignInOptions() {
  const server = useServer();
  const queryFn = () =>
    signInApiAt(server)
      .options()
      .catch((error: unknown): SignInOptions => {
        if (!isAnswer(error, 404)) throw error;
        // A version 1.0 server does not say, and could do only this.
        return { delivery: 'mail', sign_up: 'open', apple: true, public_url: server };
      });
  return useQuery({ queryKey: ['sign-in-options', server], queryFn, networkMode: 'always', retry: false });
}

/** The address to give to others. This device may reach the server by one that they cannot. */
export function usePublicUrl(): string {
  const server = useServer();
  return useSignInOptions().data?.public_url ?? server;
}

/** Undefined until the browser has answered. */
export const useStorageObstacle = () =>
  useQuery({ queryKey: ['storage-obstacle'], queryFn: findStorageObstacle, networkMode: 'always', staleTime: Infinity })
    .data;

/** The invitation that the member arrived with. `household` is its name, once the server has said. */
export function useInvitation() {
  const server = useServer();
  const code = useInvitationStore((invitation) => invitation.code);
  const { data, error } = useQuery({
    queryKey: ['invitation', server, code],
    queryFn: () => signInApiAt(server).invitation(code ?? ''),
    enabled: code !== null,
    staleTime: 60_000,
    retry: false,
  });
  return { code, household: error ? undefined : data?.name, error };
}
