export const CURRENCIES = [
  'USD',
  'EUR',
  'JPY',
  'KRW',
  'CNY',
  'GBP',
  'AUD',
  'CAD',
  'CHF',
  'HKD',
  'SGD',
  'THB',
  'PHP',
  'IDR',
  'MYR',
  'NZD',
  'INR',
] as const;

export type Currency = (typeof CURRENCIES)[number];

export const isCurrency = (value: unknown): value is Currency => CURRENCIES.includes(value as Currency);

export const decimalsOf = (currency: Currency): 0 | 2 =>
  currency === 'KRW' || currency === 'JPY' || currency === 'IDR' ? 0 : 2;
