import {
  type DefaultCategoryKey,
  likelySegment,
  type Transaction,
  type Trip,
  TRIP_SEGMENTS,
  type TripSegment,
  tripTakes,
} from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, useDiscardGuard } from '@/components';
import { type DraftStart, EntryComposer, PaidBy, RefundToggle, useEntryDraft } from '@/features/entry-form';
import { useMatchOffer } from '@/features/statement';
import { useCategories, useMe, useRowsById, useToday, useTripEntries } from '@/hooks';
import { rememberCard, usePreferences } from '@/stores/preferences';
import { type TravelScreenProps, useTravelNavigation } from '../navigation';
import { TravelHeader } from '../TravelHeader';
import { useTrip } from '../trip-data';
import { TripGone } from '../TripGone';
import { startingChoices } from './starting-choices';

const PILLS = ['date', 'card', 'segment', 'note'] as const;
const FORGOTTEN_PILLS = ['date', 'card', 'note'] as const;
const BOOKING_PILLS = ['date', 'card', 'months', 'segment', 'note'] as const;

const isBooking = (segment: TripSegment | null) => segment === 'flight' || segment === 'lodging';

interface QuickAddProps {
  trip: Trip;
  segment: TripSegment;
  rows: Transaction[];
  /** It was spent during the trip, which has closed since. */
  forgotten: boolean;
}

function QuickAdd({ trip, segment, rows, forgotten }: QuickAddProps) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  const me = useMe();
  const cards = useRowsById('card');
  const categories = useCategories();
  const defaultCategory = (key: DefaultCategoryKey) =>
    categories.find((category) => category.translation_key === key && !category.archived)?.id ?? null;
  const traveller = {
    memberId: me.id,
    lastCardId: usePreferences.getState().lastCardId,
    isUsable: (id: string) => cards.get(id)?.archived === false,
  };
  const startIn = (part: TripSegment) => startingChoices(trip, part, rows, traveller);
  const usual: DraftStart['usual'] = (_, part) => ({
    currency: startIn(part ?? segment).currency,
    // Filing an expense elsewhere does not change how it was paid.
    cardId: forgotten ? null : startIn(part === 'statement' ? part : segment).cardId,
    categoryId: isBooking(part) ? defaultCategory('travel') : null,
  });

  const draft = useEntryDraft({
    tripId: trip.id,
    segment,
    usual,
    ...(forgotten && { attached: true, day: trip.end_on }),
  });
  const leave = useDiscardGuard(draft.edited);
  const { choices } = draft;

  function finish() {
    leave();
    if (choices.segment && (forgotten || choices.segment !== segment))
      navigation.popTo('Trip', { id: trip.id, segment: choices.segment });
  }

  async function add() {
    if (!(await draft.save())) return;
    if (choices.type === 'expense') rememberCard(draft.entry.card_id);
    finish();
  }

  const usualPills = isBooking(choices.segment) || draft.months > 1 ? BOOKING_PILLS : PILLS;
  const offer = useMatchOffer(draft, { onAdd: add, onMatched: finish });

  return (
    <Screen
      scroll={false}
      header={
        <TravelHeader title={trip.name}>
          <RefundToggle draft={draft} otherwise="expense" />
        </TravelHeader>
      }
    >
      <EntryComposer
        draft={draft}
        pills={forgotten ? FORGOTTEN_PILLS : usualPills}
        notice={forgotten ? t('travel.forgotten.notice') : undefined}
        shortcut={<PaidBy draft={draft} />}
        onSave={offer.save}
      />
      {offer.sheet}
    </Screen>
  );
}

export function QuickAddScreen({ route: { params } }: TravelScreenProps<'QuickAdd'>) {
  const [today] = useState(useToday());
  // The form outlives its trip: if the partner deletes it meanwhile, the entry is still saved.
  const [trip] = useState(useTrip(params.tripId));
  const rows = useTripEntries(trip?.id);
  // Only the first read is used, so that a later one never unmounts the form.
  const [firstRows, setFirstRows] = useState(rows);
  if (rows && !firstRows) setFirstRows(rows);
  if (!trip) return <TripGone />;
  if (!firstRows) return <Screen header={<TravelHeader title={trip.name} />}>{null}</Screen>;
  const asked = TRIP_SEGMENTS.find((segment) => segment === params.segment && tripTakes(trip, segment, today));
  const forgotten = Boolean(params.forgotten) && !tripTakes(trip, 'on_trip', today);
  const segment = forgotten ? 'on_trip' : (asked ?? likelySegment(trip, today));
  return <QuickAdd trip={trip} segment={segment} rows={firstRows} forgotten={forgotten} />;
}
