import type { Calendar, Locale } from 'expo-localization';

import type { Conventions } from './formats/conventions';

/** On Android a per-app language comes first and may name no region, so the device's own is further down. */
export function conventionsOf(locales: readonly Locale[], calendar: Calendar): Conventions {
  return {
    region: locales.find((locale) => locale.regionCode)?.regionCode ?? null,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
