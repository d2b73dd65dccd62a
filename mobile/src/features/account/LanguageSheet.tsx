import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, useDeviceLocale, useFormat, type Language } from '@/i18n';
import { chooseLanguage, usePreferences } from '@/stores/preferences';
import { Pill } from '@/components/controls/Pill';
import { OptionPicker, type Option } from '@/components/pickers/OptionPicker';

/** Automatic, which names what it detected, and then each language under its own name. */
export function useLanguageChoice() {
  const { t } = useTranslation();
  const detected = LANGUAGE_NAMES[useDeviceLocale().language];
  const chosen = usePreferences((preferences) => preferences.language);
  const automatic = t('settings.language.automatic', { language: detected });
  const options: Option<Language | null>[] = [
    { value: null, label: automatic, testID: 'language-automatic' },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], testID: `language-${value}` })),
  ];
  return { chosen, options, label: chosen ? LANGUAGE_NAMES[chosen] : automatic };
}

export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { chosen, options } = useLanguageChoice();
  const title = t('settings.language.title');
  return <OptionPicker title={title} options={options} value={chosen} onPick={chooseLanguage} onClose={onClose} />;
}

/** The same choice as in Settings, for the top of a screen that comes before it. */
export function LanguageSwitch() {
  const { t } = useTranslation();
  const name = LANGUAGE_NAMES[useFormat().language];
  const [open, setOpen] = useState(false);
  return (
    <View className="items-end px-4 pt-2">
      <Pill
        icon="globe-outline"
        trailingIcon="chevron-down"
        label={name}
        aria-label={`${t('settings.language.title')}, ${name}`}
        testID="language-switch"
        onPress={() => setOpen(true)}
      />
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </View>
  );
}
