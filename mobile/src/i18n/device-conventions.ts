import type { Calendar, Locale } from 'expo-localization';

import type { Conventions } from './formats/conventions';

export function conventionsOf(locale: Locale, calendar: Calendar): Conventions {
  return {
    region: locale.regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
