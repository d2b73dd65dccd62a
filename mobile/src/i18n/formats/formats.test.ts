import { CURRENCIES, DEFAULT_CATEGORIES, FIELD_ERRORS, REQUEST_ERRORS } from '@family-ledger/core';
import fc from 'fast-check';

import { i18n } from '../instance';
import { createFormat } from '.';

const formatIn = (language, conventions = {}) =>
  createFormat(
    language,
    { region: 'US', uses24HourClock: false, firstWeekday: 0, ...conventions },
    i18n.getFixedT(language),
  );
const [en, ko, ja] = ['en', 'ko', 'ja'].map((language) => formatIn(language));
const british = formatIn('en', { region: 'GB', uses24HourClock: true });
const inEach = (write) => [en, ko, ja].map(write);

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 20, 7, 40) }));
afterAll(() => jest.useRealTimers());

describe('money', () => {
  test.each([
    [9063n, 'KRW', '₩9,063'],
    ['9063.00', 'KRW', '₩9,063'],
    [-20000n, 'KRW', '−₩20,000'],
    [0n, 'KRW', '₩0'],
    ['520.07', 'USD', '$520.07'],
    ['-0.05', 'EUR', '−€0.05'],
    ['86.4', 'CHF', 'CHF\u00a086.40'],
    ['10000000', 'IDR', 'Rp10,000,000'],
    ['999999999999999.99', 'CNY', 'CN¥999,999,999,999,999.99'],
  ])('%s %s is %s in every language', (amount, currency, text) => {
    expect(inEach((f) => f.money(amount, currency))).toEqual([text, text, text]);
  });

  test('a signed amount has a plus only above zero', () => {
    expect([5n, 0n, -5n].map((amount) => en.money(amount, 'JPY', { signed: true }))).toEqual(['+¥5', '¥0', '−¥5']);
  });

  test.each(['US', 'KR', 'JP', 'AU', 'CN', null])('no two currencies share a symbol in region %s', (region) => {
    expect(new Set(CURRENCIES.map(formatIn('en', { region }).symbol)).size).toBe(17);
  });

  test('a bare $ or ¥ is not shown where it means the local money', () => {
    expect(formatIn('en', { region: 'AU' }).money(100n, 'USD')).toBe('US$1.00');
    expect(formatIn('en', { region: 'CN' }).money(100n, 'JPY')).toBe('JP¥100');
  });

  test('a written amount is the amount with commas', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 17n), fc.constantFrom(...CURRENCIES), (minor, currency) => {
        const text = en.amount(minor, currency);
        expect(text).toMatch(/^\d{1,3}(,\d{3})*(\.\d\d)?$/);
        expect(BigInt(text.replace(/\D/g, ''))).toBe(minor);
      }),
      { seed: 5 },
    );
  });

  test('a keypad figure keeps its point and zeros', () => {
    expect(['', '1234.', '1234.50', '-1234'].map((typed) => en.typedMoney(typed, 'USD'))).toEqual([
      '$0',
      '$1,234.',
      '$1,234.50',
      '−$1,234',
    ]);
  });

  test.each([
    [0n, '0', '0', '0'],
    [999n, '999', '999', '999'],
    [9_999n, '10K', '9,999', '9,999'],
    [12_345n, '12.3K', '1.23만', '1.23万'],
    [999_499n, '999K', '99.9만', '99.9万'],
    [999_950n, '1.0M', '100만', '100万'],
    [1_000_000n, '1.0M', '100만', '100万'],
    [1_500_000n, '1.5M', '150만', '150万'],
    [-12_340_000n, '−12.3M', '−1,234만', '−1,234万'],
    [99_995_000n, '100M', '1억', '1億'],
    [1_250_000_000n, '1.25B', '12.5억', '12.5億'],
    [999_999_999_999_999n, '1,000T', '1,000조', '1,000兆'],
  ])('%s won is %s, %s and %s for short', (amount, ...texts) => {
    expect(inEach((f) => f.shortAmount(amount, 'KRW'))).toEqual(texts);
  });

  test('short money keeps cents only while they matter', () => {
    expect(['0.40', '12.00', '123.45', '999.60'].map((amount) => en.shortMoney(amount, 'USD'))).toEqual([
      '$0.40',
      '$12',
      '$123',
      '$1.0K',
    ]);
  });

  test('a short form is within half a percent of the amount', () => {
    const sizes = { K: 1e3, M: 1e6, B: 1e9, T: 1e12, 만: 1e4, 억: 1e8, 조: 1e12 };
    const amounts = fc.tuple(fc.integer({ min: 1, max: 99_999 }), fc.nat(10)).map(([n, e]) => n * 10 ** e);
    fc.assert(
      fc.property(amounts, fc.constantFrom(en, ko), (amount, f) => {
        const text = f.shortAmount(BigInt(amount), 'KRW').replaceAll(',', '');
        const read = parseFloat(text) * (sizes[text.at(-1)] ?? 1);
        expect(Math.abs(read - amount) / amount).toBeLessThanOrEqual(0.005);
      }),
      { seed: 5 },
    );
  });

  test.each([
    ['9.06250000', 'JPY', 'KRW', '¥100 = ₩906.25'],
    ['1450.00000000', 'EUR', 'KRW', '€1 = ₩1,450'],
    ['1502.80000000', 'USD', 'KRW', '$1 = ₩1,502.80'],
    ['0.11034483', 'KRW', 'JPY', '₩100 = ¥11.03'],
    ['1.16170000', 'EUR', 'USD', '€1 = $1.1617'],
    ['0.00066541', 'KRW', 'USD', '₩1,000 = $0.6654'],
    ['0.00005602', 'IDR', 'USD', 'Rp10,000 = $0.5602'],
    ['0.03058071', 'THB', 'USD', '฿100 = $3.0581'],
  ])('a rate of %s from %s to %s reads %s', (rate, currency, home, text) => {
    expect(en.rate(rate, currency, home)).toBe(text);
  });
});

