import { ENTRY_TYPES, likelySegment, TRIP_SEGMENTS } from '@family-ledger/core';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '../../components';
import { useRowsById, useToday } from '../../hooks';
import type { RootRoutes } from '../../navigation/routes';
import { usePreferences } from '../../stores/preferences';
import { EntryForm } from './EntryForm';
import { useOpenPurchase } from './use-open-purchase';

/** The params may come from a link, so only known values are taken. */
function NewEntry({ params = {} }: { params: RootRoutes['Entry'] }) {
  const today = useToday();
  const trip = useRowsById('trip').get(params.tripId ?? '');
  const lastCard = useRowsById('card').get(usePreferences((preferences) => preferences.lastCardId) ?? '');
  const type = ENTRY_TYPES.find((known) => known === params.type) ?? 'expense';
  const segment = trip && (TRIP_SEGMENTS.find((known) => known === params.segment) ?? likelySegment(trip, today));
  const cardId = type === 'expense' && lastCard && !lastCard.archived ? lastCard.id : null;
  const currency = segment === 'on_trip' ? trip?.local_currency : undefined;
  return <EntryForm start={{ type, tripId: trip?.id, segment, cardId, currency }} />;
}

function SavedEntry({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenPurchase(id);
  if (open) return <EntryForm open={open} />;
  return (
    <Screen header={<Header back />}>
      {open === null && (
        <EmptyState
          icon="trash-outline"
          message={t('entry.gone')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

export function EntryScreen() {
  const { params } = useRoute<RouteProp<RootRoutes, 'Entry'>>();
  return params?.id ? <SavedEntry key={params.id} id={params.id} /> : <NewEntry params={params} />;
}
