import { toTimestamp } from '../calendar/timestamps';
import { amountOf, findAmounts, type FoundAmount, soleAmount } from './amounts';
import {
  blankOut,
  cardMessage,
  type CardMessage,
  type MessageKind,
  type ReadingContext,
  type Span,
  spanOf,
} from './card-message';
import { findDates, type FoundDate, latestDate } from './dates';
import * as words from './korean-words';

/** These countries have a dollar of their own, so "달러" there could be either. */
const OTHER_DOLLAR = /달러 ?\((?:AU|CA|HK|NZ|SG|TW)\)/;
const SEOUL_OFFSET_MS = 9 * 3_600_000;
const DIGITS = new RegExp(words.DIGITS);
const DIGITS_ALONE = new RegExp(String.raw`[(,]${words.DIGITS}\)|(?<=^|\s)(?=\d{0,3}\*)${words.DIGITS}(?=$|\s)`);

const spansOf = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(spanOf);

/** The text without its running totals, balances, cashback and the like. */
export function withoutSideAmounts(text: string): string {
  const rest = blankOut(text, spansOf(text, words.RUNNING_TOTAL));
  return blankOut(rest, spansOf(rest, words.SIDE_AMOUNT));
}

export function koreanAmounts(text: string): FoundAmount[] {
  const found = findAmounts(text);
  const bare =
    found.length === 0 && /[출입]금|체크카드/.test(text) && !text.includes('해외') && words.BARE_AMOUNT.exec(text);
  if (!bare) return found;
  return [{ ...spanOf(bare), amount: amountOf(bare[0], 'KRW'), currency: 'KRW', unit: '', negative: false }];
}

/** `text` has its amounts and dates blanked out, and the first of them was at `figuresFrom`. */
function findCard(text: string, figuresFrom: number) {
  const heading = words.HEADING.exec(text.slice(0, figuresFrom));
  const named = words.CARD.exec(text);
  const namedInHeading = heading && named && named.index < heading[0].length;
  const place = heading && (namedInHeading || !named || heading[1]) ? heading : named;
  const spans = [heading, place].flatMap((match) => (match ? [spanOf(match)] : []));
  const rest = blankOut(text, spans);
  const afterHeading = heading && new RegExp(`^ ?${words.DIGITS}`).exec(text.slice(heading[0].length));
  const inPlace = DIGITS.exec(place?.[0] ?? '') ?? afterHeading;
  const alone = inPlace ? null : DIGITS_ALONE.exec(rest);
  if (alone) spans.push(spanOf(alone));
  if (heading && afterHeading) spans.push({ start: 0, end: heading[0].length + afterHeading[0].length });
  const name = (place?.[1] ?? '')
    .replace(DIGITS, '')
    .replace(words.PERSONAL, '')
    .replace(/[()[\]]/g, ' ');
  return {
    spans,
    cardName: name.replace(/\s+/g, ' ').trim() || null,
    cardDigits: DIGITS.exec((inPlace ?? alone)?.[0] ?? '')?.[0] ?? null,
  };
}

/** A text names its holder once, so a later "장모님" belongs to the shop. */
function personalSpans(text: string): Span[] {
  const found = [...text.matchAll(words.PERSONAL)];
  const laterNames = found.filter(([part]) => /[가-힣]/.test(part)).slice(1);
  return found.filter((match) => !laterNames.includes(match)).map(spanOf);
}

function trimKeywords(fragment: string): string {
  let text = fragment.replace(words.LEADING_KEYWORDS, '');
  while (words.TRAILING_KEYWORD.test(text)) text = text.replace(words.TRAILING_KEYWORD, '');
  return text;
}

/** The shop is what is left once all else is blanked out. It mostly follows the figures; Lotte begins with it, and Toss has it after a bar. */
function findMerchant(rest: string, figures: Span[]): (Span & { name: string }) | undefined {
  const label = words.MERCHANT_LABEL.exec(rest);
  const labelled = label && { ...spanOf(label), name: trimKeywords(label[1] ?? '') };
  const fragments = [...rest.replace(/\|| \/ |→/g, (sign) => '\n'.repeat(sign.length)).matchAll(/[^\n]+/g)]
    .map((match) => {
      const name = trimKeywords(match[0]);
      const start = spanOf(match).start + match[0].indexOf(name);
      return { name, start, end: start + name.length };
    })
    .filter(({ name }) => !words.ONLY_KEYWORDS.test(name) && !/^[\d,]{5,}$/.test(name));
  const after = (place: number) => fragments.find(({ start }) => start >= place);
  const ends = [...figures.map(({ end }) => end), ...(/결제[^|]*\|/.test(rest) ? [rest.indexOf('|')] : [])];
  const first = fragments[0];
  const begins = first && first.start === 0 && /^\s*(?:승인|취소)/.test(rest.slice(first.end));
  return labelled ?? (begins ? first : (after(Math.max(...ends)) ?? after(Math.min(...ends)) ?? fragments.at(-1)));
}

