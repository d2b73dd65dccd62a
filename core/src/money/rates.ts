import { type Day, daysBetween } from '../calendar/days';
import type { TypedRate } from '../entities/typed-rate';
import { type Currency, decimalsOf } from './currencies';
import { fraction, over, powerOfTen, roundHalfUp, scaledToDecimal, times } from './fraction';
import type { Minor } from './money';

/** A published table, the bundled starter table, a household's typed rate, one entry's own rate, a trip's cash rate. */
export const RATE_SOURCES = ['table', 'starter', 'typed', 'manual', 'cash'] as const;

const APPROXIMATE_AFTER_DAYS = 7;

/** `from` units of the currency spent are worth `to` units of the home currency. Both are decimal strings. */
export interface Rate {
  from: string;
  to: string;
  /** The day of the table or the typed rate, and null for what a member paid. */
  as_of: Day | null;
  source: (typeof RATE_SOURCES)[number];
}

/** One day's rates as `GET /rates` gives them: units per euro. */
export interface RateTable {
  base: 'EUR';
  asOf: Day;
  rates: Partial<Record<Currency, number>>;
  /** Marks the bundled table, which stands in until real rates are loaded. */
  starter?: true;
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

/** How many days lie between a rate and the day that it prices. One that a member set for that entry has no date. */
export const daysAway = (day: Day, rate: Rate | null): number =>
  rate?.as_of ? Math.abs(daysBetween(rate.as_of, day)) : 0;

/** A figure from such a rate is approximate. */
export const isFarFrom = (day: Day, rate: Rate | null): boolean => daysAway(day, rate) > APPROXIMATE_AFTER_DAYS;

/** Whether it is what a member paid for one entry, rather than some day's going rate. */
export const isPaidRate = ({ source }: Rate): boolean => source === 'manual' || source === 'cash';

export type DatedRate = Rate & { as_of: Day };

function perEuro(table: RateTable, currency: Currency): string | undefined {
  return currency === 'EUR' ? '1' : table.rates[currency]?.toString();
}

function rateIn(table: RateTable | undefined, from: Currency, to: Currency): DatedRate | null {
  const spent = table && perEuro(table, from);
  const home = table && perEuro(table, to);
  if (!table || !spent || !home) return null;
  return { from: spent, to: home, as_of: table.asOf, source: table.starter ? 'starter' : 'table' };
}

/** A typed rate serves its pair both ways, so it outlasts a change of home currency to the other one. */
function typedRateOf(typed: TypedRate, from: Currency, to: Currency): DatedRate[] {
  const dated = { as_of: typed.as_of, source: 'typed' } as const;
  if (typed.currency === from && typed.home_currency === to) return [{ from: typed.from, to: typed.to, ...dated }];
  if (typed.currency === to && typed.home_currency === from) return [{ from: typed.to, to: typed.from, ...dated }];
  return [];
}

/** Every rate at hand, on a phone or on the backend: the published tables, and those that one household typed. */
export class RateBook {
  private tables: RateTable[];
  private typed: TypedRate[] = [];

  constructor(tables: Iterable<RateTable> = []) {
    this.tables = [...tables].sort((a, b) => (a.asOf < b.asOf ? -1 : 1));
  }

  /** The same tables, as one household sees them. */
  withTyped(typed: readonly TypedRate[]): RateBook {
    const book = new RateBook();
    book.tables = this.tables;
    book.typed = typed.filter(({ deleted_at }) => deleted_at === null);
    return book;
  }

  /** The latest table on or before the day. */
  tableOn(day: Day): RateTable | undefined {
    return this.tables[this.countUpTo(day) - 1];
  }

  /**
   * The latest published rate on or before the day, else the earliest after it, unless a typed one is as close. A rate
   * of the week up to the day is preferred to any later one.
   */
  rateOn(day: Day, from: Currency, to: Currency): DatedRate | null {
    const published = this.publishedUpTo(day, from, to) ?? this.publishedAfter(day, from, to);
    const typed = this.typed.flatMap((rate) => typedRateOf(rate, from, to));
    if (typed.length === 0) return published;
    const known = published ? [...typed, published] : typed;
    const recent = known.filter((rate) => rate.as_of <= day && !isFarFrom(day, rate));
    const closest = (best: DatedRate, rate: DatedRate) => (daysAway(day, rate) < daysAway(day, best) ? rate : best);
    return (recent.length > 0 ? recent : known).reduce(closest);
  }

  publishedUpTo(day: Day, from: Currency, to: Currency): DatedRate | null {
    return this.firstRate(this.countUpTo(day) - 1, -1, from, to);
  }

  publishedAfter(day: Day, from: Currency, to: Currency): DatedRate | null {
    return this.firstRate(this.countUpTo(day), 1, from, to);
  }

  private firstRate(start: number, step: 1 | -1, from: Currency, to: Currency): DatedRate | null {
    for (let index = start; index >= 0 && index < this.tables.length; index += step) {
      const rate = rateIn(this.tables[index], from, to);
      if (rate) return rate;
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
