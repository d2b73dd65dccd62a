import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker, RowGroup, SectionTitle, SettingsRow } from '@/components';
import { LanguageSheet, useAttempt, useLanguageChoice } from '@/features/account';
import { useSyncStatus } from '@/hooks';
import { useHasBiometrics } from '@/hooks/biometrics';
import { useFormat } from '@/i18n';
import { allowBiometrics, useLock } from '@/stores/lock';
import { chooseTheme, THEME_CHOICES, usePreferences } from '@/stores/preferences';

export function DeviceSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const language = useLanguageChoice();
  const theme = usePreferences((preferences) => preferences.theme);
  const lock = useLock((state) => state.settings);
  const hasBiometrics = useHasBiometrics();
  const { unsentCount, refusedCount, setAside } = useSyncStatus();
  const [picking, setPicking] = useState<'language' | 'theme' | null>(null);

  const waiting = unsentCount + refusedCount + setAside;
  const themes = THEME_CHOICES.map((value) => ({
    value,
    label: t(`settings.theme.choices.${value}`),
    testID: `theme-${value}`,
  }));
  const close = () => setPicking(null);
  return (
    <>
      <SectionTitle title={t('settings.sections.device')} />
      <RowGroup>
        <SettingsRow
          icon="globe-outline"
          label={t('settings.language.title')}
          value={language.label}
          testID="settings-language"
          onPress={() => setPicking('language')}
        />
        <SettingsRow
          icon="contrast-outline"
          label={t('settings.theme.title')}
          value={t(`settings.theme.choices.${theme}`)}
          testID="settings-theme"
          onPress={() => setPicking('theme')}
        />
        <SettingsRow
          icon="lock-closed-outline"
          label={t('settings.lock.title')}
          checked={lock !== null}
          testID="settings-lock"
          onPress={() => navigation.navigate('Pin', lock ? { turnOff: true } : undefined)}
        />
        {lock && (
          <SettingsRow
            icon="keypad-outline"
            label={t('settings.lock.changePin')}
            testID="settings-change-pin"
            onPress={() => navigation.navigate('Pin')}
          />
        )}
        {lock && hasBiometrics && (
          <SettingsRow
            icon="finger-print"
            label={t('settings.lock.biometrics')}
            checked={lock.biometrics}
            onPress={() => void attempt(allowBiometrics(!lock.biometrics))}
          />
        )}
        <SettingsRow
          icon="cloud-upload-outline"
          label={t('sync.title')}
          value={waiting > 0 ? format.number(waiting) : t('common.none')}
          testID="settings-unsent"
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      </RowGroup>
      {picking === 'language' && <LanguageSheet onClose={close} />}
      {picking === 'theme' && (
        <OptionPicker
          title={t('settings.theme.title')}
          options={themes}
          value={theme}
          onPick={chooseTheme}
          onClose={close}
        />
      )}
    </>
  );
}
