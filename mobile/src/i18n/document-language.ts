import type { Language } from './languages';

/** Phones have no document. Their text takes its glyphs from the bundled font. */
export const markDocumentLanguage: (language: Language, title: string) => void = () => undefined;
