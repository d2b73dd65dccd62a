import { CURRENCIES, type Currency, isCurrency } from '../money/currencies';
import { fromMinor, moneyError, toMinor } from '../money/money';
import { type Span, spanOf } from './card-message';

const SYMBOLS: Record<string, Currency> = {
  US$: 'USD',
  CA$: 'CAD',
  AU$: 'AUD',
  HK$: 'HKD',
  NZ$: 'NZD',
  C$: 'CAD',
  A$: 'AUD',
  S$: 'SGD',
  $: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₩': 'KRW',
  '฿': 'THB',
  '₱': 'PHP',
  '₹': 'INR',
};

const WORDS: Record<string, Currency> = {
  원: 'KRW',
  엔화: 'JPY',
  엔: 'JPY',
  미국달러: 'USD',
  호주달러: 'AUD',
  캐나다달러: 'CAD',
  홍콩달러: 'HKD',
  싱가포르달러: 'SGD',
  뉴질랜드달러: 'NZD',
  달러: 'USD',
  유로: 'EUR',
  위안화: 'CNY',
  위안: 'CNY',
  파운드: 'GBP',
  프랑: 'CHF',
  바트: 'THB',
  루피아: 'IDR',
  링깃: 'MYR',
  円: 'JPY',
  米ドル: 'USD',
  ドル: 'USD',
  ユーロ: 'EUR',
  ウォン: 'KRW',
};

/** Commas group thousands and a point starts decimals. A figure written any other way is no match. */
export const FIGURE = String.raw`(?<![\d,.*])(?:\d{1,3}(?:,\d{3}){1,4}|\d{1,12})(?:\.\d{1,3})?(?![.,]?\d)`;

const CODE = `(?:${CURRENCIES.join('|')})`;
const SYMBOL = Object.keys(SYMBOLS).join('|').replaceAll('$', '\\$');
/** A unit that runs on into a word, as in the shop "1000원샵", is no unit. These may follow one. */
const UNIT_ENDS = '(?=$|[^가-힣]|이|을|일시불|할부|승인|취소|사용|결제|체크|[출입]금|총?누적|잔액)';
const UNIT_FIRST = String.raw`(?<![A-Za-z])(${CODE}|${SYMBOL})\)? ?-?(${FIGURE})(?![/:])`;
const UNIT_LAST = String.raw`(?<!\d[/:])(${FIGURE}) ?\(?(${CODE}(?![A-Za-z])|(?:${Object.keys(WORDS).join('|')})${UNIT_ENDS})(?:(?<=\([A-Z]{3})\))?`;
const AMOUNT = new RegExp(`(- ?)?(?:${UNIT_FIRST}|${UNIT_LAST})`, 'g');

export interface FoundAmount extends Span {
  /** Null when the figure is no amount that an entry can have. */
  amount: string | null;
  currency: Currency;
  /** The unit as it was written. */
  unit: string;
  negative: boolean;
}

/** A figure as the ledger stores it: "2,000.00" yen is "2000". */
export function amountOf(figure: string, currency: Currency): string | null {
  const plain = figure.replaceAll(',', '').replace(/^0+(?=\d)/, '');
  return moneyError(plain, 'entry', currency) ? null : fromMinor(toMinor(plain, currency), currency);
}

/** Every figure of the text that has a known currency beside it. */
export const findAmounts = (text: string): FoundAmount[] =>
  [...text.matchAll(AMOUNT)].flatMap((match) => {
    const unit = match[2] ?? match[5] ?? '';
    const currency = isCurrency(unit) ? unit : (SYMBOLS[unit] ?? WORDS[unit]);
    if (!currency) return [];
    const amount = amountOf(match[3] ?? match[4] ?? '', currency);
    return [{ ...spanOf(match), amount, currency, unit, negative: match[0].includes('-') }];
  });

/**
 * The one amount that a message is about. Beside its equivalent in `billedIn` it is the foreign one. Undefined when
 * several different amounts are left, so that none is guessed.
 */
export function soleAmount(found: readonly FoundAmount[], billedIn: Currency): FoundAmount | undefined {
  const foreign = found.filter(({ currency }) => currency !== billedIn);
  const [first, ...others] = foreign.length > 0 ? foreign : found;
  const agrees = (other: FoundAmount) => other.amount === first?.amount && other.currency === first.currency;
  return others.every(agrees) ? first : undefined;
}
