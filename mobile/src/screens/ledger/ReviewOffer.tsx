import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Text } from '@/components';
import { useEntriesToReview, useKeptMessages } from '@/hooks';

/** Takes no room while nothing waits. */
export function ReviewOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const purchases = useEntriesToReview()?.filter(({ share_number }) => (share_number ?? 1) === 1) ?? [];
  const count = purchases.length + useKeptMessages().length;
  if (count === 0) return null;
  return (
    <Card
      tint="accent"
      testID="ledger-review"
      className="min-h-11 flex-row items-center gap-2.5 py-2.5"
      onPress={() => navigation.navigate('Review')}
    >
      <Icon name="chatbox-ellipses-outline" size={18} tone="accentText" />
      <Text bold size="support" className="flex-1">
        {t('messages.review.waiting', { count })}
      </Text>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
