import {
  addDays,
  addMonths,
  budgetId,
  CURRENCIES,
  deletionRows,
  editedRule,
  exchangeEntries,
  firstDay,
  groupShares,
  localDay,
  madeOn,
  monthOf,
  newRow,
  type Purchase,
  purchaseOf,
  purchaseRows,
  revisionRows,
  type Rows,
  rowsOfPurchase,
  snapshotRow,
  suggestedRate,
  type Transaction,
  walletsOf,
  withAmount,
  withRate,
  WRITABLE,
  type WritableEntity,
} from '@family-ledger/core';
import type { Written } from '@/services/writing/ledger-writer';
import type { TestPhone } from '../test-phone';
import { FieldValues } from './any-field';
import type { Dice } from './dice';
import { isEditedByOldPhone, LATER_FIELD } from './whole-rows';

export type Release = 'earlier' | 'current' | 'later';

/** Entities that are made below in a way of their own, or by the backend. */
const MADE_APART = ['transaction', 'installment', 'budget', 'asset_snapshot', 'clash'];
const NEVER_ALONE = ['transaction', 'installment', 'clash'];

const one = <E extends WritableEntity>(entity: E, row: Rows[E], opened?: Rows[E]) => [
  { entity, row, opened } as Written,
];

/** The rows of one thing that a member might do, given what their phone shows. `serial` makes each edit unlike any other. */
export async function randomEdit(phone: TestPhone, dice: Dice, serial: number, release: Release): Promise<Written[]> {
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
      owed: release !== 'earlier' && dice.chance(25) ? { ours: 1, friends: [{ name, amount: null }] } : null,
    });
    return paid(withRate(entry, suggestedRate(entry, phone.rates)));
  }

  /** Cash comes in, or is spent at its average cost as this phone knows it. */
  function moveCash(onTrip: Rows['trip']): Written[] {
    const made = { ...base(), home_currency, member_id: owner.userId, created_at: now, occurred_on: today, note: name };
    const cash = { amount: amount(), currency: 'THB' } as const;
    const entry = newRow('transaction', {
      ...made,
      ...cash,
      type: 'expense',
      trip_id: onTrip.id,
      trip_segment: 'on_trip',
    });
    const around = { rates: phone.rates, wallets: walletsOf(onTrip, all.flat(), home_currency) };
    if (dice.chance(50)) return one('transaction', withRate(entry, suggestedRate(entry, around.rates, around.wallets)));
    const given = { amount: amount(), currency: home_currency };
    const fee = dice.chance(30) ? { ...given, amount: '500' } : null;
    const terms = { paid: given, received: cash, fee, withdrawn: dice.chance(50), cardId: card?.id ?? null };
    return exchangeEntries(entry, terms, around).flatMap((row) => one('transaction', row));
  }

  function setBudget(): Written[] {
    const category_id = [...tables.category.withDeleted.keys()].sort()[0];
    const key = { id: budgetId(category_id, monthOf(today)), category_id, month: firstDay(monthOf(today)) };
    const blank = newRow('budget', { ...base(), ...key, home_currency });
    return one('budget', { ...blank, amount: amount() }, tables.budget.withDeleted.get(key.id) ?? blank);
  }

  function recordBalance(): Written[] {
    const blank = { ...snapshotRow(dice.pick(tables.asset_account.rows), today, ''), updated_at: now };
    return one(
      'asset_snapshot',
      { ...blank, balance: amount() },
      tables.asset_snapshot.withDeleted.get(blank.id) ?? blank,
    );
  }

  const values = new FieldValues(dice, tables, name);
  const entities = Object.keys(WRITABLE) as WritableEntity[];
  const inOneField = <Row extends object>(entity: WritableEntity, row: Row): Row =>
    release === 'later' && dice.chance(30)
      ? { ...row, [LATER_FIELD]: name }
      : values.edited(entity, row, (field) => release === 'earlier' && !isEditedByOldPhone(field));
  const ofPurchase = (rows: Written[]) => madeOn(rows, rowsOfPurchase(purchase));

  function makeAny(): Written[] {
    const entity = dice.pick(entities.filter((one) => !MADE_APART.includes(one)));
    const row = values.made(entity, { ...base(), home_currency, owner_id: owner.userId, member_id: owner.userId });
    return row ? one(entity, row as never) : [];
  }

  function editAny(): Written[] {
    const entity = dice.pick(entities.filter((one) => !NEVER_ALONE.includes(one) && tables[one].rows.length > 0));
    const row = dice.pick<never>(tables[entity].rows.slice(0, 2));
    return one(
      entity,
      dice.chance(12) ? ({ ...(row as object), deleted_at: now } as never) : inOneField(entity, row),
      row,
    );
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

  const repaid = () => paid(dice.chance(60) ? withAmount(purchase.entry, amount()) : purchase.entry, purchase);

  return dice.weighted<() => Written[]>([
    [purchase ? 3 : 12, spend],
    [purchase ? 6 : 0, () => ofPurchase(repaid())],
    [purchase ? 8 : 0, () => ofPurchase(revisionRows(purchase, inOneField('transaction', purchase.entry), now))],
    [purchase ? 3 : 0, () => ofPurchase(deletionRows(purchase, now, dice.chance(50) ? today : undefined))],
    [card ? 0 : 8, () => one('card', newCard())],
    [1, () => (trip ? one('trip', { ...trip, deleted_at: now }, trip) : one('trip', newTrip()))],
    [rule ? 1 : 0, () => one('recurring_rule', editedRule(rule, { name, ...ruleEdit() }, today), rule)],
    [1, () => one('recurring_rule', newRule())],
    [trip ? 4 : 0, () => moveCash(trip)],
    [1, setBudget],
    [tables.asset_account.rows.length > 0 ? 2 : 0, recordBalance],
    [3, makeAny],
    [8, editAny],
  ])();
}
