import { encode } from 'iconv-lite';
import { csv, outcomes, read, workbook } from '../testing/files';

test("Rakuten's open month: marks around shops, local amounts, later rounds and cancellations", async () => {
  const file = csv(`
    利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額,支払月,4月支払金額,5月以降請求額
    2025/03/09,ＶＩＳＡ国内利用\u3000VS ﾏﾙﾔ,本人,1回払い,820,0,820,4月,820,0
    2025/03/08,海外利用\u3000１\u3000PINE CAFE利用国KOR,家族,1回払い,1100,0,1100,4月,1100,0
    ,現地利用額\u3000１００００．０００変換レート\u3000０．１１０円,,,,,,,,
    2025/03/07,ｶｸﾞﾔ,本人,分割6回払い(1回目),36000,900,36900,4月,6150,30750
    2025/01/07,ﾒｶﾞﾈ,本人,分割3回払い(3回目),9000,90,9090,4月,3030,0
    ■ご利用キャンセルなど,,,,,,,,,
    2025/03/09,ﾏﾙﾔ,本人,1回払い,820,,,,,`);
  expect(await outcomes(file)).toEqual([
    'rakuten',
    '2025-03-09 expense 820 JPY',
    '2025-03-08 expense 1100 JPY for 10000.000 null',
    'continuation',
    '2025-03-07 expense 36000 JPY in 6',
    'later_installment',
    '2025-03-09 refund 820 JPY',
  ]);
  expect((await read(file)).entries.slice(0, 2)).toMatchObject([{ merchant: 'マルヤ' }, { merchant: 'PINE CAFE' }]);
});

test('Vpass, with commas in a shop and the padding that Excel adds', async () => {
  const text = csv(`
    試験\u3000太郎\u3000様,4980-11**-****-****,ためしカード,,,,,
    2025/4/2,PAPER, INK,3100,1,1,3100,20.00\u3000USD\u3000155.000\u300004 03
    2025/4/3,やまびこ書店,1650,1,1,1650,,
    2025/4/4,そらいろ電器,30000,3,1,10000,,
    2025/4/5,やまびこ書店,-1650,,,,返品,
    ,,,,,13100,,`).toString();
  expect(await outcomes(encode(text, 'cp932'))).toEqual([
    'vpass',
    '2025-04-02 expense 3100 JPY for 20.00 USD',
    '2025-04-03 expense 1650 JPY',
    '2025-04-04 expense 30000 JPY in 3',
    '2025-04-05 refund 1650 JPY',
    'total',
  ]);
});

test("Vpass's open month", async () => {
  const file = csv(`
    2025/5/1,PAPER, INK,ご本人,1回払い,,'25/06,3100,3100,,20.00,USD,155.000,05/02
    2025/5/2,そらいろ電器,ご家族,分割払い,3,'25/06,30000,,,,,,`);
  expect(await outcomes(file)).toEqual([
    'vpass',
    '2025-05-01 expense 3100 JPY for 20.00 USD',
    '2025-05-02 expense 30000 JPY in 3',
  ]);
});

test('JCB: void pairs, repayments, and fees with half a date or none', async () => {
  const file = csv(`
    ,,今回のお支払日,2025/07/10
    ご利用者,カテゴリ,ご利用日,ご利用先など,ご利用金額(￥),支払区分,今回回数,訂正サイン,お支払い金額(￥),国内／海外,摘要,備考
    ****-1111 札 様,買物, 2025/05/20,花屋,"2,000",１回,,取消,,国内,,
    ****-1111 札 様,買物, 2025/04/21,家具屋,"8,000",２回,2,,"4,000",国内,,
    ****-1111 札 様,その他, 2025/06,年会費,,,,,"1,375",,,
    ****-1111 札 様,その他,,発行手数料,,,,,110,,,
    ****-1111 札 様,その他,,お支払済分\u3000ご返金額,,,,,-500,,,`);
  expect(await outcomes(file)).toEqual([
    'jcb',
    'voided',
    'later_installment',
    '2025-06-01 expense 1375 JPY',
    '2025-06-01 expense 110 JPY',
    'total',
  ]);
});

test("PayPay Card's older header: a top-up is a transfer", async () => {
  const file = csv(`
    利用日/キャンセル日,利用店名・商品名,利用者,支払区分,利用金額,手数料,支払総額,当月支払金額,翌月以降繰越金額,調整額,当月お支払日
    2023/8/1,チャージ,本人*,1回,5000,0,5000,5000,0,0,2023/9/27
    2023/7/2,楽器店,本人*,均等 2／6,60000,0,60000,10000,40000,0,2023/9/27`);
  expect(await outcomes(file)).toEqual(['paypay', '2023-08-01 transfer 5000 JPY', 'later_installment']);
});

