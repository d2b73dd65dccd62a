import { latestEntryDay } from '../calendar/days';
import { MAX_INSTALLMENT_MONTHS } from '../entities/card';
import { fitMerchant } from '../entries/merchants';
import { Refusal } from '../errors';
import { cardMessage, type CardMessage, type ReadingContext } from './card-message';
import { readEnglish, splitEnglish } from './english';
import { readJapanese } from './japanese';
import { readKorean } from './korean';
import { splitKorean } from './split-korean';

/** What one paste, or one request to the inbox, may hold. */
export const MAX_MESSAGES_TEXT = 50_000;
export const MAX_MESSAGES = 200;
/** No card company's text is as long, so a longer one is not searched. */
const MAX_SHORT_TEXT = 2000;

/** What Korean carriers put before a text from a company. */
const CARRIER_MARK = /\[(?:web ?발신|국외발신|국제발신)\]/i;

type Language = 'ko' | 'ja' | 'en';

/** A shop's name can be in any script, so a line's language is told by the words that card companies use. */
const TELLTALES: [Language, RegExp][] = [
  ['ja', /利用|お知らせ|カード名|請求|\d ?円|▼|【(?:日時|金額)/],
  ['en', /^(?:Chase|Capital One)\b.*:|\b(?:[Yy]our?|was|transaction|purchase|cha?rged?)\b.* [a-z]{2,}\b/],
  ['ko', /[가-힣]|^\[KB\]/],
];

const tidy = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[^\n -~\u00a1-\u200a\u2010-\ufefe\uff00-\uffff]/g, '')
    .replaceAll('−', '-')
    .replace(/ *\n */g, '\n')
    .replace(/\n{3,}/g, '\n\n');

/** Runs of lines in one language. Lines that tell none stay with those above, but a Korean text may begin with its shop. */
function byLanguage(text: string): { language: Language | undefined; text: string }[] {
  const runs: { language: Language | undefined; lines: string[] }[] = [];
  let untold = 0;
  for (const line of text.split('\n')) {
    const language = TELLTALES.find(([, pattern]) => pattern.test(line.slice(0, MAX_SHORT_TEXT)))?.[0];
    const run = runs.at(-1);
    if (!run || (language && run.language && language !== run.language)) {
      const gap = run?.lines.lastIndexOf('') ?? -1;
      const carried = run && language === 'ko' && gap >= run.lines.length - untold ? run.lines.splice(gap) : [];
      runs.push({ language, lines: [...carried, line] });
    } else {
      run.language ??= language;
      run.lines.push(line);
    }
    untold = language ? 0 : untold + 1;
  }
  return runs.map(({ language, lines }) => ({ language, text: lines.join('\n').trim() }));
}

function readRun(language: Language | undefined, text: string, context: ReadingContext): CardMessage[] {
  if (language === 'ja') return readJapanese(text, context);
  const isKorean = language === 'ko';
  const read = isKorean ? readKorean : readEnglish;
  return (isKorean ? splitKorean(text) : splitEnglish(text)).map((one) =>
    one.length > MAX_SHORT_TEXT ? cardMessage('unreadable', one) : read(one.trim(), context),
  );
}

/** A purchase that no entry could hold is left for a member to finish. */
function checked(message: CardMessage, { today }: ReadingContext): CardMessage {
  const day = (message.day ?? today) <= latestEntryDay(today) ? message.day : null;
  const months = (message.months ?? 1) <= MAX_INSTALLMENT_MONTHS ? message.months : null;
  const isPayment = message.kind === 'purchase' || message.kind === 'cancellation';
  const fits = message.amount !== null && day === message.day && months === message.months;
  const kind = isPayment && !fits ? 'unreadable' : message.kind;
  return { ...message, kind, day, months, merchant: fitMerchant(message.merchant) };
}

/**
 * Reads Korean approval texts, Japanese card mails and English alerts, in any mix. What cannot be read with certainty
 * comes back as `unreadable`, with the parts that could. Throws a Refusal past the limits.
 */
export function readMessages(text: string, context: ReadingContext): CardMessage[] {
  if (text.length > MAX_MESSAGES_TEXT) throw new Refusal('too_large');
  const messages = tidy(text)
    .split(CARRIER_MARK)
    .flatMap(byLanguage)
    .filter((run) => run.text !== '')
    .flatMap((run) => readRun(run.language, run.text, context));
  if (messages.length > MAX_MESSAGES) throw new Refusal('too_large');
  return messages.map((message) => checked(message, context));
}
