import type { Page } from '@playwright/test';
import { type Backend, expect, test, today } from './support';
import { pickOption, tap } from './support/entry-form';

const ON_LEDGER = { path: '/ledger', now: '2026-11-20T12:00:00+09:00' };
const rows = (page: Page) => page.getByTestId('ledger-row');

/** Both on the screen and in the document, which a screen reader follows. */
async function expectRows(page: Page, ...texts: string[]) {
  const fromTop = () =>
    rows(page).evaluateAll((found) =>
      found.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((row) => row.textContent),
    );
  await expect.poll(fromTop).toEqual(texts.map((text) => expect.stringContaining(text)));
  await expect(rows(page)).toContainText(texts);
}

async function household(backend: Backend) {
  const { owner, partner } = await backend.couple();
  const card = await owner.add('card', { name: 'Blue', billing_day: 15 });
  const food = await owner.categoryId('food');
  const cafe = await owner.categoryId('cafe');
  await owner.spend({ amount: '12000', occurred_on: '2026-11-20', note: 'Lunch', category_id: food, card_id: card.id });
  await partner.spend({ amount: '4500', occurred_on: '2026-11-19', note: 'Latte', category_id: cafe });
  await partner.spend({
    amount: '30000',
    occurred_on: '2026-11-15',
    note: '김치찌개',
    category_id: food,
    card_id: card.id,
  });
  await owner.spend({ amount: '3000000', occurred_on: '2026-11-10', note: 'Pay', type: 'income' });
  await owner.spend({ amount: '500000', occurred_on: '2026-11-05', note: 'Savings', type: 'transfer' });
  await owner.spend({ amount: '9000', occurred_on: '2024-03-02', note: 'ラーメン LUNCH' });
  return { owner, partner, card };
}

test('filters by member, category and card combine, and each is removed alone', async ({ backend, openPhone }) => {
  const { page } = await openPhone((await household(backend)).owner, ON_LEDGER);
  await expectRows(page, 'Lunch', 'Latte', '김치찌개', 'Pay', 'Savings');
  await expect(page.getByTestId('ledger-net')).toHaveText('+₩2,953,500');

  await pickOption(page, 'filter-member_id', 'Jun');
  await expectRows(page, 'Latte', '김치찌개');
  await pickOption(page, 'filter-category_id', 'Food');
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩30,000');
  await pickOption(page, 'filter-card_id', 'Cash');
  await expect(page.getByText('No entry matches these filters.')).toBeVisible();
  await tap(page, 'remove-category_id');
  await expectRows(page, 'Latte');

  await expect(page).not.toHaveURL(/category_id/);
  await page.reload();
  await expectRows(page, 'Latte');
  await tap(page, 'month-previous');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Go to this month' }).click();
  await expect(rows(page)).toHaveCount(5);
});

test('recycled rows are read in the order shown, each with its date', async ({ backend, openPhone }) => {
  const { page } = await openPhone((await household(backend)).owner, ON_LEDGER);
  await pickOption(page, 'filter-member_id', 'Jun');
  await expectRows(page, 'Latte', '김치찌개');
  await page.reload();
  await expectRows(page, 'Latte', '김치찌개');
  await tap(page, 'remove-member_id');
  const latte = rows(page).filter({ hasText: 'Latte' });
  await latte.focus();
  await expectRows(page, 'Lunch', 'Latte', '김치찌개', 'Pay', 'Savings');
  await expect(latte).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator(':focus')).toHaveAccessibleName(/^Lunch, .*Today/);
});

