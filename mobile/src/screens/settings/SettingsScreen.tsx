import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Header, Screen, SectionTitle, Text } from '@/components';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { InviteCode } from './InviteCode';
import { LedgerSection } from './LedgerSection';
import { Members } from './Members';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />} testID="settings">
      <SectionTitle title={t('settings.sections.members')} />
      <Members />
      <InviteCode />
      <LedgerSection />
      <DeviceSection />
      <AccountSection />
      <Text size="caption" tone="muted" className="pt-2 text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
