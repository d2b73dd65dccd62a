import { View } from 'react-native';

import { Text } from '@/components';

interface MessageTextProps {
  /** Why it made no entry. */
  reason: string;
  text: string;
  /** It waits for a member, so more of it is shown. */
  open?: boolean;
}

export function MessageText({ reason, text, open }: MessageTextProps) {
  return (
    <View className="gap-1 px-3.5 py-3" testID="message-text">
      <Text bold size="support" tone={open ? 'nearText' : 'ink'}>
        {reason}
      </Text>
      <Text selectable size="support" tone="muted" numberOfLines={open ? 12 : 2}>
        {open ? text : text.replaceAll('\n', ' ')}
      </Text>
    </View>
  );
}
