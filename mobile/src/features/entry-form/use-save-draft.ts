import {
  isLive,
  type Purchase,
  purchaseRows,
  timeTypedAt,
  toMinor,
  type Transaction,
  versionsOf,
  withVersions,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow, type Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { useCommit } from '@/components/forms/use-commit';
import { confirm } from '@/components/overlays/Dialog';
import { useWhereListed } from '@/features/entry-list';
import { wallTimeAt } from '@/services/clock/wall-clock';

const comesToNothing = ({ home_amount, home_currency }: Transaction) =>
  home_amount !== null && toMinor(home_amount, home_currency) === 0n;

/** Saves a valid draft once, as a new entry or in place of `previous`. */
export function useSaveDraft(entry: Transaction, months: number, previous: Purchase | undefined) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const commit = useCommit();
  const whereListed = useWhereListed();
  // The member may be typing over a field while a partner's change to it arrives, so that one counts as unseen.
  const [seenVersions] = useState(versionsOf(entry));
  const [saved, setSaved] = useState(false);

  const isZeroMeant = () =>
    confirm({
      title: t('entry.doubt.title'),
      message: t('entry.doubt.zero', {
        amount: format.money(entry.amount, entry.currency),
        zero: format.money(0n, entry.home_currency),
      }),
      confirmLabel: t('common.save'),
      cancelLabel: t('entry.doubt.correct'),
    });

  /** `alongside` is saved in the same change. */
  async function save(alongside: Written[] = []): Promise<boolean> {
    if (saved) return false;
    const newlyZero = comesToNothing(entry) && !(previous && comesToNothing(previous.entry));
    if (newlyZero && !(await isZeroMeant())) return false;
    const stamped = previous
      ? withVersions(entry, seenVersions)
      : {
          ...entry,
          created_at: now(),
          occurred_time: entry.occurred_time || timeTypedAt(wallTimeAt(), entry.occurred_on),
        };
    const rows = purchaseRows(stamped, months, now(), previous);
    const shares = rows.flatMap((item) => (item.entity === 'transaction' && isLive(item.row) ? [item.row] : []));
    const written = await commit([...rows, ...alongside], { where: whereListed(shares) });
    if (written) setSaved(true);
    return written;
  }
  return { saved, save };
}
