import type { Member } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, confirm, IconButton, RowGroup, SettingsRow, Text } from '@/components';
import { useAttempt } from '@/features/account';
import { useConfirmMember, useMe, useMembers, useRemoveMember } from '@/hooks';
import { useFormat } from '@/i18n';

function OwnerControls({ member }: { member: Member }) {
  const { t } = useTranslation();
  const name = useFormat().memberName(member);
  const attempt = useAttempt();
  const removal = useRemoveMember();
  const confirmation = useConfirmMember();

  async function remove() {
    const agreed = await confirm({
      title: t('settings.members.removeTitle', { name }),
      message: t('settings.members.removeBody'),
      confirmLabel: t('settings.members.remove'),
      danger: true,
      irreversible: true,
    });
    if (agreed) await attempt(removal.mutateAsync(member.id));
  }

  return (
    <View className="-mr-2 flex-row items-center">
      {member.awaiting_confirmation && (
        <Button
          small
          label={t('settings.members.confirm')}
          aria-label={t('settings.members.confirmNamed', { name })}
          busy={confirmation.isPending}
          testID="member-confirm"
          onPress={() => void attempt(confirmation.mutateAsync(member.id))}
        />
      )}
      <IconButton
        icon="person-remove-outline"
        tone="muted"
        label={t('settings.members.removeNamed', { name })}
        disabled={removal.isPending}
        testID="member-remove"
        onPress={() => void remove()}
      />
    </View>
  );
}

export function Members() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const members = useMembers();
  const owning = me.role === 'owner';
  const standing = (member: Member) =>
    [
      member.id === me.id && t('settings.members.you'),
      member.role === 'owner' && t('settings.members.owner'),
      member.awaiting_confirmation && t('settings.members.awaiting'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      {owning && members.some((member) => member.awaiting_confirmation) && (
        <Card tint="accent" role="status">
          <Text size="support">{t('settings.members.restored')}</Text>
        </Card>
      )}
      <RowGroup>
        {members.map((member) => (
          <SettingsRow
            key={member.id}
            leading={<Avatar member={member} size={36} />}
            label={format.memberName(member)}
            detail={standing(member)}
            trailing={owning && member.id !== me.id && <OwnerControls member={member} />}
            testID="settings-member"
          />
        ))}
      </RowGroup>
    </>
  );
}
