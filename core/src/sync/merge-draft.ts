import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import { type Entity, type EntityRow, rowKey, type Rows, type WritableEntity } from '../entities/entities';
import type { LedgerRow } from '../entities/ledger-row';
import type { Restatement } from '../restating/restate';
import type { MergeContext } from './context';

/** The rows that a change is about to write, laid over the stored ledger. */
export class MergeDraft {
  private readonly written = new Map<string, EntityRow<WritableEntity>>();
  /** The entries, or first shares, whose price this change leaves as it is stored. */
  readonly keptPrices = new Set<string>();
  /** In UTC, so a member's own day may be one later. */
  readonly today: Day;

  constructor(readonly context: MergeContext) {
    this.today = context.now.slice(0, 10);
  }

  get restatement(): Restatement {
    return { home: this.context.household.home_currency, rates: this.context.rates, today: this.today };
  }

  put<E extends WritableEntity>(entity: E, row: Rows[E]): void {
    this.written.set(rowKey(entity, row.id), { entity, row } as EntityRow<WritableEntity>);
  }

  putAll(items: EntityRow<WritableEntity>[]): void {
    for (const { entity, row } of items) this.put(entity, row);
  }

  /** A sender's time, where one from the future counts as now. */
  capped(stamp: Timestamp, stored: LedgerRow | undefined): Timestamp {
    const { now } = this.context;
    const latest = stored && stored.updated_at > now ? stored.updated_at : now;
    return stamp > latest ? latest : stamp;
  }

  remove(entity: WritableEntity, id: string): void {
    this.written.delete(rowKey(entity, id));
  }

  has(entity: Entity, id: string): boolean {
    return this.written.has(rowKey(entity, id));
  }

  async find<E extends Entity>(entity: E, id: string): Promise<Rows[E] | undefined> {
    return (this.written.get(rowKey(entity, id))?.row as Rows[E] | undefined) ?? this.context.find(entity, id);
  }

  all(): EntityRow<WritableEntity>[] {
    return [...this.written.values()];
  }

  rowsOf<E extends WritableEntity>(entity: E): Rows[E][] {
    return this.all().flatMap((item) => (item.entity === entity ? [item.row as Rows[E]] : []));
  }
}
