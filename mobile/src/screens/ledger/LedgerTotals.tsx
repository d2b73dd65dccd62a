import { type EntryFilter, flowOf, isApproximate, type Transaction } from '@family-ledger/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Figure, Text } from '@/components';
import { emsOf } from '@/components/base/fit-figure';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

const LABELS = { expense: 'common.expense', income: 'common.income', net: 'ledger.net' } as const;
/** A column is at least as wide as its label. */
const LEAST_EMS = 4;
/** Figures that are wider than this in all go onto a second line, since they would be too small to read on one. */
const MOST_EMS_IN_A_LINE = 26;
const SHARE_BESIDE_GAPS = 0.9;

interface LedgerTotalsProps {
  entries: readonly Transaction[];
  filter: EntryFilter;
  onPending: () => void;
}

/** What the listed entries add up to, always to the last unit. With a type chosen, that type's total alone. */
export function LedgerTotals({ entries, filter: { type, pending }, onPending }: LedgerTotalsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const flow = useMemo(() => flowOf(entries, home), [entries, home]);
  const approximate = useMemo(() => entries.some(isApproximate), [entries]);
  if (type === 'transfer') return null;

  const figures = (type ? [type] : (['expense', 'income', 'net'] as const)).map((part) => {
    const text = format.money(flow[part].amount, home, { signed: part === 'net' });
    return { part, text, ems: Math.max(LEAST_EMS, emsOf(text)) };
  });
  const lineEms = figures.reduce((sum, { ems }) => sum + ems, 0);
  return (
    <Card className="py-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        {figures.map(({ part, text, ems }) => (
          <View key={part} accessible className="grow gap-0.5">
            <Text size="caption" tone="muted">
              {t(LABELS[part])}
            </Text>
            <Figure
              size={type ? 'figure' : 'row'}
              share={lineEms > MOST_EMS_IN_A_LINE ? 1 : (SHARE_BESIDE_GAPS * ems) / lineEms}
              tone={part === 'income' && flow.income.amount > 0n ? 'good' : 'ink'}
              testID={`ledger-${part}`}
            >
              {text}
            </Figure>
          </View>
        ))}
        {type && (
          <Text size="support" tone="muted">
            {t('ledger.count', { count: entries.length, number: format.number(entries.length) })}
          </Text>
        )}
      </View>
      {approximate && <ApproximateMark className="pt-1" testID="ledger-approximate" />}
      <NeedsRateMark count={flow.net.pending} {...(!pending && { onPress: onPending, className: '-mb-3' })} />
    </Card>
  );
}
