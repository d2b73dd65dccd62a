import type { TFunction } from 'i18next';

import type { Language } from '../languages';
import type { Conventions } from './conventions';
import { dateFormats } from './dates';
import { moneyFormats } from './money';
import { nameFormats } from './names';

/**
 * Figures and dates are written from tables here rather than by `Intl`, which differs between iOS, Android and
 * browsers, cannot take a BigInt on phones, and is slow to call for each row of a list.
 */
export const createFormat = (language: Language, conventions: Conventions, t: TFunction) => ({
  language,
  ...moneyFormats(language, conventions.region),
  ...dateFormats(language, conventions, t),
  ...nameFormats(language, t),
});

export type Format = ReturnType<typeof createFormat>;
