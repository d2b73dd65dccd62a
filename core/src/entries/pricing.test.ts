import {
  checkedAgainstStatement,
  fillPending,
  flowChange,
  isApproximate,
  purchaseRows,
  repricings,
  withAmount,
  withCard,
  withRate,
} from '..';
import { CARD } from '../testing/arbitraries';
import { book, column, entriesIn, entry, NO_RATES, NOW, SPEC_RATES } from '../testing/rows';

const yen = (fields, rates) => entry({ amount: '1000', currency: 'JPY', ...fields }, rates);

test('editing the amount keeps the rate', () => {
  expect(withAmount(yen(), '2000')).toMatchObject({ home_amount: '18125', rate: yen().rate });
});

test('editing the amount of a checked entry unchecks it, at the rate of its estimate', () => {
  const unchecked = { home_amount: '18125', rate: yen().rate, statement_checked: false, estimate: null };
  expect(withAmount(checkedAgainstStatement(yen(), '9240'), '2000')).toMatchObject(unchecked);
  expect(withAmount(checkedAgainstStatement(yen({}, NO_RATES), '9240'), '2000', yen().rate)).toMatchObject(unchecked);
});

test('filling prices a purchase as one, and leaves updated_at alone', () => {
  const shares = entriesIn(purchaseRows(yen({ amount: '100000', card_id: CARD }, NO_RATES), 3, NOW));
  const filled = fillPending([...shares, entry(), entry({ currency: 'USD' })], SPEC_RATES);
  expect(column(filled, 'home_amount')).toEqual(['302084', '302083', '302083']);
  expect(column(filled, 'updated_at')).toEqual(column(shares, 'updated_at'));
});

test('a rate more than a week away is approximate', () => {
  const days = ['2027-03-26', '2027-03-27', '2027-03-12', '2027-03-11'];
  expect(days.map((occurred_on) => isApproximate(yen({ occurred_on })))).toEqual([false, true, false, true]);
});

test('only an approximate entry with a closer rate is offered an update, with its difference', () => {
  const near = yen();
  const far = yen({ occurred_on: '2027-04-20' });
  expect(repricings([near, far], SPEC_RATES)).toEqual([]);
  const closer = book({ '2027-03-20': { KRW: 1500, JPY: 150 }, '2027-04-19': { KRW: 1500, JPY: 150 } });
  expect(repricings([near, far], closer)).toMatchObject([{ before: far, after: { home_amount: '10000' } }]);
  expect(flowChange(repricings([near, far], closer), 'KRW')).toEqual({ expense: 937n, income: 0n });
});

test('a refund counts against the difference, and income beside it', () => {
  const later = (fields) => yen({ occurred_on: '2027-04-20', ...fields });
  const entries = [
    later({ amount: '20000' }),
    later({ amount: '15000', type: 'income', refund: true }),
    later({ type: 'income' }),
  ];
  const closer = book({ '2027-04-19': { KRW: 1500, JPY: 150 } });
  expect(flowChange(repricings(entries, closer), 'KRW')).toEqual({ expense: 4688n, income: 937n });
});

test("a cash entry that moves to a card takes its day's rate, and no other change of card reprices", () => {
  const cash = withRate(yen(), { from: '30000', to: '270000', as_of: null, source: 'cash' });
  expect(withCard(cash, CARD, SPEC_RATES)).toMatchObject({ card_id: CARD, home_amount: '9063' });
  expect(withCard(cash, null, SPEC_RATES)).toEqual(cash);
  const typed = withRate(yen(), { ...cash.rate, source: 'manual' });
  expect(withCard(typed, CARD, SPEC_RATES)).toEqual({ ...typed, card_id: CARD });
});
