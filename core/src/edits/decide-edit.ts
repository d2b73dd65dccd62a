import { isLive } from '../entities/ledger-row';
import { groupsOf, PRICE_GROUP, SHARES } from './field-groups';
import { valueOf } from './fields';
import { hasNaturalKey, stillToSet } from './plan-edit';
import { isCutShort, type Subject } from './subject';
import { type Base, type FieldVersion, versionsOf } from './versions';

export interface Edit {
  /** The row as its author left it. */
  mine: Subject;
  fields: string[];
  base: Base;
  version: FieldVersion;
  undo: boolean;
}

/** A group of fields in which two edits met. `theirs` is the stored one. */
export interface Meeting {
  fields: readonly string[];
  theirs: FieldVersion;
  won: boolean;
}

export interface Decision {
  /** The fields that take the edit's values. */
  taken: string[];
  meetings: Meeting[];
}

const DELETION = 'deleted_at';
const shareCount = ({ row }: Subject) => Number(valueOf(row, SHARES));
const cutsShort = (shorter: Subject, other: Subject) => isCutShort(shorter) && shareCount(shorter) < shareCount(other);

/** The stored edit of that group, if the author had not seen it. */
function unseenIn(held: Subject, { base }: Edit, group: string): FieldVersion | undefined {
  const version = versionsOf(held.row)[group];
  return version?.change_id === base[group] ? undefined : version;
}

/** A delete outlasts the edits that its author had not seen, and theirs are told. An Undo gives way to them. */
function decideDeletion(held: Subject, edit: Edit): Decision {
  if (!isLive(held.row)) return { taken: [], meetings: [] };
  const meetings = Object.keys(versionsOf(held.row)).flatMap((group) => {
    const theirs = unseenIn(held, edit, group);
    return theirs ? [{ fields: [DELETION], theirs, won: !edit.undo }] : [];
  });
  return { taken: meetings.every(({ won }) => won) ? [DELETION] : [], meetings };
}

function staysDeleted(held: Subject, edit: Edit): boolean {
  if (isLive(held.row)) return false;
  if (!edit.fields.includes(DELETION)) return true;
  // Setting a month's budget afresh is no attempt to bring back the one that someone deleted.
  return unseenIn(held, edit, DELETION) !== undefined && (edit.undo || !hasNaturalKey(held));
}

function wins(held: Subject, edit: Edit, group: readonly string[], theirs: FieldVersion): boolean {
  if (edit.undo) return false;
  if (!isLive(held.row)) return true;
  if (group === PRICE_GROUP && cutsShort(held, edit.mine)) return false;
  if (group === PRICE_GROUP && cutsShort(edit.mine, held)) return true;
  return edit.version.at >= theirs.at;
}

/** Which fields of an edit apply to the stored row. Where two edits meet, the later wins, and a tie goes to this one. */
export function decideEdit(held: Subject, edit: Edit): Decision {
  const { mine, fields } = edit;
  if (!isLive(mine.row) && fields.includes(DELETION)) return decideDeletion(held, edit);
  if (staysDeleted(held, edit)) {
    const theirs = versionsOf(held.row)[DELETION] ?? edit.version;
    return { taken: [], meetings: [{ fields: [...new Set([DELETION, ...fields])], theirs, won: false }] };
  }

  const decision: Decision = { taken: [], meetings: [] };
  const groups = groupsOf(mine.entity, fields);
  for (const group of groups) {
    const theirs = unseenIn(held, edit, group[0]);
    const differs = stillToSet(mine, held, group).length > 0;
    const won = !theirs || (differs && wins(held, edit, group, theirs));
    if (won) decision.taken.push(...group);
    if (theirs && differs) decision.meetings.push({ fields: group, theirs, won });
  }
  // Any edit of a purchase was also meant for the shares that someone deleted meanwhile.
  const cut = !groups.includes(PRICE_GROUP) && cutsShort(held, mine) && unseenIn(held, edit, PRICE_GROUP[0]);
  if (cut) decision.meetings.push({ fields: PRICE_GROUP, theirs: cut, won: false });
  return decision;
}
