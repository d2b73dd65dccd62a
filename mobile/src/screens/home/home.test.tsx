import { addMonths, budgetRow, firstDay, monthOf, purchaseRows } from '@family-ledger/core';
import { screen, within } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, findText, keyIn, press, pressText, shows } from '@test/gestures';
import { openApp } from '@test/open-app';
import { CLOSED, createTravellers, inDays } from '@test/travellers';

const thisMonth = monthOf(inDays(0));
const lastMonth = addMonths(thisMonth, -1);

function setBudget(family, key, amount) {
  const row = budgetRow(family.category(key), thisMonth, amount, 'KRW');
  family.put('budget', { ...row, updated_at: family.household.updated_at });
}

test('a new household shows zeros, and each part says how to start', async () => {
  await openApp('', createFamily());
  await findText('Add your first entry.');
  for (const figure of ['expense', 'everyday', 'travel', 'income', 'net', 'budget-left', 'net-worth']) {
    await shows(`home-${figure}`, '₩0');
  }
  for (const start of [/Plan a trip/, 'Set a budget', 'Add account', 'Add a card']) await findText(start);
});

test('a quiet month is not taken for a new household', async () => {
  const family = createFamily();
  family.putEntry({ occurred_on: firstDay(addMonths(thisMonth, -6)) });
  await openApp('', family);
  await find('home-latest-row');
  expect(screen.queryByText('Add your first entry.')).toBeNull();
});

test('an entry with no rate is counted beside each total that leaves it out', async () => {
  const family = createFamily();
  family.putEntry({ amount: '12000' });
  family.putEntry({ amount: '1000', currency: 'JPY' });
  family.putEntry({ amount: '900000', type: 'transfer' });
  await openApp('', family);
  await shows('home-expense', '₩12,000');
  expect(screen.getByLabelText('Spent this month, ₩12,000 (+1 needs a rate)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, −₩12,000 (+1 needs a rate)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Income, ₩0')).toBeOnTheScreen();
  const card = within(screen.getByTestId('home-month'));
  expect(card.getAllByText(/^\+1/).map((mark) => mark.props.children)).toEqual(['+1 needs a rate', '+1', '+1']);
});

test('an overspent budget says so in words, and a small category joins the top five when it is over', async () => {
  const family = createFamily();
  const spend = (key, amount) => family.putEntry({ amount, category_id: family.category(key).id });
  for (const key of ['food', 'transport', 'shopping', 'leisure', 'groceries']) spend(key, '50000');
  spend('health', '40000');
  spend('cafe', '32000');
  setBudget(family, 'cafe', '30000');
  await openApp('', family);
  await shows('home-budget-left', '−₩2,000');
  await shows('home-budget-remark', 'Over budget, 106%');
  await shows('home-categories', /Cafe.*₩2,000 over budget/);
  expect(within(await find('home-categories')).queryByText('Health')).toBeNull();
});

test('a card is heard as a sentence, and with no goal it has no percent', async () => {
  const family = createFamily();
  const goals = { Blue: '1000', Plain: '0' };
  for (const [name, goal] of Object.entries(goals)) {
    family.putEntry({ amount: '50000', card_id: family.put('card', { name, goal, billing_day: 15 }).id });
  }
  family.put('card', { name: 'Old', billing_day: 15, archived: true });
  await openApp('', family);
  await shows('cycle-percent', '999%');
  expect(screen.getByLabelText(/^Blue: ₩50,000 spent in .* \w+ 15, 999% of the ₩1,000 goal\.$/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('cycle-spent')).toHaveLength(2);
});

test('next month lists its installment share and its rule, and counts only the share', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Blue', billing_day: 15 });
  const purchase = family.buildEntry({ amount: '100000', note: 'Sofa', card_id: card.id });
  family.ledger.put(...purchaseRows(purchase, 3, purchase.updated_at));
  const start_month = firstDay(addMonths(thisMonth, 1));
  family.put('recurring_rule', { name: 'Rent', amount: '700000', day_of_month: 1, start_month });
  await openApp('', family);
  await shows('home-expense', '₩33,334');

  await press('month-next');
  await shows('home-expense', '₩33,333');
  await shows('home-upcoming', /Sofa.*2\/3/);
  await pressText('Rent');
  await eventually(() => expect(screen.getByDisplayValue('Rent')).toBeOnTheScreen());
});

