import { suggestedCurrency } from './suggested-currency';

test.each([
  ['JP', 'ko', 'JPY'],
  ['KR', 'en', 'KRW'],
  ['DE', 'ja', 'EUR'],
  ['VN', 'ko', 'KRW'],
  ['HU', 'en', 'USD'],
  [null, 'ja', 'JPY'],
])('region %s in %s suggests %s', (region, language, currency) => {
  expect(suggestedCurrency(region, language)).toBe(currency);
});
