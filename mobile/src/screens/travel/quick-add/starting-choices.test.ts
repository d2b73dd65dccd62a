import { newRow } from '@family-ledger/core';

import { startingChoices } from './starting-choices';

const trip = newRow('trip', { home_currency: 'KRW', local_currency: 'JPY' });
const mina = { memberId: 'mina', lastCardId: 'groceries', isUsable: (id) => id !== 'archived' };
const spent = (day, fields) =>
  newRow('transaction', {
    type: 'expense',
    member_id: 'mina',
    trip_segment: 'on_trip',
    currency: 'JPY',
    home_currency: 'KRW',
    created_at: `2027-03-${day}T03:00:00.000Z`,
    ...fields,
  });

test('a first flight starts in the home currency, and a later one in that of the last', () => {
  const currency = (segment, entries) => startingChoices(trip, segment, entries, mina).currency;
  expect(currency('flight', [spent(18)])).toBe('KRW');
  expect(currency('flight', [spent(18, { trip_segment: 'flight', currency: 'USD' })])).toBe('USD');
  expect(currency('lodging', [])).toBe('JPY');
});

test('a charge starts on the card last used on the trip: the member’s own, else anyone’s', () => {
  const card = (...entries) => startingChoices(trip, 'statement', entries, mina).cardId;
  const juns = spent(22, { member_id: 'jun', card_id: 'green' });
  const checked = spent(19, { card_id: 'miles', statement_checked: true });
  expect(card(spent(18, { card_id: 'blue' }), checked, spent(20), spent(21, { card_id: 'archived' }), juns)).toBe(
    'miles',
  );
  expect(card(spent(20), juns)).toBe('green');
  expect(card(spent(20))).toBe('groceries');
});
