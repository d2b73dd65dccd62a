import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { conventionsOf } from './device-conventions';
import { detectLanguage } from './languages';

/** The device's language and conventions. They follow a change in the system's settings while the app runs. */
export function useDeviceLocale() {
  const locales = useLocales();
  const [calendar] = useCalendars();
  return useMemo(
    () => ({
      language: detectLanguage(locales.map((locale) => locale.languageTag)),
      conventions: conventionsOf(locales, calendar),
    }),
    [locales, calendar],
  );
}
