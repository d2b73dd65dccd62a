import { type EntryFilter, flowOf, type Minor, type Transaction } from '@family-ledger/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Text, type TextTone } from '../../components';
import { NeedsRateMark } from '../../components/sync';
import { useHomeCurrency } from '../../hooks';
import { useFormat } from '../../i18n';

interface StatProps {
  label: string;
  amount: Minor;
  alone?: boolean;
  signed?: boolean;
  tone?: TextTone;
  testID: string;
}

function Stat({ label, alone, ...money }: StatProps) {
  return (
    <View accessible className="min-w-[30%] gap-0.5">
      <Text size="caption" tone="muted">
        {label}
      </Text>
      <Money {...money} currency={useHomeCurrency()} size={alone ? 'figure' : 'row'} share={alone ? 0.75 : 0.48} />
    </View>
  );
}

interface LedgerTotalsProps {
  entries: readonly Transaction[];
  filter: EntryFilter;
  onPending: () => void;
}

/** What the listed entries add up to. With one type chosen that is one figure, the same as the one that opened the list. */
export function LedgerTotals({ entries, filter: { type, pending }, onPending }: LedgerTotalsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const flow = useMemo(() => flowOf(entries, home), [entries, home]);
  if (type === 'transfer') return null;
  return (
    <Card className="py-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {type ? (
          <>
            <Stat alone label={t(`common.${type}`)} amount={flow[type].amount} testID={`ledger-${type}`} />
            <Text size="support" tone="muted" className="grow text-right">
              {t('ledger.count', { count: entries.length, number: format.number(entries.length) })}
            </Text>
          </>
        ) : (
          <>
            <Stat label={t('common.expense')} amount={flow.expense.amount} testID="ledger-expense" />
            <Stat
              label={t('common.income')}
              amount={flow.income.amount}
              tone={flow.income.amount > 0n ? 'good' : 'ink'}
              testID="ledger-income"
            />
            <Stat signed label={t('ledger.net')} amount={flow.net.amount} testID="ledger-net" />
          </>
        )}
      </View>
      <NeedsRateMark count={flow.net.pending} {...(!pending && { onPress: onPending, className: '-mb-3' })} />
    </Card>
  );
}
