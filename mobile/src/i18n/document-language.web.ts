import type { Language } from './languages';

/** `<html lang>` picks the screen reader's voice, the kanji forms and the line-breaking rules of page.css. */
export function markDocumentLanguage(language: Language, title: string): void {
  document.documentElement.lang = language;
  document.title = title;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/manifest.${language}.webmanifest`);
}
