import fc from 'fast-check';
import { monthSummary, purchaseRows, tripsByStatus, tripStatus, tripSummary } from '..';
import { anyPurchase, CARD, rowsOf, TRIP } from '../testing/arbitraries';
import { entriesIn, entry, NOW, trip } from '../testing/rows';

const tokyo = trip({ id: TRIP, budget: '1000000' });
const summary = (rows) => tripSummary(tokyo, rows, '2027-03-20', 'KRW');
const spent = (fields) => entry({ trip_id: TRIP, trip_segment: 'on_trip', ...fields });

test('a trip is active from its first day through its last', () => {
  const days = ['2027-03-17', '2027-03-18', '2027-03-22', '2027-03-23'];
  expect(days.map((day) => tripStatus(tokyo, day))).toEqual(['planned', 'active', 'active', 'closed']);
});

test('planned trips come soonest first, and closed ones latest first', () => {
  const [a, b, c, d] = ['2026-01-01', '2026-06-01', '2027-06-01', '2027-09-01'].map((day) =>
    trip({ start_on: day, end_on: day }),
  );
  expect(tripsByStatus([d, a, tokyo, c, b], '2027-03-20')).toEqual({
    active: [tokyo],
    planned: [c, d],
    closed: [b, a],
  });
});

test('a flight in installments counts in full on the trip, and one share in the month', () => {
  const shares = entriesIn(purchaseRows(spent({ amount: '900000', card_id: CARD, trip_segment: 'flight' }), 3, NOW));
  expect(summary(shares)).toMatchObject({ total: { amount: 900000n }, entries: [{ amount: '900000' }] });
  expect(monthSummary(shares, '2027-03', 'KRW').travel.amount).toBe(300000n);
});

test('a refund lowers the total, the day and the average', () => {
  const rows = [
    spent({ amount: '10000', currency: 'JPY' }),
    spent({ amount: '1000', currency: 'JPY', type: 'income' }),
  ];
  const { total, days, dailyAverage, allowance, spentIn } = summary(rows);
  expect(total.amount).toBe(81562n);
  expect(days.map((day) => day.total.amount)).toEqual([0n, 0n, 81562n, 0n, 0n]);
  expect([dailyAverage, allowance.perDay, spentIn.get('JPY')]).toEqual([27187n, 306146n, 9000n]);
});

test('segments, categories, members and currencies each add up to the total', () => {
  const sign = { expense: 1n, income: -1n, transfer: 0n };
  fc.assert(
    fc.property(fc.array(anyPurchase, { maxLength: 30 }), (purchases) => {
      const own = purchases.map(({ whole }) => whole).filter((whole) => whole.trip_id && !whole.deleted_at);
      const expected = own.reduce((sum, whole) => sum + BigInt(whole.home_amount ?? 0) * sign[whole.type], 0n);
      const { total, segments, byCategory, byMember, byCurrency } = summary(rowsOf(purchases));
      for (const parts of [
        [total],
        Object.values(segments),
        byCategory.values(),
        byMember.values(),
        byCurrency.values(),
      ]) {
        expect([...parts].reduce((sum, part) => sum + part.amount, 0n)).toBe(expected);
      }
    }),
  );
});
