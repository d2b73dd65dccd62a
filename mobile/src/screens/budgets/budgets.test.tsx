import { addMonths, budgetRow, budgetsIn, localDay, monthOf, RateBook } from '@family-ledger/core';
import { act, screen } from '@testing-library/react-native';

import { createFamily, SPEC_RATES } from '@test/family';
import { eventually, find, findText, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';

const month = monthOf(localDay(new Date()));

function familyWithFoodBudget() {
  const family = createFamily();
  const food = family.category('food');
  const setBudget = (offset, amount) =>
    family.put('budget', { ...budgetRow(food, addMonths(month, offset), amount, 'KRW'), updated_at: food.updated_at });
  const budgetIn = (offset) => budgetsIn(family.ledger.rows('budget'), addMonths(month, offset), 'KRW').get(food.id);
  setBudget(-2, '300000');
  return { ...family, food, setBudget, budgetIn };
}

test('the total counts budgeted categories only, with other spending and missing rates beside it', async () => {
  const family = familyWithFoodBudget();
  family.putEntry({ amount: '320000', category_id: family.food.id });
  family.putEntry({ amount: '5000', category_id: family.category('cafe').id });
  family.putEntry({ amount: '1000', currency: 'JPY' });
  await openApp('budgets', family);
  await shows('budgets-left', '−₩20,000');
  await shows('budgets-elsewhere', '₩5,000');
  expect(screen.getAllByText('+1 needs a rate')).toHaveLength(2);
  expect(screen.getAllByTestId('budget-row').at(-1)).toHaveTextContent(/No category.*\+1 needs a rate/);
  expect(screen.getAllByText('No budget')).toHaveLength(13);
});

test('the rows with no budget add up to what was spent outside budgets, and "No category" opens its entries', async () => {
  const family = familyWithFoodBudget();
  family.putEntry({ amount: '5000', category_id: family.category('cafe').id });
  family.putEntry({ amount: '7000' });
  await openApp('budgets', family);
  await shows('budgets-elsewhere', '₩12,000');
  const figures = screen.getAllByTestId('budget-spent').map((figure) => figure.props.children);
  expect(figures.filter((figure) => figure !== '₩0')).toEqual(['₩5,000', '₩7,000']);
  await pressText('No category');
  await shows('ledger-expense', '₩7,000');
});

test('a changed budget carries into later months, and leaves earlier ones alone', async () => {
  const family = familyWithFoodBudget();
  await openApp('budgets', family);
  await pressText('Food');
  await typeIn('budget-amount', '４００，０００');
  await press('budget-save');
  await shows('budget-left', '₩400,000');
  await press('month-next');
  await shows('budget-left', '₩400,000');
  await press('month-previous', 'month-previous');
  await shows('budget-left', '₩300,000');
});

test('a budget of 0 or of nothing is refused, and a cleared one can be brought back', async () => {
  const family = familyWithFoodBudget();
  await openApp('budgets', family);
  await pressText('Food');
  await typeIn('budget-amount', '0');
  await press('budget-save');
  await findText('Enter an amount greater than 0.');
  await typeIn('budget-amount', '');
  await findText('Fill this in.');

  await press('budget-clear');
  await eventually(() => expect([family.budgetIn(-1), family.budgetIn(0)]).toEqual([300000n, undefined]));
  await press('toast-action');
  await shows('budget-left', '₩300,000');
});

test('a new category needs a name of its own', async () => {
  const family = createFamily();
  await openApp('categories', family);
  await press('category-add', 'category-save');
  await findText('Use 1 to 40 characters.');
  await typeIn('category-name', ' food ');
  await press('category-save');
  await findText('A category already has this name.');
  await typeIn('category-name', '식비');
  await press('category-save');
  await findText('That is what Food is called in another language.');
  await typeIn('category-name', ' Pets ');
  await press('category-save');
  await eventually(() =>
    expect(family.ledger.rows('category').at(-1)).toMatchObject({ name: 'Pets', kind: 'expense' }),
  );
});

test('a default category stays translated until it is renamed, and again once it is renamed back', async () => {
  const family = createFamily();
  const { id } = family.category('food');
  const stored = () => family.ledger.rows('category').find((category) => category.id === id);
  await openApp('categories', family);
  await pressText('Food');
  await press('icon-paw', 'category-save');
  await eventually(() => expect(stored()).toMatchObject({ icon: 'paw', translation_key: 'food' }));

  await pressText('Food');
  await typeIn('category-name', 'Eating out');
  await press('category-save');
  await eventually(() => expect(stored()).toMatchObject({ name: 'Eating out', translation_key: null }));

  await pressText('Eating out');
  await typeIn('category-name', 'food');
  await press('category-save');
  await eventually(() => expect(stored()).toMatchObject({ name: 'Food', translation_key: 'food' }));
});

test('archiving a category ends its budget from this month, one already set for later included', async () => {
  const family = familyWithFoodBudget();
  family.setBudget(2, '500000');
  await openApp('categories', family);
  await pressText('Food');
  await press('category-archive', 'dialog-confirm');
  await eventually(() => expect([-1, 0, 2].map(family.budgetIn)).toEqual([300000n, undefined, undefined]));
  expect(family.category('food').archived).toBe(true);

  await pressText('Food');
  expect(await find('category-archive')).toHaveTextContent('Restore');
});

test('an archived category that is listed for its spending is marked', async () => {
  const family = createFamily();
  const cafe = family.put('category', { ...family.category('cafe'), archived: true });
  family.putEntry({ amount: '5000', category_id: cafe.id });
  await openApp('budgets', family);
  await findText('Archived');
});

test.each([
  ['budget-later-too', undefined],
  ['budget-later-keep', 500000n],
])("clearing a budget asks about next month's own, and with %s that is %s", async (answer, next) => {
  const family = familyWithFoodBudget();
  family.setBudget(1, '500000');
  await openApp('budgets', family);
  await pressText('Food');
  await press('budget-clear');
  await findText(/^From .*: ₩500,000$/);
  await press(answer);
  await eventually(() => expect([0, 1].map(family.budgetIn)).toEqual([undefined, next]));
});

describe('while a budget sheet is open', () => {
  const sync = () => act(() => useLedgerLifecycle.getState().ledger.loop.syncNow());

  async function openFoodBudget() {
    const family = familyWithFoodBudget();
    family.setBudget(0, '100000');
    family.backend.setRates(SPEC_RATES);
    await openApp('budgets', family);
    await pressText('Food');
    await find('budget-amount');
    return family;
  }

  test("a partner's new amount outlasts an untouched Save", async () => {
    const family = await openFoodBudget();
    family.setBudget(0, '250000');
    await sync();
    await press('budget-save');
    await shows('budgets-left', '₩250,000');
    await sync();
    expect(family.budgetIn(0)).toBe(250000n);
  });

  test('a change of home currency converts what was typed', async () => {
    const family = await openFoodBudget();
    await typeIn('budget-amount', '90000');
    family.backend.households.update(family.me, { home_currency: 'EUR' }, new RateBook([SPEC_RATES]));
    await sync();
    await press('budget-save');
    await shows('budgets-left', '€62.07');
  });
});
