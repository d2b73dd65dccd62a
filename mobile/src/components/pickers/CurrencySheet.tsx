import { CURRENCIES, type Currency } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { rememberCurrency, usePreferences } from '@/stores/preferences';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { TextField } from '../forms/TextField';
import { OptionPicker, type PickerProps } from './OptionPicker';

const folded = (text: string) => text.normalize('NFKC').trim().toLowerCase();

export function CurrencyTile({ currency }: { currency: Currency }) {
  const symbol = useFormat().symbol(currency);
  return (
    <View aria-hidden className="h-9 w-11 items-center justify-center rounded-input bg-accent-wash">
      <Text bold size={symbol.length > 2 ? 'support' : 'title'} tone="accentText" allowFontScaling={false}>
        {symbol}
      </Text>
    </View>
  );
}

/** `pinned` currencies come first, then the recent ones. */
export function CurrencySheet({ pinned = [], ...picker }: PickerProps<Currency> & { pinned?: Currency[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const recent = usePreferences((preferences) => preferences.recentCurrencies);
  const [search, setSearch] = useState('');
  const options = [...new Set([...pinned, ...recent, ...(picker.value ? [picker.value] : []), ...CURRENCIES])]
    .map((currency) => ({
      value: currency,
      label: currency,
      detail: format.currencyName(currency),
      leading: <CurrencyTile currency={currency} />,
      testID: `currency-${currency}`,
    }))
    .filter(({ value, detail }) => folded(`${value} ${detail} ${format.symbol(value)}`).includes(folded(search)));
  return (
    <OptionPicker
      {...picker}
      tall
      title={picker.title ?? t('common.currency')}
      options={options}
      emptyText={t('kit.noCurrency')}
      onPick={(currency) => {
        rememberCurrency(currency);
        picker.onPick(currency);
      }}
      top={
        <TextField
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          autoCorrect={false}
          leading={<Icon name="search" size={18} tone="muted" />}
          value={search}
          onChangeText={setSearch}
        />
      }
    />
  );
}
