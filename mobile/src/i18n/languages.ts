export const LANGUAGES = ['ko', 'en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language under its own name, so that a reader finds theirs whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = { ko: '한국어', en: 'English', ja: '日本語' };

export const isLanguage = (value: unknown): value is Language => LANGUAGES.some((language) => language === value);

/** The first of the device's preferred locales that the app speaks, by language subtag alone; otherwise English. */
export function detectLanguage(localeTags: readonly string[]): Language {
  return localeTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ?? 'en';
}
