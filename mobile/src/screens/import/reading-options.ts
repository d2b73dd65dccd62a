import { CURRENCIES, DATE_ORDERS, DECIMAL_MARKS, IMPORT_ENCODINGS, SPENDING_SIGNS } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components';
import { useFormat } from '@/i18n';

export const READING_SETTINGS = ['spending_sign', 'date_order', 'decimal_mark', 'currency', 'encoding'] as const;

/** The answers to each way in which a file can be read. */
export function useReadingOptions(): Record<(typeof READING_SETTINGS)[number], Option<string>[]> {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    spending_sign: SPENDING_SIGNS.map((value) => ({ value, label: t(`imports.reading.signs.${value}`) })),
    date_order: DATE_ORDERS.map((value) => ({
      value,
      label: t(`imports.reading.orders.${value}`),
      testID: `import-order-${value}`,
    })),
    decimal_mark: DECIMAL_MARKS.map((value) => ({
      value,
      label: value === '.' ? t('imports.reading.point') : t('imports.reading.comma'),
    })),
    currency: CURRENCIES.map((value) => ({ value, label: value, detail: format.currencyName(value) })),
    encoding: IMPORT_ENCODINGS.map((value) => ({ value, label: t(`imports.reading.encodings.${value}`) })),
  };
}
