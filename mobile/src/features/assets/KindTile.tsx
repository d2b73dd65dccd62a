import type { AssetKind } from '@family-ledger/core';

import { type IconName, IconTile } from '@/components/base/Icon';

const ICONS: Record<AssetKind, IconName> = {
  cash: 'cash',
  savings: 'wallet',
  investment: 'trending-up',
  real_estate: 'business',
  loan: 'document-text',
};

export function KindTile({ kind }: { kind: AssetKind }) {
  return <IconTile name={ICONS[kind]} />;
}
