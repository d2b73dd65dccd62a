import { expect, test } from './support';

test('the app runs under its security policy, and asks no other host for anything', async ({ demo, openPhone }) => {
  const { owner } = await demo.sampleCouple();
  const [trip] = await owner.rows('trip');
  const [card] = await owner.rows('card');
  const [account] = await owner.rows('asset_account');
  const hosts = new Set<string>();
  const { page, faults } = await openPhone(owner, {
    serviceWorkers: 'allow',
    prepare: async (context) => context.on('request', (request) => hosts.add(new URL(request.url()).host)),
  });
  await expect(page.getByTestId('home-expense')).toContainText(/\d/);

  for (const tab of ['ledger', 'budgets', 'assets', 'settings', 'home']) await page.getByTestId(`tab-${tab}`).click();
  await page.getByTestId('home-add').click();
  await page.getByTestId('key-5').click();
  const screens = {
    '/cards': card?.name,
    [`/accounts/${account?.id}`]: account?.name,
    [`/travel/trip/${trip?.id}`]: trip?.name,
    '/travel/form': 'New trip',
    '/recurring': 'Recurring',
    '/categories': 'Food',
  };
  for (const [path, text = path] of Object.entries(screens)) {
    await page.goto(path);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  expect(faults).toEqual([]);
  expect([...hosts].filter(Boolean)).toEqual([new URL(demo.url).host]);
});

test('the policy stops a script that was slipped into the page', async ({ backend, openPhone }) => {
  const { page, faults } = await openPhone(backend);
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  await page.evaluate(() =>
    document.body.insertAdjacentHTML('beforeend', `<img src="/none" onerror="document.title='ran'">`),
  );
  await expect.poll(() => faults.join()).toContain('Content Security Policy');
  expect(await page.title()).not.toBe('ran');
  faults.length = 0;
});

test('the API pages list the routes, with nothing loaded from elsewhere', async ({ backend, openPhone }) => {
  const { page } = await openPhone(backend, { path: '/docs' });
  await expect(page.getByText('Mail a sign-in link')).toBeVisible();
});
