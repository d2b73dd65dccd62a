import { isExchange, type Transaction, type TripSegment, tripTakes } from '@family-ledger/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList, EntryRow } from '@/features/entry-list';
import { useToday } from '@/hooks';
import { Hint } from '../Hint';
import type { TripParts } from '../trip-data';

const ICONS = { flight: 'airplane-outline', lodging: 'bed-outline', on_trip: 'walk-outline' } as const;

const wholeRow = (entry: Transaction) => <EntryRow whole entry={entry} />;

export function SegmentEntries(props: TripParts & { segment: Exclude<TripSegment, 'statement'> }) {
  const { trip, summary, header, segment } = props;
  const { t } = useTranslation();
  const open = tripTakes(trip, segment, useToday());
  const entries = useMemo(
    () => summary.entries.filter((entry) => !isExchange(entry) && (entry.trip_segment ?? 'on_trip') === segment),
    [summary.entries, segment],
  );
  return (
    <EntryList
      entries={entries}
      renderRow={wholeRow}
      header={
        <>
          {header}
          {!open && <Hint icon="lock-closed-outline" text={t('travel.trip.closedNote')} />}
        </>
      }
      empty={open ? <Hint icon={ICONS[segment]} text={t(`travel.trip.empty.${segment}`)} /> : undefined}
    />
  );
}
