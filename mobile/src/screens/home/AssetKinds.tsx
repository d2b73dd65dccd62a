import { isHeld, type Month, totalsByKind } from '@family-ledger/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { KindTile } from '@/features/assets';
import { Breakdown } from '@/features/charts';
import { useAccounts, useHomeCurrency, useNetWorth } from '@/hooks';
import { Section } from './Section';
import { useLinks } from './use-links';

export const AssetKinds = memo(function AssetKinds({ month }: { month: Month }) {
  const { t } = useTranslation();
  const open = useLinks();
  const home = useHomeCurrency();
  const holdings = useNetWorth(useAccounts(), month).at(-1)?.holdings ?? [];
  const rows = totalsByKind(holdings.filter(isHeld)).map((total) => ({
    key: total.kind,
    label: t(`assets.kinds.${total.kind}`),
    leading: <KindTile kind={total.kind} />,
    total,
    testID: `home-kind-${total.kind}`,
    onPress: () => open.assets(month, total.kind),
  }));
  if (rows.length === 0) return null;
  return (
    <Section title={t('assets.title')} testID="home-assets" onPress={() => open.assets(month)}>
      <Breakdown rows={rows} currency={home} />
    </Section>
  );
});
