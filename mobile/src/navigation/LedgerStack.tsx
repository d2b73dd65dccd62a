import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useTravelToReopen } from '@/hooks/travel-place';
import { LedgerScreen } from '@/screens/ledger';
import { PinScreen } from '@/screens/lock';
import { SpareInvitation } from '@/screens/sign-in';
import { RefusalToast, UnsentChangesScreen } from '@/screens/sync';
import { openingLink } from '@/services/device/links';
import { useFetchAhead } from '@/services/later-code';
import { Container } from './Container';
import { FETCHED_AHEAD } from './fetched-ahead';
import { later } from './later';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { sceneLayout, STACK_OPTIONS } from './stack';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<RootRoutes>();
const RISING = { animation: 'slide_from_bottom' } as const;

const namesAScreen = (url: string | null) => /^(https?:\/\/[^/]+|familyledger:\/)\/+\w/.test(url ?? '');

/** Travel Mode opens where it was left, unless a link asks for something else. */
function useInitialState() {
  const params = useTravelToReopen();
  const [state] = useState(() =>
    params && !namesAScreen(openingLink()) ? { routes: [{ name: 'Tabs' }, { name: 'Travel', params }] } : undefined,
  );
  return state;
}

export function LedgerStack() {
  useFetchAhead(FETCHED_AHEAD);
  return (
    <Container linking={linking} initialState={useInitialState()}>
      <Navigator screenOptions={STACK_OPTIONS}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Travel" component={later('TravelWorkspace')} options={{ ...RISING, gestureEnabled: false }} />
        <Group screenLayout={sceneLayout}>
          <Screen name="Entry" component={later('EntryScreen')} options={RISING} />
          <Screen name="Entries" getComponent={() => LedgerScreen} />
          <Screen name="Reports" component={later('ReportsScreen')} />
          <Screen name="CategoryReport" component={later('CategoryReportScreen')} />
          <Screen name="PeriodReview" component={later('PeriodReviewScreen')} />
          <Screen name="Paste" component={later('PasteScreen')} />
          <Screen name="Review" component={later('ReviewScreen')} />
          <Screen name="Inbox" component={later('InboxScreen')} />
          <Screen name="Categories" component={later('CategoriesScreen')} />
          <Screen name="Cards" component={later('CardsScreen')} />
          <Screen name="Card" component={later('CardScreen')} />
          <Screen name="CardForm" component={later('CardFormScreen')} />
          <Screen name="Rates" component={later('RatesScreen')} />
          <Screen name="Rules" component={later('RulesScreen')} />
          <Screen name="RuleForm" component={later('RuleFormScreen')} />
          <Screen name="Account" component={later('AccountScreen')} />
          <Screen name="Balances" component={later('BalancesScreen')} />
          <Screen name="AccountForm" component={later('AccountFormScreen')} />
          <Screen name="Import" component={later('ImportScreen')} />
          <Screen name="Pin" getComponent={() => PinScreen} />
          <Screen name="SettleUp" component={later('SettleUpScreen')} />
          <Screen name="SettlingSettings" component={later('SettlingSettingsScreen')} />
          <Screen name="Owed" component={later('OwedScreen')} />
          <Screen name="RecentlyDeleted" component={later('RecentlyDeletedScreen')} />
          <Screen name="UnsentChanges" getComponent={() => UnsentChangesScreen} />
          <Screen name="Clashes" component={later('ClashesScreen')} />
        </Group>
      </Navigator>
      <RefusalToast />
      <SpareInvitation />
    </Container>
  );
}
