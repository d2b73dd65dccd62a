import { addDays, localDay, purchaseRows } from '@family-ledger/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFamily, SPEC_RATES } from '@test/family';
import { eventually, find, findText, keyIn, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { rememberCard } from '@/stores/preferences';

const today = localDay(new Date());
const live = (family) => family.ledger.rows('transaction').filter((row) => row.deleted_at === null);
const stored = (family, rows) => eventually(() => expect(live(family)).toMatchObject(rows));

test('two quick taps on Save make one entry, priced as it was shown', async () => {
  const family = createFamily();
  family.backend.setRates({ ...SPEC_RATES, asOf: today });
  await openApp('entry', family);
  await press('entry-currency', 'currency-JPY', 'category-food');
  await keyIn('1000');
  await shows('entry-home-amount', '₩9,063');
  const save = await find('entry-save');
  fireEvent.press(save);
  fireEvent.press(save);
  await stored(family, [{ home_amount: '9063', category_id: family.category('food').id, member_id: family.me.id }]);
});

test('the most-used category comes first, and a change of type drops it and the remembered card', async () => {
  const family = createFamily();
  family.put('card', { name: 'Blue', billing_day: 15 });
  family.putEntry({ category_id: family.category('health').id });
  await openApp('entry', family);
  await eventually(() => expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Health'));
  await press('category-health', 'entry-card');
  await pressText('Blue');
  await keyIn('5');
  await press('entry-save', 'home-add');

  await shows('entry-card', /Blue/);
  await press('category-health', 'entry-type-income');
  await keyIn('7');
  await press('entry-save');
  await eventually(() =>
    expect(live(family).find((row) => row.type === 'income')).toMatchObject({ category_id: null, card_id: null }),
  );
});

test('a look at another type loses neither the category nor the card that was chosen', async () => {
  const family = createFamily();
  const [blue, green] = ['Blue', 'Green'].map((name) => family.put('card', { name, billing_day: 15 }));
  await openApp('', family);
  act(() => rememberCard(blue.id));
  await press('home-add', 'category-food');
  await shows('entry-card', /Blue/);
  await press('entry-card');
  await pressText('Green');
  await press('entry-type-income', 'category-salary', 'entry-type-transfer', 'entry-type-income');
  expect(screen.getByTestId('category-salary')).toBeChecked();
  await press('entry-type-expense', 'key-5', 'entry-save');
  await stored(family, [{ type: 'expense', category_id: family.category('food').id, card_id: green.id }]);
});

test('an amount too small for its months says so on Save', async () => {
  const family = createFamily();
  family.put('card', { name: 'Blue', billing_day: 15 });
  await openApp('entry', family);
  await keyIn('2');
  await press('entry-card');
  await pressText('Blue');
  await press('entry-months', 'number-3', 'installments-done');
  await shows('entry-save', 'The amount is too small for that many months.');
  expect(screen.getByTestId('entry-save')).toBeDisabled();
});

test('a first digit replaces a saved amount, while an operator works on it', async () => {
  const family = createFamily();
  await openApp(`entry/${family.putEntry({ amount: '12000' }).id}`, family);
  await press('key-divide', 'key-2');
  await shows('entry-amount', '₩6,000');
  await press('header-back', 'dialog-confirm', 'home-latest-row', 'key-5');
  await shows('entry-amount', '₩5');
});

test('a note is kept when its sheet is closed, and the entry is saved detached once its trip is deleted', async () => {
  const family = createFamily();
  const trip = family.put('trip', { name: 'Jeju', start_on: today, end_on: addDays(today, 2), local_currency: 'KRW' });
  await openApp(`entry?tripId=${trip.id}`, family);
  await keyIn('900');
  await press('entry-note');
  await typeIn('note-text', ' Ferry ');
  await press('sheet-close');
  family.put('trip', { ...trip, deleted_at: trip.updated_at });
  await shows('entry-notice', /The trip was deleted/);
  await press('entry-save');
  await stored(family, [{ amount: '900', note: 'Ferry', trip_id: null, trip_segment: null }]);
});

test('an entry is saved without a card that was deleted meanwhile, and says so', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  await openApp('entry', family);
  await keyIn('900');
  await press('entry-card');
  await pressText('Blue');
  family.put('card', { ...card, deleted_at: card.updated_at });
  await shows('entry-notice', 'The card was deleted. This will be saved without it.');
  await press('entry-save');
  await stored(family, [{ amount: '900', card_id: null }]);
});

test.each([
  ['90000', 'Whole purchase · ₩30,000 × 3'],
  ['100000', 'Whole purchase · about ₩33,333 × 3'],
])('a share of %s says that its whole purchase is open, and that cash would merge it', async (amount, line) => {
  const family = createFamily();
  const card_id = family.put('card', { name: 'Blue', billing_day: 15 }).id;
  const entry = family.buildEntry({ amount, card_id, occurred_on: '2025-01-10' });
  const rows = purchaseRows(entry, 3, entry.updated_at);
  family.ledger.put(...rows);
  await openApp(`entry/${rows.at(-1).row.id}`, family);
  await shows('entry-working', line);
  expect(screen.queryByTestId('entry-notice')).toBeNull();
  await press('entry-card');
  await pressText('Cash');
  await shows('entry-notice', 'Its 3 installments become one entry on Jan 10, 2025.');
});

test('a purchase with no share to come can only be deleted whole', async () => {
  const family = createFamily();
  const card_id = family.put('card', { name: 'Blue', billing_day: 15 }).id;
  const entry = family.buildEntry({ card_id, occurred_on: '2025-01-10' });
  const rows = purchaseRows(entry, 3, entry.updated_at);
  family.ledger.put(...rows);
  await openApp(`entry/${rows.at(-1).row.id}`, family);
  await shows('entry-amount', '₩12,000');
  await press('entry-delete');
  await findText('0 of its 3 installments are still to come.');
  expect(screen.queryByTestId('delete-future')).toBeNull();
  await press('delete-all');
  await stored(family, []);
});

test('a link to an entry that is gone says so', async () => {
  await openApp('entry/unknown', createFamily());
  expect(await findText('That no longer exists.')).toBeTruthy();
});

test('a card that is added from the form is the one that pays', async () => {
  const family = createFamily();
  await openApp('entry', family);
  await keyIn('5');
  await press('entry-card');
  await pressText('Add a card');
  await typeIn('card-name', 'Green');
  await press('card-billing-day', 'number-15', 'card-save');
  await shows('entry-card', /Green/);
  expect(screen.queryByTestId('toast-action')).toBeNull();
  await press('entry-save');
  await stored(family, [{ amount: '5', card_id: family.ledger.rows('card')[0].id }]);
});
