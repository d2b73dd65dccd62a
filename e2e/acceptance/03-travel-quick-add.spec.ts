import { expect, test } from '../support';
import { keyIn, tap } from '../support/entry-form';
import { addTrip } from '../support/travel';

test('check 3: at EUR→KRW 1450 and EUR→JPY 160, a quick add of 1,000 JPY shows ₩9,063', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner({ home_currency: 'KRW' });
  await addTrip(owner);
  const { page } = await openPhone(owner);

  await tap(page, 'home-travel-mode', 'trip-quick-add');
  await keyIn(page, '1000');
  await expect(page.getByTestId('entry-home-amount')).toHaveText('₩9,063');
  await expect(page.getByTestId('entry-rate')).toContainText('¥100 = ₩906.25 · rate as of');

  await tap(page, 'entry-save');
  await expect(page.getByTestId('trip-total')).toHaveText('₩9,063');
  await expect
    .poll(() => owner.rows('transaction'))
    .toMatchObject([{ amount: '1000', currency: 'JPY', home_amount: '9063', trip_segment: 'on_trip' }]);
});
