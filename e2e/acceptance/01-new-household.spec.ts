import { expect, test } from '../support';

test('check 1: a new household in KRW opens on zero totals and the empty prompt', async ({ backend, openPhone }) => {
  const user = await backend.signIn();
  const { page } = await openPhone(user);

  await page.getByLabel('Household name').fill('Our home');
  await page.getByTestId('onboarding-currency').click();
  await page.getByTestId('currency-KRW').click();
  await page.getByLabel('Display name').fill('Mina');
  await page.getByTestId('onboarding-submit').click();

  await expect(page.getByText('Add your first entry.')).toBeVisible();
  for (const total of ['home-expense', 'home-income', 'home-net'])
    await expect(page.getByTestId(total)).toHaveText('₩0');
  expect(await user.household()).toMatchObject({ name: 'Our home', home_currency: 'KRW' });
});
