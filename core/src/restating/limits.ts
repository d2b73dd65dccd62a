import type { EarlierTerms } from '../entities/card';
import { isRecord } from '../entities/checks';
import type { EntityRow } from '../entities/entities';
import type { CashRate } from '../entities/trip';
import { Refusal } from '../errors';
import type { Currency } from '../money/currencies';
import { fraction, isSameDecimal, over, roundHalfUp, scaledToDecimal, times } from '../money/fraction';
import { fromMinor, moneyError, toMinor } from '../money/money';
import { convert } from '../money/rates';
import { FIGURES, type PricedEntity, requiredRate, type Restatement } from './figures';

/** A budget, card or trip. */
export type Limited = EntityRow<Exclude<PricedEntity, 'transaction'>>;
type Field = (typeof FIGURES)[Limited['entity']][number];

/** One figure as a member last set it, in the home currency of that time. */
interface Origin {
  field: Field;
  value: unknown;
  currency: Currency;
}

/** A limit above zero stays above zero, however small it gets. */
function restateLimit(amount: string, from: Currency, to: Restatement): string {
  const minor = toMinor(amount, from);
  const converted = minor === 0n ? 0n : convert(minor, from, to.home, requiredRate(to.today, from, to)) || 1n;
  const restated = fromMinor(converted, to.home);
  if (moneyError(restated, 'home', to.home)) throw new Refusal('home_amount_too_large');
  return restated;
}

function restateCashRate(cash: CashRate, from: Currency, to: Restatement): CashRate | null {
  if (cash.currency === to.home) return null;
  const rate = requiredRate(to.today, from, to);
  const paid = roundHalfUp(times(fraction(cash.to), over(fraction(rate.to), fraction(rate.from))), 8);
  return paid > 0n ? { ...cash, to: scaledToDecimal(paid, 8) } : null;
}

function restateFigure({ field, value, currency }: Origin, to: Restatement): unknown {
  if (value === null || currency === to.home) return value;
  if (field === 'cash_rate') return restateCashRate(value as CashRate, currency, to);
  if (field !== 'earlier_terms') return restateLimit(value as string, currency, to);
  return (value as EarlierTerms[]).map((terms) => ({ ...terms, goal: restateLimit(terms.goal, currency, to) }));
}

function originOf(row: Limited['row'], field: Field): Origin {
  const asSet: { home_currency: Currency; set_in?: Partial<Record<Field, Currency>> } | null = row.as_set;
  if (!asSet || !(field in asSet)) return { field, value: Reflect.get(row, field), currency: row.home_currency };
  return { field, value: Reflect.get(asSet, field), currency: asSet.set_in?.[field] ?? asSet.home_currency };
}

/** The origins as a row stores them. Those in the present home currency need no remembering. */
function asSetOf(origins: Origin[], home: Currency): object | null {
  const foreign = origins.filter(({ currency }) => currency !== home);
  const home_currency = foreign[0]?.currency;
  if (!home_currency) return null;
  const others = foreign.filter(({ currency }) => currency !== home_currency);
  return {
    ...Object.fromEntries(foreign.map(({ field, value }) => [field, value])),
    home_currency,
    ...(others.length > 0 && { set_in: Object.fromEntries(others.map(({ field, currency }) => [field, currency])) }),
  };
}

// Restating always starts from what a member set, so that rounding never builds up and switching back is exact.
function restateFrom<Item extends Limited>(item: Item, origins: Origin[], to: Restatement): Item {
  const figures = Object.fromEntries(origins.map((origin) => [origin.field, restateFigure(origin, to)]));
  return { ...item, row: { ...item.row, ...figures, home_currency: to.home, as_set: asSetOf(origins, to.home) } };
}

const fieldsOf = ({ entity }: Limited): readonly Field[] => FIGURES[entity];

/** A budget, card or trip in another home currency, at today's rate. */
export function restateLimits<Item extends Limited>(item: Item, to: Restatement): Item {
  if (item.row.home_currency === to.home) return item;
  const origins = fieldsOf(item).map((field) => originOf(item.row, field));
  return restateFrom(item, origins, to);
}

/** Equal, whatever the order of their keys and however many zeros their amounts end in. */
export function isSameFigure(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => isSameFigure(item, b[index]));
  if (isRecord(a) && isRecord(b)) return Object.keys({ ...a, ...b }).every((key) => isSameFigure(a[key], b[key]));
  return a === b || isSameDecimal(a, b);
}

/** An arriving row in the home currency. Each figure that its sender left alone keeps the origin that it had. */
export function settleLimits<Item extends Limited>(sent: Item, stored: Item['row'] | undefined, to: Restatement): Item {
  const asSender = { ...to, home: sent.row.home_currency };
  const seen = stored && restateLimits({ ...sent, row: stored }, asSender).row;
  const origins = fieldsOf(sent).map((field): Origin => {
    const value: unknown = Reflect.get(sent.row, field);
    const untouched = stored && seen && isSameFigure(Reflect.get(seen, field), value);
    return untouched ? originOf(stored, field) : { field, value, currency: asSender.home };
  });
  const settled = restateFrom(sent, origins, to);
  if (stored?.home_currency !== to.home) return settled;
  // A figure that was restated on an earlier day does not move with today's rate.
  const unmoved = origins.filter((origin) => isSameFigure(origin, originOf(stored, origin.field)));
  const kept = Object.fromEntries(unmoved.map(({ field }) => [field, Reflect.get(stored, field)]));
  return { ...settled, row: { ...settled.row, ...kept } };
}
