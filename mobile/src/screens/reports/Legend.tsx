import { View } from 'react-native';

import { Text } from '@/components';

/** Says what a chart's colours stand for. A screen reader gets the same from the chart's reading. */
export function Legend({ items }: { items: readonly { label: string; color: string }[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
      {items.map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
          <Text size="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
