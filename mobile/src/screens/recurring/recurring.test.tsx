import { addMonths, firstDay, localDay, monthOf } from '@family-ledger/core';
import { screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, findText, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';

const today = localDay(new Date());
const lastMonth = firstDay(addMonths(monthOf(today), -1));
const RENT = { name: 'Rent', amount: '850000', day_of_month: 1, start_month: lastMonth };
const amountsOf = (family) => family.ledger.rows('transaction').map((entry) => entry.amount);

test('a new rule says what is wrong beside each field, and warns of the entry that it makes at once', async () => {
  const family = createFamily();
  await openApp('recurring', family);
  await press('rule-add', 'rule-end', 'year-previous');
  await press(`month-${addMonths(monthOf(today), -12)}`, 'rule-save');
  await findText("The end can't be before the start.");
  expect(screen.getAllByRole('alert')).toHaveLength(4);

  await typeIn('rule-name', 'Music');
  await typeIn('rule-amount', '9.99');
  await findText('That is more decimals than this currency has.');
  await press('rule-currency', 'currency-USD', 'rule-day', 'number-1', 'rule-end', 'rule-no-end');
  await shows('rule-notice', 'Saving adds 1 entry that is already due.');
  await press('rule-save');
  await eventually(() =>
    expect(family.ledger.rows('transaction')).toMatchObject([{ note: 'Music', amount: '9.99', currency: 'USD' }]),
  );
});

test('an edit leaves the entries that were already due as they are', async () => {
  const family = createFamily();
  family.put('recurring_rule', RENT);
  await openApp('recurring', family);
  await press('rule-row');
  await typeIn('rule-amount', '900000');
  await press('rule-save');
  await eventually(() => expect(family.ledger.rows('recurring_rule')).toMatchObject([{ amount: '900000' }]));
  expect(amountsOf(family)).toEqual(['850000', '850000']);
});

test('moving the start of a rule that has made nothing warns of its entries, and the start is then fixed', async () => {
  const family = createFamily();
  const thisMonth = monthOf(today);
  family.put('recurring_rule', { ...RENT, start_month: firstDay(addMonths(thisMonth, 10)) });
  await openApp('recurring', family);
  await press('rule-row');
  await shows('rule-notice', 'Changes apply to future entries only.');
  await press('rule-start', 'year-previous', `month-${addMonths(thisMonth, -2)}`);
  await shows('rule-notice', 'Saving adds 3 entries that are already due.');
  await press('rule-save');
  await eventually(() => expect(amountsOf(family)).toHaveLength(3));

  await press('rule-row');
  await findText('Already started');
  await shows('rule-notice', 'Changes apply to future entries only.');
  expect(screen.queryByTestId('rule-start')).toBeNull();
});

test("turning a rule into income drops its expense's category and card", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  family.put('recurring_rule', { ...RENT, card_id: card.id, category_id: family.category('housing').id });
  await openApp('recurring', family);
  await press('rule-row', 'rule-income', 'rule-save');
  await eventually(() =>
    expect(family.ledger.rows('recurring_rule')).toMatchObject([{ type: 'income', card_id: null, category_id: null }]),
  );
});

test('a stopped rule starts again from today, without the months that it missed', async () => {
  const family = createFamily();
  family.put('recurring_rule', { ...RENT, active: false });
  await openApp('recurring', family);
  await shows('rule-row', /Stopped/);
  await press('rule-row', 'rule-resume');
  await eventually(() =>
    expect(family.ledger.rows('recurring_rule')).toMatchObject([{ active: true, resumed_on: today }]),
  );
  expect(family.ledger.rows('transaction').filter((entry) => entry.occurred_on < today)).toEqual([]);

  await press('rule-row', 'rule-stop', 'dialog-confirm');
  await eventually(() => expect(family.ledger.rows('recurring_rule')).toMatchObject([{ active: false }]));
});

test('a rule is deleted after a question, its entries stay, and Undo brings it back', async () => {
  const family = createFamily();
  family.put('recurring_rule', RENT);
  const rules = () => family.ledger.rows('recurring_rule');
  await openApp('recurring', family);
  await press('rule-row', 'rule-delete');
  await findText('Delete Rent?');
  expect(rules()).toMatchObject([{ deleted_at: null }]);
  await press('dialog-confirm');
  await findText(/^Add your salary/);
  await eventually(() => expect(rules()).toMatchObject([{ deleted_at: expect.any(String) }]));
  expect(family.ledger.rows('transaction')).toMatchObject([{ deleted_at: null }, { deleted_at: null }]);

  await press('toast-action');
  await eventually(() => expect(rules()).toMatchObject([{ deleted_at: null }]));
  expect(amountsOf(family)).toEqual(['850000', '850000']);
});

test("a member reads another's rule, and cannot change it", async () => {
  const family = createFamily();
  family.put('recurring_rule', RENT);
  await openApp('recurring', family, family.partner);
  await pressText('Rent');
  await findText("Only its own member or the household's owner can change this.");
  expect(screen.queryByTestId(/^rule-(save|delete)$/)).toBeNull();
});

test("a rule's archived card is marked in its form", async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15, archived: true });
  family.put('recurring_rule', { ...RENT, card_id: card.id });
  await openApp('recurring', family);
  await pressText('Rent');
  await findText('Archived');
});

test("an old rule's end is picked from this year, and one in the past is warned of and can be undone", async () => {
  const family = createFamily();
  const thisMonth = monthOf(today);
  const start_month = firstDay(addMonths(thisMonth, -30));
  family.put('recurring_rule', { ...RENT, start_month, last_generated: firstDay(thisMonth) });
  const endOf = () => family.ledger.rows('recurring_rule')[0].end_month;
  await openApp('recurring', family);
  await press('rule-row', 'rule-end', 'year-previous', `month-${addMonths(thisMonth, -12)}`);
  await shows('rule-notice', /is already past, so saving ends this rule now/);
  await press('rule-save');
  await eventually(() => expect(endOf()).toBe(firstDay(addMonths(thisMonth, -12))));
  await press('toast-action');
  await eventually(() => expect(endOf()).toBeNull());
});
