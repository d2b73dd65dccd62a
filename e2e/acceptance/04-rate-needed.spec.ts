import { expect, test } from '../support';
import { saveEntry, tap } from '../support/entry-form';
import { addTrip, fillQuickAdd } from '../support/travel';

test('check 4: offline with no rates, a trip expense saves, shows "Rate needed" and fills in after reconnecting', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner({ home_currency: 'KRW' });
  await addTrip(owner);
  const phone = await openPhone(owner, { prepare: (context) => context.route('**/rates*', (route) => route.abort()) });
  const { page } = phone;
  await tap(page, 'home-travel-mode');
  await phone.setOffline(true);

  await fillQuickAdd(page, '1000');
  await expect(page.getByTestId('entry-home-amount')).toHaveText('Rate needed');
  await saveEntry(page);
  const row = page.getByTestId('entry-row');
  await expect(row).toContainText('Rate needed');
  await expect(page.getByTestId('needs-rate').first()).toContainText('+1 needs a rate');

  await page.reload();
  await expect(row).toContainText('Rate needed');

  await phone.context.unroute('**/rates*');
  await phone.setOffline(false);
  await expect(row).toContainText('₩9,063');
  await expect(page.getByTestId('trip-total')).toHaveText('₩9,063');
  await expect(page.getByTestId('needs-rate')).toHaveCount(0);
});
