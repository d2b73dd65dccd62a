import type { FieldError } from '../errors';
import { type Currency, decimalsOf } from './currencies';
import { abs, fraction, isDecimal, powerOfTen, scaledToDecimal } from './fraction';

/** Money in a currency's smallest unit: cents, or whole won, yen and rupiah. */
export type Minor = bigint;

/** Reads a stored amount. It has been validated, so any digits past the currency's unit are zeros. */
export function toMinor(amount: string, currency: Currency): Minor {
  const digits = decimalsOf(currency);
  const point = amount.indexOf('.');
  if (point < 0) return BigInt(digits === 0 ? amount : `${amount}00`);
  return BigInt(amount.slice(0, point) + amount.slice(point + 1, point + 1 + digits).padEnd(digits, '0'));
}

export const fromMinor = (minor: Minor, currency: Currency): string => scaledToDecimal(minor, decimalsOf(currency));

export function sumOf<T>(items: Iterable<T>, amountOf: (item: T) => Minor): Minor {
  let sum = 0n;
  for (const item of items) sum += amountOf(item);
  return sum;
}

export const largestFirst = (a: Minor, b: Minor): number => (a > b ? -1 : a < b ? 1 : 0);

const MONEY_KINDS = {
  /** What a member spends or receives. */
  entry: { digits: 9, least: 1n, tooLarge: 'amount_too_large' },
  /** A converted amount or a card's goal: numeric(14,2), and possibly zero. */
  home: { digits: 12, least: 0n, tooLarge: 'home_amount_too_large' },
  budget: { digits: 12, least: 1n, tooLarge: 'home_amount_too_large' },
  /** An account's balance, which is negative for a loan. */
  balance: { digits: 15, least: null, tooLarge: 'balance_too_large' },
} as const;

export type MoneyKind = keyof typeof MONEY_KINDS;

export const largestAmount = (kind: MoneyKind, currency: Currency): Minor =>
  powerOfTen(MONEY_KINDS[kind].digits + decimalsOf(currency)) - 1n;

/** Without a currency, two decimals are allowed. */
export function moneyError(value: unknown, kind: MoneyKind, currency?: Currency | null): FieldError | null {
  if (value === '' || value === null || value === undefined) return 'required';
  if (!isDecimal(value)) return 'amount_invalid';
  const { digits, least, tooLarge } = MONEY_KINDS[kind];
  const { n, d } = fraction(value);
  if (least !== null && n < least) return 'amount_not_positive';
  if (abs(n) >= powerOfTen(digits) * d) return tooLarge;
  return (n * powerOfTen(currency ? decimalsOf(currency) : 2)) % d === 0n ? null : 'amount_too_precise';
}
