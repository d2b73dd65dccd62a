import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, OptionPicker, Pill } from '@/components';
import { useAllMembers } from '@/hooks';
import { useFormat } from '@/i18n';

const EVERYONE = '';

interface MemberChoiceProps {
  memberId: string | undefined;
  onChange: (memberId: string | undefined) => void;
}

/** The household or one member. Someone who keeps a ledger alone has no choice to make. */
export function MemberChoice({ memberId, onChange }: MemberChoiceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useAllMembers();
  const [open, setOpen] = useState(false);
  if (members.length < 2) return null;
  const chosen = members.find(({ id }) => id === memberId);
  const options = members.map((member) => ({
    value: member.id,
    label: format.memberName(member),
    leading: <Avatar member={member} size={36} />,
    testID: `report-for-${member.id}`,
  }));
  return (
    <>
      <Pill
        label={chosen ? format.memberName(chosen) : t('reports.everyone')}
        icon={chosen ? undefined : 'people-outline'}
        leading={chosen && <Avatar member={chosen} size={20} />}
        trailingIcon="chevron-down"
        selected={chosen !== undefined}
        testID="report-member"
        onPress={() => setOpen(true)}
        className="max-w-[55%]"
      />
      {open && (
        <OptionPicker
          title={t('common.member')}
          options={[{ value: EVERYONE, label: t('reports.everyone'), icon: 'people' }, ...options]}
          value={memberId ?? EVERYONE}
          onPick={(id) => onChange(id || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
