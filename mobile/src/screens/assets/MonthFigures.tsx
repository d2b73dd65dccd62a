import type { Month } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure, Icon, Text, Touchable } from '@/components';
import { useHomeCurrency, type WorthPoint } from '@/hooks';
import { useFormat } from '@/i18n';

interface MonthFiguresProps {
  line: readonly WorthPoint[];
  chosen: Month;
  onChoose: (month: Month) => void;
  spoken: (point: WorthPoint) => string;
}

/** The chart's twelve figures in their short form, half a year to a row. */
export function MonthFigures({ line, chosen, onChoose, spoken }: MonthFiguresProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  return (
    <View role="radiogroup" aria-label={t('assets.byMonth')} className="-mx-2.5 flex-row flex-wrap">
      {line.map((point) => {
        const selected = point.month === chosen;
        return (
          <Touchable
            key={point.month}
            role="radio"
            aria-checked={selected}
            aria-label={spoken(point)}
            onPress={() => onChoose(point.month)}
            className={`min-h-11 w-[16.66%] items-center justify-center rounded-input border ${selected ? 'border-accent bg-accent-wash' : 'border-transparent'}`}
          >
            <View className="flex-row items-center gap-0.5">
              <Text size="tiny" tone={selected ? 'accentText' : 'muted'} maxFontSizeMultiplier={1.2}>
                {format.shortMonth(point.month)}
              </Text>
              {point.pending > 0 && <Icon name="time-outline" size={11} tone="nearText" />}
            </View>
            <Figure
              size="caption"
              tone={point.holdings.some(({ snapshot }) => snapshot) ? 'ink' : 'muted'}
              share={0.17}
              testID={`assets-month-${point.month}`}
            >
              {`${point.approximate ? '≈' : ''}${format.shortAmount(point.amount, home)}`}
            </Figure>
          </Touchable>
        );
      })}
    </View>
  );
}
