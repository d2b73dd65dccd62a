import { decimalsOf, parseAmount, type Currency } from '@family-ledger/core';

import { useFormat } from '@/i18n';
import { Text } from '../base/Text';
import { TextField, type TextFieldProps } from './TextField';

export interface AmountFieldProps extends TextFieldProps {
  currency: Currency;
  /** Offers a keyboard with a minus sign. */
  allowNegative?: boolean;
}

/** Holds the amount as typed, for core's `parseAmount`. On leaving, it shows what it understood, with separators. */
export function AmountField({ currency, allowNegative, ...field }: AmountFieldProps) {
  const format = useFormat();
  const digits = decimalsOf(currency) ? 'decimal' : 'numeric';
  return (
    <TextField
      {...(allowNegative ? { keyboardType: 'numbers-and-punctuation' } : { inputMode: digits })}
      autoCorrect={false}
      autoComplete="off"
      leading={<Text tone="muted">{format.symbol(currency)}</Text>}
      {...field}
      onBlur={(event) => {
        const { value } = parseAmount(field.value, currency, 'balance');
        if (value) field.onChangeText?.(format.amount(value, currency));
        field.onBlur?.(event);
      }}
    />
  );
}
