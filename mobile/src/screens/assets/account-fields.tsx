import { ASSET_KINDS, type Currency, type OpeningAccount } from '@family-ledger/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, CurrencySheet, Field, OptionPicker, PickerField, Pill, Text, useField } from '@/components';
import { useHomeCurrency, useMembers, useMembersById } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';

interface Bound {
  control: Control<OpeningAccount>;
}

export function KindField({ control }: Bound) {
  const { t } = useTranslation();
  const { value, onChange } = useField({ control, name: 'kind' });
  const hasLoans = useServerSupports('loans');
  return (
    <Field label={t('assets.kind')}>
      <View role="radiogroup" aria-label={t('assets.kind')} className="flex-row flex-wrap gap-x-1.5">
        {ASSET_KINDS.filter((kind) => kind !== 'loan' || hasLoans).map((kind) => (
          <Pill
            key={kind}
            role="radio"
            aria-checked={kind === value}
            selected={kind === value}
            label={t(kind === 'loan' ? 'assets.loan' : `assets.groups.${kind}`)}
            testID={`account-kind-${kind}`}
            onPress={() => onChange(kind)}
          />
        ))}
      </View>
    </Field>
  );
}

/** Balances and targets are bare numbers, so the currency is `fixed` once there are any. */
export function CurrencyField({ control, fixed }: Bound & { fixed: Currency | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { value, onChange } = useField({ control, name: 'currency' });
  const name = `${fixed ?? value} · ${format.currencyName(fixed ?? value)}`;
  if (fixed) {
    return (
      <Field label={t('common.currency')} hint={t('assets.currencyFixed')}>
        <Text>{name}</Text>
      </Field>
    );
  }
  return (
    <PickerField
      label={t('common.currency')}
      value={name}
      hint={value === home ? undefined : t('assets.foreignHint')}
      testID="account-currency"
      picker={(sheet) => <CurrencySheet {...sheet} pinned={[home]} value={value} onPick={onChange} />}
    />
  );
}

export function OwnerField({ control }: Bound) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useField({ control, name: 'owner_id' });
  const owner = useMembersById().get(value);
  const options = useMembers().map((member) => ({
    value: member.id,
    label: format.memberName(member),
    leading: <Avatar member={member} />,
  }));
  return (
    <PickerField
      label={t('assets.owner')}
      value={format.memberName(owner)}
      leading={<Avatar member={owner} size={24} />}
      testID="account-owner"
      picker={(sheet) => <OptionPicker {...sheet} options={options} value={value} onPick={onChange} />}
    />
  );
}
