import type { Member } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, confirm, IconButton, RowGroup, SettingsRow, Text, toast } from '@/components';
import { useAttempt } from '@/features/account';
import { useConfirmMember, useHandOver, useMe, useMemberAddresses, useMembers, useRemoveMember } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';

/** `name` tells the member from any other. */
function OwnerControls({ member, name }: { member: Member; name: string }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const removal = useRemoveMember();
  const confirmation = useConfirmMember();
  const mayHandOver = useServerSupports('handing_over') && !member.awaiting_confirmation;
  const handing = useHandOver();

  async function handOver() {
    const agreed = await confirm({
      title: t('sharing.member.handOverTitle', { name }),
      message: t('sharing.member.handOverBody'),
      confirmLabel: t('sharing.member.handOverConfirm'),
      irreversible: true,
    });
    if (agreed && (await attempt(handing.mutateAsync(member.id)))) toast(t('sharing.member.handedOver', { name }));
  }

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
      {mayHandOver && (
        <IconButton
          icon="key-outline"
          tone="muted"
          label={t('sharing.member.handOver', { name })}
          disabled={handing.isPending}
          testID="member-hand-over"
          onPress={() => void handOver()}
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

const folded = ({ display_name }: Member) => display_name?.normalize('NFKC').toLowerCase();

export function Members() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const members = useMembers();
  const owning = me.role === 'owner';
  const addressOf = useMemberAddresses();
  const joined = (member: Member) => t('sharing.member.joined', { when: format.dateTime(member.joined_at) });
  const hasNamesake = (member: Member) =>
    members.some((other) => other.id !== member.id && folded(other) === folded(member));
  function distinctName(member: Member) {
    const name = format.memberName(member);
    return hasNamesake(member)
      ? t('sharing.member.named', { name, detail: addressOf(member.id) ?? joined(member) })
      : name;
  }
  const standing = (member: Member) =>
    [
      member.id === me.id && t('settings.members.you'),
      member.role === 'owner' && t('settings.members.owner'),
      member.awaiting_confirmation && t('settings.members.awaiting'),
    ]
      .filter(Boolean)
      .join(' · ');
  const detail = (member: Member) =>
    [standing(member), member.id !== me.id && addressOf(member.id), hasNamesake(member) && joined(member)]
      .filter(Boolean)
      .join('\n');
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
            detail={detail(member)}
            trailing={owning && member.id !== me.id && <OwnerControls member={member} name={distinctName(member)} />}
            testID="settings-member"
          />
        ))}
      </RowGroup>
    </>
  );
}
