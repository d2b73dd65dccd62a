import { isRecord } from '../entities/checks';
import type { WritableEntity } from '../entities/entities';
import { isSameDecimal } from '../money/fraction';
import { isPaidRate, type Rate } from '../money/rates';
import { FIGURES, type PricedEntity } from '../restating/restate';
import { groupsOf, UNEDITED_FIELDS } from './field-groups';

/** Fields that hold a decimal, which senders may spell in different ways. */
const DECIMALS = /(^|_)(amount|balance|budget|goal|from|to)$|^rate_to_home$/;
const RATE_FIELDS = ['home_amount', 'rate_to_home', 'rate'];

export const valueOf = (row: object, field: string): unknown => Reflect.get(row, field);

export const pickFields = (row: object, fields: readonly string[]): object =>
  Object.fromEntries(fields.filter((field) => field in row).map((field) => [field, valueOf(row, field)]));

/** The entity's fields that are in the home currency. */
export const figureFields = (entity: WritableEntity): readonly string[] =>
  entity in FIGURES ? FIGURES[entity as PricedEntity] : [];

const keysOfBoth = (a: object, b: object) => [...new Set([...Object.keys(a), ...Object.keys(b)])];

function isSameValue(field: string, a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => isSameValue(field, item, b[index]));
  if (isRecord(a) && isRecord(b)) return keysOfBoth(a, b).every((key) => isSameValue(key, a[key], b[key]));
  if (field === 'deleted_at') return Boolean(a) === Boolean(b);
  return (a ?? null) === (b ?? null) || (DECIMALS.test(field) && isSameDecimal(a, b));
}

/** Whether `priced` is only `pending` with its day's rate filled in, which the backend does by itself. */
function isFilledIn(pending: object, priced: object): boolean {
  const rate = (valueOf(priced, 'rate') ?? null) as Rate | null;
  return valueOf(pending, 'home_amount') === null && rate !== null && !isPaidRate(rate);
}

/** The fields in which two versions of a row differ, as a member would count them. */
export function changedFields(entity: WritableEntity, before: object, after: object): string[] {
  const inOtherCurrency =
    valueOf(before, 'home_currency') === valueOf(after, 'home_currency') ? [] : figureFields(entity);
  const filledIn = isFilledIn(before, after) || isFilledIn(after, before) ? RATE_FIELDS : [];
  return keysOfBoth(before, after).filter((field) => {
    if (UNEDITED_FIELDS.has(field) || filledIn.includes(field)) return false;
    const value = valueOf(after, field);
    return !isSameValue(field, valueOf(before, field), value) || (value !== null && inOtherCurrency.includes(field));
  });
}

/** `row` with these fields, and the rest of their groups, as `source` has them. No figure lands under another currency. */
export function withFieldsOf<Row extends object>(
  entity: WritableEntity,
  row: Row,
  source: Row,
  fields: readonly string[],
): Row {
  const taken = groupsOf(entity, fields).flat();
  const figures = figureFields(entity);
  if (!taken.some((field) => figures.includes(field))) return { ...row, ...pickFields(source, taken) };
  const sameCurrency = valueOf(row, 'home_currency') === valueOf(source, 'home_currency');
  const brought = sameCurrency ? [] : [...figures, 'home_currency'];
  return { ...row, ...pickFields(source, [...taken, ...brought]), as_set: null };
}
