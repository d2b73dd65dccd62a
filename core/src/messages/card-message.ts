import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Currency } from '../money/currencies';

export type MessageKind = 'purchase' | 'cancellation' | 'refused' | 'not_a_payment' | 'unreadable';

/** What a card's message says of one purchase. Null stands for what it does not say. */
export interface CardMessage {
  kind: MessageKind;
  /** The part of the text that this was read from. */
  text: string;
  amount: string | null;
  currency: Currency | null;
  day: Day | null;
  /** 'HH:mm', as written. */
  time: string | null;
  merchant: string | null;
  /** The card as the message names it, without its digits. */
  cardName: string | null;
  /** With the stars that mask some of them. */
  cardDigits: string | null;
  /** Null for a purchase that is paid at once. */
  months: number | null;
  /** Tells apart purchases that are otherwise alike: a running total, or a place in a mail's list. */
  serial: string;
}

export interface ReadingContext {
  /** A date without a year is the latest one that is not after this day. */
  today: Day;
  /** The moment of reading. A Korean text is dated in Seoul, which may be a day ahead of a traveller. */
  now?: Timestamp;
  /** What a bare "$" means, where the sender does not settle it. */
  home?: Currency;
}

export const cardMessage = (kind: MessageKind, text: string, said: Partial<CardMessage> = {}): CardMessage => ({
  amount: null,
  currency: null,
  day: null,
  time: null,
  merchant: null,
  cardName: null,
  cardDigits: null,
  months: null,
  serial: '',
  ...said,
  kind,
  text: text.trim(),
});

/** Where something was found in a text. */
export interface Span {
  start: number;
  end: number;
}

export const spanOf = (match: RegExpMatchArray): Span => ({
  start: match.index ?? 0,
  end: (match.index ?? 0) + match[0].length,
});

/** Overwrites the spans with line breaks, so that what is left keeps its place. */
export const blankOut = (text: string, spans: readonly Span[]): string =>
  spans.reduce((left, { start, end }) => left.slice(0, start) + '\n'.repeat(end - start) + left.slice(end), text);
