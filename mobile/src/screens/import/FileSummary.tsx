import { CURRENCIES, type ImportPreview, toMinor } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Money, Text } from '@/components';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { counting, sourceName } from './wording';

const TOTALS = [
  { total: 'expenses', label: 'common.expense' },
  { total: 'refunds', label: 'common.refund' },
  { total: 'income', label: 'common.income' },
  { total: 'transfers', label: 'common.transfer' },
] as const;

/** The file's own count and totals, to hold beside the app that it came from. */
export function FileSummary({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { source, name, entries, from, to, totals } = preview;
  return (
    <Card hero className="gap-3">
      <View className="gap-0.5">
        <Text size="support" tone="muted" numberOfLines={1}>
          {[sourceName(source, t), name].filter(Boolean).join(' · ')}
        </Text>
        <Text bold size="headline" testID="import-count">
          {t('imports.preview.entries', counting(entries, format))}
        </Text>
        {from && to ? (
          <Text size="support" tone="muted">
            {format.dateRange(from, to)}
          </Text>
        ) : null}
      </View>
      {[...new Set([home, ...CURRENCIES])].flatMap((currency) => {
        const sums = totals[currency];
        if (!sums) return [];
        return (
          <View key={currency} className="gap-2">
            <Divider className="mb-1" />
            {TOTALS.filter(({ total }) => toMinor(sums[total], currency) > 0n).map(({ total, label }) => (
              <View key={total} className="flex-row items-center justify-between gap-3">
                <Text tone="muted">{t(label)}</Text>
                <Money amount={sums[total]} currency={currency} share={0.6} testID={`import-${total}`} />
              </View>
            ))}
          </View>
        );
      })}
    </Card>
  );
}