test('search covers all time and ignores case, width and composed forms', async ({ backend, openPhone }) => {
  const { page } = await openPhone((await household(backend)).owner, ON_LEDGER);
  await tap(page, 'ledger-search');
  for (const [typed, ...found] of [
    ['ｌｕｎｃｈ', 'Lunch', 'LUNCH'],
    ['김치'.normalize('NFD'), '김치찌개'],
    ['ﾗｰﾒﾝ lunch', 'ラーメン'],
    ['cafe', 'Latte'],
    ["%' OR 1=1 --"],
  ] as [string, ...string[]][]) {
    await page.getByTestId('ledger-search-text').fill(typed);
    await expectRows(page, ...found);
  }
  await expect(page.getByText(/Nothing matches “%' OR 1=1 --”/)).toBeVisible();
  expect(page.url()).not.toContain('OR');
  await tap(page, 'ledger-search-close');
  await expect(rows(page)).toHaveCount(5);
});

test('a search with many matches gives no total until all are shown', async ({ demo, openPhone }) => {
  const { page } = await openPhone((await demo.sampleCouple()).owner, { path: '/ledger' });
  await tap(page, 'ledger-search');
  await page.getByTestId('ledger-search-text').fill('o');
  await expect(page.getByText('Showing the latest 100 matches')).toBeVisible();
  await expect(page.getByTestId('ledger-expense')).toHaveCount(0);
  await tap(page, 'ledger-show-all');
  await expect(page.getByTestId('ledger-expense')).toBeVisible();
});

test('a link’s filters show as pills, and what is not valid in it is passed over', async ({ backend, openPhone }) => {
  const { owner, card } = await household(backend);
  const path = `/ledger?type=expense&card_id=${card.id}&cycle=2026-11&billing_day=15&scope=mars&to=soon`;
  const { page } = await openPhone(owner, { ...ON_LEDGER, path });
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩30,000');
  await expect(page.getByTestId(/^remove-/)).toHaveText([/Expense/, /Blue/, /Oct 16.*Nov 15/]);
  await tap(page, 'remove-period');
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩42,000');
});

test('a sideways swipe turns the month, and a steep one does not', async ({ backend, openPhone }) => {
  const { page, context } = await openPhone((await household(backend)).owner, { ...ON_LEDGER, hasTouch: true });
  await expect(rows(page)).toHaveCount(5);
  const devTools = await context.newCDPSession(page);
  async function swipe(across: number, down = 0) {
    for (const part of [0, 0.5, 1]) {
      const touchPoints = [{ x: 200 + across * part, y: 420 + down * part }];
      await devTools.send('Input.dispatchTouchEvent', { type: part ? 'touchMove' : 'touchStart', touchPoints });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await swipe(-80, -200);
  await swipe(150);
  await expect(page.getByTestId('month-title')).toHaveText('October 2026');
  await swipe(-150);
  await expect(page.getByTestId('month-title')).toHaveText('November 2026');
});

test('a partner’s entry shows at the top, and moves nothing for a member who has scrolled', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  for (let day = 1; day <= 17; day++) {
    await owner.spend({ amount: '1000', note: `Day ${day}.`, occurred_on: `2026-11-${String(day).padStart(2, '0')}` });
  }
  const { page } = await openPhone(owner, ON_LEDGER);
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩17,000');
  await partner.spend({ amount: '500', note: 'Gum', occurred_on: '2026-11-18' });
  await expect(page.getByText('Gum')).toBeInViewport();
  await expect(page.getByTestId('ledger-expense')).toBeInViewport();

  await page.getByText('Gum').hover();
  await page.mouse.wheel(0, 900);
  const watched = page.getByText('Day 9.');
  await expect(watched).toBeInViewport();
  await expect(page.getByTestId('ledger-expense')).not.toBeInViewport();
  const top = async () => (await watched.boundingBox())?.y ?? NaN;
  const before = await top();
  await partner.spend({ amount: '700', occurred_on: '2026-11-20' });
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩18,200');
  await expect.poll(top).toBeCloseTo(before, -0.5);

  await watched.click();
  await tap(page, 'header-back');
  await expect.poll(top).toBeCloseTo(before, -0.5);
});

test('this month starts at today, with later entries counted and one tap away', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  for (const day of [20, 25, 26, 27])
    await owner.spend({ amount: '1000', note: `Day ${day}`, occurred_on: `2026-11-${day}` });
  const { page } = await openPhone(owner, ON_LEDGER);
  await expectRows(page, 'Day 20');
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩4,000');
  await expect(page.getByTestId('ledger-upcoming')).toHaveText(/3 upcoming.*₩3,000/);
  await tap(page, 'ledger-upcoming');
  await expectRows(page, 'Day 27', 'Day 26', 'Day 25', 'Day 20');
});

test('a list that shrinks while its rows are being measured raises no error', async ({ backend, openPhone }) => {
  const { owner } = await backend.couple();
  const occurred_on = today();
  await owner.spend({ amount: '1000', occurred_on, note: 'Stays' });
  await owner.spend({ amount: '700', occurred_on, note: 'Mistake' });
  const theirs = await owner.spend({ amount: '500', occurred_on, note: 'Twice' });
  // The phone fails its test on any uncaught error.
  const { page } = await openPhone(owner, { path: '/ledger' });
  await rows(page).filter({ hasText: 'Mistake' }).click();
  await tap(page, 'entry-delete');
  await expectRows(page, 'Twice', 'Stays');

  // react-native-web reports a size from a timer. Held back, it comes after the row has gone, as on a busy page.
  const held = await page.evaluateHandle(() => {
    const wait = window.setTimeout;
    const reports = [] as (() => void)[];
    const setTimeout = (run: () => void, ms?: number) =>
      String(run).includes('isConnected') ? reports.push(run) : wait(run, ms);
    Object.assign(window, { setTimeout });
    return reports;
  });
  await page.setViewportSize({ width: 360, height: 844 });
  await expect.poll(() => held.evaluate((reports) => reports.length)).toBeGreaterThanOrEqual(3);
  await owner.edit('transaction', theirs, { deleted_at: new Date().toISOString() });
  await expectRows(page, 'Stays');
  await held.evaluate((reports) => reports.forEach((report) => report()));
});

test('tabs that were left on this month turn over with it, and Add starts on today', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { now: '2026-10-31T23:00:00+09:00' });
  await tap(page, 'tab-budgets', 'month-previous', 'month-next');
  await tap(page, 'tab-ledger', 'ledger-search', 'ledger-search-close');
  await page.clock.fastForward('02:00:00');
  for (const tab of ['tab-budgets', 'tab-ledger']) {
    await tap(page, tab);
    await expect(page.getByTestId('month-title')).toHaveText('November 2026');
  }
  await tap(page, 'ledger-add');
  await expect(page.getByTestId('entry-date')).toHaveText('Today');
});
