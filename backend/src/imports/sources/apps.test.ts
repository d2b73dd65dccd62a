import { csv, outcomes, read, workbook } from '../testing/files';

test('Money Manager: the home amount is under the home currency, and a transfer counts once', async () => {
  const file = csv(`
    날짜,자산,분류,소분류,내용,KRW,수입/지출,태그,메모,금액,화폐,자산
    02/03/2025 09:30:00,카드,식비,,국밥,9100,지출,,,1000,JPY,9100
    04/03/2025 10:00:00,적금,통장,,,50000,이체입금,,,50000,KRW,50000
    04/03/2025 10:00:00,통장,적금,,,50000,이체출금,,,50000,KRW,50000
    05/03/2025 10:00:00,카드,의류,,반품,-7000,지출,,,-7000,KRW,-7000
    06/03/2025 10:00:00,현금,Modified Bal.,,,100,수입,,,100,KRW,100
    07/03/2025 10:00:00,현금,용돈,,,100,선물,,,100,KRW,100`);
  expect(await outcomes(file)).toEqual([
    'money_manager',
    '2025-03-02 expense 9100 KRW for 1000 JPY',
    'second_leg',
    '2025-03-04 transfer 50000 KRW',
    '2025-03-05 refund 7000 KRW',
    'balance',
    'type',
  ]);
});

test('Banksalad: the table is found behind an overview, with serial dates and times', async () => {
  const file = workbook({
    개요: [['총자산', 100]],
    내역: [
      ['날짜', '시간', '타입', '대분류', '소분류', '내용', '금액', '화폐', '결제수단', '메모'],
      [45717, 0.5, '지출', '식비', '미분류', '분식', -6000, 'KRW', '체크카드'],
      [45718, 0.25, '지출', '식비', '미분류', '분식', 6000, 'KRW', '체크카드'],
      [45719, 0.25, '이체', '이체', '미분류', '친구', 20000, 'KRW', '통장'],
      [45720, 0.25, '수입', '이자', '미분류', '이자', 0, 'KRW', '통장'],
    ],
  });
  expect(await outcomes(file)).toEqual([
    'banksalad',
    'other_sheet',
    '2025-03-01 expense 6000 KRW',
    '2025-03-02 refund 6000 KRW',
    '2025-03-03 transfer 20000 KRW',
    'zero',
  ]);
  expect((await read(file)).entries[0]).toMatchObject({ time: '12:00', merchant: '분식', category: '식비', note: '' });
});

test('Weple: a card bill is not spent twice', async () => {
  const file = csv(`
    사용자,거래일,수입/지출,금액,분류,하위 분류,내역,지불,카드,메모
    집,2025-05-01,지출,"8,000",식비,,칼국수,카드,초록,
    집,2025-05-25,지출,"8,000",카드대금,,5월,현금,현금,`);
  expect(await outcomes(file)).toEqual(['weple', '2025-05-01 expense 8000 KRW', 'card_bill']);
});

test('Money Forward: transfers, excluded rows and refunds', async () => {
  const file = csv(`
    計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,メモ,振替,ID
    0,2025/6/1,入金,3000,財布,未分類,未分類,,1,a
    0,2025/6/1,出金,-3000,銀行,現金・カード,ATM,,1,b
    0,2025/6/2,立替,-900,財布,食費,外食,,0,c
    1,2025/6/3,靴店,1200,カード,衣服・美容,衣服,,0,d
    1,2025/6/4,会社,250000,銀行,収入,給与,,0,#NAME?`);
  expect(await outcomes(file)).toEqual([
    'money_forward',
    'second_leg',
    '2025-06-01 transfer 3000 JPY',
    'excluded',
    '2025-06-03 refund 1200 JPY',
    '2025-06-04 income 250000 JPY',
  ]);
});

test("Zaim's older header", async () => {
  const file = csv(`
    日付,方法,カテゴリ,ジャンル,支払元,入金先,商品,メモ,場所,通貨,収入,支出,振替,残高調整,通貨変換前の金額,集計の設定
    2019-07-01,payment,食費,食料品,財布,-,牛乳,,丸屋,JPY,0,210,0,0,210,常に集計に含める
    2019-07-01,payment,食費,食料品,財布,-,割引,,丸屋,JPY,0,-20,0,0,-20,常に集計に含める
    2019-07-02,transfer,-,-,銀行,財布,,,,JPY,0,0,9000,0,9000,集計に含めない
    2019-07-03,balance,-,-,財布,-,,,,JPY,0,0,0,5,5,常に集計に含める`);
  expect(await outcomes(file)).toEqual([
    'zaim',
    '2019-07-01 expense 210 JPY',
    '2019-07-01 refund 20 JPY',
    '2019-07-02 transfer 9000 JPY',
    'balance',
  ]);
  expect((await read(file)).entries[0]).toMatchObject({ merchant: '丸屋', note: '牛乳' });
});

