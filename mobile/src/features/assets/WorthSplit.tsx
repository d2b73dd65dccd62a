import { assetsAndDebts, type NetWorth } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useHomeCurrency } from '@/hooks';

interface WorthSplitProps {
  worth: NetWorth;
  onDebts: () => void;
  /** Starts the test handles of the two figures. */
  name: string;
}

/** What the household owns beside what it owes. With no debts, net worth says it all. */
export function WorthSplit({ worth, onDebts, name }: WorthSplitProps) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const { assets, debts } = assetsAndDebts(worth.holdings);
  if (debts === 0n) return null;
  return (
    <View className="flex-row items-center gap-3 pb-2">
      <View accessible className="flex-1">
        <Text size="caption" tone="muted">
          {t('assets.totalAssets')}
        </Text>
        <Money share={0.45} amount={assets} currency={home} testID={`${name}-owned`} />
      </View>
      <Touchable onPress={onDebts} className="min-h-11 flex-1 items-end justify-center">
        <Text size="caption" tone="muted">
          {t('assets.groups.loan')}
        </Text>
        <Money share={0.45} amount={debts} currency={home} testID={`${name}-debts`} />
      </Touchable>
    </View>
  );
}
