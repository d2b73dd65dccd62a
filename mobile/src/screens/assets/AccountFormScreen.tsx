import { ASSET_KINDS, mayEdit } from '@family-ledger/core';
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, GoneScreen, Header, Screen } from '../../components';
import { useHousehold, useMe, useRowsById } from '../../hooks';
import type { RootRoutes } from '../../navigation/routes';
import { AccountForm } from './AccountForm';

export function AccountFormScreen() {
  const { t } = useTranslation();
  const { id, kind } = useRoute<RouteProp<RootRoutes, 'AccountForm'>>().params ?? {};
  const account = useRowsById('asset_account').get(id ?? '');
  const household = useHousehold();
  const me = useMe();
  if (id && !account) return <GoneScreen />;
  if (account && !mayEdit({ entity: 'asset_account', row: account }, me.id, household)) {
    return (
      <Screen header={<Header back title={account.name} />}>
        <EmptyState icon="lock-closed" message={t('assets.keeperOnly')} />
      </Screen>
    );
  }
  return <AccountForm account={account} kind={ASSET_KINDS.find((known) => known === kind) ?? 'savings'} />;
}
