import { type AssetAccount, type Holding, kindHeld, type Minor, monthOf, unitRate } from '@family-ledger/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Divider, Figure, Text } from '@/components';
import { Sparkline } from '@/features/charts';
import { UnsentMark } from '@/features/sync';
import { firstRecorded, useHomeCurrency, useMembersById, useNetWorth, useRates, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { useBalanceAge } from './use-balance-age';
import { useHomeValue } from './use-home-value';

function Standing({ holding, values }: { holding: Holding; values: Minor[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const today = useToday();
  const { account, snapshot, value } = holding;
  const owner = useMembersById().get(account.owner_id);
  const age = useBalanceAge(holding, today);
  const converted = useHomeValue(holding, Infinity);
  const rate = useRates().book.rateOn(today, account.currency, home);
  const balance = snapshot?.balance ?? '0';
  const kind = t(`assets.groups.${kindHeld(holding)}`);
  return (
    <Card hero className="gap-3 pb-3">
      <View accessible className="items-center">
        <Text size="support" tone="muted">
          {account.archived ? `${kind} · ${t('common.archived')}` : kind}
        </Text>
        <Figure size="hero" tone={balance.startsWith('-') ? 'danger' : 'ink'} testID="account-balance">
          {format.money(balance, account.currency)}
        </Figure>
        {converted && (
          <Figure size="title" share={1} tone={value === null ? 'nearText' : 'accentText'} testID="account-home-value">
            {converted}
          </Figure>
        )}
        {converted && rate?.as_of && (
          <Text size="caption" tone="muted" className="text-center">
            {`${format.rate(unitRate(rate), account.currency, home)} · ${t('common.rateAsOf', { date: format.date(rate.as_of) })}`}
          </Text>
        )}
        <UnsentMark rowId={account.id} />
      </View>
      {new Set(values).size > 1 && <Sparkline tall values={values} tone="accent" />}
      <Divider />
      <View className="flex-row items-center gap-2">
        <Avatar member={owner} size={22} />
        <Text size="support" numberOfLines={1} className="flex-1">
          {format.memberName(owner)}
        </Text>
        <Text size="support" tone={age.stale ? 'nearText' : 'muted'}>
          {age.text}
        </Text>
      </View>
    </Card>
  );
}

/** The account as it stands today, over its line for the past twelve months. */
export function AccountStanding({ account }: { account: AssetAccount }) {
  const accounts = useMemo(() => [account], [account]);
  const line = useNetWorth(accounts, monthOf(useToday()));
  const holding = line.at(-1)?.holdings[0];
  return holding && <Standing holding={holding} values={line.slice(firstRecorded(line)).map(({ amount }) => amount)} />;
}
