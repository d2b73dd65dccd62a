import type { RateTable } from '@family-ledger/core';

/** Source: European Central Bank. It lets Travel Mode work on a first run, until real rates are loaded. */
export const STARTER_TABLE: RateTable = {
  base: 'EUR',
  asOf: '2026-05-28',
  starter: true,
  rates: {
    USD: 1.1617,
    JPY: 185.24,
    KRW: 1745.84,
    CNY: 7.8762,
    GBP: 0.86665,
    AUD: 1.6318,
    CAD: 1.6094,
    CHF: 0.9167,
    HKD: 9.1015,
    SGD: 1.4865,
    THB: 37.988,
    PHP: 71.51,
    IDR: 20737.51,
    MYR: 4.6212,
    NZD: 1.9713,
    INR: 111.1705,
  },
};
