import { expect, test } from '../support';
import { addExpense } from '../support/spending';

test("check 2: A's expense is in B's Ledger within 5 s, with A's avatar", async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const a = await openPhone(owner);
  const b = await openPhone(partner);
  await b.page.getByTestId('tab-ledger').click();
  await expect(b.page.getByTestId('ledger-expense')).toHaveText('₩0');

  await addExpense(a.page, '12000');
  const row = b.page.getByTestId('ledger-row');
  await expect(row).toContainText('₩12,000', { timeout: 5000 });
  await expect(row.locator('[role=img][aria-label=Mina]')).toBeVisible();
});
