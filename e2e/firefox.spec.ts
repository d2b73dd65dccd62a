import puppeteer from 'puppeteer-core';
import { expect, PHONE, test } from './support';
import { onPath } from './support/browser';

// Playwright drives only its own build of Firefox.
const launchFirefox = () =>
  puppeteer.launch({
    browser: 'firefox',
    executablePath: onPath(['firefox-esr', 'firefox']),
    defaultViewport: PHONE.viewport,
    extraPrefsFirefox: { 'network.dns.disabled': true },
  });

test('in Firefox a member signs in, starts with the server away, and saves', async ({ startBackend }) => {
  test.skip(!process.env.TEST_FULL, 'Part of npm run test:full');
  const backend = await startBackend({ rates: 'starter' });
  const owner = await backend.owner();
  const browser = await launchFirefox();
  try {
    const page = await browser.newPage();
    const handle = (testId) => page.locator(`[data-testid="${testId}"]`);
    const spent = () =>
      handle('home-expense')
        .map((figure) => figure.textContent)
        .wait();
    await page.goto(await backend.signInLink(owner.email));
    await handle('sign-in-continue').click();
    expect(await spent()).toBe('₩0');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await backend.kill();
    await page.reload();
    for (const testId of ['home-add', 'key-7', 'key-0', 'entry-save']) await handle(testId).click();
    await expect.poll(spent).toBe('₩70');
    await backend.resume();
    await expect.poll(() => owner.rows('transaction'), { timeout: 30_000 }).toMatchObject([{ amount: '70' }]);
  } finally {
    await browser.close();
  }
});
