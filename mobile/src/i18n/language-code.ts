import { codeAtHand } from '@/services/later-code';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

export const bundledText = { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } };

export const languageCode = {
  en: codeAtHand<object>(() => en),
  ko: codeAtHand<object>(() => ko),
  ja: codeAtHand<object>(() => ja),
};
