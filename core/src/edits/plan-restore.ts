import type { Clash } from '../entities/clash';
import { isLive } from '../entities/ledger-row';
import type { ChangeRow } from '../sync/protocol';
import { currentSubject, type CurrentRows, deletionOf, editRows, stillToSet } from './plan-edit';
import { subjectOf } from './subject';
import type { FieldVersion } from './versions';

/** The rows of the change that puts back the values which lost a clash, and nothing else. */
export function planRestore({ lost, fields }: Clash, current: CurrentRows, version: FieldVersion): ChangeRow[] {
  const mine = subjectOf(lost);
  const held = mine && currentSubject(mine, current);
  if (!mine || !held) return [];
  if (!isLive(mine.row)) return isLive(held.row) ? deletionOf(held, version) : [];
  const wanted = stillToSet(mine, held, [...new Set([...fields, 'deleted_at'])]);
  return wanted.length > 0 ? editRows(mine, held, wanted, held.row, version) : [];
}
