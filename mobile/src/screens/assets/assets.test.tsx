import { addMonths, firstDay, monthOf, snapshotRow } from '@family-ledger/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, findText, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { inDays } from '@test/travellers';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';

const monthsAgo = (count) => addMonths(monthOf(inDays(0)), -count);

function addAccount(family, fields, balances = {}) {
  const account = family.put('asset_account', { name: 'Deposit', kind: 'savings', ...fields });
  for (const [day, balance] of Object.entries(balances)) {
    family.put('asset_snapshot', { ...snapshotRow(account, day, balance), updated_at: account.updated_at });
  }
  return account;
}

const balancesOf = (family) =>
  Object.fromEntries(
    family.ledger
      .rows('asset_snapshot')
      .filter((row) => row.deleted_at === null)
      .map((row) => [row.as_of, row.balance]),
  );

test('a loan is typed as the amount owed, and bad input is explained and kept', async () => {
  const family = createFamily();
  await openApp('assets', family);
  await press('assets-add', 'account-kind-loan');
  await typeIn('account-opening-balance', '-1234567890123456');
  await press('account-save');
  await findText('Use 1 to 40 characters.');
  await findText('A balance can have up to 15 digits.');

  await typeIn('account-name', 'Mortgage');
  await typeIn('account-opening-balance', '500,000,000');
  await press('account-save');
  await shows('assets-subtotal-loan', '−₩500,000,000');
  await shows('assets-change', 'First month on record');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(0)]: '-500000000' }));
});

test("each kind has a subtotal, and each account its owner and its balance's age", async () => {
  const family = createFamily();
  addAccount(family, { name: 'Flat', kind: 'real_estate' }, { [inDays(-12)]: '800000000' });
  addAccount(family, { name: 'Loan', kind: 'real_estate' }, { [inDays(-1)]: '-500000000' });
  addAccount(family, { name: 'Wallet', kind: 'cash', owner_id: family.partner.id }, { [inDays(-122)]: '70000' });
  await openApp('assets', family);
  await shows('assets-total', '₩300,070,000');
  await shows('assets-subtotal-real_estate', '₩800,000,000');
  await shows('assets-owned', '₩800,070,000');
  await shows('assets-debts', '₩500,000,000');
  expect(screen.getAllByTestId('account-row').map((row) => row.props.accessibilityLabel)).toEqual([
    'Wallet, ₩70,000, Jun, 4 months ago',
    'Flat, ₩800,000,000, Mina, 12 days ago',
    'Loan, −₩500,000,000, Mina, Yesterday',
  ]);

  await press('assets-kind-cash');
  await shows('assets-total', '₩70,000');
  expect(screen.getAllByTestId('account-row')).toHaveLength(1);
});

test('a screen reader steps through the months, and the accounts follow', async () => {
  const family = createFamily();
  addAccount(family, {}, { [firstDay(monthsAgo(3))]: '1000000', [firstDay(monthsAgo(0))]: '1500000' });
  await openApp('assets', family);
  await shows('assets-change', '+₩500,000 this month');

  fireEvent(await find('assets-chart'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await shows('assets-subtotal-savings', '₩1,000,000');
  await shows('assets-change', 'No change');
  await press('assets-today');
  await shows('assets-total', '₩1,500,000');
});

test.each([
  ['130000', '+₩30,000 this month', 1],
  ['100000', '₩50,000,000 newly recorded', 0],
])('savings entered beside a wallet that went from 100000 to %s are no gain', async (balance, change, notes) => {
  const family = createFamily();
  addAccount(family, { name: 'Wallet' }, { [firstDay(monthsAgo(1))]: '100000', [inDays(0)]: balance });
  addAccount(family, {}, { [inDays(0)]: '50000000' });
  await openApp('assets', family);
  await shows('assets-change', change);
  expect(screen.queryAllByText('The change leaves out ₩50,000,000 in new accounts.')).toHaveLength(notes);
});

test('a foreign account with no rate is left out, and says so', async () => {
  const family = createFamily();
  addAccount(family, { currency: 'JPY' }, { [inDays(0)]: '10000' });
  addAccount(family, { name: 'Won' }, { [inDays(0)]: '5000' });
  await openApp('assets', family);
  await shows('assets-total', '₩5,000');
  await findText('Rate needed');
  expect(screen.getAllByText('+1 needs a rate')).toHaveLength(2);
});

test('a balance moved to another day leaves no copy, and warns of the one it replaces', async () => {
  const family = createFamily();
  const { id } = addAccount(family, {}, { [inDays(-1)]: '100', [inDays(-9)]: '50' });
  await openApp(`accounts/${id}`, family);
  await pressText('₩50');
  await press('balance-date');
  await pressText('Today');
  await press('balance-save');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(-1)]: '100', [inDays(0)]: '50' }));

  await press('account-update');
  await findText("This replaces that day's balance of ₩50.");
});

