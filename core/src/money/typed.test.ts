import fc from 'fast-check';
import { fromMinor, parseAmount, parseRate } from '..';

test.each([
  ['１２，０００', 'KRW', '12000'],
  ['12,000', 'KRW', '12000'],
  [' 12 000 ', 'KRW', '12000'],
  ['₩12,000', 'KRW', '12000'],
  ['￦12,000', 'KRW', '12000'],
  ['12,000원', 'KRW', '12000'],
  ['krw 12000', 'KRW', '12000'],
  ['12000.00', 'KRW', '12000'],
  ['1억 2,500만', 'KRW', '125000000'],
  ['8억 5천만', 'KRW', '850000000'],
  ['3만 5천', 'KRW', '35000'],
  ['85万ウォン', 'KRW', '850000'],
  ['1.5万円', 'JPY', '15000'],
  ['86,40', 'EUR', '86.40'],
  ['1.234,56 €', 'EUR', '1234.56'],
  ["1'234.5", 'CHF', '1234.50'],
  ['.5', 'USD', '0.50'],
  ['Rp 10.000.000', 'IDR', '10000000'],
  ['₹1,23,456.78', 'INR', '123456.78'],
  ['999,999,999.99', 'USD', '999999999.99'],
])('%p in %s is %s', (typed, currency, value) => expect(parseAmount(typed, currency)).toEqual({ value }));

test.each([
  ['', 'KRW', 'required'],
  ['1.234', 'EUR', 'amount_ambiguous'],
  ['12.000', 'KRW', 'amount_ambiguous'],
  ['8억 5천', 'KRW', 'amount_ambiguous'],
  ['8億5000', 'JPY', 'amount_ambiguous'],
  ['12 34', 'USD', 'amount_invalid'],
  ['1,2,3', 'USD', 'amount_invalid'],
  ['1e5', 'USD', 'amount_invalid'],
  ['만', 'KRW', 'amount_invalid'],
  ['1만 2억', 'KRW', 'amount_invalid'],
  ['0', 'KRW', 'amount_not_positive'],
  ['-5', 'KRW', 'amount_not_positive'],
  ['12.5', 'JPY', 'amount_too_precise'],
  ['0.005', 'USD', 'amount_too_precise'],
  ['1,000,000,000', 'KRW', 'amount_too_large'],
])('%p in %s is refused as %s', (typed, currency, error) => expect(parseAmount(typed, currency)).toEqual({ error }));

test('a balance may be zero, negative, or past the entry cap, up to 15 digits', () => {
  const balance = (typed) => parseAmount(typed, 'KRW', 'balance');
  expect(['0', '−₩500,000,000', '₩-5', '1,200,000,000'].map((typed) => balance(typed).value)).toEqual([
    '0',
    '-500000000',
    '-5',
    '1200000000',
  ]);
  expect(balance('1'.repeat(16))).toEqual({ error: 'balance_too_large' });
});

test('reads an amount back as each of these locales writes it', () => {
  const locale = fc.constantFrom('en-US', 'ko-KR', 'ja-JP', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(fc.bigInt(1n, 99_999_999_999n), locale, (cents, tag) => {
      const written = new Intl.NumberFormat(tag, { style: 'currency', currency: 'EUR' }).format(Number(cents) / 100);
      expect(parseAmount(written, 'EUR')).toEqual({ value: fromMinor(cents, 'EUR') });
    }),
  );
});

test('a rate is above zero, and is never guessed', () => {
  expect(['9.0625', '９，０６', '1.450', '1,450.5'].map((typed) => parseRate(typed).value)).toEqual([
    '9.0625',
    '9.06',
    '1.450',
    '1450.5',
  ]);
  expect(['0', '-1', 'x', '1,450'].map((typed) => parseRate(typed).error)).toEqual([
    'rate_invalid',
    'rate_invalid',
    'rate_invalid',
    'amount_ambiguous',
  ]);
});

test('the known rate decides between the two readings of "1,450", when it is near one of them', () => {
  expect([1502.83, 1.38, 45, 0].map((known) => parseRate('1,450', known))).toEqual([
    { value: '1450' },
    { value: '1.450' },
    { error: 'amount_ambiguous' },
    { error: 'amount_ambiguous' },
  ]);
});
