import {
  type Change,
  dueMonths,
  editStamp,
  type EntityRow,
  isLive,
  type RateBook,
  readRow,
  recurringEntry,
  Refusal,
  type Timestamp,
  toTimestamp,
  type WritableEntity,
  keyOf,
} from '@family-ledger/core';
import type { Outbox } from '@/services/queue/outbox';
import { createSerial } from '@/services/serial';
import type { BackendClock } from '@/services/sync/clock';
import type { LedgerView } from '@/services/ledger/ledger-view';
import { entriesIn } from '@/services/ledger/overlay';

export type Written = EntityRow<WritableEntity>;
export type Undo = () => Promise<void>;

interface Parts {
  view: LedgerView;
  outbox: Outbox;
  clock: BackendClock;
  rates(): RateBook;
  newId(): string;
  onSaved(): void;
}

const withFields = (item: Written, fields: { updated_at?: Timestamp; deleted_at?: Timestamp }) =>
  ({ entity: item.entity, row: { ...item.row, ...fields } }) as Written;

const versionOf = ({ row }: Written) => `${row.id}/${row.updated_at}`;

const validated = ({ entity, row }: Written) => ({ entity, row: readRow(entity, row) }) as Written;

/** Months that find no room are made in a later round, and must not hold up the queue that would free it. */
function leaveForLater(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}

/** Turns a member's edits, and the months that recurring rules owe, into stamped and queued changes. */
export class LedgerWriter {
  private readonly inTurn = createSerial();
  /** Generated entries that exist or were already tried, so an idle round does not ask the store again. */
  private readonly generated = new Set<string>();

  constructor(private readonly parts: Parts) {}

  /** Each list of rows is one change. Rejects with a Refusal, having saved none of them. */
  save(changes: Written[][]): Promise<Undo> {
    return this.inTurn(async () => {
      const { view, outbox, clock, newId, onSaved } = this.parts;
      const editsRule = changes.flat().some(({ entity }) => entity === 'recurring_rule');
      if (editsRule) await this.generate();

      const before = await view.find(changes.flat());
      const versionsOf = (item: Written) => [item.row.updated_at, before.get(keyOf(item))?.row.updated_at];
      const stamped = changes
        .filter((rows) => rows.length > 0)
        .map((rows) => {
          const updated_at = editStamp(clock.now(), ...rows.flatMap(versionsOf));
          return { change_id: newId(), rows: rows.map((item) => validated(withFields(item, { updated_at }))) };
        });
      await outbox.add(stamped, this.now());
      if (editsRule) await this.generate().catch(leaveForLater);
      onSaved();

      return async () => void (await this.save(stamped.map(({ rows }) => this.undoing(rows, before)).reverse()));
    });
  }

  remove(rows: Written[]): Promise<Undo> {
    return this.save([rows.map((item) => this.tombstone(item))]);
  }

  generateDue(): Promise<void> {
    return this.inTurn(() => this.generate().catch(leaveForLater));
  }

  now(): Timestamp {
    return toTimestamp(this.parts.clock.now());
  }

  /** A partner may have split the purchase further while the form was open, and Undo brings back all of that. */
  private undoing(rows: Written[], before: Map<string, EntityRow>): Written[] {
    const earlier = rows.map((item) => (before.get(keyOf(item)) as Written | undefined) ?? this.tombstone(item));
    const named = new Set(earlier.map(keyOf));
    const purchases = new Set(
      entriesIn(earlier)
        .filter(isLive)
        .map(({ installment_id }) => installment_id),
    );
    const belongs = ({ entity, row }: EntityRow) =>
      entity === 'transaction'
        ? row.installment_id !== null && purchases.has(row.installment_id)
        : entity === 'installment' && purchases.has(row.id);
    const rest = [...before.values()].filter((item) => belongs(item) && isLive(item.row) && !named.has(keyOf(item)));
    const settled = earlier.map((item) =>
      item.entity === 'installment' && !belongs(item) ? this.tombstone(item) : item,
    );
    return [...settled, ...(rest as Written[])];
  }

  private tombstone(item: Written): Written {
    return withFields(item, { deleted_at: this.now() });
  }

  private async generate(): Promise<void> {
    const { view, outbox, clock, rates, newId } = this.parts;
    const tables = view.tables.getState();
    const [household] = tables.household.rows;
    if (!household || !view.position.complete) return;

    const context = { home: household.home_currency, now: this.now(), rates: rates() };
    const due = tables.recurring_rule.rows
      .flatMap((rule) => dueMonths(rule, clock.today()).map((month) => recurringEntry(rule, month, context)))
      .map((row): Written => ({ entity: 'transaction', row }))
      .filter((item) => !this.generated.has(versionOf(item)));
    if (due.length === 0) return;

    const existing = await view.find(due);
    const changes = due
      .filter((item) => !existing.has(keyOf(item)))
      .map((item): Change => ({ change_id: newId(), if_absent: true, rows: [item] }));
    if (changes.length > 0) await outbox.add(changes, context.now);
    for (const item of due) this.generated.add(versionOf(item));
  }
}
