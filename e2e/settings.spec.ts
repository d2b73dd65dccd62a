import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { expect, SMALL_PHONE, test } from './support';

const path = '/settings';

async function agreeTo(page: Page, testId: string) {
  await page.getByTestId(testId).click();
  await page.getByTestId('dialog-confirm').click();
}

test('the owner copies, shares and replaces the invite code', async ({ backend, openPhone }) => {
  const owner = await backend.owner({ name: 'Our home' });
  const { invite_code: code } = await owner.household();
  const { page } = await openPhone(owner, { path, permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());

  await page.getByTestId('invite-copy').click();
  await expect.poll(clipboard).toBe(code);
  await page.getByTestId('invite-share').click();
  await expect.poll(clipboard).toMatch(new RegExp(`Our home.*${code}$`));

  await agreeTo(page, 'invite-regenerate');
  await expect(page.getByTestId('invite-code')).not.toHaveText(code);
  await expect(page.getByTestId('invite-code')).toHaveText((await owner.household()).invite_code);
});

test('only the owner removes a member, whose phone then lets go of the ledger', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const owners = (await openPhone(owner, { path })).page;
  const partners = (await openPhone(partner, { path })).page;
  await expect(partners.getByTestId('settings-member')).toHaveCount(2);
  await expect(partners.getByTestId(/member-remove|invite-regenerate/)).toHaveCount(0);

  await agreeTo(owners, 'member-remove');
  await expect(owners.getByTestId('settings-member')).toHaveCount(1);
  await expect(partners.getByText('You are no longer a member')).toBeVisible();
});

test('the home currency changes as previewed, and comes back exactly', async ({ backend, openPhone }) => {
  const owner = await backend.owner({ home_currency: 'KRW' });
  await owner.spend({ amount: '12000' });
  await owner.spend({ amount: '1000', currency: 'JPY' });
  const { page } = await openPhone(owner);
  await expect(page.getByTestId('home-expense')).toHaveText('₩21,063');

  for (const [currency, total] of Object.entries({ JPY: '¥2,324', KRW: '₩21,063' })) {
    await page.getByTestId('tab-settings').click();
    await page.getByTestId('settings-home-currency').click();
    await page.getByTestId(`currency-${currency}`).click();
    await expect(page.getByTestId('restated-thisMonth')).toHaveText(total);
    await page.getByTestId('home-currency-confirm').click();
    await page.getByTestId('tab-home').click();
    await expect(page.getByTestId('home-expense')).toHaveText(total);
  }
});

test('offline, a new name is refused with a reason and stays typed', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner(), { path });
  const { page } = phone;
  await page.getByTestId('settings-household-name').click();
  await phone.setOffline(true);
  await page.getByTestId('name-field').fill('Kim & Sato');
  await page.getByTestId('name-save').click();
  await expect(page.getByRole('alert')).toHaveText('This needs a connection. Check yours and try again.');

  await phone.setOffline(false);
  await page.getByTestId('name-save').click();
  await expect(page.getByTestId('settings-household-name')).toContainText('Kim & Sato');
});

test('the export is a UTF-8 file in which a formula stays text', async ({ backend, openPhone }) => {
  const owner = await backend.owner({ display_name: '민아' });
  await owner.spend({ amount: '12000', occurred_on: '2025-03-01', note: '=1+1' });
  const { page } = await openPhone(owner, { path, locale: 'ko-KR' });
  const download = page.waitForEvent('download');
  await page.getByTestId('settings-export').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeff날짜,.*\r\n2025-03-01,지출,민아,,"'=1\+1",12000,KRW,/);

  const workbook = page.waitForEvent('download');
  await page.getByTestId('settings-export-xlsx').click();
  const parts = unzipSync(await readFile(await (await workbook).path()));
  expect(new TextDecoder().decode(parts['xl/sharedStrings.xml'])).toContain('>=1+1</t>');
});

test('an owner must be alone to leave or delete their account, and is told so', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const owners = (await openPhone(owner, { path })).page;
  const partners = (await openPhone(partner, { path })).page;
  for (const exit of ['settings-leave', 'settings-delete-account']) {
    await owners.getByTestId(exit).click();
    await expect(owners.getByRole('dialog')).toContainText('hand it to another member');
    await owners.getByTestId('dialog-cancel').click();
  }

  await agreeTo(partners, 'settings-leave');
  await expect(partners.getByText('Set up your household')).toBeVisible();
  await expect(partners.getByText('You are no longer a member')).toBeHidden();
  await expect(owners.getByTestId('settings-member')).toHaveCount(1);

  await agreeTo(owners, 'settings-delete-account');
  await expect(owners.getByTestId('sign-in-email')).toBeVisible();
  expect((await owner.request('GET', '/me')).status).toBe(401);
});

test('signing out says how many changes are unsent', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner());
  const { page } = phone;
  await page.getByTestId('home-add').click();
  await phone.setOffline(true);
  await page.getByTestId('key-7').click();
  await page.getByTestId('entry-save').click();
  await page.getByTestId('tab-settings').click();

  await page.getByTestId('settings-sign-out').click();
  await expect(page.getByRole('dialog')).toContainText("1 change hasn't been sent.");
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
});

test('Onboarding shows the address that was signed in with', async ({ backend, openPhone }) => {
  const newcomer = await backend.signIn();
  const { page } = await openPhone(newcomer);
  await expect(page.getByTestId('signed-in-as')).toHaveText(`Signed in as ${newcomer.email}`);
});

test('the household made after leaving another opens on Home', async ({ backend, openPhone }) => {
  const { page } = await openPhone((await backend.couple()).partner, { path });
  await agreeTo(page, 'settings-leave');
  await page.getByTestId('onboarding-name').fill('My own');
  await page.getByTestId('onboarding-display-name').fill('Jun');
  await page.getByTestId('onboarding-submit').click();
  await expect(page.getByText('Add your first entry.')).toBeVisible();
});

test('a double tap on Leave household does not also answer its question', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path, viewport: SMALL_PHONE, now: new Date() });
  await expect(page.getByTestId('signed-in-as')).toBeVisible();
  await page.getByText(/^Version/).evaluate((last) => last.scrollIntoView());
  await page.clock.pauseAt(Date.now() + 60_000);
  // At this size, that spot of the row is where the dialog puts "Delete household".
  await page.getByTestId('settings-leave').dblclick({ position: { x: 200, y: 20 }, delay: 60 });
  await expect(page.getByTestId('dialog-confirm')).toBeDisabled();
  await page.clock.resume();
  await expect(page.getByTestId('dialog-confirm')).toBeEnabled();
  expect((await owner.request('GET', '/sync')).status).toBe(200);
});
