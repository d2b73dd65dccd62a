import type { Transaction } from '../entities/transaction';
import { parseAmount } from '../money/typed';

/** Folds case, width, composed forms and katakana, so that text is found however it was typed. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

/** The same for two spellings of one merchant. Empty for none. */
export const merchantKey = (name: string | null | undefined): string => (name ? foldText(name).replace(/\s/g, '') : '');

const ACCENTED = /[\u00c0-\u024f\u1e00-\u1eff]\p{M}*/gu;

/** Takes the accents off Latin letters only: the marks of kana and Thai make other letters. */
export const withoutAccents = (folded: string): string =>
  folded.replace(ACCENTED, (letter) => letter.normalize('NFD').charAt(0));

/** 스타벅스 gives ㅅㅌㅂㅅ. */
export const hangulInitials = (folded: string): string =>
  folded.replace(/[가-힣]/g, (syllable) => syllable.normalize('NFD').charAt(0));

/** Text as a search looks through it: folded, and once more by its Hangul initials. */
export function searchable(text: string): string {
  const folded = withoutAccents(foldText(text));
  const initials = hangulInitials(folded);
  return initials === folded ? folded : `${folded} ${initials}`;
}

/** An amount is found whole or not at all, so its digits are written as characters that no keyboard types. */
const amountMark = (amount: string) =>
  `\u0001${String(Number(amount)).replace(/\d/g, (digit) => String.fromCharCode(0x10 + Number(digit)))}\u0001`;

/** What an entry is found by, apart from the names of its category and card. */
export function searchTextOf({ merchant, note, amount, home_amount }: Transaction): string {
  const amounts = home_amount === null || home_amount === amount ? [amount] : [amount, home_amount];
  return `${searchable(`${merchant ?? ''} ${note}`)} ${amounts.map(amountMark).join('')}`;
}

/** For each word of a search, the strings of which searchable text must hold one: the word, or the amount that it spells. */
export function searchTerms(typed: string | undefined): string[][] {
  const words = typed?.match(/\S+/g) ?? [];
  return words.map((word) => {
    const { value } = parseAmount(word, 'USD', 'balance');
    const text = withoutAccents(foldText(word));
    return value === undefined ? [text] : [text, amountMark(value.replace('-', ''))];
  });
}
