import { type AssetKind, type Month, monthOf } from '@family-ledger/core';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, Pill, Screen } from '@/components';
import { WorthSplit } from '@/features/assets';
import { useAccounts, useNetWorth, useSnapshots, useToday } from '@/hooks';
import type { TabRoutes } from '@/navigation/routes';
import { AccountGroups } from './AccountGroups';
import { viewFor } from './assets-view';
import { KindFilter } from './KindFilter';
import { WorthCard } from './WorthCard';

export function AssetsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tab = useNavigation<BottomTabNavigationProp<TabRoutes, 'Assets'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Assets'>>();
  const thisMonth = monthOf(useToday());
  const all = useAccounts();
  const snapshots = useSnapshots();
  const {
    kinds,
    kind,
    month: linked,
    last,
  } = useMemo(
    () => viewFor(params ?? {}, { accounts: all, snapshots }, thisMonth),
    [params, all, snapshots, thisMonth],
  );
  const line = useNetWorth(all, last, kind);

  // A slide along the chart is not worth a change of address. It holds until the next link is followed.
  const [touched, setTouched] = useState<{ month: Month; since: typeof params }>();
  const month = touched && touched.since === params ? touched.month : linked;
  const point = line.find((each) => each.month === month) ?? line.at(-1);
  const showKind = (next: AssetKind | undefined) =>
    tab.replaceParams({ kind: next, month: month === thisMonth ? undefined : month });
  const add = {
    label: t('assets.add'),
    testID: 'assets-add',
    onPress: () => navigation.navigate('AccountForm', { kind }),
  };
  const toToday = point?.month !== thisMonth && (
    <Pill
      icon="today-outline"
      label={t('common.today')}
      testID="assets-today"
      onPress={() => tab.replaceParams({ kind })}
    />
  );
  // A new account's balance is today's, so a past month would not show it.
  const header = <Header title={t('assets.title')} right={toToday || <Pill icon="add" {...add} />} />;

  if (all.length === 0 || !point) {
    return (
      <Screen testID="assets" header={<Header title={t('assets.title')} />}>
        <EmptyState icon="wallet" message={t('assets.empty')} action={add} />
      </Screen>
    );
  }
  return (
    <Screen testID="assets" header={header}>
      {kinds.length > 1 && <KindFilter kinds={kinds} kind={kind} onChange={showKind} />}
      <WorthCard
        title={kind ? t(`assets.groups.${kind}`) : t('assets.netWorth')}
        line={line}
        point={point}
        onChoose={(next) => setTouched({ month: next, since: params })}
        split={!kind && <WorthSplit worth={point} name="assets" onDebts={() => showKind('loan')} />}
      />
      {all.filter((account) => !account.archived).length > 1 && (
        <Button
          small
          variant="secondary"
          icon="create-outline"
          label={t('assets.all.title')}
          testID="assets-update-all"
          onPress={() => navigation.navigate('Balances')}
        />
      )}
      <AccountGroups worth={point} />
    </Screen>
  );
}
