import type { Parsed } from '../errors';
import { CURRENCIES, type Currency } from './currencies';
import { fraction, isDecimal, plus, powerOfTen, roundHalfUp, scaledToDecimal, times } from './fraction';
import { fromMinor, moneyError, type MoneyKind, toMinor } from './money';

const SIGN = `(?:${CURRENCIES.join('|')}|Rp\\.?|RM|Rs\\.?|Fr\\.?|[A-Z]{0,2}[$¥]|[₩€£฿₱₹\\\\]|원|ウォン|엔|円|元)`;
const CURRENCY_SIGNS = new RegExp(`^${SIGN}|${SIGN}$`, 'gi');
const UNIT_DIGITS: Record<string, number> = { 천: 3, 千: 3, 만: 4, 万: 4, 천만: 7, 千万: 7, 억: 8, 億: 8 };
const UNIT = /(천만|千万|[천千만万억億])/;

const GROUPED = /^[1-9]\d{0,2}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
const ungroup = (text: string, mark: string) =>
  GROUPED.test(text.replaceAll(mark, '_')) ? text.replaceAll(mark, '') : null;

/** Reads digits with either mark as the decimal point. `doubtful` is the mark that cannot be told apart in "1?234". */
function readNumber(text: string, doubtful: ',' | '.'): Parsed<string> {
  if (!/^[\d.,]*\d[\d.,]*$/.test(text)) return { error: 'amount_invalid' };
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (at < 0) return { value: text };
  const mark = text.charAt(at);
  const whole = ungroup(text, mark);
  const single = text.indexOf(mark) === at;
  if (whole && single && mark === doubtful) return { error: 'amount_ambiguous' };
  if (whole && (!single || mark === ',')) return { value: whole };
  const before = text.slice(0, at) || '0';
  const digits = /^\d+$/.test(before) ? before : ungroup(before, mark === '.' ? ',' : '.');
  return digits ? { value: `${digits}.${text.slice(at + 1) || '0'}` } : { error: 'amount_invalid' };
}

/** Reads "1억 2,500만" and "1.5万" as well as a plain number. */
function readWithUnits(text: string): Parsed<string> {
  const parts = text.split(UNIT);
  let total = fraction('0');
  let previous = Infinity;
  for (let at = 0; at < parts.length; at += 2) {
    if (at > 0 && at === parts.length - 1 && parts[at] === '') break;
    const { value, error } = readNumber(parts[at] ?? '', '.');
    const digits = UNIT_DIGITS[parts[at + 1] ?? ''] ?? 0;
    if (error) return { error };
    if (digits >= previous || !isDecimal(value)) return { error: 'amount_invalid' };
    // In speech "8억 5천" and "8억 5000" leave out the 만.
    if (previous === UNIT_DIGITS.억 && digits < 4) return { error: 'amount_ambiguous' };
    total = plus(total, times(fraction(value), { n: powerOfTen(digits), d: 1n }));
    previous = digits;
  }
  return { value: scaledToDecimal(roundHalfUp(total, 12), 12) };
}

/** Spaces and apostrophes are dropped where they group thousands, or stand beside something other than digits. */
const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/\s+/g, ' ')
    .replace(/(\D) /g, '$1')
    .replace(/ (?!\d)|^ /g, '')
    .replace(/[−–ー]/g, '-')
    .replace(/、/g, ',')
    .replace(/。/g, '.');

/** The sign that a member put before an amount, if any. */
export const typedSign = (typed: string): '+' | '-' | null =>
  (/^\D*?([+-])/.exec(tidy(typed))?.[1] as '+' | '-' | undefined) ?? null;

/** Turns an amount as a member types or pastes it into a decimal string, or says why it cannot. */
export function parseAmount(typed: string, currency: Currency, kind: MoneyKind = 'entry'): Parsed<string> {
  const text = tidy(typed);
  if (text === '') return { error: 'required' };
  const bare = text.replace(/^(\D*)[+-]/, '$1');
  const { value, error } = readWithUnits(bare.replace(CURRENCY_SIGNS, ''));
  if (error) return { error };
  const signed = /^\D*-/.test(text) ? `-${value}` : value;
  const problem = moneyError(signed, kind, currency);
  return problem ? { error: problem } : { value: fromMinor(toMinor(signed, currency), currency) };
}

export const isRateFigure = (value: unknown): value is string => isDecimal(value) && fraction(value).n > 0n;

const isNear = (figure: string, known: number) => Number(figure) > known / 10 && Number(figure) < known * 10;

/**
 * A rate may have three decimals, so here it is "1,450" that could be read two ways. The readings are a thousandfold
 * apart, so one within tenfold of the `known` figure is the one that was meant.
 */
export function parseRate(typed: string, known?: number): Parsed<string> {
  const text = tidy(typed).replace(CURRENCY_SIGNS, '');
  const { value, error } = readNumber(text, ',');
  if (error === 'amount_ambiguous') {
    const meant = known && [text.replace(',', ''), text.replace(',', '.')].find((figure) => isNear(figure, known));
    return meant ? { value: meant } : { error };
  }
  return isRateFigure(value) ? { value } : { error: 'rate_invalid' };
}
