import { inMonth, readFilter, searched } from './ledger-filter';

const NOW = '2027-03';

test.each([
  [undefined, { month: NOW }],
  [{ month: '2027-13', type: 'gift', member_id: 7, constructor: 'x', limit: 1 }, { month: NOW }],
  [{ text: 'tea' }, { text: 'tea', month: NOW }],
  [{ pending: true }, { pending: true }],
  [
    { month: NOW, category_id: 'none', to: '2027-02-30' },
    { month: NOW, category_id: 'none' },
  ],
  [
    { month: NOW, cycle: '2027-04', billing_day: 15 },
    { cycle: '2027-04', billing_day: 15 },
  ],
])('params %j are read as %j', (params, filter) => {
  expect(readFilter(params, NOW)).toEqual(filter);
});

test('another month keeps the filters and drops the days', () => {
  expect(inMonth({ month: NOW, to: '2027-03-20', type: 'expense' }, '2027-02')).toEqual({
    month: '2027-02',
    type: 'expense',
  });
});

test('a search leaves the month only once something is typed', () => {
  const filter = { month: NOW, type: 'income', text: '' };
  expect(searched(filter, '  ')).toEqual({ month: NOW, type: 'income' });
  expect(searched(filter, ' pay ')).toEqual({ type: 'income', text: 'pay' });
});
