import { purchaseOf, refundedPart, type Shares, toMinor, type Transaction } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useEntry, useRefundsOf } from '@/hooks';
import { useFormat } from '@/i18n';

/** A warning for a refund that, with the others, gives back more than its purchase cost. It can still be saved. */
export function useRefundNotice(refund: Transaction): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const found = useEntry(refund.refund_of ?? undefined);
  const others = useRefundsOf(found?.entry.id)?.filter(({ id }) => id !== refund.id) ?? [];
  if (!found) return undefined;
  const { entry } = purchaseOf(found.shares as Shares);
  const tooMuch = refundedPart(entry, [...others, refund]) > toMinor(entry.amount, entry.currency);
  return tooMuch ? t('entry.refund.tooMuch', { amount: format.money(entry.amount, entry.currency) }) : undefined;
}
