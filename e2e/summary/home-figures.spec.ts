import type { Page } from '@playwright/test';
import { expect, test, today } from '../support';
import { between, budgetLeft, closingDay, dayIn, inCycle, isSpent, sum, won, worthOn } from './plain-sums';

/** Checks a figure, and that the screen it opens shows the same one. */
async function agrees(page: Page, onHome: string, opened: string, figure: string): Promise<void> {
  await expect(page.getByTestId(onHome), onHome).toHaveText(figure);
  await page.getByTestId(onHome).click();
  await expect(page.getByTestId(opened), `${onHome} opens`).toHaveText(figure);
  await page.getByTestId('tab-home').click();
}

for (const offset of [0, -1]) {
  const name = offset === 0 ? 'this month' : 'last month';

  test(`the sums of ${name} are those of its entries, on Home and in the Ledger`, async ({ demo, openPhone }) => {
    const { owner, partner } = await demo.sampleCouple();
    const { page } = await openPhone(owner);
    if (offset < 0) await page.getByTestId('month-previous').click();
    const day = today();
    const all = await owner.rows('transaction');
    const expenses = all.filter(isSpent);
    const first = dayIn(day, offset, 1);
    const last = dayIn(day, offset, 31);
    const spent = between(expenses, first, last);
    const earned = sum(between(all, first, last).filter(({ type, refund }) => type === 'income' && !refund));
    expect(spent.length).toBeGreaterThan(0);

    await agrees(page, 'home-expense', 'ledger-expense', won(sum(spent)));
    await agrees(page, 'home-everyday', 'ledger-expense', won(sum(spent.filter(({ trip_id }) => !trip_id))));
    await agrees(page, 'home-travel', 'ledger-expense', won(sum(spent.filter(({ trip_id }) => trip_id))));
    await agrees(page, 'home-income', 'ledger-income', won(earned));
    await agrees(page, 'home-net', 'ledger-net', won(earned - sum(spent), true));
    await agrees(page, 'home-budget-left', 'budgets-left', won(await budgetLeft(owner, spent, first)));
    for (const { userId } of [owner, partner]) {
      const own = spent.filter(({ member_id }) => member_id === userId);
      await agrees(page, `home-member-${userId}`, 'ledger-expense', won(sum(own)));
    }
    const categories = [...new Set(spent.map(({ category_id }) => category_id))]
      .map((id) => ({ id, amount: sum(spent.filter(({ category_id }) => category_id === id)) }))
      .sort((a, b) => b.amount - a.amount);
    for (const { id, amount } of categories.slice(0, 5)) {
      await agrees(page, `home-category-${id ?? 'none'}`, 'ledger-expense', won(amount));
    }

    const upTo = offset === 0 ? Number(day.slice(8)) : 31;
    const soFar = (month: number) => sum(between(expenses, dayIn(day, month, 1), dayIn(day, month, upTo)));
    const now = soFar(offset);
    const before = soFar(offset - 1);
    const remark = page.getByTestId('home-comparison');
    await expect(remark).toContainText(`${won(Math.abs(now - before))} ${now < before ? 'less' : 'more'} than`);
    await remark.click();
    await agrees(page, 'compared-current', 'ledger-expense', won(now));
    await remark.click();
    await agrees(page, 'compared-previous', 'ledger-expense', won(before));
  });

  test(`the cards and assets of ${name} are those of their own screens`, async ({ demo, openPhone }) => {
    const { owner } = await demo.sampleCouple();
    const { page } = await openPhone(owner);
    if (offset < 0) await page.getByTestId('month-previous').click();
    const day = offset === 0 ? today() : dayIn(today(), offset, 31);
    const expenses = (await owner.rows('transaction')).filter(isSpent);

    for (const { id, name: card, billing_day, goal } of await owner.rows('card')) {
      const closes = offset === 0 ? closingDay(day, billing_day) : dayIn(day, 0, billing_day);
      const own = expenses.filter(({ card_id }) => card_id === id);
      const spent = sum(inCycle(own, billing_day, closes));
      const bar = page.getByTestId('home-cards').getByRole('button', { name: card });
      await expect(bar.getByTestId('cycle-spent')).toHaveText(won(spent));
      await expect(bar.getByTestId('cycle-percent')).toHaveText(`${Math.floor((spent * 100) / Number(goal))}%`);
      await bar.click();
      await expect(page.getByTestId('card-spent')).toHaveText(won(spent));
      await page.getByTestId('header-back').click();
    }

    for (const kind of ['cash', 'savings', 'investment', 'real_estate']) {
      await agrees(page, `home-kind-${kind}`, 'assets-total', won(await worthOn(owner, day, kind)));
    }
    await expect(page.getByTestId('home-debts')).toHaveText(won(-(await worthOn(owner, day, 'loan'))));
    // The card draws the short form, and says the whole figure.
    const worth = await worthOn(owner, day);
    const change = won(worth - (await worthOn(owner, dayIn(day, -1, 31))), true);
    await expect(page.getByTestId('home-net-worth')).toHaveText(`₩${Math.round(worth / 1e6)}M`);
    await page.getByRole('button', { name: `Net worth, ${won(worth)}, ${change}` }).click();
    await expect(page.getByTestId('assets-total')).toHaveText(won(worth));
    await expect(page.getByTestId('assets-change')).toContainText(change);
  });
}

test("the trip's total and the daily allowance add up", async ({ demo, openPhone }) => {
  const { owner } = await demo.sampleCouple();
  const { page } = await openPhone(owner);
  const day = today();
  const all = await owner.rows('transaction');
  const spent = all.filter(isSpent);

  const left = await budgetLeft(owner, between(spent, dayIn(day, 0, 1), dayIn(day, 0, 31)), day);
  const days = Number(dayIn(day, 0, 31).slice(8)) - Number(day.slice(8)) + 1;
  const remark = left > 0 ? won(Math.floor(left / days)) : '%';
  await expect(page.getByTestId('home-budget-remark')).toContainText(remark);

  const trip = (await owner.rows('trip')).find(({ start_on, end_on }) => start_on <= day && day <= end_on);
  const total = won(sum(spent.filter(({ trip_id }) => trip_id === trip?.id)));
  await expect(page.getByTestId('home-trip-total')).toHaveText(total);
  await page.getByTestId('home-travel-mode').click();
  await expect(page.getByTestId('trip-total')).toHaveText(total);
});
