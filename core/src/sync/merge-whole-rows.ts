import { isErased } from '../deleted/tombstones';
import { groupsOf } from '../edits/field-groups';
import { changedFields } from '../edits/fields';
import { editableFields, hasNaturalKey } from '../edits/plan-edit';
import { purchaseIdOf, type Subject, subjectOf } from '../edits/subject';
import { type FieldVersion, type Versions, versionsFor, versionsOf, withVersions } from '../edits/versions';
import { type EntityRow, keyOf, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import { Refusal } from '../errors';
import { tellLosers } from './merge-clashes';
import type { MergeDraft } from './merge-draft';

type Item = EntityRow<WritableEntity>;

/** Puts a whole row in the draft unless a newer edit is stored. A tie goes to the later arrival. */
export async function admitWholeRow(draft: MergeDraft, item: Item, purchases: Set<string>): Promise<void> {
  const stored = await draft.context.find(item.entity, item.row.id);
  const updated_at = draft.capped(item.row.updated_at, stored);
  const decidedByPurchase = stored && 'installment_id' in stored && purchases.has(stored.installment_id ?? '');
  if (stored && updated_at < stored.updated_at && !decidedByPurchase) throw new Refusal('newer_edit');
  const hasOrigin = stored && 'occurred_on' in stored && !isErased({ entity: 'transaction', row: stored });
  const origin = hasOrigin && {
    member_id: stored.member_id,
    typed_by: stored.typed_by ?? null,
    created_at: stored.created_at,
  };
  draft.put(item.entity, withVersions({ ...item.row, ...origin, updated_at }, versionsOf(stored ?? item.row)));
}

/** What the draft makes of a stored row or purchase. */
function drafted(draft: MergeDraft, held: Subject): Subject {
  const ids = new Set([held.row.id, purchaseIdOf(held.rows[0])]);
  const written = draft
    .all()
    .filter((item) =>
      held.entity === 'transaction' ? ids.has(purchaseIdOf(item) ?? '') : keyOf(item) === keyOf(held.rows[0]),
    );
  return subjectOf([...new Map([...held.rows, ...written].map((item) => [keyOf(item), item])).values()]) ?? held;
}

function putVersions(draft: MergeDraft, { rows }: Subject, versions: Versions): void {
  const carriers = rows.filter(({ entity }) => entity !== 'installment');
  for (const { entity, row } of carriers) draft.put(entity, withVersions(row, versions));
}

/**
 * A whole row does not say what its author changed, or had seen. Whatever it altered counts as their edit, and another
 * member whose edit it replaced is told, unless the row came with that edit among its `versions`.
 */
export async function recordWholeRow(
  draft: MergeDraft,
  held: Subject | undefined,
  sent: Subject,
  version: FieldVersion,
) {
  const { entity } = sent;
  const carried = versionsOf(sent.row);
  if (!held) {
    const row = hasNaturalKey(sent) && (await draft.find(entity, sent.row.id));
    if (row) draft.put(entity, withVersions(row, { ...versionsFor(entity, editableFields(row), version), ...carried }));
    return;
  }
  const after = drafted(draft, held);
  const changed = groupsOf(entity, changedFields(held.entity, held.row, after.row));
  if (changed.length === 0) return;
  const before = versionsOf(held.row);
  const deletes = isLive(held.row) && !isLive(after.row);
  const replaced = deletes ? groupsOf(entity, Object.keys(before)) : changed;
  const meetings = replaced.flatMap((fields) => {
    const theirs = before[fields[0]];
    const unseen = theirs && theirs.by !== version.by && theirs.at > (carried[fields[0]]?.at ?? '');
    return unseen ? [{ fields: deletes ? [...fields, 'deleted_at'] : fields, theirs, won: true }] : [];
  });
  const versions = { ...before };
  for (const [group] of changed) {
    const seen = carried[group];
    // After a restore a phone sends back edits that the backup lacks, and they keep their authors.
    versions[group] = seen && seen.at > (before[group]?.at ?? '') && seen.at <= version.at ? seen : version;
  }
  putVersions(draft, after, versions);
  tellLosers(draft, held, after, version, meetings);
}
