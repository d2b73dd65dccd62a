import { addMonths, firstDay, monthOf } from '@family-ledger/core';
import type { Page } from '@playwright/test';
import { expect, test, today } from './support';
import { addExpense } from './support/spending';

/** Whether the text is anywhere in the origin's files or key-value storage. */
const deviceHolds = (page: Page, text: string) =>
  page.evaluate(async (wanted) => {
    const read = async (handle: FileSystemHandle): Promise<string> => {
      if (handle instanceof FileSystemFileHandle) return (await handle.getFile()).text();
      let all = '';
      for await (const child of (handle as unknown as { values(): AsyncIterable<FileSystemHandle> }).values())
        all += await read(child);
      return all;
    };
    return (JSON.stringify(localStorage) + (await read(await navigator.storage.getDirectory()))).includes(wanted);
  }, text);

test('two devices opening together make one entry a month, and a deleted month stays deleted', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  const start_month = firstDay(addMonths(monthOf(today()), -2));
  await owner.add('recurring_rule', { name: 'Rent', amount: '700', day_of_month: 1, start_month });
  const path = `/ledger?from=${start_month}`;
  // The third device makes the months too, but cannot send them until one has been deleted.
  const late = await openPhone(partner, {
    path,
    prepare: (context) => context.route('**/changes', (route) => route.abort()),
  });
  await expect(late.page.getByTestId('ledger-row')).toHaveCount(3);
  const [first, second] = await Promise.all([openPhone(owner, { path }), openPhone(partner, { path })]);
  await expect.poll(() => owner.rows('transaction')).toHaveLength(3);

  await first.page.getByTestId('ledger-row').last().click();
  await first.page.getByTestId('entry-delete').click();
  await expect.poll(() => owner.rows('transaction')).toHaveLength(2);
  await late.context.unroute('**/changes');
  for (const { page } of [late, first, second]) {
    await page.goto(path);
    await expect(page.getByTestId('ledger-expense')).toHaveText('₩1,400');
  }
  expect(await owner.rows('transaction')).toHaveLength(2);
});

test("a removed member's copy is cleared from their device", async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  await owner.spend({ amount: '12000', note: 'Anniversary dinner' });
  const { page } = await openPhone(partner);
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');
  expect(await deviceHolds(page, 'Anniversary dinner')).toBe(true);

  await owner.call('DELETE', `/households/current/members/${partner.userId}`);
  await expect(page.getByText(/no longer a member/)).toBeVisible();
  await expect.poll(() => deviceHolds(page, 'Anniversary dinner')).toBe(false);
});

test('a second tab offers to take over, and what the first saved is there', async ({ backend, openPhone }) => {
  const { page, context } = await openPhone(await backend.owner());
  await addExpense(page, '300');
  const second = await context.newPage();
  await second.goto('/');
  await second.getByText('Use it here').click();
  await expect(second.getByTestId('home-expense')).toHaveText('₩300');
  await addExpense(second, '40');

  await page.getByText('Use it here').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩340');
  await expect(second.getByTestId('other-tab')).toBeVisible();
});

test('a reload waits for the last page to let go of the ledger', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000' });
  const phone = await openPhone(owner);
  await expect(phone.page.getByTestId('home-expense')).toHaveText('₩12,000');
  await phone.setOffline(true);

  await phone.page.workers()[0].evaluate('setTimeout(() => { for (;;); })');
  await phone.page.reload();
  await expect(phone.page.getByTestId('home-expense')).toHaveText('₩12,000');
});

test('a first launch that was cut short while it made its files does not block the next', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  await owner.spend({ amount: '12000' });
  const { page } = await openPhone(owner, { path: '/health' });
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('only', { create: true });
  });
  await page.goto('/');
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');
});

test('an idle poll redraws nothing', async ({ demo, openPhone }) => {
  const { page } = await openPhone((await demo.sampleCouple()).owner);
  const nextPoll = () => page.waitForResponse(/\/sync\?.*wait=/);
  await expect(page.getByTestId('home-expense')).toBeVisible();
  await nextPoll();
  const changes = await page.evaluateHandle(() => {
    const seen: string[] = [];
    const observer = new MutationObserver((records) => seen.push(...records.map(({ type }) => type)));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    return seen;
  });
  await nextPoll();
  await nextPoll();
  expect(await changes.jsonValue()).toEqual([]);
});
