import { mayEdit } from '@family-ledger/core';

import type { Written } from '@/services/writing/ledger-writer';
import { useHousehold, useMe } from './tables';

/** Whether this member may edit a card, account or rule: its own member may, and the household's owner. */
export function useMayEdit(): (item: Written) => boolean {
  const household = useHousehold();
  const me = useMe();
  return (item) => mayEdit(item, me.id, household);
}
