import { expect, test } from './support';
import { tap } from './support/entry-form';

test('two members who both record a settlement and a repayment offline make one of each', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  const split_ratio = { [owner.userId]: 60, [partner.userId]: 40 };
  await owner.call('PATCH', '/households/current', { settling_up: true, split_ratio });
  await owner.spend({ amount: '100000' });
  await partner.spend({ amount: '50001' });
  await owner.spend({ amount: '30000', personal: true, owed: { ours: 1, friends: [{ name: 'Aya', amount: null }] } });

  const phones = [await openPhone(owner, { path: '/settle-up' }), await openPhone(partner, { path: '/settle-up' })];
  for (const phone of phones) {
    await expect(phone.page.getByTestId('settling-debt')).toContainText('₩9,999');
    await phone.setOffline(true);
  }
  for (const { page } of phones) {
    await tap(page, 'settling-record');
    await expect(page.getByTestId('settling-even')).toContainText('All settled');
    await tap(page, 'header-back', 'owed-open', 'claim-repaid');
    await expect(page.getByTestId('claim')).toHaveCount(0);
    await tap(page, 'header-back');
    await expect(page.getByTestId('sync-mark')).toBeVisible();
  }

  for (const phone of phones) await phone.setOffline(false);
  for (const { page } of phones) {
    await expect(page.getByTestId('sync-mark')).toHaveCount(0);
    await expect(page.getByTestId('home-expense')).toHaveText('₩165,001');
    await expect(page.getByTestId('settling-open')).toContainText('No one owes anything');
  }
  const entries = await owner.rows('transaction');
  expect(entries.filter(({ settlement }) => settlement)).toMatchObject([{ amount: '9999', member_id: partner.userId }]);
  expect(entries.filter(({ repaid_by }) => repaid_by)).toMatchObject([{ amount: '15000', member_id: owner.userId }]);
  expect(await owner.rows('clash')).toEqual([]);
});