test.each([
  ['480,000,000', [], '-480000000'],
  ['-480,000,000', [], '-480000000'],
  ['+2,000,000', [], '2000000'],
  ['0', [], '0'],
  ['20,000', ['balance-held'], '20000'],
])('a loan updated with %s and the taps %p has a balance of %s', async (typed, taps, balance) => {
  const family = createFamily();
  const { id } = addAccount(family, { name: 'Loan' }, { [inDays(-30)]: '-500000000' });
  await openApp(`accounts/${id}`, family);
  await press('account-update', ...taps);
  await typeIn('balance-amount', typed);
  await press('balance-save');
  await eventually(() => expect(balancesOf(family)[inDays(0)]).toBe(balance));
});

test('a corrected debt stays a debt, though the account has since left it behind', async () => {
  const family = createFamily();
  const { id } = addAccount(family, {}, { [inDays(-30)]: '-5000', [inDays(-1)]: '700' });
  await openApp(`accounts/${id}`, family);
  await pressText('−₩5,000');
  expect(await find('balance-amount')).toHaveDisplayValue('5,000');
  await typeIn('balance-amount', '4000');
  await press('balance-save');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(-30)]: '-4000', [inDays(-1)]: '700' }));
});

test('archiving offers a closing balance of zero, keeps the history, and can be undone', async () => {
  const family = createFamily();
  const { id } = addAccount(family, {}, { [inDays(-40)]: '5000' });
  await openApp(`accounts/${id}`, family);
  await press('account-archive', 'archive-close');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(-40)]: '5000', [inDays(0)]: '0' }));
  await find('account-restore');

  await press('toast-action');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(-40)]: '5000' }));
  expect(family.ledger.rows('asset_account')).toMatchObject([{ archived: false }]);
});

test('an archived account is put away only once it holds nothing', async () => {
  const family = createFamily();
  addAccount(family, { name: 'Kept', archived: true }, { [inDays(0)]: '5000' });
  addAccount(family, { name: 'Closed', archived: true }, { [inDays(0)]: '0' });
  await openApp('assets', family);
  await shows('account-row', /Kept.*Archived/);
  await press('assets-archived');
  await findText('Closed');
});

test("another member's account takes a balance, but no edit", async () => {
  const family = createFamily();
  const { id } = addAccount(family, {});
  await openApp(`accounts/${id}`, family, family.partner);
  await press('account-update');
  await typeIn('balance-amount', '0');
  await press('balance-save');
  await eventually(() => expect(balancesOf(family)).toEqual({ [inDays(0)]: '0' }));
  expect(screen.queryByTestId(/^account-(edit|archive|delete)$/)).toBeNull();
});

test("the household's owner edits anyone's account, but not the currency of its balances", async () => {
  const family = createFamily();
  const { id } = addAccount(family, { owner_id: family.partner.id }, { [inDays(0)]: '100' });
  await openApp(`account-form/${id}`, family);
  await typeIn('account-name', 'Rainy day');
  expect(screen.queryByTestId('account-currency')).toBeNull();
  await press('account-save');
  const saved = { name: 'Rainy day', owner_id: family.partner.id };
  await eventually(() => expect(family.ledger.rows('asset_account')).toMatchObject([saved]));
});

test.each([
  ['Jun', 1],
  ['Mina', 0],
])("an account that Jun adds in %s's name offers Undo only if he may still change it", async (name, offers) => {
  const family = createFamily();
  await openApp('assets', family, family.partner);
  await press('assets-add');
  await typeIn('account-name', 'Deposit');
  await press('account-owner');
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
  await press('account-save');
  await find('account-row');
  await shows('toast', /Saved/);
  expect(screen.queryAllByText('Undo')).toHaveLength(offers);
});

test('an account of another kind than the filter says where it went', async () => {
  const family = createFamily();
  addAccount(family, {});
  addAccount(family, { kind: 'investment' });
  await openApp('assets?kind=savings', family);
  await press('assets-add', 'account-kind-cash');
  await typeIn('account-name', 'Wallet');
  await press('account-save');
  await shows('toast', /Saved · Listed under Cash/);
});

