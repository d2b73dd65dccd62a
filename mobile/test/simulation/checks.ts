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
  const unsent = new Map(phone.status.unsent.map(({ change }) => [subjectOf(change.rows[0]), change.rows]));
  for (const [subject, rows] of unsent) {
    if (entriesIn(rows).length > 0)
      assert.deepEqual(typedIn(shown.get(subject) ?? []), typedIn(rows), 'An unsent edit is not shown');
  }
}

export async function checkEqual(phone: TestPhone, ledger: EntityRow[]): Promise<void> {
  assert.deepEqual(
    await phone.entries(),
    entriesIn(ledger).filter(isLive).sort(newestFirst),
    'A phone differs from the backend',
  );
  const tables = phone.ledger.view.tables.getState();
  for (const entity of SMALL_ENTITIES) {
    const rows = new Map(ledger.filter((item) => item.entity === entity).map(({ row }) => [row.id, row]));
    assert.deepEqual(tables[entity].withDeleted, rows, 'A phone differs from the backend');
  }
  assert.equal(phone.disk.items.size, phone.status.refused.length, 'A queue did not drain');
}

export function checkAppliedOnce({ saved, applied, reported, latest, faults }: Witness, ledger: EntityRow[]): void {
  assert.deepEqual(faults, [], faults[0]);
  for (const id of saved.keys()) assert.ok(applied.has(id) || reported.has(id), 'A saved change vanished unreported');
  const stored = groupBy(ledger, subjectOf);
  for (const [subject, { change }] of latest) {
    assert.deepEqual(
      typedIn(stored.get(subject) ?? []),
      typedIn(change.rows),
      'The backend does not hold the last change applied',
    );
  }
}

export function checkRecurring({ stopped, latest }: Witness, ledger: EntityRow[]): void {
  const today = localDay(new Date());
  for (const { entity, row: rule } of ledger) {
    if (entity !== 'recurring_rule') continue;
    const entries = entriesIn(ledger).filter(({ recurring_id }) => recurring_id === rule.id);
    const months = entries.map(({ occurred_on }) => monthOf(occurred_on));
    assert.equal(new Set(months).size, months.length, 'A recurring month was made twice');
    const early = entries.filter(
      ({ id, occurred_on }) => occurred_on > addDays(today, MAX_DAYS_EARLY + 1) && !latest.has(id),
    );
    assert.deepEqual(early, [], 'A recurring month was made long before it was due');
    assert.ok((rule.last_generated ?? '') <= addDays(today, MAX_DAYS_EARLY + 1), 'A rule will skip months');
    const missing = dueMonths({ ...rule, last_generated: null }, today).filter((month) => !months.includes(month));
    if (!stopped.has(rule.id)) assert.deepEqual(missing, [], 'A recurring month is missing');
  }
}
