import { checkDates, checkJumps } from './check-rates';

const yen = (asOf, JPY, fields = {}) => ({ base: 'EUR', asOf, rates: { JPY }, ...fields });
const FRIDAY = yen('2025-01-10', 160);

test.each([
  ['a thousandth of the day before', [yen('2025-01-13', 0.16)], [FRIDAY], 'JPY is 0.16 on 2025-01-13, far from 160'],
  ['twice the day after', [yen('2025-01-09', 320)], [FRIDAY], 'JPY is 320 on 2025-01-09, far from 160 on 2025-01-10'],
  ['far from its own day', [yen('2025-01-10', 16)], [FRIDAY], 'JPY is 16 on 2025-01-10'],
  ['far from its own file', [FRIDAY, yen('2025-01-13', 1600)], [], 'JPY is 1600'],
  ['a tenth of years ago', [yen('2020-01-10', 16)], [FRIDAY], 'JPY is 16'],
  ['a tenth of the starter table', [yen('2025-01-13', 16)], [yen('2025-01-10', 160, { starter: true })], 'JPY is 16'],
])('a rate that is %s is refused', (_, tables, stored, reason) => {
  expect(() => checkJumps(tables, stored)).toThrow(reason);
});

test.each([
  ['a fifth lower in a day', [yen('2025-01-13', 128)], [FRIDAY]],
  ['half that of years later', [yen('2012-07-24', 80)], [FRIDAY]],
  ['a jump that was allowed before', [FRIDAY, yen('2025-01-13', 400)], [FRIDAY, yen('2025-01-13', 400)]],
  ['close to a jump that was allowed', [yen('2025-01-14', 410)], [FRIDAY, yen('2025-01-13', 400)]],
])('a rate that is %s passes', (_, tables, stored) => {
  expect(() => checkJumps(tables, stored)).not.toThrow();
});

test('a table may be dated up to a week ahead', () => {
  expect(() => checkDates([yen('2025-01-17', 160)], '2025-01-10')).not.toThrow();
  expect(() => checkDates([FRIDAY, yen('2072-01-10', 160)], '2025-01-10')).toThrow('2072-01-10 is dated in the future');
});
