import { ValidateBy } from 'class-validator';
import { isDay } from '../calendar/days';
import { isTimestamp } from '../calendar/timestamps';
import type { FieldError } from '../errors';
import { isCurrency } from '../money/currencies';
import { moneyError, type MoneyKind } from '../money/money';
import { RATE_SOURCES } from '../money/rates';
import { isRateFigure } from '../money/typed';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 500;

/** Anything but spaces, zero-width marks and the Hangul fillers. */
const VISIBLE = /[^\s\u115f\u1160\u200b-\u200f\u2060\u3164\uffa0]/;

type Fields = Record<string, unknown>;
export type Check = (value: unknown, row: Fields) => FieldError | null;

/** Declares a field's rule for class-validator. The message is the error's code, which the app translates. */
export const Checked = (check: Check): PropertyDecorator =>
  ValidateBy({
    name: 'checked',
    validator: {
      validate: (value, args) => check(value, args?.object as Fields) === null,
      defaultMessage: (args) => check(args?.value, args?.object as Fields) ?? '',
    },
  });

export const isRecord = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isUuid = (value: unknown): value is string =>
  typeof value === 'string' && /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(value);

export const must =
  (holds: (value: unknown, row: Fields) => boolean, error: FieldError = 'invalid_value'): Check =>
  (value, row) => {
    if (holds(value, row)) return null;
    return value === '' || value === null || value === undefined ? 'required' : error;
  };

export const optional =
  (check: Check): Check =>
  (value, row) =>
    value === null || value === undefined ? null : check(value, row);

export const shape = (checks: Record<string, Check>): Check =>
  must(
    (value) =>
      isRecord(value) &&
      Object.keys(value).every((key) => Object.hasOwn(checks, key)) &&
      Object.entries(checks).every(([key, check]) => check(value[key], value) === null),
  );

const fitsIn = (text: string, limit: number) => text.length <= limit * 8 && [...text.normalize('NFC')].length <= limit;

export const uuid = must(isUuid);
export const flag = must((value) => typeof value === 'boolean');
export const timestamp = must(isTimestamp, 'date_invalid');
export const day = must(isDay, 'date_invalid');
export const monthStart = must((value) => isDay(value) && value.endsWith('-01'), 'date_invalid');
export const currency = must(isCurrency, 'currency_unsupported');
export const textUpTo = (limit: number) => must((value) => typeof value === 'string' && fitsIn(value, limit));
export const label = textUpTo(64);
export const note = must((value) => typeof value === 'string' && fitsIn(value, NOTE_LIMIT), 'note_too_long');
export const name: Check = (value) =>
  typeof value === 'string' && VISIBLE.test(value) && fitsIn(value.trim(), NAME_LIMIT) ? null : 'name_length';

export const oneOf = (values: readonly string[]) => must((value) => values.includes(value as string));

export const between = (least: number, most: number, error: FieldError) =>
  must((value) => Number.isInteger(value) && (value as number) >= least && (value as number) <= most, error);

export const dayOfMonth = between(1, 31, 'day_out_of_range');

export const notBefore =
  (startField: string, check: Check): Check =>
  (value, row) => {
    const start = row[startField];
    return check(value, row) ?? (isDay(start) && (value as string) < start ? 'end_before_start' : null);
  };

/** An amount in the currency that the row names in `currencyField`. */
export const money =
  (kind: MoneyKind, currencyField = 'currency'): Check =>
  (value, row) => {
    const unit = row[currencyField];
    return moneyError(value, kind, isCurrency(unit) ? unit : null);
  };

export const rateFigure = must(isRateFigure, 'rate_invalid');
export const rate = shape({ from: rateFigure, to: rateFigure, as_of: optional(day), source: oneOf(RATE_SOURCES) });