/** `said` is the message without its shop, whose name may hold any word. */
function kindOf(said: string, paid: FoundAmount | undefined, hasCardAndTime: boolean): MessageKind {
  if (words.ADVERTISEMENT.test(said)) return 'not_a_payment';
  if (words.REFUSAL.test(said)) return 'refused';
  if (words.CANCELLATION.test(said) && !said.includes('입금취소')) return 'cancellation';
  const isApproval = said.includes('승인') || (said.includes('일시불') && hasCardAndTime);
  if (!isApproval && words.NOTICE.test(said)) return 'not_a_payment';
  if (paid?.negative) return 'unreadable';
  return words.APPROVAL.test(said) || words.SPENDING.test(said) || hasCardAndTime ? 'purchase' : 'unreadable';
}

/** A shop's name can look like a date, as "7/11" does. Only a cancellation has two. */
function datesOf(text: string, { today, now }: ReadingContext): FoundDate[] {
  const inSeoul = now ? toTimestamp(Date.parse(now) + SEOUL_OFFSET_MS).slice(0, 10) : today;
  const dates = findDates(text, inSeoul > today ? inSeoul : today);
  if (words.CANCELLATION.test(text)) return dates.filter((date) => date.day !== null || date.time !== null);
  const timed = dates.filter(({ time }) => time !== null);
  return timed.length > 0 ? timed : dates.slice(0, 1);
}

/** Reads one text by taking out each thing that it recognises, wherever the sender puts it. */
export function readKorean(text: string, context: ReadingContext): CardMessage {
  let rest = withoutSideAmounts(text);
  const dates = datesOf(rest, context);
  rest = blankOut(rest, dates);
  const amounts = koreanAmounts(rest);
  rest = blankOut(rest, amounts);
  const figures = [...dates, ...amounts];
  const { spans, cardName, cardDigits } = findCard(rest, Math.min(text.length, ...figures.map(({ start }) => start)));
  rest = blankOut(rest, spans);
  const installments = rest.includes('일시불') ? null : words.INSTALLMENTS.exec(rest);
  rest = blankOut(rest, installments ? [spanOf(installments)] : []);
  rest = blankOut(rest, [...personalSpans(rest), ...spansOf(rest, words.OTHER_LABEL)]);

  const shop = findMerchant(rest, figures);
  const date = latestDate(dates);
  const paid = soleAmount(amounts, 'KRW');
  const said = withoutSideAmounts(blankOut(text, shop ? [shop] : []));
  const kind = kindOf(said, paid, cardName !== null && Boolean(date?.time));
  const abroad = said.includes('해외');
  const merchant = (abroad ? shop?.name.replace(/^[가-힣]{2,8} (?=[A-Za-z\d][^가-힣]*$)/, '') : shop?.name) || null;
  const months = Number(installments?.[1] ?? installments?.[2]);

  if (dates.length > 1 && kind !== 'cancellation') return cardMessage('unreadable', text);
  // What was taken for the shop may be the sentence that says this is no purchase.
  const isSure = words.APPROVAL.test(said) || Boolean(date?.time) || (kind === 'purchase' && !/[다요]\.?$/.test(text));
  const whole = kindOf(withoutSideAmounts(text), paid, false);
  if (whole === 'not_a_payment' && (kind === 'unreadable' || !isSure || !paid)) return cardMessage(whole, text);
  if (kind === 'not_a_payment') return cardMessage(kind, text);

  const isBill = said.includes('출금') && !said.includes('체크') && words.CARD_BILL.test(merchant ?? '');
  const isDoubtful = isBill || OTHER_DOLLAR.test(text) || date?.day === null || (!merchant && kind === 'purchase');
  const isContradicted = kind === 'purchase' && whole !== 'purchase' && !date?.time && !words.APPROVAL.test(said);
  return cardMessage(kind !== 'refused' && (isDoubtful || isContradicted) ? 'unreadable' : kind, text, {
    amount: paid?.amount ?? null,
    currency: paid?.currency ?? null,
    day: date?.day ?? null,
    time: date?.time ?? null,
    merchant,
    cardName,
    cardDigits,
    months: months > 1 ? months : null,
    serial: (text.match(words.RUNNING_TOTAL) ?? []).join('').replace(/\D/g, ''),
  });
}
