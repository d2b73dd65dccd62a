import { purchaseRows } from '@family-ledger/core';
import { screen, within } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, findText, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';

test('a new card needs a name and a billing day, and without a goal shows no bar', async () => {
  const family = createFamily();
  await openApp('cards', family, family.partner);
  await press('card-add', 'card-save');
  await eventually(() => expect(screen.getAllByRole('alert')).toHaveLength(2));

  await typeIn('card-name', ' Blue ');
  await press('card-billing-day', 'number-31', 'card-save');
  await shows('card-goal', 'No goal');
  expect(screen.queryByLabelText('Goal for each cycle')).toBeNull();
  const card = { name: 'Blue', billing_day: 31, goal: '0', owner_id: family.partner.id };
  await eventually(() => expect(family.ledger.rows('card')).toMatchObject([card]));
});

test('progress stops at 999%', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15, goal: '1000' });
  family.putEntry({ amount: '50000', card_id: card.id });
  await openApp('cards', family);
  await shows('card-goal', '999% of ₩1,000');
});

test("a cycle lists one share of a purchase once, and opens the purchase's whole schedule", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 30 });
  const entry = family.buildEntry({ amount: '100000', card_id: card.id, occurred_on: '2026-01-31' });
  family.ledger.put(...purchaseRows(entry, 3, entry.updated_at));
  await openApp(`cards/${card.id}?cycle=2026-02`, family);
  await shows('card-spent', '₩33,334');
  await press('cycle-next');
  await shows('installment-row', /2\/3.*₩33,333/);
  expect(screen.queryByTestId('entry-row')).toBeNull();
  expect(screen.queryByText(/^Nothing on this card/)).toBeNull();

  await press('installment-row');
  await shows('schedule-total', '₩100,000');
  const amounts = screen.getAllByTestId('schedule-share').map((share) => within(share).getByText(/₩/).props.children);
  expect(amounts).toEqual(['₩33,334', '₩33,333', '₩33,333']);
  await press('schedule-edit');
  await find('entry-delete');
});

test("a member sees another's card, and cannot edit it", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  await openApp(`cards/${card.id}`, family, family.partner);
  await findText("Only its own member or the household's owner can change this.");
  await find('card-spent');
  expect(screen.queryByTestId('card-edit')).toBeNull();
});

test("the owner archives a member's card, which stays that member's", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15, owner_id: family.partner.id });
  await openApp(`cards/${card.id}`, family);
  await press('card-edit', 'card-archive', 'dialog-confirm');
  await eventually(() =>
    expect(family.ledger.rows('card')).toMatchObject([{ archived: true, owner_id: family.partner.id }]),
  );
});

test('a goal set from the other side while the form is open survives a new name', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15, goal: '500000' });
  await openApp(`cards/${card.id}`, family);
  await press('card-edit');
  await typeIn('card-name', 'Navy');
  family.put('card', { ...card, goal: '1000000', archived: true, updated_at: new Date().toISOString() });
  await shows('card-archive', /Restore/);
  await press('card-save');
  await eventually(() => expect(family.ledger.rows('card')).toMatchObject([{ name: 'Navy', goal: '1000000' }]));
});

test.each([
  [false, '418000', '₩82,000 to go'],
  [false, '600000', 'Goal reached'],
  [true, '600000', '₩100,000 over'],
])('with ₩500,000 as a limit (%s), ₩%s reads "%s"', async (goal_is_limit, amount, words) => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15, goal: '500000', goal_is_limit });
  family.putEntry({ amount, card_id: card.id });
  await openApp('cards', family);
  await shows('card-standing', words);
});

test('a new billing day leaves the closed cycles as they were', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  family.putEntry({ amount: '7000', card_id: card.id, occurred_on: '2025-03-10' });
  await openApp(`cards/${card.id}?cycle=2025-03`, family);
  await press('card-edit', 'card-billing-day', 'number-5', 'card-save');
  const saved = { billing_day: 5, earlier_terms: [{ billing_day: 15 }] };
  await eventually(() => expect(family.ledger.rows('card')).toMatchObject([saved]));
  await findText('Feb 16 – Mar 15');
  await shows('card-spent', '₩7,000');
});

test('archiving a card names the rules that use it', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  const rule = { amount: '17000', day_of_month: 1, start_month: '2099-01-01', card_id: card.id };
  family.put('recurring_rule', { ...rule, name: 'Streaming' });
  family.put('recurring_rule', { ...rule, name: 'Old gym', active: false });
  await openApp(`card-form/${card.id}`, family);
  await press('card-archive');
  await findText(/will go on without a card: Streaming$/);
});
