import { useMemo, useSyncExternalStore } from 'react';

import type { Conventions } from './formats/conventions';
import { detectLanguage } from './languages';

/** Not every browser has `getWeekInfo`. Its first day counts from Monday as 1 to Sunday as 7. */
type WeekAwareLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** A browser exposes no clock or week setting, so these are the customs of its first locale. */
function conventionsOf(tag: string): Conventions {
  const locale: WeekAwareLocale = new Intl.Locale(tag).maximize();
  return {
    region: locale.region ?? null,
    uses24HourClock: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7,
  };
}

function subscribe(changed: () => void) {
  addEventListener('languagechange', changed);
  return () => removeEventListener('languagechange', changed);
}

const preferredTags = () => navigator.languages.join() || navigator.language;

/** expo-localization would format sample numbers in each of the browser's languages, which slows every launch. */
export function useDeviceLocale() {
  const joined = useSyncExternalStore(subscribe, preferredTags);
  return useMemo(() => {
    const tags = joined.split(',');
    return { language: detectLanguage(tags), conventions: conventionsOf(tags[0] || 'en-US') };
  }, [joined]);
}
