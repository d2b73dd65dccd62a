import type { Holding } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

const LONGEST_FIGURE = 14;

/** A foreign balance in the home currency, or that it needs a rate. Null when there is nothing to convert. */
export function useHomeValue({ account, value, approximate }: Holding, longest = LONGEST_FIGURE): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  if (value === null) return t('common.rateNeeded');
  if (account.currency === home || value === 0n) return null;
  const full = format.money(value, home);
  const figure = full.length > longest ? format.shortMoney(value, home) : full;
  return approximate ? `≈ ${figure}` : figure;
}
