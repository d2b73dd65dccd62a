import fc from 'fast-check';
import {
  changedFields,
  fieldErrors,
  flowOf,
  friendParts,
  openClaims,
  periodRange,
  purchaseRows,
  ratioAmong,
  reckon,
  refundFields,
  repaymentFields,
  repaymentIdOf,
  restate,
  settlementFields,
  settlementIdOf,
  sumOf,
  Transaction,
  typistOf,
  withRate,
  withSpender,
} from '..';
import { book, entriesIn, entry, id, NOW, OWNER, PARTNER, trip } from '../testing/rows';

const THIRD = id('third');
const TODAY = '2027-04-02';
const MARCH = { tripId: null, month: '2027-03', range: periodRange('2027-03', 1) };
const member = (memberId, fields = {}) =>
  ({ id: memberId, joined_at: '2026-01-01T00:00:00.000Z', deleted_at: null, ...fields }) as never;
const couple = (ratio = {}, others: never[] = []) => ({
  home: 'KRW' as const,
  ratio,
  members: [member(OWNER), member(PARTNER), ...others],
});
const SIXTY_FORTY = couple({ [OWNER]: 60, [PARTNER]: 40 });
const paid = (member_id, amount, fields = {}) => entry({ member_id, amount, ...fields });

function settled(scope, entries, sharers) {
  const reckoning = reckon(scope, entries, sharers);
  return [...entries, ...reckoning.debts.map((debt) => entry(settlementFields(scope, reckoning, debt, TODAY)))];
}

describe('paid by', () => {
  test('who typed an entry outlasts every change of its spender', () => {
    const typed = entry();
    const moved = withSpender(withSpender(typed, PARTNER), THIRD);
    expect([moved.member_id, typistOf(moved)]).toEqual([THIRD, OWNER]);
    expect(changedFields('transaction', typed, withSpender(moved, OWNER))).toEqual([]);
  });
});

