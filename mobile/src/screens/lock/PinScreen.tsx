import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Screen, toast } from '@/components';
import { useAttempt } from '@/features/account';
import type { RootRoutes } from '@/navigation/routes';
import { setPin, turnLockOff, useLock } from '@/stores/lock';
import { NewPin } from './NewPin';
import { PinCheck } from './PinCheck';

/** Turns the lock on with a new PIN. Once it is on, changing the PIN or turning it off takes the current one. */
export function PinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const turnOff = useRoute<RouteProp<RootRoutes, 'Pin'>>().params?.turnOff;
  const [wasOn] = useState(() => useLock.getState().settings !== null);
  const [checked, setChecked] = useState(!wasOn);
  // The pad is hidden while the app is locked, or it would also take what is typed into the lock screen.
  const locked = useLock((lock) => lock.locked);

  async function finish(change: Promise<void>, message: string) {
    if (!(await attempt(change))) return;
    toast(message);
    navigation.goBack();
  }

  const passed = () => (turnOff ? void finish(turnLockOff(), t('lock.turnedOff')) : setChecked(true));
  const title = t(wasOn && !turnOff ? 'settings.lock.changePin' : 'settings.lock.title');
  return (
    <Screen header={<Header back title={title} />} testID="pin">
      <View className="grow justify-center gap-5 px-2">
        {locked ? null : checked ? (
          <NewPin onChosen={(pin) => finish(setPin(pin), t(wasOn ? 'lock.pinChanged' : 'lock.turnedOn'))} />
        ) : (
          <PinCheck title={t('lock.currentPin')} onPass={passed} />
        )}
      </View>
    </Screen>
  );
}
