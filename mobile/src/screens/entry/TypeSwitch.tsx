import { ENTRY_TYPES, type EntryType } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Segmented } from '@/components';

interface TypeSwitchProps {
  value: EntryType;
  onChange: (type: EntryType) => void;
}

export const TypeSwitch = memo(function TypeSwitch({ value, onChange }: TypeSwitchProps) {
  const { t } = useTranslation();
  return (
    <Segmented
      label={t('common.type')}
      options={ENTRY_TYPES.map((type) => ({ value: type, label: t(`common.${type}`), testID: `entry-type-${type}` }))}
      value={value}
      onChange={(type) => type !== value && onChange(type)}
      className="flex-1"
    />
  );
});
