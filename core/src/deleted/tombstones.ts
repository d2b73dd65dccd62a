import { pickFields, valueOf } from '../edits/fields';
import { versionsOf, withVersions } from '../edits/versions';
import { type EntityRow, isWritable, newRow, WRITABLE, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';

export const RESTORABLE_DAYS = 30;
export const RESTORABLE_MS = RESTORABLE_DAYS * 24 * 3600 * 1000;

/** That the row existed, so that nothing generates it again, and whose it was to edit. */
function keptFields(entity: WritableEntity): string[] {
  const { keeper } = WRITABLE[entity];
  return ['id', 'household_id', 'updated_at', 'deleted_at', ...(keeper ? [keeper] : [])];
}

/** Whether this is a tombstone whose content is gone. */
export function isErased({ entity, row }: EntityRow): boolean {
  if (isLive(row) || !isWritable(entity)) return false;
  const kept = keptFields(entity);
  return Object.entries(newRow(entity, {})).every(
    ([field, blank]) => kept.includes(field) || JSON.stringify(valueOf(row, field)) === JSON.stringify(blank),
  );
}

/** A deleted row without its content. Undefined when there is nothing to erase. A former member keeps their name. */
export function erasedTombstone(item: EntityRow): EntityRow | undefined {
  const { entity, row } = item;
  if (isLive(row) || !isWritable(entity) || isErased(item)) return undefined;
  const blank = newRow(entity, pickFields(row, keptFields(entity)));
  return { entity, row: withVersions(blank, pickFields(versionsOf(row), ['deleted_at'])) } as EntityRow;
}
