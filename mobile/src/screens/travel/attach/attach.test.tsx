import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';

import { eventually, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { CLOSED, createTravellers, inDays, openTrip } from '@test/travellers';

const AT_HOME = { trip_id: null, trip_segment: null, currency: 'KRW' };
const choose = async (name) =>
  fireEvent.press((await screen.findAllByRole('checkbox', { name }, { timeout: 15_000 }))[0]);

test('several entries are attached at once, and one share brings its whole purchase', async () => {
  const family = createTravellers();
  family.spend('900000', { ...AT_HOME, note: 'Air tickets', card_id: family.card.id, occurred_on: inDays(-70) }, 3);
  family.spend('40000', { ...AT_HOME, note: 'Seat upgrade', occurred_on: inDays(0) });
  family.spend('7000', { ...AT_HOME, note: 'Milk', occurred_on: inDays(0) });
  await openTrip(family);

  await press('trip-attach');
  await choose(/Seat upgrade/);
  await typeIn('attach-search', 'tickets');
  await choose(/Air tickets/);
  await press('attach-segment', 'segment-flight');
  await shows('attach-apply', 'Attach 2 entries');
  await press('attach-apply');

  await shows('trip-total-flight', '₩940,000');
  await eventually(() => expect(family.stored().filter((entry) => entry.trip_segment === 'flight')).toHaveLength(4));
});

test('a detached entry stays in the ledger, and Undo brings it back to the trip', async () => {
  const family = createTravellers();
  family.spend('1600', { note: 'Ramen' });
  family.spend('3200', { note: 'Sushi' });
  await openTrip(family);

  await press('trip-attach', 'attach-mode-detach');
  await choose(/Ramen/);
  await press('attach-apply');
  await shows('trip-total', '₩29,000');
  await eventually(() => expect(family.stored().find(({ note }) => note === 'Ramen')).toMatchObject({ trip_id: null }));

  await press('toast-action');
  await shows('trip-total', '₩43,500');
});

test('a chosen entry that a partner attaches to another trip drops out of the choice', async () => {
  const family = createTravellers();
  const taxi = family.spend('40000', { ...AT_HOME, note: 'Taxi', occurred_on: inDays(0) });
  family.spend('7000', { ...AT_HOME, note: 'Milk', occurred_on: inDays(0) });
  const osaka = family.put('trip', { ...family.trip, id: randomUUID(), name: 'Osaka' });
  await openTrip(family);
  await press('trip-attach');
  await choose(/Taxi/);
  await choose(/Milk/);

  family.putEntry({ ...taxi, trip_id: osaka.id, trip_segment: 'on_trip' });
  await shows('attach-apply', 'Attach 1 entry');
  await press('attach-apply');
  await shows('trip-total', '₩7,000');
  expect(family.ledger.get('transaction', taxi.id).trip_id).toBe(osaka.id);
});

function forgottenDinner() {
  const family = createTravellers(CLOSED);
  const dinner = family.spend('10000', { ...AT_HOME, currency: 'JPY', note: 'Dinner', card_id: family.card.id });
  return { family, dinner };
}

test.each([
  ['overview', 'on_trip'],
  ['statement', 'on_trip'],
  ['lodging', 'lodging'],
])('from a closed trip’s %s an entry is attached under %s, and can be checked', async (view, segment) => {
  await openTrip(forgottenDinner().family, `?segment=${view}`);
  await press('trip-attach');
  await typeIn('attach-search', 'Dinner');
  await choose(/Dinner/);
  await press('attach-apply');
  await shows(`trip-total-${segment}`, '₩90,625');
  await press('trip-tab-statement');
  await shows('statement-unchecked', /Estimate ₩90,625/);
});

test('the entry form moves a saved entry into any segment of a closed trip', async () => {
  const { family, dinner } = forgottenDinner();
  await openApp(`entry/${dinner.id}`, family);
  await press('entry-trip');
  await pressText('Tokyo');
  await shows('entry-segment', 'On-trip');
  await press('entry-segment', 'segment-lodging', 'entry-save');
  await eventually(() => expect(family.stored()).toMatchObject([{ trip_id: family.trip.id, trip_segment: 'lodging' }]));
});

test('attaching income says that it becomes a refund', async () => {
  const family = createTravellers();
  family.spend('3000000', { ...AT_HOME, type: 'income', note: 'Pay', occurred_on: inDays(0) });
  await openTrip(family);
  await press('trip-attach');
  await choose(/Pay/);
  await shows('attach-income', /1 income entry becomes a refund/);
});
