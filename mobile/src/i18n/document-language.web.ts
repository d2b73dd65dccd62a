import type { Language } from './languages';

/** `<html lang>` picks the screen reader's voice, the kanji forms and the line-breaking rules. */
export function markDocumentLanguage(language: Language): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
  root.style.lineBreak = 'strict';
}
