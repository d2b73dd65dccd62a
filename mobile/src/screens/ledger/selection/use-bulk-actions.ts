import { deletionRows, savingRows } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { choose, toast, useCommit } from '@/components';
import { useNow, useSaveEach, useToday } from '@/hooks';
import { useReadPurchases } from '@/hooks/revisions';
import type { BulkEdit } from './bulk-edits';
import type { Selection } from './use-selection';

/** Each action is one change per purchase, with one Undo for them all. */
export function useBulkActions({ entries, stop }: Selection) {
  const { t } = useTranslation();
  const commit = useCommit();
  const readPurchases = useReadPurchases();
  const saveEach = useSaveEach();
  const now = useNow();
  const today = useToday();

  async function edit(apply: BulkEdit) {
    const purchases = await readPurchases(entries);
    const changes = purchases.flatMap((purchase) => {
      const edited = apply(purchase.entry);
      return edited ? [savingRows(edited, now(), purchase)] : [];
    });
    if (changes.length === 0) return toast(t('ledger.select.noneFit'), { kind: 'error' });
    const counts = { count: changes.length, left: purchases.length - changes.length };
    const message = t(counts.left > 0 ? 'ledger.select.changedSome' : 'ledger.select.changed', counts);
    if (await commit(() => saveEach(changes), message)) stop();
  }

  async function remove() {
    const hasShares = entries.some(({ installment_id }) => installment_id !== null);
    const all = { value: 'all', label: t(hasShares ? 'entry.remove.all' : 'common.delete'), danger: true };
    const future = { value: 'future', label: t('entry.remove.future'), danger: true, testID: 'delete-future' };
    const extent = await choose({
      title: t('ledger.select.deleteTitle', { count: entries.length }),
      message: hasShares ? t('ledger.select.deleteShares') : undefined,
      options: hasShares ? [{ ...all, testID: 'delete-all' }, future] : [all],
    });
    if (!extent) return;
    const changes = (await readPurchases(entries)).map((purchase) =>
      deletionRows(purchase, now(), extent === 'future' && purchase.installment ? today : undefined),
    );
    if (await commit(() => saveEach(changes), t('ledger.select.deleted', { count: changes.length }))) stop();
  }

  return { edit, remove };
}
