import { ENTITIES, type Entity, type EntityRow, isLive, type Rows } from '@family-ledger/core';

/** Every entity but entries. These are few, and are kept in memory. */
export type SmallEntity = Exclude<Entity, 'transaction'>;

export interface Table<Row> {
  /** Without deleted rows, in a fixed order. */
  rows: Row[];
  byId: ReadonlyMap<string, Row>;
  withDeleted: ReadonlyMap<string, Row>;
}

export type Tables = { [E in SmallEntity]: Table<Rows[E]> };

export const SMALL_ENTITIES = ENTITIES.filter((entity): entity is SmallEntity => entity !== 'transaction');

/** Builds the named tables. Of two versions of a row, the later in `items` counts. */
export function buildTables(entities: Iterable<SmallEntity>, items: EntityRow[]): Partial<Tables> {
  const tables = [...entities].map((entity) => {
    const withDeleted = new Map(items.filter((item) => item.entity === entity).map(({ row }) => [row.id, row]));
    const rows = [...withDeleted.values()].filter(isLive).sort((a, b) => (a.id < b.id ? -1 : 1));
    return [entity, { rows, byId: new Map(rows.map((row) => [row.id, row])), withDeleted }];
  });
  return Object.fromEntries(tables) as Partial<Tables>;
}
