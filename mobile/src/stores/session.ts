import { Refusal, type Tokens } from '@family-ledger/core';
import { create } from 'zustand';
import { authorize } from '@/services/api/authorize';
import { sendTo, signInApiAt } from '@/services/api/backend';
import { namingHousehold } from '@/services/api/http';
import { type MemberRoutes, memberRoutes } from '@/services/api/routes';
import { currentServer, restoreServer } from '@/services/api/server';
import { lastHousehold } from '@/services/storage/last-household';
import { storedSession } from '@/services/storage/stored-session';
import { restoreInvitation } from './invitation';

type ApiNaming = (householdId: string | null) => MemberRoutes;

export interface Session {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
  householdId: string | null;
  /** Why the member finds themselves at Sign in or Onboarding. */
  notice: 'expired' | 'removed' | 'deleted' | null;
  /** The backend could not be asked, so they may have a household although `householdId` is null. */
  householdUnknown: boolean;
  /** The routes as this user. It never sends as whoever signs in next. */
  api: MemberRoutes | null;
  apiNaming: ApiNaming | null;
}

const NO_ONE = { userId: null, householdId: null, notice: null, householdUnknown: false, api: null, apiNaming: null };
const EXPIRED: Session = { status: 'signedOut', ...NO_ONE, notice: 'expired' };

export const useSessionStore = create<Session>(() => ({ status: 'loading', ...NO_ONE }));
const { getState, setState } = useSessionStore;

function routesFor(userId: string): { api: MemberRoutes; apiNaming: ApiNaming } {
  const server = currentServer();
  const send = authorize(sendTo(server), {
    async read() {
      const session = server === currentServer() ? await storedSession.read() : null;
      return session?.tokens.user_id === userId ? session.tokens : null;
    },
    async write(tokens) {
      if (server === currentServer()) await storedSession.update(userId, { tokens });
    },
    async expire(accountDeleted) {
      if (getState().api !== api) return;
      await storedSession.remove(userId);
      setState({ ...EXPIRED, notice: accountDeleted ? 'deleted' : 'expired' });
    },
  });
  const api = memberRoutes(send);
  return { api, apiNaming: (householdId) => memberRoutes(namingHousehold(send, householdId)) };
}

export function signedIn(): { userId: string; api: MemberRoutes } {
  const { userId, api } = getState();
  if (!userId || !api) throw new Refusal('session_expired');
  return { userId, api };
}

/** The routes for acting on this household only, or with null on an account that has none. */
export function signedInTo(householdId: string | null): MemberRoutes {
  const { apiNaming } = getState();
  if (!apiNaming) throw new Refusal('session_expired');
  return apiNaming(householdId);
}

export async function setHousehold(householdId: string | null, { removed = false } = {}): Promise<void> {
  const { userId } = signedIn();
  setState({ householdId, notice: removed ? 'removed' : null, householdUnknown: false });
  await storedSession.update(userId, { householdId, removed });
}

/** Finds a household that this phone has not heard of: one joined on another device, or whose answer was lost. */
export async function findHousehold(): Promise<boolean> {
  const { api } = signedIn();
  const profile = await api.profile().catch(() => undefined);
  if (getState().api !== api) return false;
  if (profile?.household_id) await setHousehold(profile.household_id);
  else setState({ householdUnknown: !profile });
  return Boolean(profile?.household_id);
}

/** Starts from what the phone remembers, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  const [session] = await restoreServer()
    .then(() => Promise.all([storedSession.read(), restoreInvitation()]))
    .catch(() => []);
  if (!session) return setState({ status: 'signedOut', ...NO_ONE });
  const userId = session.tokens.user_id;
  const { householdId, removed } = session;
  const notice = removed ? 'removed' : null;
  setState({ ...NO_ONE, status: 'signedIn', userId, householdId, notice, ...routesFor(userId) });
  if (!householdId) await findHousehold();
}

/** Ends this tab's session once another tab has signed out, or in as someone else. */
async function endIfReplaced(): Promise<void> {
  const stored = await storedSession.read();
  const { userId } = getState();
  if (userId && stored?.tokens.user_id !== userId) setState(EXPIRED);
}

export const followOtherTabs = (): (() => void) => storedSession.watch(() => void endIfReplaced());

export async function signIn(tokens: Tokens): Promise<void> {
  const userId = tokens.user_id;
  // The household that this phone last held comes first: if they have since been removed, its sync says so and clears it.
  const known = await lastHousehold.read(userId);
  await storedSession.write({ tokens, householdId: known });
  const routes = routesFor(userId);
  // The link is spent by now, so a failure here must not lose the session: the app looks again when it reconnects.
  const profile = known ? { household_id: known } : await routes.api.profile().catch(() => undefined);
  const householdId = profile?.household_id ?? null;
  await storedSession.update(userId, { householdId });
  setState({ ...NO_ONE, status: 'signedIn', userId, householdId, householdUnknown: !profile, ...routes });
}

export async function signOut({ deleted = false } = {}): Promise<void> {
  const { userId } = getState();
  const server = signInApiAt(currentServer());
  const tokens = userId ? await storedSession.remove(userId) : undefined;
  setState({ status: 'signedOut', ...NO_ONE, notice: deleted ? 'deleted' : null });
  // Offline, the session is forgotten here and runs out on the backend.
  if (tokens) server.signOut(tokens.refresh_token).catch(() => undefined);
}