test('an entry added while last month is shown counts in last month', async () => {
  const family = createFamily();
  family.putEntry({ amount: '12000', occurred_on: firstDay(lastMonth) });
  await openApp('', family);
  await press('month-previous');
  await shows('home-expense', '₩12,000');
  await press('home-add');
  await keyIn('4500');
  await press('entry-save');
  await shows('home-expense', '₩16,500');
});

test("last month's Cards heading opens the cycles that closed in it", async () => {
  const family = createFamily();
  const card_id = family.put('card', { name: 'Blue', billing_day: 15 }).id;
  family.putEntry({ amount: '70000', card_id, occurred_on: firstDay(lastMonth) });
  family.putEntry({ amount: '3000', card_id });
  await openApp('', family);
  await press('month-previous');
  await shows('cycle-spent', '₩70,000');
  await pressText('Cards');
  await shows('card-tile', /₩70,000/);
  await press('card-tile');
  await shows('entry-row', /₩70,000/);
});

describe('the heading "Still to come"', () => {
  const nextMonth = firstDay(addMonths(thisMonth, 1));
  async function pressWith({ entry, rule }) {
    const family = createFamily();
    if (entry) family.putEntry({ amount: '33000', occurred_on: nextMonth });
    if (rule) family.put('recurring_rule', { name: 'Rent', amount: '700000', day_of_month: 1, start_month: nextMonth });
    await openApp('', family);
    await press('month-next');
    await pressText('Still to come');
  }

  test('opens the Ledger for entries', async () => {
    await pressWith({ entry: true });
    await shows('ledger-expense', '₩33,000');
  });

  test('opens Recurring for rules', async () => {
    await pressWith({ rule: true });
    await shows('rule-row', /Rent/);
  });

  test('offers both when it lists both', async () => {
    await pressWith({ entry: true, rule: true });
    await shows('to-come-rules', /1 recurring rule/);
    await press('to-come-entries');
    await shows('ledger-expense', '₩33,000');
  });
});

describe('the Travel Mode control', () => {
  const later = { name: 'Paris', local_currency: 'EUR', start_on: inDays(30), end_on: inDays(35) };

  test("shows the active trip's day and total before any other trip", async () => {
    const family = createTravellers();
    family.put('trip', later);
    family.spend('1000');
    await openApp('', family);
    await shows('home-travel-mode', /₩9,063.*Tokyo.*day 3 of 5/);
  });

  test('counts down to the next trip before a closed one with entries to check', async () => {
    const family = createTravellers(CLOSED);
    family.put('trip', later);
    family.spend('1000', { card_id: family.card.id });
    await openApp('', family);
    await shows('home-travel-mode', /Paris.*in 30 days/);
  });

  test('passes over a closed trip with nothing to check, and opens the statements of one that has', async () => {
    const family = createTravellers(CLOSED);
    family.put('trip', { ...later, start_on: inDays(-1), end_on: inDays(-1) });
    family.spend('1000', { card_id: family.card.id });
    await openApp('', family);
    await shows('home-travel-mode', /Tokyo.*1 card entry to check/);
    await press('home-travel-mode');
    await find('statement-unchecked');
  });

  test('invites a new trip once the last is long past', async () => {
    const family = createTravellers({ start_on: inDays(-125), end_on: inDays(-120) });
    family.spend('1000', { card_id: family.card.id });
    await openApp('', family);
    await shows('home-travel-mode', /Plan a trip/);
  });
});

test('Income and Net say what of them is upcoming', async () => {
  const family = createFamily();
  family.putEntry({ type: 'income', amount: '500000', occurred_on: firstDay(addMonths(thisMonth, 1)) });
  await openApp('', family);
  await press('month-next');
  await shows('home-upcoming-income', 'Income and Net include ₩500,000 upcoming');
});
