import { deletionRows, madeOn, type Purchase, rowsOfPurchase } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { choose, useCommit } from '@/components';
import { useNow, useToday } from '@/hooks';

/** A single entry goes at once, with Undo. A purchase in installments asks how much of it should go. */
export function useDeletePurchase() {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const commit = useCommit();

  function askExtent({ shares }: Purchase) {
    const future = shares.filter((share) => share.occurred_on > today).length;
    const option = (value: 'all' | 'future') => ({
      value,
      label: t(`entry.remove.${value}`),
      danger: true,
      testID: `delete-${value}`,
    });
    return choose({
      title: t('entry.remove.title'),
      message: t('entry.remove.left', { count: future, total: shares.length }),
      options: future > 0 ? [option('all'), option('future')] : [option('all')],
    });
  }

  return async (purchase: Purchase): Promise<boolean> => {
    const extent = purchase.shares.length > 1 ? await askExtent(purchase) : 'all';
    if (!extent) return false;
    const rows = deletionRows(purchase, now(), extent === 'future' ? today : undefined);
    return commit(madeOn(rows, rowsOfPurchase(purchase)), t('entry.remove.done'));
  };
}
