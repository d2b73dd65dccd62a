import { deletionRows, type Purchase } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { choose } from '../../components';
import { useUndoableWrite } from '../../components/entry';
import { useNow, useSave, useToday } from '../../hooks';

/** A single entry goes at once, with Undo. A purchase in installments asks how much of it should go. */
export function useDeletePurchase() {
  const { t } = useTranslation();
  const [today, now, save] = [useToday(), useNow(), useSave()];
  const { write, finished } = useUndoableWrite();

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
      message: t('entry.remove.message', { future, total: shares.length }),
      options: future > 0 ? [option('all'), option('future')] : [option('all')],
    });
  }

  async function remove(purchase: Purchase): Promise<boolean> {
    const extent = purchase.shares.length > 1 ? await askExtent(purchase) : 'all';
    if (!extent) return false;
    const rows = deletionRows(purchase, now(), extent === 'future' ? today : undefined);
    return write(() => save(rows), t('entry.remove.done'));
  }
  return { remove, deleting: finished };
}
