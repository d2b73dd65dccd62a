import { editableFields } from '../edits/plan-edit';
import { bySubject, isComplete, type Subject, subjectOf } from '../edits/subject';
import type { FieldVersion } from '../edits/versions';
import { type EntityRow, keyOf, mayEdit, type WritableEntity } from '../entities/entities';
import { Refusal } from '../errors';
import type { StoredLedger } from './context';
import type { MergeDraft } from './merge-draft';
import { mergeEdit } from './merge-edits';
import { admitWholeRow } from './merge-whole-rows';
import type { Change, ChangeRow } from './protocol';

type Item = EntityRow<WritableEntity>;

/** A row or purchase of a change, beside the stored one. */
export interface Arrival {
  items: ChangeRow[];
  sent: Subject;
  held: Subject | undefined;
  version: FieldVersion;
}

async function storedSubject(ledger: StoredLedger, { entity, row: { id } }: Subject): Promise<Subject | undefined> {
  const row = await ledger.find(entity, id);
  if (!row) return undefined;
  const purchaseId = entity === 'installment' ? id : 'installment_id' in row && row.installment_id;
  const installment = purchaseId && (await ledger.find('installment', purchaseId));
  if (!installment) return subjectOf([{ entity, row } as Item]);
  const shares = (await ledger.sharesOf(purchaseId)).map((share): Item => ({ entity: 'transaction', row: share }));
  return subjectOf([{ entity: 'installment', row: installment }, ...shares]);
}

async function arrivalOf(draft: MergeDraft, items: ChangeRow[], change_id: string): Promise<Arrival[]> {
  const { userId, household } = draft.context;
  const sent = subjectOf(items.map(({ entity, row }) => ({ entity, row }) as Item));
  if (!sent) return [];
  const held = await storedSubject(draft.context, sent);
  if (held && !mayEdit(held.rows[0], userId, household)) throw new Refusal('keeper_only');
  return [{ items, sent, held, version: { change_id, by: userId, at: draft.capped(sent.row.updated_at, held?.row) } }];
}

/** Puts a change's rows in the draft, if its sender may edit them. Returns those that came whole. */
export async function admitChange(draft: MergeDraft, { change_id, rows, undo = false }: Change): Promise<Arrival[]> {
  const whole: Arrival[] = [];
  for (const items of bySubject(rows)) {
    for (const arrival of await arrivalOf(draft, items, change_id)) {
      const { sent, held, version } = arrival;
      const { fields, base = {} } = items.find((item) => item.fields) ?? {};
      if (!fields) whole.push(arrival);
      else if (!isComplete(sent)) throw new Refusal('shares_mismatch');
      else {
        const edited = editableFields(sent.row).filter((field) => fields.includes(field));
        mergeEdit(draft, held, { mine: sent, fields: edited, base, version, undo });
      }
    }
  }
  // An edit has already decided the shares that its purchase no longer has.
  const decided = new Set(draft.all().map(keyOf));
  const admitted = whole.filter(({ items }) => !items.some((item) => decided.has(keyOf(item))));
  const purchases = new Set(rows.filter(({ entity }) => entity === 'installment').map(({ row }) => row.id));
  for (const item of admitted.flatMap(({ items }) => items)) await admitWholeRow(draft, item, purchases);
  return admitted;
}
