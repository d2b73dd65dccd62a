import assert from 'node:assert/strict';
import {
  addDays,
  dueMonths,
  type EntityRow,
  groupBy,
  groupShares,
  isLive,
  localDay,
  MAX_DAYS_EARLY,
  monthOf,
  newestFirst,
  recurringEntryId,
  withImpliedRefund,
} from '@family-ledger/core';
import { entriesIn } from '@/services/ledger/overlay';
import { SMALL_ENTITIES } from '@/services/ledger/tables';
import type { TestPhone } from '../test-phone';
import { subjectOf, typedIn, type Witness } from './witness';

/** Holds at every moment: a purchase on screen is one version of it, and what is still unsent is shown as it was typed. */
export async function checkScreen(phone: TestPhone): Promise<void> {
  const entries = await phone.entries();
  for (const shares of groupShares(entries)) {
    assert.equal(new Set(shares.map(({ note }) => note)).size, 1, 'A purchase shows shares of two versions');
  }
  const shown = groupBy(
    entries.map((row): EntityRow => ({ entity: 'transaction', row })),
    subjectOf,
  );
  const unsent = new Map(phone.status.unsent.flatMap(({ change }) => [...groupBy(change.rows, subjectOf)]));
  for (const [subject, rows] of unsent) {
    if (entriesIn(rows).length > 0)
      assert.deepEqual(typedIn(shown.get(subject) ?? []), typedIn(rows), 'An unsent edit is not shown');
  }
}

export async function checkEqual(phone: TestPhone, ledger: EntityRow[]): Promise<void> {
  const tables = phone.ledger.view.tables.getState();
  const counted = entriesIn(ledger)
    .filter(isLive)
    .map((entry) => withImpliedRefund(entry, tables.category.withDeleted.get(entry.category_id)));
  assert.deepEqual(await phone.entries(), counted.sort(newestFirst), 'A phone differs from the backend');
  for (const entity of SMALL_ENTITIES) {
    const rows = new Map(ledger.filter((item) => item.entity === entity).map(({ row }) => [row.id, row]));
    assert.deepEqual(tables[entity].withDeleted, rows, 'A phone differs from the backend');
  }
  assert.equal(phone.disk.items.size, phone.status.refused.length, 'A queue did not drain');
}

export function checkAppliedOnce({ saved, applied, reported, faults }: Witness): void {
  assert.deepEqual(faults, [], faults[0]);
  for (const id of saved.keys()) assert.ok(applied.has(id) || reported.has(id), 'A saved change vanished unreported');
}

/** A rule lacks months with good reason once anything else of it has been edited. */
const KEEP_THE_SCHEDULE = ['name', 'amount', 'currency', 'category_id', 'card_id', 'type'];

export function checkRecurring({ values: { saves } }: Witness, ledger: EntityRow[]): void {
  const today = localDay(new Date());
  const edits = saves.filter(({ seen }) => seen);
  for (const { entity, row: rule } of ledger) {
    if (entity !== 'recurring_rule') continue;
    const entries = entriesIn(ledger).filter(({ recurring_id }) => recurring_id === rule.id);
    const unedited = entries.filter(
      ({ id, installment_id }) => !saves.some((save) => save.id === (installment_id ?? id)),
    );
    const months = unedited.map(({ occurred_on }) => monthOf(occurred_on));
    assert.equal(new Set(months).size, months.length, 'A recurring month was made twice');
    // By month, because a late edit of the rule may move an entry to another day of it.
    const early = months.filter((month) => month > monthOf(addDays(today, MAX_DAYS_EARLY + 1)));
    assert.deepEqual(early, [], 'A recurring month was made long before it was due');
    assert.ok((rule.last_generated ?? '') <= addDays(today, MAX_DAYS_EARLY + 1), 'A rule will skip months');
    const missing = dueMonths({ ...rule, last_generated: null }, today).filter(
      (month) => !entries.some(({ id }) => id === recurringEntryId(rule.id, month)),
    );
    const rescheduled = edits.some(
      ({ id, set }) => id === rule.id && Object.keys(set).some((field) => !KEEP_THE_SCHEDULE.includes(field)),
    );
    if (!rescheduled) assert.deepEqual(missing, [], 'A recurring month is missing');
  }
}
