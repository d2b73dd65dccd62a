import type { EntryType, Transaction } from '@family-ledger/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Header, IconButton, Screen, Text, useDiscardGuard } from '@/components';
import { type DraftStart, EntryComposer, useEntryDraft } from '@/features/entry-form';
import { useMatchOffer } from '@/features/statement';
import { useMembersById } from '@/hooks';
import { useFormat } from '@/i18n';
import { rememberCard } from '@/stores/preferences';
import { TypeSwitch } from './TypeSwitch';
import { useDeletePurchase } from './use-delete-purchase';
import type { OpenPurchase } from './use-open-purchase';

const PILLS = ['date', 'card', 'months', 'trip', 'segment', 'note'] as const;
const NOTICES = { changed: 'entry.changedMeanwhile', deleted: 'entry.deletedMeanwhile' } as const;

function MadeBy({ entry }: { entry: Transaction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useMembersById().get(entry.member_id);
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-4">
      <Avatar member={member} size={18} />
      <Text size="caption" tone="muted" numberOfLines={1} testID="entry-made-by" className="shrink">
        {t('entry.madeBy', { name: format.memberName(member), time: format.dateTime(entry.created_at) })}
      </Text>
    </View>
  );
}

/** Writes a new entry from `start`, or edits the `open` purchase. */
export function EntryForm({ start = {}, open }: { start?: DraftStart; open?: OpenPurchase }) {
  const { t } = useTranslation();
  const draft = useEntryDraft(start, open?.purchase);
  const leave = useDiscardGuard(draft.edited);
  const deletePurchase = useDeletePurchase();
  // The member's own save or delete is no news while the form slides away.
  const [deleted, setDeleted] = useState(false);
  const meanwhile = draft.saved || deleted ? null : open?.meanwhile;

  const { choose } = draft;
  const saved = open?.purchase.entry;
  const changeType = useCallback((type: EntryType) => choose({ type }), [choose]);

  async function save() {
    const untouched = open && !draft.edited && open.meanwhile !== 'deleted';
    if (!untouched && !(await draft.save())) return;
    if (!open && draft.entry.type === 'expense') rememberCard(draft.entry.card_id);
    leave();
  }

  const match = useMatchOffer(draft, { onAdd: save, onMatched: leave });

  async function remove({ purchase }: OpenPurchase) {
    if (deleted || !(await deletePurchase(purchase))) return;
    setDeleted(true);
    leave();
  }

  const deleteButton = open && meanwhile !== 'deleted' && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('common.delete')}
      testID="entry-delete"
      className="-mr-2"
      onPress={() => remove(open)}
    />
  );
  return (
    <Screen
      scroll={false}
      testID="entry-form"
      header={
        <Header
          back
          left={<TypeSwitch value={draft.entry.type} onChange={changeType} />}
          right={deleteButton || <View className="w-4" />}
        />
      }
    >
      {saved && <MadeBy entry={saved} />}
      <EntryComposer
        draft={draft}
        pills={PILLS}
        onSave={match.save}
        notice={meanwhile ? t(NOTICES[meanwhile]) : undefined}
      />
      {match.sheet}
    </Screen>
  );
}
