import { abs, type Comparison, dayWithin, periodOf } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useHasEntries } from '@/hooks';
import { useFormat } from '@/i18n';
import { ComparisonSheet } from './ComparisonSheet';
import type { Overview } from './use-overview';

/** A full-size target that takes up one line: the rest of it lies over its neighbours' margins. */
const ONE_LINE = '-mb-1.5 -mt-2.5 min-h-11 justify-center self-center py-3';

const Gap = () => <View className="h-2.5" />;

function FirstEntryPrompt({ overview: { month, startDay, today } }: { overview: Overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = () => navigation.navigate('Entry', { day: dayWithin({ month, start_day: startDay }, today) });
  if (useHasEntries() !== false) return <Gap />;
  return (
    <Touchable testID="home-first-entry" onPress={add} className={ONE_LINE}>
      <Text bold size="support" tone="accentText" className="text-center">
        {t('home.firstEntry')}
      </Text>
    </Touchable>
  );
}

function Difference({ comparison, overview }: { comparison: Comparison; overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { difference, partial, until } = comparison;
  const direction = difference < 0n ? 'less' : difference > 0n ? 'more' : 'same';
  const tone = ({ less: 'good', more: 'nearText', same: 'muted' } as const)[direction];
  const sentence = t(`home.compared.${partial ? 'byDay' : 'byMonth'}.${direction}`, {
    amount: format.money(abs(difference), overview.home),
    when: partial ? format.monthDay(until) : format.monthName(periodOf(until, overview.startDay)),
  });
  return (
    <>
      <Touchable onPress={() => setOpen(true)} className={ONE_LINE}>
        <Text size="support" tone={tone} testID="home-comparison" className="text-center">
          {comparison.pending > overview.summary.expense.pending
            ? `${sentence} (${t('common.needRate', { count: comparison.pending })})`
            : sentence}
        </Text>
      </Touchable>
      {open && (
        <ComparisonSheet title={sentence} comparison={comparison} overview={overview} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** The line under the month's expense: how it compares with the month before, or in a new household how to begin. */
export function MonthRemark({ overview }: { overview: Overview }) {
  const { comparison, entries } = overview;
  if (comparison) return <Difference comparison={comparison} overview={overview} />;
  return entries.length === 0 ? <FirstEntryPrompt overview={overview} /> : <Gap />;
}
