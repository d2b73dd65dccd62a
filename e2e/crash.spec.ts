import type { BrowserContext, Page } from '@playwright/test';
import { expect, test } from './support';

/** Crashes the next screen, by taking away what its sums need. Gives the function that puts it back. */
async function crash(page: Page) {
  const working = await page.evaluateHandle(() => BigInt);
  await page.getByTestId('tab-budgets').evaluate((tab: HTMLElement) => {
    Object.assign(window, { BigInt: undefined });
    tab.click();
  });
  await expect(page.getByText('Everything you saved is safe.')).toBeVisible();
  return () => page.evaluate((BigInt) => void Object.assign(window, { BigInt }), working);
}

/** A build fixes its DSN, so one is written into the bundle as it is served, which spares a second build. */
const giveDsn = (context: BrowserContext, dsn: string) =>
  context.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('startCrashReports)(void 0)', `startCrashReports)("${dsn}")`);
    await route.fulfill({ response, body });
  });

test('after a screen crashes, carrying on leads to Home with the ledger whole', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000' });
  const { page } = await openPhone(owner);
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');

  const mend = await crash(page);
  await mend();
  await page.getByText('Carry on').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');
  await owner.spend({ amount: '500' });
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,500');
});

test('with a DSN the app starts as usual, and reports a crash with no id or address', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000' });
  const reports: string[] = [];
  const { page } = await openPhone(owner, {
    async prepare(context) {
      await giveDsn(context, `${backend.url.replace('//', '//key@')}/1`);
      await context.route('**/api/1/envelope/**', (route) => {
        reports.push(route.request().postData() ?? '');
        return route.fulfill({ json: {} });
      });
    },
  });
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');

  await crash(page);
  await expect.poll(() => reports).toEqual([expect.stringMatching(/"type":"TypeError".*app:\/\/\/index-/)]);
  expect(reports[0]).not.toMatch(/BigInt is|budgets"|127\.0\.0\.1|[0-9a-f]{8}-[0-9a-f]{4}-/);
});
