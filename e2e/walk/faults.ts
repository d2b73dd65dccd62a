import { CURRENCIES } from '@family-ledger/core';
import type { Page } from '@playwright/test';
import { LANGUAGE_NAMES, type Language } from '../../mobile/src/i18n/languages';
import { type Box, readScreen, type ShownText } from './read-screen';

const INBOX_WORDS = ['iPhone', 'Android', 'Authorization', 'POST'];
const SAME_EVERYWHERE = [
  ...CURRENCIES,
  ...Object.values(LANGUAGE_NAMES),
  'you@example.com',
  'CSV',
  'Excel',
  'ATM',
  ...INBOX_WORDS,
];
/** Links, email addresses, keys and the names of browsers and systems, which no language translates. */
const UNTRANSLATED = /https?:\/\/[!-~]+|[\w.-]+@[\w.-]+|Bearer \S+|\b(Chrome|Linux|macOS|Windows)\b/g;
const RAW = /\b[a-z]\w+\.[a-z]\w+|{{|\b(undefined|null|NaN)\b|\[object/;
const FOREIGN: Record<Language, RegExp> = {
  en: /[가-힣ぁ-ヺ一-鿿]/,
  ko: /[A-Za-z]{3}|\b[AP]M\b|\d[KMB]\b|[ぁ-ヺ一-鿿]/,
  ja: /[A-Za-z]{3}|\b[AP]M\b|\d[KMB]\b|[가-힣]/,
};

/** Each is a line's end and the next one's start, with a `|` between them. */
const BAD_BREAKS = {
  'breaks inside a figure': /[\d₩¥$€+−][,.]?\|[,.]?[\d₩¥$€]/,
  'breaks inside a word': /[A-Za-z가-힣\d]\|[A-Za-z가-힣]/,
  'starts a line with closing punctuation': /\|[、。）」』！？：ー・ゃゅょっャュョッ%)]/,
};

const SLACK = 1;
const within = (inner: Box, outer: Box) =>
  Math.max(outer.left - inner.left, inner.right - outer.right, outer.top - inner.top, inner.bottom - outer.bottom) <=
  SLACK;
const cross = (a: Box, b: Box) =>
  Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top) > SLACK;

export interface Reader {
  language: Language;
  /** Members' own words: they may be in any language, and may be cut short. */
  written: string[];
}

const without = (words: string[], text: string) => words.reduce((rest, word) => rest.replaceAll(word, ''), text);

function wordingFaults(text: string, { language, written }: Reader): string[] {
  const own = without(SAME_EVERYWHERE, without(written, text.replace(UNTRANSLATED, '')));
  if (RAW.test(own)) return ['is a raw key or value'];
  const isInitial = [...text].length === 1 && written.some((word) => word.startsWith(text));
  return FOREIGN[language].test(own) && !isInitial ? ['is in another language'] : [];
}

function layoutFaults(shown: ShownText, all: ShownText[], { written }: Reader): string[] {
  const { text, lines, frames, layer, truncated } = shown;
  if (truncated) return without(written, text) === text ? ['is cut short'] : [];
  // An address or a key has no spaces, and must break somewhere.
  const broken = /@|:\/\/|^Bearer /.test(text) ? '' : lines.map((line) => line.text).join('|');
  const crossed = all.find(
    (other) =>
      other !== shown &&
      other.layer === layer &&
      !other.truncated &&
      other.lines.some((a) => lines.some((b) => cross(a, b))),
  );
  return [
    ...(lines.every((line) => frames.every((frame) => within(line, frame))) ? [] : ['overflows']),
    ...(crossed ? [`lies over "${crossed.text}"`] : []),
    ...Object.entries(BAD_BREAKS).flatMap(([fault, pattern]) => (pattern.test(broken) ? `${fault}: ${broken}` : [])),
  ];
}

/** Everything wrong with the text on the page as it stands, a line for each. */
export async function faultsOn(page: Page, reader: Reader, scale = 1): Promise<string[]> {
  const { texts, spoken } = await page.evaluate(readScreen, scale);
  const quoting = (text: string, faults: string[]) => faults.map((fault) => `"${text}" ${fault}`);
  return [
    ...[...texts.map(({ text }) => text), ...spoken].flatMap((text) => quoting(text, wordingFaults(text, reader))),
    ...texts.flatMap((shown) => quoting(shown.text, layoutFaults(shown, texts, reader))),
  ];
}
