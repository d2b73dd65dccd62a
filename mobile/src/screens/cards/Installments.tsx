import { joinShares, type Transaction } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc, Divider, Money, RowGroup, SectionTitle, SettingsRow, Sheet, Text } from '../../components';
import { usePurchaseEntries, useRowsById } from '../../hooks';
import { useFormat } from '../../i18n';

function Schedule({ current, title, onClose }: { current: Transaction; title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const newestFirst = usePurchaseEntries(current.installment_id);
  const [first, ...rest] = [...(newestFirst ?? [])].reverse();
  if (!first) return null;
  const whole = joinShares([first, ...rest]);
  const total = (
    <>
      <Divider />
      <View className="flex-row items-center justify-between pt-1">
        <Text bold>{t('cards.total')}</Text>
        <Money amount={whole.amount} currency={whole.currency} testID="schedule-total" />
      </View>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={total}>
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

  const categoryOf = (share: Transaction) => categories.get(share.category_id ?? '');
  const nameOf = (share: Transaction) => share.note || format.categoryName(categoryOf(share));
  const open = shares.find((share) => share.id === openId);
  return (
    <>
      <SectionTitle title={t('cards.installments')} />
      <RowGroup>
        {shares.map((share) => (
          <SettingsRow
            key={share.id}
            leading={<CategoryDisc category={categoryOf(share)} />}
            label={nameOf(share)}
            detail={t('cards.shareOf', { number: share.share_number ?? 1, months: share.share_count ?? 1 })}
            value={<Money amount={share.amount} currency={share.currency} share={0.34} />}
            testID="installment-row"
            onPress={() => setOpenId(share.id)}
          />
        ))}
      </RowGroup>
      {open && <Schedule current={open} title={nameOf(open)} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
