import type { Currency } from '../money/currencies';
import { findAmounts, type FoundAmount, soleAmount } from './amounts';
import { blankOut, cardMessage, type CardMessage, type MessageKind, type ReadingContext, spanOf } from './card-message';
import { findDates, latestDate } from './dates';

const OTHER_DOLLARS: Currency[] = ['AUD', 'CAD', 'HKD', 'NZD', 'SGD'];
const US_ISSUER = /\b(?:chase|capital one|citi|discover|wells fargo|bank of america|bofa|amex|american express)\b/i;

/** What stands before a figure that is a balance, a limit, or the threshold of the alert. */
const BEFORE_SIDE_AMOUNT =
  /\b(?:bal(?:ance)?|avail(?:able)?(?: credit)?|limit|total spent|(?:more|greater) than(?: the| your)?|exceed(?:s|ed)(?: the| your)?|over|above(?: the| your)?)\b(?: is| of| now|[ :.]){0,4}$/i;

const REFUSAL = /\b(?:declined|denied|not approved|was blocked)\b/i;
const QUESTION = /\b(?:did you|do you recognize|fraud)\b/i;
const CANCELLATION =
  /\b(?:refund(?:ed)?|revers(?:ed|al)|credited|credit (?:of|for|from|pending)|cancell?ed)\b|\d credit\b/i;
const NOTICE =
  /\b(?:is due|due (?:on|date)|statement|autopay|deposit(?:ed)?|(?:your|a) (?:\S+ )?payment|payment (?:of|due|received|posted)|(?:verification|security|one-time) code|balance is|offer)\b/i;
const SPENDING = /\b(?:transaction|purchase|cha?rged?|spent|was used|you paid)\b/i;

const MERCHANT_LABEL = /^(?:merchant|where)(?: name)?(?::\s*|\s+)(.+)/im;
/** "at SHOP", up to what follows a shop's name. A point ends it only at the end of a sentence, so "SHOP.COM" is whole. */
const MERCHANT =
  /\b(?:with|at|from|to) (?!your\b|the card|card\b|\d\d?:\d\d|\n)([^\n]{1,100}?)(?=\. Std | on (?:\n|your\b|card\b)| (?:was|has|is|for|using|with your|exceed(?:s|ed))\b|,? (?:on )?\n|(?<!\b(?:ST|DR|MR|MT|[A-Z]))\.(?: |$)|\.?$|\n)/m;
/** Where a blanked-out date follows the name, nothing else ends it. */
const MERCHANT_BEFORE_DATE = /\bwith (?!your\b)([^\n]{1,100}?) on \n/;
const DIGITS = /(?:\((?:\.{3}|x+|\*+)? ?|ending(?: in| with)?:? |[x*]{2,})(\d{4,5})\b/i;
const SENDER = /^([A-Z][\w&' ]{1,39}?)(?: Alert)?(?: ?\([.\d]+\))?:/;

/** `said` is the alert without its shop, whose name may hold any word. */
function kindOf(said: string): MessageKind {
  if (QUESTION.test(said)) return 'unreadable';
  if (REFUSAL.test(said)) return 'refused';
  if (CANCELLATION.test(said)) return 'cancellation';
  if (SPENDING.test(said) && !/\b(?:is due|offer|earn)\b/i.test(said)) return 'purchase';
  return NOTICE.test(said) ? 'not_a_payment' : 'unreadable';
}

export const englishAmounts = (text: string): FoundAmount[] =>
  findAmounts(text).filter(({ start }) => !BEFORE_SIDE_AMOUNT.test(text.slice(Math.max(0, start - 40), start)));

/** Each line with an amount and a verb begins an alert. The labelled lines of a mail stay with theirs. */
export function splitEnglish(text: string): string[] {
  const alerts: string[] = [];
  let isComplete = true;
  for (const line of text.replace(/(?<=\S) (?=(?:Chase|Capital One)[\w ]{0,24}: )/g, '\n').split('\n')) {
    const states = englishAmounts(line).length > 0 && kindOf(line) !== 'unreadable';
    if (alerts.length === 0 || (isComplete && (states || (SENDER.test(line) && US_ISSUER.test(line.slice(0, 20)))))) {
      alerts.push(line);
      isComplete = states;
    } else {
      alerts[alerts.length - 1] += `\n${line}`;
      isComplete ||= states;
    }
  }
  return alerts;
}

export function readEnglish(text: string, { today, home }: ReadingContext): CardMessage {
  const amounts = englishAmounts(text);
  const paid = soleAmount(amounts, 'USD');
  // A shop's name can look like a date, as "7/11" does.
  const dates = findDates(text, today, 'mdy').filter(({ start }) => !/\b(?:at|with) $/.test(text.slice(0, start)));
  const rest = blankOut(text, [...dates, ...amounts]);
  const shop = MERCHANT_LABEL.exec(text) ?? MERCHANT_BEFORE_DATE.exec(rest) ?? MERCHANT.exec(rest);
  const kind = kindOf(blankOut(text, shop ? [spanOf(shop)] : []));
  if (kind === 'not_a_payment') return cardMessage(kind, text);

  const date = kind === 'cancellation' ? latestDate(dates) : dates[0];
  const isOwnDollar = paid?.unit === '$' && home && OTHER_DOLLARS.includes(home) && !US_ISSUER.test(text);
  const isDoubtful = kind !== 'refused' && (date?.day === null || (!shop && kind === 'purchase'));
  return cardMessage(isDoubtful ? 'unreadable' : kind, text, {
    amount: paid?.amount ?? null,
    currency: isOwnDollar ? home : (paid?.currency ?? null),
    day: date?.day ?? null,
    time: date?.time ?? null,
    merchant: shop?.[1]?.trim() || null,
    cardName: SENDER.exec(text)?.[1] ?? US_ISSUER.exec(text)?.[0] ?? null,
    cardDigits: DIGITS.exec(text)?.[1] ?? null,
  });
}
