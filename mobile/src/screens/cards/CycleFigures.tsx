import type { CardSpend } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money, ProgressBar, Text } from '@/components';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

/** What a card spent in a cycle, and how far that is towards its goal. */
export function CycleFigures({ spend: { spent, goal, progress }, hero }: { spend: CardSpend; hero?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const over = progress?.state === 'over';
  const standing = progress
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
          {standing}
        </Text>
      </View>
      {progress && <ProgressBar percent={progress.percent} over={over} height={hero ? 8 : 6} label={t('cards.goal')} />}
      <NeedsRateMark count={spent.pending} className={hero ? 'self-center' : ''} />
    </View>
  );
}
