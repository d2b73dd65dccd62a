import { likelySegment, type Purchase, tripStatus } from '@family-ledger/core';

import { GoneScreen, Header, Screen } from '@/components';
import type { DraftStart } from '@/features/entry-form';
import { useRowsById, useToday } from '@/hooks';
import { EntryForm } from './EntryForm';
import { useOpenPurchase } from './use-open-purchase';

/** The same purchase again: today, by this member, at today's rate, and on its trip only while that is still open. */
function useCopyOf({ entry, shares }: Purchase): DraftStart {
  const today = useToday();
  const trip = useRowsById('trip').get(entry.trip_id ?? '');
  const { type, refund, amount, currency, category_id, card_id, merchant, note, trip_segment } = entry;
  return {
    fields: { type, refund, amount, currency, category_id, card_id, merchant, note },
    usual: () => ({ months: shares.length }),
    ...(trip &&
      tripStatus(trip, today) !== 'closed' && { tripId: trip.id, segment: trip_segment ?? likelySegment(trip, today) }),
  };
}

function CopyForm({ purchase }: { purchase: Purchase }) {
  return <EntryForm start={useCopyOf(purchase)} />;
}

export function CopiedEntry({ id }: { id: string }) {
  const open = useOpenPurchase(id);
  if (open === undefined) return <Screen header={<Header back />}>{null}</Screen>;
  return open ? <CopyForm purchase={open.purchase} /> : <GoneScreen />;
}
