import { daysOf, type Day, type RateTable } from '@family-ledger/core';
import { STARTER_TABLE } from '../../backend/src/rates/starter-table';
import { today } from './browser';

export type RateDay = Omit<RateTable, 'base'>;

/** ¥1,000 is ₩9,062.5 at these rates. */
export const ROUND_RATES = { ...STARTER_TABLE.rates, KRW: 1450, JPY: 160 };

export const dailyRates = (rates: RateDay['rates'] = ROUND_RATES, from: Day = '2024-01-01'): RateDay[] =>
  daysOf({ from, to: today() }).map((asOf) => ({ asOf, rates }));
