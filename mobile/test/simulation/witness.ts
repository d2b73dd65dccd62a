import assert from 'node:assert/strict';
import { type Change, type ChangeResult, type EntityRow, isLive, type Timestamp } from '@family-ledger/core';
import { SavedValues } from './saved-values';

/** Why an edit that was valid on its phone may be refused once it meets the others. */
const OVERTAKEN = [
  'unknown_reference',
  'edits_incompatible',
  'balance_account_deleted',
  'account_currency_changed',
  'account_has_balances',
];

/** What a row belongs to: its purchase, or itself. */
export const subjectOf = (item: EntityRow): string =>
  (item.entity === 'transaction' && item.row.installment_id) || item.row.id;

/** What members typed in one subject's rows, without anything that the backend may add. */
export const typedIn = (rows: EntityRow[]): string[] =>
  rows
    .filter(({ entity, row }) => entity !== 'installment' && isLive(row))
    .map(({ row }) => JSON.stringify(row, ['id', 'name', 'note', 'amount', 'currency', 'occurred_on', 'active']))
    .sort();

export const newestStamp = (rows: Iterable<EntityRow>): Timestamp =>
  [...rows].reduce((newest, { row }) => (row.updated_at > newest ? row.updated_at : newest), '');

const outline = (rows: EntityRow[]) =>
  JSON.stringify(
    rows.map(({ row }) => row),
    ['note', 'amount', 'total', 'months', 'share_number', 'deleted_at'],
  );

interface Saved {
  /** The stamp of the version that the author edited. */
  seen: Timestamp;
}

/** Watches every Save and everything that reaches the backend. */
export class Witness {
  readonly faults: string[] = [];
  readonly saved = new Map<string, Saved>();
  readonly applied = new Set<string>();
  /** Changes that their author was shown as refused. */
  readonly reported = new Set<string>();
  /** Why each was. */
  readonly refusals = new Map<string, string | undefined>();
  readonly values = new SavedValues();

  answered(changes: Change[], results: ChangeResult[]): void {
    assert.equal(results.length, changes.length);
    changes.forEach((change, index) => {
      const { status, code, rows } = results[index];
      const subject = subjectOf(change.rows[0]);
      const repeated = this.applied.has(change.change_id);
      if (repeated && status !== 200) this.faults.push('A change that had been applied was judged again');
      if (change.if_absent || repeated) return;
      const stamp = newestStamp(rows.filter((item) => subjectOf(item) === subject));
      if (stamp > new Date(Date.now() + 1000).toISOString()) this.faults.push(`${subject} is stamped in the future`);
      if (status === 200) this.applied.add(change.change_id);
      if (status === 422 && !OVERTAKEN.includes(code))
        this.faults.push(`A valid edit was refused as ${code}: ${outline(change.rows)} against ${outline(rows)}`);
      if (status === 409 && stamp <= (this.saved.get(change.change_id)?.seen ?? ''))
        this.faults.push(`An edit of the newest version of ${subject} lost to that version`);
    });
  }
}
