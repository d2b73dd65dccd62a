import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Header, Screen } from './Screen';

/** In place of a screen whose row was deleted, or whose link is wrong. */
export function GoneScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header back />}>
      <EmptyState
        icon="search-outline"
        message={t('errors.not_found')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
