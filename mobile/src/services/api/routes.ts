import type {
  BackupStatus,
  Change,
  ChangeResult,
  Day,
  Device,
  Household,
  InboxKey,
  JoinRequest,
  Member,
  MemberAddress,
  NewHousehold,
  RateTable,
  SignedIn,
  SignInOptions,
  SignInPass,
  SyncPage,
  Timestamp,
  Tokens,
  WorkProgress,
} from '@family-ledger/core';
import type { Send } from './http';
import { importRoutes } from './import-routes';

const BULK_TIMEOUT_MS = 60_000;
const VERIFY = '/auth/magic-link/verify';
const RESTATING_TIMEOUT_MS = 10 * 60_000;
const HOUSEHOLD = '/households/current';

export interface Profile {
  user_id: string;
  email: string | null;
  household_id: string | null;
}

export interface AppleCredential {
  identity_token: string;
  authorization_code: string;
  nonce: string;
}

interface Invited {
  invite_code?: string | null;
}

export interface Leaving {
  /** True unless the member was warned that the household goes with them. */
  keep_household: boolean;
}

export type HouseholdEdit = Partial<
  Pick<Household, 'name' | 'home_currency' | 'month_start_day' | 'settling_up' | 'split_ratio'>
>;

export const signInRoutes = (send: Send) => ({
  options: () => send<SignInOptions>({ url: '/auth/options' }),
  invitation: (invite_code: string) =>
    send<{ name: string }>({ method: 'post', url: '/auth/invitation', data: { invite_code } }),
  sendLink: (data: { email: string; language: string } & Invited) =>
    send({ method: 'post', url: '/auth/magic-link', data }),
  verifyLink: (token: string) => send<SignedIn>({ method: 'post', url: VERIFY, data: { token } }),
  verifyCode: (data: { email: string; code: string }) => send<SignedIn>({ method: 'post', url: VERIFY, data }),
  apple: (data: AppleCredential & Invited) => send<Tokens>({ method: 'post', url: '/auth/apple', data }),
  signOut: (refresh_token: string) => send({ method: 'post', url: '/auth/sign-out', data: { refresh_token } }),
});

export const memberRoutes = (send: Send) => ({
  ...importRoutes(send),
  profile: () => send<Profile>({ url: '/me' }),
  deleteAccount: (params?: Leaving) => send({ method: 'delete', url: '/me', params }),
  devices: () => send<Device[]>({ url: '/me/devices' }),
  devicePass: () => send<SignInPass>({ method: 'post', url: '/me/devices/code' }),
  endDevice: (id: string) => send({ method: 'delete', url: `/me/devices/${id}` }),

  createHousehold: (data: NewHousehold) => send<Household>({ method: 'post', url: '/households', data }),
  joinHousehold: (data: JoinRequest) => send<Household>({ method: 'post', url: '/households/join', data }),
  updateHousehold: (data: HouseholdEdit) =>
    send<Household>({
      method: 'patch',
      url: HOUSEHOLD,
      data,
      ...(data.home_currency && { timeout: RESTATING_TIMEOUT_MS }),
    }),
  workProgress: async () => (await send<{ work: WorkProgress | null }>({ url: `${HOUSEHOLD}/work` })).work,
  backupStatus: () => send<BackupStatus>({ url: `${HOUSEHOLD}/backup` }),
  regenerateInviteCode: () => send<Household>({ method: 'post', url: `${HOUSEHOLD}/invite-code` }),
  renameMember: (userId: string, display_name: string) =>
    send<Member>({ method: 'patch', url: `${HOUSEHOLD}/members/${userId}`, data: { display_name } }),
  memberAddresses: () => send<MemberAddress[]>({ url: `${HOUSEHOLD}/members` }),
  handOver: (userId: string) => send<Household>({ method: 'post', url: `${HOUSEHOLD}/members/${userId}/owner` }),
  confirmMember: (userId: string) => send<Member>({ method: 'post', url: `${HOUSEHOLD}/members/${userId}/confirm` }),
  removeMember: (userId: string, params?: Leaving) =>
    send({ method: 'delete', url: `${HOUSEHOLD}/members/${userId}`, params }),

  /** A held poll is given up soon if nothing answers; catching up may bring thousands of rows, and gets longer. */
  pull: (since: Timestamp | null, wait: number, signal?: AbortSignal) =>
    send<SyncPage>({
      url: '/sync',
      params: { since, wait: wait || null },
      signal,
      ...(wait === 0 && { timeout: BULK_TIMEOUT_MS }),
    }),
  push: async (changes: Change[]) =>
    (await send<{ results: ChangeResult[] }>({ method: 'post', url: '/changes', data: { changes } })).results,

  inboxKeys: async () => (await send<{ keys: InboxKey[] }>({ url: '/inbox/keys' })).keys,
  createInboxKey: (time_zone: string | null) =>
    send<InboxKey & { key: string }>({ method: 'post', url: '/inbox/keys', data: { time_zone } }),
  revokeInboxKey: (id: string) => send({ method: 'delete', url: `/inbox/keys/${id}` }),

  rates: (on?: Day) => send<RateTable>({ url: '/rates', params: { on } }),
});

export type MemberRoutes = ReturnType<typeof memberRoutes>;
export type SyncRoutes = Pick<MemberRoutes, 'pull' | 'push'>;
