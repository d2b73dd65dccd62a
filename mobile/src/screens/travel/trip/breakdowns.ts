import { ranked, type TripSummary } from '@family-ledger/core';

import { useMembersById, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';

/** A trip's totals by category, member and currency, largest first, named in the reader's language. */
export function useBreakdowns({ byCategory, byMember, byCurrency, spentIn }: TripSummary) {
  const format = useFormat();
  const categories = useRowsById('category');
  const members = useMembersById();
  return {
    byCategory: ranked(byCategory).map(([id, total]) => {
      const category = categories.get(id ?? '');
      return { id, total, category, label: format.categoryName(category) };
    }),
    byMember: ranked(byMember).map(([id, total]) => {
      const member = members.get(id);
      return { id, total, member, label: format.memberName(member) };
    }),
    byCurrency: ranked(byCurrency).map(([id, total]) => ({
      id,
      total,
      label: format.currencyName(id),
      spent: format.money(spentIn.get(id) ?? 0n, id),
    })),
  };
}
