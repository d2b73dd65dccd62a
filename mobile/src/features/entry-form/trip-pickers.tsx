import {
  likelySegment,
  segmentToAttach,
  TRIP_SEGMENTS,
  tripsByStatus,
  type TripSegment,
  tripTakes,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import type { IconName } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { type Option, OptionPicker } from '@/components/pickers/OptionPicker';
import type { EntryDraft } from './use-entry-draft';

const SEGMENT_ICONS: Record<TripSegment, IconName> = {
  flight: 'airplane-outline',
  lodging: 'bed-outline',
  on_trip: 'walk-outline',
  statement: 'receipt-outline',
};

interface DraftPickerProps {
  draft: EntryDraft;
  onClose: () => void;
}

export function TripPicker({ draft, onClose }: DraftPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = draft.openedOn;
  const { active, planned, closed } = tripsByStatus(useTrips(), today);
  const trips = [...active, ...planned, ...closed];
  const options = trips.map((trip): Option<string | null> => ({
    value: trip.id,
    label: trip.name,
    detail: format.dateRange(trip.start_on, trip.end_on),
    icon: 'airplane-outline',
  }));

  function pick(tripId: string | null) {
    if (tripId === draft.choices.tripId) return;
    const trip = trips.find(({ id }) => id === tripId);
    const before = draft.previous?.entry;
    const likely = before ? segmentToAttach : likelySegment;
    const segment = before?.trip_id === tripId ? before.trip_segment : trip ? likely(trip, today) : null;
    draft.choose({ tripId, segment });
  }
  return (
    <OptionPicker
      title={t('entry.trip')}
      options={[{ value: null, label: t('entry.noTrip'), icon: 'home-outline' }, ...options]}
      value={draft.entry.trip_id}
      onPick={pick}
      onClose={onClose}
    />
  );
}

/** A closed trip offers a new entry only Card statements. */
export function SegmentPicker({ draft: { trip, previous, entry, choose, openedOn }, onClose }: DraftPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const offered = TRIP_SEGMENTS.filter((segment) => !trip || previous || tripTakes(trip, segment, openedOn));
  return (
    <OptionPicker<TripSegment | null>
      title={t('entry.segment')}
      top={
        offered.length < TRIP_SEGMENTS.length && (
          <Text size="support" tone="muted">
            {format.error('trip_closed')}
          </Text>
        )
      }
      options={offered.map((segment) => ({
        value: segment,
        label: t(`entry.segments.${segment}`),
        icon: SEGMENT_ICONS[segment],
        testID: `segment-${segment}`,
      }))}
      value={entry.trip_segment}
      onPick={(segment) => choose({ segment })}
      onClose={onClose}
    />
  );
}
