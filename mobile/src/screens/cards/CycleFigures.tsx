import type { CardSpend } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money, Text } from '@/components';
import { GoalBar, useGoalWords } from '@/features/cards';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

/** What a card spent in a cycle, and how far that is towards its goal. */
export function CycleFigures({ spend, hero }: { spend: CardSpend; hero?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const { spent, goal, progress } = spend;
  const words = useGoalWords(spend);
  const over = spend.standing?.state === 'over';
  const share = progress
    ? t('cards.ofGoal', { percent: format.percent(progress.percent), goal: format.money(goal, home) })
    : t('cards.noGoal');
  return (
    <View className="gap-2.5">
      <View className={hero ? 'items-center' : 'flex-row flex-wrap items-baseline justify-between gap-x-3'}>
        <Money
          amount={spent.amount}
          currency={home}
          size={hero ? 'hero' : 'figure'}
          share={1}
          tone={over ? 'danger' : 'ink'}
          testID="card-spent"
        />
        <Text tabular size="support" tone={over ? 'danger' : 'muted'} testID="card-goal">
          {share}
        </Text>
      </View>
      <GoalBar spend={spend} height={hero ? 8 : 6} label={t('cards.goal')} />
      {words && (
        <Text tabular size="support" tone={words.tone} testID="card-standing" className={hero ? 'text-center' : ''}>
          {words.text}
        </Text>
      )}
      {spend.approximate && <ApproximateMark className={hero ? 'text-center' : ''} />}
      <NeedsRateMark count={spent.pending} className={hero ? 'self-center' : ''} />
    </View>
  );
}
