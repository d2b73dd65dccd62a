import { expect, test } from '../support';

const RED = { light: 'rgb(200, 30, 30)', dark: 'rgb(255, 107, 97)' };

test('check 8: a Food budget of 300,000 with 320,000 spent shows −20,000 in red', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '320000', occurred_on: '2026-11-10', category_id: await owner.categoryId('food') });
  const { page } = await openPhone(owner, { now: '2026-11-20T12:00:00+09:00' });
  await page.getByTestId('tab-budgets').click();
  const food = page.getByTestId('budget-row').filter({ hasText: 'Food' });
  await expect(food).toContainText('No budget');

  await food.click();
  await page.getByTestId('budget-amount').fill('300,000');
  await page.getByTestId('budget-save').click();
  await expect(food.getByTestId('budget-left')).toHaveText('−₩20,000');
  await expect(food).toContainText('₩320,000 of ₩300,000');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(food.getByTestId('budget-left')).toHaveCSS('color', RED[colorScheme]);
    await expect(food.locator('rect')).toHaveCSS('fill', RED[colorScheme]);
  }
});
