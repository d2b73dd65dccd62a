import { expect, test } from '../support';
import { addExpense } from '../support/spending';

test('midnight moves the trip, the allowance and the card cycle on', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const category_id = await owner.categoryId('food');
  const card = await owner.add('card', { name: 'Blue', billing_day: 20, goal: '500000' });
  await owner.add('trip', { name: 'Tokyo', start_on: '2026-11-21', end_on: '2026-11-25', local_currency: 'JPY' });
  await owner.add('budget', { category_id, month: '2026-11-01', amount: '320000' });
  await owner.spend({ amount: '210000', occurred_on: '2026-11-18', category_id, card_id: card.id });
  const { page } = await openPhone(owner, { now: '2026-11-20T23:55:00+09:00' });
  await expect(page.getByTestId('home-travel-mode')).toContainText('starts tomorrow');
  await expect(page.getByTestId('home-budget-remark')).toHaveText('₩10,000 a day, 11 days');
  await expect(page.getByTestId('cycle-percent')).toHaveText('42%');

  await page.clock.fastForward('06:00');

  await expect(page.getByTestId('home-travel-mode')).toContainText('day 1 of 5');
  await expect(page.getByTestId('home-budget-remark')).toHaveText('₩11,000 a day, 10 days');
  await expect(page.getByTestId('cycle-spent')).toHaveText('₩0');
  await expect(page.getByTestId('home-cards')).toContainText('closes Dec 20');
});

test('the total says what of it is upcoming, which the comparison leaves out until its day', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const spent = { '2026-10-05': '30000', '2026-11-20': '12000', '2026-11-21': '50000' };
  for (const [occurred_on, amount] of Object.entries(spent)) await owner.spend({ amount, occurred_on });
  await owner.spend({ amount: '900000', occurred_on: '2026-11-25', type: 'income' });
  const { page } = await openPhone(owner, { now: '2026-11-20T23:55:00+09:00' });
  const included = page.getByTestId('home-includes-upcoming');
  const comparison = page.getByTestId('home-comparison');
  await expect(page.getByTestId('home-expense')).toHaveText('₩62,000');
  await expect(included).toHaveText('(includes ₩50,000 upcoming)');
  await expect(comparison).toHaveText('₩18,000 less than by Oct 20');
  await comparison.click();
  await expect(page.getByTestId(/^compared-/)).toHaveText(['₩12,000', '₩30,000', '₩50,000']);
  await page.getByTestId('compared-upcoming').click();
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩50,000');
  await page.getByTestId('tab-home').click();

  await page.clock.fastForward('06:00');

  await expect(comparison).toHaveText('₩32,000 more than by Oct 21');
  await expect(included).toBeHidden();
});

test("a month's end turns Home over, unless another month was being read", async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '30000', occurred_on: '2026-10-05' });
  await owner.spend({ amount: '12000', occurred_on: '2026-11-01' });
  const now = '2026-11-30T23:55:00+09:00';
  const { page: current } = await openPhone(owner, { now });
  const { page: reading } = await openPhone(owner, { now });
  await reading.getByTestId('month-previous').click();
  await expect(current.getByTestId('home-expense')).toHaveText('₩12,000');

  for (const page of [current, reading]) await page.clock.fastForward('06:00');

  await expect(current.getByTestId('month-title')).toHaveText('December 2026');
  await expect(current.getByTestId('home-expense')).toHaveText('₩0');
  await expect(current.getByTestId('home-comparison')).toHaveText('₩12,000 less than by Nov 1');
  await expect(reading.getByTestId('home-expense')).toHaveText('₩30,000');
  await reading.getByTestId('home-this-month').click();
  await expect(reading.getByTestId('month-title')).toHaveText('December 2026');
});

test("the scroll position holds through a partner's entry, and through an edit", async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  for (const key of ['food', 'cafe', 'health', 'bills', 'gifts'] as const) {
    await partner.spend({ amount: '1000', category_id: await owner.categoryId(key) });
  }
  const { page } = await openPhone(owner);
  const figure = page.getByTestId(`home-member-${partner.userId}`);
  await expect(page.getByTestId('home-latest-row')).toHaveCount(5);
  await figure.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const drawn = await figure.elementHandle();
  const place = await figure.boundingBox();
  await expect(page.getByTestId('home-expense')).not.toBeInViewport();

  await partner.spend({ amount: '2000', note: 'Noodles', category_id: await owner.categoryId('food') });

  await expect(page.getByTestId('home-latest-row').first()).toContainText('Noodles');
  await expect(figure).toHaveText('₩7,000');
  expect(await drawn?.evaluate((element) => element.isConnected)).toBe(true);
  // Other digits can be a pixel wider.
  expect(await figure.boundingBox()).toMatchObject({ y: place?.y, height: place?.height });

  const row = page.getByTestId('home-latest-row').first();
  await row.scrollIntoViewIfNeeded();
  const rowPlace = await row.boundingBox();
  await row.click();
  await page.getByTestId('key-9').click();
  await page.getByTestId('entry-save').click();
  await expect(figure).toHaveText('₩5,009');
  expect(await row.boundingBox()).toEqual(rowPlace);
});

test('offline, an entry counts at once under a small mark', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner());
  const { page } = phone;
  await expect(page.getByText('Add your first entry.')).toBeVisible();
  await phone.setOffline(true);

  await addExpense(page, '4500');

  await expect(page.getByTestId('home-expense')).toHaveText('₩4,500');
  await expect(page.getByTestId('sync-mark')).toContainText('Not sent yet');
  await expect(page.getByText('Add your first entry.')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.setOffline(false);
  await expect(page.getByTestId('sync-mark')).toBeHidden();
});