describe('settling up', () => {
  const worked = [paid(OWNER, '100000'), paid(PARTNER, '50001')];

  test('at 60:40, 100,000 and 50,001 leave the second owing 9,999', () => {
    const { shared, standings, debts } = reckon(MARCH, worked, SIXTY_FORTY);
    expect(shared.amount).toBe(150_001n);
    expect(standings.map(({ part }) => part)).toEqual([90_001n, 60_000n]);
    expect(debts).toEqual([{ from: PARTNER, to: OWNER, amount: 9_999n }]);
  });

  test('refunds lower it, and own entries, income, trips and other months are left out', () => {
    const entries = [
      paid(OWNER, '50000'),
      paid(OWNER, '10000', { type: 'income', refund: true }),
      paid(PARTNER, '70000', { personal: true }),
      paid(PARTNER, '900000', { type: 'income' }),
      paid(PARTNER, '900000', { type: 'transfer' }),
      paid(PARTNER, '30000', { trip_id: id('trip') }),
      paid(PARTNER, '30000', { occurred_on: '2027-04-01' }),
      paid(PARTNER, '30', { currency: 'USD' }),
    ];
    expect(reckon(MARCH, entries, couple())).toMatchObject({
      debts: [{ from: PARTNER, to: OWNER, amount: 20_000n }],
      own: [entries[2]],
      pending: 1,
    });
  });

  test("a refund is left out with a purchase that was marked as someone's own afterwards", () => {
    const coat = paid(OWNER, '89000', { personal: true });
    const refund = paid(OWNER, '30000', { type: 'income', refund: true, refund_of: coat.id });
    expect(reckon(MARCH, [coat, refund], couple()).debts).toEqual([]);
  });

  test('a settlement counts in the month that it settles, and moves no total', () => {
    const entries = settled(MARCH, worked, SIXTY_FORTY);
    const april = { tripId: null, month: '2027-04', range: periodRange('2027-04', 1) };
    expect(fieldErrors(Transaction, entries[2])).toEqual({});
    expect(reckon(MARCH, entries, SIXTY_FORTY).debts).toEqual([]);
    expect(reckon(april, entries, SIXTY_FORTY).debts).toEqual([]);
    expect(flowOf(entries, 'KRW')).toEqual(flowOf(worked, 'KRW'));
  });

  test('a new ratio or member does not reopen what was settled, and a late entry does', () => {
    const entries = settled(MARCH, worked, SIXTY_FORTY);
    const later = couple({}, [member(THIRD)]);
    expect(reckon(MARCH, entries, later).debts).toEqual([]);
    expect(reckon(MARCH, [...entries, paid(OWNER, '1000')], later).debts).toMatchObject([{ amount: 400n }]);
  });

  test('only those who were members then, or paid, take a part', () => {
    const sharers = (fields) => Object.keys(reckon(MARCH, worked, couple({}, [member(THIRD, fields)])).ratio);
    expect(sharers({ joined_at: '2027-04-01T00:00:00.000Z' })).not.toContain(THIRD);
    expect(sharers({ deleted_at: '2027-02-28T00:00:00.000Z' })).not.toContain(THIRD);
    expect(sharers({ deleted_at: '2027-03-10T00:00:00.000Z' })).toContain(THIRD);
    expect(ratioAmong(SIXTY_FORTY.ratio, [OWNER, PARTNER, THIRD])[THIRD]).toBe(50);
  });

  test('a settled trip that is deleted leaves its month settled', () => {
    const scope = { ...MARCH, tripId: id('trip') };
    const onTrip = worked.map((row) => ({ ...row, trip_id: scope.tripId }));
    const entries = settled(scope, onTrip, couple());
    expect(reckon(scope, entries, couple())).toMatchObject({ debts: [], shared: { amount: 150_001n } });
    const detached = entries.map((row) => ({ ...row, trip_id: null }));
    expect(reckon(MARCH, detached, couple())).toMatchObject({ debts: [], shared: { amount: 150_001n } });
  });

  test('a new home currency restates a debt, and leaves a settled month settled', () => {
    const rates = book({ '2027-03-19': { KRW: 1450, JPY: 160 }, [TODAY]: { KRW: 1500, JPY: 150 } });
    const inYen = (entries) => {
      const items = entries.map((row) => ({ entity: 'transaction', row }));
      const restated = entriesIn(restate(items, { home: 'JPY', rates, today: TODAY }));
      return reckon(MARCH, restated, { ...SIXTY_FORTY, home: 'JPY' });
    };
    expect(inYen(worked)).toMatchObject({ currency: 'JPY', debts: [{ amount: 1103n }] });
    expect(inYen(settled(MARCH, worked, SIXTY_FORTY))).toMatchObject({ currency: 'KRW', debts: [] });
  });

  test('both members give a settlement one id, and a debt past the entry cap is paid in parts', () => {
    const debt = { from: PARTNER, to: OWNER, amount: 1_500_000_000n };
    const reverse = { from: OWNER, to: PARTNER, amount: 1n };
    expect(settlementIdOf(MARCH, debt, 0)).toBe(settlementIdOf(MARCH, reverse, 0));
    expect(settlementIdOf(MARCH, debt, 0)).not.toBe(settlementIdOf(MARCH, debt, 1));
    expect(settlementFields(MARCH, reckon(MARCH, worked, couple()), debt, TODAY).amount).toBe('999999999');
  });

  test('balances sum to zero, and paying the debts clears them all', () => {
    const ids = [OWNER, PARTNER, THIRD, id('fourth')];
    const spending = fc.record({
      member_id: fc.constantFrom(...ids),
      amount: fc.integer({ min: 1, max: 9_000_000 }).map(String),
      type: fc.constantFrom('expense', 'expense', 'income'),
      refund: fc.boolean(),
      personal: fc.boolean(),
    });
    const ratios = fc.dictionary(fc.constantFrom(...ids), fc.integer({ min: 0, max: 100 }));
    fc.assert(
      fc.property(fc.array(spending, { maxLength: 20 }), ratios, (rows, ratio) => {
        const sharers = couple(ratio, [member(THIRD)]);
        const entries = rows.map((row) => entry(row));
        const { standings, shared, debts } = reckon(MARCH, entries, sharers);
        expect(sumOf(standings, ({ balance }) => balance)).toBe(0n);
        expect(sumOf(standings, ({ part }) => part)).toBe(shared.amount);
        expect(debts.length).toBeLessThan(standings.length);
        expect(reckon(MARCH, settled(MARCH, entries, sharers), sharers).debts).toEqual([]);
      }),
    );
  });
});

