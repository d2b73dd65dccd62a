import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { bundledText } from './language-code';

export const i18n = createInstance();

// i18next itself fetches nothing, so starting and switching language both finish before the call returns.
void i18n.use(initReactI18next).init({
  resources: bundledText,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React never reads text as markup, and a name such as "{{x}}" is left as it is.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
