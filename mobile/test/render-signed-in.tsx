import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DataProvider, useSession } from '@/hooks';
import { LedgerGate } from '@/screens/sync/LedgerGate';
import { http } from '@/services/api/backend';
import { servers } from '@/services/api/server';
import type { FakeUser } from '@/services/fake/fake-accounts';
import type { FakeBackend } from '@/services/fake/fake-backend';
import { deletePhoneDatabase } from '@/services/store/phone-database';
import { queryClient } from '@/services/cache/query-client';
import { storedSession } from '@/services/storage/stored-session';
import { useSessionStore } from '@/stores/session';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { createFamily, type Family } from './family';

export { createFamily, SPEC_RATES } from './family';

afterEach(() => queryClient.clear());

/** Makes this a fresh phone that talks to the fake, and is signed in as `user` if one is given. */
export async function preparePhone(backend: FakeBackend, user?: FakeUser): Promise<void> {
  http.defaults.adapter = backend.adapter;
  await Promise.all([AsyncStorage.clear(), deletePhoneDatabase()]);
  servers.setState(servers.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  if (user) await storedSession.write({ tokens: backend.accounts.issue(user.id), householdId: user.householdId });
}

export const ledgerIsReady = () =>
  waitFor(() => expect(useLedgerLifecycle.getState().ledger?.status.getState().complete).toBe(true), {
    timeout: 30_000,
  });

function Gate({ children }: { children: ReactNode }) {
  return useSession().householdId ? <LedgerGate>{children}</LedgerGate> : null;
}

function Providers({ children }: { children: ReactNode }) {
  return (
    <DataProvider>
      <Gate>{children}</Gate>
    </DataProvider>
  );
}

/** Draws `ui` over the app's real store, queue and sync, once the family's ledger has been pulled from the fake. */
export async function renderSignedIn(ui: ReactElement, family: Family = createFamily(), user = family.me) {
  await preparePhone(family.backend, user);
  const view = render(ui, { wrapper: Providers });
  await ledgerIsReady();
  return { ...view, family };
}

/** The same for a hook. */
export async function renderLedgerHook<Result, Props>(hook: (props: Props) => Result, family: Family = createFamily()) {
  await preparePhone(family.backend, family.me);
  const view = renderHook(hook, { wrapper: Providers });
  await ledgerIsReady();
  return { ...view, family };
}
