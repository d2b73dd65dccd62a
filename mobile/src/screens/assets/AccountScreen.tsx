import { type AssetAccount, type AssetSnapshot, historiesOf } from '@family-ledger/core';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GoneScreen, Header, IconButton, Screen, Text } from '@/components';
import { useRowsById, useSnapshots } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import type { RootRoutes } from '@/navigation/routes';
import { AccountStanding } from './AccountStanding';
import { ArchiveControls } from './ArchiveControls';
import { BalanceHistory } from './BalanceHistory';
import { BalanceSheet } from './BalanceSheet';
import { TargetCard } from './TargetCard';

function AccountDetail({ account }: { account: AssetAccount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshots = useSnapshots();
  const history = historiesOf(snapshots).get(account.id) ?? [];
  const keeps = useMayEdit()({ entity: 'asset_account', row: account });
  const [sheet, setSheet] = useState<{ snapshot?: AssetSnapshot } | null>(null);
  const edit = (
    <IconButton
      icon="create-outline"
      label={t('assets.edit')}
      testID="account-edit"
      onPress={() => navigation.navigate('AccountForm', { id: account.id })}
      className="-mr-2"
    />
  );
  return (
    <Screen
      header={<Header back title={account.name} right={keeps && edit} />}
      footer={
        !account.archived && <Button label={t('assets.update')} testID="account-update" onPress={() => setSheet({})} />
      }
    >
      <AccountStanding account={account} />
      <TargetCard account={account} history={history} keeps={keeps} />
      <BalanceHistory account={account} history={history} onPress={(snapshot) => setSheet({ snapshot })} />
      {keeps ? (
        <ArchiveControls account={account} history={history} />
      ) : (
        <Text size="support" tone="muted" className="px-4 py-2 text-center">
          {t('assets.keeperOnly')}
        </Text>
      )}
      {sheet && <BalanceSheet {...sheet} account={account} history={history} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

export function AccountScreen() {
  const { params } = useRoute<RouteProp<RootRoutes, 'Account'>>();
  const account = useRowsById('asset_account').get(params.id);
  return account ? <AccountDetail account={account} /> : <GoneScreen />;
}
