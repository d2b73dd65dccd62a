import fc from 'fast-check';
import { calculate, moneyError, OPERATORS, pressKey } from '..';

const keyIn = (keys, currency) => [...keys].reduce((keyed, key) => pressKey(keyed, key, currency), '');

test.each([
  ['1200+350×2', 'KRW', '1900'],
  ['10000÷3', 'KRW', '3333'],
  ['10÷3×3', 'USD', '10.00'],
  ['1000×1.1', 'JPY', '1100'],
  ['100−20−30', 'KRW', '50'],
  ['5+×2', 'KRW', '10'],
  ['007+', 'KRW', '7'],
  ['.5', 'USD', '0.50'],
  ['1.2.34', 'USD', '1.23'],
  ['86,40', 'EUR', '86.40'],
  ['2,5+1,+0,99', 'EUR', '4.49'],
  ['1,234,567.89', 'USD', '1234567.89'],
  ['12,000×1,5', 'KRW', '18000'],
  ['800×0,125', 'JPY', '100'],
  ['1.200,50', 'EUR', '1200.50'],
  ['1.234.567,89+1', 'EUR', '1234568.89'],
  ['1.239', 'USD', '1.23'],
  ['1.23456,7+1', 'USD', '2.23'],
  ['1.250.000', 'IDR', '1250000'],
  ['12,000.00', 'KRW', '12000'],
])('the keys %s in %s give %s', (keys, currency, value) => {
  expect(calculate(keyIn(keys, currency), currency)).toEqual({ value });
});

test.each([
  ['+', 'required'],
  ['5÷0', 'division_by_zero'],
  ['5−9', 'amount_not_positive'],
  ['1000000000', 'amount_too_large'],
  ['999999999999×999999999999×999999999999', 'amount_too_large'],
])('the keys %s are refused as %s', (keys, error) => expect(calculate(keyIn(keys, 'KRW'), 'KRW')).toEqual({ error }));

test('backspace takes the last digit that is shown', () => {
  expect(keyIn([...'1.239', 'backspace', '5'], 'USD')).toBe('1.25');
});

test('any keys give a valid amount or a reason', () => {
  const key = fc.constantFrom(...'0159.,', '00', 'backspace', ...OPERATORS);
  fc.assert(
    fc.property(fc.array(key, { maxLength: 40 }), fc.constantFrom('KRW', 'USD'), (keys, currency) => {
      const { value, error } = calculate(keyIn(keys, currency), currency);
      expect(error !== undefined || moneyError(value, 'entry', currency) === null).toBe(true);
    }),
  );
});
