import {
  alreadyCounted,
  billedFarOff,
  cardSpend,
  checkedAgainstStatement,
  cycleOn,
  likelyMatches,
  manualRate,
  monthSummary,
  tripSummary,
  withoutStatementCheck,
  withRate,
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

test('a billed amount is far off beyond 20% of ₩90,625, either way', () => {
  const farOff = (billed) => billedFarOff(checkedAgainstStatement(dinner, billed));
  expect(['72499', '72500', '108750', '108751'].map(farOff)).toEqual([true, false, false, true]);
});

test.each([
  [{ amount: '10000', currency: 'JPY', card_id: id('another card') }, true],
  [{ amount: '96063' }, true],
  [{ amount: '108750' }, true],
  [{ amount: '108751' }, false],
  [{ amount: '72499' }, false],
  [{ amount: '92400', card_id: id('another card') }, true],
  [{ amount: '92400', card_id: null }, true],
  [{ amount: '108751', card_id: id('another card') }, false],
  [{ amount: '92400', type: 'income' }, false],
])('a charge of %p looks like the entry: %p', (fields, alike) => {
  expect(likelyMatches(paid({ ...fields, trip_segment: 'statement' }), [dinner])).toEqual(alike ? [dinner] : []);
});

test.each([
  ['an entry left on Cash', paid({ amount: '10000', currency: 'JPY', card_id: null }), true],
  ['an entry checked with "Same amount"', checkedAgainstStatement(dinner, '90625'), true],
  ['an entry checked at its own bill', checkedAgainstStatement(dinner, '91000'), false],
  ['a forgotten purchase, added after the trip', { ...dinner, trip_segment: 'statement' }, true],
  [
    'a charge typed with its home amount',
    withRate({ ...dinner, trip_segment: 'statement' }, manualRate('1', '9')),
    false,
  ],
])('whether a charge of ₩92,400 may be the bill for %s', (_, logged, offered) => {
  expect(likelyMatches(paid({ amount: '92400', trip_segment: 'statement' }), [logged])).toEqual(
    offered ? [logged] : [],
  );
});

test('a forgotten ¥8,000 is checked at ₩81,500 like any other entry', () => {
  const forgotten = paid({ amount: '8000', currency: 'JPY', trip_segment: 'statement' });
  const summaryOf = (row) => tripSummary(trip({ id: TRIP }), [row], '2027-04-20', 'KRW');
  expect(summaryOf(forgotten).unchecked).toEqual([forgotten]);
  expect(likelyMatches(paid({ amount: '81500', trip_segment: 'statement' }), [forgotten])).toEqual([forgotten]);
  expect(summaryOf(checkedAgainstStatement(forgotten, '81500')).total.amount).toBe(81500n);
});

test('the same local amount comes first, then what is close on the same card, then on another, then what is further off', () => {
  const yen = (amount, card_id) => paid({ amount, currency: 'JPY', card_id });
  const likeliestFirst = [
    yen('10000', CARD),
    yen('10000', id('another card')),
    yen('10400', CARD),
    yen('10010', id('another card')),
    yen('10001', null),
    yen('11000', CARD),
  ];
  const charge = { ...dinner, trip_segment: 'statement' };
  expect(likelyMatches(charge, [...likeliestFirst].reverse())).toEqual(likeliestFirst);
});

test.each([
  ['an entry checked at that amount', checkedAgainstStatement(dinner, '92400'), true],
  ['an entry checked at a won more', checkedAgainstStatement(dinner, '92401'), false],
  ['a card payment of that amount in won', paid({ amount: '92400', trip_segment: 'flight' }), true],
  ['a cash payment of that amount', paid({ amount: '92400', card_id: null }), true],
  ['an earlier charge of that amount', paid({ amount: '92400', trip_segment: 'statement', card_id: null }), true],
  ['an earlier charge in yen, which is still to check', { ...dinner, trip_segment: 'statement' }, false],
  ['an entry that is still to check', dinner, false],
])('whether a charge of ₩92,400 repeats %s', (_, logged, repeats) => {
  const charge = paid({ amount: '92400', trip_segment: 'statement' });
  expect(alreadyCounted(charge, [logged])).toBe(repeats ? logged : undefined);
});

test.each([
  [{ amount: '1000000' }, { amount: '333334' }, true],
  [{ amount: '1000000' }, { amount: '333300' }, true],
  [{ amount: '1000000' }, { amount: '350001' }, false],
  [{ amount: '1000000' }, { amount: '333333', type: 'income' }, false],
  [{ amount: '100000', currency: 'JPY' }, { amount: '308000' }, true],
  [{ amount: '100000', currency: 'JPY', home_amount: null }, { amount: '33333', currency: 'JPY' }, true],
])('whether %p over three months has a share of %p: %p', (bought, billed, repeats) => {
  const flight = paid({ ...bought, share_count: 3 });
  expect(alreadyCounted(paid({ ...billed, trip_segment: 'statement' }), [flight])).toBe(repeats ? flight : undefined);
});
