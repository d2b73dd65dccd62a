import { addDays, localDay } from '@family-ledger/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFamily } from '@test/family';
import { eventually, findText, keyIn, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';

const MARCH = { occurred_on: '2025-03-10' };
const rowCount = (count) => eventually(() => expect(screen.queryAllByTestId('ledger-row')).toHaveLength(count));

test('totals leave out transfers, and say how many entries still need a rate', async () => {
  const family = createFamily();
  family.putEntry({ ...MARCH, amount: '12000' });
  family.putEntry({ ...MARCH, amount: '50000', type: 'transfer' });
  family.putEntry({ ...MARCH, amount: '1000', currency: 'JPY', note: 'Ramen', member_id: family.partner.id });
  await openApp('ledger?month=2025-03', family);
  await shows('ledger-net', '−₩12,000');
  await shows('day-total', '₩12,000');

  fireEvent.press(screen.getByRole('button', { name: /needs a rate/ }));
  await rowCount(1);
  expect(screen.getByTestId('ledger-row')).toHaveAccessibleName(
    /^Ramen, No category, ¥1,000, Rate needed, Jun, Mar 10, 2025$/,
  );
});

test('a row says that it is upcoming, recurring and approximate', async () => {
  const family = createFamily();
  const rule = family.put('recurring_rule', {
    name: 'Music',
    amount: '1000',
    day_of_month: 1,
    start_month: '2099-01-01',
  });
  const rate = { from: '160', to: '1450', as_of: '2025-01-10', source: 'table' };
  const occurred_on = addDays(localDay(new Date()), 1);
  const price = { rate, rate_to_home: '9.06250000', home_amount: '9063' };
  family.putEntry({ amount: '1000', currency: 'JPY', ...price, occurred_on, recurring_id: rule.id });
  await openApp('ledger?type=expense', family);
  await shows('ledger-row', /Upcoming.*≈ ₩9,063/);
  expect(screen.getByTestId('ledger-row')).toHaveAccessibleName(/Approximate.*Recurring, Upcoming$/);
});

test('an entry added offline shows at once, marked as waiting', async () => {
  const family = createFamily();
  await openApp('ledger', family);
  await findText('Add your first entry.');
  family.backend.offline = true;
  await press('ledger-add');
  await keyIn('4500');
  await press('entry-save');
  await shows('ledger-row', /Couldn't save, will retry.*₩4,500/);
});

test('an entry added from a past month lands on its last day, in view', async () => {
  const family = createFamily();
  await openApp('ledger?month=2025-03', family);
  await press('ledger-add');
  await keyIn('4500');
  await press('entry-save');
  await shows('ledger-row', /₩4,500/);
  await eventually(() => expect(family.ledger.rows('transaction')).toMatchObject([{ occurred_on: '2025-03-31' }]));
});

test('a swipe to the right brings the month before', async () => {
  const family = createFamily();
  family.putEntry(MARCH);
  await openApp('ledger?month=2025-04', family);
  await findText('Nothing recorded in April 2025.');
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 120, translationY: 10 }]));
  await shows('month-title', 'March 2025');
  await rowCount(1);
});

test('closing the search goes back to the month, and forgets the text', async () => {
  const family = createFamily();
  family.putEntry({ ...MARCH, note: 'Bakery' });
  await openApp('ledger', family);
  await press('ledger-search');
  await typeIn('ledger-search-text', 'ＢＡＫＥ');
  await rowCount(1);
  await press('ledger-search-close');
  await rowCount(0);
  await press('ledger-search');
  expect(screen.getByTestId('ledger-search-text')).toHaveDisplayValue('');
});
