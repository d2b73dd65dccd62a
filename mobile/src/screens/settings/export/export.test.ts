import { DEFAULT_CATEGORIES, newRow } from '@family-ledger/core';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { i18n } from '@/i18n';
import { createFormat } from '@/i18n/formats';
import { csv, ledgerTable, xlsx } from './files';

const names = {
  members: new Map([['mina', { display_name: '민아', deleted_at: null }]]),
  categories: new Map([['food', DEFAULT_CATEGORIES[0]]]),
  cards: new Map([['blue', { name: '=Blue' }]]),
  trips: new Map([['tokyo', { name: '東京' }]]),
};

const entry = (fields) => ({
  ...newRow('transaction', { id: 'e1', occurred_time: '19:05' }),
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

function tableOf(entries, language = 'en') {
  const t = i18n.getFixedT(language);
  return ledgerTable(entries, names, language, createFormat(language, { region: null }, t));
}
const csvOf = (entries, language) => csv(tableOf(entries, language));
const rowsOf = (entries) => parse(csvOf(entries), { header: true }).data;

test("the file is marked as UTF-8 and written in the reader's language", () => {
  const [heading, row] = csvOf([entry({ trip_id: 'tokyo', share_number: 1, share_count: 3 })], 'ja').split('\r\n');
  expect(heading).toMatch(/^\ufeff日付,種類,/);
  expect(row).toBe('2027-03-20,支出,민아,食費,,1000,JPY,9.06250000,9063,KRW,,1,3,東京,,19:05,,e1,,,,,,민아,,,,,');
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

test('a refund says what it is and what it refunds, with its merchant, segment and estimate', () => {
  const refund = entry({
    type: 'income',
    refund: true,
    refund_of: 'e0',
    merchant: 'Loft',
    trip_segment: 'on_trip',
    estimate: { home_amount: '9000' },
  });
  expect(rowsOf([refund])).toMatchObject([
    { Type: 'Refund', 'Refund of': 'e0', Merchant: 'Loft', 'Trip segment': 'On-trip', Estimate: '9000' },
  ]);
});

test('an exchange is a transfer that says what it is to the wallet', () => {
  expect(rowsOf([entry({ type: 'transfer', cash_move: 'withdrawal' })])).toMatchObject([
    { Type: 'Transfer', 'Cash wallet': 'ATM withdrawal', Amount: '1000', 'Home amount': '9063' },
  ]);
});

test('shared costs say who typed, settled, owes and repaid', () => {
  const owed = { ours: 1, friends: ['=Aya', 'Ken'].map((name) => ({ name, amount: null })) };
  const settlement = { to: 'mina', month: '2027-02', ratio: {} };
  const rowOf = (fields) => rowsOf([entry(fields)])[0];
  expect(rowOf({ member_id: 'gone', typed_by: 'mina' })).toMatchObject({ Member: 'Former member', 'Typed by': '민아' });
  expect(rowOf({ personal: true, owed })).toMatchObject({
    'Own expense of': '민아',
    "Friends' parts": "'=Aya 333; Ken 333",
  });
  expect(rowOf({ type: 'transfer', settlement })).toMatchObject({ 'Settled with': '민아', 'Settled month': '2027-02' });
  expect(rowOf({ type: 'income', refund: true, repaid_by: 'Ken' })).toMatchObject({ 'Repaid by': 'Ken' });
});

test('the spreadsheet keeps text as text, and has real dates and numbers', async () => {
  const notes = ['1/2', '007', '=1+1', '<b> & 식비'];
  const files = unzipSync(await xlsx(tableOf(notes.map((note) => entry({ note })))));
  const sheet = strFromU8(files['xl/worksheets/sheet1.xml']);
  const strings = strFromU8(files['xl/sharedStrings.xml']);
  for (const text of ['1/2', '007', '=1+1', '&lt;b&gt; &amp; 식비']) expect(strings).toContain(`>${text}</t>`);
  expect(sheet.match(/<c r="E[2-5]"[^>]* t="s"/g)).toHaveLength(notes.length);
  expect(sheet).toMatch(/<c r="A2"[^>]*><v>46466<\/v>.*<c r="I2"[^>]*><v>9063<\/v>/);
  expect(sheet).not.toContain('<f>');
});
