import { View } from 'react-native';

import { IconTile, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void; testID?: string };
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-10">
      <IconTile name={icon} size={60} />
      <Text tone="muted" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="px-6" />}
    </View>
  );
}
