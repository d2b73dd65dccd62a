import { type DecimalMark, isDecimal } from '@family-ledger/core';
import type { Cell } from '../file/sheet';
import { currenciesOfSign } from './currencies';

export interface CellAmount {
  /** A signed decimal. */
  value: string;
  /** The currency sign or code written with it, or ''. */
  unit: string;
}

const MAX_LENGTH = 48;
const PARTS = /^([^\d.,]*\.?)(?<!^\.)([\d.,]*\d)(e[+-]?\d{1,2})?([^\d]*)$/i;
const MINUS = /[-−–△▲]/;
const SIGNS = /[-−–△▲+()]/g;
const GROUPED = /^\d{1,3}(?:(?:_\d{3})+|(?:_\d{2})+_\d{3})$/;
/** "1,234" and "1.234": thousands, or three decimals. */
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function split(cell: string) {
  if (cell.length > MAX_LENGTH) return null;
  const text = cell
    .normalize('NFKC')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/(?<!\d)\s+|\s+(?!\d)/g, '')
    .replace(/(^|[^\da-z])([.,]\d)/i, '$10$2');
  const [, before = '', digits, exponent = '', after = ''] = PARTS.exec(text) ?? [];
  if (!digits) return null;
  const negative = MINUS.test(before + after) || (before.includes('(') && after.includes(')'));
  return { digits, exponent, negative, unit: (before + after).replace(SIGNS, '') };
}

/** The mark that the digits prove to be the decimal one. */
function markShownBy(digits: string): DecimalMark | null {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0 || EITHER.test(digits)) return null;
  const last = digits[at] === '.' ? '.' : ',';
  if (digits.indexOf(last) === at) return last;
  return last === '.' ? ',' : '.';
}

/** A spreadsheet's float, without the noise in its last digits. */
const fromFloat = (value: number) => String(Number(value.toFixed(6)));

function plainDigits(digits: string, mark: DecimalMark | null): string | null {
  const decimalMark = markShownBy(digits) ?? mark;
  const [whole = '', part] = decimalMark ? digits.split(decimalMark) : [digits];
  if (/[.,]/.test(whole) && !GROUPED.test(whole.replace(/[.,]/g, '_'))) return null;
  return whole.replace(/[.,]/g, '') + (part ? `.${part.slice(0, 12)}` : '');
}

const isUnit = (unit: string) => /^([A-Z]{3}|[A-Z]{0,2}\p{Sc})?$/u.test(unit) || currenciesOfSign(unit).length > 0;

/** Null when it is no amount. With no `mark`, "1,234" and "1.234" both count thousands. */
export function readAmount(cell: Cell, mark: DecimalMark | null): CellAmount | null {
  const plain = typeof cell === 'number' ? fromFloat(cell) : cell;
  if (typeof cell === 'number' || /^-?\d+$/.test(plain)) return isDecimal(plain) ? { value: plain, unit: '' } : null;
  const parts = split(plain);
  if (!parts || !isUnit(parts.unit)) return null;
  const digits = parts.exponent
    ? fromFloat(Number(parts.digits.replace(',', '.') + parts.exponent))
    : plainDigits(parts.digits, mark);
  return isDecimal(digits) ? { value: parts.negative ? `-${digits}` : digits, unit: parts.unit } : null;
}

export interface MarkSurvey {
  /** The decimal mark, when the amounts agree on one. */
  mark: DecimalMark | null;
  /** An amount such as 1.234 that nothing else in the file explains. */
  doubtful?: string;
}

export function surveyAmounts(cells: Cell[]): MarkSurvey {
  const shown = new Set<DecimalMark>();
  let doubtful: string | undefined;
  for (const cell of new Set(cells)) {
    const parts = typeof cell === 'string' && /[.,]/.test(cell) ? split(cell) : null;
    if (!parts || parts.exponent) continue;
    const mark = markShownBy(parts.digits);
    if (mark) shown.add(mark);
    else if (parts.digits.includes('.')) doubtful ??= String(cell);
  }
  const [mark = null] = shown;
  return shown.size === 1 ? { mark } : { mark: null, doubtful };
}

export const isZero = (value: string): boolean => !/[1-9]/.test(value);
export const isNegative = (value: string): boolean => value.startsWith('-') && !isZero(value);
export const magnitude = (value: string): string => value.replace('-', '');
export const negated = (value: string): string => (value.startsWith('-') ? value.slice(1) : `-${value}`);
