import { joinShares, type Transaction } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, Money, RowGroup, SectionTitle, Sheet, Text } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { usePurchaseEntries, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';

function Schedule({ current, title, onClose }: { current: Transaction; title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const newestFirst = usePurchaseEntries(current.installment_id);
  const [first, ...rest] = [...(newestFirst ?? [])].reverse();
  if (!first) return null;
  const whole = joinShares([first, ...rest]);
  const edit = () => {
    onClose();
    navigation.navigate('Entry', { id: current.id });
  };
  const footer = (
    <>
      <Divider />
      <View className="flex-row items-center justify-between pt-1">
        <Text bold>{t('cards.total')}</Text>
        <Money amount={whole.amount} currency={whole.currency} testID="schedule-total" />
      </View>
      <Button variant="secondary" label={t('cards.editPurchase')} testID="schedule-edit" onPress={edit} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View className="-mx-2">
        {[first, ...rest].map((share) => (
          <View
            key={share.id}
            testID="schedule-share"
            className={`min-h-12 flex-row items-center gap-3 rounded-input px-2 py-1 ${share.id === current.id ? 'bg-accent-wash' : ''}`}
          >
            <View className="flex-1">
              <Text bold={share.id === current.id}>{t('cards.share', { number: share.share_number ?? 1 })}</Text>
              <Text size="caption" tone="muted">
                {format.fullDate(share.occurred_on)}
              </Text>
            </View>
            <Money amount={share.amount} currency={share.currency} bold={share.id === current.id} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

/** The purchases that have a share in this cycle. Each opens its whole schedule. */
export function Installments({ shares }: { shares: Transaction[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useRowsById('category');
  const [openId, setOpenId] = useState<string>();
  if (shares.length === 0) return null;

  const nameOf = (share: Transaction) => share.note || format.categoryName(categories.get(share.category_id ?? ''));
  const open = shares.find((share) => share.id === openId);
  return (
    <>
      <SectionTitle title={t('cards.installments')} />
      <RowGroup>
        {shares.map((share) => (
          <EntryRow
            key={share.id}
            entry={share}
            detail={format.monthDay(share.occurred_on)}
            testID="installment-row"
            onPress={() => setOpenId(share.id)}
          />
        ))}
      </RowGroup>
      {open && <Schedule current={open} title={nameOf(open)} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
