import fc from 'fast-check';
import {
  addDays,
  addMonths,
  cardSpend,
  cycleClosingIn,
  cycleMonthOf,
  cycleOn,
  cycleSearchRange,
  inRange,
  purchaseRows,
} from '..';
import { anyDay, CARD } from '../testing/arbitraries';
import { card, entriesIn, entry, NOW } from '../testing/rows';

const anyBillingDay = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 }));
const spendOn = (fields, entries) =>
  cardSpend(card({ id: CARD, ...fields }), cycleOn('2027-03-20', 15), entries, 'KRW');

test('with billing day 15, on the 20th, the 16th counts and the 15th does not', () => {
  const on = (occurred_on, amount, type = 'expense') => entry({ card_id: CARD, occurred_on, amount, type });
  const entries = [on('2027-03-15', '70000'), on('2027-03-16', '100000'), on('2027-03-17', '5', 'transfer'), entry()];
  expect(spendOn({}, entries)).toMatchObject({
    cycle: { from: '2027-03-16', to: '2027-04-15' },
    spent: { amount: 100000n },
    progress: { percent: 20, state: 'ok' },
  });
});

test('progress stops at 999%, and a goal of 0 has none', () => {
  const entries = [entry({ card_id: CARD })];
  expect(spendOn({ goal: '100' }, entries).progress).toEqual({ percent: 999, fill: 1, state: 'over' });
  expect(spendOn({ goal: '0' }, entries).progress).toBeNull();
});

test.each([29, 30, 31])('billing day %i clamps to the end of February', (day) => {
  expect(cycleClosingIn('2027-02', day).to).toBe('2027-02-28');
  expect(cycleClosingIn('2027-03', day).from).toBe('2027-03-01');
});

test('cycles cover every day exactly once', () => {
  fc.assert(
    fc.property(anyDay(), anyBillingDay, (day, billingDay) => {
      const cycle = cycleOn(day, billingDay);
      expect(inRange(day, cycle)).toBe(true);
      expect(cycleClosingIn(addMonths(cycle.month, 1), billingDay).from).toBe(addDays(cycle.to, 1));
    }),
  );
});

test('each cycle holds exactly one share, and looks for it on the right dates', () => {
  const property = fc.property(anyDay(), anyBillingDay, (occurred_on, billingDay) => {
    const first = cycleOn(occurred_on, billingDay).month;
    entriesIn(purchaseRows(entry({ occurred_on, card_id: CARD }), 14, NOW)).forEach((share, index) => {
      expect(cycleMonthOf(share, billingDay)).toBe(addMonths(first, index));
      expect(inRange(share.occurred_on, cycleSearchRange(addMonths(first, index)))).toBe(true);
    });
  });
  fc.assert(property, { examples: [['2027-01-31', 30]] });
});
