import type { Currency, Debt } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useMembersById } from '@/hooks';
import { useFormat } from '@/i18n';

export function useDebtText() {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  return ({ from, to, amount }: Debt, currency: Currency, wording: 'owes' | 'hasPaid' = 'owes') =>
    t(`settling.${wording}`, {
      from: format.memberName(members.get(from)),
      to: format.memberName(members.get(to)),
      amount: format.money(amount, currency),
    });
}
