import type { TripSegment, TripSummary } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money, Text, Touchable } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import type { TripView } from '@/navigation/routes';

const PAIRS = [
  ['flight', 'lodging'],
  ['on_trip', 'statement'],
] as const;

interface SegmentTilesProps {
  totals: TripSummary['segments'];
  view: TripView;
  onChoose: (segment: TripSegment) => void;
}

export function SegmentTiles({ totals, view, onChoose }: SegmentTilesProps) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const tile = (segment: TripSegment) => {
    const chosen = segment === view;
    return (
      <Touchable
        key={segment}
        role="tab"
        aria-selected={chosen}
        testID={`trip-tab-${segment}`}
        onPress={() => onChoose(segment)}
        className={`flex-1 rounded-tile border bg-card px-3 py-2 ${chosen ? 'border-accent' : 'border-line'}`}
      >
        <Text size="caption" bold={chosen} tone={chosen ? 'accentText' : 'muted'}>
          {t(`entry.segments.${segment}`)}
        </Text>
        <Money share={0.44} amount={totals[segment].amount} currency={home} testID={`trip-total-${segment}`} />
        <NeedsRateMark count={totals[segment].pending} />
      </Touchable>
    );
  };
  return (
    <View role="tablist" aria-label={t('entry.segment')} className="gap-2">
      {PAIRS.map((pair) => (
        <View key={pair[0]} className="flex-row gap-2">
          {pair.map(tile)}
        </View>
      ))}
    </View>
  );
}
