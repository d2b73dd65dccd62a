import { isErased } from '../deleted/tombstones';
import { isDerivedId } from '../entities/derived-ids';
import { type EntityRow, keyOf, type Rows, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { ChangeRow } from '../sync/protocol';
import { groupsOf, SHARES, UNEDITED_FIELDS } from './field-groups';
import { changedFields, pickFields, withFieldsOf } from './fields';
import { bySubject, isComplete, purchaseIdOf, rowsFor, rowsReplacing, type Subject, subjectOf } from './subject';
import { baseOf, type FieldVersion, versionsFor, versionsOf, withVersions } from './versions';

type Item = EntityRow<WritableEntity>;

/** A row as a member left it. `opened` is the row that they started from, if the ledger may have moved on since. */
export type Written = { [E in WritableEntity]: { entity: E; row: Rows[E]; opened?: Rows[E] } }[WritableEntity];

/** The rows that the member's ledger holds now, by `keyOf`, with every share of the purchases among them. */
export type CurrentRows = ReadonlyMap<string, EntityRow>;

/** Says which rows an edit started from. */
export function madeOn(rows: readonly Item[], opened: readonly Item[]): Written[] {
  const byKey = new Map(opened.map((item) => [keyOf(item), item.row]));
  return rows.map((item) => ({ ...item, opened: byKey.get(keyOf(item)) }) as Written);
}

/** `opened`, for a form that shows these fields as the ledger has them now, such as whether a card is archived. */
export function havingSeen<Row extends object>(
  opened: Row,
  current: Row | undefined,
  ...fields: (keyof Row & string)[]
) {
  if (!current) return opened;
  const versions = { ...versionsOf(opened), ...pickFields(versionsOf(current), fields) };
  return withVersions<Row>({ ...opened, ...pickFields(current, fields) }, versions);
}

/** Whether two members can make this row apart, as they can a month's budget. Its first values then need an author. */
export const hasNaturalKey = ({ entity, row }: Subject): boolean => entity !== 'transaction' && isDerivedId(row.id);

export const editableFields = (row: object): string[] =>
  Object.keys(row).filter((field) => !UNEDITED_FIELDS.has(field));

/** The ledger's version of what `subject` is a version of. */
export function currentSubject(subject: Subject, current: CurrentRows): Subject | undefined {
  const item = current.get(keyOf(subject.rows[0])) as Item | undefined;
  const purchaseId = item && purchaseIdOf(item);
  const related = item && purchaseId && item.entity === 'transaction' && item.row.installment_id !== null;
  if (!related) return item && subjectOf([item]);
  return subjectOf([...current.values()].filter((other) => purchaseIdOf(other) === purchaseId) as Item[]);
}

/** The fields of `fields` whose groups are not yet as `mine` has them. */
export function stillToSet(mine: Subject, held: Subject, fields: readonly string[]): string[] {
  const differing = groupsOf(mine.entity, changedFields(mine.entity, held.row, mine.row)).flat();
  return fields.filter((field) => differing.includes(field));
}

/** `held`, unless it is a tombstone whose content is gone. An edit of that supplies all the content. */
export function withContent(held: Subject, mine: Subject): Subject {
  if (!isErased(held.rows[0])) return held;
  const row = { ...mine.row, deleted_at: held.row.deleted_at };
  return { ...mine, row, rows: rowsFor(mine, row) };
}

/** `mine` laid over `held` in these fields. Only the first row names the edit: the others are its purchase's. */
export function editRows(mine: Subject, held: Subject, fields: string[], seen: object, version: FieldVersion) {
  const { entity } = mine;
  const versions = { ...versionsOf(held.row), ...versionsFor(entity, fields, version) };
  const under = withContent(held, mine);
  const row = { ...withFieldsOf(entity, under.row, mine.row, fields), versions, updated_at: version.at };
  const priced = groupsOf(entity, fields).flat().includes(SHARES) ? mine : under;
  const [first, ...others] = rowsReplacing(held, priced, row);
  const edit: ChangeRow = { ...first, fields, base: baseOf(seen) };
  return [...others.filter(isInstallment), edit, ...others.filter((item) => !isInstallment(item))];
}

const isInstallment = ({ entity }: Item) => entity === 'installment';

/** The rows that delete `subject`. */
export const deletionOf = (subject: Subject, version: FieldVersion, seen: object = subject.row): ChangeRow[] => {
  const deleted = { ...subject, row: { ...subject.row, deleted_at: version.at } };
  return editRows(deleted, subject, ['deleted_at'], seen, version);
};

function wholeRows(items: Written[], { at }: FieldVersion): ChangeRow[] {
  return items.map(({ entity, row }) => ({ entity, row: withVersions({ ...row, updated_at: at }, {}) }) as Item);
}

function planSubject(items: Written[], current: CurrentRows, version: FieldVersion): ChangeRow[] {
  const mine = subjectOf(items);
  if (!mine || !isComplete(mine)) return wholeRows(items, version);
  const held = currentSubject(mine, current);
  if (!held) {
    if (!hasNaturalKey(mine)) return wholeRows(items, version);
    const blank = { ...mine, row: withVersions(mine.row, {}) };
    return editRows(mine, blank, editableFields(mine.row), {}, version);
  }
  const opened = subjectOf(items.flatMap(({ entity, opened: row }) => (row ? [{ entity, row } as Item] : [])));
  // A row with a natural key is built afresh, and a deleted one is brought back on purpose.
  const replacesHeld = hasNaturalKey(mine) || !isLive(held.row);
  const seen = opened?.row ?? (replacesHeld ? held.row : mine.row);
  if (!isLive(mine.row)) return isLive(held.row) && held.row.id === mine.row.id ? deletionOf(held, version, seen) : [];
  const fields = stillToSet(mine, held, changedFields(mine.entity, (opened ?? held).row, mine.row));
  return fields.length > 0 ? editRows(mine, held, fields, seen, version) : [];
}

/** The rows of the change that saves what a member did: new rows whole, and others with the fields that they changed. */
export const planEdit = (items: readonly Written[], current: CurrentRows, version: FieldVersion): ChangeRow[] =>
  bySubject(items).flatMap((parts) => planSubject(parts, current, version));
