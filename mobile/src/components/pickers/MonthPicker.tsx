import { addMonths, type Month } from '@family-ledger/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Text } from '../base/Text';
import { Stepper } from '../controls/Stepper';
import { GridPicker } from './GridPicker';
import type { PickerProps } from './OptionPicker';

interface MonthPickerProps extends PickerProps<Month> {
  title: string;
  /** Its year is shown first when there is no value. */
  near: Month;
  footer?: ReactNode;
}

export function MonthPicker({ near, ...picker }: MonthPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [january, setJanuary] = useState(`${(picker.value ?? near).slice(0, 4)}-01`);
  const cells = Array.from({ length: 12 }, (_, index) => addMonths(january, index)).map((month) => ({
    value: month,
    label: format.shortMonth(month),
    testID: `month-${month}`,
  }));
  const years = (
    <Stepper
      name="year"
      previousLabel={t('kit.previousYear')}
      nextLabel={t('kit.nextYear')}
      onStep={(step) => setJanuary(addMonths(january, step * 12))}
    >
      <Text bold>{t('kit.year', { year: january.slice(0, 4) })}</Text>
    </Stepper>
  );
  return <GridPicker {...picker} top={years} cells={cells} columns={4} />;
}
