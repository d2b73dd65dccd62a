import type { Member } from '@family-ledger/core';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { TONE_COLORS } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Avatar({ member, size = 28 }: { member: Member | undefined; size?: number }) {
  const format = useFormat();
  const [initial] = [...(member?.display_name?.normalize('NFC') ?? '')];
  const fontSize = Math.max(10, Math.round(size * 0.46));
  return (
    <View
      role="img"
      aria-label={format.memberName(member)}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: TONE_COLORS[member?.color ?? 'gray'] }}
    >
      {initial ? (
        <Text bold tone="white" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={fontSize} tone="white" />
      )}
    </View>
  );
}
