import { csv, outcomes, read } from '../testing/files';

const FILES = {
  moneyForward: `
    計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,振替
    1,2025/03/01,八百屋,-800,財布,食費,食料品,0
    0,2025/03/02,立替,-500,財布,その他,立替,0
    0,2025/03/03,引落,-900,銀行,未分類,未分類,1`,
  chase: `
    Transaction Date,Post Date,Description,Category,Type,Amount,Memo
    03/14/2025,03/15/2025,THANK YOU,,Payment,80.00,`,
  splitwise: `
    Date,Description,Category,Cost,Currency,Mina
    2025-03-01,Ramen,Dining out,2400,JPY,1200`,
  kb: `
    이용일,이용하신곳,국내이용금액(원),해외이용금액($),결제방법,상태
    2025-03-01,가구점,90000,0,할부(3개월),전표매입
    2025-03-02,SHOP,0,12.50,일시불,전표매입`,
  jcb: `
    ご利用者,ご利用日,ご利用先など,ご利用金額(￥),支払区分,訂正サイン
    本人,2025/03/01,書店,1200,１回,取消`,
};

function without(file: string, heading: string, how: string): Buffer {
  const rows = String(csv(file))
    .split('\n')
    .map((row) => row.split(','));
  const at = rows[0].indexOf(heading);
  const changed = rows.map((row, number) =>
    how === 'deleted' ? row.toSpliced(at, 1) : row.with(at, number === 0 ? heading : ''),
  );
  return csv(changed.join('\n'));
}

test.each(Object.keys(FILES))('a whole file of %s has no gaps', async (name) => {
  expect((await read(csv(FILES[name]))).gaps).toEqual([]);
});

test.each([
  ['moneyForward', '計算対象', 'deleted', 'exclusion'],
  ['moneyForward', '振替', 'emptied', 'type'],
  ['moneyForward', '振替', 'deleted', 'layout'],
  ['chase', 'Type', 'emptied', 'type'],
  ['chase', 'Type', 'deleted', 'layout'],
  ['splitwise', 'Currency', 'emptied', 'currency'],
  ['kb', '상태', 'deleted', 'cancellation'],
  ['kb', '상태', 'emptied', 'cancellation'],
  ['kb', '결제방법', 'deleted', 'installments'],
  ['kb', '해외이용금액($)', 'deleted', 'amount'],
  ['jcb', '訂正サイン', 'deleted', 'cancellation'],
])('%s with %s %s warns of %s', async (name, heading, how, gap) => {
  expect((await read(without(FILES[name], heading, how))).gaps).toEqual([gap]);
});

test("Money Forward's flags mean the same in exponent notation", async () => {
  const file = csv(FILES.moneyForward.replace(/(?<=[ ,])[01](?=,|$)/gm, '$&.00E+00'));
  expect(String(file)).toContain('未分類,1.00E+00');
  expect(await outcomes(file)).toEqual([
    'money_forward',
    '2025-03-01 expense 800 JPY',
    'excluded',
    '2025-03-03 transfer 900 JPY',
  ]);
});
