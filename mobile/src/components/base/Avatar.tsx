import type { Member } from '@family-ledger/core';
import { View } from 'react-native';
import { useMembersById } from '@/hooks';

import { useFormat } from '@/i18n';
import { TONE_COLORS } from '@/theme';
import { Icon } from './Icon';
import { initialsOf } from './initials';
import { Text } from './Text';

const knownInitials = new WeakMap<object, Map<string, string>>();

/** Worked out once for a household, since every row of a list has an avatar. */
function useInitial(member: Member | undefined): string | undefined {
  const members = useMembersById();
  const initials = knownInitials.get(members) ?? initialsOf(members.values());
  knownInitials.set(members, initials);
  return member && initials.get(member.id);
}

export function Avatar({ member, size = 28 }: { member: Member | undefined; size?: number }) {
  const format = useFormat();
  const initial = useInitial(member);
  const fontSize = [...(initial ?? '')].length > 1 ? Math.round(size * 0.44) : Math.max(10, Math.round(size * 0.46));
  return (
    <View
      role="img"
      aria-label={format.memberName(member)}
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: TONE_COLORS[member?.color ?? 'gray'] }}
    >
      {initial ? (
        <Text bold tone="white" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={fontSize} tone="white" />
      )}
    </View>
  );
}
