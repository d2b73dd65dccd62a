import { Refusal, type Tokens } from '@family-ledger/core';
import { create } from 'zustand';
import { authorize } from '@/services/api/authorize';
import { sendTo, signInApiAt } from '@/services/api/backend';
import { type MemberRoutes, memberRoutes } from '@/services/api/routes';
import { currentServer, restoreServer } from '@/services/api/server';
import { lastHousehold } from '@/services/storage/last-household';
import { storedSession } from '@/services/storage/stored-session';
import { restoreInvitation } from './invitation';

export interface Session {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
  householdId: string | null;
  /** Why the member finds themselves at Sign in or Onboarding, when it was not their own doing. */
  notice: 'expired' | 'removed' | null;
  /** With `removed`: how many changes had not been sent, and now cannot be. */
  lostChanges: number;
  /** The routes as this user. It never sends as whoever signs in next. */
  api: MemberRoutes | null;
}

const NO_ONE = { userId: null, householdId: null, notice: null, lostChanges: 0, api: null };
const EXPIRED: Session = { status: 'signedOut', ...NO_ONE, notice: 'expired' };

export const useSessionStore = create<Session>(() => ({ status: 'loading', ...NO_ONE }));
const { getState, setState } = useSessionStore;

function apiFor(userId: string): MemberRoutes {
  const server = currentServer();
  const api: MemberRoutes = memberRoutes(
    authorize(sendTo(server), {
      async read() {
        const session = server === currentServer() ? await storedSession.read() : null;
        return session?.tokens.user_id === userId ? session.tokens : null;
      },
      async write(tokens) {
        if (server === currentServer()) await storedSession.update(userId, { tokens });
      },
      async expire() {
        if (getState().api !== api) return;
        await storedSession.remove(userId);
        setState(EXPIRED);
      },
    }),
  );
  return api;
}

export function signedIn(): { userId: string; api: MemberRoutes } {
  const { userId, api } = getState();
  if (!userId || !api) throw new Refusal('session_expired');
  return { userId, api };
}

export async function setHousehold(
  householdId: string | null,
  told?: Pick<Session, 'notice' | 'lostChanges'>,
): Promise<void> {
  const { userId } = signedIn();
  setState({ householdId, notice: null, lostChanges: 0, ...told });
  await storedSession.update(userId, { householdId });
}

/** Finds a household that this phone has not heard of: one joined on another device, or whose answer was lost. */
export async function findHousehold(): Promise<boolean> {
  const { api } = signedIn();
  const profile = await api.profile().catch(() => undefined);
  if (!profile?.household_id || getState().api !== api) return false;
  await setHousehold(profile.household_id);
  return true;
}

/** Starts from what the phone remembers, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  const [session] = await restoreServer()
    .then(() => Promise.all([storedSession.read(), restoreInvitation()]))
    .catch(() => []);
  if (!session) return setState({ status: 'signedOut', ...NO_ONE });
  const userId = session.tokens.user_id;
  setState({ ...NO_ONE, status: 'signedIn', userId, householdId: session.householdId, api: apiFor(userId) });
  if (!session.householdId) await findHousehold();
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
  const api = apiFor(userId);
  // The link is spent by now, so a failure here must not lose the session: the app looks again when it reconnects.
  const householdId = known ?? (await api.profile().catch(() => undefined))?.household_id ?? null;
  await storedSession.update(userId, { householdId });
  setState({ ...NO_ONE, status: 'signedIn', userId, householdId, api });
}

export async function signOut(): Promise<void> {
  const { userId } = getState();
  const server = signInApiAt(currentServer());
  const tokens = userId ? await storedSession.remove(userId) : undefined;
  setState({ status: 'signedOut', ...NO_ONE });
  // Offline, the session is forgotten here and runs out on the backend.
  if (tokens) server.signOut(tokens.refresh_token).catch(() => undefined);
}
