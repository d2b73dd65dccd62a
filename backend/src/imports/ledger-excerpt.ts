import { type Entity, type EntityRow, isLive, type Rows } from '@family-ledger/core';
import { sql } from 'drizzle-orm';
import { openEntries } from '../ledger/entry-lookup';
import type { Glance } from '../ledger/glance';
import type { Selection } from '../ledger/ledger-tables';
import type { OpenLedger } from '../ledger/open-ledger';

/** Some of a household's live rows, opened: the entries that were asked for, and all the rows of some other entities. */
export class LedgerExcerpt {
  private readonly rows = new Map<Entity, Map<string, EntityRow['row']>>();

  static async read(open: OpenLedger, entries: Glance[], entities: Entity[]): Promise<LedgerExcerpt> {
    const excerpt = new LedgerExcerpt();
    for (const row of await openEntries(open, entries)) excerpt.add({ entity: 'transaction', row });
    const selections = entities.map((entity): Selection => [entity, sql`true order by stamp`]);
    for (const item of await open((ledger) => ledger.tables.select(...selections))) excerpt.add(item);
    return excerpt;
  }

  all<E extends Entity>(entity: E): Rows[E][] {
    return [...(this.rows.get(entity)?.values() ?? [])] as Rows[E][];
  }

  find<E extends Entity>(entity: E, id: string | null | undefined): Rows[E] | undefined {
    return this.rows.get(entity)?.get(id ?? '') as Rows[E] | undefined;
  }

  private add({ entity, row }: EntityRow): void {
    const rows = this.rows.get(entity) ?? new Map<string, EntityRow['row']>();
    if (isLive(row)) this.rows.set(entity, rows.set(row.id, row));
  }
}
