import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useFormat } from '@/i18n';
import { HowToStart, FigureTile } from './FigureTile';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

const LONGEST_DAILY_FIGURE = 10;

export function BudgetCard({ overview: { month, home, budget } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const spoken = useSpokenTotal(home);
  const open = useLinks();
  const title = t('home.budget.left');
  const card = { title, testID: 'home-budget-left', onPress: () => open.budgets(month) };
  if (!budget.allowance?.progress) {
    return (
      <FigureTile {...card} unset amount={0n} spoken={`${title}, ${t('home.budget.start')}`}>
        <HowToStart label={t('home.budget.start')} />
      </FigureTile>
    );
  }

  const { remaining, perDay, daysLeft, progress } = budget.allowance;
  const { pending } = budget.budgeted;
  const over = progress.state === 'over';
  const daily = perDay !== null && format.money(perDay, home);
  const remark = daily
    ? t('home.budget.perDay', {
        amount: daily.length > LONGEST_DAILY_FIGURE ? format.shortMoney(perDay, home) : daily,
        count: daysLeft,
      })
    : t(over ? 'home.budget.over' : 'home.budget.used', { percent: format.percent(progress.percent) });
  return (
    <FigureTile {...card} amount={remaining} spoken={`${title}, ${spoken({ amount: remaining, pending })}, ${remark}`}>
      <View className="h-5 justify-center">
        <ProgressBar percent={progress.percent} over={over} />
      </View>
      <Text size="caption" tone={over ? 'danger' : 'muted'} testID="home-budget-remark">
        {remark}
      </Text>
      <NeedsRateMark count={pending} />
    </FigureTile>
  );
}
