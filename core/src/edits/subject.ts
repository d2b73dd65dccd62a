import { firstDay, monthOf, monthsLater } from '../calendar/days';
import { ascending, groupBy } from '../collections';
import { type EntityRow, keyOf, type Rows, type WritableEntity } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { joinShares, type Shares } from '../installments/shares';
import { SHARES } from './field-groups';
import { pickFields, valueOf } from './fields';

type Item = EntityRow<WritableEntity>;

/** What a member edits as one thing: a row, or a purchase with all its shares. */
export interface Subject {
  entity: WritableEntity;
  /** For a purchase, the one entry that its shares add up to. */
  row: Rows[WritableEntity];
  /** The rows that it is stored as. The first has the id of `row`. */
  rows: [Item, ...Item[]];
}

/** Undefined for a row that is no part of a purchase. */
export function purchaseIdOf({ entity, row }: EntityRow): string | undefined {
  if (entity === 'transaction') return row.installment_id ?? row.id;
  return entity === 'installment' ? row.id : undefined;
}

/** The shares that a purchase has, or had when it was deleted. */
function standingShares(entries: Transaction[]): Transaction[] {
  const live = entries.filter(isLive);
  const inOrder = (live.length > 0 ? live : entries).sort(ascending((share) => share.occurred_on));
  const first = inOrder.find(({ id, installment_id }) => id === (installment_id ?? id)) ?? inOrder[0];
  const others = inOrder.filter(
    (share) =>
      share !== first && share.deleted_at === first?.deleted_at && share.installment_id === first.installment_id,
  );
  return first ? [first, ...others] : [];
}

/** `items` are one row, or the rows of one purchase, which may include shares that it no longer has. */
export function subjectOf(items: readonly Item[]): Subject | undefined {
  const shares = standingShares(items.flatMap((item) => (item.entity === 'transaction' ? [item.row] : [])));
  const [first] = shares;
  if (!first) return items[0] && { ...items[0], rows: [items[0]] };
  const installment = items.filter(({ entity, row }) => entity === 'installment' && row.id === first.installment_id);
  const rows = [...shares.map((row): Item => ({ entity: 'transaction', row })), ...installment];
  const whole = { ...joinShares(shares as Shares), [SHARES]: shares.length };
  return { entity: 'transaction', row: whole, rows: rows as Subject['rows'] };
}

/** The rows of a change, by what they belong to. */
export const bySubject = <Part extends Item>(items: readonly Part[]): Part[][] => [
  ...groupBy(items, (item) => purchaseIdOf(item) ?? keyOf(item)).values(),
];

/** False for shares without their purchase's row, or that row without shares, which can only be sent whole. */
export function isComplete({ entity, row, rows }: Subject): boolean {
  if (entity === 'installment') return false;
  return !valueOf(row, 'installment_id') || rows.some((item) => item.entity === 'installment');
}

/** Whether it is a purchase whose later shares were deleted. */
export const isCutShort = ({ row }: Subject): boolean =>
  Number(valueOf(row, SHARES)) < Number(valueOf(row, 'share_count'));

/** The rows of `subject`, changed so that they stand for `row`. The two must agree on a purchase's price. */
export function rowsFor(subject: Subject, row: Subject['row']): Subject['rows'] {
  if (subject.entity !== 'transaction') return [{ entity: subject.entity, row } as Item];
  const whole = row as Transaction;
  const differing = Object.keys(whole).filter((field) => valueOf(whole, field) !== valueOf(subject.row, field));
  const shared = pickFields(
    whole,
    differing.filter((field) => field !== 'as_set'),
  );
  const { occurred_on, updated_at, deleted_at, card_id, note, installment_id } = whole;
  const moved = installment_id !== null && differing.includes('occurred_on');
  return subject.rows.map((item, index) => {
    const first_month = firstDay(monthOf(occurred_on));
    if (item.entity === 'installment')
      return {
        entity: item.entity,
        row: { ...item.row, card_id, first_month, description: note, updated_at, deleted_at },
      };
    const dates = moved && { occurred_on: monthsLater(occurred_on, index), purchased_on: occurred_on };
    const time = index > 0 && pickFields(item.row, ['occurred_time']);
    return { entity: item.entity, row: { ...item.row, ...shared, ...dates, ...time, updated_at } };
  }) as Subject['rows'];
}

/** The rows that put `row` in place of `current`. A purchase takes its shares from `priced`, and loses any others. */
export function rowsReplacing(current: Subject, priced: Subject, row: Subject['row']): Subject['rows'] {
  const rows = rowsFor(priced, row);
  const kept = new Set(rows.map(keyOf));
  const { updated_at } = row;
  const dropped = current.rows
    .filter((item) => !kept.has(keyOf(item)))
    .map((item) => ({ ...item, row: { ...item.row, updated_at, deleted_at: item.row.deleted_at ?? updated_at } }));
  return [...rows, ...(dropped as Item[])];
}
