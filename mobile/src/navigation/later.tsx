import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Screen } from '@/components';
import type * as screens from './later-screens';
import { screensCode } from './screens-code';

type Screens = typeof screens;

function NotFetched() {
  const { t } = useTranslation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const retry = { label: t('common.retry'), onPress: screensCode.load };
  return (
    <Screen header={<Header back={!isTab} />}>
      <EmptyState icon="cloud-offline-outline" message={t('errors.offline')} action={retry} />
    </Screen>
  );
}

const standInFor = (name: keyof Screens) =>
  function LaterScreen(props: object) {
    const { code, failed } = screensCode.useCode();
    const Loaded = code?.[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    return failed ? <NotFetched /> : null;
  };

const standIns: Partial<Record<keyof Screens, ComponentType>> = {};

/** A route's `component`, for a screen in later-screens.ts. */
export const later = <Name extends keyof Screens>(name: Name) => (standIns[name] ??= standInFor(name)) as Screens[Name];
