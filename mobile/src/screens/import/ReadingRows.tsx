import type { ReadingChoices } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle } from '@/components';
import { ChoiceRow } from './ChoiceRow';
import { READING_SETTINGS, useReadingOptions } from './reading-options';

interface ReadingRowsProps {
  reading: ReadingChoices;
  onChange: (reading: ReadingChoices) => void;
}

/** What was assumed about the file, for the member to correct. */
export function ReadingRows({ reading, onChange }: ReadingRowsProps) {
  const { t } = useTranslation();
  const options = useReadingOptions();
  const settings = READING_SETTINGS.filter((setting) => reading[setting] !== undefined);
  if (settings.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('imports.reading.title')} />
      <RowGroup>
        {settings.map((setting) => (
          <ChoiceRow
            key={setting}
            label={t(`imports.reading.${setting}`)}
            options={options[setting]}
            value={reading[setting]}
            onPick={(value) => onChange({ [setting]: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}
