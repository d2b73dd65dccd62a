import { addMonths, type Month } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../i18n';
import { Text } from '../base/Text';
import { IconButton } from './Button';

export function MonthSwitcher({ month, onChange }: { month: Month; onChange: (month: Month) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="-ml-3 shrink flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('kit.previousMonth')}
        testID="month-previous"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text
        bold
        size="title"
        role="heading"
        aria-live="polite"
        testID="month-title"
        className="-mx-1 shrink text-center"
      >
        {format.month(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('kit.nextMonth')}
        testID="month-next"
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
