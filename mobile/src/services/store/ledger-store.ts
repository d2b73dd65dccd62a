import {
  type Day,
  type EntityRow,
  PROTOCOL,
  type RowKey,
  type Tally,
  type Timestamp,
  type Transaction,
} from '@family-ledger/core';
import { entriesIn } from '@/services/ledger/overlay';
import { asStorageFull } from '@/services/storage/full-storage';
import { type Database, insertRows, selectJson, type SqlValue } from './database';
import { type EntryQuery, whereOf } from './entry-query';
import { ENTRY_OBJECT, insertEntries, selectEntries } from './entry-table';
import { erase, migrate } from './schema';
import { selectFirstDay, selectTallies, type TallyQuery } from './tally-query';
import { withDefaults } from './with-defaults';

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
  /** How far the entries have been fetched a second time, for a store whose earlier format dropped fields. */
  refetch: { since: Timestamp | null } | null;
  /** What the backend supported when it was last reached. */
  capabilities?: string[];
  /** The protocol that the backend turned down as too old, if it did at the last attempt. */
  refusedProtocol?: number;
}

export const isOutdated = (position: Position): boolean => position.refusedProtocol === PROTOCOL;

const START = { epoch: null, since: null, complete: false, pulled: 0, refetch: null };

/** Rows may still be set aside from an earlier restore. SQLite needs the WHERE to parse an upsert of a SELECT. */
const KEEPING_NEWER = `WHERE true ON CONFLICT DO UPDATE SET body = excluded.body
  WHERE excluded.body ->> 'updated_at' > body ->> 'updated_at'`;

/** The phone's copy of what the backend has sent, with every field and tombstone. Its caller runs one call at a time. */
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

  /** Every row that is not an entry, of entities that this version does not know too. */
  readRecords(): Promise<EntityRow[]> {
    return this.rows('records');
  }

  readEntries(query: EntryQuery): Promise<Transaction[]> {
    const { where, params } = whereOf(query);
    const newest = query.limit ? `ORDER BY day DESC, body ->> 'created_at' DESC LIMIT ${query.limit}` : '';
    return this.entries(`${where} ${newest}`, params);
  }

  /** `leftOut` has the ids of entries and purchases that are not to be counted, here and below. */
  readTallies(query: TallyQuery, leftOut: string[]): Promise<Tally[]> {
    return selectTallies(this.db, query, leftOut);
  }

  readFirstDay(leftOut: string[]): Promise<Day[]> {
    return selectFirstDay(this.db, leftOut);
  }

  readDeleted(since: Timestamp): Promise<Transaction[]> {
    return this.entries('deleted_at >= ?', [since]);
  }

  /** The entries with these ids and the shares of these purchases, deleted ones too. */
  async findEntries(ids: string[]): Promise<Transaction[]> {
    if (ids.every((id) => this.unpulled.has(id))) return [];
    const among = 'IN (SELECT value FROM json_each(?1))';
    return this.entries(`id ${among} OR purchase_id ${among}`, [JSON.stringify(ids)]);
  }

  save(rows: EntityRow[], position: Partial<Position>): Promise<void> {
    const entries = entriesIn(rows);
    const records = rows.flatMap(({ entity, row }) => (entity === 'transaction' ? [] : [[entity, row.id, row]]));
    for (const { id, installment_id } of entries) {
      this.unpulled.delete(id);
      if (installment_id) this.unpulled.delete(installment_id);
    }
    return this.move(position, async () => {
      await insertRows(this.db, 'records', records);
      await insertEntries(this.db, entries);
    });
  }

  /** Empties the store for a backend that was restored, and keeps what it held so that it can be sent again. */
  startOver(): Promise<void> {
    return this.move({ ...START, hasSetAside: true }, () =>
      this.db.execAsync(
        `INSERT INTO set_aside SELECT entity, id, body FROM records ${KEEPING_NEWER};
         INSERT INTO set_aside SELECT 'transaction', id, ${ENTRY_OBJECT} FROM entries ${KEEPING_NEWER};
         DELETE FROM records; DELETE FROM entries;`,
      ),
    );
  }

  readSetAside(): Promise<EntityRow[]> {
    const body = "json_set(body, '$.household_id', ?)";
    return this.rows(`(SELECT entity, ${body} AS body FROM set_aside)`, [this.householdId]);
  }

  keepSetAside(kept: RowKey[]): Promise<void> {
    return this.move({ hasSetAside: kept.length > 0 }, () =>
      this.db.runAsync('DELETE FROM set_aside WHERE entity || id NOT IN (SELECT value FROM json_each(?))', [
        JSON.stringify(kept.map(({ entity, id }) => entity + id)),
      ]),
    );
  }

  private async rows(table: string, params: SqlValue[] = []): Promise<EntityRow[]> {
    const item = `'{"entity":' || json_quote(entity) || ',"row":' || body || '}'`;
    return (await selectJson<EntityRow>(this.db, `SELECT ${item} AS item FROM ${table}`, params)).map(withDefaults);
  }

  private entries(condition: string, params: SqlValue[]): Promise<Transaction[]> {
    return selectEntries(this.db, this.householdId, `FROM entries WHERE ${condition}`, params);
  }

  private async move(fields: Partial<Position>, write: () => Promise<unknown>): Promise<void> {
    const position = { ...this.position, ...fields };
    try {
      await this.db.withTransactionAsync(async () => {
        await write();
        await this.db.runAsync('INSERT OR REPLACE INTO position VALUES (1, ?)', [JSON.stringify(position)]);
      });
    } catch (error) {
      throw asStorageFull(error);
    }
    this.position = position;
  }
}
