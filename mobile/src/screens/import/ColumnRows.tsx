import { COLUMN_ROLES, type ColumnRole, type ImportPreview, type ReadingChoices } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { type Option, RowGroup, SectionTitle } from '@/components';
import { ChoiceRow } from './ChoiceRow';

interface ColumnRowsProps {
  preview: ImportPreview;
  onChange: (reading: ReadingChoices) => void;
}

/** Which column holds what, in a table of no known source. */
export function ColumnRows({ preview, onChange }: ColumnRowsProps) {
  const { t } = useTranslation();
  const { columns = {} } = preview.reading;
  const options: Option<number | null>[] = [
    ...preview.table.map(({ heading, example }, at) => ({
      value: at,
      label: heading || t('imports.columns.numbered', { number: at + 1 }),
      detail: example,
      testID: `import-column-${at}`,
    })),
    { value: null, label: t('common.none') },
  ];

  function assign(role: ColumnRole, column: number | null) {
    const others = Object.entries(columns).filter(([other, at]) => other !== role && at !== column);
    onChange({ columns: Object.fromEntries(column === null ? others : [...others, [role, column]]) });
  }

  return (
    <>
      <SectionTitle title={t('imports.columns.title')} />
      <RowGroup>
        {COLUMN_ROLES.map((role) => (
          <ChoiceRow
            key={role}
            label={t(`imports.columns.roles.${role}`)}
            options={options}
            value={columns[role] ?? null}
            testID={`import-role-${role}`}
            onPick={(column) => assign(role, column)}
          />
        ))}
      </RowGroup>
    </>
  );
}
