import { type Change, type EntityRow, type Transaction, keyOf } from '@family-ledger/core';
import { withDefaults } from '@/services/store/with-defaults';

export const entriesIn = (items: Iterable<EntityRow>): Transaction[] =>
  [...items].flatMap((item) => (item.entity === 'transaction' ? [item.row] : []));

/** The ids of the entries and purchases among these rows. */
export const spendingIds = (items: EntityRow[]): string[] =>
  items.flatMap(({ entity, row }) => (entity === 'transaction' || entity === 'installment' ? [row.id] : []));

// A row stays the same object from one overlay to the next, which is how the view tells what has changed.
const shownRows = new WeakMap<EntityRow, EntityRow>();

function shown(item: EntityRow): EntityRow {
  const known = shownRows.get(item) ?? withDefaults({ entity: item.entity, row: item.row } as EntityRow);
  shownRows.set(item, known);
  return known;
}

/**
 * The rows of the queued changes, as they will be once the backend has taken them all. As there, the latest version of
 * a purchase decides all its shares, so two different splits are never counted together.
 */
export class Overlay {
  readonly rows = new Map<string, EntityRow>();
  private readonly decided = new Set<string>();

  /** `changes` are oldest first. */
  constructor(changes: Change[]) {
    for (const { rows } of [...changes].reverse()) {
      for (const item of rows.filter((candidate) => !this.hides(candidate))) this.rows.set(keyOf(item), shown(item));
      for (const id of spendingIds(rows)) this.decided.add(id);
    }
  }

  /** Whether a queued change stands in place of this stored row. */
  hides(item: EntityRow): boolean {
    return item.entity === 'transaction' ? this.hidesEntry(item.row) : this.rows.has(keyOf(item));
  }

  /** The ids of the entries and purchases whose stored rows it hides. */
  get hiddenIds(): string[] {
    return [...this.decided];
  }

  over(stored: Transaction[]): Transaction[] {
    if (this.decided.size === 0) return stored;
    return stored.filter((entry) => !this.hidesEntry(entry)).concat(entriesIn(this.rows.values()));
  }

  private hidesEntry({ id, installment_id }: Transaction): boolean {
    return this.decided.has(id) || (installment_id !== null && this.decided.has(installment_id));
  }
}
