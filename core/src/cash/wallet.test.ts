import fc from 'fast-check';
import {
  averageCost,
  carryEntries,
  checkedAgainstStatement,
  countEntry,
  dailyCost,
  exchangeEntries,
  fieldErrors,
  flowOf,
  likelyMatches,
  nextCashId,
  partsOfLine,
  restate,
  splitBilled,
  suggestedRate,
  termsOf,
  Transaction,
  tripSummary,
  tripToday,
  walletsOf,
  withRate,
} from '..';
import { CARD } from '../testing/arbitraries';
import { book, entriesIn, entry, NO_RATES, trip } from '../testing/rows';

const rates = book({ '2027-03-01': { KRW: 1450, JPY: 160, THB: 36.25 } });
const money = (text) => ({ currency: text.slice(0, 3), amount: text.slice(4) || null });

/** A trip's entries, made one after another as a member would. */
class Journey {
  rows = [];
  constructor(fields = {}) {
    this.trip = trip(fields);
  }
  base(fields = {}) {
    const created_at = new Date(Date.UTC(2027, 2, 20, 0, this.rows.length)).toISOString();
    return entry({ trip_id: this.trip.id, trip_segment: 'on_trip', created_at, ...fields });
  }
  wallets = () => walletsOf(this.trip, this.rows, 'KRW');
  wallet = (currency = 'JPY') => this.wallets().get(currency);
  summary = (today = '2027-03-20') => tripSummary(this.trip, this.rows, today, 'KRW');
  change(paid, received, more = {}, known = rates) {
    const terms = { paid: money(paid), received: money(received), withdrawn: false, cardId: null, fee: null, ...more };
    const made = exchangeEntries(this.base(), terms, { rates: known, wallets: this.wallets() });
    expect(made.map((row) => fieldErrors(Transaction, row))).toEqual(made.map(() => ({})));
    this.rows.push(...made);
    return made;
  }
  spend(text, fields = {}) {
    const made = this.base({ ...money(text), ...fields });
    this.rows.push(withRate(made, suggestedRate(made, rates, this.wallets())));
    return this.rows.at(-1).home_amount;
  }
}

const ATM = { withdrawn: true, cardId: CARD, fee: money('JPY 220') };

test('cash spending takes the average cost of the cash on hand, and exchanges are not spending', () => {
  const tokyo = new Journey();
  tokyo.change('KRW 270000', 'JPY 30000');
  expect(tokyo.spend('JPY 20000')).toBe('180000');
  tokyo.change('KRW 110000', 'JPY 10000');
  expect([tokyo.wallet().left, tokyo.summary().total.amount]).toEqual([20000n, 180000n]);
  expect(tokyo.spend('JPY 1500')).toBe('15000');
  expect(tokyo.wallet()).toMatchObject({ received: 40000n, spent: 21500n, left: 18500n });
});

test('each currency has its own cash and rate, and a card uses neither', () => {
  const asia = new Journey();
  asia.change('KRW 410000', 'THB 10000');
  asia.change('KRW 270000', 'JPY 30000');
  const costs = [asia.spend('THB 100'), asia.spend('JPY 100'), asia.spend('THB 100', { card_id: CARD })];
  expect(costs).toEqual(['4100', '900', '4000']);
  expect([asia.wallet('THB').left, asia.wallet().left]).toEqual([990000n, 29900n]);
});

test('a stored cash rate is the first exchange', () => {
  const tokyo = new Journey({ cash_rate: { currency: 'JPY', from: '55000', to: '500000' } });
  expect(tokyo.spend('JPY 1100')).toBe('10000');
  expect(tokyo.spend('EUR 1')).toBe('1450');
  tokyo.change('KRW 110000', 'JPY 6100');
  expect(averageCost(tokyo.wallet())).toMatchObject({ from: '60000', to: '600000' });
});

test('an earlier booking and a statement’s charge take no cash, and a cash refund gives some back', () => {
  const tokyo = new Journey();
  tokyo.change('KRW 270000', 'JPY 30000');
  expect(tokyo.spend('JPY 16000', { trip_segment: 'lodging', occurred_on: '2027-03-02' })).toBe('145000');
  tokyo.spend('JPY 500', { trip_segment: 'statement' });
  tokyo.spend('JPY 300', { type: 'income', refund: true });
  expect(tokyo.wallet().left).toBe(30300n);
});

