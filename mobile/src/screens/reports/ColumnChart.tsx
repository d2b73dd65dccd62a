import { yearOf } from '@family-ledger/core';
import type { Slot, Step } from '@family-ledger/core/reports';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { Text } from '@/components';
import { Axis } from '@/features/charts/Axis';
import { slotCentre } from '@/features/charts/geometry';
import { MonthAxis } from '@/features/charts/MonthAxis';
import { Scrubber } from '@/features/charts/Scrubber';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { type Column, type Extent, layOutColumns } from './column-geometry';

interface ColumnChartProps {
  columns: readonly (Column & { slot: Slot })[];
  step: Step;
  /** One for each part of a column. */
  colors: readonly string[];
  index: number;
  onChange: (index: number) => void;
  /** The chart as a sentence. */
  label: string;
  /** The chosen column as a sentence. */
  reading: string;
  testID: string;
}

const WIDEST = 11;

/** Stacked bars, each in front of a paler one that it is measured against. */
export function ColumnChart({ columns, step, colors: partColors, ...scrubber }: ColumnChartProps) {
  const colors = useColors();
  const format = useFormat();
  const home = useHomeCurrency();
  const layout = layOutColumns(columns);
  const count = columns.length;
  const width = Math.min(WIDEST, 76 / count);
  const inner = layout.columns.some(({ against }) => against) ? width * 0.6 : width * 0.9;
  const box = (index: number, wide: number, { y, height }: Extent) => ({
    x: `${slotCentre(index, count) - wide / 2}%`,
    y: `${y}%`,
    width: `${wide}%`,
    height: `${height}%`,
    rx: count > 16 ? 1.5 : 3,
  });
  const rule = (y: number) => ({ x1: '0%', x2: '100%', y1: `${y}%`, y2: `${y}%`, stroke: colors.line });
  const slots = columns.map(({ slot }) => slot);
  const labelOf = (index: number) => {
    const { from = '', month = '' } = slots[index] ?? {};
    return step === 'day' ? format.shortDay(from) : String(yearOf(month));
  };

  return (
    <View>
      <Text aria-hidden size="tiny" tone="muted" maxFontSizeMultiplier={1.15} className="pb-0.5">
        {format.shortMoney(layout.top, home)}
      </Text>
      <View aria-hidden className="h-32">
        <Svg width="100%" height="100%">
          <Rect
            {...box(scrubber.index, Math.min(WIDEST + 4, 100 / count), { y: 0, height: 100 })}
            fill={colors.accentWash}
          />
          <Line {...rule(0.5)} strokeDasharray="3 3" />
          <Line {...rule(layout.zero / 2)} strokeDasharray="3 3" />
          <Line {...rule(layout.zero - 0.4)} />
          {layout.columns.map(({ parts, against }, index) => (
            <G key={index} opacity={index === scrubber.index ? 1 : 0.7}>
              {against && <Rect {...box(index, width, against)} fill={colors.muted} fillOpacity={0.32} />}
              {parts.map(
                (extent, part) =>
                  extent.height > 0 && <Rect key={part} {...box(index, inner, extent)} fill={partColors[part]} />,
              )}
            </G>
          ))}
        </Svg>
      </View>
      {step === 'month' ? (
        <MonthAxis months={slots.map(({ month }) => month)} />
      ) : (
        <Axis count={count} atMost={6} labelOf={labelOf} />
      )}
      <Scrubber {...scrubber} count={count} />
    </View>
  );
}
