import {
  deletionRows,
  type EntityRow,
  isWritable,
  type Purchase,
  type RateBook,
  referencesOf,
  rowsOfPurchase,
  type FieldVersion,
  type WritableEntity,
  withoutStatementCheck,
  WRITABLE,
  type Entity,
} from '@family-ledger/core';
import { giveWay } from '../../common/give-way';
import type { ImportRecord } from '../import-records';
import type { LedgerExcerpt } from '../ledger-excerpt';
import { editedRows, purchaseFinder, revisedRows } from './revisions';

type Item = EntityRow<WritableEntity>;

interface Undoing {
  rows: EntityRow[];
  /** How many of the entries that it deletes or changes back a member has edited since. */
  edited: number;
  deletedIds: Set<string>;
}

/** What the import made, unless something that stays refers to it or a member has made it their own by editing it. */
function unusedRows({ summary, trace }: ImportRecord, ledger: LedgerExcerpt, gone: Set<string>): Item[] {
  if (trace.made.length === 0) return [];
  const used = new Set<string>();
  for (const entity of (Object.keys(WRITABLE) as Entity[]).filter(isWritable)) {
    for (const row of ledger.all(entity))
      if (!gone.has(row.id)) for (const { id } of referencesOf({ entity, row })) used.add(id);
  }
  return trace.made.flatMap(({ entity, id }) => {
    const row = ledger.find(entity, id);
    return row?.updated_at === summary.applied_at && !used.has(id) ? [{ entity, row } as Item] : [];
  });
}

export async function planUndo(record: ImportRecord, ledger: LedgerExcerpt, rates: RateBook, version: FieldVersion) {
  const { summary, trace } = record;
  const findPurchase = purchaseFinder(ledger);
  const undoing: Undoing = { rows: [], edited: 0, deletedIds: new Set() };
  const countEdit = ({ shares }: Purchase) => {
    if (shares.some((share) => share.updated_at > summary.applied_at)) undoing.edited += 1;
  };

  for (const [, entryId, added] of trace.rows) {
    const purchase = added && !undoing.deletedIds.has(entryId) ? findPurchase(entryId) : undefined;
    if (!purchase) continue;
    countEdit(purchase);
    for (const item of editedRows(rowsOfPurchase(purchase), deletionRows(purchase, version.at), version)) {
      undoing.rows.push(item);
      undoing.deletedIds.add(item.row.id);
    }
    await giveWay();
  }

  const changedBack = new Set<string>();
  for (const [entryId, cardId] of trace.billed) {
    const purchase = findPurchase(entryId);
    if (!purchase?.entry.statement_checked) continue;
    countEdit(purchase);
    const tookCard = cardId === null && purchase.installment === null;
    const unchecked = { ...withoutStatementCheck(purchase.entry, rates), ...(tookCard && { card_id: null }) };
    undoing.rows.push(...revisedRows(purchase, unchecked, version));
    if (tookCard) changedBack.add(entryId);
  }

  const unused = unusedRows(record, ledger, new Set([...undoing.deletedIds, ...changedBack]));
  const deleted = unused.map(({ entity, row }) => ({ entity, row: { ...row, deleted_at: version.at } }) as Item);
  undoing.rows.push(...editedRows(unused, deleted, version));
  return undoing;
}

/** The other imports that had found their rows among the deleted entries, without those rows, which may come again. */
export const withoutDeleted = (records: ImportRecord[], deletedIds: Set<string>): ImportRecord[] =>
  records.flatMap(({ summary, trace }) => {
    const rows = trace.rows.filter(([, entryId]) => !deletedIds.has(entryId));
    return rows.length < trace.rows.length ? [{ summary, trace: { ...trace, rows } }] : [];
  });