describe('dates', () => {
  test.each([
    ['date', ['2027-03-05'], 'Mar 5', '5 Mar', '3월 5일', '3月5日'],
    ['date', ['2026-09-01'], 'Sep 1, 2026', '1 Sep 2026', '2026년 9월 1일', '2026年9月1日'],
    ['fullDate', ['2027-03-05'], 'Mar 5, 2027', '5 Mar 2027', '2027년 3월 5일', '2027年3月5日'],
    ['relativeDate', ['2027-03-19'], 'Yesterday', 'Yesterday', '어제', '昨日'],
    ['relativeDate', ['2027-03-21'], 'Mar 21', '21 Mar', '3월 21일', '3月21日'],
    [
      'dayHeading',
      ['2027-03-20'],
      'Today · Sat, Mar 20',
      'Today · Sat 20 Mar',
      '오늘 · 3월 20일 (토)',
      '今日 · 3月20日(土)',
    ],
    ['dateRange', ['2027-03-18', '2027-03-22'], 'Mar 18 – 22', '18 – 22 Mar', '3월 18일~22일', '3月18日〜22日'],
    [
      'dateRange',
      ['2027-03-16', '2027-04-15'],
      'Mar 16 – Apr 15',
      '16 Mar – 15 Apr',
      '3월 16일~4월 15일',
      '3月16日〜4月15日',
    ],
    [
      'dateRange',
      ['2026-10-03', '2026-10-11'],
      'Oct 3 – 11, 2026',
      '3 – 11 Oct 2026',
      '2026년 10월 3일~11일',
      '2026年10月3日〜11日',
    ],
    ['dateRange', ['2027-03-18', '2027-03-18'], 'Mar 18', '18 Mar', '3월 18일', '3月18日'],
    ['month', ['2027-03'], 'March 2027', 'March 2027', '2027년 3월', '2027年3月'],
    ['dayOfMonth', [22], '22nd', '22nd', '22일', '22日'],
    ['dayOfMonth', [11], '11th', '11th', '11일', '11日'],
  ])('%s of %j is %s', (name, input, ...texts) => {
    expect([en, british, ko, ja].map((f) => f[name](...input))).toEqual(texts);
  });

  test('a range over New Year names both years', () => {
    expect(en.dateRange('2026-12-30', '2027-01-02')).toBe('Dec 30, 2026 – Jan 2, 2027');
  });

  test.each([
    [0, '12:05 AM', '00:05', '오전 12:05', '午前0:05'],
    [12, '12:05 PM', '12:05', '오후 12:05', '午後0:05'],
    [19, '7:05 PM', '19:05', '오후 7:05', '午後7:05'],
  ])("hour %i follows the device's clock", (hour, ...texts) => {
    const clock = `${String(hour).padStart(2, '0')}:05`;
    expect([en, british, ko, ja].map((f) => f.time(clock))).toEqual(texts);
  });
});

describe('names', () => {
  test('a default category follows the reader until it is renamed', () => {
    expect(inEach((f) => f.categoryName(DEFAULT_CATEGORIES[0]))).toEqual(['Food', '식비', '食費']);
    expect(ja.categoryName({ name: '외식', translation_key: null })).toBe('외식');
    expect(DEFAULT_CATEGORIES.map(en.categoryName)).toEqual(DEFAULT_CATEGORIES.map(({ name }) => name));
  });

  test('someone who left keeps their name, unless they deleted their account', () => {
    const deleted_at = '2027-01-01T00:00:00.000Z';
    expect(en.memberName({ display_name: 'Mina', deleted_at: null })).toBe('Mina');
    expect(en.memberName({ display_name: '<b>{{name}}$t(common.save)', deleted_at })).toBe(
      '<b>{{name}}$t(common.save) (former member)',
    );
    expect(ko.memberName({ display_name: null, deleted_at })).toBe('이전 구성원');
  });

  test("names sort by the reader's language", () => {
    expect(['Zoo', '하나', 'apple', '가을'].sort(ko.compareNames)).toEqual(['가을', '하나', 'apple', 'Zoo']);
    expect(['さくら', 'カード10', 'カード2', 'あお'].sort(ja.compareNames)).toEqual([
      'あお',
      'カード2',
      'カード10',
      'さくら',
    ]);
  });

  test('every error code has a sentence of its own, and an unknown one gets the general sentence', () => {
    const codes = [...FIELD_ERRORS, ...REQUEST_ERRORS];
    expect(inEach((f) => new Set(codes.map(f.error)).size)).toEqual([codes.length, codes.length, codes.length]);
    expect(['constructor', undefined].map(ko.error)).toEqual([ko.error('internal'), ko.error('internal')]);
  });

  test('plurals are right without Intl.PluralRules', () => {
    expect([1, 2].map((count) => i18n.t('common.needRate', { count }))).toEqual(['+1 needs a rate', '+2 need a rate']);
    expect(i18n.t('common.needRate', { count: 1, lng: 'ko' })).toBe('+1건 환율 필요');
  });
});
