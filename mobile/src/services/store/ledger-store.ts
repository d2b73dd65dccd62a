import {
  type EntityRow,
  foldText,
  isApproximate,
  isLive,
  Refusal,
  type RowKey,
  type Timestamp,
  type Transaction,
} from '@family-ledger/core';
import { type Database, selectJson, type SqlValue } from './database';
import { decodeEntries, encodeEntry, placeOf, type StoredEntry } from './entry-codec';
import { type EntryQuery, whereOf } from './entry-query';
import { entriesIn } from '@/services/ledger/overlay';
import { erase, migrate } from './schema';

export interface Owner {
  userId: string;
  householdId: string;
}

export const ownerKey = ({ userId, householdId }: Owner): string => `${userId}/${householdId}`;

/** How far the store has followed the backend. It is saved in one transaction with the rows that it covers. */
export interface Position {
  owner: string;
  epoch: string | null;
  since: Timestamp | null;
  /** Whether the store has reached the end once, and so holds a whole ledger. */
  complete: boolean;
  /** Rows pulled before it was complete. */
  pulled: number;
  /** The backend's clock minus the phone's, in milliseconds. */
  clockOffset: number;
  hasSetAside: boolean;
}

const START = { epoch: null, since: null, complete: false, pulled: 0 };
const AS_ENTITY_ROW = `'{"entity":"' || entity || '","row":' || body || '}'`;

/** Rows may still be set aside from an earlier restore. SQLite needs the WHERE to parse an upsert of a SELECT. */
const keepingNewer = (stamp: string | number) =>
  `WHERE true ON CONFLICT DO UPDATE SET body = excluded.body WHERE excluded.body ->> ${stamp} > body ->> ${stamp}`;

function entryColumns(entry: Transaction) {
  const live = isLive(entry);
  return [
    entry.occurred_on,
    entry.id,
    Number(live),
    Number(live && isApproximate(entry)),
    entry.trip_id,
    entry.installment_id,
    foldText(entry.note),
    encodeEntry(entry),
  ];
}

/** The phone's copy of what the backend has sent, tombstones included. Its caller runs one call at a time. */
export class LedgerStore {
  /** Ids that this phone has just made, and that no pull has brought back. Looking one up would only delay Save. */
  readonly unpulled = new Set<string>();

  private constructor(
    private readonly db: Database,
    private readonly householdId: string,
    public position: Position,
  ) {}

  /** A ledger that was left by anyone else is erased first, unless `beforeErase` rejects. */
  static async open(db: Database, owner: Owner, beforeErase?: (left: Position) => Promise<void>): Promise<LedgerStore> {
    await migrate(db);
    const [stored] = await selectJson<Position>(db, 'SELECT body AS item FROM position');
    if (stored?.owner === ownerKey(owner)) return new LedgerStore(db, owner.householdId, stored);
    if (stored) {
      await beforeErase?.(stored);
      await erase(db);
    }
    const start = { ...START, owner: ownerKey(owner), clockOffset: 0, hasSetAside: false };
    return new LedgerStore(db, owner.householdId, start);
  }

  /** Every row that is not an entry. */
  readRecords(): Promise<EntityRow[]> {
    return selectJson(this.db, `SELECT ${AS_ENTITY_ROW} AS item FROM records`);
  }

  readEntries(query: EntryQuery): Promise<Transaction[]> {
    const { where, params } = whereOf(query);
    const newest = query.limit ? `ORDER BY day DESC, body ->> ${placeOf('created_at')} DESC LIMIT ${query.limit}` : '';
    return this.entries(`SELECT body AS item FROM entries WHERE ${where} ${newest}`, params);
  }

  /** The entries with these ids and the shares of these purchases, deleted ones too. */
  async findEntries(ids: string[]): Promise<Transaction[]> {
    if (ids.every((id) => this.unpulled.has(id))) return [];
    const among = 'IN (SELECT value FROM json_each(?1))';
    return this.entries(`SELECT body AS item FROM entries WHERE id ${among} OR purchase_id ${among}`, [
      JSON.stringify(ids),
    ]);
  }

  save(rows: EntityRow[], position: Partial<Position>): Promise<void> {
    const entries = rows.flatMap((item) => (item.entity === 'transaction' ? [entryColumns(item.row)] : []));
    const records = rows.flatMap(({ entity, row }) => (entity === 'transaction' ? [] : [[entity, row.id, row]]));
    for (const { id, installment_id } of entriesIn(rows)) {
      this.unpulled.delete(id);
      if (installment_id) this.unpulled.delete(installment_id);
    }
    return this.move(position, async () => {
      await this.insert('records', 2, records);
      await this.insert('entries', 7, entries);
    });
  }

  /** Empties the store for a backend that was restored, and keeps what it held so that it can be sent again. */
  startOver(): Promise<void> {
    return this.move({ ...START, hasSetAside: true }, () =>
      this.db.execAsync(
        `INSERT INTO set_aside SELECT entity, id, body FROM records ${keepingNewer("'updated_at'")};
         INSERT INTO set_aside SELECT 'transaction', id, body FROM entries ${keepingNewer(placeOf('updated_at'))};
         DELETE FROM records; DELETE FROM entries;`,
      ),
    );
  }

  async readSetAside(): Promise<EntityRow[]> {
    const from = (entity: string) => `FROM set_aside WHERE entity ${entity} 'transaction'`;
    const records = await selectJson<EntityRow>(this.db, `SELECT ${AS_ENTITY_ROW} AS item ${from('<>')}`);
    const entries = await this.entries(`SELECT body AS item ${from('=')}`, []);
    return [...records, ...entries.map((row) => ({ entity: 'transaction' as const, row }))];
  }

  keepSetAside(kept: RowKey[]): Promise<void> {
    return this.move({ hasSetAside: kept.length > 0 }, () =>
      this.db.runAsync('DELETE FROM set_aside WHERE entity || id NOT IN (SELECT value FROM json_each(?))', [
        JSON.stringify(kept.map(({ entity, id }) => entity + id)),
      ]),
    );
  }

  private async entries(sql: string, params: SqlValue[]): Promise<Transaction[]> {
    return decodeEntries(await selectJson<StoredEntry>(this.db, sql, params), this.householdId);
  }

  /** Each row is its plain columns followed by its body. They travel as one string, and SQLite takes them apart. */
  private async insert(table: string, plainColumns: number, rows: unknown[][]): Promise<void> {
    if (rows.length === 0) return;
    const plain = Array.from({ length: plainColumns }, (_, index) => `value ->> ${index}`).join(', ');
    const sql = `INSERT OR REPLACE INTO ${table} SELECT ${plain}, value -> ${plainColumns} FROM json_each(?)`;
    await this.db.runAsync(sql, [JSON.stringify(rows)]);
  }

  private async move(fields: Partial<Position>, write: () => Promise<unknown>): Promise<void> {
    const position = { ...this.position, ...fields };
    try {
      await this.db.withTransactionAsync(async () => {
        await write();
        await this.db.runAsync('INSERT OR REPLACE INTO position VALUES (1, ?)', [JSON.stringify(position)]);
      });
    } catch {
      throw new Refusal('storage_full');
    }
    this.position = position;
  }
}
