import type { ImportPreview } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money, RowGroup, SectionTitle, Text } from '@/components';
import { useFormat } from '@/i18n';

/** Garbled text, or a day taken for a month, shows here before anything is added. */
export function FirstEntries({ entries }: { entries: ImportPreview['first_entries'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('imports.preview.firstEntries')} />
      <RowGroup>
        {entries.map(({ title, occurred_on, kind, amount, currency }, at) => (
          <View key={at} className="min-h-[58px] flex-row items-center gap-3 px-4 py-2">
            <View className="flex-1">
              <Text numberOfLines={1}>{title || t(`common.${kind}`)}</Text>
              <Text size="caption" tone="muted">
                {[format.fullDate(occurred_on), t(`common.${kind}`)].join(' · ')}
              </Text>
            </View>
            <Money amount={amount} currency={currency} tone={kind === 'income' || kind === 'refund' ? 'good' : 'ink'} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}
