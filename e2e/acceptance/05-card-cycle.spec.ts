import { expect, test } from '../support';
import { keyInExpense } from '../support/spending';

test('check 5: with billing day 15, only the expense of the 16th counts on the 20th', async ({
  backend,
  openPhone,
}) => {
  const { page } = await openPhone(await backend.owner(), { now: '2026-11-20T12:00:00+09:00', path: '/cards' });
  await page.getByTestId('card-add').click();
  await page.getByTestId('card-name').fill('Blue');
  await page.getByTestId('card-billing-day').click();
  await page.getByTestId('number-15').click();
  await expect(page.getByTestId('card-preview')).toContainText(/Nov 16\s–\sDec 15/);
  await page.getByTestId('card-goal-amount').fill('500000');
  await page.getByTestId('card-save').click();
  await expect(page.getByTestId('card-spent')).toHaveText('₩0');
  await page.getByTestId('header-back').click();

  for (const [day, amount] of Object.entries({ '2026-11-15': '70000', '2026-11-16': '210000' })) {
    await keyInExpense(page, amount);
    await page.getByTestId('entry-date').click();
    await page.getByTestId(`day-${day}`).click();
    await page.getByTestId('entry-card').click();
    await page.getByRole('radio', { name: 'Blue' }).click();
    await page.getByTestId('entry-save').click();
  }
  await expect(page.getByTestId('home-expense')).toHaveText('₩280,000');
  await expect(page.getByTestId('cycle-spent')).toHaveText('₩210,000');
  await expect(page.getByTestId('cycle-percent')).toHaveText('42%');

  await page.getByTestId('cycle-spent').click();
  await expect(page.getByTestId('card-goal')).toHaveText('42% of ₩500,000');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '42');
  await expect(page.getByTestId('entry-row')).toHaveText([/₩210,000/]);
  await page.getByTestId('cycle-previous').click();
  await expect(page.getByTestId('card-spent')).toHaveText('₩70,000');
});
