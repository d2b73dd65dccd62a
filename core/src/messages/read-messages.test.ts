import fc from 'fast-check';
import { MAX_MESSAGES, MAX_MESSAGES_TEXT, readMessages } from '.';

const TODAY = '2027-03-20';
const summaries = (text: string, context = {}) =>
  readMessages(text, { today: TODAY, ...context }).map((one) =>
    [one.kind, one.amount, one.currency, one.day, one.time, one.merchant, one.cardDigits, one.months]
      .filter((part) => part !== null)
      .join(' | '),
  );

// Every name, shop and figure is invented.
const SAMPLES: [text: string, read: string][] = [
  [
    '신한카드(7731)승인 이*솔 8,200원(일시불)03/02 12:10 보리밥집 누적310,500원',
    'purchase | 8200 | KRW | 2027-03-02 | 12:10 | 보리밥집 | 7731',
  ],
  [
    '신한(7731)해외승인 이*솔 1,480 엔   (JP)03/05 19:02 TSUKI RAMEN 누적324,000원',
    'purchase | 1480 | JPY | 2027-03-05 | 19:02 | TSUKI RAMEN | 7731',
  ],
  [
    'KB국민카드2208승인\n이*솔님\n960,000원 12개월\n03/06 16:45\n롯데하이가전 3호점\n누적1,500,100원',
    'purchase | 960000 | KRW | 2027-03-06 | 16:45 | 롯데하이가전 3호점 | 2208 | 12',
  ],
  [
    'KB국민카드2208 해외승인\n9.99(USD) 03/07 04:00\n아일랜드 TUNEBOX',
    'purchase | 9.99 | USD | 2027-03-07 | 04:00 | TUNEBOX | 2208',
  ],
  [
    '[KB]03/08 09:30\n111111**222\n언덕빵집\n체크카드출금\n4,100\n잔액88,020',
    'purchase | 4100 | KRW | 2027-03-08 | 09:30 | 언덕빵집',
  ],
  [
    '삼성5150취소 이*솔\n-21,000원 일시불\n03/09 11:11 1000원샵\n누적40,000원',
    'cancellation | 21000 | KRW | 2027-03-09 | 11:11 | 1000원샵 | 5150',
  ],
  [
    '[삼성카드]5150\n자동결제 03/10접수\n맑은물렌탈\n29,900원',
    'purchase | 29900 | KRW | 2027-03-10 | 맑은물렌탈 | 5150',
  ],
  [
    '[현대카드] 해외승인\n이*솔님\n03/11 08:00\nJPY 5,500.00\nYAMA RAIL',
    'purchase | 5500 | JPY | 2027-03-11 | 08:00 | YAMA RAIL',
  ],
  [
    '현대문구\n3,000원 승인\n이한솔 롯데1*4*\n일시불 12/30 10:05\n누적77,000원',
    'purchase | 3000 | KRW | 2026-12-30 | 10:05 | 현대문구 | 1*4*',
  ],
  [
    '대구BC(3344)\n7,700원 사용\n개인\n이*솔님\n일시불 03/12 13:13\n총누적\n90,000원\n취소없는입금식당',
    'purchase | 7700 | KRW | 2027-03-12 | 13:13 | 취소없는입금식당 | 3344',
  ],
  [
    '하나6*0*승인 이*솔 2,700원 일시불 03/12 08:05 마을버스 누적51,000원',
    'purchase | 2700 | KRW | 2027-03-12 | 08:05 | 마을버스 | 6*0*',
  ],
  [
    '[카카오뱅크] 이*솔(9090) 03/12 09:00 출금 3,300원 언덕빵집 잔액 61,000원',
    'purchase | 3300 | KRW | 2027-03-12 | 09:00 | 언덕빵집 | 9090',
  ],
  ['12,500원 결제\n우리카드 | 골목떡볶이(일시불)', 'purchase | 12500 | KRW | 골목떡볶이'],
  [
    '[우리카드] 이*솔님 03/01 이용건 03/04 매출취소 5,000원 골목떡볶이',
    'cancellation | 5000 | KRW | 2027-03-04 | 골목떡볶이',
  ],
  [
    'NH카드8*1* 승인거절\n한도초과\n이*솔\n99,000원\n03/13 20:00\n보리밥집',
    'refused | 99000 | KRW | 2027-03-13 | 20:00 | 보리밥집 | 8*1*',
  ],
  ['6,000원 결제\nKB국민체크 | 장터국밥(일시불)', 'purchase | 6000 | KRW | 장터국밥'],
  [
    '삼성5150승인 이*솔\n9,000원 일시불\n03/09 12:00 장모님 씨유(CU) 24개월점',
    'purchase | 9000 | KRW | 2027-03-09 | 12:00 | 장모님 씨유(CU) 24개월점 | 5150',
  ],
  ['[신한카드] 이*솔님 03/25 결제금액 일시불 512,000원', 'not_a_payment'],
  ['[롯데카드]03/25출금예정512,000원', 'not_a_payment'],
  [
    '◇利用日：2027/03/14 07:45\n◇利用先：ﾐﾅﾄｼｮﾎﾞｳ\n◇利用取引：返品\n◇利用金額：-1,650.00 JPY',
    'cancellation | 1650 | JPY | 2027-03-14 | 07:45 | ミナトショボウ',
  ],
  ['ご利用日時：2027/03/15 21:30\n港の食堂（買物）\n2,310円', 'purchase | 2310 | JPY | 2027-03-15 | 21:30 | 港の食堂'],
  [
    '【ご利用日時(日本時間)】　2027/03/16 06:20\n【ご利用金額】　460円\n【ご利用先】　エキバイテン\n\n▼ご注意\n例）会費　9,900円',
    'purchase | 460 | JPY | 2027-03-16 | 06:20 | エキバイテン',
  ],
  [
    'Chase Slate: You made a $2,018.05 transaction with ST. ELM TIRES on Mar 3, 2027 at 12:40 AM ET.',
    'purchase | 2018.05 | USD | 2027-03-03 | 00:40 | ST. ELM TIRES',
  ],
  [
    'Chase Slate: You made a $9.00 transaction with MISC. Goods for Less on Mar 3, 2027 at 1:00 PM ET.',
    'purchase | 9.00 | USD | 2027-03-03 | 13:00 | MISC. Goods for Less',
  ],
  [
    'Capital One: A chrge or hold for $6.10 on 03/04/2027 was placed on your credit card (5102) at Fernshop.com. Std carrier chrges apply',
    'purchase | 6.10 | USD | 2027-03-04 | Fernshop.com | 5102',
  ],
];

