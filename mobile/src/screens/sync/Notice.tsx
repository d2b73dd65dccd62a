import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Screen, Text, type IconName } from '@/components';
import { useAccountExits } from '@/features/account';
import { useSignOut } from '@/hooks';
import { holdsUnrestoredRows } from '@/stores/ledger-lifecycle';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
  signOut?: boolean;
  testID: string;
}

/** Stands in for the whole app while the ledger cannot be shown. */
export function Notice({ icon, title, message, children, signOut = true, testID }: NoticeProps) {
  const { t } = useTranslation();
  const signingOut = useSignOut();
  const exits = useAccountExits();
  const leave = () =>
    holdsUnrestoredRows() ? void exits.signOut(t('settings.signOut.onlyCopies')) : signingOut.mutate();
  const footer = signOut && <Button variant="quiet" label={t('sync.signOut')} onPress={leave} />;
  return (
    <Screen testID={testID} footer={footer}>
      <View className="grow items-center justify-center gap-3 px-4 py-8">
        <IconTile name={icon} size={64} />
        <Text bold size="figure" role="heading" className="mt-2 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
        <View className="mt-4 min-h-[52px] w-full max-w-[280px] gap-3">{children}</View>
      </View>
    </Screen>
  );
}
