import { expect, SMALL_PHONE, test } from './support';
import { keyIn, pickCurrency, pickOption, tap, writeNote } from './support/entry-form';

const NOW = '2026-11-20T12:00:00+09:00';

test('an entry is typed on a keyboard, saved once for two presses of Enter, and undone', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path: '/ledger' });
  await tap(page, 'ledger-add', 'category-food');
  await writeNote(page, '<b>Lunch</b>');
  await page.keyboard.type('4000*3+500');
  await expect(page.getByTestId('entry-amount')).toHaveText('₩12,500');
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);

  await expect(page.getByTestId('ledger-row')).toHaveText([/<b>Lunch<\/b>.*₩12,500/]);
  const category_id = await owner.categoryId('food');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ amount: '12500', category_id }]);
  await tap(page, 'toast-action');
  await expect(page.getByTestId('ledger-row')).toHaveCount(0);
  await expect.poll(() => owner.rows('transaction')).toEqual([]);
});

test("a keyboard's comma is the point before cents, and groups thousands before three digits", async ({
  backend,
  openPhone,
}) => {
  const { page } = await openPhone(await backend.owner({ home_currency: 'EUR' }));
  await tap(page, 'home-add', 'category-food');
  for (const [typed, shown] of Object.entries({ '86,40': '€86.40', '1,200.50': '€1,200.50' })) {
    await page.keyboard.press('Delete');
    await page.keyboard.type(typed);
    await expect(page.getByTestId('entry-amount')).toHaveText(shown);
  }
});

test('Enter saves after a click on a category, and presses one that was reached by Tab', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path: '/entry' });
  await keyIn(page, '500');
  await tap(page, 'category-food');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('category-transport')).toBeChecked();

  await tap(page, 'category-food');
  await page.keyboard.press('Enter');
  const category_id = await owner.categoryId('food');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ amount: '500', category_id }]);
});

test('bad input is explained, disables Save and loses nothing', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/entry' });
  const save = page.getByTestId('entry-save');
  await expect(save).toHaveText('Enter an amount');
  for (const [typed, message] of [
    ['5/0', "Can't divide by 0."],
    ['5-9', 'Enter an amount greater than 0.'],
    ['1000000000', 'The amount must be under 1,000,000,000.'],
  ] as const) {
    await page.keyboard.press('Delete');
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(save).toBeDisabled();
  }
  await tap(page, 'key-backspace');
  await writeNote(page, 'x'.repeat(501));
  await expect(save).toHaveText('A note can have up to 500 characters.');
  await writeNote(page, 'Car');
  await expect(save).toBeEnabled();

  await tap(page, 'header-back', 'dialog-cancel');
  await expect(page.getByTestId('entry-amount')).toHaveText('₩100,000,000');
});

test('a rate is overridden by the rate or by the home amount', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path: '/entry' });
  const homeAmount = page.getByTestId('entry-home-amount');
  await pickCurrency(page, 'JPY');
  await keyIn(page, '1000');
  await expect(homeAmount).toHaveText('₩9,063');

  await tap(page, 'entry-rate');
  await expect(page.getByTestId('rate-figure')).toHaveValue('906.25');
  await page.getByTestId('rate-figure').fill('0');
  await tap(page, 'rate-done');
  await expect(page.getByRole('alert')).toHaveText('Enter a rate greater than 0.');
  await page.getByTestId('rate-figure').fill('1,050');
  await expect(page.getByTestId('rate-home-amount')).toHaveValue('10,500');
  await page.getByTestId('rate-figure').fill('９２０');
  await expect(page.getByTestId('rate-home-amount')).toHaveValue('9,200');
  await tap(page, 'rate-done');
  await expect(homeAmount).toHaveText('₩9,200');

  await tap(page, 'entry-rate', 'rate-reset');
  await expect(homeAmount).toHaveText('₩9,063');
  await tap(page, 'entry-rate');
  await page.getByTestId('rate-home-amount').fill('9,301');
  await tap(page, 'rate-done', 'entry-save');
  await expect
    .poll(() => owner.rows('transaction'))
    .toMatchObject([{ home_amount: '9301', rate: { source: 'manual' } }]);
});

test('with storage full the form stays as it was, and saves once there is room', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/ledger' });
  await tap(page, 'ledger-add');
  await keyIn(page, '7000');
  await page.evaluate(() => {
    for (let size = 1 << 22; size >= 1; size >>= 1) {
      try {
        localStorage.setItem(`filler-${size}`, 'x'.repeat(size));
      } catch {
        // Too much: the next one is half the size.
      }
    }
  });
  await tap(page, 'entry-save');
  await expect(page.getByTestId('toast')).toContainText('Free up space');
  await expect(page.getByTestId('entry-amount')).toHaveText('₩7,000');

  await page.evaluate(() => localStorage.removeItem(`filler-${1 << 22}`));
  await tap(page, 'entry-save');
  await expect(page.getByTestId('ledger-row')).toHaveText([/₩7,000/]);
});

for (const viewport of [{ width: 375, height: 667 }, SMALL_PHONE]) {
  test(`the fullest form needs no scrolling at ${viewport.width}×${viewport.height}`, async ({
    backend,
    openPhone,
  }) => {
    const owner = await backend.owner();
    await owner.add('card', { name: 'Airline miles platinum', billing_day: 15 });
    await owner.add('trip', { name: 'Tokyo', start_on: '2026-11-18', end_on: '2026-11-22', local_currency: 'JPY' });
    const { page } = await openPhone(owner, { path: '/entry', viewport, now: NOW });
    await pickCurrency(page, 'JPY');
    await pickOption(page, 'entry-card', 'Airline');
    await pickOption(page, 'entry-trip', 'Tokyo');
    await writeNote(page, 'Dinner by the river with everyone');
    await keyIn(page, '999999999');
    for (const part of [
      'entry-type-income',
      'entry-amount',
      'entry-rate',
      'entry-category',
      'entry-note',
      'entry-save',
    ]) {
      await expect(page.getByTestId(part)).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('Note is in view on the smallest phone in Japanese', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const card = await owner.add('card', { name: 'Airline miles platinum', billing_day: 15 });
  const options = { locale: 'ja-JP', viewport: SMALL_PHONE, preferences: { lastCardId: card.id } };
  const { page } = await openPhone(owner, { ...options, path: '/entry' });
  for (const pill of ['entry-months', 'entry-note'])
    await expect(page.getByTestId(pill)).toBeInViewport({ ratio: 0.99 });
  await pickCurrency(page, 'JPY');
  await expect(page.getByTestId('entry-note')).toBeInViewport({ ratio: 0.99 });
});
