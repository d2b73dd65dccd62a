import fc from 'fast-check';
import {
  addDays,
  dueDay,
  dueMonths,
  editedRule,
  hasBegun,
  monthlyAverage,
  monthsAddedBy,
  nextDueDay,
  recurringEntry,
} from '..';
import { anyDay } from '../testing/arbitraries';
import { NOW, rule, SPEC_RATES } from '../testing/rows';

test('a rule on the 25th from last month has two entries on the 25th, and one on the 24th', () => {
  expect(dueMonths(rule(), '2027-03-25')).toEqual(['2027-02', '2027-03']);
  expect(dueMonths(rule(), '2027-03-24')).toEqual(['2027-02']);
  expect(dueMonths(rule({ last_generated: '2027-03-01' }), '2027-03-25')).toEqual([]);
});

test('day 31 clamps to each month’s end', () => {
  const monthEnd = rule({ day_of_month: 31, start_month: '2026-01-01' });
  const days = dueMonths(monthEnd, '2026-04-30').map((month) => dueDay(monthEnd, month));
  expect(days).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);
});

test('a rule makes nothing before its start, after its end, or while it is stopped', () => {
  expect(dueMonths(rule({ start_month: '2028-01-01' }), '2027-06-30')).toEqual([]);
  expect(dueMonths(rule({ end_month: '2027-03-01' }), '2027-06-30')).toEqual(['2027-02', '2027-03']);
  expect(dueMonths(rule({ active: false }), '2027-06-30')).toEqual([]);
  expect([rule(), rule({ end_month: '2027-03-01' })].map((one) => nextDueDay(one, '2027-03-25'))).toEqual([
    '2027-04-25',
    null,
  ]);
});

test.each([
  [{ active: false }, { active: true }],
  [{ end_month: '2027-02-01' }, { end_month: null }],
])('restarting %p does not fill the months in between', (paused, edit) => {
  const restarted = editedRule(rule({ ...paused, last_generated: '2027-02-01' }), edit, '2027-06-10');
  expect(dueMonths(restarted, '2027-06-30')).toEqual(['2027-06']);
});

test.each([
  [{ start_month: '2027-04-01' }, { start_month: '2027-01-01' }, ['2027-01', '2027-02']],
  [{ start_month: '2027-03-01' }, { day_of_month: 5 }, ['2027-03']],
  [{ last_generated: '2027-02-01' }, { day_of_month: 5 }, ['2027-03']],
  [{ last_generated: null }, { day_of_month: 26 }, []],
  [{ start_month: '2026-10-01', end_month: '2026-11-01' }, { end_month: null }, []],
])('on 20 March, editing %p to %p adds the months %p', (fields, edit, months) => {
  expect(monthsAddedBy(rule(fields), edit, '2027-03-20')).toEqual(months);
});

test('a rule has begun once a month is due, whether or not the backend has heard', () => {
  const rules = [rule({ start_month: '2027-03-01' }), rule(), rule({ active: false, last_generated: '2027-02-01' })];
  expect(rules.map((each) => hasBegun(each, '2027-03-20'))).toEqual([false, true, true]);
});

test('two phones derive one id, and a foreign rule is priced', () => {
  const yen = rule({ amount: '1000', currency: 'JPY' });
  const made = (now) => recurringEntry(yen, '2027-03', { home: 'KRW', rates: SPEC_RATES, now });
  expect(made('2027-04-01T00:00:00.000Z')).toMatchObject({ id: made(NOW).id, home_amount: '9063' });
});

test('however often the app is opened, each month is made once', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: 1, max: 31 }), fc.array(fc.nat(80)), (start, day_of_month, gaps) => {
      const fresh = rule({ start_month: `${start.slice(0, 7)}-01`, day_of_month });
      const made = [];
      let today = start;
      for (const gap of [0, ...gaps]) {
        today = addDays(today, gap);
        made.push(...dueMonths({ ...fresh, last_generated: made.length ? `${made.at(-1)}-01` : null }, today));
      }
      expect(made).toEqual(dueMonths(fresh, today));
    }),
  );
});

test('a rule with an interval counts from its start', () => {
  const quarterly = rule({ interval_months: 3, start_month: '2026-11-01' });
  expect(dueMonths(quarterly, '2027-08-24')).toEqual(['2026-11', '2027-02', '2027-05']);
  expect(nextDueDay(quarterly, '2027-05-25')).toBe('2027-08-25');
  expect(nextDueDay(rule({ interval_months: 12 }), '2027-02-26')).toBe('2028-02-25');
});

test('a shorter interval fills in no past month', () => {
  const yearly = rule({ interval_months: 12, last_generated: '2027-02-01' });
  const monthly = editedRule(yearly, { interval_months: 1 }, '2027-09-10');
  expect(dueMonths(monthly, '2027-09-25')).toEqual(['2027-09']);
});

test('the monthly average spreads each rule over its interval, rounds once, and counts what has no rate', () => {
  const rules = [
    rule({ amount: '100000', interval_months: 3 }),
    rule({ amount: '100000', interval_months: 3 }),
    rule({ amount: '12000', currency: 'JPY', interval_months: 12 }),
    rule({ amount: '10', currency: 'CHF' }),
  ];
  expect(monthlyAverage(rules, 'KRW', '2027-03-20', SPEC_RATES)).toEqual({ amount: 75729n, pending: 1 });
});
