import type { Day } from '../calendar/days';
import type { EntityRow, Rows } from '../entities/entities';
import { Refusal } from '../errors';
import type { Currency } from '../money/currencies';
import type { Rate, RateBook } from '../money/rates';

/** The fields that are in the home currency, for each entity that has any. */
export const FIGURES = {
  budget: ['amount'],
  card: ['goal', 'earlier_terms'],
  trip: ['budget', 'cash_rate'],
  transaction: ['home_amount', 'rate_to_home', 'rate', 'estimate'],
} as const;

export type PricedEntity = keyof typeof FIGURES;
type PricedRow = Rows[PricedEntity];

export const isPriced = (item: EntityRow): item is EntityRow<PricedEntity> => item.entity in FIGURES;

export const figuresOf = <Row extends PricedRow>(entity: PricedEntity, row: Row): Partial<Row> =>
  Object.fromEntries(
    [...FIGURES[entity], 'home_currency'].map((field) => [field, Reflect.get(row, field)]),
  ) as Partial<Row>;

export interface Restatement {
  home: Currency;
  rates: RateBook;
  today: Day;
}

export function requiredRate(day: Day, from: Currency, { home, rates }: Restatement): Rate {
  const rate = rates.rateOn(day, from, home);
  if (!rate) throw new Refusal('rates_missing');
  return rate;
}
