import { deletionRows, joinShares, madeOn, refundFields, rowsOfPurchase } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoneScreen, Header, Screen } from '@/components';
import { useNow, useRefundsOf, useRowsById, useToday } from '@/hooks';
import { EntryForm } from './EntryForm';
import { useOpenPurchase } from './use-open-purchase';

/** The form of a refund that starts from its purchase. With the future shares dropped, it gives back those paid so far. */
export function NewRefund({ purchaseId, dropShares }: { purchaseId: string; dropShares: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const [today] = useState(useToday());
  const open = useOpenPurchase(purchaseId);
  const earlier = useRefundsOf(open?.purchase.entry.id);
  const trip = useRowsById('trip').get(open?.purchase.entry.trip_id ?? '');
  if (open === null) return <GoneScreen />;
  if (!open || !earlier) return <Screen header={<Header back />}>{null}</Screen>;

  const { purchase } = open;
  const [first, ...later] = purchase.shares;
  const kept = later.filter((share) => !dropShares || share.occurred_on <= today);
  const dropped = open.meanwhile === 'deleted' || first.occurred_on > today ? 0 : later.length - kept.length;
  const fields = refundFields(dropped > 0 ? joinShares([first, ...kept]) : purchase.entry, { today, earlier, trip });
  const dropping = {
    notice: t('entry.refund.dropping', { count: dropped }),
    rows: () => madeOn(deletionRows(purchase, now(), today), rowsOfPurchase(purchase)),
  };
  return <EntryForm start={{ fields }} alongside={dropped > 0 ? dropping : undefined} />;
}
