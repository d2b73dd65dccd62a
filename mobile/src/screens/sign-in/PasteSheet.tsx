import { hostOf, INVITE_LENGTH, normalizeInviteCode, readLink, readServerAddress } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, Sheet, TextField } from '@/components';
import { type OpenedLink, openLink } from '@/stores/opened-link';
import { useIsOwnServer } from './use-is-own-server';

const INVITE_CODE = new RegExp(`^[A-Z0-9]{${INVITE_LENGTH}}$`);

function read(typed: string): OpenedLink | null {
  const code = normalizeInviteCode(typed);
  if (INVITE_CODE.test(code)) return { kind: 'invitation', code, server: null };
  const server = readServerAddress(typed);
  return server && /[.:]/.test(hostOf(server)) ? { kind: 'server', server } : readLink(typed);
}

/** Takes an invitation, an invite code or a sign-in link, and in the phone app a server's address. */
export function PasteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isOwn = useIsOwnServer();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const place = Platform.OS === 'web' ? 'browser' : 'app';

  function submit() {
    const link = read(typed);
    if (!link) return setError(t('signIn.paste.unreadable'));
    const elsewhere = link.server && !isOwn(link.server) ? link.server : null;
    if (elsewhere && place === 'browser') return setError(t('signIn.paste.elsewhere', { host: hostOf(elsewhere) }));
    onClose();
    if (elsewhere) openLink(link);
    else if (link.kind !== 'server') openLink({ ...link, server: null });
  }

  return (
    <Sheet
      title={t(`signIn.paste.${place}.title`)}
      onClose={onClose}
      footer={<Button label={t('signIn.continue')} testID="paste-submit" onPress={submit} />}
    >
      <TextField
        autoFocus
        label={t(`signIn.paste.${place}.label`)}
        value={typed}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        testID="paste-text"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
