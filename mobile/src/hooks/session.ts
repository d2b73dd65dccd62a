import type { SignedIn } from '@family-ledger/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { signInApiAt } from '@/services/api/backend';
import { errorCode } from '@/services/api/request-error';
import type { AppleCredential, Leaving } from '@/services/api/routes';
import { currentServer } from '@/services/api/server';
import { keepInvitation, useInvitationStore } from '@/stores/invitation';
import { findHousehold, signedIn, signedInTo, signIn, signOut, useSessionStore } from '@/stores/session';

export const useSession = () =>
  useSessionStore(
    useShallow(({ status, userId, householdId, notice, householdUnknown }) => ({
      status,
      userId,
      householdId,
      notice,
      householdUnknown,
    })),
  );

/** The address that the member signed in with, once the backend has said. Apple may have given none. */
export function useEmail(): string | null | undefined {
  const queryKey = ['profile', useSession().userId];
  return useQuery({ queryKey, queryFn: () => signedIn().api.profile(), staleTime: Infinity, retry: false }).data?.email;
}

const invited = () => ({ invite_code: useInvitationStore.getState().code ?? undefined });

async function signInBy(request: (api: ReturnType<typeof signInApiAt>) => Promise<SignedIn>): Promise<void> {
  const server = currentServer();
  const { invite_code, ...tokens } = await request(signInApiAt(server));
  if (server !== currentServer()) return;
  if (invite_code) keepInvitation(invite_code);
  await signIn(tokens);
}

export const useSendSignInLink = () =>
  useMutation({
    mutationFn: (request: { email: string; language: string }) =>
      signInApiAt(currentServer()).sendLink({ ...request, ...invited() }),
  });

export const useVerifySignIn = () =>
  useMutation({
    mutationFn: (proof: { token: string } | { email: string; code: string }) =>
      signInBy((api) => ('token' in proof ? api.verifyLink(proof.token) : api.verifyCode(proof))),
  });

export const useAppleSignIn = () =>
  useMutation({
    mutationFn: (credential: AppleCredential) => signInBy((api) => api.apple({ ...credential, ...invited() })),
  });

/** Works offline. Unsent changes are kept for this user's next sign-in. */
export const useSignOut = () => useMutation({ mutationFn: () => signOut() });

export const useFindHousehold = () => useMutation({ mutationFn: findHousehold });

/** It names the household that the member was asked about, and is refused if that is no longer theirs. */
export function useDeleteAccount() {
  const { householdId } = useSession();
  return useMutation({
    async mutationFn(leaving: Leaving) {
      try {
        await signedInTo(householdId).deleteAccount(leaving);
      } catch (error) {
        if (errorCode(error) === 'household_changed' && !householdId) await findHousehold();
        // An earlier attempt may have worked and lost its answer.
        if (errorCode(error) !== 'account_deleted') throw error;
      }
      await signOut({ deleted: true });
    },
  });
}
