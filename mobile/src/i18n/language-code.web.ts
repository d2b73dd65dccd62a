import { codeToFetch } from '@/services/later-code';

/** A browser starts with the one language that it shows. */
export const bundledText = {};

export const languageCode = {
  en: codeToFetch(async () => (await import('./locales/en')).en),
  ko: codeToFetch(async () => (await import('./locales/ko')).ko),
  ja: codeToFetch(async () => (await import('./locales/ja')).ja),
};
