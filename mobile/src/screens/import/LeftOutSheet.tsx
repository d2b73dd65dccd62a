import { groupBy, type LeftOutReason, type LeftOutRow, UNREADABLE_REASONS } from '@family-ledger/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { List, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n';

type Item = LeftOutRow | { reason: LeftOutReason; count: number };

export const isUnreadable = ({ reason }: LeftOutRow): boolean => UNREADABLE_REASONS.some((one) => one === reason);

/** Titles and totals surprise no one, so they come last. */
const isRoutine = (reason: LeftOutReason) => Number(reason === 'heading' || reason === 'total');

export function LeftOutSheet({ title, rows, onClose }: { title: string; rows: LeftOutRow[]; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useMemo(
    () =>
      [...groupBy(rows, (row) => row.reason)]
        .sort(([a], [b]) => isRoutine(a) - isRoutine(b))
        .flatMap(([reason, group]): Item[] => [{ reason, count: group.length }, ...group]),
    [rows],
  );
  const severalSheets = rows.some(({ sheet }) => sheet !== rows[0]?.sheet);

  function renderItem({ item }: { item: Item }) {
    if ('count' in item) {
      return (
        <Text bold size="support" role="heading" aria-level={3} className="pb-1 pt-4">
          {[t(`imports.reasons.${item.reason}`), format.number(item.count)].join(' · ')}
        </Text>
      );
    }
    return (
      <View testID="left-out-row" className="flex-row gap-3 py-1">
        {item.row !== null && (
          <Text size="support" tone="muted" tabular className="min-w-12">
            {t('imports.leftOut.row', { number: item.row })}
          </Text>
        )}
        <Text size="support" tone="muted" numberOfLines={2} className="flex-1">
          {[severalSheets || item.row === null ? item.sheet : '', item.text].filter(Boolean).join(' · ')}
        </Text>
      </View>
    );
  }

  return (
    <Sheet tall scroll={false} title={title} onClose={onClose}>
      <List
        data={items}
        getItemType={(item) => ('count' in item ? 'reason' : 'row')}
        contentContainerStyle={{ paddingHorizontal: 20 }}
        renderItem={renderItem}
      />
    </Sheet>
  );
}
