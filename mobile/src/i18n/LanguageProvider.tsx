import { useLayoutEffect, type PropsWithChildren } from 'react';
import { create } from 'zustand';

import { usePreferences } from '@/stores/preferences';
import { markDocumentLanguage } from './document-language';
import { i18n } from './instance';
import { languageCode } from './language-code';
import type { Language } from './languages';
import { useDeviceLocale } from './use-device-locale';
import { applyConventions } from './use-format';

const useLanguageApplied = create(() => false);

/** While a newly chosen language is on its way, the last one stays. */
function InLanguage({ language, children }: PropsWithChildren<{ language: Language }>) {
  const { code: text } = languageCode[language].useCode();
  const applied = useLanguageApplied();

  useLayoutEffect(() => {
    if (!text) return;
    if (!i18n.hasResourceBundle(language, 'translation')) i18n.addResourceBundle(language, 'translation', text);
    void i18n.changeLanguage(language);
    markDocumentLanguage(language, i18n.t('common.appName'));
    useLanguageApplied.setState(true);
  }, [language, text]);

  useLayoutEffect(() => () => useLanguageApplied.setState(false), []);

  return applied ? children : null;
}

/** Keeps the app in the chosen or detected language. It draws nothing until that is known, so no other one flashes. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const device = useDeviceLocale();
  const loaded = usePreferences((preferences) => preferences.loaded);
  const language = usePreferences((preferences) => preferences.language) ?? device.language;

  useLayoutEffect(() => applyConventions(device.conventions), [device.conventions]);

  return loaded ? <InLanguage language={language}>{children}</InLanguage> : null;
}
