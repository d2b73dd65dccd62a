import { type EntityRow, isWritable, newRow } from '@family-ledger/core';

/** A row from an older backend, store or queue lacks the fields that were added since. Unknown fields stay. */
export const withDefaults = <Item extends EntityRow>(item: Item): Item =>
  isWritable(item.entity) ? { ...item, row: newRow(item.entity, item.row) } : item;
