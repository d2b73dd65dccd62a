import { ENTRY_TYPES, type EntryKind, type EntryType } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components';

interface TypeSwitchProps {
  value: EntryType;
  /** Money that comes in is a refund: the entry is one already, or is on a trip. */
  refunding: boolean;
  onChange: (kind: EntryKind) => void;
}

export const TypeSwitch = memo(function TypeSwitch({ value, refunding, onChange }: TypeSwitchProps) {
  const { t } = useTranslation();
  const kindFor = (type: EntryType) => (type === 'income' && refunding ? 'refund' : type);
  return (
    <Segmented
      label={t('common.type')}
      options={ENTRY_TYPES.map((type) => ({
        value: type,
        label: t(`common.${kindFor(type)}`),
        testID: `entry-type-${type}`,
      }))}
      value={value}
      onChange={(type) => type !== value && onChange(kindFor(type))}
      className="flex-1"
    />
  );
});
