import type { Day } from '../calendar/days';
import { type Currency, decimalsOf } from './currencies';
import { fraction, over, powerOfTen, roundHalfUp, scaledToDecimal, times } from './fraction';
import type { Minor } from './money';

export const RATE_SOURCES = ['table', 'manual', 'cash'] as const;

/** `from` units of the currency spent are worth `to` units of the home currency. Both are decimal strings. */
export interface Rate {
  from: string;
  to: string;
  /** The day of the rate table, and null for a rate that a member set. */
  as_of: Day | null;
  source: (typeof RATE_SOURCES)[number];
}

/** One day's rates as `GET /rates` gives them: units per euro. */
export interface RateTable {
  base: 'EUR';
  asOf: Day;
  rates: Partial<Record<Currency, number>>;
}

export const manualRate = (from: string, to: string): Rate => ({ from, to, as_of: null, source: 'manual' });

/** Converts exactly and rounds once, half-up, to the target currency's unit. */
export function convert(amount: Minor, from: Currency, to: Currency, rate: Pick<Rate, 'from' | 'to'>): Minor {
  const spent = { n: amount, d: powerOfTen(decimalsOf(from)) };
  return roundHalfUp(times(spent, over(fraction(rate.to), fraction(rate.from))), decimalsOf(to));
}

/** What one unit costs, to eight decimals. It is for display: too coarse to convert with. */
export const unitRate = (rate: Pick<Rate, 'from' | 'to'>): string =>
  scaledToDecimal(roundHalfUp(over(fraction(rate.to), fraction(rate.from)), 8), 8);

function perEuro(table: RateTable, currency: Currency): string | undefined {
  return currency === 'EUR' ? '1' : table.rates[currency]?.toString();
}

/** Every rate table at hand, on a phone or on the backend. */
export class RateBook {
  private readonly tables: RateTable[];

  constructor(tables: Iterable<RateTable> = []) {
    this.tables = [...tables].sort((a, b) => (a.asOf < b.asOf ? -1 : 1));
  }

  /** The latest table on or before the day. */
  tableOn(day: Day): RateTable | undefined {
    return this.tables[this.countUpTo(day) - 1];
  }

  /** The latest rate on or before the day, else the earliest one after it. */
  rateOn(day: Day, from: Currency, to: Currency): Rate | null {
    const known = this.countUpTo(day);
    for (let step = 0; step < this.tables.length; step++) {
      const table = this.tables[step < known ? known - 1 - step : step];
      const [spent, home] = table ? [perEuro(table, from), perEuro(table, to)] : [];
      if (table && spent && home) return { from: spent, to: home, as_of: table.asOf, source: 'table' };
    }
    return null;
  }

  private countUpTo(day: Day): number {
    let low = 0;
    let high = this.tables.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.tables[middle]?.asOf ?? '') <= day) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
