import { fitMerchant, merchantSearch, merchantsOf, usualMerchants } from '..';
import { entry, id } from '../testing/rows';

const visits = (...names: string[]) =>
  names.map((merchant, index) => entry({ merchant, occurred_on: `2027-03-${10 + index}` }));
const namesOf = (merchants: { name: string }[]) => merchants.map(({ name }) => name);

test('a name is kept on one line and within the limit', () => {
  expect(fitMerchant('  Mill\n Cafe ')).toBe('Mill Cafe');
  expect(fitMerchant(' ')).toBeNull();
  expect(fitMerchant('🍜'.repeat(150))).toBe('🍜'.repeat(100));
});

test('a merchant has its last spelling, category and card', () => {
  const entries = [
    entry({ merchant: 'ＭＩＬＬ cafe', occurred_on: '2027-03-01', category_id: id('cafe'), card_id: id('old') }),
    entry({ merchant: 'Mill Cafe', occurred_on: '2027-03-02', card_id: id('new') }),
    entry({ merchant: 'Employer', type: 'income' }),
  ];
  expect(merchantsOf(entries, 'expense')).toMatchObject([
    { name: 'Mill Cafe', uses: 2, category_id: id('cafe'), card_id: id('new') },
  ]);
});

test('the usual merchants are the most used and the latest', () => {
  const merchants = merchantsOf(visits('A', 'A', 'A', 'B', 'B', 'C', 'D', 'E'), 'expense');
  expect(namesOf(usualMerchants(merchants, 3))).toEqual(['A', 'E', 'B']);
});

test('typing finds a merchant in any width, kana, half-typed Hangul or by initials', () => {
  const search = merchantSearch(merchantsOf(visits('스타빵집', 'ミナト書房', 'Mill Cafe', 'Old Mill'), 'expense'));
  expect(namesOf(search('ｍｉｌ', 5))).toEqual(['Mill Cafe', 'Old Mill']);
  expect(namesOf(search('みなと', 5))).toEqual(['ミナト書房']);
  for (const typed of ['ㅅ', '슽', '스타', 'ㅅㅌㅃ']) expect(namesOf(search(typed, 5))).toEqual(['스타빵집']);
});
