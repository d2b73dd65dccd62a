import { useEffect, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';

import { Concealed, IconTile } from '@/components';
import { useSession } from '@/hooks';
import { hideFromAppSwitcher } from '@/services/device/app-switcher';
import { followLock, loadLock, noteAppState, unloadLock, useLock } from '@/stores/lock';
import { LockScreen } from './LockScreen';

/**
 * Nothing is drawn behind the lock at launch. When it shuts later the screens stay mounted, so that a half-typed entry
 * is still there afterwards, but out of the layout, where no eye, screen reader or keyboard reaches them.
 */
function Guarded({ userId, children }: { userId: string | null; children: ReactNode }) {
  const locked = useLock((lock) => lock.locked);
  const covered = useLock((lock) => lock.covered);
  const [opened, setOpened] = useState(false);
  if (!locked && !opened) setOpened(true);
  return (
    <View className="flex-1">
      <Concealed value={locked || covered}>
        <View className="flex-1" style={locked && { display: 'none' }}>
          {(opened || !locked) && children}
        </View>
      </Concealed>
      {locked && userId && <LockScreen userId={userId} />}
      {covered && !locked && (
        <View testID="lock-cover" className="absolute inset-0 items-center justify-center bg-page">
          <IconTile name="wallet" size={72} />
        </View>
      )}
    </View>
  );
}

/** Shows its children only once it knows that the signed-in user's lock is off or has been opened. */
export function LockGate({ children }: { children: ReactNode }) {
  const { status, userId } = useSession();
  const known = useLock((lock) => lock.userId === userId);
  const on = useLock((lock) => lock.settings !== null);

  useEffect(() => (on ? hideFromAppSwitcher() : undefined), [on]);

  useEffect(() => {
    if (!userId) return;
    void loadLock(userId);
    const subscription = AppState.addEventListener('change', noteAppState);
    const stopFollowing = followLock(userId);
    return () => {
      stopFollowing();
      subscription.remove();
      unloadLock();
    };
  }, [userId]);

  return status === 'loading' || !known ? null : <Guarded userId={userId}>{children}</Guarded>;
}
