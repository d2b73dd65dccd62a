import { dayWithin, inRange } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { memo, startTransition, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, RowGroup, Screen, SettingsRow } from '@/components';
import type { RootRoutes } from '@/navigation/routes';
import { Cards, IncomeSources, Members, Merchants, Trips } from './breakdowns';
import { Categories } from './Categories';
import { Comparisons } from './Comparisons';
import { FixedCosts } from './FixedCosts';
import { MemberChoice } from './MemberChoice';
import { OverTime } from './OverTime';
import { paramsOf, type Period } from './period';
import { PeriodBar } from './PeriodBar';
import { SummaryCard } from './SummaryCard';
import { type ScopedReport, useReport } from './use-report';
import { type Scope, useScope } from './use-scope';
import { useWording } from './wording';
import { Worth } from './Worth';

interface BodyProps {
  report: ScopedReport;
  onPeriod: (period: Period) => void;
}

function Nothing({ report: { scope }, onPeriod }: BodyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { range, today, firstEntry, period } = scope;
  const add = () => navigation.navigate('Entry', { day: dayWithin(range, today) });
  const action =
    firstEntry === null || period.kind === 'all' || inRange(today, range)
      ? { label: t('reports.empty.add'), onPress: add }
      : { label: t('reports.empty.seeAll'), onPress: () => onPeriod({ kind: 'all' }) };
  const message = t(firstEntry === null ? 'reports.empty.ledger' : 'reports.empty.period');
  return <EmptyState icon="stats-chart" message={message} action={{ ...action, testID: 'report-empty' }} />;
}

/** A review is of the household's whole month or year, once that is over. */
function ReviewLink({ scope: { period, range, today, memberId } }: { scope: Scope }) {
  const { t } = useTranslation();
  const wording = useWording();
  const navigation = useNavigation();
  if ((period.kind !== 'month' && period.kind !== 'year') || range.to >= today || memberId) return null;
  return (
    <RowGroup>
      <SettingsRow
        icon="sparkles"
        label={t('reports.review.title', { period: wording.period(period) })}
        testID="report-review"
        onPress={() => navigation.navigate('PeriodReview', paramsOf(period))}
      />
    </RowGroup>
  );
}

const Details = memo(function Details({ report }: { report: ScopedReport }) {
  return (
    <>
      {report.figures.count > 0 && (
        <>
          <ReviewLink scope={report.scope} />
          <Comparisons report={report} />
          <Categories report={report} />
          <Trips report={report} />
          <FixedCosts report={report} />
          <Merchants report={report} />
          <Members report={report} />
          <Cards report={report} />
          <IncomeSources report={report} />
        </>
      )}
      <Worth scope={report.scope} />
    </>
  );
});

const Body = memo(function Body({ report, onPeriod }: BodyProps) {
  // The details are drawn after the figures above them, so that those never wait.
  const [detailed, setDetailed] = useState<ScopedReport>();
  useEffect(() => startTransition(() => setDetailed(report)), [report]);
  return (
    <>
      {report.figures.count > 0 ? (
        <>
          <SummaryCard report={report} name="report" />
          <OverTime report={report} onPeriod={onPeriod} />
        </>
      ) : (
        <Nothing report={report} onPeriod={onPeriod} />
      )}
      {detailed && <Details report={detailed} />}
    </>
  );
});

export function ReportsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'Reports'>>();
  const scope = useScope();
  const report = useReport(scope);
  const showPeriod = useCallback((period: Period) => navigation.setParams(paramsOf(period)), [navigation]);
  const members = (
    <MemberChoice memberId={scope?.memberId} onChange={(id) => navigation.setParams({ member_id: id })} />
  );
  return (
    <Screen
      testID="reports"
      header={
        <>
          <Header back title={t('reports.title')} right={members} />
          {scope && <PeriodBar scope={scope} onChange={showPeriod} />}
        </>
      }
    >
      {report && <Body report={report} onPeriod={showPeriod} />}
    </Screen>
  );
}
