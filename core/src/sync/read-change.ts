import { isRecord, isUuid } from '../entities/checks';
import {
  type EntityRow,
  isEntity,
  isWritable,
  referencesOf,
  type RowKey,
  type WritableEntity,
} from '../entities/entities';
import { readRow } from '../entities/validate';
import { Refusal } from '../errors';
import type { MergeContext } from './context';
import { keyOf } from './merge-draft';
import { type Change, MAX_ROWS_PER_CHANGE } from './protocol';

function itemsOf(input: unknown) {
  const rows: unknown[] = isRecord(input) && Array.isArray(input.rows) ? input.rows.slice(0, MAX_ROWS_PER_CHANGE) : [];
  return rows.flatMap((item) =>
    isRecord(item) && isEntity(item.entity) && isRecord(item.row) ? [{ entity: item.entity, row: item.row }] : [],
  );
}

const wellFormed = (keys: { entity: RowKey['entity']; id: unknown }[]): RowKey[] =>
  keys.flatMap(({ entity, id }) => (isUuid(id) ? [{ entity, id: id.toLowerCase() }] : []));

/** The rows that an untrusted change writes, as far as they can be made out. */
export const rowsWrittenBy = (input: unknown): RowKey[] =>
  wellFormed(itemsOf(input).map(({ entity, row }) => ({ entity, id: row.id })));

/** The rows that it writes or refers to, so that a store can fetch them together before merging. */
export const rowsNamedBy = (input: unknown): RowKey[] => [
  ...rowsWrittenBy(input),
  ...wellFormed(itemsOf(input).flatMap(({ entity, row }) => (isWritable(entity) ? referencesOf({ entity, row }) : []))),
];

/** Validates an untrusted change and fills in what it may leave out. Throws a Refusal. */
export function readChange(input: unknown, { household, now }: MergeContext): Omit<Change, 'change_id'> {
  if (!isRecord(input) || !Array.isArray(input.rows)) throw new Refusal('invalid_value');
  if (input.rows.length > MAX_ROWS_PER_CHANGE) throw new Refusal('too_large');
  const items = itemsOf(input);
  const ifAbsent = input.if_absent ?? false;
  if (items.length === 0 || items.length < input.rows.length || typeof ifAbsent !== 'boolean')
    throw new Refusal('invalid_value');

  const { id: household_id, home_currency } = household;
  const implied = { household_id, home_currency, updated_at: now, created_at: now };
  const rows = items.map(({ entity, row }) => {
    if (!isWritable(entity)) throw new Refusal('read_only');
    if (isUuid(row.household_id) && row.household_id.toLowerCase() !== household_id) throw new Refusal('forbidden');
    const read = readRow(entity, row, entity === 'transaction' ? implied : { ...implied, currency: home_currency });
    // Only the backend says what a row's figures were in an earlier home currency.
    return { entity, row: 'as_set' in read ? { ...read, as_set: null } : read } as EntityRow<WritableEntity>;
  });
  if (new Set(rows.map(({ entity, row }) => keyOf(entity, row.id))).size < rows.length)
    throw new Refusal('invalid_value');
  return { rows, if_absent: ifAbsent };
}
