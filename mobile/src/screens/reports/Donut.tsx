import type { Minor } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { sharesOf } from '@/features/charts/geometry';
import { useColors } from '@/theme';

const SIZE = 200;
const CENTRE = SIZE / 2;
const THICKNESS = 24;
const CHOSEN_THICKNESS = 32;
const RADIUS = CENTRE - CHOSEN_THICKNESS / 2;
const ROUND = 2 * Math.PI * RADIUS;
/** In percent of the ring. */
const GAP = 0.6;

interface DonutProps {
  slices: readonly { key: string; amount: Minor; color: string }[];
  chosen: string | undefined;
  /** A touch in the middle, or on the chosen slice, gives undefined. */
  onChoose: (key: string | undefined) => void;
  label: string;
  /** Shown in the middle. */
  children: ReactNode;
}

/** A ring cut into the parts of a total, clockwise from the top. A screen reader gets them from the list beneath. */
export function Donut({ slices, chosen, onChoose, label, children }: DonutProps) {
  const colors = useColors();
  const shares = sharesOf(slices.map(({ amount }) => amount));
  const arcs = slices.map((slice, index) => ({
    ...slice,
    share: shares[index] ?? 0,
    start: shares.slice(0, index).reduce((sum, share) => sum + share, 0),
  }));

  function touch({ nativeEvent }: GestureResponderEvent) {
    const x = nativeEvent.locationX - CENTRE;
    const y = nativeEvent.locationY - CENTRE;
    const along = ((Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1) * 100;
    const arc =
      Math.hypot(x, y) > RADIUS - THICKNESS ? arcs.find(({ start, share }) => along < start + share) : undefined;
    onChoose(arc?.key === chosen ? undefined : arc?.key);
  }

  const ring = { cx: CENTRE, cy: CENTRE, r: RADIUS, fill: 'none', strokeWidth: THICKNESS };
  return (
    <View accessible role="img" aria-label={label} className="my-2 self-center" style={{ width: SIZE, height: SIZE }}>
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          {shares.every((share) => share === 0) && <Circle {...ring} stroke={colors.line} />}
          {arcs
            .filter(({ share }) => share > 0)
            .map(({ key, color, start, share }) => (
              <Circle
                key={key}
                {...ring}
                stroke={color}
                strokeWidth={key === chosen ? CHOSEN_THICKNESS : THICKNESS}
                strokeOpacity={chosen === undefined || key === chosen ? 1 : 0.4}
                strokeDasharray={[(Math.max(share - (share < 100 ? GAP : 0), share / 2) * ROUND) / 100, ROUND]}
                strokeDashoffset={(-start * ROUND) / 100}
              />
            ))}
        </Svg>
      </View>
      <View className="absolute inset-9 items-center justify-center">{children}</View>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={touch}
        testID="report-donut"
        className="absolute inset-0 web:cursor-pointer web:touch-pan-y"
      />
    </View>
  );
}
