import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Icon, Pill } from '@/components';
import { useTravelNavigation } from './navigation';

interface TravelHeaderProps {
  /** The workspace's first screen has no title. */
  title?: string;
  children?: ReactNode;
}

export function TravelHeader({ title, children }: TravelHeaderProps) {
  const { t } = useTranslation();
  const navigation = useTravelNavigation();
  const root = navigation.getParent();
  const first = title === undefined;
  // With a target, the action still leaves the whole workspace after a screen has asked about unsaved changes.
  const exit = () => root?.dispatch({ ...CommonActions.goBack(), target: root.getState().key });
  return (
    <Header
      title={title ?? t('travel.title')}
      back={!first}
      left={first && <Icon name="airplane" size={22} tone="accentText" />}
      right={
        <>
          {children}
          <Pill
            icon="close"
            label={t('travel.exit')}
            aria-label={t('travel.exitLabel')}
            testID="travel-exit"
            onPress={exit}
          />
        </>
      }
    />
  );
}
