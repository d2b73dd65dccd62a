import { addMonths, firstDay, monthOf } from '@family-ledger/core';
import { screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, keyIn, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { inDays } from '@test/travellers';

const rowCount = (count) => eventually(() => expect(screen.queryAllByTestId('ledger-row')).toHaveLength(count));

test('a day of the calendar opens its entries, and Add starts on it', async () => {
  const family = createFamily();
  family.putEntry({ occurred_on: '2025-03-10', amount: '12000' });
  family.putEntry({ occurred_on: '2025-03-12', amount: '500', type: 'income' });
  family.put('trip', { name: 'Osaka', start_on: '2025-03-11', end_on: '2025-03-12', local_currency: 'JPY' });
  await openApp('ledger?month=2025-03', family);
  await press('ledger-calendar-toggle');
  await shows('calendar-no-spending', '21 days with no spending');
  expect(screen.getByTestId('calendar-2025-03-12')).toHaveAccessibleName(/Osaka, Income ₩500, No spending$/);

  await press('calendar-2025-03-10');
  await shows('ledger-row', /₩12,000/);
  await press('calendar-2025-03-20', 'calendar-add');
  await keyIn('4500');
  await press('entry-save');
  await shows('calendar-2025-03-20', /4,500/);
  await shows('calendar-no-spending', '20 days with no spending');
});

test('a rule shows on its coming day, and is in no total', async () => {
  const family = createFamily();
  const month = addMonths(monthOf(inDays(0)), 1);
  family.put('recurring_rule', { name: 'Rent', amount: '9000', day_of_month: 5, start_month: firstDay(month) });
  await openApp(`ledger?view=calendar&month=${month}`, family);
  await press(`calendar-${month}-05`);
  await shows('calendar-expected', /Rent.*₩9,000/);
  await shows('ledger-expense', '₩0');
});

test('a new start day moves the Ledger, its calendar, Home and Budgets alike', async () => {
  const family = createFamily();
  const category_id = family.category('food').id;
  const spent = { '2025-01-24': '1', '2025-01-25': '20', '2025-02-24': '300', '2025-02-25': '4000' };
  for (const [occurred_on, amount] of Object.entries(spent)) family.putEntry({ occurred_on, amount, category_id });
  family.put('budget', { category_id, month: '2025-01-01', amount: '1000' });
  await openApp('settings', family);
  await press('settings-start-day', 'start-day-25', 'start-day-save');
  await shows('settings-start-day', /25th/);

  await press('tab-home', 'month-choose');
  while (!screen.queryByTestId('month-2025-01')) await press('year-previous');
  await press('month-2025-01');
  await shows('home-expense', '₩320');
  await shows('month-dates', 'Jan 25 – Feb 24');
  await shows('home-budget-left', /₩680/);

  await press('home-net');
  await shows('ledger-expense', '₩320');
  await press('ledger-calendar-toggle');
  await find('calendar-2025-02-24');
  expect(screen.queryByTestId('calendar-2025-01-24')).toBeNull();
});

test('a search finds amounts, initials and cards in any month', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Crédit Bleu', billing_day: 15 });
  family.putEntry({ occurred_on: '2024-03-10', amount: '10900', merchant: '스타벅스' });
  family.putEntry({ occurred_on: '2025-03-10', amount: '109000', card_id: card.id });
  await openApp('ledger', family);
  await press('ledger-search');
  for (const [text, total] of Object.entries({ '10,900': '₩10,900', credit: '₩109,000', ㅅㅌㅂㅅ: '₩10,900' })) {
    await typeIn('ledger-search-text', text);
    await shows('ledger-expense', total);
    await rowCount(1);
  }
});
