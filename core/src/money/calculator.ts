import type { Parsed } from '../errors';
import { type Currency, decimalsOf } from './currencies';
import { type Fraction, fraction, over, plus, roundHalfUp, times } from './fraction';
import { fromMinor, moneyError } from './money';

export const OPERATORS = ['+', '−', '×', '÷'] as const;
export type Operator = (typeof OPERATORS)[number];
export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type CalculatorKey = Digit | Operator | '00' | '.' | ',' | 'backspace' | 'clear';

const MAX_DIGITS = 12;
const MAX_LENGTH = 80;
const OPERATOR = /([+−×÷])/;
/** Keys past the currency's decimals wait behind this mark, uncounted, in case the point grouped thousands. */
const SURPLUS = '|';

function splitSurplus(held: string): [keyed: string, surplus: string] {
  const [keyed = '', surplus = ''] = held.split(SURPLUS);
  return [keyed, surplus];
}

/** Splits what has been keyed in, such as "1200+350×2", into numbers and operators. */
export const tokensOf = (keyed: string): string[] =>
  splitSurplus(keyed)[0].replaceAll(',', '.').split(OPERATOR).filter(Boolean);

export const hasOperator = (keyed: string): boolean => OPERATOR.test(keyed);

/** The number being keyed, what stands before it, and how many decimals it may have. */
function lastNumber(keyed: string, currency: Currency) {
  const number = keyed.split(OPERATOR).pop() ?? '';
  const before = keyed.slice(0, keyed.length - number.length);
  // A factor or divisor is no amount, so it may have decimals in any currency.
  return { number, before, decimals: /[×÷]$/.test(before) ? 4 : decimalsOf(currency) };
}

/** Decimals left from another currency are shown rounded, so the next key works on the rounded number. */
function asShown(held: string, currency: Currency): string {
  const { number, before, decimals } = lastNumber(splitSurplus(held)[0], currency);
  if (decimals > 0 || !/[.,]/.test(number)) return held;
  return before + String(roundHalfUp(fraction(number.replace(',', '.')), 0));
}

/** What the keypad holds after one more of its keys. A key that makes no sense there changes nothing. */
export function pressKey(held: string, key: CalculatorKey, currency: Currency): string {
  const [keyed] = splitSurplus(asShown(held, currency));
  if (key === 'clear') return '';
  if (key === 'backspace') return keyed.slice(0, -1);
  if (key === '00') return pressKey(pressKey(held, '0', currency), '0', currency);
  if (keyed.length >= MAX_LENGTH) return keyed;
  if (OPERATOR.test(key)) return keyed && keyed.replace(/[+−×÷.,]$/, '') + key;

  const { number, before, decimals } = lastNumber(keyed, currency);
  const [whole = '', part] = number.split(/[.,]/);
  if (key === '.' || key === ',') return part === undefined && decimals > 0 ? `${before}${whole || '0'}${key}` : keyed;
  if (part !== undefined) return part.length < decimals ? keyed + key : keyed;
  if (whole === '0') return before + key;
  return whole.length < MAX_DIGITS ? keyed + key : keyed;
}

/**
 * The same for a keyboard, on which people also group thousands. A comma is the point ("86,40") until a third digit
 * shows that it grouped them ("1,200"). A point grouped them if three digits and another separator follow ("1.200,50"),
 * or just three digits in a currency without decimals.
 */
export function typeKey(held: string, key: CalculatorKey, currency: Currency): string {
  const shown = asShown(held, currency);
  const [keyed, surplus] = splitSurplus(shown);
  if (!/^[\d.,]$/.test(key) || keyed.length >= MAX_LENGTH) return pressKey(held, key, currency);

  const { number, before, decimals } = lastNumber(keyed, currency);
  const typed = number + surplus + key;
  const ungrouped = before + typed.replace(/\D/g, '').slice(0, MAX_DIGITS);
  const waiting = keyed + SURPLUS + (surplus + key).slice(0, MAX_DIGITS);
  if (decimals === 0 && /^[1-9]\d*\.\d{3}$/.test(typed)) return ungrouped;
  if (/^[1-9]\d*,\d{3}$/.test(typed)) return ungrouped;
  if (/^[1-9]\d{0,2}\.\d{3}[.,]$/.test(typed)) return `${ungrouped},`;
  if (decimals === 0 && /^[1-9]\d*\./.test(typed)) return waiting;
  const pressed = pressKey(keyed, key, currency);
  if (pressed !== keyed) return pressed;
  return /[.,]\d*\d$/.test(number + key) ? waiting : shown;
}

/** The amount keyed in so far: × and ÷ bind first, and the result is rounded once. A trailing operator is ignored. */
export function calculate(keyed: string, currency: Currency): Parsed<string> {
  const [first, ...rest] = tokensOf(keyed);
  if (first === undefined) return { error: 'required' };
  let sum = fraction('0');
  let term: Fraction = fraction(first);
  for (let at = 0; at + 1 < rest.length; at += 2) {
    const operand = fraction(rest[at + 1] ?? '0');
    if (rest[at] === '÷' && operand.n === 0n) return { error: 'division_by_zero' };
    if (rest[at] === '×') term = times(term, operand);
    else if (rest[at] === '÷') term = over(term, operand);
    else [sum, term] = [plus(sum, term), rest[at] === '+' ? operand : { ...operand, n: -operand.n }];
  }
  const value = fromMinor(roundHalfUp(plus(sum, term), decimalsOf(currency)), currency);
  const error = moneyError(value, 'entry', currency);
  return error ? { error: error === 'amount_invalid' ? 'amount_too_large' : error } : { value };
}
