import { hostOf, normalizeEmail, type SignInRequest } from '@family-ledger/core';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button, Card, FormTextField, Text } from '@/components';
import { Heading, Remark, RequestErrorText } from '@/features/account';
import { errorCode, useSendSignInLink, useSession } from '@/hooks';
import { useInvitation, useServer, useSignInOptions } from '@/hooks/server';
import { useFormat } from '@/i18n';
import { AppleButton } from './AppleButton';
import { OpenAppButton } from './OpenAppButton';
import { PasteSheet } from './PasteSheet';

export interface CodeWanted {
  email: string;
  asked: boolean;
}

function Note({ text }: { text: string }) {
  return (
    <Card tint="accent" role="status">
      <Text size="support">{text}</Text>
    </Card>
  );
}

export function EmailStep({
  form,
  onNext,
}: {
  form: UseFormReturn<SignInRequest>;
  onNext: (next: CodeWanted) => void;
}) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { notice } = useSession();
  const server = useServer();
  const options = useSignInOptions();
  const invitation = useInvitation();
  const send = useSendSignInLink();
  const [pasting, setPasting] = useState(false);

  const ask = form.handleSubmit((typed) => {
    const email = normalizeEmail(typed.email);
    if (send.isPending) return;
    if (!options.data) void options.refetch();
    send.mutate({ email, language }, { onSuccess: () => onNext({ email, asked: true }) });
  });
  const typeCode = form.handleSubmit((typed) => onNext({ email: normalizeEmail(typed.email), asked: false }));

  const inBrowser = Platform.OS === 'web';
  const { code, household } = invitation;
  const needsInvitation = options.data?.sign_up === 'invite' && !household;
  return (
    <>
      {household ? (
        <Heading icon="people" title={t('signIn.invited.title', { household })} body={t('signIn.invited.body')} />
      ) : (
        <Heading icon="wallet" title={t('common.appName')} body={t('signIn.tagline')} />
      )}
      {notice === 'deleted' && <Note text={t('errors.account_deleted')} />}
      {notice === 'expired' && <Note text={t('signIn.expired')} />}
      {errorCode(invitation.error) === 'invite_not_found' && <Note text={t('signIn.invited.stale')} />}
      {!inBrowser && options.isError && <Note text={t('signIn.server.missing', { host: hostOf(server) })} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        testID="sign-in-email"
        onSubmitEditing={() => void ask()}
      />
      <RequestErrorText error={send.error} />
      <Button label={t('signIn.send')} busy={send.isPending} testID="sign-in-send" onPress={() => void ask()} />
      {options.data?.apple && <AppleButton />}
      <Remark>{t(needsInvitation ? 'signIn.needsInvitation' : 'signIn.noPassword')}</Remark>
      <View className="flex-row flex-wrap justify-center">
        <Button
          small
          variant="quiet"
          label={t('signIn.haveCode')}
          testID="sign-in-have-code"
          onPress={() => void typeCode()}
        />
        {inBrowser && code && household ? (
          <OpenAppButton small variant="quiet" link={{ kind: 'invitation', code, server }} />
        ) : (
          <Button
            small
            variant="quiet"
            label={t(inBrowser ? 'signIn.paste.browser.title' : 'signIn.paste.app.title')}
            testID="sign-in-paste"
            onPress={() => setPasting(true)}
          />
        )}
      </View>
      {!inBrowser && options.isSuccess && <Remark>{t('signIn.server.current', { host: hostOf(server) })}</Remark>}
      {pasting && <PasteSheet onClose={() => setPasting(false)} />}
    </>
  );
}
