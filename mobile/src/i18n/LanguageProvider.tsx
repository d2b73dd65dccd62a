import { useLayoutEffect, type PropsWithChildren } from 'react';
import { create } from 'zustand';

import { usePreferences } from '@/stores/preferences';
import { markDocumentLanguage } from './document-language';
import { i18n } from './instance';
import { useDeviceLocale } from './use-device-locale';
import { applyConventions } from './use-format';

const useLanguageApplied = create(() => false);

/** Keeps the app in the chosen or detected language. It draws nothing until that is known, so no other one flashes. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const device = useDeviceLocale();
  const loaded = usePreferences((preferences) => preferences.loaded);
  const language = usePreferences((preferences) => preferences.language) ?? device.language;
  const applied = useLanguageApplied();

  useLayoutEffect(() => applyConventions(device.conventions), [device.conventions]);

  useLayoutEffect(() => {
    if (!loaded) return;
    void i18n.changeLanguage(language);
    markDocumentLanguage(language, i18n.t('common.appName'));
    useLanguageApplied.setState(true);
  }, [loaded, language]);

  useLayoutEffect(() => () => useLanguageApplied.setState(false), []);

  return applied ? children : null;
}
