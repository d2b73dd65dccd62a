import { type AssetKind, type EntryFilter, type Month, monthOf } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';

import { useToday } from '@/hooks';

/** The other tabs, opened on what one of Home's figures is made of. */
export function useLinks() {
  const navigation = useNavigation();
  const thisMonth = monthOf(useToday());
  return {
    ledger: (params: EntryFilter) => navigation.navigate('Tabs', { screen: 'Ledger', params }),
    budgets: (month: Month) => navigation.navigate('Tabs', { screen: 'Budgets', params: { month } }),
    assets: (month: Month, kind?: AssetKind) =>
      navigation.navigate('Tabs', { screen: 'Assets', params: { kind, month: month < thisMonth ? month : undefined } }),
  };
}
