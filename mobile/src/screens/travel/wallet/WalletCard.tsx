import { averageCost, convert, unitRate, type Wallet } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Pill, Text } from '@/components';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { Facts } from '../Facts';

export type WalletAction = 'count' | 'back' | 'carry';

export function WalletCard({ wallet, onAction }: { wallet: Wallet; onAction?: (action: WalletAction) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { currency, left } = wallet;
  const rate = averageCost(wallet);
  const cost = rate && [
    ...(left > 0n ? [format.money(convert(left, currency, home, rate), home)] : []),
    t('wallet.averageCost', { rate: format.rate(unitRate(rate), currency, home) }),
  ];
  const flows = (['received', 'spent', 'takenOut'] as const).filter((flow) => flow !== 'takenOut' || wallet[flow] > 0n);
  const actions: WalletAction[] = left > 0n ? ['count', 'back', 'carry'] : ['count'];
  return (
    <Card hero tint="travel" testID={`wallet-${currency}`} className="px-3 pb-2 pt-3.5">
      <Text size="support" tone="muted" className="text-center">
        {`${t('wallet.left')} · ${format.currencyName(currency)}`}
      </Text>
      <Money
        size="hero"
        amount={left}
        currency={currency}
        tone={left < 0n ? 'danger' : 'ink'}
        testID="wallet-left"
        className="text-center"
      />
      {currency !== home && (
        <Text size="caption" tone={cost ? 'muted' : 'nearText'} testID="wallet-cost" className="text-center">
          {cost?.join(' · ') ?? t('common.rateNeeded')}
        </Text>
      )}
      {left < 0n && (
        <Text size="caption" tone="danger" testID="wallet-overdrawn" className="text-center">
          {t('wallet.overdrawn')}
        </Text>
      )}
      <Facts
        currency={currency}
        facts={flows.map((flow) => ({ label: t(`wallet.flows.${flow}`), amount: wallet[flow] }))}
        className="mt-2.5"
      />
      <View className="mt-1.5 flex-row flex-wrap justify-center gap-x-1.5">
        {onAction &&
          actions.map((action) => (
            <Pill
              key={action}
              label={t(`wallet.actions.${action}`)}
              testID={`wallet-${action}`}
              onPress={() => onAction(action)}
            />
          ))}
      </View>
    </Card>
  );
}
