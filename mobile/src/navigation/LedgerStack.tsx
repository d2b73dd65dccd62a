import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { usePreloadedCalendar } from '@/components';
import { useTravelToReopen } from '@/hooks/travel-place';
import { AccountFormScreen, AccountScreen } from '@/screens/assets';
import { CategoriesScreen } from '@/screens/budgets';
import { CardFormScreen, CardScreen, CardsScreen } from '@/screens/cards';
import { ClashesScreen } from '@/screens/clashes';
import { EntryScreen } from '@/screens/entry';
import { ImportScreen } from '@/screens/import';
import { PinScreen } from '@/screens/lock';
import { InboxScreen, PasteScreen, ReviewScreen, usePreloadedMessages } from '@/screens/messages';
import { RatesScreen } from '@/screens/rates';
import { RecentlyDeletedScreen } from '@/screens/recently-deleted';
import { RuleFormScreen, RulesScreen } from '@/screens/recurring';
import { SpareInvitation } from '@/screens/sign-in';
import { RefusalToast, UnsentChangesScreen } from '@/screens/sync';
import { TravelWorkspace } from '@/screens/travel';
import { openingLink } from '@/services/device/links';
import { Container } from './Container';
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
  usePreloadedCalendar();
  usePreloadedMessages();
  return (
    <Container linking={linking} initialState={useInitialState()}>
      <Navigator screenOptions={STACK_OPTIONS}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Travel" getComponent={() => TravelWorkspace} options={{ ...RISING, gestureEnabled: false }} />
        <Group screenLayout={sceneLayout}>
          <Screen name="Entry" getComponent={() => EntryScreen} options={RISING} />
          <Screen name="Paste" getComponent={() => PasteScreen} />
          <Screen name="Review" getComponent={() => ReviewScreen} />
          <Screen name="Inbox" getComponent={() => InboxScreen} />
          <Screen name="Categories" getComponent={() => CategoriesScreen} />
          <Screen name="Cards" getComponent={() => CardsScreen} />
          <Screen name="Card" getComponent={() => CardScreen} />
          <Screen name="CardForm" getComponent={() => CardFormScreen} />
          <Screen name="Rates" getComponent={() => RatesScreen} />
          <Screen name="Rules" getComponent={() => RulesScreen} />
          <Screen name="RuleForm" getComponent={() => RuleFormScreen} />
          <Screen name="Account" getComponent={() => AccountScreen} />
          <Screen name="AccountForm" getComponent={() => AccountFormScreen} />
          <Screen name="Import" getComponent={() => ImportScreen} />
          <Screen name="Pin" getComponent={() => PinScreen} />
          <Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
          <Screen name="UnsentChanges" getComponent={() => UnsentChangesScreen} />
          <Screen name="Clashes" getComponent={() => ClashesScreen} />
        </Group>
      </Navigator>
      <RefusalToast />
      <SpareInvitation />
    </Container>
  );
}
