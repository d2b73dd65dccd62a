import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, IconButton, Money, Text, Touchable } from '@/components';
import { SplitBar, useSpokenTotal } from '@/features/charts';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { MonthFigure } from './MonthFigure';
import { MonthRemark } from './MonthRemark';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

/** The month's expense, how it splits, and what it leaves of the income. */
export function MonthCard({ overview, onThisMonth }: { overview: Overview; onThisMonth: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const open = useLinks();
  const { month, thisMonth, home, summary, upcoming, approximate } = overview;
  const { expense, everyday, travel, income, net } = summary;
  const spoken = useSpokenTotal(home);
  const running = month === thisMonth;
  const title = running ? t('home.spentThisMonth') : t('home.spentIn', { month: format.monthName(month) });
  const included =
    upcoming.expense.amount !== 0n &&
    t('home.includesUpcoming', { amount: format.money(upcoming.expense.amount, home) });
  const spent = { month, type: 'expense' } as const;
  return (
    <Card hero testID="home-month" className="px-5 pb-1 pt-4">
      <Touchable
        aria-label={[title, spoken(expense), included, approximate && t('common.approximate')]
          .filter(Boolean)
          .join(', ')}
        onPress={() => open.ledger(spent)}
        className="items-center"
      >
        <View className={`max-w-full flex-row flex-wrap justify-center gap-x-1 ${running ? 'px-0' : 'px-6'}`}>
          <Text size="support" tone="muted" className="max-w-full text-center">
            {title}
          </Text>
          {included && (
            <Text size="support" tone="muted" testID="home-includes-upcoming" className="max-w-full text-center">
              {included}
            </Text>
          )}
          {approximate && <ApproximateMark className="self-center" testID="home-approximate" />}
        </View>
        <Money size="hero" share={0.97} amount={expense.amount} currency={home} testID="home-expense" />
      </Touchable>
      {!running && (
        <IconButton
          icon="today-outline"
          tone="accentText"
          label={t('home.toThisMonth')}
          testID="home-this-month"
          onPress={onThisMonth}
          className="absolute right-1.5 top-0.5"
        />
      )}
      <MonthRemark overview={overview} />
      <NeedsRateMark
        count={expense.pending}
        onPress={() => open.ledger({ ...spent, pending: true })}
        className="-mb-2 self-center"
      />
      <SplitBar
        parts={[
          { amount: everyday.amount, color: colors.accent },
          { amount: travel.amount, color: colors.travel },
        ]}
      />
      <View className="mt-0.5 flex-row">
        <MonthFigure
          brief
          label={t('home.everyday')}
          dot={colors.accent}
          total={everyday}
          filter={{ ...spent, scope: 'everyday' }}
          testID="home-everyday"
        />
        <MonthFigure
          brief
          right
          label={t('home.travel')}
          dot={colors.travel}
          total={travel}
          filter={{ ...spent, scope: 'travel' }}
          testID="home-travel"
        />
      </View>
      <Divider />
      <View className="flex-row">
        <MonthFigure
          label={t('common.income')}
          tone={income.amount > 0n ? 'good' : 'ink'}
          total={income}
          filter={{ month, type: 'income' }}
          testID="home-income"
        />
        <MonthFigure brief right signed label={t('home.net')} total={net} filter={{ month }} testID="home-net" />
      </View>
      {upcoming.income.amount > 0n && (
        <Text size="caption" tone="muted" testID="home-upcoming-income" className="pb-2">
          {t('home.includesUpcomingIncome', { amount: format.money(upcoming.income.amount, home) })}
        </Text>
      )}
    </Card>
  );
}
