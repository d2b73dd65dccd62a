import { addMonths, budgetRow, localDay, monthOf, monthsLater, purchaseRows } from '@family-ledger/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { eventually, find, findText, press, shows } from '@test/gestures';
import { openApp } from '@test/open-app';
import { createFamily, SPEC_RATES } from '@test/render-signed-in';

test("any member hands the invitation to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const family = createFamily();
  await openApp('settings', family, family.partner);
  const link = `http://localhost:3001/join#code=${family.household.invite_code}`;
  await press('invite-share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
  await press('invite-qr');
  await shows('invite-link', link);
});

test('everyone is told of a newcomer, and the owner hands over to the right one of two namesakes', async () => {
  const family = createFamily();
  await openApp('', family);
  await find('home-expense');
  expect(screen.queryByTestId('home-arrivals')).toBeNull();
  const { accounts, households } = family.backend;
  const namesake = accounts.userOf('other@example.com');
  households.join(namesake, { invite_code: family.household.invite_code, display_name: 'Jun' });
  await shows('home-arrivals', /Jun joined your household/);
  await press('home-arrivals-close');
  await eventually(() => expect(screen.queryByTestId('home-arrivals')).toBeNull());

  await press('tab-settings');
  await findText(/^other@example.com\sJoined/);
  fireEvent.press(screen.getByLabelText('Make Jun (other@example.com) the owner'));
  await eventually(() => expect(screen.getByTestId('dialog-confirm')).toBeEnabled());
  await press('dialog-confirm');
  await eventually(() => expect(screen.queryByTestId('member-hand-over')).toBeNull());
  expect(family.ledger.household.owner_id).toBe(namesake.id);
});

test('it shows the address that the member signed in with', async () => {
  const family = createFamily();
  await openApp('settings', family, family.partner);
  await shows('signed-in-as', 'Signed in as jun@example.com');
});

test('after a restore the owner confirms a member', async () => {
  const family = createFamily();
  family.backend.households.editMember(family.ledger, family.partner.id, { awaiting_confirmation: true });
  await openApp('settings', family);
  await press('member-confirm');
  await eventually(() => expect(screen.queryByText(/restored from a backup/)).toBeNull());
  expect(family.ledger.get('member', family.partner.id).awaiting_confirmation).toBe(false);
});

test('the preview of a new home currency converts a purchase whole, and changes nothing', async () => {
  const family = createFamily();
  const today = localDay(new Date());
  family.backend.setRates(SPEC_RATES);
  const card = family.put('card', { name: 'Blue', billing_day: 15, goal: '0' });
  const purchase = family.buildEntry({ amount: '100015', card_id: card.id, occurred_on: monthsLater(today, -1) });
  family.ledger.put(...purchaseRows(purchase, 3, purchase.updated_at));
  family.put('budget', budgetRow(family.category('food'), addMonths(monthOf(today), -2), '290000', 'KRW'));
  await openApp('settings', family);

  await press('settings-home-currency');
  await press('currency-JPY');
  // ₩100,015 is ¥11,036, split into ¥3,680, ¥3,678 and ¥3,678. The second share alone would give ¥3,679.
  await shows('restated-thisMonth', '¥3,678');
  expect(screen.getByTestId('restated-budget')).toHaveTextContent('¥32,000');
  expect(family.ledger.household.home_currency).toBe('KRW');
});

test('without rates the preview says why the currency cannot change', async () => {
  const family = createFamily();
  family.putEntry();
  await openApp('settings', family);
  await press('settings-home-currency');
  await press('currency-USD');
  expect(await findText("The exchange rates for this aren't available yet.")).toBeTruthy();
});

test("a sole owner's Leave says on its title and its button that it deletes the household", async () => {
  const family = createFamily();
  family.backend.households.editMember(family.ledger, family.partner.id, { deleted_at: new Date().toISOString() });
  await openApp('settings', family);
  await press('settings-leave');
  await findText('Leave and delete this household?');
  await shows('dialog-confirm', 'Delete household');
});

test("the owner sees the date of the server's last backup, and that it is overdue", async () => {
  const family = createFamily();
  family.backend.backup.last_backup_at = new Date(2025, 2, 19, 12).toISOString();
  await openApp('settings', family);
  await shows('settings-backup', /Last server backup.*Overdue.*Mar 19, 2025/);
});
