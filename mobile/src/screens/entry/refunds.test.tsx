import { addDays, localDay, monthsLater, purchaseRows } from '@family-ledger/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFamily, SPEC_RATES } from '@test/family';
import { eventually, find, findText, keyIn, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';

const today = localDay(new Date());
const live = (family) => family.ledger.rows('transaction').filter((row) => row.deleted_at === null);
const refunds = (family) => live(family).filter((row) => row.refund);

function buyInShares(family, occurred_on, billing_day = 15) {
  const card = family.put('card', { name: 'Blue', billing_day });
  const sofa = family.buildEntry({ amount: '300000', note: 'Sofa', card_id: card.id, occurred_on });
  family.ledger.put(...purchaseRows(sofa, 3, sofa.updated_at));
  return sofa;
}

test('part of a purchase is refunded and shows on it, and the rest takes two taps', async () => {
  const family = createFamily();
  const place = { category_id: family.category('shopping').id, member_id: family.partner.id };
  const coat = family.putEntry({ amount: '89000', note: 'Coat', ...place });
  await openApp(`entry/${coat.id}`, family);
  await press('refund-start');
  await shows('entry-type-income', 'Refund');
  await keyIn('300000');
  await shows('entry-notice', 'The refunds come to more than the ₩89,000 that was paid.\nReceived by: Jun');
  await press('key-backspace', 'entry-save');
  await shows('home-expense', '₩59,000');
  await shows('home-income', '₩0');
  await eventually(() => expect(refunds(family)).toMatchObject([{ type: 'income', refund_of: coat.id, ...place }]));

  await press('tab-ledger');
  await findText('· Refunded ₩30,000');
  await eventually(() => expect(screen.getAllByTestId('ledger-row')).toHaveLength(2));
  fireEvent.press(screen.getAllByTestId('ledger-row')[1]);
  await press('refund-list', 'refund-start');
  await shows('entry-amount', '₩59,000');
  await press('entry-save');
  await shows('ledger-expense', '₩0');
});

test('a refund that drops the future shares gives back those that were paid', async () => {
  const family = createFamily();
  const sofa = buyInShares(family, today);
  await openApp(`entry/${sofa.id}`, family);
  await press('refund-start');
  const drop = await find('refund-drop-shares');
  await act(async () => fireEvent.press(drop));
  await shows('entry-notice', 'Saving also drops 2 future installments.');
  await press('entry-save');
  await eventually(() => expect(refunds(family)).toMatchObject([{ amount: '100000' }]));
  expect(live(family)).toHaveLength(2);
  await shows('home-expense', '₩0');
});

test('a purchase without its future shares says how many of its months are left', async () => {
  const family = createFamily();
  const sofa = buyInShares(family, monthsLater(today, -1));
  await openApp(`entry/${sofa.id}`, family);
  await press('entry-delete', 'delete-future');
  await eventually(() => expect(live(family)).toHaveLength(2));
  await press('tab-ledger');
  await shows('ledger-row', /2\/3/);
  await press('ledger-row');
  await shows('entry-months', '2 of 3 months');
});

test('a cycle says why it lists a share that is dated before it', async () => {
  const family = createFamily();
  const sofa = buyInShares(family, '2026-01-31', 30);
  await openApp(`cards/${sofa.card_id}?cycle=2026-03`, family);
  await shows('cycle-note', /the one dated Feb 28, 2026 counts here/);
});

test('older income in the Refund category lowers spending, and the form makes a refund without a purchase', async () => {
  const family = createFamily();
  family.putEntry({ amount: '50000' });
  family.putEntry({ amount: '8000', type: 'income', category_id: family.category('refund').id });
  await openApp('', family);
  await shows('home-expense', '₩42,000');
  await press('home-add', 'entry-type-income', 'entry-refund', 'category-food');
  await keyIn('2000');
  await press('entry-save');
  await shows('home-expense', '₩40,000');
  await shows('home-income', '₩0');
});

test('an entry has the time at which it was typed on its own day, and none on another', async () => {
  const family = createFamily();
  await openApp(`entry?day=${addDays(today, -1)}`, family);
  await press('key-4', 'entry-save', 'home-add', 'key-5', 'entry-save');
  const times = [{ occurred_time: '' }, { occurred_time: expect.stringMatching(/^\d\d:\d\d$/) }];
  await eventually(() => expect(live(family)).toMatchObject(times));
});

test("an entry saved outside the Ledger's filter says where it went", async () => {
  const family = createFamily();
  await openApp(`ledger?category_id=${family.category('health').id}`, family);
  await press('ledger-add', 'category-food', 'key-5', 'entry-save');
  await shows('toast', /Saved · Listed under Food/);
});

test("what a partner has just spent further east is among the latest entries, at the partner's time", async () => {
  const family = createFamily();
  family.putEntry({ occurred_on: addDays(today, 1), occurred_time: '08:30', member_id: family.partner.id });
  await openApp('', family);
  await shows('home-latest-row', /08:30/);
  expect(screen.queryByText('Upcoming')).toBeNull();
});

test('a rate far from the known one is questioned, and so is a home amount of zero', async () => {
  const family = createFamily();
  family.backend.setRates({ ...SPEC_RATES, asOf: today });
  await openApp('entry', family);
  await press('entry-currency', 'currency-JPY');
  await keyIn('3000');
  await shows('entry-home-amount', '₩27,188');
  await press('entry-rate');
  await typeIn('rate-figure', '9.2');
  await press('rate-done');
  await findText(/You typed ¥100 = ₩9.2.*The known rate is ¥100 = ₩906.25/s);
  await press('dialog-cancel');
  await typeIn('rate-figure', '0.0001');
  await press('rate-done', 'dialog-confirm');
  await shows('entry-home-amount', '₩0');
  await press('entry-save');
  await findText('¥3,000 comes to ₩0 at this rate.');
  expect(live(family)).toEqual([]);
});
