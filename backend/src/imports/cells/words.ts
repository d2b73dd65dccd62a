import type { Cell } from '../file/sheet';

/** For comparing headings and keywords: no width, letter case, spaces or closing period. */
export const fold = (cell: Cell): string =>
  String(cell).normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/\.$/, '');

/** For comparing names: letters and digits only, so "🍜 Food" is "food". */
export const nameKey = (name: string): string => fold(name).replace(/[^\p{L}\p{N}]/gu, '') || name;

/** Exporters put an apostrophe before text that a spreadsheet would take for a formula. */
export const plainText = (cell: Cell): string =>
  String(cell)
    .normalize('NFC')
    .replace(/^'(?=\s*[=+\-@＝＋－＠])/, '');

/** Card companies write shops in half-width kana and full-width letters. */
export const shopName = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/(?<=[ァ-ヶ])-/g, 'ー')
    .trim();

export const joinTexts = (...texts: string[]): string => [...new Set(texts.filter(Boolean))].join(' · ');

export const numbersIn = (text: string): number[] => (text.match(/\d+/g) ?? []).map(Number);

export const cut = (text: string, limit: number): string =>
  text.length <= limit ? text : [...text.slice(0, limit * 2)].slice(0, limit).join('');
