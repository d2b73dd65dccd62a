import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Text, Touchable } from '@/components';
import { useMembers } from '@/hooks';
import { useFormat } from '@/i18n';

const MOST_DISCS = 3;

/** The household's members. Past three, the last disc counts the rest. */
export const MemberStack = memo(function MemberStack() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const members = useMembers();
  const drawn = members.length > MOST_DISCS ? members.slice(0, MOST_DISCS - 1) : members;
  const ring = `rounded-full border-2 border-page ${members.length > 2 ? '-ml-2' : ''}`;
  return (
    <Touchable
      aria-label={t('home.members', { names: members.map(format.memberName).join(', ') })}
      testID="home-members"
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      className="-mr-0.5 min-h-11 min-w-11 flex-row items-center justify-end"
    >
      {drawn.map((member) => (
        <View key={member.id} className={ring}>
          <Avatar member={member} />
        </View>
      ))}
      {drawn.length < members.length && (
        <View className={`h-8 w-8 items-center justify-center bg-card ${ring}`}>
          <Text bold size="caption" tone="muted" allowFontScaling={false}>
            {`+${members.length - drawn.length}`}
          </Text>
        </View>
      )}
    </Touchable>
  );
});
