import type { Currency } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { CurrencySheet, PickerField } from '@/components';
import { useFormat } from '@/i18n';

interface CurrencyFieldProps {
  label: string;
  value: Currency | undefined;
  error: string | undefined;
  onPick: (currency: Currency) => void;
}

export function CurrencyField({ value, onPick, ...field }: CurrencyFieldProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PickerField
      {...field}
      value={value && `${value} · ${format.currencyName(value)}`}
      placeholder={t('travel.form.choose')}
      testID="trip-currency"
      picker={(sheet) => <CurrencySheet {...sheet} value={value} onPick={onPick} />}
    />
  );
}
