import fc from 'fast-check';
import { CURRENCIES, fromMinor, priceOn, toMinor } from '..';
import { book, NO_RATES, SPEC_RATES } from '../testing/rows';

const DAY = '2027-03-20';
const homeAmount = (amount, currency, home, rates) => priceOn({ amount, currency }, home, DAY, rates).home_amount;

test('¥1,000 is a tie that rounds up to ₩9,063, and keeps its two rates and their date', () => {
  expect(priceOn({ amount: '1000', currency: 'JPY' }, 'KRW', DAY, SPEC_RATES)).toEqual({
    home_amount: '9063',
    rate_to_home: '9.06250000',
    rate: { from: '160', to: '1450', as_of: '2027-03-19', source: 'table' },
  });
});

test('converts from the euro rates and rounds once', () => {
  expect(homeAmount('450', 'EUR', 'USD', book({ [DAY]: { USD: 1.1557 } }))).toBe('520.07');
  expect(homeAmount('10000000', 'IDR', 'USD', book({ [DAY]: { USD: 1.1617, IDR: 20737.51 } }))).toBe('560.19');
});

test('with no rate a foreign amount is pending, and a home one needs none', () => {
  expect(priceOn({ amount: '1000', currency: 'JPY' }, 'KRW', DAY, NO_RATES)).toMatchObject({
    home_amount: null,
    rate_to_home: null,
  });
  expect(homeAmount('12000', 'KRW', 'KRW', NO_RATES)).toBe('12000');
});

test('takes the latest rate on or before the day that has both currencies, else the earliest', () => {
  const rates = book({
    '2027-03-05': { KRW: 1400, JPY: 150 },
    '2027-03-12': { KRW: 1450, JPY: 160 },
    '2027-03-19': { KRW: 1500 },
  });
  const asOf = (day) => rates.rateOn(day, 'JPY', 'KRW').as_of;
  expect(['2026-01-01', '2027-03-11', '2027-03-12', '2027-03-20'].map(asOf)).toEqual([
    '2027-03-05',
    '2027-03-05',
    '2027-03-12',
    '2027-03-12',
  ]);
});

test('every pair of the 17 currencies converts to the nearest unit, a tie going up', () => {
  const unit = (currency) => (['JPY', 'KRW', 'IDR'].includes(currency) ? 1n : 100n);
  const quote = fc.integer({ min: 10_000, max: 2_100_000_000 });
  for (const from of CURRENCIES) {
    for (const to of CURRENCIES.filter((other) => other !== from)) {
      const property = fc.property(fc.bigInt(1n, 999_999_999n), quote, quote, (minor, a, b) => {
        const spent = from === 'EUR' ? 100_000 : a;
        const home = to === 'EUR' ? 100_000 : b;
        const rates = book({ [DAY]: { [from]: spent / 100_000, [to]: home / 100_000 } });
        const result = BigInt(homeAmount(fromMinor(minor, from), from, to, rates).replace('.', ''));
        // result − ½ ≤ exact < result + ½, multiplied out so that nothing is divided.
        const exact = 2n * minor * BigInt(home) * unit(to);
        const scale = BigInt(spent) * unit(from);
        expect((2n * result - 1n) * scale <= exact && exact < (2n * result + 1n) * scale).toBe(true);
      });
      fc.assert(property, { numRuns: 25 });
    }
  }
});

test('an amount survives being written and read', () => {
  fc.assert(
    fc.property(fc.bigInt(-(10n ** 17n), 10n ** 17n), fc.constantFrom(...CURRENCIES), (minor, currency) => {
      expect(toMinor(fromMinor(minor, currency), currency)).toBe(minor);
    }),
  );
});
