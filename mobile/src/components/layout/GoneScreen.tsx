import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Header, Screen } from './Screen';

/** In place of a screen whose row was deleted or is not this member's to edit, or whose link is wrong. */
export function GoneScreen({ reason = 'not_found' }: { reason?: 'not_found' | 'keeper_only' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header back />}>
      <EmptyState
        icon={reason === 'not_found' ? 'search-outline' : 'lock-closed-outline'}
        message={t(`errors.${reason}`)}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
