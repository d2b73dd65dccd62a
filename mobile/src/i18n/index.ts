export type { Format } from './formats';
export { i18n } from './instance';
export { LanguageProvider } from './LanguageProvider';
export { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export { useDeviceLocale } from './use-device-locale';
export { useFormat } from './use-format';
