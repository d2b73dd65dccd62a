import { type AccessLink, appLink } from '@family-ledger/core';
import { openURL } from 'expo-linking';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

/** Hands a link from the browser to the phone app, for those who have it. */
export function OpenAppButton({
  link,
  ...look
}: { link: AccessLink } & Pick<ComponentProps<typeof Button>, 'variant' | 'small'>) {
  const { t } = useTranslation();
  return (
    <Button
      {...look}
      icon="phone-portrait-outline"
      label={t('signIn.link.openApp')}
      testID="sign-in-open-app"
      onPress={() => void openURL(appLink(link))}
    />
  );
}
