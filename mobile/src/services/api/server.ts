import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { serverUrl } from './server-url';

const KEY = 'server.v1';

interface Servers {
  /** The one that the member confirmed. With null the app uses the one that it was built for. */
  chosen: string | null;
  /** The one that this install was first built for, whose data has no prefix, as in the first release. */
  first: string;
}

export const servers = createStore<Servers>(() => ({ chosen: null, first: serverUrl }));

/** The origin that the app talks to. */
export const currentServer = (): string => servers.getState().chosen ?? serverUrl;

/** Tells the current server's data from every other's, in a storage key or a file name. */
export function serverPrefix(): string {
  const server = currentServer();
  if (server === servers.getState().first) return '';
  return `${server.replace(/[^a-z0-9.]/g, (sign) => `_${sign.charCodeAt(0)}_`)}-`;
}

/** Runs before anything of a server's is read. A browser keeps each origin's data apart by itself. */
export async function restoreServer(): Promise<void> {
  if (Platform.OS === 'web') return;
  const stored = await AsyncStorage.getItem(KEY);
  servers.setState(stored ? (JSON.parse(stored) as Servers) : servers.getInitialState());
  // Full storage must not keep the app from starting.
  if (!stored) await AsyncStorage.setItem(KEY, JSON.stringify(servers.getState())).catch(() => undefined);
}

export async function chooseServer(chosen: string): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...servers.getState(), chosen }));
  servers.setState({ chosen });
}
