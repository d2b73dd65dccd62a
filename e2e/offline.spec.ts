import type { Page } from '@playwright/test';
import { type Client, expect, test } from './support';
import { writeNote } from './support/entry-form';
import { addExpense, keyInExpense } from './support/spending';

const WILL_RETRY = "Couldn't save, will retry";
const NOT_SENT = 'Not sent yet';
const amountsOn = async (member: Client) => (await member.rows('transaction')).map(({ amount }) => amount).sort();
const filesAreKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test('entries added offline survive a reload, and the partner sees each exactly once', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  const { page, context } = await openPhone(owner, { serviceWorkers: 'allow' });
  const other = await openPhone(partner, { path: '/ledger' });
  await expect(page.getByTestId('home-expense')).toHaveText('₩0');
  await filesAreKept(page);
  await context.setOffline(true);
  await addExpense(page, '100');
  await page.reload();
  await addExpense(page, '20');
  await addExpense(page, '3');
  await page.goto('/ledger');
  await expect(page.getByTestId('ledger-row').filter({ hasText: NOT_SENT })).toHaveCount(3);
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩123');

  await context.setOffline(false);
  await expect(other.page.getByTestId('ledger-expense')).toHaveText('₩123');
  await expect(page.getByText(NOT_SENT)).toHaveCount(0);
  await page.reload();
  for (const shown of [page, other.page]) await expect(shown.getByTestId('ledger-row')).toHaveCount(3);
  expect(await amountsOn(owner)).toEqual(['100', '20', '3']);
});

test('with the backend killed the app still starts, and what is saved arrives later', async ({
  startBackend,
  openPhone,
}) => {
  const backend = await startBackend();
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { serviceWorkers: 'allow' });
  await addExpense(page, '500');
  await expect.poll(() => amountsOn(owner)).toEqual(['500']);
  await filesAreKept(page);
  await backend.kill();

  await addExpense(page, '70');
  await page.reload();
  await expect(page.getByTestId('home-expense')).toHaveText('₩570');
  await page.getByTestId('sync-mark').filter({ hasText: WILL_RETRY }).click();
  await expect(page.getByTestId('waiting-change').filter({ hasText: '₩70' })).toBeVisible();

  await backend.resume();
  await expect(page.getByText('Everything you saved has been sent.')).toBeVisible({ timeout: 30_000 });
  expect(await amountsOn(owner)).toEqual(['500', '70']);
});

test('an expired session goes to Sign in, and the saved entry is sent after it', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const phone = await openPhone(owner);
  const { page } = phone;
  await keyInExpense(page, '900');
  await phone.setOffline(true);
  await page.getByTestId('entry-save').click();
  await expect(page.getByTestId('sync-mark')).toContainText(NOT_SENT);
  const { refresh_token } = await page.evaluate(() => JSON.parse(localStorage.getItem('session.v1') ?? '').tokens);
  await owner.call('POST', '/auth/sign-out', { refresh_token });

  await phone.setOffline(false);
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  expect(await amountsOn(owner)).toEqual([]);
  await page.goto(await backend.signInLink(owner.email));
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩900');
  await expect.poll(() => amountsOn(owner)).toEqual(['900']);
});

test('with storage full, Save says that it failed and keeps the form', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner);
  await keyInExpense(page, '4500');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  });
  await page.getByTestId('entry-save').click();
  await expect(page.getByText(/Free up space on this device/)).toBeVisible();
  await expect(page.getByTestId('entry-amount')).toContainText('4,500');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await page.getByTestId('entry-save').click();
  await expect.poll(() => amountsOn(owner)).toEqual(['4500']);
});

test('an edit that lost to a newer one is reported, and can be restored', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const entry = await owner.spend({ amount: '5000' });
  const phone = await openPhone(owner, { path: `/entry/${entry.id}` });
  const { page } = phone;
  await writeNote(page, 'What I typed');
  await phone.setOffline(true);
  await page.getByTestId('entry-save').click();
  await expect(page.getByTestId('sync-mark')).toContainText(NOT_SENT);
  await partner.edit('transaction', entry, { note: 'What Jun typed' });

  await phone.setOffline(false);
  await expect(page.getByTestId('sync-mark')).toContainText('1 of your edits was replaced');
  await page.getByTestId('toast-action').filter({ hasText: 'View' }).click();
  await expect(page.getByTestId('clash-mine')).toHaveText('What I typed');
  await expect(page.getByTestId('clash-theirs')).toHaveText('What Jun typed');
  await page.getByText('Restore mine').click();
  await expect.poll(() => partner.rows('transaction')).toMatchObject([{ note: 'What I typed' }]);
});
