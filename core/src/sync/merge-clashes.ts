import { groupBy } from '../collections';
import { isErased } from '../deleted/tombstones';
import type { Meeting } from '../edits/decide-edit';
import type { Subject } from '../edits/subject';
import { type FieldVersion, withVersions } from '../edits/versions';
import { clashId } from '../entities/derived-ids';
import { type EntityRow, newRow, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import { Refusal } from '../errors';
import type { MergeDraft } from './merge-draft';

const contentOf = ({ rows }: Subject) =>
  rows.map(({ entity, row }) => ({ entity, row: withVersions(row, {}) }) as EntityRow<WritableEntity>);

/** Tells whoever lost each meeting of the `arrived` edit with the `held` row: once for each pair of members. */
export function tellLosers(
  draft: MergeDraft,
  held: Subject,
  arrived: Subject,
  version: FieldVersion,
  meetings: Meeting[],
) {
  for (const [key, same] of groupBy(meetings, ({ won, theirs }) => `${won}/${theirs.by}`)) {
    const [{ won, theirs }] = same;
    // A delete of long ago has left nothing to show its author.
    if (won && isErased(held.rows[0])) continue;
    const clash = newRow('clash', {
      id: clashId(version, held.row.id, key),
      household_id: draft.context.household.id,
      updated_at: draft.context.now,
      member_id: won ? theirs.by : version.by,
      winner_id: won ? version.by : theirs.by,
      fields: [...new Set(same.flatMap(({ fields }) => fields))],
      lost: contentOf(won ? held : arrived),
      kept: contentOf(won ? arrived : held),
    });
    draft.put('clash', clash);
  }
}

/** All that a member can do to a clash is to be done with it, which also ends what it held. */
export async function settleClashes(draft: MergeDraft, sent: EntityRow[]): Promise<void> {
  for (const { entity, row } of sent) {
    if (entity !== 'clash') continue;
    const stored = await draft.context.find(entity, row.id);
    if (!stored || isLive(row)) throw new Refusal('read_only');
    const { updated_at, deleted_at } = (await draft.find(entity, row.id)) ?? row;
    draft.put(entity, { ...stored, updated_at, deleted_at, fields: [], lost: [], kept: [] });
  }
}
