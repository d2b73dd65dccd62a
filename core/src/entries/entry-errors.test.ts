import { entryErrors } from '..';
import { CARD } from '../testing/arbitraries';
import { entry, trip } from '../testing/rows';

const errors = (row, circumstances) => entryErrors(row, { today: '2027-03-23', months: 1, ...circumstances });

test('a typed date may be a year ahead, and no more', () => {
  expect(errors(entry({ occurred_on: '2028-03-23', card_id: CARD }), { months: 36 })).toEqual({});
  expect(errors(entry({ occurred_on: '2028-03-24' }))).toEqual({ occurred_on: 'date_too_far' });
});

test('installments need a card, 36 months at most, and no zero share', () => {
  expect(errors(entry(), { months: 3 })).toEqual({ card_id: 'required' });
  expect(errors(entry({ card_id: CARD }), { months: 37 })).toEqual({ months: 'months_out_of_range' });
  expect(errors(entry({ card_id: CARD, amount: '2' }), { months: 3 })).toEqual({ months: 'share_too_small' });
});

test('a closed trip takes new entries only under Card statements, and its old ones can be edited', () => {
  const closed = trip();
  const meal = entry({ trip_id: closed.id, trip_segment: 'on_trip' });
  expect(errors(meal, { trip: closed })).toEqual({ trip_segment: 'trip_closed' });
  expect(errors({ ...meal, trip_segment: 'statement' }, { trip: closed })).toEqual({});
  expect(errors({ ...meal, note: 'Ramen' }, { trip: closed, previous: meal })).toEqual({});
});

test('an entry that is already in the ledger joins a closed trip under any segment', () => {
  const closed = trip();
  const hotel = entry();
  expect(errors({ ...hotel, trip_id: closed.id, trip_segment: 'lodging' }, { trip: closed, previous: hotel })).toEqual(
    {},
  );
});
