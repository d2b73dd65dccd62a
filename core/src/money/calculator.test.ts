import fc from 'fast-check';
import { calculate, moneyError, OPERATORS, pressKey, typeKey } from '..';

const keyIn = (keys, currency, press = typeKey) => [...keys].reduce((keyed, key) => press(keyed, key, currency), '');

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

test('a point on the screen never groups thousands', () => {
  expect(calculate(keyIn('4.500.', 'USD', pressKey), 'USD')).toEqual({ value: '4.50' });
});

test.each([pressKey, typeKey])('after a switch to won, %p works on 12.50 as the ₩13 that is shown', (press) => {
  expect(['0', 'backspace', '+'].map((key) => press('12.50', key, 'KRW'))).toEqual(['130', '1', '13+']);
  expect(press('12.', '5', 'KRW')).toBe('125');
  expect(press('100×1.5', '5', 'KRW')).toBe('100×1.55');
});

test('backspace takes the last digit that is shown', () => {
  expect(keyIn([...'1.239', 'backspace', '5'], 'USD')).toBe('1.25');
});

test('any keys give a valid amount or a reason', () => {
  const key = fc.constantFrom(...'0159.,', '00', 'backspace', ...OPERATORS);
  const anyCurrency = fc.constantFrom('KRW', 'USD');
  const stroke = fc.record({ key, unit: anyCurrency, press: fc.constantFrom(pressKey, typeKey) });
  fc.assert(
    fc.property(fc.array(stroke, { maxLength: 40 }), anyCurrency, (strokes, currency) => {
      const keyed = strokes.reduce((held, { key, unit, press }) => press(held, key, unit), '');
      const { value, error } = calculate(keyed, currency);
      expect(error !== undefined || moneyError(value, 'entry', currency) === null).toBe(true);
    }),
  );
});
