import type { Minor, Month } from '@family-ledger/core';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { type ColorRole, useColors } from '@/theme';
import { lineThrough, slotCentre } from './geometry';
import { MonthAxis } from './MonthAxis';
import { Scrubber } from './Scrubber';

const STRETCHED = { width: '100%', height: '100%', viewBox: '0 0 100 100', preserveAspectRatio: 'none' };
const STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  vectorEffect: 'non-scaling-stroke',
} as const;

/** The line alone, for a card that says its figures itself. */
export function Sparkline({ values, tone, tall }: { values: readonly Minor[]; tone: ColorRole; tall?: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden className={tall ? 'h-14' : '-mx-1 h-5'}>
      <Svg {...STRETCHED}>
        <Path {...STROKE} d={lineThrough(values, tall ? 6 : 18).path} stroke={colors[tone]} strokeWidth={2} />
      </Svg>
    </View>
  );
}

interface MonthLineProps {
  months: readonly { month: Month; amount: Minor }[];
  /** The index of the first month to draw. */
  start?: number;
  chosen: Month;
  onChoose: (month: Month) => void;
  /** The chart as a sentence. */
  label: string;
  /** The chosen month as a sentence. */
  reading: string;
  testID?: string;
}

export function MonthLine({ months, start = 0, chosen, onChoose, ...scrubber }: MonthLineProps) {
  const colors = useColors();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  const amounts = months.map(({ amount }) => amount);
  const { points, path, zero, base } = lineThrough(amounts, 8, start);
  const index = months.findIndex(({ month }) => month === chosen);
  const monthAt = (slot: number) => months[slot]?.month ?? chosen;
  const first = points[0];
  const last = points.at(-1);
  const marked = points[index - start];
  if (!first || !last) return null;
  return (
    <View>
      <View aria-hidden className="h-28">
        <Svg {...STRETCHED}>
          <Defs>
            <LinearGradient id={fade} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={100}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={base > 0 ? 0.3 : 0} />
              <Stop offset={base / 100} stopColor={colors.accent} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={base < 100 ? 0.3 : 0} />
            </LinearGradient>
          </Defs>
          <Path d={`${path}L${last.x} ${base}H${first.x}Z`} fill={`url(#${fade})`} />
          {zero !== null && <Path {...STROKE} d={`M0 ${zero}H100`} stroke={colors.muted} strokeDasharray="2 4" />}
          <Path {...STROKE} d={`M${slotCentre(index, months.length)} 0V100`} stroke={colors.accentEdge} />
          <Path {...STROKE} d={path} stroke={colors.accent} strokeWidth={2.5} />
        </Svg>
        {marked && (
          <View
            className="absolute -m-[7px] h-3.5 w-3.5 rounded-full border-2 border-card bg-accent"
            style={{ left: `${marked.x}%`, top: `${marked.y}%` }}
          />
        )}
      </View>
      <MonthAxis months={months.map(({ month }) => month)} />
      <Scrubber {...scrubber} count={months.length} index={index} onChange={(slot) => onChoose(monthAt(slot))} />
    </View>
  );
}
