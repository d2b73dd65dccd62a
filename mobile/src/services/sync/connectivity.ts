import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

/** Tells react-query, and through it the sync loop, when the phone gains or loses its network. */
export function watchConnectivity(): void {
  // The reachability probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
}

export const hasNetwork = (): boolean => onlineManager.isOnline();
