import { addMonths, daysBetween, type Month, periodOf, periodRange, yearOf } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconButton, IconTile, Text, Touchable } from '@/components';
import { useEntries, useStartDay, useToday } from '@/hooks';
import { useFirstEntryDay } from '@/hooks/tallies';
import { useFormat } from '@/i18n';
import type { PeriodParams } from '@/navigation/routes';
import { putReviewAway, usePreferences } from '@/stores/preferences';

const OFFERED_DAYS = 7;

function Offer({ month, startDay }: { month: Month; startDay: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [anySpending] = useEntries({ ...periodRange(month, startDay), type: 'expense' }) ?? [];
  if (!anySpending) return null;
  const year = yearOf(month);
  const link = (period: string, params: PeriodParams, testID: string) => (
    <Touchable
      testID={testID}
      onPress={() => navigation.navigate('PeriodReview', params)}
      className="min-h-11 grow justify-center"
    >
      <Text bold size="support" tone="accentText">
        {t('reports.review.title', { period })}
      </Text>
    </Touchable>
  );
  return (
    <Card tint="accent" testID="home-review" className="flex-row items-center gap-2.5 py-0.5 pr-1">
      <Icon name="sparkles" size={18} tone="accentText" />
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        {link(format.monthName(month), { month }, 'home-review-month')}
        {month.endsWith('-12') && link(t('kit.year', { year: String(year) }), { year }, 'home-review-year')}
      </View>
      <IconButton
        icon="close"
        tone="muted"
        label={t('common.close')}
        testID="home-review-close"
        onPress={() => putReviewAway(month)}
      />
    </Card>
  );
}

/** For a month's first days, until it is closed: the review of the month before, and after December that of the year. */
export const ReviewOffer = memo(function ReviewOffer() {
  const today = useToday();
  const startDay = useStartDay();
  const putAway = usePreferences((preferences) => preferences.reviewPutAway);
  const thisMonth = periodOf(today, startDay);
  const month = addMonths(thisMonth, -1);
  const isEarly = daysBetween(periodRange(thisMonth, startDay).from, today) < OFFERED_DAYS;
  return isEarly && putAway !== month && <Offer month={month} startDay={startDay} />;
});

/** Opens Reports on the month that Home shows. It is left out until there is an entry. */
export const ReportsLink = memo(function ReportsLink({ month }: { month: Month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useFirstEntryDay() === null) return null;
  return (
    <Card
      testID="home-reports"
      onPress={() => navigation.navigate('Reports', { month })}
      className="flex-row items-center gap-3 py-2.5 pr-3"
    >
      <IconTile name="stats-chart" />
      <View className="flex-1">
        <Text bold>{t('reports.title')}</Text>
        <Text size="caption" tone="muted">
          {t('reports.invitation')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
});
