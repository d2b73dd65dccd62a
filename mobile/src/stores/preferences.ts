import { isCurrency, type Currency, type Month } from '@family-ledger/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { isLanguage, type Language } from '@/i18n/languages';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** Where Travel Mode was left open: on a trip, or on the trip list. */
export interface TravelPlace {
  tripId: string | null;
}

interface Preferences {
  /** The override. With null the app follows the device. */
  language: Language | null;
  theme: ThemeChoice;
  /** The most recent first. */
  recentCurrencies: Currency[];
  lastCardId: string | null;
  /** The outdated rates that this device has asked about, the most recent first. */
  ratesAsked: string[];
  installHintDismissed: boolean;
  /** The month whose review Home no longer offers. */
  reviewPutAway: Month | null;
  /** Null while Travel Mode is closed. */
  travel: TravelPlace | null;
}

const RECENT_CURRENCY_LIMIT = 4;
const RATES_ASKED_LIMIT = 50;

const fieldsOf = (value: unknown): Record<string, unknown> => (typeof value === 'object' ? { ...value } : {});
const textOrNull = (value: unknown) => (typeof value === 'string' ? value : null);

/** Keeps each stored field that is valid, and gives the others their defaults. */
function readPreferences(stored: unknown): Preferences {
  const fields = fieldsOf(stored);
  const { language, theme, recentCurrencies, lastCardId, ratesAsked, installHintDismissed, travel } = fields;
  return {
    language: isLanguage(language) ? language : null,
    theme: THEME_CHOICES.find((choice) => choice === theme) ?? 'system',
    recentCurrencies: Array.isArray(recentCurrencies) ? recentCurrencies.filter(isCurrency) : [],
    lastCardId: textOrNull(lastCardId),
    ratesAsked: Array.isArray(ratesAsked) ? ratesAsked.filter((asked) => typeof asked === 'string') : [],
    installHintDismissed: installHintDismissed === true,
    reviewPutAway: textOrNull(fields.reviewPutAway),
    travel: travel ? { tripId: textOrNull(fieldsOf(travel).tripId) } : null,
  };
}

/** Choices that belong to this device. `loaded` turns true once the stored ones have been read, or have failed to. */
export const usePreferences = create<Preferences & { loaded: boolean }>()(
  persist(() => ({ ...readPreferences({}), loaded: false as boolean }), {
    name: 'preferences',
    storage: createJSONStorage(() => ({
      getItem: (name) => AsyncStorage.getItem(name),
      // With storage full a choice still holds until the app closes, and is not worth an interruption.
      setItem: (name, value) => AsyncStorage.setItem(name, value).catch(() => undefined),
      removeItem: (name) => AsyncStorage.removeItem(name),
    })),
    partialize: readPreferences,
    merge: (stored, current) => (stored ? { ...current, ...readPreferences(stored) } : current),
    onRehydrateStorage: () => markLoaded,
  }),
);

function markLoaded(): void {
  usePreferences.setState({ loaded: true });
}

const update = (changes: Partial<Preferences>): void => void usePreferences.setState(changes);

export const chooseLanguage = (language: Language | null) => update({ language });

export const chooseTheme = (theme: ThemeChoice) => update({ theme });

export const dismissInstallHint = () => update({ installHintDismissed: true });

export const putReviewAway = (month: Month) => update({ reviewPutAway: month });

export function rememberCurrency(currency: Currency): void {
  const others = usePreferences.getState().recentCurrencies.filter((recent) => recent !== currency);
  update({ recentCurrencies: [currency, ...others].slice(0, RECENT_CURRENCY_LIMIT) });
}

export function rememberRateAsked(about: string): void {
  const others = usePreferences.getState().ratesAsked.filter((asked) => asked !== about);
  update({ ratesAsked: [about, ...others].slice(0, RATES_ASKED_LIMIT) });
}

export const rememberCard = (lastCardId: string | null) => update({ lastCardId });

export const rememberTravel = (travel: TravelPlace | null) => update({ travel });

/** Drops what came from using a ledger, and keeps the language and theme. */
export const forgetHouseholdPreferences = () =>
  update({ recentCurrencies: [], lastCardId: null, ratesAsked: [], reviewPutAway: null, travel: null });