test('a friend repays in cash during the trip, and some other way after it', () => {
  const tokyo = new Journey();
  tokyo.change('KRW 270000', 'JPY 30000');
  const repaid = { type: 'income', refund: true, repaid_by: 'Sora' };
  tokyo.spend('JPY 1000', repaid);
  tokyo.spend('JPY 2000', { ...repaid, occurred_on: '2027-03-23' });
  expect(tokyo.wallet().left).toBe(31000n);
});

test('an entry dated before a later exchange takes the cost of its own day', () => {
  const tokyo = new Journey({ cash_rate: { currency: 'JPY', from: '10000', to: '90000' } });
  tokyo.change('KRW 110000', 'JPY 10000');
  expect([tokyo.spend('JPY 100'), tokyo.spend('JPY 100', { occurred_on: '2027-03-19' })]).toEqual(['1000', '900']);
});

test('a withdrawal is checked together with its fee, which alone is spending', () => {
  const tokyo = new Journey();
  const [withdrawal, fee] = tokyo.change('KRW', 'JPY 20000', ATM);
  expect(termsOf(withdrawal, [fee])).toEqual({ paid: money('KRW'), received: money('JPY 20000'), ...ATM });
  expect([tokyo.wallet().left, tokyo.summary().total.amount]).toEqual([20000n, 1994n]);
  const { unchecked } = tokyo.summary();
  expect(unchecked).toMatchObject([{ id: withdrawal.id, amount: '20220', home_amount: '183244' }]);
  expect(likelyMatches(entry({ amount: '185000', card_id: CARD }), unchecked)).toEqual(unchecked);

  const billed = splitBilled(partsOfLine(unchecked[0], tokyo.rows), '202200');
  tokyo.rows = tokyo.rows.map((row) => checkedAgainstStatement(row, billed.get(row.id)));
  expect(tokyo.summary()).toMatchObject({
    total: { amount: 2200n },
    unchecked: [],
    checked: [{ home_amount: '202200' }],
  });
  expect(tokyo.spend('JPY 100')).toBe('1000');
});

test('editing a checked withdrawal keeps its check until an amount changes', () => {
  const [made, fee] = new Journey().change('KRW', 'JPY 20000', ATM);
  const checked = checkedAgainstStatement(made, '190000');
  const companions = [{ ...fee, note: 'Airport' }];
  const edited = (more) =>
    exchangeEntries(checked, { ...termsOf(checked, companions), ...more }, { rates, wallets: new Map(), companions });
  expect(edited({})).toEqual([checked, ...companions]);
  expect(edited({ received: money('JPY 21000') })[0].statement_checked).toBe(false);
});

test('a withdrawal with no rate still fills the wallet', () => {
  const tokyo = new Journey();
  tokyo.change('KRW', 'JPY 20000', ATM, NO_RATES);
  expect([tokyo.wallet().left, averageCost(tokyo.wallet())]).toEqual([20000n, null]);
});

test('changing back or into another currency takes cash out at its cost, and spends nothing', () => {
  const asia = new Journey();
  asia.change('KRW 410000', 'THB 10000');
  asia.change('THB 2000', 'KRW 70000');
  asia.change('THB 5000', 'JPY 20000');
  expect([asia.wallet('THB').left, asia.summary().total.amount]).toEqual([300000n, 0n]);
  expect([asia.spend('THB 100'), asia.spend('JPY 20000')]).toEqual(['4100', '205000']);
});

test('a count records the difference, once for two members who both count', () => {
  const tokyo = new Journey();
  tokyo.change('KRW 270000', 'JPY 30000');
  const count = (counted) => countEntry(tokyo.base(), tokyo.wallet(), counted, rates);
  expect(count(30000n)).toBeNull();
  expect(flowOf([count(31000n)], 'KRW').expense.amount).toBe(-9000n);
  tokyo.rows.push(count(28000n));
  expect([tokyo.wallet().left, tokyo.summary().total.amount]).toEqual([28000n, 18000n]);
  const id = nextCashId([tokyo.trip.id, 'count'], []);
  expect(nextCashId([tokyo.trip.id, 'count'], tokyo.rows)).toBe(id);
  expect(nextCashId([tokyo.trip.id, 'count'], [{ id }])).not.toBe(id);
});

