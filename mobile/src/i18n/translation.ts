import type {} from 'i18next';

import type { en } from './locales/en';

type English = typeof en;

/** Korean and Japanese have one plural form, so they carry `_other` and leave out `_one`. */
type Translated<Text> = {
  [Key in keyof Text as Key extends `${string}_one` ? never : Key]: Text[Key] extends string
    ? string
    : Translated<Text[Key]>;
};

/** A feature's text in another language: the same keys as its English text. */
export type Translation<Feature extends keyof English> = Translated<English[Feature]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
