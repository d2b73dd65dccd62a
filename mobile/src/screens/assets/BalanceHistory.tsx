import { type AssetAccount, type AssetSnapshot, balanceChange } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Money, RowGroup, SectionTitle, Text, Touchable } from '@/components';
import { changeTone } from '@/features/assets';
import { UnsentMark } from '@/features/sync';
import { useFormat } from '@/i18n';

const PAGE = 12;

interface BalanceHistoryProps {
  account: AssetAccount;
  /** Newest first. */
  history: readonly AssetSnapshot[];
  onPress: (snapshot: AssetSnapshot) => void;
}

/** Each recorded balance, with how far it moved from the one before. */
export function BalanceHistory({ account: { currency }, history, onPress }: BalanceHistoryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [count, setCount] = useState(PAGE);
  if (history.length === 0) return <EmptyState icon="time" message={t('assets.noHistory')} />;
  return (
    <>
      <SectionTitle title={t('assets.history')} />
      <RowGroup>
        {history.slice(0, count).map((snapshot, index) => {
          const before = history[index + 1];
          const change = before ? balanceChange(before, snapshot, currency) : 0n;
          return (
            <Touchable
              key={snapshot.id}
              testID="balance-row"
              onPress={() => onPress(snapshot)}
              className="min-h-[54px] flex-row items-center gap-3 px-4 py-2"
            >
              <View className="flex-1">
                <Text>{format.date(snapshot.as_of)}</Text>
                {snapshot.closed_from !== null && (
                  <Text size="caption" tone="muted">
                    {t('assets.closedFrom', { amount: format.money(snapshot.closed_from, currency) })}
                  </Text>
                )}
                <UnsentMark rowId={snapshot.id} />
              </View>
              <View className="items-end">
                <Money share={0.55} amount={snapshot.balance} currency={currency} />
                {change !== 0n && (
                  <Money
                    signed
                    bold={false}
                    size="caption"
                    share={0.55}
                    tone={changeTone(change)}
                    amount={change}
                    currency={currency}
                  />
                )}
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
      {history.length > count && (
        <Button small variant="quiet" label={t('common.more')} onPress={() => setCount(count + PAGE * 2)} />
      )}
    </>
  );
}
