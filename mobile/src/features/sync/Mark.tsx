import { View } from 'react-native';

import { Icon, type IconName } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/controls/Touchable';

interface MarkProps {
  icon: IconName;
  label: string;
  tone: 'muted' | 'nearText' | 'danger';
  onPress?: () => void;
  className?: string;
  testID: string;
}

/** An icon and a few words. One that can be pressed has a chevron and a full-size target. */
export function Mark({ icon, label, tone, onPress, className = '', testID }: MarkProps) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      testID={testID}
      onPress={onPress}
      className={`shrink flex-row items-center gap-1 ${onPress ? 'min-h-11' : ''} ${className}`}
    >
      <Icon name={icon} size={13} tone={tone} />
      <Text size="caption" tone={tone} className="shrink">
        {label}
      </Text>
      {onPress && <Icon name="chevron-forward" size={12} tone={tone} />}
    </Frame>
  );
}
