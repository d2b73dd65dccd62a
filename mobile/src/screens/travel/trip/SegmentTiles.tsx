import { TRIP_SEGMENTS, type TripSegment, type TripSummary } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Money, Text, Touchable } from '@/components';
import { useTextScale } from '@/components/platform/text-scale';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import type { TripView } from '@/navigation/routes';

const PAIRS = [
  ['flight', 'lodging'],
  ['on_trip', 'statement'],
] as const;

/** The narrowest screen on which all four fit on one line. */
const ONE_LINE_WIDTH = 375;

interface SegmentTilesProps {
  /** Asks for one line, to leave room for the entries. */
  brief: boolean;
  totals: TripSummary['segments'];
  view: TripView;
  onChoose: (segment: TripSegment) => void;
}

export function SegmentTiles({ brief, totals, view, onChoose }: SegmentTilesProps) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const fitsOneLine = useWindowDimensions().width / useTextScale() >= ONE_LINE_WIDTH;
  const oneLine = brief && fitsOneLine;
  const shape = oneLine ? 'shrink grow items-center justify-center px-1 py-1.5' : 'flex-1 px-3 py-2';
  const tile = (segment: TripSegment) => {
    const chosen = segment === view;
    return (
      <Touchable
        key={segment}
        role="tab"
        aria-selected={chosen}
        testID={`trip-tab-${segment}`}
        onPress={() => onChoose(segment)}
        className={`rounded-tile border bg-card ${shape} ${chosen ? 'border-accent' : 'border-line'}`}
      >
        <Text size={oneLine ? 'tiny' : 'caption'} bold={chosen} tone={chosen ? 'accentText' : 'muted'}>
          {t(`entry.segments.${segment}`)}
        </Text>
        <Money
          size={oneLine ? 'support' : 'row'}
          share={oneLine ? 0.25 : 0.44}
          amount={totals[segment].amount}
          currency={home}
          testID={`trip-total-${segment}`}
        />
        <NeedsRateMark count={totals[segment].pending} />
      </Touchable>
    );
  };
  return (
    <View role="tablist" aria-label={t('entry.segment')} className="gap-2">
      {(oneLine ? [TRIP_SEGMENTS] : PAIRS).map((line) => (
        <View key={line[0]} className={oneLine ? 'flex-row gap-1.5' : 'flex-row gap-2'}>
          {line.map(tile)}
        </View>
      ))}
    </View>
  );
}
