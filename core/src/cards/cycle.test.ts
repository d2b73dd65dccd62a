import fc from 'fast-check';
import {
  addDays,
  addMonths,
  Card,
  cardSpend,
  correctedCard,
  cycleClosingIn,
  cycleMonthOf,
  cycleOn,
  cycleSearchRange,
  editedCard,
  fieldErrors,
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

test.each([
  ['418000', false, { state: 'toGo', gap: 82000n }],
  ['500000', false, { state: 'reached', gap: 0n }],
  ['600000', false, { state: 'reached', gap: 100000n }],
  ['100000', true, { state: 'ok', gap: 400000n }],
  ['418000', true, { state: 'near', gap: 82000n }],
  ['600000', true, { state: 'over', gap: 100000n }],
])('₩%s against ₩500,000, which is a limit: %s', (amount, goal_is_limit, standing) => {
  expect(spendOn({ goal_is_limit }, [entry({ card_id: CARD, amount })]).standing).toEqual(standing);
});

describe('a new billing day and goal', () => {
  const before = card({ id: CARD });
  const after = editedCard(before, { ...before, billing_day: 5, goal: '300000' }, '2027-03-20');
  const entries = ['2027-03-10', '2027-04-03', '2027-04-10'].map((occurred_on) =>
    entry({ card_id: CARD, occurred_on }),
  );
  const spendIn = (month, row = after) => cardSpend(row, cycleClosingIn(month, row), entries, 'KRW');

  test('hold from the open cycle on, and closed cycles keep their dates, entries and goal', () => {
    expect(['2027-03', '2027-04', '2027-05'].map((month) => spendIn(month))).toMatchObject([
      { cycle: { from: '2027-02-16', to: '2027-03-15' }, spent: { amount: 12000n }, goal: 500000n },
      { cycle: { from: '2027-03-16', to: '2027-04-05' }, spent: { amount: 12000n }, goal: 300000n },
      { cycle: { from: '2027-04-06', to: '2027-05-05' }, spent: { amount: 12000n }, goal: 300000n },
    ]);
    expect(fieldErrors(Card, after)).toEqual({});
  });

  test('leave no trace of a value that never closed a cycle', () => {
    expect(editedCard(after, { ...after, billing_day: 6 }, '2027-03-21').earlier_terms).toEqual(after.earlier_terms);
  });

  test('reach closed cycles only as a correction', () => {
    const corrected = correctedCard(after, '2027-03-20');
    expect(spendIn('2027-03', corrected)).toMatchObject({ cycle: { to: '2027-03-05' }, goal: 300000n });
  });
});

test('whenever the billing day changes, closed cycles stay and every day is in one cycle', () => {
  const anyChange = fc.tuple(fc.integer({ min: 0, max: 70 }), anyBillingDay);
  const property = fc.property(
    anyDay(),
    anyBillingDay,
    fc.array(anyChange, { maxLength: 5 }),
    (start, first, changes) => {
      let today = start;
      let current = card({ billing_day: first });
      for (const [wait, billing_day] of changes) {
        today = addDays(today, wait);
        const closed = cycleClosingIn(addMonths(cycleOn(today, current).month, -1), current);
        current = editedCard(current, { ...current, billing_day }, today);
        const open = cycleOn(today, current);
        expect(cycleClosingIn(closed.month, current)).toEqual(closed);
        expect(inRange(today, open)).toBe(true);
        expect(cycleClosingIn(addMonths(open.month, 1), current).from).toBe(addDays(open.to, 1));
      }
    },
  );
  fc.assert(property);
});
