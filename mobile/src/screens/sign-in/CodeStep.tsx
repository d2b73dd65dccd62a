import { hostOf, readLink, readSignInCode, type SignInOptions } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Text, TextField, toast } from '@/components';
import { Heading, Remark, RequestErrorText } from '@/features/account';
import { errorCode, useSendSignInLink, useVerifySignIn } from '@/hooks';
import { useInvitation, useServer, useSignInOptions } from '@/hooks/server';
import { useFormat } from '@/i18n';
import { openLink } from '@/stores/opened-link';
import { useIsOwnServer } from './use-is-own-server';

interface CodeStepProps {
  email: string;
  /** False for someone who came with a code, and asked for none. */
  asked: boolean;
  onBack: () => void;
}

/** Where the code comes from. Whether a stranger's address was mailed, the server does not tell. */
function sourceOf(options: SignInOptions | undefined, asked: boolean, invited: boolean) {
  if (!asked || !options) return 'given';
  if (options.delivery !== 'mail') return 'host';
  return options.sign_up === 'invite' && !invited ? 'mailIfMember' : 'mail';
}

function CodeField({ email }: { email: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const verify = useVerifySignIn();
  const isOwn = useIsOwnServer();
  const [typed, setTyped] = useState('');
  const [foreignHost, setForeignHost] = useState<string | null>(null);

  function submit(text: string) {
    setTyped(text);
    if (verify.isPending) return;
    verify.reset();
    setForeignHost(null);
    const code = readSignInCode(text);
    const link = readLink(text);
    if (code) verify.mutate({ email, code });
    if (link?.kind !== 'sign-in') return;
    if (!link.server || isOwn(link.server)) verify.mutate({ token: link.token });
    else if (Platform.OS === 'web') setForeignHost(hostOf(link.server));
    else openLink(link);
  }

  const failure = verify.error ? format.error(errorCode(verify.error)) : undefined;
  return (
    <TextField
      label={t('signIn.code.label')}
      hint={verify.isPending ? t('signIn.link.working') : t('signIn.code.hint')}
      error={foreignHost ? t('signIn.paste.elsewhere', { host: foreignHost }) : failure}
      value={typed}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoCapitalize="none"
      autoCorrect={false}
      testID="sign-in-code"
      style={{ fontSize: 21, letterSpacing: 4, textAlign: 'center' }}
      onChangeText={submit}
      onSubmitEditing={() => submit(typed)}
    />
  );
}

export function CodeStep({ email, asked, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const send = useSendSignInLink();
  const options = useSignInOptions().data;
  const host = hostOf(useServer());
  const source = sourceOf(options, asked, useInvitation().household !== undefined);
  const mailed = source === 'mail' || source === 'mailIfMember';
  const command = `family-ledger sign-in ${email}`;
  // A server that prints links prints none for a newcomer without an invitation.
  const printed = options?.delivery === 'terminal' && options.sign_up === 'open';
  return (
    <>
      <Heading
        icon={mailed ? 'mail-unread-outline' : 'keypad-outline'}
        title={t(`signIn.code.${source}.title`)}
        body={t(`signIn.code.${source}.body`, { host })}
      />
      <Text bold testID="sign-in-sent" className="text-center">
        {email}
      </Text>
      <CodeField email={email} />
      <RequestErrorText error={send.error} />
      {mailed && (
        <Button
          variant="secondary"
          label={t('signIn.code.again')}
          testID="sign-in-again"
          busy={send.isPending}
          onPress={() => send.mutate({ email, language }, { onSuccess: () => toast(t('signIn.code.resent')) })}
        />
      )}
      <Button variant="quiet" label={t('signIn.code.otherAddress')} onPress={onBack} />
      {source === 'host' && (
        <Remark>{printed ? t('signIn.code.printed') : t('signIn.code.command', { command })}</Remark>
      )}
    </>
  );
}
