import type { Entity, Rows, Transaction } from '@family-ledger/core';
import { type SQL, sql } from 'drizzle-orm';
import { NIL } from 'uuid';
import { giveWay } from '../common/give-way';
import type { Ledger } from './ledger';
import { isAnyOf } from './ledger-tables';
import type { OpenLedger } from './open-ledger';

/** Few enough that a step takes tens of milliseconds on the embedded database. */
export const ROWS_PER_STEP = 500;

/** An entity's rows in short transactions, tombstones included. A purchase's shares come in one page. */
export async function* pagesOf<E extends Entity>(
  open: OpenLedger,
  entity: E,
  condition: SQL = sql`true`,
): AsyncGenerator<Rows[E][]> {
  const seenPurchases = new Set<string>();
  let start: SQL | undefined = sql`id >= ${NIL}`;
  while (start) {
    const rest: SQL = sql`${start} and ${condition}`;
    await giveWay();
    const { rows, lastId } = await open(async (ledger) => {
      const { items, lastId } = await ledger.tables.page(entity, rest, ROWS_PER_STEP);
      const rows = items.map(({ row }) => row);
      return {
        lastId,
        rows: entity === 'transaction' ? await withWholePurchases(ledger, rows as Transaction[], seenPurchases) : rows,
      };
    });
    if (rows.length > 0) yield rows as Rows[E][];
    start = lastId === undefined ? undefined : sql`id > ${lastId}`;
  }
}

/** In place of a share, all the shares of its purchase, unless that is among the `seen`. */
export async function withWholePurchases(
  ledger: Ledger,
  entries: Transaction[],
  seen: Set<string>,
): Promise<Transaction[]> {
  const purchases = entries.flatMap(({ installment_id: id }) => (id && !seen.has(id) ? [id] : []));
  for (const id of purchases) seen.add(id);
  const shares = purchases.length > 0 ? await ledger.all('transaction', isAnyOf('installment_id', purchases)) : [];
  return [...entries.filter((entry) => !entry.installment_id), ...shares];
}
