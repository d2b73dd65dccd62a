import { isRefund, type Purchase, timeOf, type Transaction } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text } from '@/components';
import { useMembersById } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { wallTimeAt } from '@/services/clock/wall-clock';
import { PurchaseLink, RefundControl } from './refund-controls';

function MadeBy({ entry }: { entry: Transaction }) {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useMembersById().get(entry.member_id);
  const name = format.memberName(member);
  const time = timeOf(entry, wallTimeAt);
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Avatar member={member} size={18} />
      <Text size="caption" tone="muted" numberOfLines={2} testID="entry-made-by" className="shrink">
        {time
          ? t('entry.madeBy', { name, time: format.dateAndTime(entry.occurred_on, time) })
          : t('entry.addedBy', { name, time: format.dateTime(entry.created_at) })}
      </Text>
    </View>
  );
}

/** Above a saved entry's form: who spent it and when, and its refunds or the purchase that it refunds. */
export function EntryFacts({ purchase, gone }: { purchase: Purchase; gone: boolean }) {
  const { entry } = purchase;
  const refundable = useServerSupports('transaction.refund') && entry.type === 'expense' && !gone;
  return (
    <View className="-mt-1 min-h-11 flex-row items-center justify-between gap-2 px-4">
      <MadeBy entry={entry} />
      {refundable && <RefundControl purchase={purchase} />}
      {isRefund(entry) && entry.refund_of !== null && <PurchaseLink id={entry.refund_of} />}
    </View>
  );
}
