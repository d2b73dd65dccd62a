import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

export const i18n = createInstance();

// All text is bundled, so starting and switching language both finish before the call returns.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup, and a name such as "{{x}}" is left as it is.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