describe('paid for a friend', () => {
  const evenly = (ours, ...names) => ({ ours, friends: names.map((name) => ({ name, amount: null })) });
  const dinner = entry({ amount: '100000', card_id: id('card'), owed: evenly(1, 'Jun', 'Aya') });
  const owing = (purchases, refunds) => openClaims(purchases, refunds).map(({ name, amount }) => [name, amount]);
  const repay = (claim, atHome = false, onTrip?) => {
    const fields = repaymentFields(claim, { today: TODAY, trip: onTrip, atHome });
    return withRate(entry(fields), fields.rate);
  };

  test('even parts round down, and set ones never exceed the expense', () => {
    expect(friendParts(evenly(1, 'Jun', 'Aya'), dinner).map(({ amount }) => amount)).toEqual([33_333n, 33_333n]);
    const set = { ours: 1, friends: ['Jun', 'Aya'].map((name) => ({ name, amount: '70000' })) };
    expect(friendParts(set, dinner).map(({ amount }) => amount)).toEqual([70_000n, 30_000n]);
  });

  test('it is spending until it is repaid, which refunds the payer and not the card', () => {
    const refund = repay(openClaims([dinner], [])[0]);
    expect(fieldErrors(Transaction, refund)).toEqual({});
    expect(refund).toMatchObject({ refund_of: dinner.id, card_id: null, member_id: OWNER, repaid_by: 'Jun' });
    expect(flowOf([dinner], 'KRW').expense.amount).toBe(100_000n);
    expect(flowOf([dinner, refund], 'KRW')).toMatchObject({ expense: { amount: 66_667n }, income: { amount: 0n } });
    expect(owing([dinner], [refund])).toEqual([['Aya', 33_333n]]);
    expect(owing([dinner], [{ ...refund, amount: '30000' }])[0]).toEqual(['Jun', 3_333n]);
  });

  test('no one owes what the shop has refunded', () => {
    expect(owing([dinner], [entry(refundFields(dinner, { today: TODAY, earlier: [], trip: undefined }))])).toEqual([]);
  });

  test('a foreign part is repaid at the price that was paid, in either currency', () => {
    const tokyo = trip({});
    const sushi = entry({ amount: '10000', currency: 'JPY', trip_id: tokyo.id, owed: evenly(1, 'Jun') });
    const [claim] = openClaims([sushi], []);
    expect(repay(claim)).toMatchObject({ amount: '5000', currency: 'JPY', home_amount: '45313' });
    expect(repay(claim, true, tokyo)).toMatchObject({ amount: '45313', currency: 'KRW', trip_segment: 'statement' });
    expect(owing([{ ...sushi, home_amount: '92400' }], [repay(claim, true)])).toEqual([]);
  });

  test('installments are owed once and in full, under one id however the name is spelled', () => {
    const shares = entriesIn(purchaseRows({ ...dinner, owed: evenly(0, 'Jun') }, 3, NOW));
    const [claim] = openClaims(shares, []);
    expect(owing(shares, [])).toEqual([['Jun', 100_000n]]);
    expect(repaymentIdOf({ ...claim, name: 'ＪＵＮ' }, 0)).toBe(repaymentIdOf(claim, 0));
  });

  test.each([
    { owed: evenly(1) },
    { owed: evenly(1, ' ') },
    { owed: { ours: 1, friends: [{ name: 'Jun', amount: '-1' }] } },
    { settlement: { to: PARTNER, month: '2027-13', ratio: {} } },
    { settlement: { to: PARTNER, month: '2027-03', ratio: { [OWNER]: 0.5 } } },
  ])('%j is refused', (fields) => {
    expect(Object.keys(fieldErrors(Transaction, entry(fields)))).toEqual(Object.keys(fields));
  });
});
