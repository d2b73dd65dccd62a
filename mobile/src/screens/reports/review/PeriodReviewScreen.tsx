import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  Icon,
  IconTile,
  RowGroup,
  Screen,
  Text,
  toast,
  Touchable,
  useFailureToast,
} from '@/components';
import { shareText } from '@/services/device/share';
import { paramsOf } from '../period';
import { SummaryCard } from '../SummaryCard';
import { type ScopedReport, useReport } from '../use-report';
import { useOpenEntries, useScope, useStack } from '../use-scope';
import { useWording } from '../wording';
import type { Remark } from './sentences';
import { useRemarks } from './use-remarks';

function RemarkRow({ remark: { topic, icon, sentences }, onPress }: { remark: Remark; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable testID={`review-${topic}`} onPress={onPress} className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2 pb-0.5">
        <IconTile name={icon} size={28} />
        <Text bold size="support" tone="muted" className="flex-1">
          {t(`reports.review.topics.${topic}`)}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      {sentences.map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
    </Touchable>
  );
}

function Review({ report }: { report: ScopedReport }) {
  const { t } = useTranslation();
  const wording = useWording();
  const navigation = useStack();
  const showFailure = useFailureToast();
  const { scope, figures } = report;
  const open = useOpenEntries(scope);
  const remarks = useRemarks(report);
  const title = t('reports.review.title', { period: wording.period(scope.period) });
  const dates = scope.startDay > 1 && wording.dates(scope.range);
  const toReport = () => navigation.navigate('Reports', paramsOf(scope.period), { pop: true });
  const header = <Header back title={title} />;
  if (figures.count === 0) {
    return (
      <Screen testID="review" header={header}>
        <EmptyState
          icon="sparkles"
          message={t('reports.empty.period')}
          action={{ label: t('reports.review.toReport'), onPress: toReport }}
        />
      </Screen>
    );
  }

  async function share() {
    const paragraphs = (remarks ?? []).map(({ sentences }) => sentences.join('\n'));
    try {
      const how = await shareText([dates ? `${title}\n${dates}` : title, ...paragraphs].join('\n\n'));
      if (how === 'copied') toast(t('reports.review.copied'));
    } catch (error) {
      showFailure(error);
    }
  }

  const footer = (
    <Button
      icon="share-outline"
      label={t('reports.review.share')}
      testID="review-share"
      disabled={!remarks}
      onPress={share}
    />
  );
  return (
    <Screen testID="review" header={header} footer={footer}>
      {dates && (
        <Text size="support" tone="muted" className="text-center">
          {dates}
        </Text>
      )}
      <SummaryCard report={report} name="review" />
      {remarks && (
        <RowGroup>
          {remarks.map((remark) => (
            <RemarkRow
              key={remark.topic}
              remark={remark}
              onPress={remark.filter ? () => open(remark.filter) : toReport}
            />
          ))}
        </RowGroup>
      )}
      <Button variant="quiet" label={t('reports.review.toReport')} testID="review-report" onPress={toReport} />
    </Screen>
  );
}

/** A month or a year of the whole household, told in sentences. */
export function PeriodReviewScreen() {
  const scope = useScope();
  const report = useReport(useMemo(() => scope && { ...scope, memberId: undefined }, [scope]));
  return report ? <Review report={report} /> : <Screen header={<Header back />}>{null}</Screen>;
}
