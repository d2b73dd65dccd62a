import { type Day, type Holding, kindHeld } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Figure, Icon, Money, Text, Touchable } from '@/components';
import { KindTile } from '@/features/assets';
import { UnsentMark } from '@/features/sync';
import { useMembersById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { TargetBar, useTarget } from './TargetBar';
import { useBalanceAge } from './use-balance-age';
import { useHomeValue } from './use-home-value';

/** An account on one day: whose it is, how old its balance is, and what a foreign one is worth at home. */
export function AccountRow({ holding, day }: { holding: Holding; day: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { account, snapshot, value } = holding;
  const owner = useMembersById().get(account.owner_id);
  const age = useBalanceAge(holding, day);
  const converted = useHomeValue(holding);
  const standing = useTarget(account);
  const target = day === useToday() ? standing : null;
  const balance = snapshot?.balance ?? '0';
  const facts = account.archived ? `${t('common.archived')} · ${age.text}` : age.text;
  const spoken = [account.name, format.money(balance, account.currency), converted, format.memberName(owner), facts];
  if (target) spoken.push(t('assets.target.title'), format.percent(target.percent), target.remark);
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      testID="account-row"
      onPress={() => navigation.navigate('Account', { id: account.id })}
      className="min-h-[60px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <KindTile kind={kindHeld(holding)} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text bold numberOfLines={1} className="flex-1">
            {account.name}
          </Text>
          <Money
            amount={balance}
            currency={account.currency}
            tone={!snapshot ? 'muted' : balance.startsWith('-') ? 'danger' : 'ink'}
          />
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-x-2">
          <View className="max-w-full grow flex-row items-center gap-1">
            <Avatar member={owner} size={18} />
            <Text size="caption" tone="muted" numberOfLines={1} className="ml-0.5 min-w-4 max-w-20 shrink-[100]">
              {format.memberName(owner)}
            </Text>
            <Text size="caption" tone={age.stale ? 'nearText' : 'muted'} className="shrink">
              {`· ${facts}`}
            </Text>
            {age.stale && <Icon name="alert-circle-outline" size={13} tone="nearText" />}
          </View>
          {converted && (
            <Figure bold={false} size="caption" share={0.45} tone={value === null ? 'nearText' : 'muted'}>
              {converted}
            </Figure>
          )}
        </View>
        {target && <TargetBar target={target} />}
        <UnsentMark rowId={snapshot?.id ?? account.id} />
      </View>
    </Touchable>
  );
}
