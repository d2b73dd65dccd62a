import { ENTRY_TYPES, type EntryFilter, isDay, isUuid, type Month, NONE } from '@family-ledger/core';

type Field = keyof EntryFilter;

const isMonth = (value: unknown) => isDay(`${String(value)}-01`);
const isReference = (value: unknown) => value === NONE || isUuid(value);

const VALID: Record<Field, (value: unknown) => boolean> = {
  month: isMonth,
  // The start day comes from the household, never from a link.
  start_day: () => false,
  cycle: isMonth,
  from: isDay,
  to: isDay,
  upcoming_on: isDay,
  billing_day: (value) => Number.isInteger(value) && Number(value) >= 1 && Number(value) <= 31,
  earlier_days: (value) => typeof value === 'string' && /^(\d{4}-\d\d\.([1-9]|[12]\d|3[01])(_|$))+$/.test(value),
  type: (value) => ENTRY_TYPES.some((type) => type === value),
  scope: (value) => value === 'everyday' || value === 'travel',
  member_id: isUuid,
  category_id: isReference,
  card_id: isReference,
  trip_id: isUuid,
  except_trips: (value) => typeof value === 'string' && value.split('_').every(isUuid),
  merchant: (value) => typeof value === 'string' && value.trim() !== '',
  fixed: (value) => value === 'fixed' || value === 'variable',
  pending: (value) => value === true,
  text: (value) => typeof value === 'string',
};

const PERIOD: Field[] = ['month', 'cycle', 'billing_day', 'earlier_days', 'from', 'to'];

const only = (filter: EntryFilter, keeps: (field: Field) => boolean): EntryFilter =>
  Object.fromEntries(Object.entries(filter).filter(([field]) => keeps(field as Field)));

export const without = (filter: EntryFilter, fields: Field[]) => only(filter, (field) => !fields.includes(field));

/** Whether anything but the month and the search narrows the list. */
export const isNarrowed = (filter: EntryFilter) =>
  Object.keys(without(filter, ['month', 'start_day', 'text'])).length > 0;

/** Params may come from a link, so what is not valid is dropped. With nothing left, the Ledger shows this month. */
export function readFilter(params: EntryFilter | undefined, thisMonth: Month): EntryFilter {
  const given = params ?? {};
  const filter = only(given, (field) => Object.hasOwn(VALID, field) && VALID[field](given[field]));
  if (filter.cycle) return without(filter, ['month']);
  return Object.keys(without(filter, ['text'])).length > 0 ? filter : { ...filter, month: thisMonth };
}

/** The params that `readFilter` reads back. They leave this month unnamed, so the Ledger turns over when it ends. */
export const paramsFor = (filter: EntryFilter, thisMonth: Month): EntryFilter =>
  filter.month === thisMonth && !isNarrowed(filter) ? without(filter, ['month']) : filter;

export const isWholeMonth = ({ month, from, to }: EntryFilter): boolean => Boolean(month) && !from && !to;

export const overAllTime = (filter: EntryFilter): EntryFilter => without(filter, PERIOD);

/** The same filter over a whole month. */
export const inMonth = (filter: EntryFilter, month: Month): EntryFilter => ({ ...overAllTime(filter), month });

/** What the list shows: a search looks through all time, unless a range of dates was chosen. */
export function searched(filter: EntryFilter, text: string): EntryFilter {
  const plain = without(filter, ['text']);
  if (!text.trim()) return plain;
  return { ...(filter.month || filter.cycle ? overAllTime(plain) : plain), text: text.trim() };
}
