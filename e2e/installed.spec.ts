import { createServer } from 'node:http';
import { expect, test } from './support';
import { addExpense } from './support/spending';

test("the web build can be installed, under its name in the reader's language", async ({ backend, openPhone }) => {
  const { page, context } = await openPhone(await backend.owner(), {
    locale: 'ko-KR',
    isMobile: true,
    hasTouch: true,
    prepare: (context) =>
      context.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)'),
  });
  await expect(page.getByTestId('install-hint')).toContainText('홈 화면에 추가');
  const { data, errors } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest.name, manifest.display]).toEqual([[], '가족 가계부', 'standalone']);
  for (const { src } of manifest.icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  await page.waitForFunction('window.askedToPersist');

  await page.getByTestId('install-hint-close').click();
  await page.reload();
  await expect(page.getByTestId('home-travel-mode')).toBeVisible();
  await expect(page.getByTestId('install-hint')).toHaveCount(0);
});

test("the kept app opens in place of a captive portal's page or a proxy's 404", async ({ startBackend, openPhone }) => {
  const backend = await startBackend({ rates: 'starter' });
  const { page } = await openPhone(await backend.owner(), { serviceWorkers: 'allow' });
  await addExpense(page, '500');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await backend.kill();

  let status;
  const portal = createServer((_, answer) =>
    answer.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>'),
  );
  portal.listen(Number(new URL(backend.url).port), '127.0.0.1');
  try {
    for (status of [200, 404]) {
      await page.reload();
      await expect(page.getByTestId('home-expense')).toHaveText('₩500');
    }
  } finally {
    portal.closeAllConnections();
    portal.close();
  }
});

test("with Safari's ways, Done stays above the keyboard and a locked store is waited for", async ({
  backend,
  openPhone,
}) => {
  const { page, context } = await openPhone(await backend.owner(), {
    prepare: (context) =>
      context.addInitScript("Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' })"),
  });
  await addExpense(page, '500');
  const isLocked = () =>
    page.evaluate(() => {
      const probe = new Worker('/lock-probe.js');
      probe.postMessage('expo-sqlite');
      return new Promise((resolve) => (probe.onmessage = ({ data }) => resolve(data)));
    });
  expect(await isLocked()).toBe(true);
  const probed = context.waitForEvent('request', (request) => request.url().endsWith('/lock-probe.js'));
  await page.reload();
  await probed;
  await expect(page.getByTestId('home-expense')).toHaveText('₩500');

  await page.getByTestId('home-add').click();
  await page.getByTestId('entry-note').click();
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const bottom = () => page.getByTestId('note-done').evaluate((done) => done.getBoundingClientRect().bottom);
  await expect.poll(bottom).toBeLessThanOrEqual(500);
});
