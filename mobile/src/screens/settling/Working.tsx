import {
  abs,
  type Currency,
  type Minor,
  percentOf,
  type Ratio,
  type Reckoning,
  type Standing,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Money, RowGroup, SectionTitle, Text } from '@/components';
import { useHomeCurrency, useMembersById } from '@/hooks';
import { useFormat } from '@/i18n';

function Line({ label, amount, currency, bold }: { label: string; amount: Minor; currency: Currency; bold?: boolean }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text bold={bold} size="support" tone={bold ? 'ink' : 'muted'} className="shrink">
        {label}
      </Text>
      <Money bold={bold ?? false} size="support" amount={amount} currency={currency} />
    </View>
  );
}

function MemberWorking({ standing, ratio, currency }: { standing: Standing; ratio: Ratio; currency: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberId, paid, part, settled, balance } = standing;
  const member = useMembersById().get(memberId);
  const percent = format.percent(percentOf(ratio, memberId));
  return (
    <View testID="settling-member" className="gap-1.5 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Avatar member={member} size={24} />
        <Text bold className="shrink">
          {format.memberName(member)}
        </Text>
      </View>
      <Line label={t('settling.working.paid')} amount={paid} currency={currency} />
      <Line label={t('settling.working.part', { percent })} amount={part} currency={currency} />
      {settled !== 0n && (
        <Line
          label={t(`settling.working.${settled > 0n ? 'sent' : 'received'}`)}
          amount={abs(settled)}
          currency={currency}
        />
      )}
      {balance !== 0n && (
        <Line
          bold
          label={t(`settling.working.${balance > 0n ? 'isOwed' : 'owes'}`)}
          amount={abs(balance)}
          currency={currency}
        />
      )}
    </View>
  );
}

export function Working({ reckoning: { shared, ratio, standings, currency } }: { reckoning: Reckoning }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  return (
    <>
      <SectionTitle title={t('settling.working.title')} />
      <RowGroup>
        <View className="gap-1 px-4 py-3">
          <Line bold label={t('settling.working.shared')} amount={shared.amount} currency={currency} />
          {currency !== home && (
            <Text size="caption" tone="muted">
              {t('settling.working.earlierCurrency', { currency: format.currencyName(currency) })}
            </Text>
          )}
        </View>
        {standings.map((standing) => (
          <MemberWorking key={standing.memberId} standing={standing} ratio={ratio} currency={currency} />
        ))}
      </RowGroup>
    </>
  );
}