describe('Actual', () => {
  const file = csv(`
    Account,Date,Payee,Notes,Category,Amount,Cleared,Reconciled
    Bank,2025-02-01,Starting Balance,,Starting Balances,90,true,true
    Bank,2025-02-02,Mill,,Wages,1500,true,false
    Visa,2025-02-03,Deli,'=lunch,Food,-8.5,true,false
    Visa,2025-02-04,Deli,,Food,2,true,false
    Bank,2025-02-05,Visa,,,-6.5,true,false
    Visa,2025-02-05,Bank,,,6.5,true,false`);

  test('without groups, money into a category that was spent on is a refund', async () => {
    expect(await outcomes(file, {}, 'CAD')).toEqual([
      'actual',
      'balance',
      '2025-02-02 income 1500.00 CAD',
      '2025-02-03 expense 8.50 CAD',
      '2025-02-04 refund 2.00 CAD',
      '2025-02-05 transfer 6.50 CAD',
      'second_leg',
    ]);
    expect((await read(file, {}, 'CAD')).entries[1].note).toBe('=lunch');
  });

  test('cents cannot be won, so the currency is asked for', async () => {
    expect(await outcomes(file)).toEqual(['currency? 8.5']);
    expect(await outcomes(file, { currency: 'EUR' })).toContain('2025-02-03 expense 8.50 EUR');
  });
});

test('YNAB with tabs, euros, decimal commas and the day first', async () => {
  const rows = [
    'Account|Flag|Date|Payee|Category Group/Category|Category Group|Category|Memo|Outflow|Inflow|Cleared',
    'Giro||28/02/2025|Werk|Inflow: Ready to Assign|Inflow|Ready to Assign||€0,00|€2.100,00|Cleared',
    'Giro||03/02/2025|Markt|Needs: Food|Needs|Food|Split (1/2) Brot|€4,20|€0,00|Cleared',
    'Giro||04/02/2025|Markt|Needs: Food|Needs|Food||€0,00|€1,10|Cleared',
    'Giro||05/02/2025|Transfer : Bar|||||€50,00|€0,00|Cleared',
  ];
  expect(await outcomes(Buffer.from(rows.join('\r\n').replaceAll('|', '\t')))).toEqual([
    'ynab',
    '2025-02-28 income 2100.00 EUR',
    '2025-02-03 expense 4.20 EUR',
    '2025-02-04 refund 1.10 EUR',
    '2025-02-05 transfer 50.00 EUR',
  ]);
});

test('Splitwise: whoever gains paid, and an unsupported currency is named', async () => {
  const file = csv(`
    Date,Description,Category,Cost,Currency,Ana,Bo
    2025-09-01,Ramen,Dining out,2400.00,JPY,-1200.00,1200.00
    2025-09-02,Pho,Dining out,90000.00,VND,45000.00,-45000.00
    2025-09-03,Ana paid Bo,Payment,1200.00,JPY,1200.00,-1200.00
    2025-09-04,Total balance, , ,JPY,0.00,0.00`);
  expect(await outcomes(file)).toEqual([
    'splitwise',
    '2025-09-01 expense 2400 JPY',
    'currency',
    '2025-09-03 transfer 1200 JPY',
    'total',
  ]);
  const { entries, leftOut } = await read(file);
  expect(entries.map(({ member }) => member)).toEqual(['Bo', 'Ana']);
  expect(leftOut).toContainEqual({ sheet: null, row: 3, reason: 'currency', text: 'VND' });
});

test('Spliit with a sign for its currency', async () => {
  const file = csv(`
    Date,Description,Category,Currency,Cost,Original cost,Original currency,Conversion rate,Is Reimbursement,Split mode,Ana
    2025-10-01,Lift,Sports,£,34.80,40.00,EUR,0.87,No,Evenly,17.4
    2025-10-02,Settled,Payment,£,17.40,,,,Yes,Evenly,-17.4`);
  expect(await outcomes(file)).toEqual([
    'spliit',
    '2025-10-01 expense 34.80 GBP for 40.00 EUR',
    '2025-10-02 transfer 17.40 GBP',
  ]);
});

describe('any other table', () => {
  test.each([
    ['Date,Payee,Amount\n2025-01-02,A,-500\n2025-01-03,B,-700\n2025-01-04,C,900', 'expense expense income'],
    ['Date,Payee,Amount\n2025-01-02,A,500\n2025-01-03,B,700\n2025-01-04,C,-900', 'expense expense refund'],
    ['일자,적요,출금액,입금액\n2025-01-02,A,500,0\n2025-01-03,B,,700', 'expense income'],
    ['日付,区分,金額\n2025-01-02,収入,500\n2025-01-03,支出,700\n2025-01-04,謎,900', 'income expense type'],
  ])('%j holds: %s', async (text, kinds) => {
    const [source, ...rows] = await outcomes(csv(text));
    expect([source, rows.map((row) => row.split(' ')[1] ?? row).join(' ')]).toEqual(['columns', kinds]);
  });

  test('unknown headings, or none, are asked about', async () => {
    const file = csv('3 Jan 2025;Bäcker;3,20\n4 Jan 2025;Kiosk;1,10');
    expect(await outcomes(file)).toEqual(['columns?']);
    expect(await outcomes(file, { columns: { date: 0, merchant: 1, amount: 2 } }, 'EUR')).toEqual([
      'columns',
      '2025-01-03 expense 3.20 EUR',
      '2025-01-04 expense 1.10 EUR',
    ]);
  });
});
