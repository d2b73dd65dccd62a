import { type Minor, type Month, monthOf, valuationDay } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Money, Text, Touchable } from '@/components';
import { MonthLine, useSpokenTotal } from '@/features/charts';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import { type Scope, useOpenEntries, useStack } from './use-scope';
import { useWorth } from './use-worth';
import { useWording } from './wording';

/** Two points would only repeat the change that is written beneath. */
const FEWEST_DRAWN = 3;

const exactly = (amount: Minor) => ({ amount, pending: 0 });

/** Net worth over the period, and how much of its change was saving. Left out until there is a balance. */
export function Worth({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const navigation = useStack();
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  const open = useOpenEntries(scope);
  const [touched, setTouched] = useState<Month>();
  const { line = [], growth } = useWorth(scope) ?? {};
  const chosen = line.find(({ month }) => month === touched) ?? line.at(-1);
  if (!chosen) return null;

  const date = format.fullDate(valuationDay(chosen.month, scope.today));
  const params = { month: chosen.month < monthOf(scope.today) ? chosen.month : undefined };
  return (
    <ReportCard title={t('assets.netWorth')} aside={date} testID="report-worth">
      <Touchable onPress={() => navigation.popTo('Tabs', { screen: 'Assets', params })} className="min-h-11 pb-1">
        <Money size="headline" amount={chosen.amount} currency={home} testID="report-net-worth" />
        {chosen.approximate && <ApproximateMark />}
        <NeedsRateMark count={chosen.pending} />
      </Touchable>
      {line.length >= FEWEST_DRAWN && (
        <MonthLine
          months={line}
          chosen={chosen.month}
          onChoose={setTouched}
          label={t('assets.netWorth')}
          reading={`${date}, ${spoken(chosen)}`}
          testID="report-worth-chart"
        />
      )}
      {growth ? (
        <>
          <Divider className="mt-2" />
          <FigureRow
            signed
            label={t('reports.worth.change')}
            detail={wording.dates(growth.days)}
            total={exactly(growth.change)}
            testID="report-worth-change"
          />
          <Divider />
          <FigureRow
            signed
            label={t('reports.worth.saved')}
            detail={t('reports.worth.savedDetail')}
            total={{ amount: growth.saved, pending: growth.pending }}
            testID="report-worth-saved"
            onPress={() => open({ ...growth.days, type: undefined })}
          />
          <FigureRow
            signed
            label={t('reports.worth.other')}
            detail={t('reports.worth.otherDetail')}
            total={exactly(growth.other)}
            testID="report-worth-other"
          />
          {growth.newlyRecorded !== 0n && (
            <Text size="caption" tone="muted" className="pb-2">
              {t('reports.worth.newlyRecorded', { amount: format.money(growth.newlyRecorded, home) })}
            </Text>
          )}
        </>
      ) : (
        <Text size="caption" tone="muted" className="pb-2">
          {t('assets.firstMonth')}
        </Text>
      )}
    </ReportCard>
  );
}
