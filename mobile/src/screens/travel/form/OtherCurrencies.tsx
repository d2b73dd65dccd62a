import type { Currency, Trip } from '@family-ledger/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencySheet, Pill, useField } from '@/components';
import { useFormat } from '@/i18n';

/** The currencies of the trip's other countries. */
export function OtherCurrencies({ control, local }: { control: Control<Trip>; local: Currency }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, onChange } = useField({ control, name: 'other_currencies' });
  const [picking, setPicking] = useState(false);
  const others = value.filter((currency) => currency !== local);
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-2">
      {others.map((currency) => (
        <Pill
          key={currency}
          selected
          label={currency}
          trailingIcon="close"
          aria-label={t('travel.form.removeCurrency', { name: format.currencyName(currency) })}
          testID={`trip-currency-${currency}`}
          onPress={() => onChange(others.filter((other) => other !== currency))}
        />
      ))}
      <Pill
        icon="add"
        label={t('travel.form.addCurrency')}
        testID="trip-add-currency"
        onPress={() => setPicking(true)}
      />
      {picking && (
        <CurrencySheet
          value={undefined}
          onPick={(currency) => onChange([...new Set([...others, currency])])}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
