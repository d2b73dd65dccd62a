import { editStamp } from '../calendar/timestamps';
import { decideEdit, type Edit } from '../edits/decide-edit';
import { SHARES } from '../edits/field-groups';
import { figureFields, valueOf, withFieldsOf } from '../edits/fields';
import { withContent } from '../edits/plan-edit';
import { rowsFor, rowsReplacing, type Subject } from '../edits/subject';
import { versionsFor, versionsOf, withVersions } from '../edits/versions';
import { isLive } from '../entities/ledger-row';
import { readRow } from '../entities/validate';
import { Refusal } from '../errors';
import type { Currency } from '../money/currencies';
import { type Limited, restateLimits } from '../restating/limits';
import { tellLosers } from './merge-clashes';
import type { MergeDraft } from './merge-draft';

/** The stored row in the home currency that the edit's figures are in, so that its other figures fit in with them. */
function inCurrencyOfEdit(draft: MergeDraft, held: Subject, { mine }: Edit, taken: string[]): Subject['row'] {
  const figures = figureFields(held.entity);
  const takesSome = figures.some((field) => taken.includes(field)) && figures.some((field) => !taken.includes(field));
  if (!takesSome) return held.row;
  const home = valueOf(mine.row, 'home_currency') as Currency;
  return restateLimits(held.rows[0] as Limited, { ...draft.restatement, home }).row;
}

/** Each side was valid by itself, but together they may not be: one split a purchase, and the other took its card away. */
function checkMerged(rows: Subject['rows'], priced: Subject): void {
  const [first] = rows;
  if (!isLive(first.row)) return;
  const retyped = valueOf(first.row, 'type') !== valueOf(priced.row, 'type');
  if (retyped && valueOf(first.row, 'installment_id')) throw new Refusal('edits_incompatible');
  try {
    for (const { entity, row } of rows) readRow(entity, row);
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('edits_incompatible') : error;
  }
}

/** Puts the stored row in the draft with those of the edit's fields that apply, and tells whoever lost a value. */
export function mergeEdit(draft: MergeDraft, held: Subject | undefined, edit: Edit): void {
  const { mine, version } = edit;
  const { entity } = mine;
  if (!held) {
    const first = withVersions({ ...mine.row, updated_at: version.at }, versionsFor(entity, edit.fields, version));
    return draft.putAll(rowsFor(mine, first));
  }

  const { taken, meetings } = decideEdit(held, edit);
  const versions = { ...versionsOf(held.row), ...versionsFor(entity, taken, version) };
  // An edit that arrives late still makes a later version of the row.
  const updated_at = taken.length > 0 ? editStamp(Date.parse(version.at), held.row.updated_at) : held.row.updated_at;
  const under = taken.length > 0 ? withContent(held, mine) : held;
  const merged = withFieldsOf(entity, inCurrencyOfEdit(draft, under, edit, taken), mine.row, taken);
  const priced = taken.includes(SHARES) ? mine : under;
  // Even a row that stays as it was is written, so that the change counts as applied.
  const rows = rowsReplacing(held, priced, withVersions({ ...merged, updated_at }, versions));
  checkMerged(rows, priced);
  draft.putAll(rows);
  if (priced === held) draft.keptPrices.add(held.row.id);
  tellLosers(draft, held, mine, version, meetings);
}
