import { likelySegment, type Trip, TRIP_SEGMENTS, tripStatus, tripTakes } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FloatingButton, IconButton, Screen } from '@/components';
import { RateUpdateOffer, useShowsEntries } from '@/features/entry-list';
import { SyncMark } from '@/features/sync';
import { useToday } from '@/hooks';
import type { TripView } from '@/navigation/routes';
import { type TravelScreenProps, useRememberedPlace, useTravelNavigation } from '../navigation';
import { StatementList } from '../statement/StatementList';
import { TravelHeader } from '../TravelHeader';
import { useTrip, useTripSummary } from '../trip-data';
import { TripGone } from '../TripGone';
import { Overview } from './Overview';
import { SegmentEntries } from './SegmentEntries';
import { SegmentTiles } from './SegmentTiles';
import { TripActions } from './TripActions';
import { TripHero } from './TripHero';

function TripDetail({ trip, chosen }: { trip: Trip; chosen: TripView | undefined }) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  const today = useToday();
  const summary = useTripSummary(trip);
  useRememberedPlace(trip.id);
  useShowsEntries({ trip_id: trip.id });

  const likely = likelySegment(trip, today);
  const view = chosen ?? (tripStatus(trip, today) === 'closed' ? 'overview' : likely);
  const show = (segment: TripView) => navigation.setParams({ segment });
  const viewed = view === 'overview' ? likely : view;
  const target = { tripId: trip.id, segment: tripTakes(trip, viewed, today) ? viewed : likely };

  function body() {
    if (!summary) return null;
    const header = (
      <View className="gap-2.5">
        <TripHero trip={trip} summary={summary} />
        <SegmentTiles
          brief={tripStatus(trip, today) === 'active'}
          totals={summary.segments}
          view={view}
          onChoose={show}
        />
        <View>
          <TripActions
            trip={trip}
            summary={summary}
            inOverview={view === 'overview'}
            onOverview={() => show('overview')}
            onAttach={() => navigation.navigate('AttachEntries', { tripId: trip.id, segment: viewed })}
          />
          <SyncMark className="self-start px-1" />
          <RateUpdateOffer tripId={trip.id} />
        </View>
      </View>
    );
    const parts = { trip, summary, header };
    if (view === 'overview') return <Overview {...parts} onCheck={() => show('statement')} />;
    return view === 'statement' ? <StatementList {...parts} /> : <SegmentEntries {...parts} segment={view} />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <TravelHeader title={trip.name}>
          <IconButton
            icon="create-outline"
            label={t('travel.form.editTitle')}
            testID="trip-edit"
            onPress={() => navigation.navigate('TripForm', { id: trip.id })}
            className="-mx-1"
          />
        </TravelHeader>
      }
      floating={
        <FloatingButton
          label={t(`travel.trip.add.${target.segment}`)}
          testID="trip-quick-add"
          onPress={() => navigation.navigate('QuickAdd', target)}
        />
      }
    >
      {body()}
    </Screen>
  );
}

export function TripScreen({ route: { params } }: TravelScreenProps<'Trip'>) {
  const chosen = [...TRIP_SEGMENTS, 'overview' as const].find((view) => view === params.segment);
  const trip = useTrip(params.id);
  return trip ? <TripDetail trip={trip} chosen={chosen} /> : <TripGone />;
}
