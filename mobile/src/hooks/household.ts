import { type Household, type JoinRequest, type Member, type NewHousehold, valueOf } from '@family-ledger/core';
import { hashKey, useMutation, useQuery } from '@tanstack/react-query';
import { errorCode, isUnanswered } from '@/services/api/request-error';
import type { HouseholdEdit, Leaving, MemberRoutes } from '@/services/api/routes';
import { keepInvitation } from '@/stores/invitation';
import { findHousehold, setHousehold, signedIn } from '@/stores/session';
import { useLedger } from './ledger';
import { useHousehold, useMe, useMembers } from './tables';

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

interface Administration<Input> {
  request(api: MemberRoutes, input: Input, me: string): Promise<unknown>;
  /** Whether the ledger shows that the request has worked. */
  isDone(now: { household: Household; members: ReadonlyMap<string, Member>; me: string }, input: Input): boolean;
}

/** These need a connection. Each ends when the phone has pulled what it changed, which also settles a lost answer. */
function useAdministration<Input>({ request, isDone }: Administration<Input>) {
  const { api, loop, owner, view } = useLedger();
  function showsDone(input: Input): boolean {
    const { household: households, member } = view.tables.getState();
    const [household] = households.rows;
    return household !== undefined && isDone({ household, members: member.byId, me: owner.userId }, input);
  }
  return useMutation({
    async mutationFn(input: Input) {
      const unanswered = await request(api, input, owner.userId).then(
        () => null,
        (error: unknown) => {
          if (!isUnanswered(error)) throw error;
          return error;
        },
      );
      await loop.syncNow();
      if (unanswered && !showsDone(input)) throw unanswered;
    },
  });
}

export const useUpdateHousehold = () =>
  useAdministration<HouseholdEdit>({
    request: (api, edit) => api.updateHousehold(edit),
    isDone: ({ household }, edit) =>
      Object.entries(edit).every(([field, value]) => hashKey([valueOf(household, field)]) === hashKey([value])),
  });

export function useRegenerateInviteCode() {
  const { invite_code } = useHousehold();
  return useAdministration<void>({
    request: (api) => api.regenerateInviteCode(),
    isDone: ({ household }) => household.invite_code !== invite_code,
  });
}

export const useRenameMe = () =>
  useAdministration<string>({
    request: (api, name, me) => api.renameMember(me, name),
    isDone: ({ members, me }, name) => members.get(me)?.display_name === name,
  });

export const useRemoveMember = () =>
  useAdministration<string>({
    request: (api, userId) => api.removeMember(userId),
    isDone: ({ members }, userId) => !members.has(userId),
  });

export const useHandOver = () =>
  useAdministration<string>({
    request: (api, userId) => api.handOver(userId),
    isDone: ({ household }, userId) => household.owner_id === userId,
  });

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

export const useConfirmMember = () =>
  useAdministration<string>({
    request: (api, userId) => api.confirmMember(userId),
    isDone: ({ members }, userId) => members.get(userId)?.awaiting_confirmation === false,
  });

export function useLeaveHousehold() {
  const { api, loop, owner } = useLedger();
  return useMutation({
    async mutationFn(leaving: Leaving) {
      // What is still queued belongs to the household, and cannot be sent after leaving it.
      await loop.syncNow();
      // Sync ends when it finds that they are no longer in this household.
      if (!loop.isRunning) return;
      try {
        await api.removeMember(owner.userId, leaving);
      } catch (error) {
        if (isUnanswered(error)) await loop.syncNow();
        if (loop.isRunning) throw error;
        return;
      }
      await setHousehold(null);
    },
  });
}
