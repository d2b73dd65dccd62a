import { type KeptMessage, savingRows, type Transaction } from '@family-ledger/core';
import {
  asRefundOf,
  daysAround,
  entryMaker,
  isPayment,
  type PaymentFacts,
  withMessage,
} from '@family-ledger/core/messages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Divider, Text, useCommit } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useNow, useRemove, type Written } from '@/hooks';
import { useReadPurchases } from '@/hooks/revisions';
import { MessageText } from './MessageText';
import { useMessageLedger } from './use-message-ledger';

const BUTTON = { small: true, className: 'flex-1 px-2' } as const;

function DismissButton({ kept }: { kept: KeptMessage }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const remove = useRemove();
  return (
    <Button
      {...BUTTON}
      variant="secondary"
      label={t('messages.review.dismiss')}
      testID="kept-dismiss"
      onPress={() => commit(() => remove([{ entity: 'kept_message', row: kept }]), t('messages.review.dismissed'))}
    />
  );
}

function Unreadable({ kept }: { kept: KeptMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <MessageText open reason={t('messages.unreadable')} text={kept.text} />
      <View className="flex-row gap-2 px-3.5 pb-3">
        <DismissButton kept={kept} />
        <Button
          {...BUTTON}
          label={t('messages.review.finish')}
          testID="kept-finish"
          onPress={() => navigation.navigate('Entry', { messageId: kept.id })}
        />
      </View>
    </>
  );
}

/** A message that looked like an entry. If that has been deleted since, it can still be added. */
function Offer({ kept, facts }: { kept: KeptMessage; facts: PaymentFacts }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const now = useNow();
  const readPurchases = useReadPurchases();
  const day = facts.day ?? kept.received_on;
  const ledger = useMessageLedger(daysAround([{ day, kind: facts.cancelled ? 'cancellation' : 'purchase' }], day), []);
  if (!ledger) return null;

  const { entries, today, trips, rates } = ledger;
  const made = entryMaker({ ...ledger, memberId: kept.member_id })(kept.id, facts, kept.received_on);
  const reported = made.refund ? asRefundOf(made, entries, today, trips) : made;
  const existing = entries.find(({ id }) => id === kept.entry_id);

  async function settle(sameAs?: Transaction) {
    const [purchase] = await readPurchases(sameAs ? [sameAs] : []);
    const entry = purchase ? withMessage(purchase.entry, reported, rates) : reported;
    const settled: Written = { entity: 'kept_message', row: { ...kept, deleted_at: now() } };
    await commit([...savingRows(entry, now(), purchase), settled]);
  }

  return (
    <>
      <EntryRow dated entry={reported} onPress={null} />
      {existing && (
        <>
          <Divider className="mx-3.5" />
          <Text size="caption" tone="nearText" className="px-3.5 pt-2.5">
            {t('messages.matched')}
          </Text>
          <EntryRow dated whole entry={existing} />
        </>
      )}
      <View className="flex-row gap-2 px-3.5 pb-3">
        {!existing && <DismissButton kept={kept} />}
        <Button
          {...BUTTON}
          variant={existing ? 'secondary' : 'primary'}
          label={t(existing ? 'messages.separate' : 'common.add')}
          testID="message-separate"
          onPress={() => settle()}
        />
        {existing && (
          <Button {...BUTTON} label={t('messages.same')} testID="message-same" onPress={() => settle(existing)} />
        )}
      </View>
    </>
  );
}

export function KeptCard({ kept }: { kept: KeptMessage }) {
  const { facts, entry_id } = kept;
  return (
    <Card className="overflow-hidden p-0" testID="kept-message">
      {entry_id && isPayment(facts) ? <Offer kept={kept} facts={facts} /> : <Unreadable kept={kept} />}
    </Card>
  );
}
