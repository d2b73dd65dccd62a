import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import type { TabRoutes } from './routes';
import { useOwnParams } from './use-own-params';

const ICONS = {
  Home: 'home',
  Ledger: 'receipt',
  Budgets: 'pie-chart',
  Assets: 'wallet',
  Settings: 'settings',
} as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  active: boolean;
}

const Tab = memo(function Tab({ route, active, navigation }: TabProps) {
  const { t } = useTranslation();
  const name = route.name as keyof TabRoutes;
  const own = useOwnParams(route.params, active);
  const onPress = () => {
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (defaultPrevented) return;
    if (!active) navigation.navigate(route.name, own.current);
    else if (route.params) navigation.navigate(route.name);
  };
  const tone = active ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      testID={`tab-${name.toLowerCase()}`}
      onPress={onPress}
      className="min-h-[60px] flex-1 items-center gap-0.5 pb-1.5 pt-2"
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} size={23} tone={tone} />
      <Text size="tiny" bold={active} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} selectable={false}>
        {t(`kit.tabs.${name}`)}
      </Text>
      <View className={`mt-px h-1 w-1 rounded-full ${active ? 'bg-accent-text' : 'bg-transparent'}`} />
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <Tab key={route.key} route={route} active={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}
