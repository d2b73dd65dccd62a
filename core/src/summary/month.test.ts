import fc from 'fast-check';
import { comparisonWithMonthBefore, flowOf, matcherFor, monthSummary, NONE, recurringEntry, upcomingIn } from '..';
import { anyEntries } from '../testing/arbitraries';
import { entry, rule, SPEC_RATES } from '../testing/rows';

const MONTH = '2027-03';
const sumOf = (rows) => rows.reduce((sum, row) => sum + BigInt(row.home_amount ?? 0), 0n);
const added = (totals) => ({
  amount: totals.reduce((sum, total) => sum + total.amount, 0n),
  pending: totals.reduce((sum, total) => sum + total.pending, 0),
});

test('transfers count in no total, and an entry with no rate is counted apart', () => {
  const entries = [{}, { type: 'income', amount: '50000' }, { type: 'transfer' }, { currency: 'USD' }];
  expect(
    monthSummary(
      entries.map((fields) => entry(fields)),
      MONTH,
      'KRW',
    ),
  ).toMatchObject({
    expense: { amount: 12000n, pending: 1 },
    income: { amount: 50000n, pending: 0 },
    net: { amount: 38000n, pending: 1 },
  });
});

test('everyday and travel, the members, the categories and the list each add up to the expenses less refunds', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const { expense, everyday, travel, byMember, byCategory } = monthSummary(entries, MONTH, 'KRW');
      const own = entries.filter((row) => !row.deleted_at && row.occurred_on.startsWith(MONTH));
      const spent = own.filter((row) => row.type === 'expense');
      const refunds = own.filter((row) => row.type === 'income' && (row.refund || row.trip_id));
      expect(expense.amount).toBe(sumOf(spent) - sumOf(refunds));
      expect(expense.pending).toBe([...spent, ...refunds].filter((row) => row.home_amount === null).length);
      const listed = entries.filter(matcherFor({ month: MONTH, type: 'expense' }));
      expect(new Set(listed)).toEqual(new Set([...spent, ...refunds]));
      expect(flowOf(listed, 'KRW').expense).toEqual(expense);
      for (const parts of [[everyday, travel], [...byMember.values()], [...byCategory.values()]]) {
        expect(added(parts)).toEqual(expense);
      }
    }),
  );
});

test('each figure equals the entries that its filter selects', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const { travel, everyday, byCategory } = monthSummary(entries, MONTH, 'KRW');
      const selected = (filter) => flowOf(entries.filter(matcherFor({ month: MONTH, ...filter })), 'KRW').expense;
      expect([selected({ scope: 'travel' }), selected({ scope: 'everyday' })]).toEqual([travel, everyday]);
      for (const [id, total] of byCategory) expect(selected({ category_id: id ?? NONE })).toEqual(total);
    }),
  );
});

test('the running month is compared up to the same day, and a past month whole', () => {
  const spent = { '2027-02-20': '100', '2027-02-21': '1000', '2027-03-20': '30', '2027-03-21': '5' };
  const entries = Object.entries(spent).map(([occurred_on, amount]) => entry({ occurred_on, amount }));
  const compared = (today, month = MONTH) => comparisonWithMonthBefore(entries, month, today, 'KRW');
  expect(compared('2027-03-20')).toMatchObject({ difference: -70n, until: '2027-02-20' });
  expect(compared('2027-03-31')).toMatchObject({ difference: -1065n, until: '2027-02-28' });
  expect(compared('2027-04-02')).toMatchObject({ difference: -1065n, partial: false });
  expect(compared('2027-03-20', '2027-02')).toBeNull();
});

test('what is still to come holds later entries and rules whose day has not come', () => {
  const entries = [entry(), entry({ occurred_on: '2027-03-28' })];
  const rules = [rule(), rule({ day_of_month: 20 }), rule({ active: false })];
  expect(upcomingIn(MONTH, '2027-03-20', { entries, rules, home: 'KRW', rates: SPEC_RATES })).toMatchObject([
    { entry: { occurred_on: '2027-03-25' }, rule: rules[0] },
    { entry: entries[1], rule: null },
  ]);
});

test('a month that was made offline is not still to come once its rule moves to a later day', () => {
  const rent = rule({ day_of_month: 5 });
  const pricing = { home: 'KRW', rates: SPEC_RATES };
  const entries = [recurringEntry(rent, MONTH, { ...pricing, now: rent.updated_at })];
  expect(upcomingIn(MONTH, '2027-03-20', { ...pricing, entries, rules: [{ ...rent, day_of_month: 25 }] })).toEqual([]);
});

describe('with months that start on the 25th', () => {
  const spent = (occurred_on, amount) => entry({ occurred_on, amount, home_amount: amount });
  const entries = [
    spent('2027-01-24', '1'),
    spent('2027-01-25', '10'),
    spent('2027-02-24', '100'),
    spent('2027-02-25', '1000'),
    spent('2027-03-20', '10000'),
  ];

  test('January is 25 January to 24 February', () => {
    expect(monthSummary(entries, '2027-01', 'KRW', 25).expense.amount).toBe(110n);
  });

  test('on 10 March, February is compared with January up to 10 February', () => {
    const comparison = comparisonWithMonthBefore(entries, '2027-02', '2027-03-10', 'KRW', 25);
    expect(comparison).toMatchObject({ difference: 990n, partial: true, until: '2027-02-10' });
    expect(comparisonWithMonthBefore(entries, '2027-03', '2027-03-10', 'KRW', 25)).toBeNull();
  });

  test('a rule is to come in the month that holds its day', () => {
    const rules = [24, 25].map((day_of_month) => rule({ day_of_month, start_month: '2027-03-01' }));
    const sources = { entries: [], rules, home: 'KRW', rates: SPEC_RATES, startDay: 25 };
    const days = (month) => upcomingIn(month, '2027-03-10', sources).map((one) => one.entry.occurred_on);
    expect(days('2027-02')).toEqual(['2027-03-24']);
    expect(days('2027-03')).toEqual(['2027-03-25', '2027-04-24']);
  });
});
