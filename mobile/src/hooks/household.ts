import type { Household, JoinRequest, NewHousehold } from '@family-ledger/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { errorCode } from '@/services/api/request-error';
import type { HouseholdEdit, MemberRoutes } from '@/services/api/routes';
import { keepInvitation } from '@/stores/invitation';
import { findHousehold, setHousehold, signedIn } from '@/stores/session';
import { useLedger } from './ledger';
import { useMe, useMembers } from './tables';

async function enter(request: Promise<Household>): Promise<void> {
  try {
    const { id } = await request;
    keepInvitation(null);
    await setHousehold(id);
  } catch (error) {
    // An earlier attempt may have worked and lost its answer.
    if (errorCode(error) !== 'already_in_household' || !(await findHousehold())) throw error;
  }
}

export const useCreateHousehold = () =>
  useMutation({ mutationFn: (household: NewHousehold) => enter(signedIn().api.createHousehold(household)) });

export const useJoinHousehold = () =>
  useMutation({ mutationFn: (request: JoinRequest) => enter(signedIn().api.joinHousehold(request)) });

/** These need a connection. Each ends when the phone has pulled what it changed. */
function useAdministration<Input = void>(request: (api: MemberRoutes, input: Input, me: string) => Promise<unknown>) {
  const { api, loop, owner } = useLedger();
  return useMutation({
    async mutationFn(input: Input) {
      await request(api, input, owner.userId);
      await loop.syncNow();
    },
  });
}

export const useUpdateHousehold = () => useAdministration((api, edit: HouseholdEdit) => api.updateHousehold(edit));

export const useRegenerateInviteCode = () => useAdministration((api) => api.regenerateInviteCode());

export const useRenameMe = () => useAdministration((api, name: string, me) => api.renameMember(me, name));

export const useRemoveMember = () => useAdministration((api, userId: string) => api.removeMember(userId));

export const useHandOver = () => useAdministration((api, userId: string) => api.handOver(userId));

/** Looks up the address that a member signs in with. Only the owner is told, and only with a connection. */
export function useMemberAddresses(): (userId: string) => string | null | undefined {
  const { api } = useLedger();
  const members = useMembers();
  const enabled = useMe().role === 'owner' && members.length > 1;
  const { data } = useQuery({
    queryKey: ['member-addresses', ...members.map(({ id }) => id)],
    queryFn: () => api.memberAddresses(),
    enabled,
    staleTime: Infinity,
    retry: false,
  });
  return (userId) => (enabled ? data?.find(({ user_id }) => user_id === userId)?.email : undefined);
}

export const useConfirmMember = () => useAdministration((api, userId: string) => api.confirmMember(userId));

export function useLeaveHousehold() {
  const { api, loop, owner } = useLedger();
  return useMutation({
    async mutationFn() {
      // What is still queued belongs to the household, and cannot be sent after leaving it.
      await loop.syncNow();
      await api.removeMember(owner.userId);
      await setHousehold(null);
    },
  });
}
