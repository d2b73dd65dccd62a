import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable } from '@/components';

interface SectionProps {
  title: string;
  /** Opens the screen that this is a digest of. */
  onPress: () => void;
  /** The rows bring their own side padding. */
  flush?: boolean;
  children: ReactNode;
  testID: string;
}

export function Section({ title, onPress, flush, children, testID }: SectionProps) {
  return (
    <Card testID={testID} className="px-0 pb-2 pt-0.5">
      <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-2 pl-4 pr-3">
        <Text bold role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      <View className={flush ? '' : 'px-4'}>{children}</View>
    </Card>
  );
}
