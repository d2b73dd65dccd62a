import { v5 } from 'uuid';
import { DEFAULT_CATEGORIES, newRow, priceOn, RateBook } from '..';

export const id = (name) => v5(name, v5.URL);
export const HOUSEHOLD = id('household');
export const OWNER = id('owner');
export const PARTNER = id('partner');
export const NOW = '2027-03-20T09:00:00.000Z';

export const book = (tables) =>
  new RateBook(Object.entries(tables).map(([asOf, rates]) => ({ base: 'EUR', asOf, rates })));
export const SPEC_RATES = book({ '2027-03-19': { KRW: 1450, JPY: 160 } });
export const NO_RATES = book({});

let serial = 0;
const make = (entity, defaults) => (fields) =>
  newRow(entity, { id: id(`row ${serial++}`), household_id: HOUSEHOLD, updated_at: NOW, ...defaults, ...fields });

const home_currency = 'KRW';
export const card = make('card', { owner_id: OWNER, name: 'Card', billing_day: 15, goal: '500000', home_currency });
export const category = make('category', DEFAULT_CATEGORIES[0]);
export const account = make('asset_account', { owner_id: OWNER, name: 'Savings', kind: 'savings', currency: 'KRW' });
export const trip = make('trip', {
  name: 'Tokyo',
  start_on: '2027-03-18',
  end_on: '2027-03-22',
  local_currency: 'JPY',
  home_currency,
});
export const rule = make('recurring_rule', {
  member_id: OWNER,
  name: 'Rent',
  amount: '500000',
  currency: 'KRW',
  day_of_month: 25,
  start_month: '2027-02-01',
});

const unpriced = make('transaction', {
  member_id: OWNER,
  type: 'expense',
  amount: '12000',
  currency: 'KRW',
  home_currency,
  occurred_on: '2027-03-20',
  created_at: NOW,
});

export function entry(fields = {}, rates = SPEC_RATES) {
  const row = unpriced(fields);
  return { ...row, ...priceOn(row, row.home_currency, row.occurred_on, rates), ...fields };
}

export const entriesIn = (items) => items.filter(({ entity }) => entity === 'transaction').map(({ row }) => row);
export const liveEntriesIn = (items) => entriesIn(items).filter((row) => row.deleted_at === null);
export const column = (rows, field) => rows.map((row) => row[field]);
