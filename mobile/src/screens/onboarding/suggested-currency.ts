import type { Currency } from '@family-ledger/core';

import type { Language } from '@/i18n';

const EURO_AREA = 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' ');

const BY_REGION: Partial<Record<string, Currency>> = {
  ...Object.fromEntries(EURO_AREA.map((region) => [region, 'EUR'])),
  AU: 'AUD',
  CA: 'CAD',
  CH: 'CHF',
  CN: 'CNY',
  GB: 'GBP',
  HK: 'HKD',
  ID: 'IDR',
  IN: 'INR',
  JP: 'JPY',
  KR: 'KRW',
  LI: 'CHF',
  MY: 'MYR',
  NZ: 'NZD',
  PH: 'PHP',
  SG: 'SGD',
  TH: 'THB',
  US: 'USD',
};

const BY_LANGUAGE: Record<Language, Currency> = { ko: 'KRW', ja: 'JPY', en: 'USD' };

/** The money of the device's region. Where the app does not carry that, the language is the next best hint. */
export const suggestedCurrency = (region: string | null, language: Language): Currency =>
  BY_REGION[region ?? ''] ?? BY_LANGUAGE[language];
