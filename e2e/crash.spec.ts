import { expect, test } from './support';

test('after a screen crashes, carrying on leads to Home with the ledger whole', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000' });
  const { page } = await openPhone(owner);
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');

  const working = await page.evaluateHandle(() => BigInt);
  await page.evaluate(() => Object.assign(window, { BigInt: undefined }));
  await page.getByTestId('tab-budgets').click();
  await expect(page.getByText('Everything you saved is safe.')).toBeVisible();

  await page.evaluate((BigInt) => void Object.assign(window, { BigInt }), working);
  await page.getByText('Carry on').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');
  await owner.spend({ amount: '500' });
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,500');
});
