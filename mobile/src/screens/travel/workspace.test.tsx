import { screen } from '@testing-library/react-native';

import { renderLedgerHook } from '@test/render-signed-in';
import { eventually, find, press, shows } from '@test/gestures';
import { openApp } from '@test/open-app';
import { CLOSED, createTravellers, inDays, openTrip } from '@test/travellers';
import { useTravelToReopen } from '@/hooks/travel-place';
import { rememberTravel, usePreferences } from '@/stores/preferences';

const place = () => usePreferences.getState().travel;

test('it opens on the one active trip, has the list a step back, and remembers its place until Exit', async () => {
  const family = createTravellers();
  await openApp('', family);
  await press('home-travel-mode');
  await find('trip-total');
  expect(place()).toEqual({ tripId: family.trip.id });

  await press('header-back');
  await shows('trip-card', /Tokyo.*Day 3 of 5/);
  expect(place()).toEqual({ tripId: null });

  await press('travel-exit');
  await eventually(() => expect(place()).toBeNull());
});

test('the list has active trips first, then planned, then closed', async () => {
  const family = createTravellers({ name: 'Paris', ...CLOSED });
  family.spend('1600', { card_id: family.card.id });
  const add = (name, from, to) =>
    family.put('trip', { name, local_currency: 'JPY', start_on: inDays(from), end_on: inDays(to) });
  add('Bali', 1, 4);
  add('Kyoto', -3, 0);
  add('Osaka', 0, 1);
  await openApp('travel', family);

  const cards = [
    /Osaka.*Day 1 of 2/,
    /Kyoto.*Day 4 of 4/,
    /Bali.*Tomorrow/,
    /Paris.*₩14,500.*1 card entry not yet checked/,
  ];
  await eventually(() =>
    cards.forEach((text, at) => expect(screen.getAllByTestId('trip-card')[at]).toHaveTextContent(text)),
  );
});

test('quick add opened by a link has its trip beneath it', async () => {
  const family = createTravellers();
  await openTrip(family, '/add');
  await find('entry-save');
  await press('header-back');
  await shows('trip-total', '₩0');
});

test.each([
  ['during a trip reopens there', {}, true],
  ['after the trip does not', CLOSED, false],
])('an app closed in Travel Mode and opened %s', async (_, dates, reopens) => {
  const family = createTravellers(dates);
  rememberTravel({ tripId: family.trip.id });
  const { result } = await renderLedgerHook(useTravelToReopen, family);
  await eventually(() =>
    expect(result.current).toEqual(reopens ? { screen: 'Trip', params: { id: family.trip.id } } : null),
  );
});
