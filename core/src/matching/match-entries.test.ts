import fc from 'fast-check';
import { addDays, daysBetween } from '..';
import { entry, id, NOW } from '../testing/rows';
import { matchEntries, type Reported } from './match-entries';

const VISA = id('visa');
const AMEX = id('amex');
const report = (fields: Partial<Reported> = {}): Reported => ({
  type: 'expense',
  amount: '12000',
  currency: 'KRW',
  occurred_on: '2027-03-20',
  card_id: null,
  ...fields,
});

test('a report matches the same amount within three days, however the amount is spelled', () => {
  const typed = entry({ amount: '12000.00', occurred_on: '2027-03-17' });
  expect(matchEntries([report()], [typed])).toEqual([typed]);
  expect(matchEntries([report({ occurred_on: '2027-03-21' })], [typed])).toEqual([undefined]);
  expect(matchEntries([report({ amount: '1200' })], [typed])).toEqual([undefined]);
  expect(matchEntries([report({ type: 'income' })], [typed])).toEqual([undefined]);
  expect(matchEntries([report()], [{ ...typed, deleted_at: NOW }])).toEqual([undefined]);
});

test('another card contradicts, and no card does not', () => {
  const onAmex = entry({ card_id: AMEX });
  const onNone = entry();
  expect(matchEntries([report({ card_id: VISA })], [onAmex])).toEqual([undefined]);
  expect(matchEntries([report({ card_id: VISA })], [onAmex, onNone])).toEqual([onNone]);
  expect(matchEntries([report()], [onAmex])).toEqual([onAmex]);
});

test('an entry goes to the report of its merchant, else to that of the nearest day', () => {
  const typed = entry({ merchant: 'Mill Cafe' });
  const dayBefore = report({ occurred_on: '2027-03-19' });
  expect(matchEntries([dayBefore, report()], [typed])).toEqual([undefined, typed]);
  expect(matchEntries([{ ...dayBefore, merchant: 'MILLCAFE' }, report()], [typed])).toEqual([typed, undefined]);
});

test('a billed row finds the foreign entry by what was paid abroad, and never by its estimate', () => {
  const abroad = entry({ amount: '10000', currency: 'JPY' });
  const billed = report({ amount: '92400', original: { amount: '10000.000', currency: null } });
  expect(matchEntries([billed], [abroad])).toEqual([abroad]);
  expect(matchEntries([report({ amount: '90625' })], [abroad])).toEqual([undefined]);
});

test('matching is one for one, and leaves no report beside a free entry that fits it', () => {
  const fields = fc.record({
    amount: fc.constantFrom('100', '200'),
    occurred_on: fc.nat(9).map((days) => addDays('2027-03-01', days)),
    card_id: fc.constantFrom(null, VISA, AMEX),
    merchant: fc.constantFrom(null, 'Mill', 'Forge'),
  });
  const fits = (a: Reported, b: Reported) =>
    a.amount === b.amount &&
    Math.abs(daysBetween(a.occurred_on, b.occurred_on)) <= 3 &&
    (!a.card_id || !b.card_id || a.card_id === b.card_id);
  fc.assert(
    fc.property(fc.array(fields), fc.array(fields), (reported, typed) => {
      const reports = reported.map(report);
      const entries = typed.map((one) => entry(one));
      const matches = matchEntries(reports, entries);
      const taken = matches.filter(Boolean);
      const free = entries.filter((one) => !taken.includes(one));
      expect(new Set(taken).size).toBe(taken.length);
      reports.forEach((one, index) => {
        const match = matches[index];
        expect(match ? fits(one, match) : !free.some((other) => fits(one, other))).toBe(true);
      });
    }),
  );
});
