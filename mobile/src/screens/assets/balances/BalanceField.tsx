import { type AssetAccount, type AssetSnapshot, type Day, isInDebt, toMinor, typedSign } from '@family-ledger/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { AmountField, Avatar, Money, Pill, Text } from '@/components';
import { changeTone } from '@/features/assets';
import { useMembersById } from '@/hooks';
import { useFormat } from '@/i18n';
import { readBalance, type TypedBalance } from './typed-balance';

interface BalanceFieldProps {
  account: AssetAccount;
  /** Newest first. */
  history: readonly AssetSnapshot[];
  day: Day;
  typed: TypedBalance | undefined;
  showsError: boolean;
  ref: Ref<TextInput>;
  onChange: (typed: TypedBalance) => void;
  onSubmit: () => void;
}

/** One account's new balance, beside the one before it. A debt is typed as the amount owed, unless it is given a plus. */
export function BalanceField({ account, history, day, typed, showsError, ref, onChange, onSubmit }: BalanceFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const owner = useMembersById().get(account.owner_id);
  const { currency } = typed?.account ?? account;
  const past = history.filter(({ as_of }) => as_of <= day);
  const [last] = past;
  const debt = isInDebt(past, account);
  const owed = typed?.text ? typed.owed : debt;
  const lastFigure = last && (debt ? last.balance.replace('-', '') : last.balance);
  const read = readBalance(typed);
  const change = last && read?.value ? toMinor(read.value, currency) - toMinor(last.balance, currency) : 0n;
  const type = (text: string) =>
    onChange({
      account: typed?.account ?? account,
      text,
      owed: debt && typedSign(text) ? typedSign(text) === '-' : owed,
    });
  const what = t(owed ? 'assets.owed' : 'assets.balance');
  return (
    <View className="px-3.5 py-3">
      <View className="flex-row items-center gap-2">
        <Avatar member={owner} size={18} />
        <Text bold numberOfLines={1} className="flex-1">
          {account.name}
        </Text>
        {change !== 0n && <Money signed size="support" tone={changeTone(change)} amount={change} currency={currency} />}
      </View>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AmountField
            ref={ref}
            hideLabel
            allowNegative
            label={`${account.name}, ${what}`}
            placeholder={what}
            currency={currency}
            value={typed?.text ?? ''}
            error={showsError && read?.error ? format.error(read.error) : undefined}
            enterKeyHint="next"
            submitBehavior="submit"
            testID="balances-amount"
            onChangeText={type}
            onSubmitEditing={onSubmit}
          />
        </View>
        {lastFigure && (
          <Pill
            label={t('assets.all.same')}
            aria-label={t('assets.all.sameFor', { name: account.name })}
            selected={read?.value !== undefined && change === 0n}
            testID="balances-same"
            className="mt-[7px]"
            onPress={() => onChange({ account, text: format.amount(lastFigure, account.currency), owed: debt })}
          />
        )}
      </View>
      <Text size="caption" tone="muted" className="pt-1.5">
        {last && lastFigure
          ? t(last.as_of === day && read ? 'assets.replaces' : 'assets.lastBalance', {
              amount: format.money(lastFigure, account.currency),
              date: format.date(last.as_of),
            })
          : t('assets.noBalance')}
      </Text>
    </View>
  );
}
