import { monthOf, toTimestamp } from '@family-ledger/core';
import { act, screen } from '@testing-library/react-native';

import { SPEC_RATES } from '@test/family';
import { eventually, findText, keyIn, press, shows } from '@test/gestures';
import { openApp } from '@test/open-app';
import { createTravellers, inDays, openTrip } from '@test/travellers';
import { useTodayStore } from '@/stores/today';

test('an expense takes two taps and its digits, and Undo takes it back', async () => {
  const family = createTravellers();
  await openTrip(family);
  await press('trip-quick-add');
  await keyIn('1000');
  await shows('entry-home-amount', '₩9,063');
  await press('entry-save');
  await shows('trip-total-on_trip', '₩9,063');
  await press('toast-action');
  await shows('trip-total', '₩0');
});

test('a save that cannot be sent is confirmed as being on this device', async () => {
  const family = createTravellers();
  await openTrip(family);
  await press('trip-quick-add', 'key-1', 'entry-save');
  await findText('Saved');
  await eventually(() => expect(family.stored()).toHaveLength(1));

  await press('trip-quick-add', 'key-2');
  family.backend.offline = true;
  await press('entry-save');
  await findText('Saved on this device');
  await shows('unsent-mark', /Couldn't save, will retry/);
  await press('trip-quick-add', 'key-3', 'entry-save');
  await findText('Saved on this device');
});

test('an entry begun on the trip’s last day is saved on that day after midnight', async () => {
  const family = createTravellers({ end_on: inDays(0) });
  await openTrip(family);
  await press('trip-quick-add');
  await keyIn('1000');
  act(() => useTodayStore.setState({ today: inDays(1) }));
  await press('entry-segment', 'segment-lodging', 'entry-save');
  await eventually(() => expect(family.stored()).toMatchObject([{ occurred_on: inDays(0), trip_segment: 'lodging' }]));
});

test('a table that is dated in the future prices nothing today', async () => {
  const family = createTravellers();
  family.backend.setRates(SPEC_RATES, { base: 'EUR', asOf: inDays(400), rates: { KRW: 3000, JPY: 100 } });
  await openTrip(family);
  await press('trip-quick-add');
  await keyIn('1000');
  await shows('entry-home-amount', '₩9,063');
});

test('it starts with the currency and card of the member’s own last expense', async () => {
  const family = createTravellers();
  const ago = (minutes) => toTimestamp(Date.now() - minutes * 60_000);
  family.spend('500', { created_at: ago(30) });
  family.spend('12', { created_at: ago(20), currency: 'USD', card_id: family.card.id });
  family.spend('900', { created_at: ago(10), member_id: family.partner.id });
  await openTrip(family);
  await press('trip-quick-add');
  await shows('entry-currency', /USD/);
  await shows('entry-card', /Miles/);
  expect(screen.getByTestId('key-point')).toBeVisible();
});

test('a refund takes an expense category, and lowers the total', async () => {
  const family = createTravellers();
  family.spend('16000');
  await openTrip(family);
  await press('trip-quick-add', 'entry-refund');
  await keyIn('1600');
  expect(screen.queryByTestId('category-salary')).toBeNull();
  await press('category-food', 'entry-save');
  await shows('trip-total', '₩130,500');
  await eventually(() =>
    expect(family.stored().at(-1)).toMatchObject({
      type: 'income',
      refund: true,
      category_id: family.category('food').id,
    }),
  );
});

test.each([
  ['follows the segment', ['entry-segment', 'segment-on_trip'], undefined],
  ['comes back with the segment', ['entry-segment', 'segment-on_trip', 'entry-segment', 'segment-flight'], 'travel'],
  ['stays once chosen', ['category-food', 'entry-segment', 'segment-flight', 'entry-refund', 'entry-refund'], 'food'],
])('the category %s', async (_, taps, category) => {
  const family = createTravellers();
  await openTrip(family, '?segment=lodging');
  await press('trip-quick-add', ...taps, 'key-5', 'entry-save');
  const category_id = category ? family.category(category).id : null;
  await eventually(() => expect(family.stored()).toMatchObject([{ category_id }]));
});

test('another segment brings its currency until an amount is typed, and leaves the card alone', async () => {
  const family = createTravellers();
  family.spend('500', { card_id: family.card.id });
  await openTrip(family);
  await press('trip-quick-add', 'entry-segment', 'segment-flight', 'key-5');
  await shows('entry-card', /Miles/);
  await press('entry-segment', 'segment-lodging');
  await shows('entry-amount', '₩5');
});

test('an entry saved under another segment is shown there', async () => {
  await openTrip(createTravellers());
  await press('trip-quick-add', 'entry-segment', 'segment-lodging');
  await keyIn('16000');
  await press('entry-save');
  await shows('entry-row', /₩145,000/);
  expect(screen.getByTestId('trip-tab-lodging')).toBeSelected();
});

test.each([
  ['a division by zero', ['8', 'divide', '0'], "Can't divide by 0."],
  ['an amount over the cap', [...'1000000000'], 'The amount must be under 1,000,000,000.'],
])('%s gets a message in place, and can be corrected', async (_, keys, message) => {
  await openTrip(createTravellers());
  await press('trip-quick-add', ...keys.map((key) => `key-${key}`));
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByTestId('entry-save')).toBeDisabled();
  await press('key-backspace');
  expect(screen.getByTestId('entry-save')).toBeEnabled();
});

test('a stay without a note is titled by its segment', async () => {
  const family = createTravellers();
  family.spend('30000', { trip_segment: 'lodging', category_id: family.category('travel').id });
  await openApp(`ledger?month=${monthOf(family.trip.start_on)}`, family);
  await shows('ledger-row', /Lodging/);
});

test('an expense with neither a note nor a category is titled by its segment', async () => {
  const family = createTravellers();
  family.spend('1000');
  await openTrip(family);
  await shows('entry-row', /On-trip/);
  expect(screen.queryByText('No category')).toBeNull();
});
