import { join } from 'node:path';
import { type Backend, type Client, expect, type Phone, test } from './support';
import { addExpense } from './support/spending';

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

  const [mina, jun] = [await openPhone(owner), await openPhone(partner)];
  await addExpense(mina.page, '20');
  await expect(jun.page.getByTestId('home-expense')).toHaveText('₩21');
  await backend.kill('SIGTERM');
  await addExpense(jun.page, '300');
  await backend.command('restore', backup, '--replace');
  await backend.resume();

  await signInAgain(backend, jun, partner);
  await expect(jun.page.getByTestId('home-expense')).toHaveText('₩321');
  await expect(jun.page.getByTestId('sync-mark')).toBeVisible();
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
