import { isLive } from '../entities/ledger-row';
import type { ChangeRow } from '../sync/protocol';
import { groupsOf } from './field-groups';
import { currentSubject, type CurrentRows, deletionOf, editableFields, editRows, stillToSet } from './plan-edit';
import { bySubject, subjectOf } from './subject';
import { type FieldVersion, versionsOf } from './versions';

interface Ledgers {
  /** The rows before the change that is undone. */
  before: CurrentRows;
  current: CurrentRows;
}

function undoSubject(items: ChangeRow[], { before, current }: Ledgers, version: FieldVersion): ChangeRow[] {
  const saved = subjectOf(items);
  const held = saved && currentSubject(saved, current);
  if (!saved || !held) return [];
  const { entity } = saved;
  const earlier = currentSubject(saved, before);
  // The backend may have priced or restated a field since, which leaves its version alone.
  const isAsSaved = (field: string) =>
    groupsOf(entity, [field]).every(
      ([name]) => versionsOf(held.row)[name]?.change_id === versionsOf(saved.row)[name]?.change_id,
    ) || stillToSet(saved, held, [field]).length === 0;
  if (!earlier) return isLive(held.row) && editableFields(held.row).every(isAsSaved) ? deletionOf(held, version) : [];

  const edited = items.find((item) => item.fields)?.fields ?? editableFields(saved.row);
  const fields = stillToSet(earlier, held, edited.filter(isAsSaved));
  const deletedSince = !isLive(held.row) && !fields.includes('deleted_at');
  if (fields.length === 0 || deletedSince) return [];
  return isLive(earlier.row) ? editRows(earlier, held, fields, held.row, version) : deletionOf(held, version);
}

/** The inverse of a change: its own fields go back, except those that someone has changed since. */
export const planUndo = (saved: readonly ChangeRow[], ledgers: Ledgers, version: FieldVersion): ChangeRow[] =>
  bySubject(saved).flatMap((items) => undoSubject(items, ledgers, version));
