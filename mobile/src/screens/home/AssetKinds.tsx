import { isHeld, type Month, totalsByKind } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { KindTile, WorthSplit } from '@/features/assets';
import { Breakdown } from '@/features/charts';
import { useAccounts, useHomeCurrency, useNetWorth } from '@/hooks';
import { Section } from './Section';
import { useLinks } from './use-links';

export const AssetKinds = memo(function AssetKinds({ month }: { month: Month }) {
  const { t } = useTranslation();
  const open = useLinks();
  const home = useHomeCurrency();
  const worth = useNetWorth(useAccounts(), month).at(-1);
  const totals = totalsByKind(worth?.holdings.filter(isHeld) ?? []);
  const rows = totals
    .filter(({ kind }) => kind !== 'loan')
    .map((total) => ({
      key: total.kind,
      label: t(`assets.groups.${total.kind}`),
      leading: <KindTile kind={total.kind} />,
      total,
      testID: `home-kind-${total.kind}`,
      onPress: () => open.assets(month, total.kind),
    }));
  if (!worth || totals.length === 0) return null;
  return (
    <Section title={t('assets.title')} testID="home-assets" onPress={() => open.assets(month)}>
      <WorthSplit worth={worth} name="home" onDebts={() => open.assets(month, 'loan')} />
      <Breakdown rows={rows} currency={home} />
    </Section>
  );
});
