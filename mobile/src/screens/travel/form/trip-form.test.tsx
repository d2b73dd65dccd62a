import { monthsBetween } from '@family-ledger/core';
import { screen } from '@testing-library/react-native';

import { createFamily } from '@test/render-signed-in';
import { eventually, find, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { createTravellers, inDays, openTrip } from '@test/travellers';

/** Pages the calendar from the month of `shown` to the day, and taps it. */
async function tapDay(day, shown) {
  const months = monthsBetween(shown, day);
  await press(...Array(Math.abs(months)).fill(months < 0 ? 'calendar-previous' : 'calendar-next'), `day-${day}`);
}

test('a new trip says what is missing, and opens once it is saved', async () => {
  const family = createFamily();
  await openApp('travel', family);
  await press('trip-new', 'trip-save');
  await eventually(() => expect(screen.getAllByRole('alert')).toHaveLength(3));

  await typeIn('trip-name', 'Bangkok');
  await press('trip-start');
  await tapDay(inDays(10), inDays(0));
  await tapDay(inDays(13), inDays(10));
  await press('range-done');
  await press('trip-currency', 'currency-THB');
  await typeIn('trip-budget', '800,000');
  await press('trip-save');

  await shows('trip-perDay', '₩200,000');
  await eventually(() =>
    expect(family.ledger.rows('trip')).toMatchObject([{ name: 'Bangkok', local_currency: 'THB', budget: '800000' }]),
  );
  await press('header-back');
  await shows('trip-card', /Bangkok.*In 10 days/);
});

test('an end before the start is refused in place, and what was typed stays', async () => {
  const family = createTravellers();
  await openTrip(family);
  await press('trip-edit');
  await typeIn('trip-name', 'Osaka');
  await press('trip-end');
  await tapDay(inDays(-3), family.trip.end_on);
  await press('trip-save');

  expect(await screen.findByText("The end can't be before the start.")).toBeVisible();
  expect(screen.getByTestId('trip-name')).toHaveDisplayValue('Osaka');
  expect(family.ledger.rows('trip')).toMatchObject([{ name: 'Tokyo' }]);
});

test('deleting asks first, and keeps the entries, detached', async () => {
  const family = createTravellers();
  family.spend('1600');
  await openTrip(family);
  await press('trip-edit', 'trip-delete');
  expect(await screen.findByText('Delete “Tokyo”?')).toBeVisible();
  await press('dialog-cancel', 'trip-delete', 'dialog-confirm');

  await find('trip-new');
  await eventually(() => expect(family.stored()).toMatchObject([{ home_amount: '14500', trip_id: null }]));
});
