import { ASSET_KINDS } from '@family-ledger/core';
import { type RouteProp, useRoute } from '@react-navigation/native';

import { GoneScreen } from '@/components';
import { useRowsById } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import type { RootRoutes } from '@/navigation/routes';
import { AccountForm } from './AccountForm';

export function AccountFormScreen() {
  const { id, kind } = useRoute<RouteProp<RootRoutes, 'AccountForm'>>().params ?? {};
  const account = useRowsById('asset_account').get(id ?? '');
  const mayEdit = useMayEdit();
  if (id && !account) return <GoneScreen />;
  if (account && !mayEdit({ entity: 'asset_account', row: account })) return <GoneScreen reason="keeper_only" />;
  return <AccountForm account={account} kind={ASSET_KINDS.find((known) => known === kind)} />;
}
