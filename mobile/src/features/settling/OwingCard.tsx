import { type Claim, claimsTotal, friendNames } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SettingsRow } from '@/components';
import { useHomeCurrency } from '@/hooks';
import { type Settled, useClaims, useReckoning, useSettlingScope, useSettlingUp } from '@/hooks/settling';
import { useFormat } from '@/i18n';
import { useDebtText } from './use-debt-text';

function SettlingRow({ settled }: { settled: Settled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const debtText = useDebtText();
  const reckoning = useReckoning(useSettlingScope(settled));
  const debts = reckoning?.debts.map((debt) => debtText(debt, reckoning.currency)).join('\n');
  const pending = reckoning?.pending ? t('common.needRate', { count: reckoning.pending }) : '';
  return (
    <SettingsRow
      icon="people-outline"
      label={t('settling.title')}
      detail={[debts === '' ? t('settling.even') : (debts ?? ' '), pending].filter(Boolean).join('\n')}
      testID="settling-open"
      onPress={() =>
        navigation.navigate('SettleUp', settled.trip ? { tripId: settled.trip.id } : { month: settled.month })
      }
    />
  );
}

function FriendsRow({ claims, tripId }: { claims: Claim[]; tripId: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const home = useHomeCurrency();
  const { amount: total, pending } = claimsTotal(claims, home);
  const amount = format.money(total, home);
  const [name = '', ...others] = friendNames(claims);
  const owed =
    others.length === 0
      ? t('settling.friends.owes', { name, amount })
      : t('settling.friends.severalOwe', { people: others.length + 1, amount });
  return (
    <SettingsRow
      icon="hand-left-outline"
      label={t('settling.friends.title')}
      detail={pending > 0 ? `${owed}\n${t('common.needRate', { count: pending })}` : owed}
      testID="owed-open"
      onPress={() => navigation.navigate('Owed', { tripId })}
    />
  );
}

/** Who owes whom, in and outside the household. It takes no room from a household that has neither. */
export function OwingCard({ className, ...settled }: Settled & { className?: string }) {
  const settlingUp = useSettlingUp();
  const claims = useClaims(settled.trip?.id) ?? [];
  if (!settlingUp && claims.length === 0) return null;
  return (
    <RowGroup className={className}>
      {settlingUp && <SettlingRow settled={settled} />}
      {claims.length > 0 && <FriendsRow claims={claims} tripId={settled.trip?.id} />}
    </RowGroup>
  );
}
