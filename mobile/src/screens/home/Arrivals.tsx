import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, IconButton, Text } from '@/components';
import { useArrivals } from '@/hooks/arrivals';
import { useFormat } from '@/i18n';

/** Whoever has the invite code can join, so everyone is told, and the news stays until it is closed. */
export function Arrivals() {
  const { t } = useTranslation();
  const format = useFormat();
  const { arrivals, dismiss } = useArrivals();
  if (arrivals.length === 0) return null;
  return (
    <Card tint="accent" role="status" testID="home-arrivals" className="flex-row items-center gap-2 py-1.5 pr-1.5">
      <View className="flex-1 gap-2 py-1.5">
        {arrivals.map((member) => (
          <View key={member.id} className="flex-row items-center gap-2.5">
            <Avatar member={member} size={28} />
            <Text size="support" className="flex-1">
              {t('sharing.member.arrived', { name: format.memberName(member) })}
            </Text>
          </View>
        ))}
      </View>
      <IconButton icon="close" tone="muted" label={t('common.close')} testID="home-arrivals-close" onPress={dismiss} />
    </Card>
  );
}
