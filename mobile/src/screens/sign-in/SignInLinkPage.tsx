import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components';
import { Heading, ObstacleHeading, Remark, RequestErrorText } from '@/features/account';
import { errorCode, useSession, useVerifySignIn } from '@/hooks';
import { useServer, useStorageObstacle } from '@/hooks/server';
import { useFormat } from '@/i18n';
import { OpenAppButton } from './OpenAppButton';
import { Page } from './Page';

/**
 * A link works once, and mail scanners open links before people do, so a browser spends it only on a tap, and only if it
 * can keep the ledger. The app spends it at once, unless that would replace whoever is signed in.
 */
export function SignInLinkPage({ token, onFinish }: { token: string; onFinish: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const verify = useVerifySignIn();
  const obstacle = useStorageObstacle();
  const link = { kind: 'sign-in', token, server: useServer() } as const;
  const inBrowser = Platform.OS === 'web';
  const replacing = useSession().status === 'signedIn' && !verify.isPending && !verify.isSuccess;
  const spend = () => verify.mutate({ token }, { onSuccess: onFinish });

  const arrive = useEffectEvent(() => void (!inBrowser && !replacing && spend()));
  useEffect(() => arrive(), []);

  if (obstacle === undefined) return null;
  if (obstacle) {
    return (
      <Page testID="sign-in-link">
        <ObstacleHeading obstacle={obstacle} />
        <OpenAppButton link={link} />
        <Remark>{t('signIn.link.unspent')}</Remark>
      </Page>
    );
  }

  const refusal = errorCode(verify.error);
  if (refusal === 'link_expired' || refusal === 'invitation_needed') {
    return (
      <Page testID="sign-in-link">
        <Heading icon="time-outline" title={t('signIn.link.failed')} body={format.error(refusal)} />
        <Button label={t(replacing ? 'common.close' : 'signIn.link.newLink')} onPress={onFinish} />
      </Page>
    );
  }

  const proceed = inBrowser ? t('signIn.link.continue') : t('signIn.link.continueHere');
  return (
    <Page testID="sign-in-link">
      <Heading icon="wallet" title={t('signIn.link.title')} />
      <Button
        label={verify.isPending ? t('signIn.link.working') : proceed}
        busy={verify.isPending}
        testID="sign-in-continue"
        onPress={spend}
      />
      <RequestErrorText error={verify.error} />
      {replacing && <Remark>{t('signIn.link.replacing')}</Remark>}
      {inBrowser && <OpenAppButton variant="quiet" link={link} />}
      {(replacing || verify.isError) && <Button variant="quiet" label={t('common.cancel')} onPress={onFinish} />}
      {inBrowser && <Remark>{t('signIn.link.homeScreen')}</Remark>}
    </Page>
  );
}
