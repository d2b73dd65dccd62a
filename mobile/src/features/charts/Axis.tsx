import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { labelledSlots, slotCentre } from './geometry';

interface AxisProps {
  count: number;
  atMost: number;
  labelOf: (index: number) => string;
}

/** Labels under a chart, thinned until they fit. */
export function Axis({ count, atMost, labelOf }: AxisProps) {
  return (
    <View aria-hidden className="mt-1.5 h-4">
      {labelledSlots(count, atMost).map((index) => (
        <Text
          key={index}
          size="tiny"
          tone="muted"
          maxFontSizeMultiplier={1.15}
          className="absolute -ml-7 w-14 text-center"
          style={{ left: `${slotCentre(index, count)}%` }}
        >
          {labelOf(index)}
        </Text>
      ))}
    </View>
  );
}
