import { useMutation, useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { signInApi } from '@/services/api/backend';
import type { AppleCredential } from '@/services/api/routes';
import { signedIn, signIn, signOut, useSessionStore } from '@/stores/session';
import { forgetLedger } from '@/stores/ledger-lifecycle';

export const useSession = () =>
  useSessionStore(
    useShallow(({ status, userId, householdId, notice, lostChanges }) => ({
      status,
      userId,
      householdId,
      notice,
      lostChanges,
    })),
  );

/** The address that the member signed in with, once the backend has said. Apple may have given none. */
export function useEmail(): string | null | undefined {
  const queryKey = ['profile', useSession().userId];
  return useQuery({ queryKey, queryFn: () => signedIn().api.profile(), staleTime: Infinity, retry: false }).data?.email;
}

export const useSendSignInLink = () => useMutation({ mutationFn: signInApi.sendLink });

export const useVerifySignInLink = () =>
  useMutation({ mutationFn: async (token: string) => signIn(await signInApi.verifyLink(token)) });

export const useAppleSignIn = () =>
  useMutation({ mutationFn: async (credential: AppleCredential) => signIn(await signInApi.apple(credential)) });

/** Works offline. Unsent changes are kept for this user's next sign-in. */
export const useSignOut = () => useMutation({ mutationFn: () => signOut() });

export const useDeleteAccount = () =>
  useMutation({
    async mutationFn() {
      const { userId, api } = signedIn();
      const { householdId } = useSessionStore.getState();
      await api.deleteAccount();
      await signOut();
      if (householdId) forgetLedger({ userId, householdId }, { keepUnsent: false });
    },
  });
