import type { ImportChoices, LikelyDuplicate } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List, SettingsRow, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n';
import { entryText } from './wording';

interface DuplicatesSheetProps {
  duplicates: LikelyDuplicate[];
  onChange: (addAnyway: ImportChoices['add_anyway']) => void;
  onClose: () => void;
}

export function DuplicatesSheet({ duplicates, onChange, onClose }: DuplicatesSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened] = useState(() => new Set(duplicates.filter((one) => one.add_anyway).map(({ index }) => index)));
  const [added, setAdded] = useState(opened);
  const all = added.size === duplicates.length;

  function toggle(index: number) {
    const next = new Set(added);
    if (!next.delete(index)) next.add(index);
    setAdded(next);
  }

  function close() {
    if (added !== opened) onChange([...added]);
    onClose();
  }

  return (
    <Sheet
      tall
      scroll={false}
      title={t('imports.duplicates.title')}
      onClose={close}
      top={
        <Text size="support" tone="muted">
          {t('imports.duplicates.hint')}
        </Text>
      }
    >
      <List
        data={duplicates}
        extraData={added}
        contentContainerStyle={{ paddingHorizontal: 4 }}
        ListHeaderComponent={
          duplicates.length > 1 ? (
            <SettingsRow
              label={t('imports.duplicates.addAll')}
              checked={all}
              onPress={() => setAdded(new Set(all ? [] : duplicates.map(({ index }) => index)))}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <SettingsRow
            label={entryText(item.row, format)}
            detail={t('imports.duplicates.inLedger', { entry: entryText(item.entry, format) })}
            checked={added.has(item.index)}
            testID="import-duplicate"
            onPress={() => toggle(item.index)}
          />
        )}
      />
    </Sheet>
  );
}
