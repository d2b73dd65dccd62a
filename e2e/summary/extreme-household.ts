import { addDays, addMonths, ASSET_KINDS, firstDay, monthOf } from '@family-ledger/core';
import { type Backend, type Client, today } from '../support';

const NAMES = [
  'Wolfeschlegelstein Hausenbergerdorff Sr. ',
  '우리 가족 겨울 여행 생활비 ',
  'わが家の長い名前の生活防衛資金',
];
const longName = (index: number) => `${index} ${NAMES[index % NAMES.length]?.repeat(4)}`.slice(0, 39).concat('W');

export interface ExtremeHousehold {
  owner: Client;
  /** The words that its members wrote. */
  written: string[];
}

/** Six members, eight cards, 40-character names and 13-digit figures. */
export async function extremeHousehold(backend: Backend): Promise<ExtremeHousehold> {
  const day = today();
  const month = monthOf(today());
  const owner = await backend.owner({ home_currency: 'IDR', display_name: longName(0) });
  const members = [owner];
  for (let index = 1; index < 6; index++) members.push(await owner.invite(longName(index)));

  const category = await owner.add('category', { name: longName(1), icon: 'home', color: 'indigo' });
  await owner.add('budget', { category_id: category.id, amount: '999999999999' });
  const dates = { start_on: addDays(day, -99), end_on: addDays(day, 99) };
  const trip = await owner.add('trip', { name: longName(0), local_currency: 'EUR', ...dates });
  const large = { amount: '47654321.09', currency: 'EUR' } as const;
  for (let index = 0; index < 8; index++) {
    const goal = ['0', '1000', '999999999999'][index % 3];
    const card = await owner.add('card', { name: longName(index), billing_day: 31 - index * 4, goal });
    const trip_id = index % 2 === 0 ? trip.id : null;
    const fields = { ...large, note: longName(index), card_id: card.id, category_id: category.id, trip_id };
    for (const times of [1, 2]) await members[(index + times) % 6]?.spend(fields);
  }
  for (const times of [1, 2]) await owner.spend({ ...large, type: 'income', note: longName(times) });
  await owner.spend({ amount: '1000', occurred_on: firstDay(addMonths(month, -1)) });
  await owner.add('recurring_rule', { name: longName(2), amount: '999999999', day_of_month: 31 });

  for (const [index, kind] of [...ASSET_KINDS, ...ASSET_KINDS].entries()) {
    const currency = index === 2 ? 'USD' : 'IDR';
    const target = { target_balance: kind === 'loan' ? '0' : '98765432109876', target_on: addDays(day, 99) };
    const account = await owner.add('asset_account', { name: longName(index), kind, currency, ...target });
    for (const ago of index === 5 ? [9] : [11, 6, 0]) {
      const size = index === 2 ? '987654321.09' : `${ago === 6 ? 9 : 4}876543210987`;
      const balance = index === 7 || (ago === 11 && index > 0) ? `-${size}` : size;
      await owner.add('asset_snapshot', { account_id: account.id, as_of: firstDay(addMonths(month, -ago)), balance });
    }
  }
  return { owner, written: Array.from({ length: 2 * ASSET_KINDS.length }, (_, index) => longName(index)) };
}
