import { DEFAULT_CATEGORIES } from '@family-ledger/core';
import { parse } from 'papaparse';

import { i18n } from '@/i18n';
import { createFormat } from '@/i18n/formats';
import { ledgerCsv } from './ledger-csv';

const names = {
  members: new Map([['mina', { display_name: '민아', deleted_at: null }]]),
  categories: new Map([['food', DEFAULT_CATEGORIES[0]]]),
  cards: new Map([['blue', { name: '=Blue' }]]),
  trips: new Map([['tokyo', { name: '東京' }]]),
};

const entry = (fields) => ({
  occurred_on: '2027-03-20',
  created_at: '2027-03-20T10:00:00.000Z',
  type: 'expense',
  member_id: 'mina',
  category_id: 'food',
  note: '',
  amount: '1000',
  currency: 'JPY',
  rate_to_home: '9.06250000',
  home_amount: '9063',
  home_currency: 'KRW',
  ...fields,
});

function csvOf(entries, language = 'en') {
  const t = i18n.getFixedT(language);
  return ledgerCsv(entries, names, t, createFormat(language, { region: null }, t));
}
const rowsOf = (entries) => parse(csvOf(entries), { header: true }).data;

test("the file is marked as UTF-8 and written in the reader's language", () => {
  const [heading, row] = csvOf([entry({ trip_id: 'tokyo', share_number: 1, share_count: 3 })], 'ja').split('\r\n');
  expect(heading).toMatch(/^\ufeff日付,種類,/);
  expect(row).toBe('2027-03-20,支出,민아,食費,,1000,JPY,9.06250000,9063,KRW,,1,3,東京');
});

test.each(['=1+1', '+82 10', '-5', '@sum', '＝1', ' =1', '=1\n+2'])('a note of %j stays text', (note) => {
  expect(rowsOf([entry({ note, card_id: 'blue' })])[0]).toMatchObject({ Note: `'${note}`, Card: "'=Blue" });
});

test('commas, quotes and line breaks stay inside their cell', () => {
  expect(rowsOf([entry({ note: 'a, "b"\nc' })])).toMatchObject([{ Note: 'a, "b"\nc', Amount: '1000' }]);
});

test('rows run from the oldest, and a pending amount is blank rather than 0', () => {
  const pending = entry({ occurred_on: '2027-01-02', home_amount: null, rate_to_home: null });
  expect(rowsOf([entry(), pending]).map((row) => [row.Date, row['Home amount']])).toEqual([
    ['2027-01-02', ''],
    ['2027-03-20', '9063'],
  ]);
});
