import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '../base/Text';

/** The heads of a calendar's seven columns, from the device's first weekday. */
export function WeekdayNames() {
  const { firstWeekday, shortWeekdays } = useFormat().calendar;
  return (
    <View aria-hidden className="flex-row py-1">
      {shortWeekdays.map((_, column) => (
        <Text key={column} size="caption" tone="muted" className="flex-1 text-center">
          {shortWeekdays[(column + firstWeekday) % 7]}
        </Text>
      ))}
    </View>
  );
}
