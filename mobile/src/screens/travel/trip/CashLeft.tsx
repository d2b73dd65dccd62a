import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Money, Text, Touchable } from '@/components';
import { useTravelNavigation } from '../navigation';
import type { TripParts } from '../trip-data';

/** What is left in each currency. It opens the wallet. */
export function CashLeft({ trip, summary }: Omit<TripParts, 'header'>) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  return (
    <Touchable
      testID="trip-cash"
      onPress={() => navigation.navigate('Wallet', { tripId: trip.id })}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon name="cash-outline" size={18} tone="accentText" />
      <Text size="support" tone="muted">
        {t('wallet.left')}
      </Text>
      <View className="flex-1 flex-row flex-wrap justify-end gap-x-3">
        {[...summary.wallets.values()].map(({ currency, left }) => (
          <Money
            key={currency}
            amount={left}
            currency={currency}
            tone={left < 0n ? 'danger' : 'ink'}
            testID={currency === trip.local_currency ? 'trip-cash-left' : `trip-cash-left-${currency}`}
          />
        ))}
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}
