import type { Page } from '@playwright/test';
import { expect, test, today } from './support';
import { keyIn, pickCurrency, tap } from './support/entry-form';

/** The second tap comes once the screen behind is in view. */
async function doubleTap(page: Page, testId: string): Promise<void> {
  const box = await page.getByTestId(testId).boundingBox();
  const x = Number(box?.x) + Number(box?.width) / 2;
  const y = Number(box?.y) + Number(box?.height) / 2;
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(x, y);
  await page.clock.runFor(200);
  await expect(page.getByTestId(testId)).toBeHidden();
  await page.mouse.click(x, y);
  await page.clock.resume();
}

test('the second half of a double tap on Save presses nothing behind it', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { now: new Date(), reducedMotion: 'reduce' });
  await tap(page, 'home-add');
  await keyIn(page, '5000');
  await doubleTap(page, 'entry-save');
  await expect(page.getByTestId('home-expense')).toHaveText('₩5,000');
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  await expect(page.getByTestId('tab-home')).toHaveAttribute('aria-selected', 'true');
});

test('Escape ends a composition without closing the note, and a long note is read whole', async ({
  backend,
  openPhone,
}) => {
  const { page, context } = await openPhone(await backend.owner(), { path: '/entry' });
  await tap(page, 'entry-note');
  const note = page.getByTestId('note-text');
  await note.fill('What a long story this is. '.repeat(12));
  expect(await note.evaluate((field) => field.scrollHeight - field.clientHeight)).toBeLessThanOrEqual(0);

  const input = await context.newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: 'らーめん', selectionStart: 4, selectionEnd: 4 });
  await page.keyboard.press('Escape');
  await page.keyboard.insertText('ラーメン');
  await expect(note).toHaveValue(/ラーメン/);
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(note).toBeHidden({ timeout: 200 });
  }).toPass();
});

test('a point on the screen groups no thousands, and a Seoul entry keeps its time in Honolulu', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const now = '2026-11-20T13:00:00+09:00';
  const { page } = await openPhone(owner, { path: '/entry', now, timezoneId: 'Asia/Seoul' });
  await pickCurrency(page, 'USD');
  await keyIn(page, '4.500.');
  await expect(page.getByTestId('entry-amount')).toHaveText('$4.50');
  await pickCurrency(page, 'KRW');
  await keyIn(page, '0');
  await expect(page.getByTestId('entry-amount')).toHaveText('₩50');
  await tap(page, 'entry-save');

  const honolulu = await openPhone(owner, { now, timezoneId: 'Pacific/Honolulu' });
  await expect(honolulu.page.getByTestId('home-latest-row')).toHaveText([/1:0\d PM/]);
  await expect(honolulu.page.getByText('Upcoming')).toHaveCount(0);
});

test('at 320×640 the keys leave the pills clear, and net worth stays in its card', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const account = await owner.add('asset_account', { name: 'Flat', kind: 'real_estate' });
  await owner.add('asset_snapshot', { account_id: account.id, as_of: today(), balance: '88888888' });
  const card = await owner.add('card', { name: 'Airline miles', billing_day: 15 });
  const { page } = await openPhone(owner, {
    viewport: { width: 320, height: 640 },
    preferences: { lastCardId: card.id },
  });
  const overrun = () =>
    page.getByTestId('home-net-worth').evaluate((figure) => figure.scrollWidth - figure.clientWidth);
  await expect(page.getByTestId('home-net-worth')).toContainText('88');
  await expect.poll(overrun).toBeLessThanOrEqual(0);

  await tap(page, 'home-add');
  for (const part of ['entry-date', 'entry-months', 'entry-note', 'key-0', 'entry-save']) {
    await expect(page.getByTestId(part)).toBeInViewport({ ratio: 0.99 });
  }
});
