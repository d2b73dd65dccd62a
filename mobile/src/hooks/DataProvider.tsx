import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '@/services/cache/query-client';
import { keepOffline } from '@/services/storage/keep-offline';
import { watchConnectivity } from '@/services/sync/connectivity';
import { restoreSession } from '@/stores/session';
import { followSession } from '@/stores/ledger-lifecycle';
import { watchToday } from '@/stores/today';

/** Restores the session, and keeps its ledger open and in sync. */
export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(() => {
    watchConnectivity();
    keepOffline();
    const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
    const stops = [followSession(), watchToday(), () => appState.remove()];
    void restoreSession();
    return () => stops.forEach((stop) => stop());
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
