import { randomUUID } from 'node:crypto';
import { newRow, purchaseRows } from '@family-ledger/core';

// Rows as the smallest request would send them: the backend fills in the rest.

export const DAY = '2025-03-14';

export const now = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

const item = (entity, defaults, fields = {}) => ({ entity, row: { id: randomUUID(), ...defaults, ...fields } });

export const entry = (user, fields?) =>
  item(
    'transaction',
    { member_id: user.id, type: 'expense', amount: '12000', currency: 'KRW', occurred_on: DAY },
    fields,
  );

export const category = (fields?) => item('category', { name: 'Pets', kind: 'expense' }, fields);

export const budget = ({ row }, fields?) =>
  item('budget', { category_id: row.id, month: '2025-03-01', amount: '300000' }, fields);

export const card = (user, fields?) =>
  item('card', { owner_id: user.id, name: 'Blue', billing_day: 15, goal: '500000' }, fields);

export const trip = (fields?) =>
  item('trip', { name: 'Tokyo', start_on: '2025-03-12', end_on: '2025-03-16', local_currency: 'JPY' }, fields);

export const rule = (user, fields?) =>
  item(
    'recurring_rule',
    { member_id: user.id, name: 'Rent', amount: '700000', day_of_month: 25, start_month: '2025-01-01' },
    fields,
  );

export const account = (user, fields?) => item('asset_account', { owner_id: user.id, name: 'Savings' }, fields);

export const snapshot = ({ row }, fields?) =>
  item('asset_snapshot', { account_id: row.id, as_of: DAY, balance: '1000000' }, fields);

export const typedRate = (fields?) =>
  item('typed_rate', { currency: 'CHF', from: '1', to: '1700', as_of: DAY }, fields);

export const keptMessage = (user) =>
  item('kept_message', {
    member_id: user.id,
    text: 'Unread',
    facts: { cancelled: false },
    received_on: DAY,
    created_at: now(),
  });

/** An installment and its shares, on a stored card. */
export function purchase(user, { row: { id, household_id, home_currency } }, months, fields = {}) {
  const whole = { ...entry(user).row, household_id, home_currency, card_id: id, updated_at: now(), created_at: now() };
  return purchaseRows(newRow('transaction', { ...whole, ...fields }), months, now());
}

/** Stores at least one row of every entity. */
export async function furnish(user, fields = {}) {
  const pets = category();
  const blue = await user.save(card(user));
  const savings = account(user);
  await user.save(pets, budget(pets), savings, snapshot(savings), trip(), rule(user), typedRate(), keptMessage(user));
  // Two names for one card, each given without seeing the other, leave a clash.
  for (const name of ['Navy', blue.row.name])
    await user.save({ ...blue, row: { ...blue.row, name, updated_at: now() }, fields: ['name'] });
  await user.save(...purchase(user, blue, 3));
  return user.save(entry(user, fields));
}
