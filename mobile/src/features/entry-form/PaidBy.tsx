import { friendParts, isSpending, sumOf, type Transaction, typistOf } from '@family-ledger/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe, useMembers, useMembersById } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useSettlingUp } from '@/hooks/settling';
import { useFormat } from '@/i18n';
import { Avatar } from '@/components/base/Avatar';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { RowGroup } from '@/components/layout/Card';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { OptionPicker } from '@/components/pickers/OptionPicker';
import { FriendsSheet } from './FriendsSheet';
import type { EntryDraft } from './use-entry-draft';

const titleKey = ({ type }: Transaction) => (type === 'income' ? 'settling.receivedBy' : 'settling.paidBy');

function useOwedText(entry: Transaction): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (!entry.owed) return undefined;
  const parts = friendParts(entry.owed, entry);
  const amount = format.money(
    sumOf(parts, (part) => part.amount),
    entry.currency,
  );
  const [first] = parts;
  if (first && parts.length === 1) return t('settling.friends.part', { name: first.name, amount });
  return t('settling.friends.parts', { people: parts.length, amount });
}

/** What has been set behind the avatar, in a few words for the form. */
export function usePaidByNotice({ entry, previous }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const settlingUp = useSettlingUp();
  const name = format.memberName(useMembersById().get(entry.member_id));
  const forAnother = !previous && entry.member_id !== me.id;
  return [
    forAnother && t('entry.chosen', { field: t(titleKey(entry)), value: name }),
    settlingUp && entry.personal && isSpending(entry) && t('settling.own', { name }),
    useOwedText(entry),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PaidBySheetProps {
  draft: EntryDraft;
  onFriends: () => void;
  onClose: () => void;
}

function PaidBySheet({ draft: { entry, choose, previous }, onFriends, onClose }: PaidBySheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const byId = useMembersById();
  const owedText = useOwedText(entry);
  const mayBeOwn = useSettlingUp() && isSpending(entry);
  const mayBeOwed = entry.type === 'expense';
  // A member who has left stays a choice on an entry that is theirs.
  const ids = new Set([...useMembers().map(({ id }) => id), (previous?.entry ?? entry).member_id]);
  const options = [...ids].map((id) => ({
    value: id,
    label: format.memberName(byId.get(id)),
    detail: previous && id === typistOf(entry) ? t('settling.typedThis') : undefined,
    leading: <Avatar member={byId.get(id)} size={36} />,
    testID: 'paid-by-member',
  }));
  const footer = (mayBeOwn || mayBeOwed) && (
    <RowGroup>
      {mayBeOwn && (
        <SettingsRow
          icon="person-outline"
          label={t('settling.own', { name: format.memberName(byId.get(entry.member_id)) })}
          detail={t('settling.ownAbout')}
          checked={entry.personal}
          testID="paid-by-own"
          onPress={() => choose({ personal: !entry.personal })}
        />
      )}
      {mayBeOwed && (
        <SettingsRow
          icon="hand-left-outline"
          label={t('settling.friends.paidFor')}
          detail={owedText}
          testID="paid-by-friends"
          onPress={onFriends}
        />
      )}
    </RowGroup>
  );
  return (
    <OptionPicker
      title={t(titleKey(entry))}
      options={options}
      value={entry.member_id}
      footer={footer}
      onPick={(memberId) => choose({ memberId })}
      onClose={onClose}
    />
  );
}

/** The spender's avatar, or `children` in its place. It opens who paid, and for whom. */
export function PaidBy({ draft, children }: { draft: EntryDraft; children?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'member' | 'friends' | null>(null);
  const member = useMembersById().get(draft.entry.member_id);
  if (!useServerSupports('transaction.typed_by')) return children;
  const close = () => setSheet(null);
  return (
    <>
      <Touchable
        aria-label={
          children
            ? undefined
            : t('entry.chosen', { field: t(titleKey(draft.entry)), value: format.memberName(member) })
        }
        testID="entry-paid-by"
        onPress={() => setSheet('member')}
        className={`min-h-11 min-w-11 flex-row items-center justify-center gap-0.5 ${children ? 'shrink' : ''}`}
      >
        {children ?? <Avatar member={member} />}
        <Icon name="chevron-down" size={12} tone="muted" />
      </Touchable>
      {sheet === 'member' && <PaidBySheet draft={draft} onFriends={() => setSheet('friends')} onClose={close} />}
      {sheet === 'friends' && <FriendsSheet draft={draft} onClose={close} />}
    </>
  );
}