test("today's balance is kept through closing at zero and restoring", async () => {
  const family = createFamily();
  const { id } = addAccount(family, {}, { [inDays(0)]: '5000' });
  await openApp(`accounts/${id}`, family);
  await press('account-archive', 'archive-close');
  await findText('Closed from ₩5,000');
  await press('account-restore');
  await shows('account-balance', '₩5,000');
  await eventually(() =>
    expect(family.ledger.rows('asset_snapshot')).toMatchObject([{ balance: '5000', closed_from: null }]),
  );
});

test('an old rate marks net worth, until a member types the rate of the day for everyone', async () => {
  const family = createFamily();
  family.backend.setRates({ base: 'EUR', asOf: inDays(-200), rates: { KRW: 1400, USD: 1 }, starter: true });
  addAccount(family, { currency: 'USD' }, { [inDays(-100)]: '1000' });
  await openApp('assets', family);
  await shows('assets-change', 'No newer rate to compare');
  await press('assets-approximate');
  await shows('rate-USD', /\$1 = ₩1,400.*Starter rate of/);

  await press('rate-USD');
  expect(await find('typed-rate')).toHaveDisplayValue('1400');
  await typeIn('typed-rate', '14.5');
  await press('typed-rate-save', 'dialog-cancel');
  await typeIn('typed-rate', '1,450');
  await press('typed-rate-save');
  await shows('rate-USD', /\$1 = ₩1,450.*Typed on/);
  await eventually(() => expect(family.ledger.rows('typed_rate')).toMatchObject([{ to: '1450', as_of: inDays(0) }]));
  await press('header-back');
  await shows('assets-total', '₩1,450,000');
  expect(screen.queryByTestId('assets-approximate')).toBeNull();
});

test("the first use of a currency with an old rate asks for today's, but not the second, nor one offline", async () => {
  const family = createFamily();
  family.backend.setRates({ base: 'EUR', asOf: inDays(-32), rates: { KRW: 1400, USD: 1, GBP: 1 } });
  await openApp('account-form', family);
  await press('account-currency', 'currency-USD', 'old-rate-skip', 'account-currency', 'currency-GBP');
  await find('old-rate');
  await press('account-currency', 'currency-USD');
  await shows('account-currency', /USD/);
  expect(screen.queryByTestId('old-rate')).toBeNull();

  family.backend.offline = true;
  const { loop, status } = useLedgerLifecycle.getState().ledger;
  loop.wake();
  await eventually(() => expect(status.getState().trouble).toBe('offline'));
  await press('account-currency', 'currency-EUR');
  await shows('account-currency', /EUR/);
  expect(screen.queryByTestId('old-rate')).toBeNull();
});

test('all balances are updated in one pass: empty fields are left alone, and a debt stays a debt', async () => {
  const family = createFamily();
  const before = firstDay(monthsAgo(1));
  addAccount(family, { name: 'A' }, { [before]: '100' });
  addAccount(family, { name: 'B' }, { [before]: '20' });
  addAccount(family, { name: 'C' }, { [before]: '3' });
  addAccount(family, { name: 'Loan', kind: 'loan' }, { [before]: '-5000' });
  await openApp('assets', family);
  await press('assets-update-all');
  await find('balances-save');
  const fields = screen.getAllByTestId('balances-amount');
  fireEvent.changeText(fields[0], '1,100');
  fireEvent.press(screen.getAllByTestId('balances-same')[1]);
  fireEvent.changeText(fields[3], 'lots');
  await press('balances-save');
  await screen.findByRole('alert');

  fireEvent.changeText(fields[3], '4000');
  await press('balances-save');
  await shows('assets-total', '−₩2,877');
  const saved = () => family.ledger.rows('asset_snapshot').filter(({ as_of }) => as_of === inDays(0));
  await eventually(() =>
    expect(
      saved()
        .map(({ balance }) => balance)
        .sort(),
    ).toEqual(['-4000', '1100', '20']),
  );
});

test('a target shows its progress and what each month needs, and can be removed', async () => {
  const family = createFamily();
  const account = addAccount(family, { target_on: firstDay(monthsAgo(-4)) }, { [inDays(0)]: '200' });
  await openApp(`accounts/${account.id}`, family);
  await press('account-target');
  await typeIn('target-amount', '0');
  await press('target-save');
  await findText('Enter an amount above zero.');
  await typeIn('target-amount', '1000');
  await press('target-save');
  await shows('target-percent', '20%');
  await shows('target-remark', 'Needs ₩200 a month');

  await press('account-target', 'target-remove');
  await findText('Set a target');
});
