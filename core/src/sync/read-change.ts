import { isDay } from '../calendar/days';
import { pickFields } from '../edits/fields';
import { editableFields } from '../edits/plan-edit';
import { type Base, isFieldVersion, type Versions, versionsOf, withVersions } from '../edits/versions';
import { isRecord, isUuid } from '../entities/checks';
import {
  type EntityRow,
  isEntity,
  isWritable,
  keyOf,
  newRow,
  referencesOf,
  type RowKey,
  type WritableEntity,
} from '../entities/entities';
import { unknownFields } from '../entities/unknown-fields';
import { readRow } from '../entities/validate';
import { Refusal } from '../errors';
import type { MergeContext } from './context';
import { impliedFields } from './implied-fields';
import { type Change, type ChangeRow, MAX_FIELDS_PER_EDIT, MAX_ROWS_PER_CHANGE } from './protocol';

function itemsOf(input: unknown) {
  const rows: unknown[] = isRecord(input) && Array.isArray(input.rows) ? input.rows.slice(0, MAX_ROWS_PER_CHANGE) : [];
  return rows.flatMap((item) =>
    isRecord(item) && isEntity(item.entity) && isRecord(item.row)
      ? [{ entity: item.entity, row: item.row, fields: item.fields, base: item.base }]
      : [],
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

const isText = (value: unknown) => typeof value === 'string';

function readEdit(fields: unknown, base: unknown = {}): Pick<ChangeRow, 'fields' | 'base'> {
  if (fields === undefined) return {};
  const listsFields = Array.isArray(fields) && fields.length <= MAX_FIELDS_PER_EDIT && fields.every(isText);
  if (!listsFields || !isRecord(base)) throw new Refusal('invalid_value');
  return { fields, base: base as Base };
}

/** The well-formed `versions` of a row, which a phone sends back as it got them. */
function readVersions(row: object): Versions {
  const given = versionsOf(row);
  const named = editableFields(row).filter((field) => isFieldVersion(given[field]));
  return pickFields(given, named);
}

async function readItem(item: ReturnType<typeof itemsOf>[number], context: MergeContext): Promise<ChangeRow> {
  const { entity, row: sent } = item;
  if (!isWritable(entity)) throw new Refusal('read_only');
  if (isUuid(sent.household_id) && sent.household_id.toLowerCase() !== context.household.id)
    throw new Refusal('forbidden');
  const edit = readEdit(item.fields, item.base);
  const stored = !edit.fields && isUuid(sent.id) ? await context.find(entity, sent.id.toLowerCase()) : undefined;
  const implied = impliedFields(
    entity,
    sent,
    stored && ({ entity, row: stored } as EntityRow<WritableEntity>),
    context,
  );
  const read = readRow(
    entity,
    { ...(stored && unknownFields(withVersions(stored, {}), newRow(entity, {}))), ...sent },
    implied,
  );
  // Only the backend says what a row's figures were in an earlier home currency.
  const row = withVersions('as_set' in read ? { ...read, as_set: null } : read, readVersions(read));
  return { entity, row, ...edit } as ChangeRow;
}

/** Validates an untrusted change and fills in what it may leave out. Throws a Refusal. */
export async function readChange(input: unknown, context: MergeContext): Promise<Change> {
  if (!isRecord(input) || !Array.isArray(input.rows)) throw new Refusal('invalid_value');
  if (input.rows.length > MAX_ROWS_PER_CHANGE) throw new Refusal('too_large');
  const items = itemsOf(input);
  const ifAbsent = input.if_absent ?? false;
  if (items.length === 0 || items.length < input.rows.length || typeof ifAbsent !== 'boolean')
    throw new Refusal('invalid_value');

  const rows: ChangeRow[] = [];
  for (const item of items) rows.push(await readItem(item, context));
  if (new Set(rows.map(keyOf)).size < rows.length) throw new Refusal('invalid_value');
  return {
    change_id: isText(input.change_id) ? input.change_id : '',
    if_absent: ifAbsent,
    undo: input.undo === true,
    made_on: isDay(input.made_on) ? input.made_on : undefined,
    rows,
  };
}