test('Shinhan: a cancelled purchase stays beside its negative row, even once Excel has dropped leading zeros', async () => {
  const file = csv(`
    거래일,가맹점명,승인번호,금액,매입구분,이용구분,거래통화,해외이용금액,취소상태
    2025.02.03 10:00,꽃집,123,-30000,승인취소,일시불,,,취소
    2025.02.01 10:00,꽃집,00123,30000,결제확정,일시불,,,취소
    2025.02.04 10:00,PINE CAFE,456,14500,결제확정,할부(3개월),USD,10,
    ,총 3건,,14500,,,,,`);
  expect(await outcomes(file)).toEqual([
    'shinhan',
    '2025-02-03 refund 30000 KRW',
    '2025-02-01 expense 30000 KRW',
    '2025-02-04 expense 14500 KRW for 10.00 USD in 3',
    'total',
  ]);
});

test("Samsung's bill: the overseas sheet repeats the others", async () => {
  const header = ['이용일', '이용구분', '가맹점', '이용금액', '총할부금액', '개월', '회차', '원금', '입금후잔액'];
  const abroad = [20250105, '본인 111', 'PINE CAFE', '14,500', '', '', '', '14,500'];
  const file = workbook({
    일시불: [['일시불'], header, abroad, ['', '', '일시불합계', '', '', '', '', '14,500']],
    할부: [
      ['할부'],
      header,
      ['20250107', '본인 111', '가구점', '90,000', '', 3, 1],
      ['20241107', '', '치과', '60,000', '', 6, 3],
    ],
    해외이용: [['해외이용'], header, abroad],
  });
  expect(await outcomes(file)).toEqual([
    'samsung',
    '2025-01-05 expense 14500 KRW',
    'total',
    '2025-01-07 expense 90000 KRW in 3',
    'later_installment',
    'other_sheet',
  ]);
});

test('KB, as a binary workbook: the status gives the sign', async () => {
  const rows = [
    ['조회기간', '2025-03'],
    ['이용일', '이용하신곳', '국내이용금액\n(원)', '해외이용금액\n($)', '결제방법', '상태', '승인번호'],
    ['2025-03-01', '주유소', 100000, 0, '일시불', '승인취소', '1'],
    ['2025-03-02', '서점', 18000, 0, '일시불', '취소전표매입', '2'],
    ['2025-03-03', 'PAPER INK', 0, 9.9, '일시불', '전표매입', '3'],
  ];
  expect(await outcomes(workbook({ rows }, 'biff8'))).toEqual([
    'kb',
    'voided',
    '2025-03-02 refund 18000 KRW',
    '2025-03-03 expense 9.90 USD',
  ]);
});

test("Hyundai's bill is a web page", async () => {
  const row = (...cells) => `<tr>${cells.map((cell) => `<td>${cell}</td  >`).join('')}</tr>`;
  const page = [
    '\n\n<html><table><tr><th colspan="4">이용대금명세서</th></tr>',
    row('이용일', '이용가맹점', '이용금액', '할부/회차'),
    row('2025년 04월 02일', '빵 &amp; 우유', '7,200', ''),
    row('2025년 04월 03일', '침대', '600,000', '1/6'),
    row('2025년 02월 03일', '의자', '90,000', '6/3'),
    row('-', '총 합계 3 건', '0', ''),
  ].join('\n');
  expect(await outcomes(Buffer.from(page))).toEqual([
    'hyundai',
    '2025-04-02 expense 7200 KRW',
    '2025-04-03 expense 600000 KRW in 6',
    'later_installment',
    'total',
  ]);
});

test("Hyundai's usage list: a cancellation slip voids at home, and refunds abroad", async () => {
  const file = csv(`
    승인일,카드종류,가맹점명,승인금액,이용구분,할부개월,승인번호,승인구분
    2025년 05월 01일,초록,꽃집,30000,일시불,0,1,취소전표접수
    2025년 05월 02일,초록,PINE CAFE,14500,해외일시불,0,2,취소전표접수`);
  expect(await outcomes(file)).toEqual(['hyundai', 'voided', '2025-05-02 refund 14500 KRW']);
});

test('Chase writes the month first, and spending as negative', async () => {
  const file = csv(`
    Transaction Date,Post Date,Description,Category,Type,Amount,Memo
    01/02/2025,01/03/2025,DELI,Food & Drink,Sale,-8.50,
    01/04/2025,01/04/2025,DELI,Food & Drink,Return,2.00,
    01/05/2025,01/05/2025,Thank you,,Payment,6.50,`);
  expect(await outcomes(file)).toEqual([
    'chase',
    '2025-01-02 expense 8.50 USD',
    '2025-01-04 refund 2.00 USD',
    '2025-01-05 transfer 6.50 USD',
  ]);
});
