import { expect, test } from './support';

const LATER_SCREENS = '**/later-screens-*.js';

test('a screen whose code cannot be fetched says so, and opens once it can', async ({ backend, openPhone }) => {
  const { page, context } = await openPhone(await backend.owner(), {
    prepare: (context) => context.route(LATER_SCREENS, (route) => route.abort()),
  });
  await page.getByTestId('home-add').click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();

  await context.unroute(LATER_SCREENS);
  await expect(page.getByTestId('entry-save')).toBeVisible({ timeout: 15_000 });
});

test('screens and languages are fetched ahead, so they open with no connection', async ({ backend, openPhone }) => {
  const fetched = new Set<string>();
  const { page, context } = await openPhone(await backend.owner(), {
    prepare: async (context) => context.on('requestfinished', (request) => fetched.add(request.url())),
  });
  // The first load, three languages and the screens.
  await expect.poll(() => [...fetched].filter((url) => /\/(index|later-screens)-\w+\.js$/.test(url))).toHaveLength(5);
  await context.setOffline(true);

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-language').click();
  await page.getByText('日本語').click();
  await expect(page.getByTestId('tab-settings')).toContainText('設定');
});
