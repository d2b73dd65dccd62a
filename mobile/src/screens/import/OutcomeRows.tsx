import type { ImportChoices, ImportPreview } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SettingsRow } from '@/components';
import { useFormat } from '@/i18n';
import { DuplicatesSheet } from './DuplicatesSheet';
import { isUnreadable, LeftOutSheet } from './LeftOutSheet';
import { counting } from './wording';

export interface ChoosingProps {
  preview: ImportPreview;
  choose: (change: (choices: ImportChoices) => ImportChoices) => void;
}

/** What becomes of the file's rows. */
export function OutcomeRows({ preview, choose }: ChoosingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<'duplicates' | 'leftOut' | 'unreadable' | null>(null);
  const { added, matched, billed, duplicates, left_out } = preview;
  const unreadable = left_out.filter(isUnreadable);
  const leftOut = left_out.filter((row) => !isUnreadable(row));
  const close = () => setOpen(null);
  return (
    <>
      <RowGroup>
        <SettingsRow icon="add" label={t('imports.preview.added')} value={format.number(added)} testID="import-added" />
        {duplicates.length > 0 && (
          <SettingsRow
            icon="copy-outline"
            label={t('imports.duplicates.title')}
            detail={billed > 0 ? t('imports.duplicates.billed', counting(billed, format)) : undefined}
            value={format.number(matched)}
            testID="import-duplicates"
            onPress={() => setOpen('duplicates')}
          />
        )}
        {unreadable.length > 0 && (
          <SettingsRow
            danger
            icon="alert-circle-outline"
            label={t('imports.leftOut.unreadable')}
            detail={t('imports.leftOut.seeWhy')}
            value={format.number(unreadable.length)}
            testID="import-unreadable"
            onPress={() => setOpen('unreadable')}
          />
        )}
        {leftOut.length > 0 && (
          <SettingsRow
            icon="remove"
            label={t('imports.leftOut.title')}
            value={format.number(leftOut.length)}
            testID="import-left-out"
            onPress={() => setOpen('leftOut')}
          />
        )}
      </RowGroup>
      {open === 'leftOut' && <LeftOutSheet title={t('imports.leftOut.title')} rows={leftOut} onClose={close} />}
      {open === 'unreadable' && (
        <LeftOutSheet title={t('imports.leftOut.unreadable')} rows={unreadable} onClose={close} />
      )}
      {open === 'duplicates' && (
        <DuplicatesSheet
          duplicates={duplicates}
          onChange={(add_anyway) => choose((choices) => ({ ...choices, add_anyway }))}
          onClose={close}
        />
      )}
    </>
  );
}
