import { dayWithin, matcherFor, NONE } from '..';
import { CARD } from '../testing/arbitraries';
import { entry, NOW } from '../testing/rows';

test.each([
  ['coffee', 'Iced COFFEE'],
  ['ＡＢＣ', 'abc mart'],
  ['김밥'.normalize('NFD'), '참치김밥'],
  ['ﾗｰﾒﾝ', '味噌ラーメン'],
  ['らーめん', 'ラーメン'],
  ['mart abc', 'abc mart'],
  ['cafe', 'Café'],
  ['PHỞ', 'pho bo'],
  ['ㅅㅌㅂㅅ', '강남 스타벅스'],
  ['ㄱㄴ 스타', '강남 스타벅스'],
  ['25', 'GS25'],
])('searching for %p finds %p', (text, note) => expect(matcherFor({ text })(entry({ note }))).toBe(true));

test.each([
  ['かき', 'かぎ'],
  ['밥', '바보'],
  ['ㅅㅂ', '스타벅스'],
])('searching for %p does not find %p', (text, note) => expect(matcherFor({ text })(entry({ note }))).toBe(false));

test('an amount is found whole, as spent or at home, however it is typed', () => {
  const abroad = entry({ amount: '7.50', currency: 'EUR', home_amount: '10900' });
  const finds = (text) => matcherFor({ text })(abroad);
  expect(['10900', '10,900', '₩10,900', '10900원', '１０９００', '7.5', '7,50'].filter(finds)).toHaveLength(7);
  expect(['1090', '900', '109000', '75', '7'].filter(finds)).toEqual([]);
});

test('a card is found by its name', () => {
  const matches = matcherFor({ text: 'ㅅㅎ' }, { [CARD]: '신한카드' });
  expect([entry({ card_id: CARD }), entry()].map(matches)).toEqual([true, false]);
});

test('a merchant is selected whole, and rules and installments are the fixed costs', () => {
  const shops = ['ＧＳ 25', 'GS25 Plus', null].map((merchant) => entry({ merchant }));
  expect(shops.map(matcherFor({ merchant: 'gs25' }))).toEqual([true, false, false]);
  const costs = [entry({ recurring_id: CARD }), entry({ installment_id: CARD }), entry()];
  expect(costs.map(matcherFor({ fixed: 'fixed' }))).toEqual([true, true, false]);
  expect(costs.map(matcherFor({ fixed: 'variable' }))).toEqual([false, false, true]);
});

test('a search is text, not a pattern', () => expect(matcherFor({ text: '.*' })(entry({ note: 'Lunch' }))).toBe(false));

test('every field that is set must match, and a deleted entry never does', () => {
  const matches = matcherFor({ month: '2027-03', to: '2027-03-20', card_id: NONE });
  const others = [{ occurred_on: '2027-02-28' }, { occurred_on: '2027-03-21' }, { card_id: CARD }, { deleted_at: NOW }];
  expect(matches(entry())).toBe(true);
  expect(others.map((fields) => entry(fields)).some(matches)).toBe(false);
});

test.each([
  [{ month: '2027-02' }, '2027-02-28'],
  [{ month: '2027-04' }, '2027-04-01'],
  [{ month: '2027-02', to: '2027-02-20' }, '2027-02-20'],
  [{ cycle: '2027-03', billing_day: 15 }, '2027-03-15'],
  [{ month: '2027-03' }, undefined],
  [{ month: '2027-03', start_day: 25 }, '2027-03-25'],
  [{ month: '2027-02', start_day: 25 }, undefined],
  [{ type: 'expense' }, undefined],
])('on 20 March, a new entry for %p is dated %p', (filter, day) => {
  expect(dayWithin(filter, '2027-03-20')).toBe(day);
});
