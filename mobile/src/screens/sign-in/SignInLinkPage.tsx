import { openURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Screen, Text } from '@/components';
import { Heading, RequestErrorText } from '@/features/account';
import { errorCode, useSession, useVerifySignInLink } from '@/hooks';
import { useFormat } from '@/i18n';
import { appLinkFor } from './link-token';

/**
 * A link works once, and mail scanners open links before people do, so a browser spends it only on a tap. The app
 * spends it at once, unless that would replace whoever is signed in.
 */
export function SignInLinkPage({ token, onFinish }: { token: string; onFinish: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const verify = useVerifySignInLink();
  const inBrowser = Platform.OS === 'web';
  const replacing = useSession().status === 'signedIn' && !verify.isPending && !verify.isSuccess;
  const spend = () => verify.mutate(token, { onSuccess: onFinish });

  const arrive = useEffectEvent(() => void (!inBrowser && !replacing && spend()));
  useEffect(() => arrive(), []);

  if (errorCode(verify.error) === 'link_expired') {
    return (
      <Screen testID="sign-in-link">
        <View className="grow justify-center gap-3 px-2 pb-16">
          <Heading icon="time-outline" title={t('signIn.link.failed')} body={format.error('link_expired')} />
          <Button label={t(replacing ? 'common.close' : 'signIn.link.newLink')} onPress={onFinish} />
        </View>
      </Screen>
    );
  }

  const proceed = inBrowser ? t('signIn.link.continue') : t('signIn.link.continueHere');
  return (
    <Screen testID="sign-in-link">
      <View className="grow justify-center gap-3 px-2 pb-16">
        <Heading icon="wallet" title={t('signIn.link.title')} body={inBrowser ? t('signIn.link.body') : undefined} />
        {inBrowser && (
          <Button
            icon="phone-portrait-outline"
            label={t('signIn.link.openApp')}
            testID="sign-in-open-app"
            onPress={() => void openURL(appLinkFor(token))}
          />
        )}
        <Button
          variant={inBrowser ? 'secondary' : 'primary'}
          label={verify.isPending ? t('signIn.link.working') : proceed}
          busy={verify.isPending}
          testID="sign-in-continue"
          onPress={spend}
        />
        <RequestErrorText error={verify.error} />
        {replacing && (
          <Text size="support" tone="muted" className="text-center">
            {t('signIn.link.replacing')}
          </Text>
        )}
        {(replacing || verify.isError) && <Button variant="quiet" label={t('common.cancel')} onPress={onFinish} />}
      </View>
    </Screen>
  );
}
