import { fieldErrors, isUpcoming, localWallTime, NO_TIME, purchaseRows, timeOf, timeTypedAt, Transaction } from '..';
import { entriesIn, entry, id, NOW } from '../testing/rows';

const MORNING = new Date(2027, 2, 20, 10, 18);
const shownTime = (row) => timeOf(row, localWallTime);

test("last night's dinner, typed this morning, has no time", () => {
  expect(timeTypedAt(localWallTime(MORNING), '2027-03-20')).toBe('10:18');
  expect(shownTime(entry({ occurred_time: timeTypedAt(localWallTime(MORNING), '2027-03-19') }))).toBeNull();
});

test('the time is the one where it was spent, whenever and wherever that was', () => {
  expect(shownTime(entry({ occurred_time: '13:00', created_at: '2027-03-20T04:00:00.000Z' }))).toBe('13:00');
});

test("an older row keeps the reader's zone, unless it was typed on another day or generated", () => {
  const created_at = MORNING.toISOString();
  expect(shownTime(entry({ created_at }))).toBe('10:18');
  expect(shownTime(entry({ created_at, occurred_on: '2027-03-19' }))).toBeNull();
  expect(shownTime(entry({ created_at, recurring_id: id('rent') }))).toBeNull();
});

test('only the first share of a purchase has its time', () => {
  const rows = purchaseRows(entry({ occurred_time: '13:00', card_id: id('card') }), 3, NOW);
  expect(entriesIn(rows).map(timeOf)).toEqual(['13:00', null, null]);
});

test('what a partner has just spent further east is not upcoming', () => {
  expect(isUpcoming(entry({ occurred_time: '08:30' }), '2027-03-19')).toBe(false);
  expect(isUpcoming(entry({ occurred_time: NO_TIME }), '2027-03-19')).toBe(true);
  expect(isUpcoming(entry({ occurred_time: '08:30' }), '2027-03-10')).toBe(true);
  expect(isUpcoming(entry({ occurred_time: NO_TIME }), '2027-03-20')).toBe(false);
});

test.each(['24:00', '9:30', '09:30:00', 930])('%p is no time', (occurred_time) => {
  expect(fieldErrors(Transaction, entry({ occurred_time }))).toEqual({ occurred_time: 'invalid_value' });
});
