import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, IconTile, Text } from '@/components';
import { installSteps } from '@/services/device/home-screen';
import { dismissInstallHint, usePreferences } from '@/stores/preferences';

/** Shown in a phone's browser until it is closed. */
export function InstallHint() {
  const { t } = useTranslation();
  const dismissed = usePreferences((preferences) => preferences.installHintDismissed);
  const steps = dismissed ? null : installSteps();
  if (!steps) return null;
  return (
    <Card testID="install-hint" className="flex-row items-center gap-3 py-3 pr-1">
      <IconTile name={steps === 'shareSheet' ? 'share-outline' : 'download-outline'} />
      <View className="flex-1">
        <Text bold>{t('install.title')}</Text>
        <Text size="support" tone="muted">
          {t(`install.${steps}`)}
        </Text>
      </View>
      <IconButton
        icon="close"
        tone="muted"
        label={t('common.close')}
        testID="install-hint-close"
        onPress={dismissInstallHint}
      />
    </Card>
  );
}
