import {
  checkedAgainstStatement,
  manualRate,
  newRow,
  purchaseOf,
  RateBook,
  walletsOf,
  withRate,
} from '@family-ledger/core';

import { choicesOf, drafted } from './draft';

const table = (asOf, JPY) => ({ base: 'EUR', asOf, rates: { KRW: 1450, JPY, USD: 1.25 } });
const rates = new RateBook([table('2027-03-01', 200), table('2027-03-19', 160)]);
const blank = newRow('transaction', {
  type: 'expense',
  currency: 'JPY',
  home_currency: 'KRW',
  occurred_on: '2027-03-20',
});
const trip = newRow('trip', {
  id: 'tokyo',
  home_currency: 'KRW',
  cash_rate: { currency: 'JPY', from: '55000', to: '500000' },
});
const savedAt = (rate) => withRate({ ...blank, amount: '1000' }, rate);

const ledger = { rates, cards: new Set(['blue']), categories: new Set(['food']) };
const written = (choices, around = {}) =>
  drafted(blank, { ...choicesOf(blank, 1), keyed: '1000', ...choices }, { ...ledger, ...around });
const edited = (saved, choices) =>
  drafted(saved, { ...choicesOf(saved, 1), ...choices }, { ...ledger, previous: purchaseOf([saved]) }).entry;

describe('a new entry', () => {
  test('takes the rate of its own day', () => {
    expect(written({}).entry.home_amount).toBe('9063');
    expect(written({ day: '2027-03-10' }).entry.home_amount).toBe('7250');
  });

  test('waits for a rate when there is none, and can still be saved', () => {
    expect(written({}, { rates: new RateBook() })).toMatchObject({ entry: { home_amount: null }, amountError: null });
  });

  test('takes its trip’s cash rate only without a card', () => {
    const wallets = walletsOf(trip, [], 'KRW');
    expect(written({}, { trip, wallets }).entry.home_amount).toBe('9091');
    expect(written({ cardId: 'blue' }, { trip, wallets }).entry.home_amount).toBe('9063');
  });

  test('is detached from a trip that is gone', () => {
    expect(written({ tripId: 'tokyo', segment: 'on_trip' }).entry).toMatchObject({ trip_id: null, trip_segment: null });
  });

  test('names no card or category that is gone', () => {
    expect(written({ cardId: 'green', categoryId: 'pets', months: 3 })).toMatchObject({
      entry: { card_id: null, category_id: null },
      months: 1,
    });
  });

  test('drops a typed rate with its currency', () => {
    const rate = { currency: 'JPY', home: 'KRW', rate: manualRate('100', '920') };
    expect(written({ rate }).entry.home_amount).toBe('9200');
    expect(written({ rate, currency: 'USD' }).entry.home_amount).toBe('1160000');
  });

  test('has installments only as an expense on a card', () => {
    const months = (choices) => written({ months: 3, cardId: 'blue', ...choices }).months;
    expect([months({}), months({ cardId: null }), months({ type: 'income' })]).toEqual([3, 1, 1]);
  });

  test('is refused when its home amount is too large to store', () => {
    expect(written({ keyed: '999999999', currency: 'USD' }).amountError).toBe('home_amount_too_large');
  });
});

describe('a saved entry', () => {
  const saved = savedAt(manualRate('100', '900'));

  test('is not repriced by its note, category, card or date', () => {
    const choices = { note: 'Ramen', categoryId: 'food', cardId: 'blue', day: '2027-03-02' };
    expect(edited(saved, choices)).toMatchObject({ note: 'Ramen', home_amount: '9000', rate: saved.rate });
  });

  test('keeps its rate for a new amount, and not for a new currency', () => {
    expect(edited(saved, { keyed: '1000×2' }).home_amount).toBe('18000');
    expect(edited(saved, { currency: 'USD' }).home_amount).toBe('1160000');
  });

  test('that was pending takes the rate now known', () => {
    expect(edited(savedAt(null), { note: 'Ramen' }).home_amount).toBe('9063');
  });

  test('stays checked against its statement until its rate is changed', () => {
    const billed = checkedAgainstStatement(saved, '9240');
    expect(edited(billed, { note: 'Ramen' })).toMatchObject({ home_amount: '9240', statement_checked: true });
    const repriced = edited(billed, { rate: { currency: 'JPY', home: 'KRW', rate: null } });
    expect(repriced).toMatchObject({ home_amount: '9063', statement_checked: false, estimate: null });
  });
});

test("a saved cash entry that moves to a card takes its day's rate", () => {
  const cash = savedAt({ from: '55000', to: '500000', as_of: null, source: 'cash' });
  expect(edited(cash, { cardId: 'blue' }).home_amount).toBe('9063');
  expect(edited(cash, { note: 'Ramen' }).home_amount).toBe('9091');
});
