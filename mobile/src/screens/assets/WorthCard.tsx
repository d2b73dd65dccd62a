import { type Month, monthOf, valuationDay } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Figure, Icon, Text, Touchable } from '@/components';
import { changeTone, useWorthChange } from '@/features/assets';
import { MonthLine, useSpokenTotal } from '@/features/charts';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { firstRecorded, useHomeCurrency, useToday, type WorthPoint } from '@/hooks';
import { useFormat } from '@/i18n';
import { MonthFigures } from './MonthFigures';

interface WorthCardProps {
  title: string;
  line: readonly WorthPoint[];
  point: WorthPoint;
  onChoose: (month: Month) => void;
  /** Goes under the total. */
  split: ReactNode;
}

/** The chosen month's total over the twelve-month line. */
export function WorthCard({ title, line, point, onChoose, split }: WorthCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const today = useToday();
  const spoken = useSpokenTotal(home);
  const changeOf = useWorthChange();
  const navigation = useNavigation();
  const first = line[firstRecorded(line)] ?? point;
  const last = line.at(-1) ?? point;
  const past = point.month < monthOf(today);
  const reading = (each: WorthPoint) =>
    [format.month(each.month), spoken(each), each.approximate && t('common.approximate')].filter(Boolean).join(', ');
  return (
    <Card hero className="pb-1.5">
      <View accessible className="items-center pb-2">
        <Text size="support" tone="muted" className="text-center">
          {past ? t('assets.worthOn', { title, date: format.date(valuationDay(point.month, today)) }) : title}
        </Text>
        <Figure size="hero" tone={point.amount < 0n ? 'danger' : 'ink'} testID="assets-total">
          {format.money(point.amount, home)}
        </Figure>
        {point.approximate && <ApproximateMark />}
        <Text size="support" tone={changeTone(point.change)} testID="assets-change" className="text-center">
          {changeOf(point)}
        </Text>
      </View>
      {split}
      <MonthLine
        months={line}
        start={firstRecorded(line)}
        chosen={point.month}
        onChoose={onChoose}
        label={t('assets.chart', { title, first: reading(first), last: reading(last) })}
        reading={reading(point)}
        testID="assets-chart"
      />
      <Divider className="mb-1.5 mt-2.5" />
      <MonthFigures line={line} chosen={point.month} onChoose={onChoose} spoken={reading} />
      <NeedsRateMark count={point.pending} className="justify-center py-1" />
      {Boolean(point.change && point.newlyRecorded) && (
        <Text size="caption" tone="muted" testID="assets-newly-recorded" className="py-1 text-center">
          {t('assets.besideChange', { amount: format.money(point.newlyRecorded, home) })}
        </Text>
      )}
      {point.approximate && (
        <Touchable
          testID="assets-approximate"
          onPress={() => navigation.navigate('Rates')}
          className="min-h-11 flex-row items-center justify-center gap-1"
        >
          <Text size="caption" tone="muted" className="shrink text-center">
            {t('assets.approximate')}
          </Text>
          <Icon name="chevron-forward" size={12} tone="muted" />
        </Touchable>
      )}
    </Card>
  );
}
