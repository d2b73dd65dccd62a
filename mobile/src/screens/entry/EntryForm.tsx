import { type EntryKind, isRefund, type Transaction } from '@family-ledger/core';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, IconButton, Screen, useDiscardGuard } from '@/components';
import { type DraftStart, EntryComposer, PaidBy, RefundToggle, useEntryDraft } from '@/features/entry-form';
import { useMatchOffer } from '@/features/statement';
import type { Written } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { rememberCard } from '@/stores/preferences';
import { EntryFacts } from './EntryFacts';
import { TypeSwitch } from './TypeSwitch';
import { useDeletePurchase } from './use-delete-purchase';
import type { OpenPurchase } from './use-open-purchase';
import { useRefundNotice } from './use-refund-notice';

const PILLS = ['date', 'card', 'months', 'trip', 'segment', 'note'] as const;
const NOTICES = { changed: 'entry.changedMeanwhile', deleted: 'entry.deletedMeanwhile' } as const;

interface EntryFormProps {
  start?: DraftStart;
  open?: OpenPurchase;
  /** What else Save writes, and the words that say so. */
  alongside?: { rows: () => Written[]; notice: string };
  shortcut?: ReactNode;
  /** Offers "Save and add another", which calls this in place of leaving. */
  onAnother?: (saved: Transaction) => void;
  /** Shown until something is keyed in. */
  greeting?: string;
}

/** Writes a new entry from `start`, or edits the `open` purchase. */
export function EntryForm({ start = {}, open, alongside, shortcut, onAnother, greeting }: EntryFormProps) {
  const { t } = useTranslation();
  const draft = useEntryDraft(start, open?.purchase);
  const leave = useDiscardGuard(draft.edited);
  const deletePurchase = useDeletePurchase();
  // The member's own save or delete is no news while the form slides away.
  const [deleted, setDeleted] = useState(false);
  const meanwhile = draft.saved || deleted ? null : open?.meanwhile;

  const { choose, entry, choices } = draft;
  const onTrip = entry.trip_id !== null;
  const mayToggle = useServerSupports('transaction.refund') && entry.type === 'income' && !onTrip;
  const notices = [
    !draft.edited && greeting,
    meanwhile && t(NOTICES[meanwhile]),
    !draft.saved && alongside?.notice,
    choices.type === 'income' && onTrip && t('entry.refund.onTrip'),
    useRefundNotice(entry),
  ];
  const changeType = useCallback((type: EntryKind) => choose({ type }), [choose]);

  const addsAnother = useRef(false);
  const finish = () => (addsAnother.current ? onAnother?.(entry) : leave());

  async function save() {
    const untouched = open && !draft.edited && open.meanwhile !== 'deleted' && !open.purchase.entry.to_review;
    if (!untouched && !(await draft.save(alongside?.rows()))) return;
    if (!open && entry.type === 'expense') rememberCard(entry.card_id);
    finish();
  }

  const match = useMatchOffer(draft, { onAdd: save, onMatched: finish });
  const submit = (another: boolean) => () => {
    addsAnother.current = another;
    return match.save();
  };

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
          left={
            <TypeSwitch value={entry.type} refunding={isRefund(entry) || (onTrip && !open)} onChange={changeType} />
          }
          right={open ? deleteButton || <View className="w-4" /> : <PaidBy draft={draft} />}
        />
      }
    >
      {open && <EntryFacts draft={draft} purchase={open.purchase} gone={open.meanwhile === 'deleted'} />}
      <EntryComposer
        draft={draft}
        pills={PILLS}
        onSave={submit(false)}
        onSaveAndAdd={onAnother && submit(true)}
        shortcut={shortcut}
        notice={notices.filter(Boolean).join('\n')}
        leadingPill={mayToggle && <RefundToggle draft={draft} otherwise="income" />}
      />
      {match.sheet}
    </Screen>
  );
}
