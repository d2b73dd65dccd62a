import type { Page } from '@playwright/test';
import { expect, type Phone, test } from './support';
import { tap } from './support/entry-form';
import { choosePin, tapPin, turnLockOn } from './support/pin';

async function secondTab({ context }: Phone, path = '/'): Promise<Page> {
  const tab = await context.newPage();
  await tab.goto(path);
  return tab;
}

test('tabs share one lock: its being on, its PIN and its wrong tries', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner(), { path: '/settings' });
  const { page } = phone;
  await expect(page.getByTestId('invite-code')).toBeVisible();
  const other = await secondTab(phone);
  await expect(other.getByTestId('other-tab')).toBeVisible();

  await page.bringToFront();
  await turnLockOn(page, '1234');
  await expect(other.getByText('Enter your PIN')).toBeVisible();

  await tap(page, 'settings-change-pin');
  await tapPin(page, '1234');
  await expect(page.getByText('Choose a PIN')).toBeVisible();
  await choosePin(page, '5678');
  await page.reload();
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await other.keyboard.type('1234');
  for (const tab of [page, other]) await expect(tab.getByTestId('pin-message')).toHaveText('Wrong PIN. 4 tries left.');
  await tapPin(page, '5678');
  await expect(page.getByTestId('lock')).toBeHidden();
});

test('clearing a forgotten PIN in one tab signs the other out', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner(), { path: '/settings' });
  await turnLockOn(phone.page, '1234');
  await phone.setOffline(true);
  await tap(await secondTab(phone), 'lock-forgot', 'lock-sign-out');
  await expect(phone.page.getByTestId('sign-in-email')).toBeVisible();
});

test("another user's sign-in in a new tab closes the first user's ledger", async ({ backend, openPhone }) => {
  const first = await backend.owner();
  const second = await backend.owner();
  await first.spend({ amount: '12000' });
  const phone = await openPhone(first);
  await expect(phone.page.getByTestId('home-expense')).toHaveText('₩12,000');

  const other = await secondTab(phone, await backend.signInLink(second.email));
  await tap(other, 'sign-in-continue');
  await expect(phone.page.getByTestId('sign-in-email')).toBeVisible();
  await other.getByText('Use it here').click();
  await expect(other.getByTestId('home-expense')).toHaveText('₩0');
});
