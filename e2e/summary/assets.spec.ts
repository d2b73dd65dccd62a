import { dailyRates, expect, ROUND_RATES, test } from '../support';

test('an account is added, updated by a partner and closed, and Home follows', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const { page } = await openPhone(owner);
  const { page: other } = await openPhone(partner, { path: '/assets' });
  await page.getByTestId('home-net-worth').click();
  await page.getByTestId('assets-add').click();
  await page.getByTestId('account-name').fill('Deposit');
  await page.getByTestId('account-opening-balance').fill('１，０００，０００');
  await page.getByTestId('account-save').click();
  await expect(page.getByTestId('assets-subtotal-savings')).toHaveText('₩1,000,000');

  await other.getByTestId('account-row').click();
  await other.getByTestId('account-update').click();
  await other.getByTestId('balance-amount').fill('1,250,000');
  await other.getByTestId('balance-save').click();
  await expect(other.getByTestId('balance-row')).toHaveCount(1);
  await expect(other.getByTestId(/^account-(edit|archive)$/)).toHaveCount(0);
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('home-net-worth')).toHaveText('₩1,250,000');

  await page.getByTestId('home-kind-savings').click();
  await page.getByTestId('account-row').click();
  await page.getByTestId('account-archive').click();
  await page.getByTestId('archive-close').click();
  await expect(other.getByTestId('account-balance')).toHaveText('₩0');
  expect(await owner.rows('asset_account')).toMatchObject([{ name: 'Deposit', kind: 'savings', archived: true }]);
});

test("a foreign account takes each month-end's rate, and the chart is read by a slide or a key", async ({
  startBackend,
  openPhone,
}) => {
  const backend = await startBackend({
    rates: [
      { asOf: '2024-03-28', rates: { ...ROUND_RATES, KRW: 1458.67, JPY: 163.45 } },
      ...dailyRates(ROUND_RATES, '2024-04-02').slice(0, 60),
    ],
  });
  const owner = await backend.owner();
  const { id: account_id } = await owner.add('asset_account', { name: 'Yen', currency: 'JPY' });
  await owner.add('asset_snapshot', { account_id, as_of: '2024-02-01', balance: '10000000' });
  const { page } = await openPhone(owner, { path: '/assets', now: '2024-05-10T12:00:00+09:00' });
  const chart = page.getByTestId('assets-chart');
  const total = page.getByTestId('assets-total');
  await expect(total).toHaveText('₩90,625,000');

  const { x = 0, y = 0, width = 0 } = (await chart.boundingBox()) ?? {};
  await page.mouse.move(x + width - 5, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + (width * 9.5) / 12, y + 50, { steps: 4 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'March 2024, ₩89,242,582');
  await expect(page.getByTestId('account-row')).toContainText(/¥10,000,000.*₩89,242,582/);

  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', 'February 2024, ₩89,242,582, Approximate');
  await page.getByTestId('assets-today').click();
  await expect(total).toHaveText('₩90,625,000');
});
