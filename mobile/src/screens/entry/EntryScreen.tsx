import { ENTRY_KINDS, isDay, kindOf, likelySegment, type Transaction, TRIP_SEGMENTS } from '@family-ledger/core';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoneScreen, Header, Screen } from '@/components';
import type { DraftStart } from '@/features/entry-form';
import { useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import type { RootRoutes } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { TravelTheme } from '@/theme';
import { CopiedEntry } from './CopiedEntry';
import { EntryForm } from './EntryForm';
import { FinishedMessage } from './FinishedMessage';
import { NewRefund } from './NewRefund';
import { DuplicatePill, PastePill } from './shortcut-pills';
import { useOpenPurchase } from './use-open-purchase';

const PASTE = <PastePill />;

/** The params may come from a link, so only known values are taken. */
function NewEntry({ params: given = {} }: { params: RootRoutes['Entry'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  // After "Save and add another" the form starts afresh, on the day and trip of the entry before.
  const [last, setLast] = useState<Transaction>();
  const params = last
    ? { type: kindOf(last), day: last.occurred_on, tripId: last.trip_id, segment: last.trip_segment }
    : given;
  const today = useToday();
  const trip = useRowsById('trip').get(params.tripId ?? '');
  const lastCard = useRowsById('card').get(usePreferences((preferences) => preferences.lastCardId) ?? '');
  const type = ENTRY_KINDS.find((known) => known === params.type) ?? 'expense';
  const segment = trip && (TRIP_SEGMENTS.find((known) => known === params.segment) ?? likelySegment(trip, today));
  const usual: DraftStart['usual'] = (chosenType) => ({
    cardId:
      (chosenType === 'expense' || chosenType === 'refund') && lastCard && !lastCard.archived ? lastCard.id : null,
    ...(trip && segment === 'on_trip' && { currency: trip.local_currency }),
  });
  const day = isDay(params.day) ? params.day : undefined;
  return (
    <EntryForm
      key={last?.id}
      start={{ type, day, tripId: trip?.id, segment, usual }}
      greeting={last && t('entry.merchant.savedNext', { amount: format.money(last.amount, last.currency) })}
      shortcut={PASTE}
      onAnother={setLast}
    />
  );
}

function SavedEntry({ id }: { id: string }) {
  const open = useOpenPurchase(id);
  if (open === undefined) return <Screen header={<Header back />}>{null}</Screen>;
  return open ? (
    <EntryForm
      open={open}
      shortcut={open.meanwhile !== 'deleted' && <DuplicatePill entryId={open.purchase.entry.id} />}
    />
  ) : (
    <GoneScreen />
  );
}

function formFor(params: RootRoutes['Entry']) {
  if (params?.id) return <SavedEntry key={params.id} id={params.id} />;
  if (params?.refundOf) return <NewRefund purchaseId={params.refundOf} dropShares={params.futureShares === 'drop'} />;
  if (params?.copyOf) return <CopiedEntry id={params.copyOf} />;
  if (params?.messageId) return <FinishedMessage id={params.messageId} />;
  return <NewEntry params={params} />;
}

export function EntryScreen() {
  const { params } = useRoute<RouteProp<RootRoutes, 'Entry'>>();
  const navigation = useNavigation();
  const [travelling] = useState(() => navigation.getState()?.routes.some(({ name }) => name === 'Travel'));
  const form = formFor(params);
  return travelling ? <TravelTheme>{form}</TravelTheme> : form;
}
