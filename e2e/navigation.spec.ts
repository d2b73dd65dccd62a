import { expect, test } from './support';

test('a screen behind another is out of the page, and comes back scrolled as it was and up to date', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path: '/budgets' });
  const other = page.getByTestId('budget-row').last();
  await other.scrollIntoViewIfNeeded();
  await expect(page.getByTestId('budget-row').first()).not.toBeInViewport();

  await page.getByTestId('tab-ledger').click();
  await expect(page.getByTestId('budget-row')).toHaveCount(0);
  await owner.spend({ amount: '7700', category_id: await owner.categoryId('other') });
  await expect(page.getByTestId('ledger-row')).toHaveCount(1);

  await page.getByTestId('tab-budgets').click();
  await expect(other).toBeInViewport();
  await expect(other).toContainText('₩7,700');
  await expect(page.getByTestId('ledger-row')).toHaveCount(0);
});

test('a tab shows everything again after a figure has narrowed it', async ({ demo, openPhone }) => {
  const { page } = await openPhone((await demo.sampleCouple()).owner);
  await page.getByTestId('month-previous').click();
  const figures = { ledger: 'home-income', budgets: 'home-budget-left', assets: 'home-kind-cash' };
  for (const [tab, figure] of Object.entries(figures)) {
    for (const leave of [() => page.getByTestId('tab-home').click(), () => page.goBack()]) {
      await page.getByTestId(figure).click();
      await expect(page).toHaveURL(new RegExp(`/${tab}\\?.*month=`));
      await leave();
      await expect(page.getByTestId('home-expense')).toBeAttached();
      await page.getByTestId(`tab-${tab}`).click();
      await expect(page).toHaveURL(new RegExp(`/${tab}$`));
      await page.getByTestId('tab-home').click();
    }
  }
});

test('a link opens its screen above Home, and one that names nothing says so', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/cards/nothing?cycle=soon' });
  await expect(page.getByText('That no longer exists.')).toBeVisible();
  await page.getByTestId('header-back').click();
  await expect(page.getByTestId('home-expense')).toBeVisible();

  await page.goto('/budgets?month=2026-13');
  await expect(page.getByTestId('budget-row').first()).toBeVisible();
  await page.goto('/no/such/screen');
  await expect(page.getByTestId('home-expense')).toBeVisible();
});

test("the browser's Back asks before it drops typed text", async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/cards' });
  await page.getByTestId('card-add').click();
  await page.getByTestId('card-name').fill('Blue');
  await page.evaluate(() => history.back());
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByTestId('card-name')).toHaveValue('Blue');

  await page.getByTestId('header-back').click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL(/\/cards$/);
});

test('a wide window shows the app and its sheets as a centred column', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/budgets', viewport: { width: 1280, height: 800 } });
  await page.getByTestId('budget-row').first().click();
  expect(await page.locator('[role=tablist]').boundingBox()).toMatchObject({ x: 400, width: 480 });
  const save = await page.getByTestId('budget-save').boundingBox();
  expect(save && save.x + save.width / 2).toBe(640);
});

test('a list that shrank while it was behind another screen comes back whole', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const first = await owner.spend({ amount: '1000' });
  await owner.spend({ amount: '2000' });
  const { page } = await openPhone(owner, { path: '/ledger' });
  await expect(page.getByTestId('ledger-row')).toHaveCount(2);
  await page.getByTestId('tab-home').click();
  await owner.edit('transaction', first, { deleted_at: new Date().toISOString() });
  await expect(page.getByTestId('home-expense')).toHaveText('₩2,000');
  await page.getByTestId('tab-ledger').click();
  await expect(page.getByTestId('ledger-row')).toHaveText([/₩2,000/]);
});

test('a sheet is put away when its screen is left', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner());
  await page.getByTestId('tab-budgets').click();
  await page.getByTestId('budget-row').first().click();
  await page.goBack();
  await expect(page.getByTestId('budget-amount')).toHaveCount(0);
  await page.getByTestId('tab-budgets').click();
  await expect(page.getByTestId('budget-amount')).toBeVisible();
});

test('a question is withdrawn when its screen is left', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner());
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-leave').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByTestId('home-expense')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
