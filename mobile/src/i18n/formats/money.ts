import {
  abs,
  decimalsOf,
  fraction,
  powerOfTen,
  roundHalfUp,
  toMinor,
  type Currency,
  type Minor,
} from '@family-ledger/core';

import type { Language } from '../languages';
import { grouped, writeScaled } from './digits';
import { shortFigure } from './short-figure';

/** Minor units, or a decimal string as a row holds it. */
export type Amount = Minor | string;

export interface MoneyOptions {
  /** Puts a plus before an amount above zero. */
  signed?: boolean;
}

/** A true minus sign: it is as wide as a plus, and a line never breaks after it. */
const MINUS = '−';

const SYMBOLS: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  JPY: '¥',
  KRW: '₩',
  CNY: 'CN¥',
  GBP: '£',
  AUD: 'A$',
  CAD: 'CA$',
  CHF: 'CHF',
  HKD: 'HK$',
  SGD: 'S$',
  THB: '฿',
  PHP: '₱',
  IDR: 'Rp',
  MYR: 'RM',
  NZD: 'NZ$',
  INR: '₹',
};

/** Where a bare $ or ¥ would be read as the local money, the US dollar and the yen get their prefix too. */
const OTHER_DOLLAR_REGIONS = new Set(['AU', 'CA', 'HK', 'SG', 'NZ', 'TW', 'MX']);
const symbolsIn = (region: string | null): Record<Currency, string> => ({
  ...SYMBOLS,
  ...(OTHER_DOLLAR_REGIONS.has(region ?? '') && { USD: 'US$' }),
  ...(region === 'CN' && { JPY: 'JP¥' }),
});

const QUOTE_UNITS = [1, 100, 1000, 10_000, 100_000];

/** How many units a rate is quoted for: enough to be worth half a home unit, and at least 100 yen, won or rupiah. */
function rateUnit(rateToHome: string, currency: Currency): number {
  const { n, d } = fraction(rateToHome);
  const least = decimalsOf(currency) === 0 ? 100 : 1;
  return QUOTE_UNITS.find((unit) => unit >= least && n * BigInt(unit) * 2n >= d) ?? Math.max(...QUOTE_UNITS);
}

function quotedWorth(rateToHome: string, currency: Currency, home: Currency): string {
  const { n, d } = fraction(rateToHome);
  const worth = { n: n * BigInt(rateUnit(rateToHome, currency)), d };
  const scale = worth.n < 10n * d ? 4 : 2;
  const units = roundHalfUp(worth, scale);
  const isWhole = decimalsOf(home) === 0 && units % powerOfTen(scale) === 0n;
  return writeScaled(units, scale, isWhole ? 0 : 2);
}

const withMinus = (text: string) => text.replace('-', MINUS);

export function moneyFormats(language: Language, region: string | null) {
  const symbols = symbolsIn(region);
  const prefix = (currency: Currency) => (currency === 'CHF' ? 'CHF\u00a0' : symbols[currency]);
  const noPrefix = () => '';
  const short = (size: Minor, scale: number) => shortFigure(size, scale, language);

  const writer =
    (lead: (currency: Currency) => string, figure: (size: Minor, scale: number) => string) =>
    (amount: Amount, currency: Currency, options?: MoneyOptions): string => {
      const minor = typeof amount === 'string' ? toMinor(amount, currency) : amount;
      const sign = minor < 0n ? MINUS : minor > 0n && options?.signed ? '+' : '';
      return `${sign}${lead(currency)}${figure(abs(minor), decimalsOf(currency))}`;
    };

  return {
    symbol: (currency: Currency) => symbols[currency],
    money: writer(prefix, writeScaled),
    shortMoney: writer(prefix, short),
    amount: writer(noPrefix, writeScaled),
    shortAmount: writer(noPrefix, short),
    /** A keypad's figure as far as it has been typed, such as "$1,234.". */
    typedMoney: (typed: string, currency: Currency) =>
      `${typed.startsWith('-') ? MINUS : ''}${prefix(currency)}${grouped(typed.replace('-', '') || '0')}`,
    rateUnit,
    /** What the quoted unit is worth, as it would be typed: "906.25". */
    rateFigure: (rateToHome: string, currency: Currency, home: Currency): string =>
      quotedWorth(rateToHome, currency, home).replaceAll(',', ''),
    /** "¥100 = ₩906.25", from what one unit costs. */
    rate: (rateToHome: string, currency: Currency, home: Currency): string =>
      `${prefix(currency)}${grouped(String(rateUnit(rateToHome, currency)))} = ${prefix(home)}${quotedWorth(rateToHome, currency, home)}`,
    number: (value: number) => withMinus(grouped(String(value))),
    /** Takes 42 for 42%. */
    percent: (value: number) => `${withMinus(grouped(String(value)))}%`,
  };
}
