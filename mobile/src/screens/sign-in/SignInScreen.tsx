import { normalizeEmail, SignInRequest } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, FormTextField, Screen, Text, toast, useEntityForm } from '@/components';
import { Heading, LanguageSwitch, RequestErrorText } from '@/features/account';
import { useSendSignInLink, useSession } from '@/hooks';
import { useFormat } from '@/i18n';
import { AppleButton } from './AppleButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { notice } = useSession();
  const { control, handleSubmit } = useEntityForm(SignInRequest);
  const send = useSendSignInLink();
  const [sentTo, setSentTo] = useState<string | null>(null);

  const submit = handleSubmit((form) => {
    const email = normalizeEmail(form.email);
    if (!send.isPending) send.mutate({ email, language }, { onSuccess: () => setSentTo(email) });
  });

  function changeAddress() {
    send.reset();
    setSentTo(null);
  }

  return (
    <Screen header={<LanguageSwitch />} testID="sign-in">
      <View className="grow justify-center gap-3 px-2 pb-12">
        {sentTo ? (
          <>
            <Heading icon="mail-unread-outline" title={t('signIn.sent.title')} body={t('signIn.sent.body')} />
            <Text bold testID="sign-in-sent" className="pb-3 text-center">
              {sentTo}
            </Text>
            <RequestErrorText error={send.error} />
            <Button
              variant="secondary"
              label={t('signIn.sent.again')}
              busy={send.isPending}
              onPress={() =>
                send.mutate({ email: sentTo, language }, { onSuccess: () => toast(t('signIn.sent.resent')) })
              }
            />
            <Button variant="quiet" label={t('signIn.sent.otherAddress')} onPress={changeAddress} />
          </>
        ) : (
          <>
            <Heading icon="wallet" title={t('common.appName')} body={t('signIn.tagline')} />
            {notice === 'expired' && (
              <Card tint="accent" role="status">
                <Text size="support">{t('signIn.expired')}</Text>
              </Card>
            )}
            <FormTextField
              control={control}
              name="email"
              label={t('signIn.email')}
              placeholder={t('signIn.emailExample')}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              testID="sign-in-email"
              onSubmitEditing={() => void submit()}
            />
            <RequestErrorText error={send.error} />
            <Button
              label={t('signIn.send')}
              busy={send.isPending}
              testID="sign-in-send"
              onPress={() => void submit()}
            />
            <AppleButton />
            <Text size="support" tone="muted" className="text-center web:text-balance">
              {t('signIn.noPassword')}
            </Text>
          </>
        )}
      </View>
    </Screen>
  );
}
