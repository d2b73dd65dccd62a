import { isRecord, isUuid } from '../entities/checks';
import {
  type Entity,
  type EntityRow,
  isEntity,
  isWritable,
  keyOf,
  referencesOf,
  type RowKey,
  type WritableEntity,
} from '../entities/entities';
import { readRow } from '../entities/validate';
import { Refusal } from '../errors';
import type { MergeContext } from './context';
import { impliedFields } from './implied-fields';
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

async function readItem(entity: Entity, sent: Record<string, unknown>, context: MergeContext) {
  if (!isWritable(entity)) throw new Refusal('read_only');
  if (isUuid(sent.household_id) && sent.household_id.toLowerCase() !== context.household.id)
    throw new Refusal('forbidden');
  const itemOf = (row: object) => ({ entity, row }) as EntityRow<WritableEntity>;
  const stored = isUuid(sent.id) ? await context.find(entity, sent.id.toLowerCase()) : undefined;
  const read = readRow(entity, sent, impliedFields(entity, sent, stored && itemOf(stored), context));
  // Only the backend says what a row's figures were in an earlier home currency.
  return itemOf('as_set' in read ? { ...read, as_set: null } : read);
}

/** Validates an untrusted change and fills in what it may leave out. Throws a Refusal. */
export async function readChange(input: unknown, context: MergeContext): Promise<Omit<Change, 'change_id'>> {
  if (!isRecord(input) || !Array.isArray(input.rows)) throw new Refusal('invalid_value');
  if (input.rows.length > MAX_ROWS_PER_CHANGE) throw new Refusal('too_large');
  const items = itemsOf(input);
  const ifAbsent = input.if_absent ?? false;
  if (items.length === 0 || items.length < input.rows.length || typeof ifAbsent !== 'boolean')
    throw new Refusal('invalid_value');

  const rows: EntityRow<WritableEntity>[] = [];
  for (const { entity, row } of items) rows.push(await readItem(entity, row, context));
  if (new Set(rows.map(keyOf)).size < rows.length) throw new Refusal('invalid_value');
  return { rows, if_absent: ifAbsent };
}
