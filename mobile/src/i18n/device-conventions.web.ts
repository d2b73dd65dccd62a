import type { Locale } from 'expo-localization';

import type { Conventions } from './formats/conventions';

/** Not every browser has `getWeekInfo`. Its first day counts from Monday as 1 to Sunday as 7. */
type WeekAwareLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** A browser exposes no clock or week setting, so these are the customs of its first locale. */
export function conventionsOf([{ languageTag }]: readonly [Locale, ...Locale[]]): Conventions {
  const locale: WeekAwareLocale = new Intl.Locale(languageTag).maximize();
  return {
    region: locale.region ?? null,
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  };
}
