import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/screens/home';
import { LedgerScreen } from '@/screens/ledger';
import { later } from './later';
import type { TabRoutes } from './routes';
import { Scene } from './Scene';
import { STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();
const tabLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** `getComponent` leaves a screen's code unevaluated until it is first opened. */
export function Tabs() {
  return (
    <Navigator backBehavior="history" tabBar={tabBar} screenOptions={STACK_OPTIONS} screenLayout={tabLayout}>
      <Screen name="Home" getComponent={() => HomeScreen} />
      <Screen name="Ledger" getComponent={() => LedgerScreen} />
      <Screen name="Budgets" component={later('BudgetsScreen')} />
      <Screen name="Assets" component={later('AssetsScreen')} />
      <Screen name="Settings" component={later('SettingsScreen')} />
    </Navigator>
  );
}
