import assert from 'node:assert/strict';
import {
  type EntityRow,
  localDay,
  monthOf,
  newRow,
  openClaims,
  periodRange,
  reckon,
  repaymentFields,
  repaymentIdOf,
  settlementFields,
  settlementIdOf,
  suggestedRate,
  type Transaction,
  withRate,
} from '@family-ledger/core';
import { firstUnusedId } from '@/services/ledger/unused-id';
import type { TestPhone } from '../test-phone';
import type { Dice } from './dice';

type Recording = [idOf: (round: number) => string, fields: Partial<Transaction>];

/** The settlements and repayments that the phone's ledger asks for. */
async function due(phone: TestPhone): Promise<Recording[]> {
  const tables = phone.ledger.view.tables.getState();
  const entries = await phone.entries();
  const today = localDay(new Date());
  const month = monthOf(today);
  const sharers = { home: tables.household.rows[0].home_currency, ratio: {}, members: tables.member.rows };
  const settlements = [null, ...tables.trip.rows.map(({ id }) => id)].flatMap((tripId) => {
    const scope = { tripId, month, range: periodRange(month, 1) };
    const reckoning = reckon(scope, entries, sharers);
    return reckoning.debts.map((debt): Recording => [
      (round) => settlementIdOf(scope, debt, round),
      settlementFields(scope, reckoning, debt, today),
    ]);
  });
  const repayments = openClaims(entries, entries).map((claim): Recording => [
    (round) => repaymentIdOf(claim, round),
    repaymentFields(claim, { today, trip: undefined, atHome: false }),
  ]);
  return [...settlements, ...repayments];
}

/** Records settlements and repayments on phones that may not have heard of each other's. */
export class Recordings {
  /** The changes that recorded each id. */
  private readonly changes = new Map<string, string[]>();

  async record(phone: TestPhone, dice: Dice, count: (event: string) => void): Promise<void> {
    const { view, writer, owner } = phone.ledger;
    const [idOf, fields] = dice.pick(await due(phone)) ?? [];
    if (!idOf) return;
    const id = await firstUnusedId(view, idOf);
    const now = writer.now();
    const { home_currency } = view.tables.getState().household.rows[0];
    const stamps = { household_id: owner.householdId, created_at: now, updated_at: now };
    const row = newRow('transaction', { ...fields, ...stamps, id, home_currency });
    await writer.saveOnce({ entity: 'transaction', row: withRate(row, row.rate ?? suggestedRate(row, phone.rates)) });

    const queued = phone.status.unsent.findLast(({ change }) => change.rows[0].row.id === id);
    assert.ok(queued, 'A settlement or repayment does not show as unsent');
    count(this.changes.has(id) ? 'payments recorded twice' : 'payments recorded');
    this.changes.set(id, [...(this.changes.get(id) ?? []), queued.change.change_id]);
  }

  /** Each is stored, unless all who recorded it were told that it was refused. Being second is no refusal. */
  check(ledger: EntityRow[], refusals: ReadonlyMap<string, string | undefined>): void {
    for (const [id, changeIds] of this.changes) {
      const stored = ledger.some(({ row }) => row.id === id);
      assert.ok(stored || changeIds.every((one) => refusals.has(one)), 'A settlement or repayment vanished unreported');
      assert.ok(
        changeIds.every((one) => refusals.get(one) !== 'newer_edit'),
        'A second recording was refused',
      );
    }
  }
}
