import { expect, test } from '../support';
import { keyIn, pickOption, tap } from '../support/entry-form';

test('check 6: a 100,000 card purchase over 3 months is 33,334, 33,333 and 33,333 in consecutive months', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner({ home_currency: 'KRW' });
  await owner.add('card', { name: 'Blue', billing_day: 15, goal: '500000' });
  const { page } = await openPhone(owner, { now: '2026-11-20T12:00:00+09:00' });

  await tap(page, 'home-add');
  await keyIn(page, '100000');
  await expect(page.getByTestId('entry-months')).toHaveCount(0);
  await pickOption(page, 'entry-card', 'Blue');
  await tap(page, 'entry-months', 'number-3');
  await expect(page.getByTestId('installments-preview')).toHaveText('₩33,334 first, then ₩33,333 a month');
  await tap(page, 'installments-done', 'entry-save', 'tab-ledger');

  for (const [month, share] of [
    ['November 2026', /1\/3.*₩33,334/],
    ['December 2026', /2\/3.*₩33,333/],
    ['January 2027', /3\/3.*₩33,333/],
  ] as const) {
    await expect(page.getByTestId('month-title')).toHaveText(month);
    await expect(page.getByTestId('ledger-row')).toHaveText([share]);
    await tap(page, 'month-next');
  }
  await expect(page.getByTestId('ledger-row')).toHaveCount(0);

  const stored = async () => (await owner.rows('transaction')).map((row) => `${row.occurred_on} ${row.amount}`).sort();
  await expect.poll(stored).toEqual(['2026-11-20 33334', '2026-12-20 33333', '2027-01-20 33333']);
});