test.each(SAMPLES)('reads %j', (text, read) => {
  expect(summaries(text)).toEqual([read]);
  expect(summaries(`[Web발신]\r\n${text.replaceAll('\n', '\r\n')}`)).toEqual([read]);
  expect(summaries(text.replaceAll('\n', ' '))).toEqual([read]);
});

test('any messages pasted together read as each does alone', () => {
  const some = fc.array(fc.constantFrom(...SAMPLES), { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(some, fc.constantFrom('\n\n', '\n[Web발신]\n'), (samples, between) => {
      expect(summaries(samples.map(([text]) => text).join(between))).toEqual(samples.map(([, read]) => read));
    }),
  );
});

test('the amount is never the running total', () => {
  const won = fc.integer({ min: 1, max: 999_999_999 });
  fc.assert(
    fc.property(won, won, fc.constantFrom('누적', '총누적\n', '잔액 ', '누적금액:'), (paid, total, label) => {
      const text = `삼성5150승인 이*솔\n${paid.toLocaleString('en')}원\n03/09 11:11 가게\n${label}${total.toLocaleString('en')}원`;
      expect(readMessages(text, { today: TODAY })).toMatchObject([{ amount: String(paid), merchant: '가게' }]);
    }),
  );
});

test('a date without a year is the latest that is not after today, here or in Seoul', () => {
  const dayOf = (date: string, now?: string) =>
    readMessages(`삼성5150승인 1,000원 ${date} 09:00 가게`, { today: TODAY, now })[0]?.day;
  expect(dayOf('03/20')).toBe('2027-03-20');
  expect(dayOf('03/21')).toBe('2026-03-21');
  expect(dayOf('03/21', '2027-03-21T01:00:00.000Z')).toBe('2027-03-21');
  expect(dayOf('02/29')).toBe('2024-02-29');
});

test.each([
  ['an unknown currency', '삼성5150해외승인 이*솔\nVND 250,000\n03/09 11:11 PHO HOA'],
  ['a dollar that could be two', '신한(7731)해외승인 이*솔 30.00 달러 (SG)03/05 19:02 HAWKER'],
  ['two amounts', '삼성5150승인 이*솔 5,000원 7,000원 03/09 11:11 가게'],
  ['a date that does not exist', '삼성5150승인 이*솔 5,000원 02/31 11:11 가게'],
  ["a card's bill leaving the account", '[카카오뱅크] 이*솔(9090) 03/12 09:00 출금 512,000원 삼성카드 잔액 1,000원'],
  ['a question about fraud', 'Chase Fraud: Did you try a $300.00 purchase at FERNSHOP on Mar 3? Reply YES or NO'],
  ['other text', 'See you at seven'],
])('%s is left for a member', (_, text) => {
  expect(readMessages(text, { today: TODAY })).toMatchObject([{ kind: 'unreadable' }]);
});

test('a bare dollar is the home one, unless an American bank wrote it', () => {
  expect(summaries('You spent $5.00 at MAPLE CAFE.', { home: 'CAD' })).toEqual(['purchase | 5.00 | CAD | MAPLE CAFE']);
  expect(summaries('Chase: You spent $5.00 at ELM.', { home: 'CAD' })).toEqual(['purchase | 5.00 | USD | ELM']);
});

test('a damaged message never throws, and what it records has an amount', () => {
  const damaged = fc
    .tuple(fc.constantFrom(...SAMPLES), fc.nat(120), fc.nat(12), fc.string({ unit: 'binary', maxLength: 6 }))
    .map(([[text], at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut));
  fc.assert(
    fc.property(damaged, (text) => {
      for (const { kind, amount } of readMessages(text, { today: TODAY }))
        if (kind === 'purchase' || kind === 'cancellation') expect(Number(amount)).toBeGreaterThan(0);
    }),
    { numRuns: process.env.TEST_FULL ? 50_000 : 300 },
  );
});

test('too much text and too many messages are refused', () => {
  expect(() => summaries('a'.repeat(MAX_MESSAGES_TEXT + 1))).toThrow('too_large');
  expect(() => summaries('[Web발신]가'.repeat(MAX_MESSAGES + 1))).toThrow('too_large');
});
