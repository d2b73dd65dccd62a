import {
  type AssetSnapshot,
  editStamp,
  type Entity,
  type EntityRow,
  groupBy,
  type Household,
  MAX_HOUSEHOLD_ROWS,
  type RowKey,
  rowKey,
  type Rows,
  type StoredLedger,
  type Transaction,
} from '@family-ledger/core';
import { type SQL, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { isAnyOf, type LedgerTables, type Selection } from './ledger-tables';

type EntryLink = 'installment_id' | 'trip_id';

/** One household's rows during one transaction. It reads each row once, and shows its own writes before they are stored. */
export class Ledger implements StoredLedger {
  readonly id: string;
  /** Undefined for a row known not to exist. */
  private readonly known = new Map<string, EntityRow | undefined>();
  private readonly unsaved = new Map<string, EntityRow>();
  private readonly knownLinks = new Set<string>();
  private addedRows = 0;

  constructor(readonly tables: LedgerTables) {
    this.id = tables.householdId;
  }

  /** Fetches these rows, and the shares of the purchases among them, in one statement. */
  async prefetch(keys: RowKey[]): Promise<void> {
    const unknown = keys.filter(({ entity, id }) => !this.known.has(rowKey(entity, id)));
    const selections = [...groupBy(unknown, (key) => key.entity)].flatMap(([entity, group]): Selection[] => {
      const ids = [...new Set(group.map((key) => key.id))];
      const byId: Selection = [entity, isAnyOf('id', ids)];
      return entity === 'installment' ? [byId, this.linked('installment_id', ids)] : [byId];
    });
    await this.load(...selections);
    for (const key of unknown.map(({ entity, id }) => rowKey(entity, id))) this.known.set(key, this.known.get(key));
  }

  async find<E extends Entity>(entity: E, id: string): Promise<Rows[E] | undefined> {
    if (!this.known.has(rowKey(entity, id))) await this.prefetch([{ entity, id }]);
    return this.known.get(rowKey(entity, id))?.row as Rows[E] | undefined;
  }

  async household(): Promise<Household> {
    const household = await this.find('household', this.id);
    if (!household) throw new ApiError(503, 'unavailable', "The household's own row is damaged. A backup repairs it.");
    return household;
  }

  /** The stored rows of an entity, tombstones included. */
  async all<E extends Entity>(entity: E, condition: SQL = sql`true`): Promise<Rows[E][]> {
    return (await this.load([entity, condition])).map((item) => item.row as Rows[E]);
  }

  sharesOf(installmentId: string): Promise<Transaction[]> {
    return this.entriesWith('installment_id', installmentId);
  }

  entriesOfTrip(tripId: string): Promise<Transaction[]> {
    return this.entriesWith('trip_id', tripId);
  }

  async balancesOf(accountId: string): Promise<AssetSnapshot[]> {
    await this.all('asset_snapshot');
    const balances = [...this.known.values()].flatMap((item) => (item?.entity === 'asset_snapshot' ? [item.row] : []));
    return balances.filter(({ account_id }) => account_id === accountId);
  }

  /** Whether the household's row limit lets these be put too. A row that was never looked for counts as new. */
  hasRoomFor(items: EntityRow[]): boolean {
    const added = items.filter((item) => !this.known.get(rowKey(item.entity, item.row.id))).length;
    return added === 0 || this.tables.rowCount + this.addedRows + added <= MAX_HOUSEHOLD_ROWS;
  }

  /** Writes a row as it is, with its `updated_at` untouched. */
  put(item: EntityRow): void {
    const key = rowKey(item.entity, item.row.id);
    if (!this.known.get(key)) this.addedRows++;
    this.known.set(key, item);
    this.unsaved.set(key, item);
  }

  /** Writes a row as edited now. */
  edit<E extends Entity>(entity: E, row: Rows[E], edits: Partial<Rows[E]>): Rows[E] {
    const edited = { ...row, ...edits, updated_at: editStamp(Date.now(), row.updated_at) };
    this.put({ entity, row: edited } as EntityRow);
    return edited;
  }

  async save(): Promise<void> {
    await this.tables.store(this.takeUnsaved());
  }

  /** What has been put and not yet stored. The caller stores it. */
  takeUnsaved(): EntityRow[] {
    const items = [...this.unsaved.values()];
    this.unsaved.clear();
    return items;
  }

  private linked(link: EntryLink, ids: string[]): Selection {
    for (const id of ids) this.knownLinks.add(`${link}/${id}`);
    return ['transaction', isAnyOf(link, ids)];
  }

  private async entriesWith(link: EntryLink, id: string): Promise<Transaction[]> {
    if (!this.knownLinks.has(`${link}/${id}`)) await this.load(this.linked(link, [id]));
    const entries: Transaction[] = [];
    for (const item of this.known.values())
      if (item?.entity === 'transaction' && item.row[link] === id) entries.push(item.row);
    return entries;
  }

  private async load(...selections: Selection[]): Promise<EntityRow[]> {
    return (await this.tables.select(...selections)).map((stored) => {
      const key = rowKey(stored.entity, stored.row.id);
      const item = this.known.get(key) ?? stored;
      this.known.set(key, item);
      return item;
    });
  }
}
