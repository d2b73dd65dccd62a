import { inRange, periodOf, yearOf } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, MonthPicker, OptionPicker, RangePicker, Segmented, Stepper, Text, Touchable } from '@/components';
import { type Period, stepped } from './period';
import type { Scope } from './use-scope';
import { useWording } from './wording';

const KINDS = ['month', 'year', 'range', 'all'] as const;

interface PeriodBarProps {
  scope: Scope;
  onChange: (period: Period) => void;
}

function PeriodPicker({ scope, kind, onChange, onClose }: PeriodBarProps & { kind: string; onClose: () => void }) {
  const { t } = useTranslation();
  const wording = useWording();
  const { period, range, today, startDay, firstEntry } = scope;
  const shown = periodOf(range.from, startDay);
  if (kind === 'month') {
    const pick = (month: string) => onChange({ kind, month });
    return <MonthPicker title={t('reports.kinds.month')} near={shown} value={shown} onPick={pick} onClose={onClose} />;
  }
  if (kind === 'year') {
    const last = Math.max(yearOf(shown), yearOf(periodOf(today, startDay)));
    const first = Math.min(yearOf(shown), yearOf(periodOf(firstEntry ?? today, startDay)));
    const years = Array.from({ length: last - first + 1 }, (_, back) => last - back);
    return (
      <OptionPicker
        title={t('reports.kinds.year')}
        options={years.map((year) => ({ value: year, label: wording.period({ kind, year }) }))}
        value={yearOf(shown)}
        onPick={(year) => onChange({ kind, year })}
        onClose={onClose}
      />
    );
  }
  return (
    <RangePicker
      title={t('reports.kinds.range')}
      today={today}
      value={period.kind === 'range' ? range : undefined}
      onPick={(days) => onChange({ kind: 'range', ...days })}
      onClose={onClose}
    />
  );
}

/** Chooses the kind of period, and steps through months or years. The name opens a picker. */
export function PeriodBar({ scope, onChange }: PeriodBarProps) {
  const { t } = useTranslation();
  const wording = useWording();
  const [picking, setPicking] = useState<Period['kind']>();
  const { period, range, today, startDay } = scope;
  const steps = period.kind === 'month' || period.kind === 'year';
  const month = periodOf(inRange(today, range) ? today : range.to, startDay);

  function choose(kind: Period['kind']) {
    if (kind === 'range') setPicking(kind);
    else if (kind === 'all') onChange({ kind });
    else onChange(kind === 'month' ? { kind, month } : { kind, year: yearOf(month) });
  }

  const name = (
    <Touchable
      testID="report-period"
      onPress={() => setPicking(steps ? period.kind : 'range')}
      className="min-h-11 items-center justify-center px-2"
    >
      <View className="flex-row items-center gap-1">
        <Text bold size={period.kind === 'range' ? 'row' : 'title'} className="shrink text-center">
          {wording.period(period)}
        </Text>
        <Icon name="chevron-down" size={14} tone="muted" />
      </View>
      {(steps ? startDay > 1 : period.kind === 'all') && (
        <Text size="caption" tone="muted" testID="report-dates" className="text-center">
          {wording.dates(range)}
        </Text>
      )}
    </Touchable>
  );
  return (
    <View className="gap-1 px-4 pb-1">
      <Segmented
        label={t('reports.period')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`reports.kinds.${kind}`), testID: `report-${kind}` }))}
        value={period.kind}
        onChange={choose}
      />
      {steps ? (
        <Stepper
          name="report"
          previousLabel={t(period.kind === 'month' ? 'kit.previousMonth' : 'kit.previousYear')}
          nextLabel={t(period.kind === 'month' ? 'kit.nextMonth' : 'kit.nextYear')}
          onStep={(step) => onChange(stepped(period, step))}
        >
          {name}
        </Stepper>
      ) : (
        name
      )}
      {picking && (
        <PeriodPicker scope={scope} kind={picking} onChange={onChange} onClose={() => setPicking(undefined)} />
      )}
    </View>
  );
}
