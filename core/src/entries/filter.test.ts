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
])('searching for %p finds %p', (text, note) => expect(matcherFor({ text })(entry({ note }))).toBe(true));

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
  [{ type: 'expense' }, undefined],
])('on 20 March, a new entry for %p is dated %p', (filter, day) => {
  expect(dayWithin(filter, '2027-03-20')).toBe(day);
});
