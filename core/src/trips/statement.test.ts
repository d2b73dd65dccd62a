import {
  cardSpend,
  checkedAgainstStatement,
  cycleOn,
  likelyMatches,
  monthSummary,
  tripSummary,
  withoutStatementCheck,
} from '..';
import { CARD, TRIP } from '../testing/arbitraries';
import { card, entry, id, NO_RATES, trip } from '../testing/rows';

const paid = (fields) => entry({ trip_id: TRIP, trip_segment: 'on_trip', card_id: CARD, ...fields });
const dinner = paid({ amount: '10000', currency: 'JPY' });

test('¥10,000 logged as ₩90,625 and billed ₩92,400 counts once, as ₩92,400, everywhere', () => {
  const rows = [checkedAgainstStatement(dinner, '92400')];
  expect(tripSummary(trip({ id: TRIP }), rows, '2027-04-20', 'KRW')).toMatchObject({
    total: { amount: 92400n },
    segments: { on_trip: { amount: 92400n }, statement: { amount: 0n } },
    unchecked: [],
    statementDifference: 1775n,
  });
  expect(monthSummary(rows, '2027-03', 'KRW').byCategory.get(null).amount).toBe(92400n);
  expect(cardSpend(card({ id: CARD }), cycleOn('2027-03-20', 15), rows, 'KRW').spent.amount).toBe(92400n);
});

test('undoing a check restores the estimate, even after a correction', () => {
  const corrected = checkedAgainstStatement(checkedAgainstStatement(dinner, '924000'), '92400');
  expect(withoutStatementCheck(corrected, NO_RATES)).toEqual(dinner);
});

test.each([
  [{ amount: '10000', currency: 'JPY', card_id: id('another card') }, true],
  [{ amount: '95156' }, true],
  [{ amount: '95157' }, false],
  [{ amount: '92400', card_id: id('another card') }, false],
  [{ amount: '92400', type: 'income' }, false],
])('a charge of %p looks like the entry: %p', (fields, alike) => {
  expect(likelyMatches(paid({ ...fields, trip_segment: 'statement' }), [dinner])).toEqual(alike ? [dinner] : []);
});
