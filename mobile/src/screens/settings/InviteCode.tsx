import { webLink } from '@family-ledger/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, confirm, IconButton, Text, toast } from '@/components';
import { CodeBox, useAttempt } from '@/features/account';
import { useHousehold, useMe, useRegenerateInviteCode } from '@/hooks';
import { usePublicUrl } from '@/hooks/server';
import { shareText } from '@/services/device/share';
import { InviteSheet } from './sharing';

function Regenerate() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const regeneration = useRegenerateInviteCode();
  async function regenerate() {
    const agreed = await confirm({
      title: t('settings.invite.regenerateTitle'),
      message: t('settings.invite.regenerateBody'),
      confirmLabel: t('settings.invite.regenerateConfirm'),
    });
    if (agreed) await attempt(regeneration.mutateAsync());
  }
  return (
    <IconButton
      icon="refresh"
      tone="muted"
      label={t('settings.invite.regenerate')}
      disabled={regeneration.isPending}
      testID="invite-regenerate"
      onPress={() => void regenerate()}
    />
  );
}

export function InviteCode() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { name: household, invite_code: code } = useHousehold();
  const owning = useMe().role === 'owner';
  const link = webLink({ kind: 'invitation', code, server: usePublicUrl() });
  const [showingQr, setShowingQr] = useState(false);

  const copy = () => setStringAsync(code).then(() => toast(t('settings.invite.copied')));
  async function share() {
    const how = await shareText(t('settings.invite.message', { household, link }));
    if (how === 'copied') toast(t('settings.invite.messageCopied'));
  }

  const look = { small: true, variant: 'secondary', className: 'flex-1' } as const;
  return (
    <Card className="gap-3">
      <View className="flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <Text bold>{t('settings.invite.title')}</Text>
          <Text size="caption" tone="muted">
            {t('settings.invite.hint')}
          </Text>
        </View>
        <View className="-mr-2 -mt-2 flex-row">
          <IconButton
            icon="qr-code-outline"
            tone="accentText"
            label={t('sharing.invite.showQr')}
            testID="invite-qr"
            onPress={() => setShowingQr(true)}
          />
          {owning && <Regenerate />}
        </View>
      </View>
      <CodeBox code={code} testID="invite-code" />
      <View className="flex-row gap-2.5">
        <Button
          {...look}
          icon="copy-outline"
          label={t('settings.invite.copy')}
          testID="invite-copy"
          onPress={() => void attempt(copy())}
        />
        <Button
          {...look}
          icon="share-outline"
          label={t('settings.invite.share')}
          testID="invite-share"
          onPress={() => void attempt(share())}
        />
      </View>
      {showingQr && <InviteSheet link={link} onClose={() => setShowingQr(false)} />}
    </Card>
  );
}
