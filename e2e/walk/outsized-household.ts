import { addDays, addMonths, firstDay, monthOf, TRIP_SEGMENTS } from '@family-ledger/core';
import { type Backend, type Client, today } from '../support';

const long = (kind: string) => `${kind} with a name that goes on and on and on`.slice(0, 40).trim();

/** A household whose names are as long as they may be, and whose figures have nine digits and more. Gives its owner. */
export async function outsizedHousehold(backend: Backend): Promise<Client> {
  const owner = await backend.owner({ name: long('Household'), display_name: long('Owner') });
  const partner = await owner.invite(long('Partner'));
  const day = today();
  const amount = '888888888';
  const month = firstDay(monthOf(day));

  const category = await owner.add('category', { name: long('Category'), kind: 'expense', icon: 'cart', color: 'red' });
  const card = await owner.add('card', { name: long('Card'), billing_day: 31, goal: amount });
  const dates = { start_on: addDays(day, -12), end_on: addDays(day, 12) };
  const trip = await owner.add('trip', { name: long('Trip'), ...dates, local_currency: 'IDR', budget: amount });
  const account = await owner.add('asset_account', { name: long('Account'), kind: 'real_estate', currency: 'IDR' });
  await owner.add('asset_snapshot', { account_id: account.id, as_of: day, balance: '888888888888888' });
  await owner.add('budget', { category_id: category.id, month, amount });

  const spending = { amount, category_id: category.id, card_id: card.id };
  await owner.add('recurring_rule', {
    ...spending,
    name: long('Rule'),
    type: 'expense',
    day_of_month: 31,
    start_month: firstDay(addMonths(monthOf(day), 1)),
  });
  await owner.spend({ ...spending, note: long('Note') }, { months: 36 });
  await owner.spend({ amount, type: 'income' });
  for (const trip_segment of TRIP_SEGMENTS) {
    await partner.spend({
      ...spending,
      currency: trip_segment === 'flight' ? 'JPY' : 'IDR',
      trip_id: trip.id,
      trip_segment,
    });
  }
  return owner;
}
