import { join } from 'node:path';
import { type Backend, type Client, expect, type Phone, test } from './support';
import { tap } from './support/entry-form';
import { tapPin, turnLockOn } from './support/pin';
import { addExpense } from './support/spending';

const ONLY_COPIES = 'may exist only on this device';

async function signInAgain(backend: Backend, { page }: Phone, { email }: Client): Promise<void> {
  await expect(page.getByTestId('sign-in-email')).toBeVisible({ timeout: 30_000 });
  await page.goto(await backend.signInLink(email));
  await page.getByTestId('sign-in-continue').click();
}

test('after a restore, phones send what the backup lacks, and a member waits for the owner', async ({
  startBackend,
  openPhone,
}) => {
  test.slow();
  const backend = await startBackend({ rates: 'starter' });
  const { owner, partner } = await backend.couple();
  await owner.spend({ amount: '1' });
  const backup = join(backend.folder, 'backup');
  await backend.kill('SIGTERM');
  await backend.command('backup', backup);
  await backend.resume();

  const mina = await openPhone(owner);
  const jun = await openPhone(partner);
  await addExpense(mina.page, '20');
  await expect(jun.page.getByTestId('home-expense')).toHaveText('₩21');
  await backend.kill('SIGTERM');
  await addExpense(jun.page, '300');
  await backend.command('restore', backup, '--replace');
  await backend.resume();

  await signInAgain(backend, jun, partner);
  await expect(jun.page.getByTestId('home-expense')).toHaveText('₩321');
  await expect(jun.page.getByTestId('sync-mark')).toBeVisible();
  await tap(jun.page, 'tab-settings', 'settings-sign-out');
  await expect(jun.page.getByRole('dialog')).toContainText(ONLY_COPIES);
  await tap(jun.page, 'dialog-cancel', 'tab-home');
  await signInAgain(backend, mina, owner);
  const restored = await backend.signIn(owner.email);
  await expect.poll(() => restored.rows('transaction')).toHaveLength(2);

  await mina.page.getByTestId('tab-settings').click();
  await mina.page.getByTestId('member-confirm').click();
  await mina.page.getByTestId('tab-home').click();
  for (const { page } of [mina, jun])
    await expect(page.getByTestId('home-expense')).toHaveText('₩321', { timeout: 30_000 });
  await expect(jun.page.getByTestId('sync-mark')).toBeHidden();
});

test("signing out warns for as long as a later member's entries are on this phone alone", async ({
  startBackend,
  openPhone,
}) => {
  test.slow();
  const backend = await startBackend({ rates: 'starter' });
  const owner = await backend.owner();
  const backup = join(backend.folder, 'backup');
  await backend.command('backup', backup);
  await (await owner.invite('Jun')).spend({ amount: '500' });
  const phone = await openPhone(owner);
  const { page } = phone;
  await expect(page.getByTestId('home-expense')).toHaveText('₩500');
  await backend.kill('SIGTERM');
  await backend.command('restore', backup, '--replace');
  await backend.resume();
  await signInAgain(backend, phone, owner);

  await expect(page.getByText("1 record isn't in the restored ledger")).toBeVisible();
  await tap(page, 'tab-settings');
  await expect(page.getByTestId('settings-unsent')).toContainText('1');
  await tap(page, 'settings-sign-out');
  await expect(page.getByRole('dialog')).toContainText(ONLY_COPIES);
  await tap(page, 'dialog-cancel');

  await turnLockOn(page, '1234');
  await page.goto('/unsent');
  await tap(page, 'lock-forgot');
  await expect(page.getByText(ONLY_COPIES)).toBeVisible();
  await page.getByText('Cancel').click();
  await tapPin(page, '1234');

  await page.getByText('Add in my name').click();
  await tap(page, 'dialog-confirm');
  await expect(page.getByText('Everything you saved has been sent.')).toBeVisible();
  await tap(page, 'header-back');
  await expect(page.getByTestId('home-expense')).toHaveText('₩500');
  await tap(page, 'tab-settings', 'settings-sign-out');
  await expect(page.getByRole('dialog')).toContainText('comes back when you sign in');
});

test("another user's sign-in asks before it erases entries that the backup lacks", async ({
  startBackend,
  openPhone,
}) => {
  test.slow();
  const backend = await startBackend({ rates: 'starter' });
  const owner = await backend.owner();
  const guest = await backend.owner();
  const backup = join(backend.folder, 'backup');
  await backend.command('backup', backup);
  await owner.spend({ amount: '500' });
  const erased = await openPhone(owner);
  const kept = await openPhone(owner);
  for (const { page } of [erased, kept]) await expect(page.getByTestId('home-expense')).toHaveText('₩500');
  await backend.kill('SIGTERM');
  await backend.command('restore', backup, '--replace');
  await backend.resume();
  for (const phone of [erased, kept]) {
    await signInAgain(backend, phone, guest);
    await expect(phone.page.getByTestId('other-ledger')).toContainText(ONLY_COPIES);
  }

  await erased.page.getByText('Delete it and continue').click();
  await expect(erased.page.getByTestId('home-expense')).toHaveText('₩0');

  await kept.page.getByRole('button', { name: 'Sign out' }).click();
  await signInAgain(backend, kept, owner);
  await expect(kept.page.getByTestId('home-expense')).toHaveText('₩500');
  const restored = await backend.signIn(owner.email);
  await expect.poll(() => restored.rows('transaction')).toHaveLength(1);
});
