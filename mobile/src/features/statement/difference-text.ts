import { billedDifference, type Transaction } from '@family-ledger/core';
import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';

/** How a checked entry's billed amount compares with its estimate. Undefined for one that never had an estimate. */
export function differenceText(checked: Transaction, t: TFunction, format: Format): string | undefined {
  if (!checked.estimate) return undefined;
  const difference = billedDifference(checked);
  if (difference === 0n) return t('travel.statement.asEstimated');
  return t('travel.statement.versusEstimate', {
    difference: format.money(difference, checked.home_currency, { signed: true }),
  });
}
