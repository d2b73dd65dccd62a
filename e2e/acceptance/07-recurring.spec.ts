import { expect, test } from '../support';

const RENT = { name: 'Rent', amount: '850000', day_of_month: 25, start_month: '2026-10-01' };
const ALL_ENTRIES = '/ledger?from=2026-01-01';

test('check 7: a rule on day 25 since last month makes 2 entries, and reopening adds none', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  await owner.add('recurring_rule', RENT);
  const days = async () => (await owner.rows('transaction')).map((entry) => entry.occurred_on).sort();

  const { page } = await openPhone(owner, { now: '2026-11-25T09:00:00+09:00', path: ALL_ENTRIES });
  await expect(page.getByTestId('ledger-row')).toHaveText([/Rent/, /Rent/]);
  await expect.poll(days).toEqual(['2026-10-25', '2026-11-25']);

  await page.reload();
  // The phone has synced since it reopened once it shows this.
  await owner.spend({ amount: '4500', note: 'Coffee', occurred_on: '2026-11-01' });
  await expect(page.getByText('Coffee')).toBeVisible();
  await expect(page.getByTestId('ledger-row')).toHaveCount(3);
  expect(await days()).toEqual(['2026-10-25', '2026-11-01', '2026-11-25']);
});

test("check 7: added on the 24th, the rule makes 1 entry, and this month's when the 25th comes", async ({
  backend,
  openPhone,
}) => {
  const { page } = await openPhone(await backend.owner(), { now: '2026-11-24T23:00:00+09:00', path: '/recurring' });
  await page.getByTestId('rule-add').click();
  await page.getByTestId('rule-name').fill('Rent');
  await page.getByTestId('rule-amount').fill('850000');
  await page.getByTestId('rule-day').click();
  await page.getByTestId('number-25').click();
  await page.getByTestId('rule-start').click();
  await page.getByTestId('month-2026-10').click();
  await expect(page.getByTestId('rule-notice')).toHaveText('Saving adds 1 entry that is already due.');
  await page.getByTestId('rule-save').click();
  await expect(page.getByTestId('rule-row')).toContainText('Next on Nov 25');

  await page.goto(ALL_ENTRIES);
  await expect(page.getByTestId('ledger-row')).toHaveCount(1);
  await page.clock.fastForward('02:00:00');
  await expect(page.getByTestId('ledger-row')).toHaveCount(2);
});
