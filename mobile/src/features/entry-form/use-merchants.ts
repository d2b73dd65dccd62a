import { addMonths, type EntryKind, firstDay, type Merchant, merchantsOf, monthOf } from '@family-ledger/core';
import { useDeferredValue, useMemo } from 'react';

import { type Entries, useEntries, useRowsById, useToday } from '@/hooks';
import type { Choices } from './draft';
import type { EntryDraft } from './use-entry-draft';

/** The merchants since the start of last month, and those of `older` entries, latest first. */
export function useMerchants(kind: EntryKind, older?: Entries): Merchant[] | undefined {
  const today = useToday();
  // A form closes on Save, and need not count its own entry first.
  const recent = useDeferredValue(useEntries({ from: firstDay(addMonths(monthOf(today), -1)), to: today }));
  return useMemo(
    () => recent && merchantsOf([...new Map([...(older ?? []), ...recent].map((one) => [one.id, one])).values()], kind),
    [recent, older, kind],
  );
}

/** A new entry takes the merchant's category and card. A saved one takes only a category that it lacks. */
export function useChooseMerchant({ choose, previous }: Pick<EntryDraft, 'choose' | 'previous'>) {
  const cards = useRowsById('card');
  const categories = useRowsById('category');
  return ({ name, category_id, card_id }: Merchant) => {
    const chosen: Partial<Choices> = { merchant: name };
    if (categories.get(category_id ?? '')?.archived === false && !previous?.entry.category_id)
      chosen.categoryId = category_id;
    if (!previous && (card_id === null || cards.get(card_id)?.archived === false)) chosen.cardId = card_id;
    choose(chosen);
  };
}
