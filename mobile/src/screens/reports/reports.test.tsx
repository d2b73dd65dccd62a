import { budgetRow, snapshotRow } from '@family-ledger/core';
import { createFamily } from '@test/family';
import { openApp } from '@test/open-app';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { layOutColumns } from './column-geometry';
import { readPeriod } from './period';

// The details are drawn at low priority, which takes a while on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

const shows = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
const tap = async (testID) => fireEvent.press(await screen.findByTestId(testID));

/** January and February 2025, with a budget, a trip and a bank account. */
function twoMonths() {
  const family = createFamily();
  const food = family.category('food');
  const trip = family.put('trip', {
    name: 'Jeju',
    start_on: '2025-02-10',
    end_on: '2025-02-12',
    local_currency: 'KRW',
  });
  const bank = family.put('asset_account', { name: 'Bank', kind: 'savings' });
  const stamped = (row) => ({ ...row, updated_at: bank.updated_at });
  family.put('budget', stamped(budgetRow(food, '2025-01', '100000', 'KRW')));
  family.put('asset_snapshot', stamped(snapshotRow(bank, '2025-01-31', '1000000')));
  family.put('asset_snapshot', stamped(snapshotRow(bank, '2025-02-28', '1700000')));
  family.putEntry({ amount: '80000', occurred_on: '2025-01-20', category_id: food.id });
  family.putEntry({ amount: '150000', occurred_on: '2025-02-03', category_id: food.id, merchant: 'Corner Grill' });
  family.putEntry({ amount: '30000', occurred_on: '2025-02-04', category_id: food.id, type: 'income', refund: true });
  family.putEntry({
    amount: '20000',
    occurred_on: '2025-02-11',
    trip_id: trip.id,
    trip_segment: 'on_trip',
    member_id: family.partner.id,
  });
  family.putEntry({ amount: '700000', occurred_on: '2025-02-26', type: 'income' });
  return { family, food };
}

test("a year's report follows the ledger, a member and the start day, and a figure opens its entries", async () => {
  const { family } = twoMonths();
  await openApp('reports?year=2025', family);
  await shows('report-expense', '₩220,000');
  await shows('report-income', '₩700,000');
  await shows('report-worth-saved', '+₩560,000');
  await shows('report-worth-other', '+₩140,000');

  await act(async () => void family.putEntry({ amount: '5000', occurred_on: '2025-12-31' }));
  await shows('report-expense', '₩225,000');
  await shows('report-category-none', '₩25,000');
  await act(async () => void family.backend.households.update(family.me, { month_start_day: 25 }));
  await shows('report-expense', '₩145,000');
  await shows('report-dates', /Jan 25, 2025.*Jan 24, 2026/);

  await tap('report-member');
  await tap(`report-for-${family.partner.id}`);
  await shows('report-expense', '₩20,000');
  await tap('report-travel');
  await shows('ledger-expense', '₩20,000');
});

test('a category shows its month against its budget', async () => {
  const { family, food } = twoMonths();
  await openApp('reports?month=2025-02', family);
  await tap(`report-category-${food.id}`);
  await shows('category-expense', '₩120,000');
  await shows('category-trend', /Within budget in 1 of 2 months.*₩20,000 over budget/);
});

test('a review is shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp('reports/review?month=2025-02', twoMonths().family);
  await screen.findByTestId('review-spending');
  await tap('review-share');
  expect(share.mock.calls[0][0].message.split(/\n+/)).toEqual([
    'February 2025 in review',
    'We spent ₩140,000.',
    'That is ₩60,000 more than in January 2025.',
    'Of ₩700,000 that came in, we saved ₩560,000, or 80%.',
    'Food rose the most, by ₩40,000.',
    'Food went ₩20,000 over.',
    'Travel came to ₩20,000: Jeju.',
    'Our net worth rose by ₩700,000, and ended at ₩1,700,000.',
  ]);
});

test.each([
  { year: 'x' },
  { month: '2025-13' },
  { from: '2025-02-01', to: '2025-01-01' },
  { from: '1900-01-01', to: '2999-01-01' },
])('a link with %j opens this month', (params) =>
  expect(readPeriod(params, '2027-03')).toEqual({ kind: 'month', month: '2027-03' }),
);

test('columns stack up to a round figure, and a refund hangs below zero', () => {
  const { top, zero, columns } = layOutColumns([{ parts: [400n, 200n], against: 730n }, { parts: [-200n, 0n] }]);
  expect({ top, zero }).toEqual({ top: 800n, zero: 80 });
  expect(columns[0]).toEqual({
    parts: [
      { y: 40, height: 40 },
      { y: 20, height: 20 },
    ],
    against: { y: 7, height: 73 },
  });
  expect(columns[1].parts[0]).toEqual({ y: 80, height: 20 });
});
