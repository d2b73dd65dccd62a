import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { eventually, find, keyIn, press, shows, typeIn } from '@test/gestures';
import { CLOSED, createTravellers, inDays, openTrip } from '@test/travellers';

test('a flight in installments counts in full, a refund lowers the total, and the budget is spread over the days left', async () => {
  const family = createTravellers({ budget: '1000000' });
  family.spend(
    '600000',
    { currency: 'KRW', trip_segment: 'flight', card_id: family.card.id, occurred_on: inDays(-5) },
    3,
  );
  family.spend('16000');
  family.spend('1600', { type: 'income', occurred_on: inDays(-1) });
  await openTrip(family);

  await shows('trip-total', '₩730,500');
  await shows('trip-total-flight', '₩600,000');
  await shows('trip-total-on_trip', '₩130,500');
  await shows('trip-left', '₩269,500');
  await shows('trip-perDay', '₩89,833');
  await shows('trip-today', '₩0');
  await shows('trip-today-left', '₩89,833');
  await press('trip-overview');
  await shows('trip-daily-average', '₩43,500');

  await press('trip-tab-flight');
  await shows('entry-row', /3 months.*₩600,000/);
});

test('a trip over its budget says by how much, and allows nothing per day', async () => {
  const family = createTravellers({ budget: '100000' });
  family.spend('16000');
  await openTrip(family);
  await shows('trip-over', '₩45,000');
  expect(screen.queryByTestId('trip-perDay')).toBeNull();
});

test('a closed trip opens as a recap that can be shared, and takes only charges', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const family = createTravellers({ ...CLOSED, budget: '200000' });
  family.spend('16000', { category_id: family.category('food').id });
  family.spend('30000', { currency: 'KRW', trip_segment: 'lodging', member_id: family.partner.id });
  await openTrip(family);

  await find('trip-daily-average');
  await press('trip-share');
  expect(share.mock.calls[0][0].message.split('\n\n').slice(1)).toEqual([
    'Total: ₩175,000\nUnder budget: ₩25,000\nDaily average: ₩29,000',
    'Flights: ₩0\nLodging: ₩30,000\nOn-trip: ₩145,000\nCard statements: ₩0',
    'By category\nFood: ₩145,000\nNo category: ₩30,000',
    'By member\nMina: ₩145,000\nJun: ₩30,000',
    'By currency\nJapanese yen: ¥16,000 → ₩145,000\nSouth Korean won: ₩30,000',
  ]);

  await press('trip-tab-on_trip');
  expect(screen.getByText(/takes new entries only under Card statements/)).toBeVisible();
  await press('trip-quick-add');
  await shows('entry-segment', 'Card statements');
});

test('an exchange refuses zero, then prices new cash entries and leaves card entries alone', async () => {
  const family = createTravellers();
  await openTrip(family);
  await press('trip-cash', 'exchange-add');
  await typeIn('exchange-paid', '500,000');
  await typeIn('exchange-received', '0');
  await press('exchange-save');
  expect(screen.getByText('Enter an amount greater than 0.')).toBeVisible();
  expect(screen.getByTestId('exchange-paid')).toHaveDisplayValue('500,000');

  await typeIn('exchange-received', '55000');
  await shows('exchange-quote', '¥100 = ₩909.09');
  await press('exchange-save');
  await eventually(() => expect(screen.queryByTestId('exchange-save')).toBeNull());

  await press('header-back');
  await shows('trip-cash-left', '¥55,000');
  await press('trip-quick-add');
  await keyIn('1100');
  await shows('entry-home-amount', '₩10,000');
  await shows('entry-cash-left', '¥53,900');
  await press('entry-card');
  fireEvent.press(await screen.findByRole('radio', { name: 'Miles' }));
  await shows('entry-home-amount', '₩9,969');
});

test('a stored cash rate is the first exchange, and editing it makes it an entry', async () => {
  const family = createTravellers({ cash_rate: { currency: 'JPY', from: '55000', to: '500000' } });
  family.spend('5000');
  await openTrip(family, '/cash');
  await shows('wallet-left', '¥50,000');
  await press('exchange-stored');
  await typeIn('exchange-received', '56000');
  await press('exchange-save');
  await shows('wallet-left', '¥51,000');
  await eventually(() => expect(family.ledger.rows('trip')[0].cash_rate).toBeNull());

  await press('exchange-row', 'exchange-delete');
  await find('exchange-add');
  await eventually(() => expect(family.stored()).toHaveLength(1));
});

test('a count that was undone can be made again', async () => {
  const family = createTravellers({ cash_rate: { currency: 'JPY', from: '10000', to: '90000' } });
  await openTrip(family, '/cash');
  async function count(amount: string) {
    await press('wallet-count');
    await typeIn('count-amount', amount);
    await press('count-save');
  }
  await count('9000');
  await shows('wallet-left', '¥9,000');
  await eventually(() => expect(family.stored()).toHaveLength(1));
  await press('toast-action');
  await eventually(() => expect(family.stored()).toEqual([]));
  await count('0');
  await eventually(() => expect(family.stored()).toMatchObject([{ amount: '10000', home_amount: '90000' }]));
});

test.each([
  ['is marked', -30, 1],
  ['is not marked', -2, 0],
])('the total %s as approximate with an entry %i days from today', async (_, days, marks) => {
  const family = createTravellers();
  family.spend('1000', { occurred_on: inDays(days) });
  await openTrip(family);
  await shows('trip-total', '₩9,063');
  expect(screen.queryAllByTestId('trip-approximate')).toHaveLength(marks);
});
