import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { Button, ErrorText, IconButton, IconTile, Screen } from '@/components';
import { Heading, RequestErrorText } from '@/features/account';
import { useSignOut } from '@/hooks';
import { useHasBiometrics } from '@/hooks/biometrics';
import { passesBiometrics } from '@/services/device/biometrics';
import { eraseLock, unlock, useLock } from '@/stores/lock';
import { holdsUnrestoredRows, useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { PinCheck } from './PinCheck';

/** Android's Back leaves the app, rather than moving about in the screens under the lock. */
function useBackLeavesApp(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Prompts once by itself, when the app is in front. Gives the function that prompts again, or null without biometrics. */
function useBiometricPrompt(): (() => void) | null {
  const { t } = useTranslation();
  const allowed = useLock((lock) => lock.settings?.biometrics ?? false);
  const usable = useHasBiometrics() && allowed;
  const inFront = useLock((lock) => !lock.covered);
  const prompted = useRef(false);

  const prompt = () => void passesBiometrics(t('lock.useBiometrics'), t('lock.usePin')).then((ok) => ok && unlock());
  const promptOnce = useEffectEvent(() => {
    if (!prompted.current) prompt();
    prompted.current = true;
  });
  useEffect(() => {
    if (usable && inFront) promptOnce();
  }, [usable, inFront]);
  return usable ? prompt : null;
}

/** The lock stands outside the ledger's screens, and can show before the ledger has opened. */
function useServerUnreachable(): boolean {
  const status = useLedgerLifecycle(({ ledger }) => ledger?.status);
  const trouble = useSyncExternalStore(
    (changed) => status?.subscribe(changed) ?? (() => undefined),
    () => status?.getState().trouble,
  );
  return trouble === 'offline' || trouble === 'unavailable';
}

function ForgottenPin({ userId, onCancel }: { userId: string; onCancel: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const onlyCopies = useLedgerLifecycle(holdsUnrestoredRows);
  const unreachable = useServerUnreachable();
  // The lock goes only after the session has: a failure in between must leave the app shut.
  const start = () => signOut.mutateAsync().then(() => eraseLock(userId));
  return (
    <View className="grow justify-center gap-3 px-2 pb-16">
      <Heading icon="key-outline" title={t('lock.forgot.action')} body={t('lock.forgot.body')} />
      {onlyCopies && <ErrorText>{t('settings.signOut.onlyCopies')}</ErrorText>}
      {unreachable && <ErrorText>{t('lock.forgot.unreachable')}</ErrorText>}
      <RequestErrorText error={signOut.error} />
      <Button
        label={t('settings.signOut.action')}
        testID="lock-sign-out"
        onPress={() => start().catch(() => undefined)}
      />
      <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

export function LockScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const prompt = useBiometricPrompt();
  const [forgotten, setForgotten] = useState(false);
  useBackLeavesApp();

  const corner = prompt && (
    <IconButton icon="finger-print" tone="accentText" label={t('lock.useBiometrics')} onPress={prompt} />
  );
  return (
    <Screen testID="lock">
      {forgotten ? (
        <ForgottenPin userId={userId} onCancel={() => setForgotten(false)} />
      ) : (
        <View className="grow items-center justify-center gap-4 pt-4">
          <IconTile name="lock-closed" size={60} />
          <PinCheck title={t('lock.enterPin')} corner={corner} onPass={unlock} />
          <Button
            small
            variant="quiet"
            label={t('lock.forgot.action')}
            testID="lock-forgot"
            onPress={() => setForgotten(true)}
          />
        </View>
      )}
    </Screen>
  );
}