test('leftover cash goes into the next trip at its cost', () => {
  const tokyo = new Journey();
  const osaka = new Journey();
  tokyo.change('KRW 270000', 'JPY 30000');
  tokyo.spend('JPY 26000');
  osaka.rows = [...tokyo.rows, ...carryEntries(tokyo.base(), tokyo.wallet(), osaka.trip, rates)];
  tokyo.rows = osaka.rows;
  expect([tokyo.wallet().left, osaka.wallet().left, osaka.spend('JPY 4000')]).toEqual([0n, 4000n, '36000']);
});

test('a change of home currency converts what the cash cost, and changing back restores it', () => {
  const tokyo = new Journey();
  tokyo.change('KRW 290000', 'JPY 30000');
  const into = (home, rows) =>
    entriesIn(
      restate(
        rows.map((row) => ({ entity: 'transaction', row })),
        { home, rates, today: '2027-03-20' },
      ),
    );
  const inEuros = into('EUR', tokyo.rows);
  expect(averageCost(walletsOf(tokyo.trip, inEuros, 'EUR').get('JPY'))).toMatchObject({ from: '30000', to: '200.00' });
  expect(into('KRW', inEuros)).toEqual(tokyo.rows);
});

const anySteps = fc.array(
  fc.record({
    paid: fc.integer({ min: 1000, max: 5_000_000 }),
    received: fc.integer({ min: 100, max: 500_000 }),
    percents: fc.array(fc.integer({ min: 1, max: 100 }), { maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 5 },
);

function lived(steps) {
  const tokyo = new Journey();
  const spendPart = (percent) => {
    const amount = (tokyo.wallet().left * BigInt(percent)) / 100n;
    if (amount > 0n) tokyo.spend(`JPY ${amount}`);
  };
  for (const { paid, received, percents } of steps) {
    tokyo.change(`KRW ${paid}`, `JPY ${received}`);
    percents.forEach(spendPart);
  }
  spendPart(100);
  return tokyo;
}

test('spending all the cash costs what was paid for it, within half a unit an entry', () => {
  fc.assert(
    fc.property(anySteps, (steps) => {
      const tokyo = lived(steps);
      const paid = steps.reduce((sum, step) => sum + step.paid, 0);
      expect(tokyo.wallet().left).toBe(0n);
      expect(Math.abs(Number(tokyo.summary().total.amount) - paid)).toBeLessThanOrEqual(tokyo.rows.length / 2);
    }),
  );
});

test('the wallet is the same in whatever order its entries reach a phone', () => {
  fc.assert(
    fc.property(anySteps, (steps) => {
      const tokyo = lived(steps);
      const byId = tokyo.rows.toSorted((a, b) => a.id.localeCompare(b.id));
      expect(walletsOf(tokyo.trip, byId, 'KRW')).toEqual(tokyo.wallets());
    }),
    { numRuns: 25 },
  );
});

describe('on the third of five days, with a ₩500,000 flight', () => {
  const tokyo = new Journey({ budget: '1000000' });
  tokyo.spend('KRW 500000', { trip_segment: 'flight', occurred_on: '2027-03-01' });
  tokyo.spend('KRW 200000', { occurred_on: '2027-03-18' });
  tokyo.spend('KRW 40000');

  test('today’s spending comes out of this morning’s share', () => {
    expect(tripToday(tokyo.summary(), '2027-03-20')).toMatchObject({ spent: { amount: 40000n }, left: 60000n });
  });

  test('the flight is spread over the whole trip, and the rest over the days so far', () => {
    const on = (day) => dailyCost(tokyo.trip, tokyo.summary(day), day);
    expect(on('2027-03-20')).toMatchObject({ days: 3, all: { amount: 180000n }, onTrip: { amount: 80000n } });
    expect(on('2027-04-20')).toMatchObject({ days: 5, all: { amount: 148000n }, onTrip: { amount: 48000n } });
    expect(on('2027-03-17')).toBeNull();
  });
});
