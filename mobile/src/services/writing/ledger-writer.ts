import {
  type Change,
  type ChangeRow,
  type CurrentRows,
  dueMonths,
  editStamp,
  type FieldVersion,
  keyOf,
  planEdit,
  planUndo,
  type RateBook,
  readRow,
  recurringEntry,
  Refusal,
  type Timestamp,
  toTimestamp,
  type Written,
} from '@family-ledger/core';
import type { Outbox } from '@/services/queue/outbox';
import { createSerial } from '@/services/serial';
import { isOutdated } from '@/services/store/ledger-store';
import type { BackendClock } from '@/services/sync/clock';
import type { LedgerView } from '@/services/ledger/ledger-view';

export type { Written };
export type Undo = () => Promise<void>;

interface Parts {
  userId: string;
  view: LedgerView;
  outbox: Outbox;
  clock: BackendClock;
  rates(): RateBook;
  newId(): string;
  onSaved(): void;
}

/** Works out the rows of the change that `rows` ask for, given the ledger's own. */
type Plan = (rows: Written[], current: CurrentRows, version: FieldVersion) => ChangeRow[];

type Marks = Pick<Change, 'undo' | 'if_absent'>;

const versionOf = ({ row }: Written) => `${row.id}/${row.updated_at}`;

const validated = (item: ChangeRow) => ({ ...item, row: readRow(item.entity, item.row) }) as ChangeRow;

const isRule = ({ entity }: ChangeRow) => entity === 'recurring_rule';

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

  /** Each list of rows is one change, which holds what they alter. Rejects with a Refusal, having saved none of them. */
  async save(changes: Written[][], plan: Plan = planEdit, marks?: Marks): Promise<Undo> {
    const { queued, current: before } = await this.queue(changes, plan, marks);
    const inverse: Plan = (rows, current, version) => planUndo(rows, { before, current }, version);
    return async () => {
      const undone = await this.queue(queued.map(({ rows }) => rows).reverse(), inverse, { undo: true });
      if (queued.length > 0 && undone.queued.length === 0) throw new Refusal('changed_since');
    };
  }

  /** Saves a row that another member may be making too, under the same id. The first to reach the backend stands. */
  saveOnce(item: Written): Promise<Undo> {
    const unlessKnown: Plan = (rows, current, version) =>
      current.has(keyOf(item)) ? [] : planEdit(rows, current, version);
    return this.save([[item]], unlessKnown, { if_absent: true });
  }

  remove(rows: Written[]): Promise<Undo> {
    const deleted_at = this.now();
    return this.save([rows.map((item) => ({ ...item, row: { ...item.row, deleted_at } }) as Written)]);
  }

  generateDue(): Promise<void> {
    return this.inTurn(() => this.generate().catch(leaveForLater));
  }

  now(): Timestamp {
    return toTimestamp(this.parts.clock.now());
  }

  private queue(changes: Written[][], plan: Plan, marks?: Marks) {
    return this.inTurn(async () => {
      const { userId, view, outbox, clock, newId, onSaved } = this.parts;
      const editsRule = changes.flat().some(isRule);
      if (editsRule) await this.generate();

      const current = await view.find(changes.flat());
      const stampsOf = (item: Written) => [item.row.updated_at, current.get(keyOf(item))?.row.updated_at];
      const queued = changes.flatMap((items): Change[] => {
        const version = { change_id: newId(), by: userId, at: editStamp(clock.now(), ...items.flatMap(stampsOf)) };
        const rows = plan(items, current, version).map(validated);
        const dated = rows.some(isRule) && { made_on: clock.today() };
        return rows.length > 0 ? [{ change_id: version.change_id, ...marks, ...dated, rows }] : [];
      });
      if (queued.length === 0) return { queued, current };
      await outbox.add(queued, this.now());
      if (editsRule) await this.generate().catch(leaveForLater);
      onSaved();
      return { queued, current };
    });
  }

  private async generate(): Promise<void> {
    const { view, outbox, clock, rates, newId } = this.parts;
    const tables = view.tables.getState();
    const [household] = tables.household.rows;
    if (!household || !view.position.complete || isOutdated(view.position)) return;

    const context = {
      home: household.home_currency,
      now: this.now(),
      rates: rates().withTyped(tables.typed_rate.rows),
    };
    const due = tables.recurring_rule.rows
      .flatMap((rule) => dueMonths(rule, clock.today()).map((month) => recurringEntry(rule, month, context)))
      .map((row) => (tables.card.byId.get(row.card_id ?? '')?.archived ? { ...row, card_id: null } : row))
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
