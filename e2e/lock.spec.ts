import { expect, test, type Phone } from './support';
import { saveEntry } from './support/entry-form';
import { choosePin, tapPin, turnLockOn } from './support/pin';
import { everShown, recordText } from './support/shown-text';

async function leaveFor(phone: Phone, seconds: number) {
  await phone.setForeground(false);
  await expect(phone.page.getByTestId('lock-cover')).toBeVisible();
  await phone.page.clock.fastForward(seconds * 1000);
  await phone.setForeground(true);
}

test('a link and Back stay behind the lock, which draws nothing of the ledger first', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000', note: 'Anniversary present' });
  const { page } = await openPhone(owner, { path: '/settings', prepare: recordText });
  await turnLockOn(page, '135790');

  await page.goto('/budgets');
  await page.goto('/ledger');
  await page.goBack();
  await page.goForward();
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  expect(await everShown(page)).not.toMatch(/Anniversary|12,000/);

  await page.keyboard.type('135790');
  await expect(page.getByTestId('ledger-row')).toContainText('Anniversary present');
});

test('a half-typed entry outlasts the lock, and takes none of the PIN', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner(), { path: '/settings', now: new Date() });
  const { page } = phone;
  await turnLockOn(page, '1234');
  await page.getByTestId('tab-home').click();
  await page.getByTestId('home-add').click();
  await page.getByTestId('key-7').click();

  await leaveFor(phone, 30);
  await expect(page.getByTestId('entry-amount')).toBeVisible();
  await leaveFor(phone, 61);
  await expect(page.getByTestId('entry-amount')).toBeHidden();
  await page.keyboard.type('1234');
  await expect(page.getByTestId('entry-amount')).toBeVisible();
  await expect(page.getByTestId('entry-amount')).toHaveText('₩7');
});

test('changing the PIN or turning the lock off takes the current one', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/settings' });
  await turnLockOn(page, '1234');

  await page.getByTestId('settings-change-pin').click();
  await tapPin(page, '1234');
  await expect(page.getByText('Choose a PIN')).toBeVisible();
  await choosePin(page, '56789');

  await page.getByTestId('settings-lock').click();
  await tapPin(page, '12345');
  await expect(page.getByTestId('pin-message')).toContainText('Wrong PIN');
  await tapPin(page, '56789');
  await expect(page.getByTestId('settings-lock')).not.toBeChecked();
  await page.reload();
  await expect(page.getByTestId('invite-code')).toBeVisible();
});

test('a forgotten PIN is cleared by signing in again, and the unsent entry arrives', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const phone = await openPhone(owner, { path: '/settings' });
  const { page } = phone;
  await turnLockOn(page, '1234');
  await phone.setOffline(true);
  await page.getByTestId('tab-home').click();
  await page.getByTestId('home-add').click();
  await page.getByTestId('key-7').click();
  await saveEntry(page);
  await expect(page.getByTestId('home-expense')).toHaveText('₩7');

  await page.reload();
  await page.getByTestId('lock-forgot').click();
  await expect(page.getByText("you can't sign in again yet")).toBeVisible();
  await page.getByTestId('lock-sign-out').click();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  await phone.setOffline(false);
  expect(await owner.rows('transaction')).toEqual([]);

  await page.goto(await backend.signInLink(owner.email));
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩7');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ amount: '7' }]);
});

test('a question that was open under the lock does not show after signing out', async ({ backend, openPhone }) => {
  const phone = await openPhone((await backend.couple()).owner, { path: '/settings', now: new Date() });
  const { page } = phone;
  await turnLockOn(page, '1234');
  await page.getByTestId('member-remove').click();
  await leaveFor(phone, 61);
  await page.getByTestId('lock-forgot').click();
  await page.getByTestId('lock-sign-out').click();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  expect(await page.locator('body').innerText()).not.toMatch(/Jun|App lock is on/);
});
