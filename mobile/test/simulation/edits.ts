import {
  addDays,
  addMonths,
  budgetId,
  CURRENCIES,
  deletionRows,
  editedRule,
  firstDay,
  groupShares,
  localDay,
  monthOf,
  newRow,
  type Purchase,
  purchaseOf,
  purchaseRows,
  type Rows,
  suggestedRate,
  type Transaction,
  withAmount,
  withRate,
  type WritableEntity,
} from '@family-ledger/core';
import type { Written } from '@/services/writing/ledger-writer';
import type { TestPhone } from '../test-phone';
import type { Dice } from './dice';

const one = <E extends WritableEntity>(entity: E, row: Rows[E]) => [{ entity, row } as Written];

/** The rows of one thing that a member might do, given what their phone shows. `serial` makes each edit unlike any other. */
export async function randomEdit(phone: TestPhone, dice: Dice, serial: number): Promise<Written[]> {
  const { view, writer, owner } = phone.ledger;
  const tables = view.tables.getState();
  const now = writer.now();
  const today = localDay(new Date());
  const name = `edit ${serial}`;
  const home_currency = tables.household.rows[0].home_currency;
  const base = () => ({ id: view.noteNew(dice.id()), household_id: owner.householdId, updated_at: now });
  const amount = () => String(100 + dice.below(500_000));
  const maybe = (rows: { id: string }[]) => (dice.chance(50) ? (dice.pick(rows)?.id ?? null) : null);
  const [card, trip, rule] = [tables.card, tables.trip, tables.recurring_rule].map(({ rows }) =>
    dice.pick<object>(rows),
  ) as [Rows['card']?, Rows['trip']?, Rows['recurring_rule']?];
  // Most edits go to the few oldest purchases, so that phones collide.
  const all = groupShares(await phone.entries()).reverse();
  const shares = dice.pick(dice.chance(70) ? all.slice(0, 3) : all);
  const purchase = shares && purchaseOf(shares, tables.installment.byId.get(shares[0].installment_id ?? ''));

  function paid(entry: Transaction, previous?: Purchase): Written[] {
    const months = card && !entry.recurring_id && dice.chance(50) ? 2 + dice.below(5) : 1;
    const trip_id = maybe(tables.trip.rows);
    const placed = {
      ...entry,
      note: name,
      card_id: card?.id ?? null,
      trip_id,
      trip_segment: trip_id ? 'on_trip' : null,
    };
    return purchaseRows(placed as Transaction, months, now, previous);
  }

  function spend(): Written[] {
    const entry = newRow('transaction', {
      ...base(),
      home_currency,
      member_id: owner.userId,
      created_at: now,
      type: 'expense',
      amount: amount(),
      currency: dice.chance(70) ? home_currency : dice.pick(CURRENCIES),
      occurred_on: addDays(today, -dice.below(70)),
      category_id: maybe(tables.category.rows),
    });
    return paid(withRate(entry, suggestedRate(entry, phone.rates)));
  }

  function setBudget(): Written[] {
    const category_id = tables.category.rows.find((row) => row.translation_key === 'food').id;
    const key = { id: budgetId(category_id, monthOf(today)), category_id, month: firstDay(monthOf(today)) };
    return one('budget', newRow('budget', { ...base(), ...key, home_currency, amount: amount() }));
  }

  const newCard = () => newRow('card', { ...base(), name, home_currency, owner_id: owner.userId, billing_day: 15 });
  const newTrip = () =>
    newRow('trip', { ...base(), name, home_currency, start_on: today, end_on: today, local_currency: 'JPY' });
  const newRule = () =>
    newRow('recurring_rule', {
      ...base(),
      name,
      member_id: owner.userId,
      amount: amount(),
      currency: home_currency,
      day_of_month: 1 + dice.below(31),
      start_month: firstDay(addMonths(monthOf(today), -dice.below(4))),
    });
  const ruleEdit = () => (dice.chance(30) ? { active: !rule.active } : { amount: amount() });

  return dice.weighted<() => Written[]>([
    [6, spend],
    [purchase ? 9 : 0, () => paid(dice.chance(60) ? withAmount(purchase.entry, amount()) : purchase.entry, purchase)],
    [purchase ? 3 : 0, () => deletionRows(purchase, now, dice.chance(50) ? today : undefined)],
    [card ? 1 : 8, () => one('card', card && dice.chance(70) ? { ...card, name } : newCard())],
    [1, () => one('trip', trip ? { ...trip, name, deleted_at: dice.chance(60) ? now : null } : newTrip())],
    [
      2,
      () =>
        one('recurring_rule', rule && dice.chance(70) ? editedRule(rule, { name, ...ruleEdit() }, today) : newRule()),
    ],
    [1, setBudget],
  ])();
}
