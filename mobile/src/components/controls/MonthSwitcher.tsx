import { addMonths, type Month } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Text } from '../base/Text';
import { Stepper } from './Stepper';

export function MonthSwitcher({ month, onChange }: { month: Month; onChange: (month: Month) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stepper
      name="month"
      previousLabel={t('kit.previousMonth')}
      nextLabel={t('kit.nextMonth')}
      onStep={(step) => onChange(addMonths(month, step))}
      className="-ml-3 shrink"
    >
      <Text bold size="title" role="heading" testID="month-title" className="text-center">
        {format.month(month)}
      </Text>
    </Stepper>
  );
}
