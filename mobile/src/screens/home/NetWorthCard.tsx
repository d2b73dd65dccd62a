import type { Month } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import { changeTone, useWorthChange } from '@/features/assets';
import { Sparkline, useSpokenTotal } from '@/features/charts';
import { ApproximateMark, NeedsRateMark } from '@/features/sync';
import { firstRecorded, useAccounts, useHomeCurrency, useNetWorth } from '@/hooks';
import { HowToStart, FigureTile } from './FigureTile';
import { useLinks } from './use-links';

export const NetWorthCard = memo(function NetWorthCard({ month }: { month: Month }) {
  const { t } = useTranslation();
  const spoken = useSpokenTotal(useHomeCurrency());
  const changeOf = useWorthChange();
  const open = useLinks();
  const line = useNetWorth(useAccounts(), month);
  const worth = line.at(-1);
  const title = t('assets.netWorth');
  const card = { title, testID: 'home-net-worth', onPress: () => open.assets(month) };
  if (!worth?.holdings.length) {
    return (
      <FigureTile {...card} unset amount={0n} spoken={`${title}, ${t('assets.add')}`}>
        <HowToStart label={t('assets.add')} />
      </FigureTile>
    );
  }

  const tone = changeTone(worth.change);
  const approximate = worth.approximate && t('common.approximate');
  // Then the line of change already says that the rate is old.
  const unmoved = worth.change === 0n && worth.newlyRecorded === 0n;
  return (
    <FigureTile
      {...card}
      amount={worth.amount}
      spoken={[title, spoken(worth), approximate, changeOf(worth)].filter(Boolean).join(', ')}
    >
      <Sparkline values={line.slice(firstRecorded(line)).map(({ amount }) => amount)} tone={tone} />
      <Text size="caption" tone={tone} testID="home-net-worth-change">
        {changeOf(worth, 'shortMoney')}
      </Text>
      {approximate && !unmoved && <ApproximateMark />}
      <NeedsRateMark count={worth.pending} />
    </FigureTile>
  );
});
