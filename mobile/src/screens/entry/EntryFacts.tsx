import { isRefund, type Purchase, timeOf, type Transaction, withSpender } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text } from '@/components';
import { type EntryDraft, PaidBy } from '@/features/entry-form';
import { useMembersById } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { wallTimeAt } from '@/services/clock/wall-clock';
import { PurchaseLink, RefundControl } from './refund-controls';

function MadeBy({ entry }: { entry: Transaction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  const member = members.get(entry.member_id);
  const name = format.memberName(member);
  const time = timeOf(entry, wallTimeAt);
  const spentAt = time && format.dateAndTime(entry.occurred_on, time);
  const typedBy = entry.typed_by && t('settling.typedBy', { name: format.memberName(members.get(entry.typed_by)) });
  const lines = typedBy
    ? [t('entry.madeBy', { name, time: spentAt || format.date(entry.occurred_on) }), typedBy]
    : [
        spentAt
          ? t('entry.madeBy', { name, time: spentAt })
          : t('entry.addedBy', { name, time: format.dateTime(entry.created_at) }),
      ];
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Avatar member={member} size={18} />
      <Text size="caption" tone="muted" numberOfLines={2} testID="entry-made-by" className="shrink">
        {lines.join('\n')}
      </Text>
    </View>
  );
}

/** Above a saved entry's form: who spent it and when, and its refunds or the purchase that it refunds. */
export function EntryFacts({ draft, purchase, gone }: { draft: EntryDraft; purchase: Purchase; gone: boolean }) {
  const { entry } = purchase;
  const refundable = useServerSupports('transaction.refund') && entry.type === 'expense' && !gone;
  return (
    <View className="-mt-1 min-h-11 flex-row items-center justify-between gap-2 px-4">
      <PaidBy draft={draft}>
        <MadeBy entry={withSpender(entry, draft.entry.member_id)} />
      </PaidBy>
      {refundable && <RefundControl purchase={purchase} />}
      {isRefund(entry) && entry.refund_of !== null && <PurchaseLink id={entry.refund_of} />}
    </View>
  );
}
