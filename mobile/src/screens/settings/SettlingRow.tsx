import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components';
import { useHousehold } from '@/hooks';

export function SettlingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settling_up } = useHousehold();
  return (
    <SettingsRow
      icon="people-outline"
      label={t('settling.title')}
      value={t(settling_up ? 'settling.settings.on' : 'settling.settings.off')}
      testID="settings-settling"
      onPress={() => navigation.navigate('SettlingSettings')}
    />
  );
}
